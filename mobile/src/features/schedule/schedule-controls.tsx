import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, startTransition, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Choices } from '@/components/page/chip';
import { useMetrics } from '@/theme/metrics';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';
import { WeekStrip } from './week-strip';
import { weekTitle } from './wording';

const EARLIER_DAYS = 28;
const MODES = [
  { value: 'week', title: 'Week' },
  { value: 'list', title: 'List' },
] as const;

/** What the schedule shows: the week that begins on `from`, or everything from that day on. */
export interface Viewpoint {
  mode: 'week' | 'list';
  from: Day;
  picked?: Day;
}

export function weekOf(day: Day): Viewpoint {
  return { mode: 'week', from: weekStart(day) };
}

interface Props {
  view: Viewpoint;
  onView(view: Viewpoint): void;
  today: Day;
  occurrences: readonly Occurrence[];
}

export function ScheduleControls({ view, onView, today, occurrences }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const { mode, from } = view;
  const move = (days: number): void => onView({ mode, from: shiftDay(weekStart(from), days) });
  // The chip responds first, because the other mode replaces every row.
  const [selectedMode, setSelectedMode] = useOptimistic(mode);
  const selectMode = (newMode: Viewpoint['mode']): void =>
    startTransition(() => {
      setSelectedMode(newMode);
      onView(newMode === 'week' ? weekOf(today) : { mode: newMode, from: today });
    });
  const modes = <Choices label="View" options={MODES} value={selectedMode} onChange={selectMode} />;

  if (mode === 'list') {
    return (
      <View style={layout.spread}>
        <Chip title="Show Earlier" onPress={() => move(-EARLIER_DAYS)} />
        {modes}
      </View>
    );
  }

  const isStacked = isLargeType || isNarrow;
  const title = weekTitle(from, today);
  return (
    <View style={layout.lines}>
      {isStacked && <View style={styles.end}>{modes}</View>}
      <View style={layout.row}>
        <View style={styles.pager}>
          <RoundButton isBare icon={ChevronLeft} tone="muted" label="Previous week" onPress={() => move(-7)} />
          <Text
            role="heading"
            aria-live="polite"
            variant={title.length > 11 ? 'strong' : 'heading'}
            centered
            style={layout.fill}
          >
            {title}
          </Text>
          <RoundButton isBare icon={ChevronRight} tone="muted" label="Next week" onPress={() => move(7)} />
        </View>
        {!isStacked && modes}
      </View>
      <WeekStrip
        monday={from}
        today={today}
        occurrences={occurrences}
        picked={view.picked}
        onPick={(picked) => onView({ ...view, picked })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...layout.fill, flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.card },
  end: { alignItems: 'flex-end' },
});
