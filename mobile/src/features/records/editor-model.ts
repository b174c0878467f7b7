import type { FieldValues } from '@cleatbook/domain/records/definition';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getParents, type RecordType, type SyncRecord } from '@cleatbook/domain/records/registry';
import { applySeenTexts, includeDraftRecord } from '@/store/drafts';
import type { Records } from '@/store/records';
import type { Draft } from '@/store/settings/drafts';

export interface EditorTarget<Defaults = FieldValues> {
  /** The record to edit. Without it the form makes a new one. */
  id?: string;
  /** The id for a new record, where it derives from another's. If that record exists, the form edits it. */
  derivedId?: string;
  defaults: Defaults;
}

export interface OpenedEditor {
  type: RecordType;
  id: string;
  initial: FieldValues;
  seen: SyncRecord | undefined;
  /** No other phone can create a record with this id. */
  hasRandomId: boolean;
}

/** Undefined when the record, or a parent of a new one, does not exist. */
export function openEditor(
  recordSet: RecordSet,
  type: RecordType,
  target: EditorTarget,
  draft: Draft | undefined,
  createId: () => string,
): OpenedEditor | undefined {
  const targetId = target.id ?? target.derivedId;
  const id = targetId ?? draft?.id ?? createId();
  const current: SyncRecord | undefined = includeDraftRecord(recordSet, draft).get(type, id);
  if (target.id && !current && !draft?.defaults) return undefined;
  // Defaults that derive from another record follow it. Others, such as today's date, stay as the user saw them.
  const defaults = target.derivedId ? target.defaults : (draft?.defaults ?? target.defaults);
  const initial = current ?? defaults;
  if (getParents(type).some((parent) => !recordSet.get(parent.type, initial[parent.field] as string))) return undefined;
  return { type, id, initial, seen: current && applySeenTexts(current, draft), hasRandomId: !targetId };
}

/** Of `values`, those that are not in `changes` were only prefilled. */
export function saveEditor(records: Records, opened: OpenedEditor, values: object, changes: object): void {
  const { type, id, seen, hasRandomId } = opened;
  // Nothing can conflict with such a record, and one that is written whole needs no stamps.
  if (hasRandomId && !seen) records.save(type, id, { ...changes, ...values });
  else records.save(type, id, changes, { defaults: values, seen });
}
