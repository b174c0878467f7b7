import { shortName } from '@cleatbook/domain/athletes/roster';
import { describeRecord } from '@cleatbook/domain/records/description';
import type { Fields, FieldsInput, RecordType } from '@cleatbook/domain/records/registry';
import type { FormSource } from '@/components/form/sheet-form';
import { useSession } from '@/features/app/context';
import { useCloseSheet } from '@/features/app/navigation';
import { useServices } from '@/services/context';
import { type EditorTarget, openEditor, saveEditor } from './editor-model';
import { useDraft } from './use-draft';
import { useOtherVersions } from './use-other-versions';
import { useRemove } from './use-records';

export interface Editor<Type extends RecordType> extends FormSource<FieldsInput<Type>, Fields<Type>> {
  id: string;
  isNew: boolean;
}

interface EditorOptions<Type extends RecordType> extends EditorTarget<Partial<FieldsInput<Type>>> {
  /** What the user calls the record, as in "Workout". */
  noun: string;
}

/** Joins a form to one record and its draft. Undefined when the record, or a parent of a new one, was gone on opening. */
export function useEditor<Type extends RecordType>(type: Type, options: EditorOptions<Type>): Editor<Type> | undefined {
  const { device } = useServices();
  const { records, recordStore } = useSession();
  const { recordSet } = recordStore;
  const remove = useRemove(type, options.noun);
  const closeSheet = useCloseSheet();
  const { opened, draft, onDraft } = useDraft(type, options.id ?? options.derivedId, (storedDraft) =>
    openEditor(recordSet, type, options as EditorTarget, storedDraft, device.newId),
  );
  const versions = useOtherVersions(type, opened?.id);
  if (!opened) return undefined;
  const { id, seen, initial } = opened;
  const { athleteId } = describeRecord(recordSet, type, initial);
  return {
    id,
    isNew: !seen,
    initial: initial as Partial<FieldsInput<Type>>,
    athleteName: athleteId && shortName(recordSet, athleteId),
    draft,
    onDraft,
    versions,
    onSave: (values, changes) =>
      records.transact(() => {
        saveEditor(records, opened, values as object, changes);
        versions.dismissTaken();
      }),
    remove: seen && { title: `Delete ${options.noun.toLowerCase()}`, run: () => remove(id) },
    onClose: closeSheet,
  };
}
