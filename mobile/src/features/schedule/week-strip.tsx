import { type Day, weekDays } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { longWeekday, monthDay, shortWeekday } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius, space } from '@/theme/tokens';
import { dayOfMonth } from './wording';

interface Props {
  monday: Day;
  today: Day;
  occurrences: readonly Occurrence[];
  /** The one day whose events show. Without it the whole week's do. */
  picked: Day | undefined;
  onPick(day: Day | undefined): void;
}

export function WeekStrip({ monday, today, occurrences, picked, onPick }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  return (
    <View role="group" aria-label="Show one day" style={[styles.strip, isNarrow && styles.wide]}>
      {weekDays(monday).map((day) => {
        const count = occurrences.filter((occurrence) => occurrence.day === day && !occurrence.cancelled).length;
        const isPicked = day === picked;
        return (
          <Press
            key={day}
            role="checkbox"
            aria-checked={isPicked}
            label={`${day === today ? 'Today' : longWeekday(day)}, ${monthDay(day)}: ${pluralize(count, 'event')}`}
            onPress={() => onPick(isPicked ? undefined : day)}
            style={[styles.day, day === today && styles.today, isPicked && styles.green]}
          >
            <Text variant="caption" tone={isPicked ? 'page' : 'muted'} numberOfLines={1}>
              {isLargeType ? shortWeekday(day).charAt(0) : shortWeekday(day)}
            </Text>
            <Text variant={isLargeType ? 'detail' : 'strong'} tone={isPicked ? 'page' : 'text'} tabular>
              {dayOfMonth(day)}
            </Text>
            <View style={[styles.dot, count > 0 && (isPicked ? styles.dark : styles.green)]} />
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  /** Seven targets of 44 need more than a small phone has between its margins. */
  wide: { marginHorizontal: -10 },
  day: { ...layout.fill, alignItems: 'center', gap: 3, paddingVertical: space.tight, borderRadius: radius.card },
  today: { backgroundColor: color.raised },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  green: { backgroundColor: color.green },
  dark: { backgroundColor: color.page },
});
