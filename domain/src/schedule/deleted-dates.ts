import { memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, SyncRecord } from '../records/registry';
import { getEventTimes } from './date-values';
import { parseRecurrenceId } from './recurrence';
import { findSeries, findSpan, listEndedSpans, listSeries, type Segment } from './series';
import { getDateValues } from './series-dates';

type Event = ActiveRecord<'event'>;

const filterDeleted = memoize((events: readonly Event[]) => events.filter(({ deleterId }) => deleterId));

/** Deleted dates whose record is not a tombstone, because another phone edited it before the delete arrived. */
export function listEditedDeletions(recordSet: RecordSet): readonly Event[] {
  return filterDeleted(recordSet.list('event'));
}

/** The "delete all future" segments whose removal would bring dates back. */
export function listSeriesEndings(recordSet: RecordSet): Segment[] {
  const endings = recordSet
    .list('athlete')
    .flatMap(({ id }) => listSeries(recordSet, id))
    .filter(({ segments }) => segments.some(({ isEnding }) => isEnding))
    .flatMap((series) => listEndedSpans(series).flat())
    .flatMap(({ ending }) => (ending?.isEnding ? ending : []));
  return [...new Set(endings)];
}

/** `record` with the values that it would show once restored. An exception stores stale copies of its series' fields. */
export function resolveDeletedDate<Deleted extends SyncRecord>(recordSet: RecordSet, record: Deleted): Deleted {
  const recurrence = record.recordType === 'event' ? parseRecurrenceId(record.id) : undefined;
  const series = recurrence && findSeries(recordSet, record.athleteId as string, recurrence.seriesId);
  const span = series && findSpan(series, recurrence.date);
  if (!span) return record;
  const values = getDateValues({ series, span, date: recurrence.date, exception: record as unknown as Event });
  return { ...record, ...values, ...getEventTimes(values) };
}
