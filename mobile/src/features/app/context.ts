import { type Context, createContext, useContext } from 'react';
import type { Services } from '@/services/services';
import type { SessionManager } from '@/store/session-manager';
import type { Session } from '@/store/session';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);
export const SessionContext = createContext<Session | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A hook was used outside its provider.');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
export const useSessionManager = (): SessionManager => useProvided(SessionManagerContext);
export const useSession = (): Session => useProvided(SessionContext);
