import { getOrCreate } from '../lists';
import type { FieldValues } from '../records/definition';
import { getDefinition, getParents, type RecordRef, type SyncRecord } from '../records/registry';
import { EMPTY_LONG_TEXT, getLongText, type LongText } from './long-text';
import { type Deletion, getContentTimestamp, type Stamps } from './stamps';
import { getLatestTimestamp } from './timestamps';

/** What members wrote in a record, with when they wrote it. */
export interface RecordContent {
  /** The plain fields: all but long texts and server-owned fields, including those that this release does not know. */
  values: FieldValues;
  /** The timestamp of each plain field that `timestamps` does not list. */
  defaultTimestamp: string;
  timestamps: Record<string, string>;
  /** Only the long texts that were ever written. */
  longTexts: Record<string, LongText>;
}

/** A record split into the parts that merge independently. */
export interface RecordParts {
  updatedAt: string;
  deleted: boolean;
  deletion?: Deletion;
  erasedAt?: string;
  /** Only a deleted record can lack it. */
  content?: RecordContent;
  serverValues?: FieldValues;
}

interface FieldLayout {
  longTextFields: readonly string[];
  serverFields: readonly string[];
  nonPlainFields: ReadonlySet<string>;
  groupsByField: ReadonlyMap<string, readonly string[]>;
}

const ENVELOPE_FIELDS = ['recordType', 'id', 'updatedAt', 'updatedBy', 'deleted', 'stamps'];
const layouts = new Map<string, FieldLayout>();

function getLayout(type: string): FieldLayout {
  return getOrCreate(layouts, type, () => {
    const definition = getDefinition(type);
    const longTextFields = definition?.longText ?? [];
    const serverFields = Object.keys(definition?.serverFields?.shape ?? {});
    return {
      longTextFields,
      serverFields,
      nonPlainFields: new Set([...ENVELOPE_FIELDS, ...longTextFields, ...serverFields]),
      groupsByField: new Map(
        definition?.fieldGroups?.flatMap((group) => group.map((field) => [field, group] as const)),
      ),
    };
  });
}

/** Blank values are left out. */
export function pickFields(values: FieldValues, fields: readonly string[]): FieldValues {
  const picked: FieldValues = {};
  for (const field of fields) if (values[field] != null) picked[field] = values[field];
  return picked;
}

export function getPlainFields(type: string, values: FieldValues): FieldValues {
  const { nonPlainFields } = getLayout(type);
  return pickFields(
    values,
    Object.keys(values).filter((field) => !nonPlainFields.has(field)),
  );
}

/** The fields of `record` that only a newer release knows. */
export function getUnknownFields(record: SyncRecord): FieldValues {
  const knownFields = getDefinition(record.recordType)?.fields.shape ?? {};
  const plainFields = Object.keys(getPlainFields(record.recordType, record));
  return pickFields(
    record,
    plainFields.filter((field) => !Object.hasOwn(knownFields, field)),
  );
}

/** The groups that contain any of `fields`. A field outside the definition's `fieldGroups` is a group by itself. */
export function getFieldGroups(type: string, fields: readonly string[]): (readonly string[])[] {
  const { groupsByField } = getLayout(type);
  return [...new Set(fields.map((field) => groupsByField.get(field) ?? [field]))];
}

export function getGroupTimestamp({ timestamps, defaultTimestamp }: RecordContent, group: readonly string[]): string {
  return getLatestTimestamp(group.map((field) => timestamps[field] ?? defaultTimestamp));
}

/** Mutates `content`, so that the fields of `group` have the given values and timestamp. */
export function setGroup(
  content: RecordContent,
  group: readonly string[],
  values: FieldValues,
  timestamp: string,
): void {
  for (const field of group) {
    if (values[field] == null) delete content.values[field];
    else content.values[field] = values[field];
    if (timestamp === content.defaultTimestamp) delete content.timestamps[field];
    else content.timestamps[field] = timestamp;
  }
}

export function hasContent(record: SyncRecord): boolean {
  return !record.deleted || record.stamps?.fields !== undefined;
}

