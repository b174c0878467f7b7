import type { FieldValues } from '../records/definition';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields, SyncRecord } from '../records/registry';
import { isSame } from '../sync/equality';
import { getUnknownFields } from '../sync/record-parts';
import { PREFILLED_AT } from '../sync/timestamps';
import { applyChanges, type DateField, type DateValues, getEventTimes, pickDetails } from './date-values';
import { type OpenedDate, type OpenedEvent, openEvent } from './event-form';
import { isTimingField, OWN_TIMING_FIELDS, usesOwnTiming } from './series-dates';

/** One record to save or, without `changes`, to delete. Segments must be saved in order: each outranks the last. */
export interface Write {
  recordType: 'event' | 'eventSeries';
  id: string;
  changes?: Partial<Fields<'event'> | Fields<'eventSeries'>>;
  seen?: SyncRecord;
  origin?: SyncRecord;
}

/** A whole record for a date that overrides nothing: every field has the lowest timestamp. */
export function createEmptyException(
  { id, athleteId, initial }: OpenedEvent,
  { series, span }: OpenedDate,
): ActiveRecord<'event'> {
  return {
    ...getUnknownFields(span.segments[0]),
    ...pickDetails(initial),
    ...getEventTimes(initial),
    recordType: 'event',
    id,
    updatedAt: PREFILLED_AT,
    deleted: false,
    athleteId,
    seriesId: series.id,
    followsSeries: true,
  };
}

/** Writes `dateChanges` to a single event or to one date's exception. Only the changed fields get a new timestamp. */
export function planEventWrite(
  recordSet: RecordSet,
  opened: OpenedEvent,
  dateChanges: Partial<DateValues>,
  otherChanges?: Partial<Fields<'event'>>,
): Write {
  const { id, athleteId, initial, seriesDate } = opened;
  const seenRecord = opened.seen ?? (seriesDate && createEmptyException(opened, seriesDate));
  const currentRecord = recordSet.get('event', id) ?? seenRecord;
  const hasOwnTiming = !!currentRecord && usesOwnTiming(currentRecord);
  const changes: FieldValues = { ...otherChanges };
  const seen = { ...seenRecord } as SyncRecord;

  const changedFields = Object.keys(dateChanges) as DateField[];
  for (const field of changedFields) {
    if (isTimingField(field) && !hasOwnTiming) continue;
    const storedField = isTimingField(field) ? OWN_TIMING_FIELDS[field] : field;
    changes[storedField] = dateChanges[field];
    // An exception can store a value that the series has hidden since. Entering that value again is a change.
    if (isSame(seen[storedField], dateChanges[field])) seen[storedField] = initial[field];
  }
  if (changedFields.some(isTimingField)) {
    const currentValues = openEvent(recordSet, athleteId, id)?.initial ?? initial;
    Object.assign(changes, getEventTimes(applyChanges(currentValues, dateChanges)));
    Object.assign(seen, getEventTimes(initial));
  }
  return { recordType: 'event', id, changes, seen };
}
