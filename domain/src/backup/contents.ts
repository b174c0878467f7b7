import { RecordSet } from '../records/record-set';
import { getDefinition, isRecordType, type SyncRecord } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { validateFields } from '../sync/validate-push';
import { getDateTombstone, isDeletedDate } from './series';

/** True for a type that only a newer release knows, too. */
export function isRestoredType(type: string): boolean {
  return getDefinition(type)?.restore?.mode !== 'skip';
}

/** The visible records, those of unknown types, and the tombstones that hide deleted dates of a series. */
export function selectExportable(records: readonly SyncRecord[]): SyncRecord[] {
  const recordSet = RecordSet.empty.with(records);
  return records.flatMap((record) => {
    const { recordType, id, deleted } = record;
    if (deleted || isDeletedDate(record)) return getDateTombstone(recordSet, record) ?? [];
    return !isRecordType(recordType) || recordSet.get(recordType, id) ? record : [];
  });
}

/** Applies the rules of a push, but keeps the types, fields and enum values that only a newer release knows. */
export function validateExported(record: SyncRecord): { record: SyncRecord } | { reason: string } {
  const definition = getDefinition(record.recordType);
  if (!definition || record.deleted) return { record };
  let validation = validateFields(record, record.id, definition);
  if ('reason' in validation)
    validation = validateFields(record, record.id, {
      ...definition,
      fields: allowUnknownValues(definition.fields, record),
    });
  return 'reason' in validation ? validation : { record: { ...record, ...validation.values } };
}