export function getContent(record: SyncRecord): RecordContent {
  const { recordType, updatedAt, stamps } = record;
  const { longTextFields } = getLayout(recordType);
  const values = getPlainFields(recordType, record);
  const longTexts: Record<string, LongText> = {};
  // A long text that only a newer release knows is recognized by its stamp.
  for (const field of stamps?.prose ? new Set([...longTextFields, ...Object.keys(stamps.prose)]) : longTextFields) {
    const longText = getLongText(record, field);
    if (longText !== EMPTY_LONG_TEXT) longTexts[field] = longText;
    delete values[field];
  }
  return { values, defaultTimestamp: stamps?.fields ?? updatedAt, timestamps: { ...stamps?.byField }, longTexts };
}

export function splitRecord(record: SyncRecord): RecordParts {
  const { recordType, updatedAt, deleted, stamps } = record;
  return {
    updatedAt,
    deleted,
    deletion: stamps?.deletion,
    erasedAt: deleted && getDefinition(recordType)?.onDelete ? updatedAt : stamps?.erasedAt,
    content: hasContent(record) ? getContent(record) : undefined,
    serverValues: pickFields(record, getLayout(recordType).serverFields),
  };
}

/** It keeps no content, only `updatedBy` and its owner's id, by which a final delete finds all that it erases. */
export function createTombstone(record: RecordRef, updatedAt: string): SyncRecord {
  const { recordType, id } = record;
  const [owner] = getParents(recordType);
  const keptFields = owner ? ['updatedBy', owner.field] : ['updatedBy'];
  return { recordType, id, updatedAt, deleted: true, ...pickFields({ ...record }, keptFields) };
}

function encodeContent({ values, defaultTimestamp, timestamps, longTexts }: RecordContent): [FieldValues, Stamps] {
  const fields = { ...values };
  const stamps: Stamps = { fields: defaultTimestamp };
  if (Object.keys(timestamps).length > 0) stamps.byField = timestamps;
  for (const [field, { versions, replacedIds }] of Object.entries(longTexts)) {
    const [visible, ...others] = versions;
    if (!visible) continue;
    if (visible.text) fields[field] = visible.text;
    stamps.prose ??= {};
    stamps.prose[field] = {
      at: visible.at,
      ...(replacedIds.length > 0 && { from: replacedIds }),
      ...(others.length > 0 && { others }),
    };
  }
  return [fields, stamps];
}

/** Whether `stamps` only says that the whole record was written at `updatedAt`, as most records are. */
function isImplied({ fields, byField, prose = {}, erasedAt }: Stamps, updatedAt: string): boolean {
  if (fields !== updatedAt || byField || erasedAt) return false;
  return Object.values(prose).every(({ at, from, others }) => at === updatedAt && !from && !others);
}

/** The inverse of `splitRecord`. Equal parts give equal records. `base` supplies the id, the owner and `updatedBy`. */
export function joinRecord(base: RecordRef & { updatedBy?: string }, parts: RecordParts): SyncRecord {
  const { recordType, id, updatedBy } = base;
  const { updatedAt, deleted, deletion, erasedAt, content, serverValues } = parts;
  if (deleted && (erasedAt === updatedAt || getDefinition(recordType)?.onDelete))
    return { ...createTombstone(base, updatedAt), stamps: { erasedAt: updatedAt } };

  const [fields, stamps]: [FieldValues, Stamps] = content ? encodeContent(content) : [{}, {}];
  if (erasedAt) stamps.erasedAt = erasedAt;
  if (deleted && deletion) stamps.deletion = deletion;
  if (!content) return { ...createTombstone(base, updatedAt), stamps };

  const record: SyncRecord = { recordType, id, updatedAt, deleted, ...fields, ...serverValues };
  if (updatedBy) record.updatedBy = updatedBy;
  if (!deleted && isImplied(stamps, updatedAt)) return record;
  if (!deleted && updatedAt > getContentTimestamp(stamps)) stamps.activeAt = updatedAt;
  record.stamps = stamps;
  return record;
}
