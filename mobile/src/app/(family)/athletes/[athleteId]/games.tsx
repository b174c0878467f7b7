import { seasons } from '@cleatbook/domain/games/seasons';
import type { ReactNode } from 'react';
import { useDashboard } from '../../../../hooks/dashboard';
import { open } from '../../../../hooks/navigation';
import { useBook, useRemove } from '../../../../hooks/records';
import { GamesScreen } from '../../../../screens/games/GamesScreen';

const openReview = (id: string): void => open('/review', { id });

export default function GamesRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  return (
    <GamesScreen
      summary={summary}
      seasons={seasons(useBook(), athlete.id)}
      onAdd={() => open('/review', { athleteId: athlete.id })}
      onOpen={openReview}
      onDelete={useRemove('gameReview', 'Review')}
    />
  );
}
