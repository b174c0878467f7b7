import type { WeekTotal } from '@cleatbook/domain/fitness/weeks';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { monthDay } from '@/components/format';
import { DisplayPanel } from '@/components/page/display-panel';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius, space } from '@/theme/tokens';

const MAX_BAR_HEIGHT = 80;
/** An empty week still shows where its bar would be. */
const MIN_BAR_HEIGHT = 3;

interface Props {
  /** The last is this week. */
  weeks: readonly WeekTotal[];
  /** What this week still holds. It is drawn as an outline above the week's bar. */
  plannedMinutes: number;
}

export function WeekBars({ weeks, plannedMinutes }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const currentWeek = weeks.at(-1);
  const expectedMinutes = (currentWeek?.minutes ?? 0) + plannedMinutes;
  const maxMinutes = Math.max(1, expectedMinutes, ...weeks.map(({ minutes }) => minutes));
  const getHeight = (minutes: number): DimensionValue => `${(100 * minutes) / maxMinutes}%`;
  const descriptions = weeks.map(({ start, minutes }) => `week of ${monthDay(start)}, ${pluralize(minutes, 'minute')}`);
  const hasAllLabels = !isLargeType && !isNarrow;
  const labelledWeeks = weeks.filter((week, index) => hasAllLabels || index === 0 || week === currentWeek);
  return (
    <DisplayPanel accessible role="img" aria-label={`Workout chart: ${descriptions.join('; ')}`} style={styles.panel}>
      <View style={styles.bars}>
        {weeks.map((week) => (
          <View key={week.start} style={styles.column}>
            {week === currentWeek && plannedMinutes > 0 && (
              <View style={[styles.planned, { height: getHeight(expectedMinutes) }]} />
            )}
            <View style={[styles.bar, week !== currentWeek && styles.past, { height: getHeight(week.minutes) }]} />
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        {labelledWeeks.map(({ start }) => (
          <Text key={start} variant="monoCaption" tone="orangeDim" centered style={hasAllLabels && layout.fill}>
            {monthDay(start)}
          </Text>
        ))}
      </View>
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: 10, paddingVertical: 14 },
  bars: { flexDirection: 'row', height: MAX_BAR_HEIGHT },
  column: { flex: 1, height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', marginHorizontal: space.hair },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: radius.bar, backgroundColor: color.orange },
  planned: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderWidth: 2,
    borderStyle: 'dotted',
    borderColor: color.orange,
    borderRadius: radius.bar,
  },
  past: { opacity: 0.3 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
