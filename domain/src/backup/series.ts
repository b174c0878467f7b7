import type { RecordSet } from '../records/record-set';
import type { SyncRecord } from '../records/registry';
import { listSeriesEndings } from '../schedule/deleted-dates';
import { openEvent } from '../schedule/event-form';
import { createEmptyException } from '../schedule/event-writes';
import { parseRecurrenceId } from '../schedule/recurrence';
import { createTombstone, eraseRecord } from '../sync/deletion';
import { getNextTimestamp } from '../sync/timestamps';
import type { Task } from '../tasks';

// The dates of a repeating event are not records. Deleting one stores a tombstone, and deleting all future dates stores
// an ending segment, so export and restore need rules of their own for them.

export function isDeletedDate(record: SyncRecord | undefined): boolean {
  return record?.recordType === 'event' && (record.deleted || !!record.deleterId);
}

/** The content-free tombstone that an export needs for `record`, if it is a deleted date of a visible series. */
export function getDateTombstone(recordSet: RecordSet, record: SyncRecord): SyncRecord | undefined {
  if (record.recordType !== 'event') return undefined;
  const series = recordSet.get('eventSeries', parseRecurrenceId(record.id)?.seriesId);
  return series && { ...createTombstone(record, record.updatedAt), athleteId: series.athleteId };
}

/** Whether `record` deletes the future dates of a series that the family has. */
export function endsStoredSeries(recordSet: RecordSet, { isEnding, seriesId }: SyncRecord): boolean {
  return isEnding === true && recordSet.get('eventSeries', seriesId as string) !== undefined;
}

/** Users count the segments of one series as one item. */
export function getItemId({ recordType, id, seriesId }: SyncRecord): unknown {
  return recordType === 'eventSeries' ? (seriesId ?? id) : id;
}

/** A date that was deleted after the export has no record in `file`, so it comes back as a prefilled event. */
export function* recreateDeletedDates(recordSet: RecordSet, file: RecordSet): Task<SyncRecord[]> {
  const events: SyncRecord[] = [];
  for (const { id } of recordSet.listStored('event').filter(isDeletedDate)) {
    const series = file.get('eventSeries', parseRecurrenceId(id)?.seriesId);
    if (!series || file.stored('event', id)) continue;
    const opened = openEvent(file, series.athleteId, id);
    if (opened?.seriesDate) events.push(createEmptyException(opened, opened.seriesDate));
    yield;
  }
  return events;
}

/** Tombstones for the endings that were added after the export. Removing one can uncover another. */
export function removeLaterEndings(recordSet: RecordSet, file: RecordSet): SyncRecord[] {
  const tombstones = listSeriesEndings(recordSet)
    .filter(({ id, seriesId }) => file.get('eventSeries', seriesId) && !file.get('eventSeries', id))
    .map((ending) => eraseRecord(createTombstone(ending, getNextTimestamp(0, ending.updatedAt))));
  return tombstones.length > 0 ? [...tombstones, ...removeLaterEndings(recordSet.with(tombstones), file)] : [];
}
