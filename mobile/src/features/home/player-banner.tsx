import { shortName } from '@cleatbook/domain/athletes/roster';
import { formatTestValue, getDisplayChange, getValueParts } from '@cleatbook/domain/fitness-tests/units';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { signed } from '@cleatbook/domain/words';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine, DisplayText } from '@/components/scoreboard/display-text';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useUnit } from '@/features/fitness/use-unit';
import { useMetrics } from '@/theme/metrics';
import { displayType } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';
import { listOwnBests, type OwnBest } from './own-athlete';

const TILE_COUNT = 2;

function BestTile({ test, best, previous }: OwnBest): ReactNode {
  const unit = useUnit();
  const { isLargeType } = useMetrics();
  const { number, symbol } = getValueParts(test, best.value, unit);
  const change = previous ? getDisplayChange(test, previous.value, best.value, unit) : 0;
  const changeText = change !== 0 && signed(change, Number.isInteger(change) ? 0 : 1);
  return (
    <DisplayRow
      aria-label={details(`Your best: ${test.name}`, formatTestValue(test, best.value, unit), changeText)}
      onPress={() => open('/test-history', { athleteId: best.athleteId, testId: test.id })}
      style={[styles.tile, !isLargeType && layout.fill]}
    >
      <DisplayLine isFlush tone="dim" text="Best" value={changeText || undefined} />
      <View style={styles.value}>
        <Text variant={displayType.heading} tone="yellow">
          {number}
        </Text>
        {!!symbol && (
          <Text variant={displayType.detail} tone="yellow">
            {symbol}
          </Text>
        )}
      </View>
      <DisplayText numberOfLines={2}>{test.name}</DisplayText>
    </DisplayRow>
  );
}

interface Props {
  recordSet: RecordSet;
  athlete: ActiveRecord<'athlete'>;
}

/** The top of an athlete's own Home: their name and number, over their latest bests. */
export const PlayerBanner = memo(function PlayerBanner({ recordSet, athlete }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const bests = listOwnBests(recordSet, athlete.id).slice(0, TILE_COUNT);
  return (
    <>
      <DisplayLine
        role="heading"
        variant="heading"
        numberOfLines={2}
        text={shortName(recordSet, athlete.id)}
        value={athlete.jerseyNumber == null ? undefined : `#${athlete.jerseyNumber}`}
      />
      {bests.length > 0 && (
        <View style={[styles.tiles, !isLargeType && styles.sideBySide]}>
          {bests.map((best) => (
            <BestTile key={best.test.id} {...best} />
          ))}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { gap: space.tight },
  sideBySide: { flexDirection: 'row' },
  tile: { justifyContent: 'flex-start' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.hair },
});
