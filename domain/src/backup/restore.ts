import { groupBy } from '../lists';
import { RecordSet } from '../records/record-set';
import {
  getDefinition,
  getParents,
  isRecordType,
  RECORD_TYPES,
  type RecordType,
  type SyncRecord,
} from '../records/registry';
import { restoreRecord } from '../sync/deletion';
import { isSame } from '../sync/equality';
import { mergeRecords } from '../sync/merge';
import { hasContent, joinRecord, splitRecord } from '../sync/record-parts';
import { getNextTimestamp } from '../sync/timestamps';
import { pluralize } from '../words';
import type { Backup } from './export';
import { withFamilyIds } from './new-ids';
import { endsStoredSeries, getItemId, recreateDeletedDates, removeLaterEndings } from './series';

export interface RestorePlan {
  /** What to store and push. */
  records: SyncRecord[];
  counts: { type: RecordType; count: number }[];
  /** What does not come back as it was, a sentence each. */
  notes: string[];
}

/** Applies the restore policy's overrides. Where the family has content, its own values of those fields stay instead. */
function applyOverrides(exported: SyncRecord, stored: SyncRecord | undefined): SyncRecord {
  const overrides = getDefinition(exported.recordType)?.restore?.getOverrides?.(exported);
  if (!overrides) return exported;
  if (!stored || !hasContent(stored)) return { ...exported, ...overrides };
  return { ...exported, ...Object.fromEntries(Object.keys(overrides).map((field) => [field, stored[field]])) };
}

/** What `exported` becomes beside the family's copy, or nothing if that copy stays as it is. */
function mergeExported(recordSet: RecordSet, exported: SyncRecord): SyncRecord | undefined {
  const stored = recordSet.stored(exported.recordType, exported.id);
  if (exported.deleted) return stored ? undefined : exported;
  const record = applyOverrides(exported, stored);
  if (!stored) return mergeRecords(undefined, record);
  if (endsStoredSeries(recordSet, exported)) return undefined;

  const mode = getDefinition(exported.recordType)?.restore?.mode;
  const hasParents = getParents(exported.recordType).every(({ type, field }) =>
    recordSet.get(type, exported[field] as string),
  );
  if (mode === 'ifNew' && (!stored.deleted || hasParents)) return undefined;
  if (stored.deleted) {
    // The fields keep their timestamps, so they keep their rank, and an edit that is still on its way wins.
    const updatedAt = getNextTimestamp(Date.parse(record.updatedAt), stored.updatedAt);
    return restoreRecord(mergeRecords(stored, joinRecord(record, { ...splitRecord(record), updatedAt })), 0);
  }
  if (getDefinition(exported.recordType)?.restore?.mode === 'ifMissing') return undefined;
  const merged = restoreRecord(mergeRecords(stored, record), 0);
  return isSame(merged, mergeRecords(stored, stored)) ? undefined : merged;
}

function getPolicyNote(
  type: RecordType,
  restored: readonly SyncRecord[],
  recordSet: RecordSet,
  backup: Backup,
): string[] {
  const { getNote, getOverrides } = getDefinition(type).restore ?? {};
  if (!getNote) return [];
  const overridden = restored.filter((record) => {
    const stored = recordSet.stored(type, record.id);
    return getOverrides?.(record) && !(stored && hasContent(stored));
  });
  return overridden.length > 0 || backup.skippedTypes.includes(type) ? [getNote(overridden.length)] : [];
}

/** Adds what the family lacks and brings back what it deleted. It removes nothing, and a second run changes nothing. */
export function planRestore(recordSet: RecordSet, backup: Backup): RestorePlan {
  const exported = withFamilyIds(recordSet, backup.records);
  const file = RecordSet.empty.with(exported);
  const records = [...exported, ...recreateDeletedDates(recordSet, file, backup.exportedAt)].flatMap(
    (record) => mergeExported(recordSet, record) ?? [],
  );
  const removedEndings = removeLaterEndings(recordSet, file);
  const restoredByType = groupBy(
    [...records.filter(({ deleted }) => !deleted), ...removedEndings],
    ({ recordType }) => recordType,
  );

  const notes = RECORD_TYPES.flatMap((type) => getPolicyNote(type, restoredByType.get(type) ?? [], recordSet, backup));
  const unknownCount = records.filter(({ recordType }) => !isRecordType(recordType)).length;
  if (unknownCount > 0)
    notes.push(`${pluralize(unknownCount, 'record')} will show only in a newer version of Cleatbook.`);
  if (backup.invalidCount > 0)
    notes.push(`This version of Cleatbook cannot read ${pluralize(backup.invalidCount, 'record')} in the file.`);
  const counts = RECORD_TYPES.map((type) => ({ type, count: new Set(restoredByType.get(type)?.map(getItemId)).size }));
  return { records: [...records, ...removedEndings], counts: counts.filter(({ count }) => count > 0), notes };
}
