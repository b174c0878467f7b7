import { goalStandings } from '@cleatbook/domain/goals/progress';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { PlanScreen } from './plan-screen';

export function PlanRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const { records } = useSession();
  const today = useToday();
  return (
    <PlanScreen
      summary={summary}
      standings={goalStandings(useRecordSet(), athlete.id, today)}
      today={today}
      onAdd={() => open('/goal', { athleteId: athlete.id })}
      onOpen={(id) => open('/goal', { id })}
      onDelete={useRemove('goal', 'Goal')}
      onTick={(id, done) => records.save('actionStep', id, { done })}
    />
  );
}
