import { compareText } from '../lists';
import { getDefinition, type SyncRecord } from '../records/registry';
import { toCanonicalText } from './equality';
import { EMPTY_LONG_TEXT, mergeLongText } from './long-text';
import {
  getFieldGroups,
  getGroupTimestamp,
  joinRecord,
  type RecordContent,
  type RecordParts,
  setGroup,
  splitRecord,
} from './record-parts';
import { getContentTimestamp } from './stamps';
import { getLatestTimestamp } from './timestamps';

/** Breaks a tie between equal timestamps the same way on every device. Any value ranks above none. */
function compareValues(a: unknown, b: unknown): number {
  if (a === b) return 0;
  return compareText(a == null ? '' : toCanonicalText(a), b == null ? '' : toCanonicalText(b));
}

function compareGroup(a: RecordContent, b: RecordContent, group: readonly string[]): number {
  let order = compareText(getGroupTimestamp(a, group), getGroupTimestamp(b, group));
  for (const field of group) order ||= compareValues(a.values[field], b.values[field]);
  return order;
}

function mergeContent(type: string, a: RecordContent, b: RecordContent): RecordContent {
  const defaultTimestamp = getLatestTimestamp([a.defaultTimestamp, b.defaultTimestamp]);
  const merged: RecordContent = { values: {}, defaultTimestamp, timestamps: {}, longTexts: {} };
  const plainFields = Object.keys({ ...a.values, ...b.values, ...a.timestamps, ...b.timestamps });
  for (const group of getFieldGroups(type, plainFields)) {
    const winner = compareGroup(a, b, group) >= 0 ? a : b;
    setGroup(merged, group, winner.values, getGroupTimestamp(winner, group));
  }
  for (const field of Object.keys({ ...a.longTexts, ...b.longTexts }))
    merged.longTexts[field] = mergeLongText(
      a.longTexts[field] ?? EMPTY_LONG_TEXT,
      b.longTexts[field] ?? EMPTY_LONG_TEXT,
    );
  return merged;
}

/** Decides whether the record is deleted: the later `updatedAt` wins, and a tombstone wins a tie. */
function compareState(a: RecordParts, b: RecordParts): number {
  return (
    compareText(a.updatedAt, b.updatedAt) ||
    Number(a.deleted) - Number(b.deleted) ||
    compareValues(a.deletion, b.deletion)
  );
}

/** The `parts` of `copy`, less their content if the other copy was erased since `copy` was last edited. */
function applyErasure(copy: SyncRecord, parts: RecordParts, { erasedAt = '' }: RecordParts): RecordParts {
  if (erasedAt <= (parts.erasedAt ?? '')) return parts;
  const editedAt = copy.deleted ? getContentTimestamp(copy.stamps) : copy.updatedAt;
  return editedAt > erasedAt ? parts : { ...parts, content: undefined, serverValues: undefined };
}

/**
 * The one rule for two copies of a record, on the phone and on the server. The order of the arguments matters only for
 * the server-owned fields, which come from `serverCopy` alone.
 */
export function mergeRecords(serverCopy: SyncRecord | undefined, change: SyncRecord): SyncRecord {
  const changeParts = splitRecord(change);
  if (!serverCopy) return joinRecord({ ...change, updatedBy: undefined }, { ...changeParts, serverValues: undefined });

  const serverParts = splitRecord(serverCopy);
  const a = applyErasure(serverCopy, serverParts, changeParts);
  const b = applyErasure(change, changeParts, serverParts);
  const latest = compareState(a, b) >= 0 ? a : b;
  const isDeleteFinal = getDefinition(change.recordType)?.onDelete === 'final';
  return joinRecord(
    { ...change, updatedBy: undefined, ...serverCopy },
    {
      updatedAt: latest.updatedAt,
      deleted: isDeleteFinal ? a.deleted || b.deleted : latest.deleted,
      deletion: latest.deletion,
      erasedAt: getLatestTimestamp([a.erasedAt, b.erasedAt]),
      content:
        a.content && b.content ? mergeContent(change.recordType, a.content, b.content) : (a.content ?? b.content),
      serverValues: a.serverValues,
    },
  );
}
