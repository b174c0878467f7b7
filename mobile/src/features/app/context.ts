import { createContext } from 'react';
import { useProvided } from '@/services/context';
import type { Session } from '@/store/session';
import type { SessionManager } from '@/store/session-manager';

export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);
export const SessionContext = createContext<Session | undefined>(undefined);

export const useSessionManager = (): SessionManager => useProvided(SessionManagerContext);
export const useSession = (): Session => useProvided(SessionContext);
