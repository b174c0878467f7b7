import { groupBy } from '../lists';
import { getParents, RECORD_TYPES, type RecordType, type SyncRecord } from '../records/registry';
import { eraseRecord, isErased } from './deletion';
import { isSame } from './equality';
import { mergeRecords } from './merge';
import { normalizePush } from './normalize-push';

/** One family's rows, inside one transaction. Both reads include deleted records. */
export interface RecordRepository {
  read(type: RecordType, ids: readonly string[]): Promise<SyncRecord[]>;
  /** The records whose `parentField` is one of `parentIds`. Their content may be left out. */
  readOwnedBy(type: RecordType, parentIds: readonly string[], parentField: string): Promise<SyncRecord[]>;
  put(records: readonly SyncRecord[]): Promise<void>;
}

function getIds(records: readonly SyncRecord[]): string[] {
  return records.map(({ id }) => id);
}

/**
 * Those of `records` that have an erased parent. An erasure cascades, so the direct parents are enough. A parent in
 * `mergedByType` is not read again, which would wait for its write.
 */
async function findOrphans(
  repository: RecordRepository,
  type: RecordType,
  records: readonly SyncRecord[],
  mergedByType: ReadonlyMap<RecordType, ReadonlyMap<string, SyncRecord>>,
): Promise<SyncRecord[]> {
  const orphans: SyncRecord[] = [];
  for (const { type: parentType, field } of getParents(type)) {
    const parentIds = new Set(records.flatMap((record) => (record[field] as string | undefined) ?? []));
    const mergedParents = mergedByType.get(parentType) ?? new Map<string, SyncRecord>();
    const otherIds = [...parentIds].filter((id) => !mergedParents.has(id));
    const otherParents = otherIds.length > 0 ? await repository.read(parentType, otherIds) : [];
    const parents = [...mergedParents.values(), ...otherParents];
    const erasedIds = new Set<unknown>(getIds(parents.filter(isErased)));
    orphans.push(...records.filter((record) => erasedIds.has(record[field])));
  }
  return orphans;
}

/** Erases every record that has one of `erasedRecords` among its parents, and so could never be visible again. */
export async function eraseDescendants(
  repository: RecordRepository,
  type: RecordType,
  erasedRecords: readonly SyncRecord[],
  updatedBy: string,
): Promise<void> {
  if (erasedRecords.length === 0) return;
  for (const childType of RECORD_TYPES) {
    const parent = getParents(childType).find((candidate) => candidate.type === type);
    if (!parent) continue;
    const children = await repository.readOwnedBy(childType, getIds(erasedRecords), parent.field);
    const tombstones = children
      .filter((child) => !isErased(child))
      .map((child) => ({ ...eraseRecord(child), updatedBy }));
    await repository.put(tombstones);
    await eraseDescendants(repository, childType, children, updatedBy);
  }
}

/** A tombstone without stamps gets the explicit mark of an erasure, so that no merge refills it. */
async function readStored(
  repository: RecordRepository,
  type: RecordType,
  ids: readonly string[],
): Promise<Map<string, SyncRecord>> {
  const records = await repository.read(type, ids);
  return new Map(records.map((record) => [record.id, isErased(record) ? eraseRecord(record) : record]));
}

function hasChanged(record: SyncRecord, stored: SyncRecord | undefined): boolean {
  return record.updatedAt !== stored?.updatedAt || !isSame(record, stored);
}

/** Merges validated records into a family's rows, parents first. Applying the same ones again writes nothing. */
export async function applyChanges(
  repository: RecordRepository,
  changes: readonly SyncRecord[],
  memberId: string,
  now: number,
): Promise<void> {
  const changesByType = groupBy(changes, (change) => change.recordType);
  const mergedByType = new Map<RecordType, ReadonlyMap<string, SyncRecord>>();
  for (const type of RECORD_TYPES) {
    const batch = changesByType.get(type);
    if (!batch) continue;
    const stored = await readStored(repository, type, getIds(batch));
    const merged = new Map(stored);
    for (const change of batch) {
      const current = merged.get(change.id);
      merged.set(change.id, mergeRecords(current, normalizePush(change, current, memberId, now)));
    }

    const orphans = await findOrphans(repository, type, [...merged.values()], mergedByType);
    for (const record of orphans) merged.set(record.id, eraseRecord(record));
    mergedByType.set(type, merged);
    const changed = [...merged.values()].filter((record) => hasChanged(record, stored.get(record.id)));
    await repository.put(changed.map((record) => ({ ...record, updatedBy: memberId })));
    await eraseDescendants(repository, type, changed.filter(isErased), memberId);
  }
}
