import { categoryLevels } from '@cleatbook/domain/skills/levels';
import type { ReactNode } from 'react';
import { open } from '../hooks/navigation';
import { useBook } from '../hooks/records';
import { SummaryCard } from '../screens/dashboard/SummaryCard';

export function DashboardSummary({ athleteId }: { athleteId: string }): ReactNode {
  return (
    <SummaryCard
      levels={categoryLevels(useBook(), athleteId)}
      onOpenCategory={(category) => open(`/athletes/${athleteId}/skills`, { category })}
    />
  );
}
