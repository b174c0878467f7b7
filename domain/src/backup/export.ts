import { z } from 'zod';
import { compareText } from '../lists';
import { RecordSet } from '../records/record-set';
import { firstProblem, instant } from '../records/fields';
import { getDefinition, getNoun, isRecordType, getRecordKey, RECORD_TYPES, type SyncRecord } from '../records/registry';
import { slotNamed } from '../schedule/series';
import { validatePush } from '../sync/intake';
import { tombstone } from '../sync/parts';

const FORMAT_VERSION = 1;
const MOST_MEGABYTES = 50;
/** Any other field that the server owns stays out, so a secret that is added later does too. */
const HARMLESS_SERVER_FIELDS = ['role', 'createdAt'];

/** Not who is in the family, nor what the server writes, nor a club calendar, whose link is a secret. */
export const RESTORABLE_TYPES = RECORD_TYPES.filter((type) => getDefinition(type).restore?.mode !== 'skip');

export interface Backup {
  exportedAt: string;
  /** Checked, and each with its parents. The only tombstones are deleted dates of a series. */
  records: SyncRecord[];
  hasCalendars: boolean;
  /** How many records this release cannot take. */
  skipped: number;
}

const isRestorable = ({ recordType }: { recordType: string }): boolean =>
  (RESTORABLE_TYPES as string[]).includes(recordType);

/** By the rules of a parent's push, which is how restored records reach the server. */
const check = (records: readonly unknown[]): ReturnType<typeof validatePush> =>
  validatePush(records, { familyId: '', memberId: '', role: 'parent' });

/** What the family can see, and the tombstones without which deleted dates of a series would show again. */
function meaningful(records: readonly SyncRecord[]): SyncRecord[] {
  const recordSet = RecordSet.empty.with(records);
  return records.flatMap((record) => {
    const { recordType, id, deleted, updatedAt } = record;
    if (!deleted) return !isRecordType(recordType) || recordSet.get(recordType, id) ? record : [];
    const series = recordType === 'event' && recordSet.get('eventSeries', slotNamed(id)?.seriesId);
    return series ? tombstone({ ...record, athleteId: series.athleteId }, updatedAt) : [];
  });
}

function exported(record: SyncRecord): object {
  const owned = getDefinition(record.recordType)?.serverFields?.shape ?? {};
  const fields = Object.entries(record).filter(
    ([field]) => !(field in owned) || HARMLESS_SERVER_FIELDS.includes(field),
  );
  // A record that breaks a rule keeps its words, marked, so that it does not make the file look damaged.
  const isInvalid = isRestorable(record) && check([record]).rejected.length > 0;
  return { ...Object.fromEntries(fields), ...(isInvalid && { invalid: true }) };
}

/** One record a line, so that a person can read and search it. */
export function writeExport(records: readonly SyncRecord[], now: number): string {
  const lines = meaningful(records)
    .sort((a, b) => compareText(a.recordType, b.recordType) || compareText(a.updatedAt, b.updatedAt))
    .map((record) => JSON.stringify(exported(record)));
  const head = `"format":"cleatbook","version":${FORMAT_VERSION},"exportedAt":"${new Date(now).toISOString()}"`;
  return `{${head},"records":[\n${lines.join(',\n')}\n]}\n`;
}

const header = z.object({ format: z.literal('cleatbook'), version: z.coerce.number().int().positive() });
const content = z.object({
  exportedAt: instant,
  records: z.array(
    z.looseObject({ recordType: z.string('A record has no type.') }, 'One of its entries is no record.'),
    'Its list of records is missing.',
  ),
});

export function sizeProblem(bytes: number): string | undefined {
  return bytes > MOST_MEGABYTES * 1e6
    ? `That file is over ${MOST_MEGABYTES} MB, too big to be a Cleatbook export.`
    : undefined;
}

/** The file's records, or a sentence that says why it cannot be used. */
export function readExport(text: string): Backup | string {
  const notOurs =
    'That file is not a Cleatbook export. Pick the .json file that Export All Data made, just as it was saved.';
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    if (!text.trim()) return 'That file is empty.';
    return text.includes('"cleatbook"') ? 'That export is damaged: it is cut short, or its text was changed.' : notOurs;
  }
  const version = header.safeParse(json).data?.version;
  if (!version) return notOurs;
  if (version > FORMAT_VERSION) return 'That export is from a newer Cleatbook. Update the app to open it.';
  const { data, error } = content.safeParse(json);
  if (error) return `That export is damaged. ${firstProblem(error)}`;

  const known = data.records.filter(({ recordType, invalid }) => isRecordType(recordType) && !invalid);
  const {
    accepted,
    rejected: [broken],
  } = check(known.filter(isRestorable));
  if (broken) return `That export has a damaged ${getNoun(broken.recordType)}. ${broken.reason}`;
  const unique = [...new Map(accepted.map((record) => [getRecordKey(record), record])).values()];
  const records = meaningful(unique);
  const [unknown, orphans] = [data.records.length - known.length, unique.length - records.length];
  if (orphans > 0 && unknown === 0)
    return 'That export is damaged: an athlete, skill or goal that its records need is missing.';
  const hasCalendars = known.some(({ recordType }) => recordType === 'calendarFeed');
  return { exportedAt: data.exportedAt, records, hasCalendars, skipped: unknown + orphans };
}
