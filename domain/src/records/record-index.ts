import type { SyncRecord } from './registry';

/** Records of one type, grouped by the value of one field. */
export type RecordIndex = ReadonlyMap<unknown, readonly SyncRecord[]>;

/** An edited record is in both lists: its old version is removed and its new version is added. */
export interface RecordDiff {
  removed: readonly SyncRecord[];
  added: readonly SyncRecord[];
}

/** Like `groupBy`, but without an iterator and a second call for each record, which are slow without a JIT. */
export function createIndex(records: readonly SyncRecord[], field: string): RecordIndex {
  const index = new Map<unknown, SyncRecord[]>();
  records.forEach((record) => {
    const group = index.get(record[field]);
    if (group) group.push(record);
    else index.set(record[field], [record]);
  });
  return index;
}

/** Returns a copy of `index` in which the groups that `diff` does not affect keep their identity. */
export function updateIndex(index: RecordIndex, field: string, diff: RecordDiff): RecordIndex {
  const updatedIndex = new Map(index);
  const removedRecords = new Set(diff.removed);
  for (const value of createIndex(diff.removed, field).keys()) {
    const remainingRecords = (index.get(value) ?? []).filter((record) => !removedRecords.has(record));
    updatedIndex.set(value, remainingRecords);
  }
  for (const [value, addedRecords] of createIndex(diff.added, field)) {
    updatedIndex.set(value, (updatedIndex.get(value) ?? []).concat(addedRecords));
  }
  return updatedIndex;
}
