import {
  type Fields,
  type FieldsInput,
  getParents,
  type RecordType,
  type SyncRecord,
} from '@cleatbook/domain/records/registry';
import { otherVersions } from '@cleatbook/domain/sync/edit';
import { nameOf, type Version } from '@cleatbook/domain/sync/prose';
import { useState } from 'react';
import type { FormSource, OtherVersions } from '@/components/form/sheet-form';
import { useServices, useSession } from '@/features/app/context';
import { useDraft } from './use-draft';
import { useCloseSheet } from '@/features/app/navigation';
import { useRecord, useRemove, useUndoable } from './use-records';

export interface Editor<Type extends RecordType> extends FormSource<FieldsInput<Type>, Fields<Type>> {
  id: string;
  isNew: boolean;
}

export interface EditorOptions<Type extends RecordType> {
  /** What the user calls the record, as in "Workout". */
  noun: string;
  /** The record to edit. Without it the form makes a new one. */
  id?: string;
  /** The id for a new record, where it derives from another's. If that record exists, the form edits it. */
  derivedId?: string;
  defaults: Partial<FieldsInput<Type>>;
}

/** "Another version" for one record's prose. Call `settle` after saving: a text that was taken is dismissed only then. */
export function useOtherVersions(type: RecordType, id: string): OtherVersions & { settle(): void } {
  const { records } = useSession();
  const record = useRecord(type, id) as SyncRecord | undefined;
  const undoable = useUndoable();
  const [taken, setTaken] = useState<[field: string, version: Version][]>([]);
  return {
    of: (field) =>
      (record ? otherVersions(record, field) : []).filter(
        (version) => !taken.some(([takenField, other]) => takenField === field && nameOf(other) === nameOf(version)),
      ),
    onTake: (field, version) => setTaken([...taken, [field, version]]),
    onDismiss: (field, version) =>
      undoable('Version dismissed', () => records.dismissVersion(type, id, field, version)),
    settle: () => taken.forEach(([field, version]) => records.dismissVersion(type, id, field, version)),
  };
}

/** Joins a form to one record. Nothing when that record, or what a new one would belong to, was gone on opening. */
export function useEditor<Type extends RecordType>(type: Type, options: EditorOptions<Type>): Editor<Type> | undefined {
  const { device } = useServices();
  const { records, recordStore } = useSession();
  const remove = useRemove(type, options.noun);
  const closeSheet = useCloseSheet();
  const { opened, draft, onDraft } = useDraft(() => {
    const id = options.id ?? options.derivedId ?? device.newId();
    const seen = recordStore.recordSet.get(type, id) as SyncRecord | undefined;
    return { id, seen, initial: (seen ?? options.defaults) as Record<string, unknown> };
  });
  const { id, seen, initial } = opened;
  const versions = useOtherVersions(type, id);
  const [isGone] = useState(
    () =>
      (options.id && !seen) ||
      getParents(type).some((parent) => !recordStore.recordSet.get(parent.type, initial[parent.field] as string)),
  );
  if (isGone) return undefined;
  return {
    id,
    isNew: !seen,
    initial: initial as Partial<FieldsInput<Type>>,
    draft,
    onDraft,
    versions,
    onSave(values, changes) {
      records.save(type, id, changes as Partial<FieldsInput<Type>>, { defaults: values as object, seen });
      versions.settle();
    },
    remove: seen && { title: `Delete ${options.noun}`, run: () => remove(id) },
    onClose: closeSheet,
  };
}
