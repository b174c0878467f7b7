import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/page/chip';
import { RoundButton } from '@/components/page/round-button';
import { Segments } from '@/components/page/segments';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';
import { createWeekView, LIST_PAGE_SIZE, type ScheduleView } from './schedule-model';
import { weekTitle } from './wording';

const EARLIER_DAYS = 28;
const MODES = [
  { value: 'week', title: 'Week' },
  { value: 'list', title: 'List' },
] as const;

interface Props {
  view: ScheduleView;
  today: Day;
  onChange(view: ScheduleView): void;
}

function RangeControl({ view, today, onChange }: Props): ReactNode {
  if (view.mode === 'list') {
    const from = shiftDay(weekStart(view.from), -EARLIER_DAYS);
    return (
      <View style={styles.range}>
        <Chip
          title="Show earlier"
          onPress={() => onChange({ ...view, from, maxCount: view.maxCount + LIST_PAGE_SIZE })}
        />
      </View>
    );
  }
  const shiftWeek = (days: number): void => {
    const monday = shiftDay(view.from, days);
    onChange(createWeekView(monday));
    AccessibilityInfo.announceForAccessibility(weekTitle(monday, today));
  };
  return (
    <View style={styles.range}>
      <RoundButton icon={ChevronLeft} label="Previous week" onPress={() => shiftWeek(-7)} />
      <Text role="heading" variant="strong" centered style={layout.fill}>
        {weekTitle(view.from, today)}
      </Text>
      <RoundButton icon={ChevronRight} label="Next week" onPress={() => shiftWeek(7)} />
    </View>
  );
}

export function ScheduleControls({ view, today, onChange }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const isStacked = isLargeType || isNarrow;
  const selectMode = (mode: ScheduleView['mode']): void =>
    onChange(mode === 'week' ? createWeekView(today) : { mode, from: today, maxCount: LIST_PAGE_SIZE });
  const modeSegments = (
    <Segments isCompact={!isStacked} label="View" options={MODES} value={view.mode} onChange={selectMode} />
  );
  return (
    <View style={layout.cards}>
      {isStacked && modeSegments}
      <View style={layout.row}>
        <RangeControl view={view} today={today} onChange={onChange} />
        {!isStacked && modeSegments}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { ...layout.fill, flexDirection: 'row', alignItems: 'center', gap: space.hair },
});
