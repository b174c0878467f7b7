import { nextOccurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { getCategoryLevels } from '@cleatbook/domain/skills/levels';
import type { ReactNode } from 'react';
import { useNow } from '@/features/app/use-clock';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { DisplayPanel } from '@/components/page/display-panel';
import { AverageStrip } from './average-strip';
import { NextEvent } from './next-event';

export function DashboardSummary({ athleteId }: { athleteId: string }): ReactNode {
  const recordSet = useRecordSet();
  const now = wallTimeOf(useNow());
  const next = nextOccurrence(recordSet, athleteId, now);
  const openCategory = (category: string): void => open(`/athletes/${athleteId}/skills`, { category });
  const nextDay = next?.day;
  return (
    <DisplayPanel>
      <AverageStrip levels={getCategoryLevels(recordSet, athleteId)} onOpenCategory={openCategory} />
      <NextEvent next={next} now={now} onPress={() => open(`/athletes/${athleteId}/schedule`, { day: nextDay })} />
    </DisplayPanel>
  );
}
