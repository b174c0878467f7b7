import type { Book } from '@cleatbook/domain/records/book';
import type { Live, RecordType } from '@cleatbook/domain/records/registry';
import { useStore } from 'zustand';
import type { LocalValue } from '../state/archive';
import type { ReplicaState } from '../state/replica';
import { showToast } from '../ui/Toast';
import { useSession } from './context';
import { useFocusedStore } from './focused-store';

/** Selects a value from the replica. A screen that is not focused does not re-render. */
export function useReplica<Selected>(selector: (state: ReplicaState) => Selected): Selected {
  return useFocusedStore(useSession().replica.state, selector);
}

/** Renders again on any change to any record. Prefer `useList` and `useRecord` where they are enough. */
export function useBook(): Book {
  return useReplica(({ book }) => book);
}

export function useList<Type extends RecordType>(type: Type, ownerId?: string): readonly Live<Type>[] {
  return useReplica(({ book }) => book.list(type, ownerId));
}

export function useRecord<Type extends RecordType>(type: Type, id: string | null | undefined): Live<Type> | undefined {
  return useReplica(({ book }) => book.get(type, id));
}

/** Absent until the first pull has arrived. */
export function useFamily(): Live<'family'> | undefined {
  return useRecord('family', useSession().familyId);
}

export function useIsParent(): boolean {
  return useRecord('member', useSession().memberId)?.role === 'parent';
}

export function useLocalValue<Value>(local: LocalValue<Value>): [Value, (value: Value) => void] {
  const { archive } = useSession();
  return [useStore(archive.state, () => archive.get(local)), (value) => archive.set(local, value)];
}

/** Makes any changes to records, says so, and keeps them from the server until Undo has passed. */
export function useUndoable(): (message: string, change: () => void) => void {
  const { replica } = useSession();
  return (message, change) => showToast(message, replica.undoable(change));
}

/** Deletes a record, with Undo. `noun` is what the user calls it, as in "Workout". */
export function useRemove(type: RecordType, noun: string): (id: string) => void {
  const { records } = useSession();
  const undoable = useUndoable();
  return (id) => undoable(`${noun} deleted`, () => records.remove(type, id));
}
