import { nextOccurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { categoryLevels } from '@cleatbook/domain/skills/levels';
import type { ReactNode } from 'react';
import { useNow } from '../hooks/clock';
import { open } from '../hooks/navigation';
import { useBook } from '../hooks/records';
import { NextEvent } from '../screens/dashboard/NextEvent';
import { SummaryCard } from '../screens/dashboard/SummaryCard';

export function DashboardSummary({ athleteId }: { athleteId: string }): ReactNode {
  const book = useBook();
  const now = wallTimeOf(useNow());
  const next = nextOccurrence(book, athleteId, now);
  const openCategory = (category: string): void => open(`/athletes/${athleteId}/skills`, { category });
  const nextDay = next?.day;
  return (
    <SummaryCard levels={categoryLevels(book, athleteId)} onOpenCategory={openCategory}>
      <NextEvent next={next} now={now} onPress={() => open(`/athletes/${athleteId}/schedule`, { day: nextDay })} />
    </SummaryCard>
  );
}
