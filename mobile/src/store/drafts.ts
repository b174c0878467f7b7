import type { FieldValues } from '@cleatbook/domain/records/definition';
import { describeRecord, type RecordDescription } from '@cleatbook/domain/records/description';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import {
  getDefinition,
  getParents,
  getRecordKey,
  type RecordRef,
  type SyncRecord,
} from '@cleatbook/domain/records/registry';
import { isRestorable, restoreRecord } from '@cleatbook/domain/sync/deletion';
import { isSame } from '@cleatbook/domain/sync/equality';
import { getLongText } from '@cleatbook/domain/sync/long-text';
import type { LocalSettings } from './local-settings';
import { type Draft, DRAFTS } from './settings/drafts';

/** A form for a new record has no `id`, and continues the draft that was started on the same `route`. */
export function findDraft(
  settings: LocalSettings,
  recordType: string,
  id: string | undefined,
  route: Draft['route'],
): Draft | undefined {
  const drafts = settings.get(DRAFTS);
  if (id) return drafts[getRecordKey({ recordType, id })];
  return Object.values(drafts).find((draft) => draft.recordType === recordType && isSame(draft.route, route));
}

export function saveDraft(settings: LocalSettings, draft: Draft): void {
  settings.update(DRAFTS, (drafts) => ({ ...drafts, [getRecordKey(draft)]: draft }));
}

export function deleteDraft(settings: LocalSettings, ref: RecordRef): void {
  const { [getRecordKey(ref)]: draft, ...otherDrafts } = settings.get(DRAFTS);
  if (draft) settings.set(DRAFTS, otherDrafts);
}

function listChangedLongTexts(recordType: string, changes: object): string[] {
  return (getDefinition(recordType)?.longText ?? []).filter((field) => field in changes);
}

export function getSeenTexts(seen: SyncRecord | undefined, changes: object): Draft['seenTexts'] {
  if (!seen) return {};
  const entries = listChangedLongTexts(seen.recordType, changes).flatMap((field) => {
    const [visibleVersion] = getLongText(seen, field).versions;
    return visibleVersion ? [[field, visibleVersion] as const] : [];
  });
  return Object.fromEntries(entries);
}

/**
 * `record` as the draft's author has seen it. The draft's own text hides a long text that was saved since, so a save
 * with the result as `seen` keeps that text as another version.
 */
export function applySeenTexts<Seen extends SyncRecord>(record: Seen, draft: Draft | undefined): Seen {
  if (!draft) return record;
  const texts: FieldValues = {};
  const prose = { ...record.stamps?.prose };
  for (const field of listChangedLongTexts(record.recordType, draft.changes)) {
    const seenVersion = draft.seenTexts[field];
    texts[field] = seenVersion?.text;
    if (seenVersion) prose[field] = { at: seenVersion.at };
    else delete prose[field];
  }
  return { ...record, ...texts, stamps: { ...record.stamps, prose } };
}

/** `recordSet` with the draft's record visible even if it was deleted since. Saving the draft revives it. */
export function includeDraftRecord(recordSet: RecordSet, draft: Draft | undefined): RecordSet {
  const stored = draft && !draft.defaults ? recordSet.stored(draft.recordType, draft.id) : undefined;
  return stored ? recordSet.with([restoreRecord(stored, 0)]) : recordSet;
}

/** What the draft's form shows: its changes over the record's current values. */
export function getDraftValues(recordSet: RecordSet, { recordType, id, defaults, changes }: Draft): FieldValues {
  return { ...defaults, ...recordSet.stored(recordType, id), ...changes };
}

function canOpen(recordSet: RecordSet, draft: Draft): boolean {
  const stored = recordSet.stored(draft.recordType, draft.id);
  const hasValues = !!draft.defaults || (!!stored && (!stored.deleted || isRestorable(stored)));
  const values = getDraftValues(recordSet, draft);
  return (
    hasValues && getParents(draft.recordType).every(({ type, field }) => recordSet.get(type, values[field] as string))
  );
}

/** Newest first. A draft under a deleted parent is left out until that parent is restored. */
export function listDrafts(recordSet: RecordSet, drafts: Record<string, Draft>): (Draft & RecordDescription)[] {
  return Object.values(drafts)
    .filter((draft) => canOpen(recordSet, draft))
    .sort((a, b) => b.savedAt - a.savedAt)
    .map((draft) => ({ ...draft, ...describeRecord(recordSet, draft.recordType, getDraftValues(recordSet, draft)) }));
}
