import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import { getOtherVersions, type TextVersion } from '@cleatbook/domain/sync/long-text';
import { useState } from 'react';
import type { OtherVersions } from '@/components/form/sheet-form';
import { useSession } from '@/features/app/context';
import { useRecord, useUndoable } from './use-records';

export interface EditableVersions extends OtherVersions {
  /** Call it after saving: a text that was taken into the form is dismissed only then. */
  dismissTaken(): void;
}

/** "Another version" for a form that edits several records. `getSource` says where the form's field `name` is stored. */
export function useFieldVersions(
  getSource: (name: string) => { record: SyncRecord | undefined; field: string },
): EditableVersions {
  const { records } = useSession();
  const runUndoable = useUndoable();
  const [takenVersions, setTakenVersions] = useState<{ name: string; version: TextVersion }[]>([]);
  const isTaken = (name: string, { text }: TextVersion): boolean =>
    takenVersions.some((taken) => taken.name === name && taken.version.text === text);
  const dismissVersion = (name: string, version: TextVersion): void => {
    const { record, field } = getSource(name);
    if (record) records.dismissVersion(record.recordType as RecordType, record.id, field, version);
  };
  return {
    list(name) {
      const { record, field } = getSource(name);
      return (record ? getOtherVersions(record, field) : []).filter((version) => !isTaken(name, version));
    },
    onTake: (name, version) => setTakenVersions([...takenVersions, { name, version }]),
    onDismiss: (name, version) => runUndoable('Version dismissed', () => dismissVersion(name, version)),
    dismissTaken: () => takenVersions.forEach(({ name, version }) => dismissVersion(name, version)),
  };
}

/** "Another version" for one record's long texts. */
export function useOtherVersions(type: RecordType, id = ''): EditableVersions {
  const record = useRecord(type, id);
  return useFieldVersions((field) => ({ record, field }));
}
