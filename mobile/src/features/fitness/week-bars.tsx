import type { Week } from '@cleatbook/domain/fitness/weeks';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthDay } from '@/components/format';
import { DisplayPanel } from '@/components/page/display-panel';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius, space } from '@/theme/tokens';

const MAX_BAR_HEIGHT = 80;
/** An empty week still shows where its bar would be. */
const MIN_BAR_HEIGHT = 3;

/** `weeks` end with this one. */
export function WeekBars({ weeks }: { weeks: readonly Week[] }): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const currentWeek = weeks.at(-1);
  const maxMinutes = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  const descriptions = weeks.map(({ start, minutes }) => `week of ${monthDay(start)}, ${pluralize(minutes, 'minute')}`);
  const hasAllLabels = !isLargeType && !isNarrow;
  const labelledWeeks = weeks.filter((week, index) => hasAllLabels || index === 0 || week === currentWeek);
  return (
    <DisplayPanel accessible role="img" aria-label={`Workout chart: ${descriptions.join('; ')}`} style={styles.panel}>
      <View style={styles.bars}>
        {weeks.map((week) => (
          <View
            key={week.start}
            style={[
              styles.bar,
              week !== currentWeek && styles.past,
              { height: `${(100 * week.minutes) / maxMinutes}%` },
            ]}
          />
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
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: MAX_BAR_HEIGHT },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    marginHorizontal: space.hair,
    borderRadius: radius.bar,
    backgroundColor: color.orange,
  },
  past: { opacity: 0.3 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
