import type { FieldsInput, RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import { applyEdit, dismissVersion, type Edit, stampToBeat } from '@cleatbook/domain/sync/edit';
import { merge } from '@cleatbook/domain/sync/merge';
import { isSame, tombstone } from '@cleatbook/domain/sync/parts';
import type { Version } from '@cleatbook/domain/sync/prose';
import { nextStamp } from '@cleatbook/domain/sync/stamps';
import type { RecordStore, Undoable } from './record-store';

export interface SaveOptions extends Partial<Pick<Edit, 'defaults' | 'seen'>> {
  /** The app filled it in and nobody typed it, so it is stamped below any edit, even one that is still on its way. */
  isPrefilled?: boolean;
}

/** The only ways in which a user's action changes a record. */
export interface Records {
  /** Creates the record, or changes the given fields of it. Throws if that breaks a rule. */
  save<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<FieldsInput<Type>>,
    options?: SaveOptions,
  ): void;
  /** The id need not be stored: cancelling one date of a series leaves only a tombstone. */
  remove(type: RecordType, id: string): void;
  dismissVersion(type: RecordType, id: string, field: string, version: Version): void;
  /** Runs the synchronous `write` as one change: screens render once, and nothing changes if it throws. */
  transact(write: () => void): void;
  /** A transaction that is not pushed until it is committed, and can be undone until then. */
  undoable(write: () => void): Undoable;
}

export function createRecords(recordStore: RecordStore, now: () => number): Records {
  const store = (record: SyncRecord): void => {
    if (!isSame(record, recordStore.recordSet.stored(record.recordType, record.id))) recordStore.put([record]);
  };
  return {
    save(recordType, id, changes, { isPrefilled, ...options } = {}) {
      const stored = recordStore.recordSet.stored(recordType, id);
      const edit: Edit = { recordType, id, changes, seen: stored?.deleted ? undefined : stored, ...options };
      const stamp = nextStamp(
        isPrefilled ? 0 : now(),
        stored?.updatedAt,
        edit.seen?.updatedAt,
        stampToBeat(recordStore.recordSet, edit),
      );
      const edited = applyEdit(stored, edit, stamp);
      store(stored?.deleted ? merge(stored, edited) : edited);
    },
    remove(recordType, id) {
      const stored = recordStore.recordSet.stored(recordType, id);
      if (!stored?.deleted) store(tombstone(stored ?? { recordType, id }, nextStamp(now(), stored?.updatedAt)));
    },
    transact: (write) => recordStore.transact(write),
    undoable: (write) => recordStore.undoable(write),
    dismissVersion(recordType, id, field, version) {
      const stored = recordStore.recordSet.stored(recordType, id);
      if (stored && !stored.deleted) store(dismissVersion(stored, field, version));
    },
  };
}
