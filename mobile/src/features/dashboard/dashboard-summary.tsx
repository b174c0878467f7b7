import { getCategoryLevels } from '@cleatbook/domain/skills/levels';
import type { ReactNode } from 'react';
import { DisplayPanel } from '@/components/page/display-panel';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { AverageStrip } from './average-strip';
import { NextEvent } from './next-event';

export function DashboardSummary({ athleteId }: { athleteId: string }): ReactNode {
  const levels = getCategoryLevels(useRecordSet(), athleteId);
  const openCategory = (category: string): void => open(`/athletes/${athleteId}/skills`, { category });
  return (
    <DisplayPanel>
      <AverageStrip levels={levels} onOpenCategory={openCategory} />
      <NextEvent athleteId={athleteId} />
    </DisplayPanel>
  );
}
