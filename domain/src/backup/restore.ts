import { groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import { getDefinition, getParents, RECORD_TYPES, type RecordType, type SyncRecord } from '../records/registry';
import { restoreRecord } from '../sync/deletion';
import { applyEdit } from '../sync/edit';
import { isSame } from '../sync/equality';
import { mergeRecords } from '../sync/merge';
import { hasContent, joinRecord, splitRecord } from '../sync/record-parts';
import { getNextTimestamp } from '../sync/timestamps';
import { flatMapInSteps, scaleProgress, type Task } from '../tasks';
import { pluralize } from '../words';
import { buildRecordSet } from './contents';
import { mapToFamilyIds } from './new-ids';
import type { Backup } from './read-export';
import { endsStoredSeries, getItemId, isDeletedDate, recreateDeletedDates, removeLaterEndings } from './series';

export interface RestorePlan {
  /** What to store and push, parents first. */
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
  if (exported.recordType === 'formerMember' && recordSet.get('member', exported.id)) return undefined;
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

/**
 * The family takes the file's settings if it has never had any of the file's athletes. After that, a change of them is
 * the family's own choice, and stays.
 */
function restoreFamilySettings(recordSet: RecordSet, { familySettings, records }: Backup): SyncRecord[] {
  const [stored] = recordSet.list('family');
  const hasKnownAthlete = records.some(
    ({ recordType, id }) => recordType === 'athlete' && recordSet.stored('athlete', id),
  );
  if (!stored || !familySettings || hasKnownAthlete) return [];
  const edit = { recordType: 'family', id: stored.id, changes: familySettings, seen: stored } as const;
  const edited = applyEdit(stored, edit, getNextTimestamp(0, stored.updatedAt));
  return edited === stored ? [] : [edited];
}

function* getPolicyNotes(type: RecordType, restored: readonly SyncRecord[], recordSet: RecordSet): Task<string[]> {
  const { getNote, getOverrides } = getDefinition(type).restore ?? {};
  if (!getNote) return [];
  let overriddenCount = 0;
  for (const record of restored) {
    const stored = recordSet.stored(type, record.id);
    if (getOverrides?.(record) && !(stored && hasContent(stored))) overriddenCount++;
    yield;
  }
  return overriddenCount > 0 ? [getNote(overriddenCount)] : [];
}

function* createPlan(records: readonly SyncRecord[], recordSet: RecordSet, invalidCount: number): Task<RestorePlan> {
  const plan: RestorePlan = { records: [], counts: [], notes: [] };
  const recordsByType = groupBy(records, ({ recordType }) => recordType);
  for (const type of RECORD_TYPES) {
    yield;
    const group = recordsByType.get(type) ?? [];
    recordsByType.delete(type);
    const restored = group.filter((record) => !isDeletedDate(record));
    plan.records = plan.records.concat(group);
    plan.notes.push(...(yield* getPolicyNotes(type, restored, recordSet)));
    if (restored.length > 0) plan.counts.push({ type, count: new Set(restored.map(getItemId)).size });
  }
  const unknownRecords = [...recordsByType.values()].flat();
  plan.records = plan.records.concat(unknownRecords);
  if (unknownRecords.length > 0)
    plan.notes.push(`${pluralize(unknownRecords.length, 'record')} will show only in a newer version of Cleatbook.`);
  if (invalidCount > 0)
    plan.notes.push(`This version of Cleatbook cannot read ${pluralize(invalidCount, 'record')} in the file.`);
  return plan;
}

/** Adds what the family lacks and brings back what it deleted. It removes nothing, and a second run changes nothing. */
export function* planRestore(recordSet: RecordSet, backup: Backup): Task<RestorePlan> {
  const exported = yield* scaleProgress(mapToFamilyIds(recordSet, backup.records), 0, 0.4);
  const file = yield* buildRecordSet(exported);
  const candidates = exported.concat(yield* recreateDeletedDates(recordSet, file));
  const merging = flatMapInSteps(candidates, (record) => {
    const merged = mergeExported(recordSet, record);
    return merged ? [merged] : [];
  });
  const merged = yield* scaleProgress(merging, 0.4, 1);
  const records = merged.concat(removeLaterEndings(recordSet, file), restoreFamilySettings(recordSet, backup));
  yield;
  return yield* createPlan(records, recordSet, backup.invalidCount);
}
