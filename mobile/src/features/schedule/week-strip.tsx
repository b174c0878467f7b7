import { type Day, weekDays } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { longWeekday, monthDay, shortWeekday } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius } from '@/theme/tokens';
import { Light } from '@/components/page/light';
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
    <View role="group" aria-label="Show one day" style={[styles.strip, isNarrow && styles.narrow]}>
      {weekDays(monday).map((day) => {
        const count = occurrences.filter((occurrence) => occurrence.day === day && !occurrence.cancelled).length;
        const isPicked = day === picked;
        const lightState = day === today ? 'current' : 'waiting';
        return (
          <Press
            key={day}
            role="checkbox"
            aria-checked={isPicked}
            label={`${day === today ? 'Today' : longWeekday(day)}, ${monthDay(day)}: ${pluralize(count, 'event')}`}
            onPress={() => onPick(isPicked ? undefined : day)}
            style={[styles.day, day === today && styles.today, isPicked && styles.selected]}
          >
            <Text variant={isLargeType ? 'caption' : 'detail'} tone={isPicked ? 'page' : 'muted'} numberOfLines={1}>
              {isLargeType ? shortWeekday(day).charAt(0) : shortWeekday(day)}
            </Text>
            <Text variant={isLargeType ? 'detail' : 'strong'} tone={isPicked ? 'page' : 'text'} tabular>
              {dayOfMonth(day)}
            </Text>
            <Light state={count > 0 && !isPicked ? lightState : 'hidden'} />
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.surface, flexDirection: 'row', padding: 6 },
  narrow: { paddingHorizontal: 2 },
  day: {
    ...layout.fill,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: color.orange },
  selected: { backgroundColor: color.orange },
});
