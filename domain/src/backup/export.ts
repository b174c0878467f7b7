import { z } from 'zod';
import { compareText } from '../lists';
import { firstProblem, instant } from '../records/fields';
import { getDefinition, getNoun, getRecordKey, isRecordType, type SyncRecord } from '../records/registry';
import { envelope } from '../sync/protocol';
import { repairRecords } from '../sync/repair';
import { isRestoredType, selectExportable, validateExported } from './contents';

const FORMAT_VERSION = 1;
const MAX_MEGABYTES = 50;
/** An allowlist, so that a secret which is added to `serverFields` later stays out. */
const EXPORTED_SERVER_FIELDS = ['role', 'createdAt'];

export interface Backup {
  exportedAt: string;
  /** Valid, and each with its parents. The only tombstones are deleted dates of a series. */
  records: SyncRecord[];
  /** The types in the file that their restore policy skips. */
  skippedTypes: string[];
  /** How many other records this release cannot restore. */
  invalidCount: number;
}

/** Its message tells the user why a file cannot be restored. */
export class ExportFileError extends Error {}

function toExportEntry(record: SyncRecord): object {
  const serverFields = getDefinition(record.recordType)?.serverFields?.shape ?? {};
  const entries = Object.entries(record).filter(
    ([field]) => !(field in serverFields) || EXPORTED_SERVER_FIELDS.includes(field),
  );
  // A record that breaks a rule keeps its text, marked, so that it does not make the file look damaged.
  const isInvalid = isRestoredType(record.recordType) && 'reason' in validateExported(record);
  return { ...Object.fromEntries(entries), ...(isInvalid && { invalid: true }) };
}

/** One record a line, so that a person can read and search it. */
export function writeExport(records: readonly SyncRecord[], now: number): string {
  const lines = selectExportable(records)
    .sort((a, b) => compareText(a.recordType, b.recordType) || compareText(a.updatedAt, b.updatedAt))
    .map((record) => JSON.stringify(toExportEntry(record)));
  const head = `"format":"cleatbook","version":${FORMAT_VERSION},"exportedAt":"${new Date(now).toISOString()}"`;
  return `{${head},"records":[\n${lines.join(',\n')}\n]}\n`;
}

const fileHeader = z.object({ format: z.literal('cleatbook'), version: z.coerce.number().int().positive() });
const fileEntry = z.looseObject({ recordType: z.string('A record has no type.') }, 'One of its entries is no record.');
const fileBody = z.object({
  exportedAt: instant,
  records: z.custom<unknown[]>(Array.isArray, 'Its list of records is missing.'),
});

const NOT_AN_EXPORT =
  'That file is not a Cleatbook export. Pick the .json file that “Export all data” made, just as it was saved.';

/** Throws an `ExportFileError` for a file that is too large to read. */
export function checkExportSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1e6)
    throw new ExportFileError(`That file is over ${MAX_MEGABYTES} MB, too big to be a Cleatbook export.`);
}

function parseJson(text: string): unknown {
  if (!text) throw new ExportFileError('That file is empty.');
  try {
    return JSON.parse(text);
  } catch (cause) {
    const message = text.includes('"cleatbook"')
      ? 'That export is damaged: it is cut short, or its text was changed.'
      : NOT_AN_EXPORT;
    throw new ExportFileError(message, { cause });
  }
}

function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ExportFileError(`That export is damaged. ${firstProblem(result.error)}`);
  return result.data;
}

/** A record that its export marked invalid is skipped. Any other invalid record means that the file is damaged. */
function skipOrThrow({ recordType, invalid }: z.infer<typeof fileEntry>, reason: string): [] {
  if (invalid || !isRecordType(recordType)) return [];
  throw new ExportFileError(`That export has a damaged ${getNoun(recordType)}. ${reason}`);
}

/** Repairs are dated `exportedAt`, so that reading a file again gives the same records. */
function parseRecords(entries: readonly z.infer<typeof fileEntry>[], exportedAt: string): SyncRecord[] {
  const records = entries.flatMap((entry): SyncRecord | [] => {
    const { data, error } = envelope.safeParse(entry);
    return error ? skipOrThrow(entry, firstProblem(error)) : { ...entry, ...data, stamps: data.stamps ?? undefined };
  });
  return repairRecords(records, Date.parse(exportedAt)).flatMap((record) => {
    const validation = validateExported({ ...record, invalid: undefined });
    return 'reason' in validation ? skipOrThrow(record, validation.reason) : validation.record;
  });
}

/** Throws an `ExportFileError` for a file that cannot be restored. */
export function readExport(text: string): Backup {
  const json = parseJson(text.trim());
  const version = fileHeader.safeParse(json).data?.version;
  if (!version) throw new ExportFileError(NOT_AN_EXPORT);
  if (version > FORMAT_VERSION)
    throw new ExportFileError('That export is from a newer Cleatbook. Update the app to open it.');
  const { exportedAt, ...body } = parseOrThrow(fileBody, json);
  const entries = body.records.map((entry) => parseOrThrow(fileEntry, entry));

  const restorable = entries.filter(({ recordType }) => isRestoredType(recordType));
  const valid = parseRecords(restorable, exportedAt);
  const unique = [...new Map(valid.map((record) => [getRecordKey(record), record])).values()];
  const records = selectExportable(unique);
  const invalidCount = restorable.length - valid.length;
  const orphanCount = unique.length - records.length;
  if (orphanCount > 0 && invalidCount === 0)
    throw new ExportFileError('That export is damaged: an athlete, skill or goal that its records need is missing.');
  const skippedTypes = [...new Set(entries.map(({ recordType }) => recordType))].filter(
    (type) => !isRestoredType(type),
  );
  return { exportedAt, records, skippedTypes, invalidCount: invalidCount + orphanCount };
}
