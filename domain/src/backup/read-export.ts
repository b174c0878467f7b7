import { z } from 'zod';
import { family } from '../family/records';
import { firstProblem, instant } from '../records/fields';
import { type Fields, getNoun, isRecordType, type SyncRecord } from '../records/registry';
import { envelope } from '../sync/protocol';
import { repairRecords } from '../sync/repair';
import { getMaxTimestamp } from '../sync/timestamps';
import { flatMapInSteps, mapInSteps, scaleProgress, type Task } from '../tasks';
import { buildRecordSet, isRestoredType, selectExportable, validateExported } from './contents';
import { FORMAT_VERSION } from './export';
import { parseJsonInSteps } from './parse-json';

const MAX_MEGABYTES = 100;

export interface Backup {
  exportedAt: string;
  /** The settings of the family that made the export. */
  familySettings: Fields<'family'> | undefined;
  /** Valid, and each with its parents. The only tombstones are deleted dates of a series. */
  records: SyncRecord[];
  /** How many other records this release cannot restore. */
  invalidCount: number;
}

/** Its message tells the user why a file cannot be restored. */
export class ExportFileError extends Error {}

const fileHeader = z.object({ format: z.literal('cleatbook'), version: z.coerce.number().int().positive() });
const fileEntry = z.looseObject({ recordType: z.string('A record has no type.') }, 'One of its entries is no record.');
type FileEntry = z.infer<typeof fileEntry>;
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

function* parseFile(text: string): Task<unknown> {
  if (!text) throw new ExportFileError('That file is empty.');
  if (!text.includes('"cleatbook"')) throw new ExportFileError(NOT_AN_EXPORT);
  try {
    return yield* parseJsonInSteps(text);
  } catch (cause) {
    throw new ExportFileError('That export is damaged: it is cut short, or its text was changed.', { cause });
  }
}

function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ExportFileError(`That export is damaged. ${firstProblem(result.error)}`);
  return result.data;
}

/** A member comes back only as an author's name. */
function parseEntry(input: unknown): FileEntry {
  const entry = parseOrThrow(fileEntry, input);
  const { id, updatedAt, displayName } = entry;
  return entry.recordType === 'member' ? { recordType: 'formerMember', id, updatedAt, displayName } : entry;
}

/** A record that its export marked invalid is skipped. Any other invalid record means that the file is damaged. */
function skipOrThrow({ recordType, invalid }: FileEntry, reason: string): [] {
  if (invalid || !isRecordType(recordType)) return [];
  throw new ExportFileError(`That export has a damaged ${getNoun(recordType)}. ${reason}`);
}

function parseEnvelope(entry: FileEntry): SyncRecord[] {
  const { data, error } = envelope.safeParse(entry);
  return error ? skipOrThrow(entry, firstProblem(error)) : [{ ...entry, ...data, stamps: data.stamps ?? undefined }];
}

function parseFields(record: SyncRecord): SyncRecord[] {
  const validation = validateExported({ ...record, invalid: undefined });
  return 'reason' in validation ? skipOrThrow(record, validation.reason) : [validation.record];
}

/** Repairs are dated `exportTime`, so that reading a file again gives the same records. */
function* parseRecords(entries: readonly FileEntry[], exportTime: number, version: number): Task<SyncRecord[]> {
  const maxTimestamp = getMaxTimestamp(exportTime);
  // These are repaired together, which keeps their order.
  const farFutureRecords: SyncRecord[] = [];
  const records = yield* flatMapInSteps(entries, (entry) => {
    const parsed = parseEnvelope(entry);
    if (parsed.every(({ updatedAt }) => updatedAt <= maxTimestamp))
      return repairRecords(parsed, exportTime, version).flatMap(parseFields);
    farFutureRecords.push(...parsed);
    return [];
  });
  return records.concat(yield* flatMapInSteps(repairRecords(farFutureRecords, exportTime, version), parseFields));
}

function parseFamilySettings(entries: readonly FileEntry[]): Backup['familySettings'] {
  const entry = entries.find(({ recordType }) => recordType === 'family');
  return entry && family.fields.safeParse({ ...entry, ...family.repair(entry) }).data;
}

/** Throws an `ExportFileError` for a file that cannot be restored. */
export function* readExport(text: string): Task<Backup> {
  const json = yield* scaleProgress(parseFile(text.trim()), 0, 0.15);
  const version = fileHeader.safeParse(json).data?.version;
  if (!version) throw new ExportFileError(NOT_AN_EXPORT);
  if (version > FORMAT_VERSION)
    throw new ExportFileError('That export is from a newer Cleatbook. Update the app to open it.');
  const { exportedAt, ...body } = parseOrThrow(fileBody, json);
  const entries = yield* scaleProgress(mapInSteps(body.records, parseEntry), 0.15, 0.3);

  const restorable = yield* flatMapInSteps(entries, (entry) => (isRestoredType(entry.recordType) ? [entry] : []));
  const valid = yield* scaleProgress(parseRecords(restorable, Date.parse(exportedAt), version), 0.3, 0.95);
  const file = yield* buildRecordSet(valid);
  const records = yield* scaleProgress(selectExportable(file), 0.95, 1);
  const invalidCount = restorable.length - valid.length;
  const orphanCount = file.listStored().length - records.length;
  if (orphanCount > 0 && invalidCount === 0)
    throw new ExportFileError('That export is damaged: an athlete, skill or goal that its records need is missing.');
  return {
    exportedAt,
    familySettings: parseFamilySettings(entries),
    records,
    invalidCount: invalidCount + orphanCount,
  };
}
