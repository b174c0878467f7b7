import { nextOccurrence, type Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { formatShortTitle } from '@cleatbook/domain/schedule/short-text';
import { timeOfDay, type WallTime, wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { getExcuseLabel } from '@cleatbook/domain/time-off/attendance';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clock, details, nearDate } from '@/components/format';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useClockModel } from '@/services/use-clock';
import { useMetrics } from '@/theme/metrics';
import { layout, size, space } from '@/theme/tokens';

function formatStart({ day, start, allDay }: Occurrence, now: WallTime): string {
  const today = now.slice(0, 10);
  const date = nearDate(day > today ? day : today, today);
  if (allDay) return date;
  return start <= now ? 'Now' : `${date}, ${clock(timeOfDay(start))}`;
}

export function NextEvent({ athleteId }: { athleteId: string }): ReactNode {
  const { isLargeType } = useMetrics();
  const recordSet = useRecordSet();
  const { next, time } = useClockModel((now) => {
    const occurrence = nextOccurrence(recordSet, athleteId, wallTimeOf(now));
    const excuse = occurrence && getExcuseLabel(recordSet, occurrence, wallTimeOf(now));
    return { next: occurrence, time: occurrence && (excuse ?? formatStart(occurrence, wallTimeOf(now))) };
  });
  const title = next ? formatShortTitle(recordSet, next) : 'Nothing scheduled';
  const day = next?.day;
  const openSchedule = (): void => open(`/athletes/${athleteId}/schedule`, { day });
  return (
    <Press label={`Next event: ${details(title, time)}`} feedback="fade" onPress={openSchedule} style={styles.line}>
      <Text
        variant="monoCaps"
        tone="orangeDim"
        numberOfLines={isLargeType ? 2 : 1}
        style={[styles.title, isLargeType && styles.wide]}
      >
        {next ? `Next \u00A0${title}` : title}
      </Text>
      {!!time && (
        <Text variant="monoCaps" tone="orangeDim" style={layout.shrink}>
          {time.replaceAll(',', '')}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  line: {
    ...layout.spread,
    alignContent: 'center',
    minHeight: size.target,
    marginTop: -6,
    paddingHorizontal: 14,
    paddingVertical: space.tight,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  wide: { flexBasis: '100%' },
});
