import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/page/chip';
import { useMetrics } from '@/theme/metrics';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';
import { Segments } from '@/components/page/segments';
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
  const selectMode = (newMode: Viewpoint['mode']): void =>
    onView(newMode === 'week' ? weekOf(today) : { mode: newMode, from: today });
  const isStacked = isLargeType || isNarrow;
  const modes = <Segments isCompact={!isStacked} label="View" options={MODES} value={mode} onChange={selectMode} />;

  if (mode === 'list') {
    return (
      <View style={layout.cards}>
        {isStacked && modes}
        <View style={layout.spread}>
          <Chip title="Show earlier" onPress={() => move(-EARLIER_DAYS)} />
          {!isStacked && modes}
        </View>
      </View>
    );
  }

  const title = weekTitle(from, today);
  return (
    <View style={layout.cards}>
      {isStacked && modes}
      <View style={layout.row}>
        <View style={styles.pager}>
          <RoundButton icon={ChevronLeft} label="Previous week" onPress={() => move(-7)} />
          <Text role="heading" aria-live="polite" variant="strong" centered style={layout.fill}>
            {title}
          </Text>
          <RoundButton icon={ChevronRight} label="Next week" onPress={() => move(7)} />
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
  pager: { ...layout.fill, flexDirection: 'row', alignItems: 'center', gap: space.hair },
});
