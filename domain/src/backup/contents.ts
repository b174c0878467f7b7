import { RecordSet } from '../records/record-set';
import { getDefinition, isRecordType, type SyncRecord } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { validateFields } from '../sync/validate-push';
import { flatMapInSteps, splitIntoBatches, type Task } from '../tasks';
import { getDateTombstone, isDeletedDate } from './series';

const BUILD_BATCH_SIZE = 1000;

/** True for a type that only a newer release knows, too. */
export function isRestoredType(type: string): boolean {
  return getDefinition(type)?.restore?.mode !== 'skip';
}

export function buildRecordSet(records: readonly SyncRecord[]): Task<RecordSet> {
  return RecordSet.build(splitIntoBatches(records, BUILD_BATCH_SIZE));
}

/** The visible records, those of unknown types, and the tombstones that hide deleted dates of a series. */
export function selectExportable(recordSet: RecordSet): Task<SyncRecord[]> {
  return flatMapInSteps(recordSet.listStored(), (record) => {
    const { recordType, id, deleted } = record;
    if (deleted || isDeletedDate(record)) {
      const tombstone = getDateTombstone(recordSet, record);
      return tombstone ? [tombstone] : [];
    }
    return !isRecordType(recordType) || recordSet.get(recordType, id) ? [record] : [];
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
