import type { Week } from '@cleatbook/domain/fitness/weeks';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthDay } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Text } from '@/components/text';
import { color, layout, radius, space } from '@/theme/tokens';

const HEIGHT = 70;
/** An empty week still shows where its bar would be. */
const STUB = 3;

/** `weeks` end with this one. */
export function WeekBars({ weeks }: { weeks: readonly Week[] }): ReactNode {
  const { isLargeType } = useMetrics();
  const current = weeks.at(-1);
  const most = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  const spoken = weeks.map(({ start, minutes }) => `week of ${monthDay(start)}, ${pluralize(minutes, 'minute')}`);
  const named = isLargeType ? weeks.filter((week, index) => index === 0 || week === current) : weeks;
  return (
    <View style={layout.cards}>
      <Text tone="muted">
        <Text variant="section" tabular>
          {current?.minutes}{' '}
        </Text>
        {current?.minutes === 1 ? 'minute' : 'minutes'} this week
      </Text>
      <View accessible role="img" aria-label={`Workout chart: ${spoken.join('; ')}`} style={styles.chart}>
        <View style={styles.bars}>
          {weeks.map((week) => (
            <View
              key={week.start}
              style={[
                styles.bar,
                week === current && styles.current,
                { height: STUB + ((HEIGHT - STUB) * week.minutes) / most },
              ]}
            />
          ))}
        </View>
        <View style={styles.names}>
          {named.map(({ start }) => (
            <Text key={start} variant="caption" tone="muted" centered style={!isLargeType && layout.fill}>
              {monthDay(start)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, marginHorizontal: -space.hair },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: space.hair, borderRadius: radius.bar, backgroundColor: color.divider },
  current: { backgroundColor: color.green },
  names: { flexDirection: 'row', justifyContent: 'space-between' },
});
