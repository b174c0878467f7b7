import { listReviews, listSeasonYears } from '@cleatbook/domain/games/seasons';
import type { ReactNode } from 'react';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { GamesScreen } from './games-screen';

const openReview = (id: string): void => open('/review', { id });

export function GamesRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const recordSet = useRecordSet();
  return (
    <GamesScreen
      summary={summary}
      seasons={listSeasonYears(recordSet, athlete.id).map((year) => ({
        name: year.name,
        games: listReviews(recordSet, athlete.id, year),
      }))}
      onAdd={() => open('/review', { athleteId: athlete.id })}
      onOpen={openReview}
      onDelete={useRemove('gameReview', 'Review')}
    />
  );
}
