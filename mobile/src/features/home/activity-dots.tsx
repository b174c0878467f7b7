import type { ActivityDay } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { longWeekday, shortWeekday } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Text } from '@/components/text';
import { color, radius, space } from '@/theme/tokens';

const DOT = 24;

function DayDot({ day, isActive, today }: ActivityDay & { today: Day }): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View style={styles.day}>
      <Text variant="caption" tone={day === today ? 'text' : 'muted'}>
        {isLargeType ? shortWeekday(day).charAt(0) : shortWeekday(day)}
      </Text>
      <View style={[styles.dot, isActive && styles.filled]} />
    </View>
  );
}

export function ActivityDots({ week, today }: { week: readonly ActivityDay[]; today: Day }): ReactNode {
  const active = week.filter(({ isActive }) => isActive).map(({ day }) => longWeekday(day));
  const spoken = active.length > 0 ? `Active this week on ${active.join(', ')}` : 'No workouts or games this week';
  return (
    <View role="img" aria-label={spoken} style={styles.week}>
      {week.map((activityDay) => (
        <DayDot key={activityDay.day} {...activityDay} today={today} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.hair, minWidth: 28 },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, borderWidth: 4, borderColor: color.divider },
  filled: { backgroundColor: color.green, borderWidth: 0 },
});
