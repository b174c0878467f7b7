import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { createContext, type ReactNode } from 'react';
import { useRecord } from '@/features/records/use-records';
import { useProvided } from '@/services/context';

export interface Dashboard {
  athlete: ActiveRecord<'athlete'>;
  /** The strip of averages and the next event, which heads every tab's list. */
  summary: ReactNode;
}

export const DashboardContext = createContext<Dashboard | undefined>(undefined);

/** The context value changes only with the athlete's id, so editing the athlete does not re-render the inactive tabs. */
export function useDashboard(): Dashboard {
  const { athlete, summary } = useProvided(DashboardContext);
  return { athlete: useRecord('athlete', athlete.id) ?? athlete, summary };
}
