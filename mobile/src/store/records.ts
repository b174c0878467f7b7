import type { FieldValues } from '@cleatbook/domain/records/definition';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import {
  type FieldsInput,
  getDefinition,
  getParents,
  RECORD_TYPES,
  type RecordRef,
  type RecordType,
  type SyncRecord,
} from '@cleatbook/domain/records/registry';
import { deleteRecord, eraseRecord, isRestorable, restoreRecord } from '@cleatbook/domain/sync/deletion';
import { applyEdit, dismissVersion, type Edit, getEditTimestamp } from '@cleatbook/domain/sync/edit';
import { isSame } from '@cleatbook/domain/sync/equality';
import type { TextVersion } from '@cleatbook/domain/sync/long-text';
import type { LocalStore } from './local-store';
import type { Undoable } from './record-store';
import { OWN_EDIT_TIMES } from './settings/deletions';

const MAX_OWN_EDIT_TIMES = 1000;

export type SaveOptions = Partial<Pick<Edit, 'defaults' | 'seen' | 'origin'>>;

/** The only ways in which a user's action changes a record. */
export interface Records {
  /**
   * Creates the record, or changes the given fields of it. `options.defaults` are prefilled values, which lose to any
   * value entered on any phone. Throws a `ZodError` if the result breaks a rule.
   */
  save<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<FieldsInput<Type>>,
    options?: SaveOptions,
  ): void;
  /** An id that is not stored leaves a tombstone without content. */
  remove(type: RecordType, id: string): void;
  /** Brings back a deleted record, and any deleted parent that would hide it. */
  restore(type: RecordType, id: string): void;
  /** Drops a deleted record's content on every phone. The server accepts this only from a parent. */
  erase(type: RecordType, id: string): void;
  dismissVersion(type: RecordType, id: string, field: string, version: TextVersion): void;
  /** Runs the synchronous `write` as one change: screens render once, and nothing changes if it throws. */
  transact(write: () => void): void;
  /** A transaction that is not pushed until it is committed, and can be undone until then. */
  undoable(write: () => void): Undoable;
}

/** The stored parents of `record` and theirs, deleted ones included. */
export function listAncestors(recordSet: RecordSet, record: FieldValues & { recordType: string }): SyncRecord[] {
  return getParents(record.recordType).flatMap(({ type, field }) => {
    const parent = recordSet.stored(type, record[field] as string);
    return parent ? [parent, ...listAncestors(recordSet, parent)] : [];
  });
}

/** The records that are hidden while one of `parents`, all of `type`, is in Recently deleted. */
export function listChildren(recordSet: RecordSet, type: string, parents: readonly RecordRef[]): SyncRecord[] {
  if (getDefinition(type)?.onDelete) return [];
  const parentIds = new Set<unknown>(parents.map(({ id }) => id));
  return RECORD_TYPES.flatMap((childType) => {
    const field = getParents(childType).find((parent) => parent.type === type)?.field;
    return field
      ? recordSet.listStored(childType).filter((child) => !child.deleted && parentIds.has(child[field]))
      : [];
  });
}

export function createRecords({ recordStore, settings }: LocalStore, memberId: string, now: () => number): Records {
  const getStored = (type: string, id: string): SyncRecord | undefined => recordStore.recordSet.stored(type, id);
  const putIfChanged = (record: SyncRecord): void => {
    if (!isSame(record, getStored(record.recordType, record.id))) recordStore.put([record]);
  };
  const addOwnEditTime = (time: number): void =>
    settings.update(OWN_EDIT_TIMES, (times) =>
      times.includes(time) ? times : [...times, time].slice(-MAX_OWN_EDIT_TIMES),
    );

  return {
    save(recordType, id, changes, options) {
      const stored = getStored(recordType, id);
      const edit: Edit = { recordType, id, changes, seen: stored?.deleted ? undefined : stored, ...options };
      const timestamp = getEditTimestamp(recordStore.recordSet, edit, now());
      const record = applyEdit(stored, edit, timestamp);
      if (isSame(record, stored)) return;
      addOwnEditTime(Date.parse(timestamp));
      recordStore.put([record]);
    },
    remove(recordType, id) {
      const stored = getStored(recordType, id);
      if (stored?.deleted) return;
      const record = stored ?? { recordType, id };
      const children = listChildren(recordStore.recordSet, recordType, [record]);
      recordStore.put([deleteRecord(record, now(), memberId, children)]);
    },
    restore(recordType, id) {
      const stored = getStored(recordType, id);
      if (!stored) return;
      const deletedRecords = [...listAncestors(recordStore.recordSet, stored), stored].filter(isRestorable);
      recordStore.put(deletedRecords.map((record) => restoreRecord(record, now())));
    },
    erase(recordType, id) {
      const stored = getStored(recordType, id);
      if (stored?.deleted) putIfChanged(eraseRecord(stored));
    },
    dismissVersion(recordType, id, field, version) {
      const stored = getStored(recordType, id);
      if (stored && !stored.deleted) putIfChanged(dismissVersion(stored, field, version));
    },
    transact: (write) => recordStore.transact(write),
    undoable: (write) => recordStore.undoable(write),
  };
}
