import { compareText, groupBy } from '../lists';
import { RecordSet } from '../records/record-set';
import {
  getDefinition,
  getRecordKey,
  getParents,
  type RecordType,
  registry,
  type SyncRecord,
} from '../records/registry';
import { LAST_DAY, occurrencesBetween } from '../schedule/occurrences';
import type { Segment } from '../schedule/series';
import { merge } from '../sync/merge';
import { assemble, fieldsStamp, isSame, serverOwned, takeApart, tombstone } from '../sync/parts';
import { nextStamp } from '../sync/stamps';
import { pluralize } from '../words';
import { type Backup, RESTORABLE_TYPES } from './export';
import { withFamilyIds } from './new-ids';

export interface RestorePlan {
  /** What to store and push. */
  records: SyncRecord[];
  counts: { type: RecordType; count: number }[];
  /** What does not come back as it was, a sentence each. */
  notes: string[];
}

/** Only just above, and with its prose stamps as they were, so that an edit which is still on its way wins. */
function stampedAbove(record: SyncRecord, stamp: string): SyncRecord {
  if (fieldsStamp(record) > stamp) return record;
  return assemble(record, { ...takeApart(record), fieldsAt: nextStamp(0, stamp) }, serverOwned(record));
}

/** What a record of the file becomes beside the family's copy, or nothing if that copy stays as it is. */
function restored(recordSet: RecordSet, fromFile: SyncRecord): SyncRecord | undefined {
  const { recordType, id } = fromFile;
  const held = recordSet.stored(recordType, id);
  const live = held?.deleted ? undefined : held;
  const isDeletion =
    fromFile.deleted || (fromFile.isEnding && recordSet.get('eventSeries', fromFile.seriesId as string));
  if (isDeletion) return held ? undefined : fromFile;
  if (recordType === 'reportSchedule' && live) return undefined;

  const record = merge(live, {
    ...fromFile,
    ...(recordType === 'reportSchedule' && { enabled: false }),
    ...(recordType === 'video' && fromFile.source === 'upload' && { clipMissing: live ? live.clipMissing : true }),
  });
  if (live) return isSame(record, merge(live, live)) ? undefined : record;
  return held ? stampedAbove(record, held.updatedAt) : record;
}

/** A date that was deleted since has no record in the file, so it comes back as an event of its own. */
function deletedDates(recordSet: RecordSet, file: RecordSet, exportedAt: string): SyncRecord[] {
  return file.list('athlete').flatMap((athlete) =>
    occurrencesBetween(file, athlete.id, '1990-01-01', LAST_DAY, exportedAt.slice(0, 10)).flatMap(
      ({ id, source, ...details }) => {
        if (source.kind !== 'series' || file.stored('event', id) || !recordSet.stored('event', id)?.deleted) return [];
        const fields = registry.event.fields.parse({ ...details, seriesId: source.seriesId });
        return { ...fields, recordType: 'event', id, updatedAt: exportedAt, deleted: false };
      },
    ),
  );
}

/** Deleting all future dates adds an ending, so bringing them back takes it away. One with a sequel was only a move. */
function liftedEndings(recordSet: RecordSet, file: RecordSet): SyncRecord[] {
  const segments = recordSet.list('eventSeries');
  const hasSequel = (ending: Segment): boolean =>
    segments.some(
      (next) => next.seriesId === ending.seriesId && !next.isEnding && fieldsStamp(next) > fieldsStamp(ending),
    );
  return segments
    .filter(
      ({ id, isEnding, seriesId }) => isEnding && file.get('eventSeries', seriesId) && !file.get('eventSeries', id),
    )
    .filter((ending) => !hasSequel(ending))
    .map((ending) => tombstone(ending, nextStamp(0, ending.updatedAt)));
}

/** Where stamps rank records, one that was stamped above its tombstone must not pass those that outranked it. */
function reranked(before: RecordSet, file: RecordSet, after: RecordSet): SyncRecord[] {
  const raised: SyncRecord[] = [];
  for (const type of RESTORABLE_TYPES) {
    const { rankedWithin } = getDefinition(type);
    const [owner] = getParents(type);
    if (!rankedWithin || !owner) continue;
    const rank = (record: SyncRecord): string =>
      fieldsStamp((before.stored(type, record.id)?.deleted && file.stored(type, record.id)) || record);
    const groups = groupBy<SyncRecord, string>(after.list(type), (record) =>
      [owner.field, ...rankedWithin].map((field) => record[field]).join(),
    );
    for (const group of groups.values()) {
      let floor = '';
      for (const record of group.sort((a, b) => compareText(rank(a), rank(b)) || compareText(a.id, b.id))) {
        const placed = stampedAbove(record, floor);
        if (placed !== record) raised.push(placed);
        if (fieldsStamp(placed) !== rank(record)) floor = fieldsStamp(placed);
      }
    }
  }
  return raised;
}

function notesOn(changed: readonly SyncRecord[], { hasCalendars, skipped }: Backup): string[] {
  const clips = changed.filter(({ clipMissing }) => clipMissing).length;
  return [
    'Members are skipped. Invite anyone who is missing.',
    changed.some(({ recordType }) => recordType === 'reportSchedule') && 'Auto-reports come back turned off.',
    clips > 0 && `Clips are not in the file, so ${pluralize(clips, 'video')} will show as missing.`,
    hasCalendars &&
      'Club calendars are skipped. Add any that are missing in Schedule; notes on their events may not show again.',
    skipped > 0 && `This version of Cleatbook cannot read ${pluralize(skipped, 'record')} in the file.`,
  ].filter((note) => note !== false);
}

/** Adds what the family lacks and brings back what it deleted. It removes nothing, and a second run changes nothing. */
export function planRestore(recordSet: RecordSet, backup: Backup): RestorePlan {
  const inFile = withFamilyIds(recordSet, backup.records);
  const file = RecordSet.empty.with(inFile);
  const lifted = liftedEndings(recordSet, file);
  const changed = [...inFile, ...deletedDates(recordSet, file, backup.exportedAt)].flatMap(
    (record) => restored(recordSet, record) ?? [],
  );
  const all = [...changed, ...reranked(recordSet, file, recordSet.with(changed)), ...lifted];
  const shown = groupBy([...changed.filter(({ deleted }) => !deleted), ...lifted], ({ recordType }) => recordType);
  return {
    records: [...new Map(all.map((record) => [getRecordKey(record), record])).values()],
    counts: RESTORABLE_TYPES.map((type) => {
      const things = shown.get(type)?.map(({ id, seriesId }) => (type === 'eventSeries' && seriesId) || id);
      return { type, count: new Set(things).size };
    }).filter(({ count }) => count > 0),
    notes: notesOn(changed, backup),
  };
}
