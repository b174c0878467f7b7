import type { Day } from '@cleatbook/domain/days';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details, longWeekday, monthDay, shortWeekday } from '@/components/format';
import { Light, type LightState } from '@/components/page/light';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius } from '@/theme/tokens';
import type { DaySummary } from './schedule-model';
import { dayOfMonth } from './wording';

const STATUS_LABELS: Partial<Record<DaySummary['status'], string>> = { done: 'done', timeOff: 'time off' };

interface Props {
  days: readonly DaySummary[];
  today: Day;
  /** The one day whose events show. Without it the whole week's do. */
  selectedDay: Day | undefined;
  onSelect(day: Day | undefined): void;
}

function getLightState({ day, status }: DaySummary, today: Day): LightState {
  if (status === 'planned') return day === today ? 'current' : 'waiting';
  return status === 'done' ? 'done' : 'hidden';
}

function getDayLabel({ day, eventCount, status }: DaySummary, today: Day): string {
  const date = `${day === today ? 'Today' : longWeekday(day)}, ${monthDay(day)}`;
  return `${date}: ${details(pluralize(eventCount, 'event'), STATUS_LABELS[status])}`;
}

export function WeekStrip({ days, today, selectedDay, onSelect }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  return (
    <View role="group" aria-label="Show one day" style={[styles.strip, isNarrow && styles.narrow]}>
      {days.map((summary) => {
        const { day, status } = summary;
        const isSelected = day === selectedDay;
        return (
          <Press
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            label={getDayLabel(summary, today)}
            onPress={() => onSelect(isSelected ? undefined : day)}
            style={[styles.day, day === today && styles.today, isSelected && styles.selected]}
          >
            <Text variant={isLargeType ? 'caption' : 'detail'} tone={isSelected ? 'page' : 'muted'} numberOfLines={1}>
              {isLargeType ? shortWeekday(day).charAt(0) : shortWeekday(day)}
            </Text>
            <Text variant={isLargeType ? 'detail' : 'strong'} tone={isSelected ? 'page' : 'text'} tabular>
              {dayOfMonth(day)}
            </Text>
            <View style={layout.center}>
              <Light state={isSelected ? 'hidden' : getLightState(summary, today)} />
              {status === 'timeOff' && !isSelected && <View style={styles.timeOffMark} />}
            </View>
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
  timeOffMark: { position: 'absolute', width: 18, height: 4, borderRadius: radius.round, backgroundColor: color.faint },
});
