import hash from '@emotion/hash';
import { getDefinition, type RecordRef, type SyncRecord } from '../records/registry';
import { isSame, toCanonicalText } from './equality';
import {
  getContent,
  getGroupTimestamp,
  hasContent,
  joinRecord,
  type RecordContent,
  setGroup,
  splitRecord,
} from './record-parts';
import { type Deletion, getContentTimestamp, listTimestamps, SEEN_EDIT_LIMIT } from './stamps';
import { getNextTimestamp } from './timestamps';

export { createTombstone } from './record-parts';

/** How long a deleted record keeps its content. */
export const RETENTION_DAYS = 30;
const DAY_MS = 86_400_000;
const MAX_CHILD_EDITS = SEEN_EDIT_LIMIT / 2;

interface DatedEdit {
  id: string;
  at: string;
}

/** One entry for each field's value and each version of a long text. */
function listEdits(content: RecordContent): DatedEdit[] {
  const plainEdits = Object.keys({ ...content.values, ...content.timestamps }).map((field) => ({
    field,
    at: getGroupTimestamp(content, [field]),
    value: content.values[field],
  }));
  const textEdits = Object.entries(content.longTexts).flatMap(([field, { versions }]) =>
    versions.map(({ at, text }) => ({ field, at, value: text })),
  );
  return [...plainEdits, ...textEdits].map((edit) => ({ id: hash(toCanonicalText(edit)), at: edit.at }));
}

/** One entry for each of the latest saves of `children`. */
function listChildEdits(children: readonly SyncRecord[]): DatedEdit[] {
  const timestamps = [...new Set(children.flatMap(listTimestamps))].sort().slice(-MAX_CHILD_EDITS);
  return timestamps.map((at) => ({ id: hash(at), at }));
}

/**
 * The deleted form of a stored record, with its content, or a tombstone for an id that was never stored. `children` are
 * the records that the delete hides.
 */
export function deleteRecord(
  record: SyncRecord | RecordRef,
  now: number,
  memberId: string,
  children: readonly SyncRecord[] = [],
): SyncRecord {
  const parts = 'updatedAt' in record ? splitRecord(record) : undefined;
  const seen = parts?.content && [...listEdits(parts.content), ...listChildEdits(children)].map(({ id }) => id);
  return joinRecord(record, {
    ...parts,
    updatedAt: getNextTimestamp(now, parts?.updatedAt),
    deleted: true,
    deletion: { at: new Date(now).toISOString(), by: memberId, seen: seen?.slice(0, SEEN_EDIT_LIMIT) },
  });
}

export function isRestorable(record: SyncRecord): boolean {
  return record.deleted && hasContent(record);
}

/** Every field but the `deletionField` keeps its timestamp, so a restore overwrites no edit and changes no rank. */
export function restoreRecord(record: SyncRecord, now: number): SyncRecord {
  const deletionField = getDefinition(record.recordType)?.deletionField;
  const isMarkedDeleted = !!deletionField && !!record[deletionField];
  if (!isRestorable(record) && !isMarkedDeleted) return record;
  const updatedAt = getNextTimestamp(now, record.updatedAt);
  const content = getContent(record);
  if (isMarkedDeleted) setGroup(content, [deletionField], {}, updatedAt);
  return joinRecord(record, { ...splitRecord(record), content, updatedAt, deleted: false });
}

/** Whether `record` has the delete that `serverCopy` already has, over an edit that `serverCopy` lacks. */
export function hasCoveredEdit(record: SyncRecord, serverCopy: SyncRecord | undefined): boolean {
  if (!serverCopy?.deleted || !isRestorable(record) || record.updatedAt !== serverCopy.updatedAt) return false;
  return !isSame(splitRecord(record).content, splitRecord(serverCopy).content);
}

/** The active record as of the last edit of a restorable one. Merged with the delete, it stays deleted. */
export function omitDeletion(record: SyncRecord): SyncRecord {
  return joinRecord(record, { ...splitRecord(record), updatedAt: getContentTimestamp(record.stamps), deleted: false });
}

/** A tombstone that no copy can refill, unless that copy was edited after `record.updatedAt`. */
export function eraseRecord(record: SyncRecord): SyncRecord {
  return joinRecord(record, { updatedAt: record.updatedAt, deleted: true, erasedAt: record.updatedAt });
}

export function isErased(record: SyncRecord): boolean {
  return record.deleted && (!record.stamps || record.stamps.erasedAt === record.updatedAt);
}

export function getDeletion(record: SyncRecord): Deletion {
  return record.stamps?.deletion ?? { at: record.updatedAt, by: record.updatedBy };
}

/** Whether a deleted record still has content that is due to be erased. */
export function isExpired(record: SyncRecord, now: number): boolean {
  return isRestorable(record) && Date.parse(getDeletion(record).at) + RETENTION_DAYS * DAY_MS <= now;
}

/** Whether `record` was deleted by someone who had not seen the edit that has the timestamp `editedAt`. */
export function coversUnseenEdit(record: SyncRecord, editedAt: string | undefined): boolean {
  if (!editedAt || !isRestorable(record)) return false;
  const { seen = [] } = getDeletion(record);
  return listEdits(getContent(record)).some(({ id, at }) => at === editedAt && !seen.includes(id));
}

/** The timestamps of the saves of `children` that the deleter of their parent, `record`, had not seen. */
export function listUnseenChildEdits(record: SyncRecord, children: readonly SyncRecord[]): string[] {
  const seenIds = new Set(getDeletion(record).seen);
  return listChildEdits(children).flatMap(({ id, at }) => (seenIds.has(id) ? [] : at));
}
