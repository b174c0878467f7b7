import type { FieldValues } from '../records/definition';
import type { RecordSet } from '../records/record-set';
import { getDefinition, getParents, type RecordType, type SyncRecord } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { isSame } from './equality';
import {
  EMPTY_LONG_TEXT,
  getLongText,
  getVersionIdsWithText,
  mergeLongText,
  replaceLongText,
  type TextVersion,
} from './long-text';
import {
  getContent,
  getFieldGroups,
  getGroupTimestamp,
  getPlainFields,
  getUnknownFields,
  hasContent,
  joinRecord,
  pickFields,
  type RecordContent,
  setGroup,
  splitRecord,
} from './record-parts';
import { getNextTimestamp, PREFILLED_AT } from './timestamps';

export interface Edit {
  recordType: RecordType;
  id: string;
  /** The fields that the user entered or changed. */
  changes: object;
  /**
   * Prefilled values for a record that does not exist yet. They lose to any value that is entered, on any phone, and so
   * does a field that has no value. Leave them out only if no other phone can create a record with this id.
   */
  defaults?: object;
  /** The record as the user saw it, if there was one. */
  seen: SyncRecord | undefined;
  /** The record that a new one is derived from. Its unknown fields and enum values carry over. */
  origin?: SyncRecord;
}

/** The records of the same owner that an edit of a type with `rankedWithin` must outrank. */
function listRankedSiblings(recordSet: RecordSet, { recordType, changes, defaults, seen }: Edit): SyncRecord[] {
  const { rankedWithin } = getDefinition(recordType);
  const [owner] = getParents(recordType);
  if (!rankedWithin || !owner) return [];
  const values: FieldValues = { ...(seen ?? defaults), ...changes };
  const siblings: readonly SyncRecord[] = recordSet.list(recordType, values[owner.field] as string);
  return siblings.filter((sibling) => rankedWithin.every((field) => sibling[field] === values[field]));
}

/** `now`, or just after the latest timestamp that `edit` must outrank. */
export function getEditTimestamp(recordSet: RecordSet, edit: Edit, now: number): string {
  const outranked = [recordSet.stored(edit.recordType, edit.id), edit.seen, ...listRankedSiblings(recordSet, edit)];
  return getNextTimestamp(now, ...outranked.map((record) => record?.updatedAt));
}

/** The values that `edit` writes, validated and normalized. For an existing record, only the changed field groups. */
function parseEdit(base: SyncRecord | undefined, { recordType, changes, defaults, seen, origin }: Edit): FieldValues {
  const input = { ...(base ?? defaults), ...changes };
  const schema = allowUnknownValues(getDefinition(recordType).fields, base ?? origin);
  if (!base) return { ...(origin && getUnknownFields(origin)), ...schema.parse(input) };

  // Two valid edits can break a rule together (a later start, an earlier end). Then the user's view of the group stands.
  const fields = getFieldGroups(recordType, Object.keys(changes))
    .flat()
    .filter((field) => Object.hasOwn(schema.shape, field));
  const selectFields = (values: FieldValues): FieldValues =>
    Object.fromEntries(fields.map((field) => [field, values[field]]));
  return selectFields(
    schema.safeParse(input).data ?? schema.parse({ ...base, ...selectFields(seen ?? base), ...changes }),
  );
}

function writeLongTexts(content: RecordContent, values: FieldValues, edit: Edit, timestamp: string): void {
  const { recordType, changes, seen } = edit;
  for (const field of getDefinition(recordType).longText ?? []) {
    if (!(field in values)) continue;
    const current = content.longTexts[field] ?? EMPTY_LONG_TEXT;
    const [visible] = current.versions;
    const text = values[field] as TextVersion['text'];
    if (isSame(text, seen ? seen[field] : visible?.text)) continue;
    const at = field in changes ? timestamp : getNextTimestamp(0, visible?.at);
    content.longTexts[field] = replaceLongText(
      current,
      { at, text },
      seen ? getLongText(seen, field) : EMPTY_LONG_TEXT,
    );
  }
}

function updateContent(base: SyncRecord, edit: Edit, timestamp: string): RecordContent {
  const { recordType, changes, seen = base } = edit;
  const values = parseEdit(base, edit);
  const content = getContent(base);
  const changedFields = Object.keys(values).filter(
    (field) =>
      field in changes &&
      !getDefinition(recordType).longText?.includes(field) &&
      !(isSame(values[field], base[field]) && isSame(values[field], seen[field])),
  );
  for (const group of getFieldGroups(recordType, changedFields)) setGroup(content, group, values, timestamp);
  // A blank text from a form that never showed the stored record clears nothing.
  writeLongTexts(content, edit.seen ? values : pickFields(values, Object.keys(values)), edit, timestamp);
  return content;
}

/** If a deleted record had the id, the new values replace its fields, and its long texts become other versions. */
function createContent(deleted: SyncRecord | undefined, edit: Edit, timestamp: string): RecordContent {
  const { recordType, changes, defaults } = edit;
  const { fields: schema, longText = [] } = getDefinition(recordType);
  const values = { ...Object.fromEntries(longText.map((field) => [field, null])), ...parseEdit(undefined, edit) };
  const plainValues = getPlainFields(recordType, values);
  const content = deleted
    ? getContent(deleted)
    : { values: plainValues, defaultTimestamp: defaults ? PREFILLED_AT : timestamp, timestamps: {}, longTexts: {} };

  const enteredFields = Object.keys(changes).filter(
    (field) => Object.hasOwn(schema.shape, field) && !longText.includes(field),
  );
  const plainFields = new Set([...enteredFields, ...Object.keys({ ...content.values, ...plainValues })]);
  for (const group of getFieldGroups(recordType, [...plainFields])) {
    if (group.some((field) => enteredFields.includes(field))) setGroup(content, group, values, timestamp);
    else if (group.some((field) => !isSame(values[field], content.values[field])))
      setGroup(content, group, values, getNextTimestamp(0, getGroupTimestamp(content, group)));
  }
  writeLongTexts(content, values, edit, timestamp);
  return content;
}

/**
 * The record to store after `edit`, which revives a deleted one. Only the changed fields get `timestamp`, which must
 * come from `getEditTimestamp`. Throws a `ZodError` if the result breaks a rule.
 */
export function applyEdit(stored: SyncRecord | undefined, edit: Edit, timestamp: string): SyncRecord {
  const isActive = stored !== undefined && !stored.deleted;
  const base = stored && hasContent(stored) ? stored : edit.seen;
  const content =
    base && (isActive || edit.seen) ? updateContent(base, edit, timestamp) : createContent(base, edit, timestamp);
  const parts = stored && splitRecord(stored);
  if (isActive && isSame(content, parts?.content)) return stored;
  return joinRecord(stored ?? edit, { ...parts, updatedAt: timestamp, deleted: false, content });
}

/** The visible text keeps its timestamp, so that dismissing conflicts with nobody's edit of it. */
export function dismissVersion(record: SyncRecord, field: string, { text }: TextVersion): SyncRecord {
  if (isSame(text, record[field])) return record;
  const content = getContent(record);
  const longText = getLongText(record, field);
  content.longTexts[field] = mergeLongText(longText, {
    versions: [],
    replacedIds: getVersionIdsWithText(longText, text),
  });
  return joinRecord(record, { ...splitRecord(record), content });
}
