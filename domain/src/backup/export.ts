import type { RecordSet } from '../records/record-set';
import { getDefinition, type SyncRecord } from '../records/registry';
import { mapInSteps, scaleProgress, splitIntoBatches, type Task } from '../tasks';
import { isRestoredType, selectExportable, validateExported } from './contents';

export const FORMAT_VERSION = 2;
const RECORDS_PER_PART = 250;
/** An allowlist, so that a secret which is added to `serverFields` later stays out. */
const EXPORTED_SERVER_FIELDS = ['role', 'createdAt'];

function formatEntry(record: SyncRecord): string {
  const entry = { ...record };
  for (const field of Object.keys(getDefinition(record.recordType)?.serverFields?.shape ?? {}))
    if (!EXPORTED_SERVER_FIELDS.includes(field)) entry[field] = undefined;
  // A record that breaks a rule keeps its text, marked, so that it does not make the file look damaged.
  if (isRestoredType(record.recordType) && 'reason' in validateExported(record)) entry.invalid = true;
  return JSON.stringify(entry);
}

/** Returns the file's text in parts that are quick to write. It has one record a line, so that a person can search it. */
export function* writeExport(recordSet: RecordSet, now: number): Task<string[]> {
  const records = yield* scaleProgress(selectExportable(recordSet), 0, 0.1);
  const lines = yield* scaleProgress(mapInSteps(records, formatEntry), 0.1, 1);
  const head = `"format":"cleatbook","version":${FORMAT_VERSION},"exportedAt":"${new Date(now).toISOString()}"`;
  const parts = [`{${head},"records":[\n`];
  for (const [index, batch] of splitIntoBatches(lines, RECORDS_PER_PART).entries()) {
    parts.push((index > 0 ? ',\n' : '') + batch.join(',\n'));
    yield;
  }
  return [...parts, '\n]}\n'];
}
