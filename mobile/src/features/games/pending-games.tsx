import type { Day } from '@cleatbook/domain/days';
import { canKickOff, listPendingGames } from '@cleatbook/domain/games/pending';
import { formatOpponent } from '@cleatbook/domain/games/results';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { listOpenGames } from '@cleatbook/domain/sideline/logs';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { type ReactNode, useState } from 'react';
import { details, monthDay } from '@/components/format';
import { showFailure } from '@/components/overlay/toast';
import { RowGroup } from '@/components/page/card';
import { AddRow, Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet, useSettingReader, useUndoable } from '@/features/records/use-records';
import { summarizeOpenGame } from '@/features/sideline/open-game-model';
import { chooseGameToKickOff } from '@/features/sideline/open-sideline';
import { useClockModel, useToday } from '@/services/use-clock';
import { resolveDuplicates } from './review-questions';
import { formatGameTime } from './wording';

/** More rows than this fold away, so that they do not push the season off the screen. */
const MAX_VISIBLE_COUNT = 3;

type ReviewPair = [ActiveRecord<'gameReview'>, ActiveRecord<'gameReview'>];

interface PendingRow {
  key: string;
  title: string;
  detail: string;
  actionTitle: string;
  onPress(): void;
}

interface Props {
  athleteId: string;
  teamId: string | undefined;
  /** The first day of the selected season. */
  from: Day;
  duplicatePairs: readonly ReviewPair[];
}

/** What waits: games to follow, to kick off and to review, and reviews that may be one game. */
export function PendingGames({ athleteId, teamId, from, duplicatePairs }: Props): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const getSetting = useSettingReader();
  const runUndoable = useUndoable();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = useToday();

  const openRows = useClockModel((now) =>
    listOpenGames(recordSet, athleteId, from).map((openGame): PendingRow => {
      const { id, title } = openGame.game;
      const { score, status, actionTitle } = summarizeOpenGame(recordSet, openGame, getSetting, now);
      return {
        key: id,
        title,
        detail: details(score, status),
        actionTitle,
        onPress: () => open('/sideline', { athleteId, gameId: id }),
      };
    }),
  );
  const games = useClockModel((now) =>
    listPendingGames(recordSet, athleteId, today)
      .filter((game) => !teamId || getTeam(recordSet, game, game.date).id === teamId)
      .map((game) => ({
        key: game.id,
        title: game.title,
        detail: formatGameTime(game, today),
        isOver: !canKickOff(game.event, wallTimeOf(now)),
      })),
  );
  const kickOffRows = games
    .filter(({ isOver }) => !isOver)
    .map((row) => ({
      ...row,
      actionTitle: 'Kick off',
      onPress: () => open('/sideline', { athleteId, gameId: row.key }),
    }));
  const reviewRows = games
    .filter(({ isOver }) => isOver)
    .map((row) => ({ ...row, actionTitle: 'Review', onPress: () => open('/review', { id: row.key }) }))
    .reverse();
  const comparePair = async (pair: ReviewPair): Promise<void> => {
    const change = await resolveDuplicates(session, pair);
    if (change) runUndoable(change.message, change.write);
  };
  const duplicateRows = duplicatePairs.map((pair): PendingRow => ({
    key: `duplicate:${pair[0].id}`,
    title: formatOpponent(pair.find(({ opponent }) => opponent) ?? pair[0]),
    detail: details(monthDay(pair[0].date), 'reviewed twice'),
    actionTitle: 'Compare',
    onPress: () => void comparePair(pair).catch(showFailure),
  }));

  const rows: PendingRow[] = [...openRows, ...kickOffRows, ...reviewRows, ...duplicateRows];
  const visibleRows = isExpanded || rows.length <= MAX_VISIBLE_COUNT + 1 ? rows : rows.slice(0, MAX_VISIBLE_COUNT);
  return (
    <RowGroup>
      {visibleRows.map(({ key, title, detail, actionTitle, onPress }) => (
        <Row
          key={key}
          title={title}
          detail={detail}
          label={details(`${actionTitle} ${title}`, detail)}
          end={
            <Text variant="strong" tone="orange">
              {actionTitle}
            </Text>
          }
          accessory="none"
          onPress={onPress}
        />
      ))}
      {visibleRows.length < rows.length && (
        <Row
          title={`${rows.length - visibleRows.length} more`}
          isExpanded={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {kickOffRows.length === 0 && (
        <AddRow title="Kick off a game" onPress={() => void chooseGameToKickOff(recordSet, athleteId, today)} />
      )}
    </RowGroup>
  );
}
