import { z } from 'zod';
import { arrayField, instant, longTextField, recordId } from '../records/fields';
import { getLatestTimestamp } from './timestamps';

export const REPLACED_VERSION_LIMIT = 200;
export const OTHER_VERSION_LIMIT = 50;
export const SEEN_EDIT_LIMIT = 500;
const FIELD_LIMIT = 200;

const editId = z.string().regex(/^[\w.:/-]{1,40}$/);

/** A map keyed by field name. Like `arrayField`, it checks its size before any entry. */
function fieldMap<Value extends z.ZodType>(value: Value): z.ZodType<Record<string, z.output<Value>>> {
  const checkSize = (input: unknown, context: z.RefinementCtx): unknown => {
    if (input && typeof input === 'object' && !Array.isArray(input) && Object.keys(input).length > FIELD_LIMIT)
      context.addIssue(`Stamps can name up to ${FIELD_LIMIT} fields.`);
    return input;
  };
  return z.preprocess(checkSize, z.record(z.string().regex(/^\w{1,40}$/), value));
}

const longTextStamp = z.object({
  /** When the visible text was written. */
  at: instant,
  /** The ids of the versions that were edited or dismissed on the way to it. */
  from: arrayField('from', editId, REPLACED_VERSION_LIMIT).optional(),
  /** Texts written concurrently with it: "Another version". */
  others: arrayField(
    'others',
    z.object({ at: instant, text: longTextField('Another version') }),
    OTHER_VERSION_LIMIT,
  ).optional(),
});

const deletion = z.object({
  /** When the retention period began. The server replaces a phone's value with its own clock's. */
  at: instant,
  /** The id of the member who deleted the record. */
  by: recordId.optional(),
  /** The ids of the edits in that member's copy. The delete covered any other edit unseen. */
  seen: arrayField('seen', editId, SEEN_EDIT_LIMIT).optional(),
});
export type Deletion = z.infer<typeof deletion>;

/** When each part of a record last changed. Empty stamps say that all it holds was first written at `updatedAt`. */
export const stamps = z.object({
  /** The timestamp of every field that `byField` does not list, including the fields that have no value. */
  fields: instant.optional(),
  byField: fieldMap(instant).optional(),
  prose: fieldMap(longTextStamp).optional(),
  /** When the record was created or restored, if no field has changed since. */
  activeAt: instant.optional(),
  deletion: deletion.optional(),
  /** The `updatedAt` of the last delete whose content was erased. */
  erasedAt: instant.optional(),
});
export type Stamps = z.infer<typeof stamps>;

interface Stamped {
  updatedAt: string;
  stamps?: Stamps;
}

/** When `field`, which is not a long text, last changed. */
export function getFieldTimestamp({ updatedAt, stamps }: Stamped, field: string): string {
  return stamps?.byField?.[field] ?? stamps?.fields ?? updatedAt;
}

/** When a field other than a long text last changed. */
export function getFieldsTimestamp({ updatedAt, stamps }: Stamped): string {
  if (!stamps?.byField) return stamps?.fields ?? updatedAt;
  return getLatestTimestamp([stamps.fields, ...Object.values(stamps.byField)]);
}

/** When any field last changed, or the empty string if `stamps` dates none. */
export function getContentTimestamp({ fields, byField = {}, prose = {} }: Stamps = {}): string {
  return getLatestTimestamp([fields, ...Object.values(byField), ...Object.values(prose).map(({ at }) => at)]);
}

/** Every timestamp by which a merge orders the record or a part of it. */
export function listTimestamps({ updatedAt, stamps = {} }: Stamped): string[] {
  const { fields, byField = {}, prose = {}, activeAt, erasedAt } = stamps;
  const timestamps = [updatedAt, fields, activeAt, erasedAt, ...Object.values(byField)];
  for (const { at, others = [] } of Object.values(prose)) timestamps.push(at, ...others.map((other) => other.at));
  return timestamps.filter((timestamp) => timestamp !== undefined);
}
