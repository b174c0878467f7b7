import type { Live } from '@cleatbook/domain/records/registry';
import { createContext, type ReactNode } from 'react';
import { useProvided } from './context';

export interface Dashboard {
  athlete: Live<'athlete'>;
  /** The card of averages and the next event, which heads every tab's list. */
  summary: ReactNode;
}

export const DashboardContext = createContext<Dashboard | undefined>(undefined);

export const useDashboard = (): Dashboard => useProvided(DashboardContext);
