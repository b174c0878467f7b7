import { opponentLine, resultLine, resultOf, scoreLine } from '@cleatbook/domain/games/results';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode } from 'react';
import { details, monthDay } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Row } from '@/components/page/row';
import { ValueChip } from '@/components/page/value-chip';

interface Props {
  game: ActiveRecord<'gameReview'>;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

export function GameRow({ game, onOpen, onDelete }: Props): ReactNode {
  const { id, goals, assists, rating } = game;
  const opponent = opponentLine(game);
  const facts = details(
    monthDay(game.date),
    `${game.minutesPlayed} min`,
    goals > 0 && pluralize(goals, 'goal'),
    assists > 0 && pluralize(assists, 'assist'),
  );
  const accessibilityLabel = details(
    opponent,
    resultLine(game),
    facts,
    `Rated ${rating} of 10`,
    hasOtherVersions(game) && 'Has another version',
  );
  return (
    <SwipeToDelete id={id} label={`Delete the game ${opponent}`} onDelete={() => onDelete(id)}>
      <Row
        title={opponent}
        detail={details(facts, `rated ${rating}`)}
        end={<ValueChip value={`${resultOf(game).charAt(0)} ${scoreLine(game)}`} />}
        label={accessibilityLabel}
        onPress={() => onOpen(id)}
      >
        <OtherVersionMark record={game} />
      </Row>
    </SwipeToDelete>
  );
}
