import { findGame, type Game } from '@cleatbook/domain/games/games';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { GameBoard } from './game-board';
import { KickoffBoard } from './kickoff-board';
import { buildSidelineModel } from './sideline-model';

/** A `gameId` that no record has yet stands for a new game of the athlete. */
export function SidelineScreen(): ReactNode {
  const { athleteId, gameId } = useLocalSearchParams<{ athleteId: string; gameId: string }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const game: Game = findGame(recordSet, gameId) ?? { id: gameId, athleteId, date: today, title: 'Game' };
  if (!gameId || !recordSet.get('athlete', game.athleteId)) return <NotFoundScreen />;
  const model = buildSidelineModel(recordSet, session, game);
  return model ? <GameBoard key={model.log.id} model={model} /> : <KickoffBoard key={game.id} game={game} />;
}
