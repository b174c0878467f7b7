import { type Day, daysBetween } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { TYPE_NAMES } from '@cleatbook/domain/schedule/event-form';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { formatShortLocation, formatShortTitle } from '@cleatbook/domain/schedule/short-text';
import { timeOfDay, type WallTime } from '@cleatbook/domain/schedule/wall-time';
import type { AgendaItem } from '@cleatbook/domain/today/agenda';
import { capitalized } from '@cleatbook/domain/words';
import Bell from 'lucide-react-native/icons/bell';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clock, details, monthDay, shortWeekday, weekdayDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { Button } from '@/components/page/button';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Row } from '@/components/page/row';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useRecordStore } from '@/features/records/use-records';
import { useMetrics } from '@/theme/metrics';
import { space } from '@/theme/tokens';
import { openOccurrence, useDeleteOccurrence } from './use-schedule';
import { dayOfMonth, eventHeading, eventTimes } from './wording';

interface Props {
  item: AgendaItem;
  hasOtherVersion: boolean;
  /** The day that the row stands for, which is not the first of a tournament that began earlier. */
  day: Day;
  now: WallTime;
  /** False where the week strip already shows the dates. */
  showsDate: boolean;
}

/** A title that the family typed stays whole. */
function formatTitle(recordSet: RecordSet, occurrence: Occurrence): string {
  const isOwnTitle = occurrence.source.kind !== 'feed' && occurrence.title !== TYPE_NAMES.game;
  return isOwnTitle ? eventHeading(occurrence) : formatShortTitle(recordSet, occurrence);
}

function formatStart({ day: firstDay, start, allDay }: Occurrence, day: Day): string {
  if (day > firstDay) return `Day ${daysBetween(firstDay, day) + 1}`;
  return allDay ? 'All day' : clock(timeOfDay(start));
}

export const ScheduleRow = memo(function ScheduleRow({ item, hasOtherVersion, day, now, showsDate }: Props): ReactNode {
  const { event: occurrence, log, excuse, offer } = item;
  const deleteOccurrence = useDeleteOccurrence();
  const { id, title, cancelled, lastDay, homeAway, notes, reminderMinutes, source } = occurrence;
  const shortTitle = useRecordStore(({ recordSet }) => formatTitle(recordSet, occurrence));
  const { isLargeType, isNarrow } = useMetrics();
  const isToday = now.startsWith(day);
  const isDone = !!log;
  const status = cancelled ? 'Canceled' : excuse;
  const isReviewDue = offer === 'gameReview';
  // A narrow row has no room for the button. The event's own page has it.
  const isReviewOffered = isReviewDue && !isNarrow;
  const hasReminder = !!reminderMinutes && !status && occurrence.start > now;
  const venue = details(homeAway && capitalized(homeAway), formatShortLocation(occurrence));
  const heading = eventHeading(occurrence);
  const formatDay = showsDate ? weekdayDate : shortWeekday;
  const accessibleDetails = details(
    status,
    isToday ? 'Today' : formatDay(day),
    eventTimes(occurrence),
    venue,
    notes,
    isDone && 'Done',
    source.kind === 'series' && 'Repeats',
    hasReminder && 'Has a reminder',
    hasOtherVersion && 'Has another version',
  );
  const weekday = showsDate ? `${shortWeekday(day)} ${dayOfMonth(day)}` : shortWeekday(day);
  const tone = status ? 'muted' : 'text';
  const openAccessory = isReviewOffered ? 'none' : 'chevron';
  return (
    <SwipeToDelete id={id} label={`Delete ${title}`} onDelete={() => void deleteOccurrence(occurrence)}>
      <Row
        label={`${heading} ${accessibleDetails}`}
        title={shortTitle}
        tone={tone}
        detail={details(
          status,
          isReviewDue && isNarrow && 'No review yet',
          lastDay > day && `Until ${monthDay(lastDay)}`,
          venue,
        )}
        detailLines={2}
        start={
          <View style={isLargeType ? styles.timeLine : styles.timeColumn}>
            <Text variant="label" tone={isToday ? 'orange' : tone}>
              {isToday ? 'Today' : weekday}
            </Text>
            <Text variant="label" tone={tone}>
              {formatStart(occurrence, day)}
            </Text>
          </View>
        }
        end={hasReminder && <Icon glyph={Bell} size={16} tone="faint" />}
        accessory={isDone ? 'check' : openAccessory}
        controls={
          isReviewOffered && (
            <Button
              kind="accent"
              shape="pill"
              title="Review"
              label={`Review ${heading}`}
              onPress={() => open('/review', { id })}
            />
          )
        }
        onPress={() => openOccurrence(occurrence)}
      >
        {!!notes && (
          <Text variant="detail" numberOfLines={1}>
            {notes}
          </Text>
        )}
        <OtherVersionMark isShown={hasOtherVersion} />
      </Row>
    </SwipeToDelete>
  );
}, isEqual);

const styles = StyleSheet.create({
  // Wide enough for "10:00 AM", so that the titles line up.
  timeColumn: { minWidth: 70 },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.card },
});
