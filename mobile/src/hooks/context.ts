import { type Context, createContext, useContext } from 'react';
import type { Services } from '../services/services';
import type { Phone } from '../state/phone';
import type { Session } from '../state/session';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const PhoneContext = createContext<Phone | undefined>(undefined);
export const SessionContext = createContext<Session | undefined>(undefined);

export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error('A hook was used outside its provider.');
  return value;
}

export const useServices = (): Services => useProvided(ServicesContext);
export const usePhone = (): Phone => useProvided(PhoneContext);
export const useSession = (): Session => useProvided(SessionContext);
