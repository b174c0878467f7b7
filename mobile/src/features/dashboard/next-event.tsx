import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { timeOfDay, type WallTime } from '@cleatbook/domain/schedule/wall-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clock, details, nearDate } from '@/components/format';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { eventHeading } from '@/features/schedule/wording';
import { useMetrics } from '@/theme/metrics';
import { layout, size, space } from '@/theme/tokens';

interface Props {
  next: Occurrence | undefined;
  now: WallTime;
  onPress(): void;
}

function formatStart({ day, start, allDay }: Occurrence, now: WallTime): string {
  const today = now.slice(0, 10);
  const date = nearDate(day > today ? day : today, today);
  if (allDay) return date;
  return start <= now ? 'Now' : `${date}, ${clock(timeOfDay(start))}`;
}

export function NextEvent({ next, now, onPress }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const title = next ? eventHeading(next) : 'Nothing scheduled';
  const time = next && formatStart(next, now);
  return (
    <Press label={`Next event: ${details(title, time)}`} feedback="fade" onPress={() => onPress()} style={styles.line}>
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
