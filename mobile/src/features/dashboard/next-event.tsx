import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { timeOfDay, type WallTime } from '@cleatbook/domain/schedule/wall-time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clock, nearDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';
import { eventHeading } from '@/features/schedule/wording';

interface Props {
  next: Occurrence | undefined;
  now: WallTime;
  onPress(): void;
}

function when({ day, start, allDay }: Occurrence, now: WallTime): string {
  const date = nearDate(day, now.slice(0, 10));
  if (allDay) return date;
  return start <= now ? 'Now' : `${date}, ${clock(timeOfDay(start))}`;
}

export function NextEvent({ next, now, onPress }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const title = next ? eventHeading(next) : 'Nothing scheduled';
  const time = next && when(next, now);
  return (
    <Press label={`Next event: ${title}${time ? `, ${time}` : ''}`} onPress={() => onPress()} style={styles.row}>
      {!isLargeType && <Icon glyph={CalendarDays} size={18} tone="muted" />}
      <View style={styles.words}>
        <Text variant="strong" tone={next ? 'text' : 'muted'} numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
        {time !== undefined && (
          <Text variant="detail" tone="muted" style={layout.shrink}>
            {time}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} tone="muted" />
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.inline,
    ...layout.divided,
    minHeight: size.target,
    marginHorizontal: space.card,
    paddingVertical: space.tight,
  },
  words: { ...layout.fill, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.tight },
});
