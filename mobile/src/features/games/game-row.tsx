import { opponentLine, resultLine, resultOf, scoreLine } from '@cleatbook/domain/games/results';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { hasOtherVersions } from '@cleatbook/domain/sync/edit';
import { pluralize } from '@cleatbook/domain/words';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/page/card';
import { details, monthDay } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';

interface Props {
  game: ActiveRecord<'gameReview'>;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

export const GameRow = memo(function GameRow({ game, onOpen, onDelete }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const { id, goals, assists, rating } = game;
  const opponent = opponentLine(game);
  const facts = details(
    monthDay(game.date),
    `${game.minutesPlayed} min`,
    goals > 0 && pluralize(goals, 'goal'),
    assists > 0 && pluralize(assists, 'assist'),
  );
  const spoken = details(
    opponent,
    resultLine(game),
    facts,
    `Rated ${rating} of 10`,
    hasOtherVersions(game) && 'Has another version',
  );
  return (
    <SwipeToDelete id={id} label={`Delete the game ${opponent}`} onDelete={() => onDelete(id)}>
      <Card label={spoken} onPress={() => onOpen(id)} style={layout.lines}>
        <View style={!isLargeType && layout.row}>
          <Text variant="heading" numberOfLines={3} style={!isLargeType && layout.fill}>
            {opponent}
          </Text>
          <Text variant="heading" tabular>
            {resultOf(game).charAt(0)} {scoreLine(game)}
          </Text>
        </View>
        <View style={layout.spread}>
          <Text variant="detail" tone="muted" style={layout.shrink}>
            {facts}
          </Text>
          <Text variant="detail" tone="muted">
            Rated {rating}/10
          </Text>
        </View>
        <OtherVersionMark record={game} />
      </Card>
    </SwipeToDelete>
  );
});
