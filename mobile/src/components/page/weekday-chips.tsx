import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import { anyDayOn, longWeekday, shortWeekday } from '@/components/format';
import { useMetrics } from '@/theme/metrics';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  selected: readonly number[];
  onPress(weekday: number): void;
}

/** Renders one row of seven chips, or more rows where seven 44 pt targets do not fit. */
export function WeekdayChips({ label, role, selected, onPress }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.week}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={[styles.day, isNarrow && styles.wideDay, isLargeType && styles.largeTypeDay]}>
          <Chip
            isCompact
            role={role}
            title={shortWeekday(anyDayOn(weekday))}
            label={longWeekday(anyDayOn(weekday))}
            isOn={selected.includes(weekday)}
            onPress={() => onPress(weekday)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  day: { width: '14.28%', paddingHorizontal: 1.5 },
  largeTypeDay: { width: '33.3%', paddingHorizontal: 2 },
  wideDay: { width: '25%', paddingHorizontal: 2 },
});
