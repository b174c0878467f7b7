import { findClubEvent } from '@cleatbook/domain/calendars/copies';
import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { formatShortLocation } from '@cleatbook/domain/schedule/short-text';
import type { AgendaItem } from '@cleatbook/domain/today/agenda';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { details } from '@/components/format';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { formatArrival, formatEventName, formatOverlap, formatStartTime, formatVenueTime } from './wording';

interface Props {
  item: AgendaItem;
  day: Day;
  recordSet: RecordSet;
}

export function WeekEventRow({ item: { event, log, excuse, overlap }, day, recordSet }: Props): ReactNode {
  const cancellation = findClubEvent(recordSet, event.id)?.cancelled ? 'Canceled by the club' : 'Canceled';
  const status = event.cancelled ? cancellation : excuse;
  const isPending = !status && !log;
  const time = formatStartTime(event, day);
  const title = formatEventName(recordSet, event);
  const detail = status ?? details(isPending && day === event.day && formatArrival(event), formatShortLocation(event));
  const venueTime = isPending && day === event.day && formatVenueTime(event);
  const overlapText = isPending && overlap && formatOverlap(event, overlap);
  return (
    <Row
      label={details(time, title, detail, venueTime, overlapText, log && 'Done')}
      start={
        <Text variant="label" style={[styles.time, !!status && styles.struck]}>
          {time}
        </Text>
      }
      title={title}
      detail={detail}
      accessory={log ? 'check' : 'chevron'}
      onPress={() => open('/event-details', { athleteId: event.athleteId, id: event.id })}
    >
      {!!venueTime && (
        <Text variant="detail" tone="muted">
          {venueTime}
        </Text>
      )}
      {isPending && !!event.description && (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {event.description.replace(/\s+/g, ' ')}
        </Text>
      )}
      {!!overlapText && <Text variant="detail">{overlapText}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 70 }, struck: { textDecorationLine: 'line-through' } });
