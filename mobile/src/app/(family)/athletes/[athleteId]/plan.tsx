import { goalStandings } from '@cleatbook/domain/goals/progress';
import type { ReactNode } from 'react';
import { useToday } from '../../../../hooks/clock';
import { useSession } from '../../../../hooks/context';
import { useDashboard } from '../../../../hooks/dashboard';
import { open } from '../../../../hooks/navigation';
import { useBook, useRemove } from '../../../../hooks/records';
import { PlanScreen } from '../../../../screens/plan/PlanScreen';

export default function PlanRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const { records } = useSession();
  const today = useToday();
  return (
    <PlanScreen
      summary={summary}
      standings={goalStandings(useBook(), athlete.id, today)}
      today={today}
      onAdd={() => open('/goal', { athleteId: athlete.id })}
      onOpen={(id) => open('/goal', { id })}
      onDelete={useRemove('goal', 'Goal')}
      onTick={(id, done) => records.save('actionStep', id, { done })}
    />
  );
}
