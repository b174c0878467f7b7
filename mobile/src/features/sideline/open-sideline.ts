import { listPendingGames } from '@cleatbook/domain/games/pending';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Day } from '@cleatbook/domain/days';
import { createGameId, listOpenGames } from '@cleatbook/domain/sideline/logs';
import { ask } from '@/components/overlay/dialog';
import { open } from '@/features/app/navigation';
import { formatGameChoice } from '@/features/games/wording';

/** Opens the scoreboard for a new game, after offering today's games, so that none of them is counted twice. */
export async function chooseGameToKickOff(recordSet: RecordSet, athleteId: string, today: Day): Promise<void> {
  const newGameId = createGameId(recordSet, athleteId, today);
  const answers = [
    ...listOpenGames(recordSet, athleteId, today).map(({ game }) => game),
    ...listPendingGames(recordSet, athleteId, today).filter(({ date }) => date === today),
  ].map((game) => ({ value: game.id, title: formatGameChoice(game, today) }));
  const gameId =
    answers.length > 0
      ? await ask({ title: 'Which game?' }, [...answers, { value: newGameId, title: 'Another game' }])
      : newGameId;
  if (gameId) open('/sideline', { athleteId, gameId });
}
