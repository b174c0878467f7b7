import type { RecordSet } from '../records/record-set';
import type { SyncRecord } from '../records/registry';
import { LAST_DAY, occurrencesBetween } from '../schedule/occurrences';
import { governing, type Segment, slotNamed } from '../schedule/series';
import { createTombstone, eraseRecord } from '../sync/deletion';
import { applyEdit } from '../sync/edit';
import { getFieldsTimestamp } from '../sync/stamps';
import { getNextTimestamp, PREFILLED_AT } from '../sync/timestamps';

// The dates of a repeating event are not records. Deleting one stores a tombstone, and deleting all future dates stores
// an ending segment, so export and restore need rules of their own for them.

/** The content-free tombstone that an export needs for `record`, if it is a deleted date of a visible series. */
export function getDateTombstone(recordSet: RecordSet, record: SyncRecord): SyncRecord | undefined {
  if (record.recordType !== 'event') return undefined;
  const series = recordSet.get('eventSeries', slotNamed(record.id)?.seriesId);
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
export function recreateDeletedDates(recordSet: RecordSet, file: RecordSet, exportedAt: string): SyncRecord[] {
  return file
    .list('athlete')
    .flatMap((athlete) => occurrencesBetween(file, athlete.id, '1990-01-01', LAST_DAY, exportedAt.slice(0, 10)))
    .flatMap(({ id, source, ...details }) => {
      if (source.kind !== 'series' || file.stored('event', id) || !recordSet.stored('event', id)?.deleted) return [];
      const origin = governing(file, details.athleteId, source);
      const defaults = { ...origin, ...details, seriesId: source.seriesId };
      return applyEdit(
        undefined,
        { recordType: 'event', id, changes: {}, defaults, seen: undefined, origin },
        PREFILLED_AT,
      );
    });
}

/** Tombstones for the endings that were added after the export. An ending with a later segment only moved the series. */
export function removeLaterEndings(recordSet: RecordSet, file: RecordSet): SyncRecord[] {
  const segments = recordSet.list('eventSeries');
  const hasLaterSegment = (ending: Segment): boolean =>
    segments.some(
      (next) =>
        next.seriesId === ending.seriesId && !next.isEnding && getFieldsTimestamp(next) > getFieldsTimestamp(ending),
    );
  return segments
    .filter(
      ({ id, isEnding, seriesId }) => isEnding && file.get('eventSeries', seriesId) && !file.get('eventSeries', id),
    )
    .filter((ending) => !hasLaterSegment(ending))
    .map((ending) => eraseRecord(createTombstone(ending, getNextTimestamp(0, ending.updatedAt))));
}
