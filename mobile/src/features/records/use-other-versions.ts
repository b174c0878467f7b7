import type { RecordType } from '@cleatbook/domain/records/registry';
import { getOtherVersions, type TextVersion } from '@cleatbook/domain/sync/long-text';
import { useState } from 'react';
import type { OtherVersions } from '@/components/form/sheet-form';
import { useSession } from '@/features/app/context';
import { useRecord, useUndoable } from './use-records';

export interface EditableVersions extends OtherVersions {
  /** Call it after saving: a text that was taken into the form is dismissed only then. */
  dismissTaken(): void;
}

/** "Another version" for one record's long texts. */
export function useOtherVersions(type: RecordType, id = ''): EditableVersions {
  const { records } = useSession();
  const record = useRecord(type, id);
  const runUndoable = useUndoable();
  const [takenVersions, setTakenVersions] = useState<{ field: string; version: TextVersion }[]>([]);
  const isTaken = (field: string, { text }: TextVersion): boolean =>
    takenVersions.some((taken) => taken.field === field && taken.version.text === text);
  return {
    list: (field) => (record ? getOtherVersions(record, field) : []).filter((version) => !isTaken(field, version)),
    onTake: (field, version) => setTakenVersions([...takenVersions, { field, version }]),
    onDismiss: (field, version) =>
      runUndoable('Version dismissed', () => records.dismissVersion(type, id, field, version)),
    dismissTaken: () => takenVersions.forEach(({ field, version }) => records.dismissVersion(type, id, field, version)),
  };
}
