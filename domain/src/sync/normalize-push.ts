import { getDefinition, type SyncRecord } from '../records/registry';
import { isSame } from './equality';
import {
  compareNewestFirst,
  EMPTY_LONG_TEXT,
  getLongText,
  type LongText,
  mergeLongText,
  replaceLongText,
  type TextVersion,
} from './long-text';
import { getContent, hasContent, joinRecord, type RecordContent } from './record-parts';
import { getContentTimestamp } from './stamps';
import { getLatestTimestamp, PREFILLED_AT } from './timestamps';

function getLongTextFields({ recordType }: SyncRecord): readonly string[] {
  return getDefinition(recordType)?.longText ?? [];
}

/** Every field changed at `updatedAt`. A long text replaces the visible one, or is dropped if that one is newer. */
function getWholeContent(change: SyncRecord, stored: SyncRecord | undefined): RecordContent {
  const content: RecordContent = { ...getContent(change), defaultTimestamp: change.updatedAt, timestamps: {} };
  const storedContent = stored && hasContent(stored) ? getContent(stored) : undefined;
  for (const field of getLongTextFields(change)) {
    const current = storedContent?.longTexts[field] ?? EMPTY_LONG_TEXT;
    const visible = current.versions[0] ?? { at: storedContent?.defaultTimestamp ?? '' };
    const version = { at: change.updatedAt, text: change[field] as TextVersion['text'] };
    const isNewer = !isSame(version.text, visible.text) && compareNewestFirst(version, visible) < 0;
    content.longTexts[field] = isNewer ? replaceLongText(current, version, current) : current;
  }
  return content;
}

/** Only the fields with newer stamps changed. */
function getStampedContent(change: SyncRecord, stored: SyncRecord | undefined): RecordContent {
  const content = getContent({
    ...change,
    stamps: { ...change.stamps, fields: change.stamps?.fields ?? PREFILLED_AT },
  });
  for (const field of getLongTextFields(change)) {
    const stamp = change.stamps?.prose?.[field];
    const writtenAt = stamp?.at ?? content.defaultTimestamp;
    const changedAt = content.timestamps[field];
    delete content.timestamps[field];
    if (changedAt && changedAt > writtenAt) {
      // A client may date a long text in `byField` like any other field. It then replaces the version that it had.
      const version = { at: changedAt, text: change[field] as TextVersion['text'] };
      const replacement: LongText = { versions: [version], replacedIds: [writtenAt] };
      content.longTexts[field] = mergeLongText(content.longTexts[field] ?? EMPTY_LONG_TEXT, replacement);
    } else if (!stamp && stored && getLongText(stored, field) !== EMPTY_LONG_TEXT) {
      // An older app carries a long text that it does not know along without its stamp.
      delete content.longTexts[field];
    }
  }
  return content;
}

/** Whether every field is dated as the app dates it, so that there is nothing to spell out. */
function hasCompleteStamps(change: SyncRecord): boolean {
  const { fields, byField, prose } = change.stamps ?? {};
  return (
    fields !== undefined &&
    getLongTextFields(change).every((field) => !byField?.[field] && (prose?.[field] || !change[field]))
  );
}

/** The server's clock starts the retention period, once for each delete. */
function withDeletion(change: SyncRecord, stored: SyncRecord | undefined, memberId: string, now: number): SyncRecord {
  const storedDeletion = stored?.updatedAt === change.updatedAt ? stored.stamps?.deletion : undefined;
  const deletion = storedDeletion ?? { by: memberId, ...change.stamps?.deletion, at: new Date(now).toISOString() };
  return { ...change, stamps: { ...change.stamps, deletion } };
}

/** Spells out the stamps that a pushed record may leave out, so that it merges like any other copy. */
export function normalizePush(
  change: SyncRecord,
  stored: SyncRecord | undefined,
  memberId: string,
  now: number,
): SyncRecord {
  if (change.deleted) return withDeletion(change, stored, memberId, now);
  const { updatedAt, stamps } = change;
  const isFirstVersion = stamps ? !stamps.fields && !stamps.byField : !stored;
  if (isFirstVersion && !stamps?.prose) return change;

  const stampedAt = getLatestTimestamp([getContentTimestamp(stamps), stamps?.activeAt]);
  if (updatedAt === stampedAt && hasCompleteStamps(change)) return change;
  const parts = { updatedAt: getLatestTimestamp([updatedAt, stampedAt]), deleted: false, erasedAt: stamps?.erasedAt };
  if (isFirstVersion) return joinRecord(change, { ...parts, content: getContent(change) });
  const content = updatedAt > stampedAt ? getWholeContent(change, stored) : getStampedContent(change, stored);
  return joinRecord(change, { ...parts, content });
}
