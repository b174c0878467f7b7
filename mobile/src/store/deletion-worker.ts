import { getOrCreate, groupBy } from '@cleatbook/domain/lists';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRecordKey, type SyncRecord } from '@cleatbook/domain/records/registry';
import { coversUnseenEdit, getDeletion, isRestorable, listUnseenChildEdits } from '@cleatbook/domain/sync/deletion';
import { listTimestamps } from '@cleatbook/domain/sync/stamps';
import type { Device } from '@/services/device';
import { deleteDraft, getDraftValues } from './drafts';
import { listAncestors, listChildren } from './records';
import type { Session } from './session';
import { COVERING_DELETIONS, OWN_EDIT_TIMES } from './settings/deletions';
import { DRAFTS } from './settings/drafts';
import { SYNC_ENABLED } from './settings/sync';

/** Whether a record has lost its content for good. An unsent delete can still be undone, or refused by the server. */
export function isPermanentlyDeleted({ recordStore, settings }: Session, recordType: string, id: string): boolean {
  const entry = recordStore.getEntry({ recordType, id });
  if (!entry?.record.deleted || isRestorable(entry.record)) return false;
  return !entry.unsent || (!settings.get(SYNC_ENABLED) && recordStore.isOutgoing(entry));
}

function groupChildren(recordSet: RecordSet, parents: readonly SyncRecord[]): Map<SyncRecord, SyncRecord[]> {
  const childrenByParent = new Map<SyncRecord, SyncRecord[]>();
  for (const [type, records] of groupBy(parents, ({ recordType }) => recordType))
    for (const child of listChildren(recordSet, type, records))
      for (const parent of listAncestors(recordSet, child)) getOrCreate(childrenByParent, parent, () => []).push(child);
  return childrenByParent;
}

/** Records that another member deleted without having seen this phone's edit of them or of a child. */
function findCoveringDeletions({ recordStore, settings, memberId }: Session): SyncRecord[] {
  const { recordSet, queue } = recordStore.state.getState();
  const deletedByOthers = recordSet.listRestorable().filter((record) => getDeletion(record).by !== memberId);
  if (deletedByOthers.length === 0) return [];
  const ownEditTimes = new Set(settings.get(OWN_EDIT_TIMES));
  const isOwnEdit = (timestamp: string): boolean => ownEditTimes.has(Date.parse(timestamp));
  const unsentEdits = queue.filter(({ record, isResend }) => !isResend && !record.deleted);
  const ancestorsOfUnsentEdits = new Set(unsentEdits.flatMap(({ record }) => listAncestors(recordSet, record)));
  const childrenByParent = groupChildren(recordSet, deletedByOthers);
  return deletedByOthers.filter(
    (record) =>
      ancestorsOfUnsentEdits.has(record) ||
      listTimestamps(record).some((timestamp) => isOwnEdit(timestamp) && coversUnseenEdit(record, timestamp)) ||
      listUnseenChildEdits(record, childrenByParent.get(record) ?? []).some(isOwnEdit),
  );
}

function updateCoveringDeletions(session: Session): void {
  const { recordStore, settings } = session;
  const previous = settings.get(COVERING_DELETIONS);
  const remaining = previous.filter(({ recordType, id, updatedAt }) => {
    const record = recordStore.recordSet.stored(recordType, id);
    return record?.updatedAt === updatedAt && isRestorable(record);
  });
  const knownKeys = new Set(remaining.map(getRecordKey));
  const added = findCoveringDeletions(session)
    .filter((record) => !knownKeys.has(getRecordKey(record)))
    .map(({ recordType, id, updatedAt }) => ({ recordType, id, updatedAt, isDismissed: false }));
  if (added.length > 0 || remaining.length < previous.length)
    settings.set(COVERING_DELETIONS, [...remaining, ...added]);
}

/** What was typed about a record goes with that record's content. */
function deleteOrphanedDrafts(session: Session): void {
  const { recordStore, settings } = session;
  for (const draft of Object.values(settings.get(DRAFTS))) {
    const values = getDraftValues(recordStore.recordSet, draft);
    const hasLostRecord = !draft.defaults && isPermanentlyDeleted(session, draft.recordType, draft.id);
    const ancestors = listAncestors(recordStore.recordSet, { ...values, recordType: draft.recordType });
    const hasLostParent = ancestors.some(({ recordType, id }) => isPermanentlyDeleted(session, recordType, id));
    if (hasLostRecord || hasLostParent) deleteDraft(settings, draft);
  }
}

/** Erases deleted content that has expired, and notes the deletions that the user must be told about. */
export function startDeletionWorker(session: Session, device: Pick<Device, 'now' | 'onForeground'>): void {
  const { recordStore, settings } = session;
  const reviewDeletions = (): void => {
    recordStore.eraseExpired(device.now());
    if (recordStore.state.getState().hasLoadedHistory) updateCoveringDeletions(session);
  };
  const subscriptions = [
    recordStore.state.subscribe(({ recordSet, hasLoadedHistory }, previous) => {
      const hasOtherDeletions = recordSet.listRestorable() !== previous.recordSet.listRestorable();
      if (hasOtherDeletions || hasLoadedHistory !== previous.hasLoadedHistory) reviewDeletions();
      deleteOrphanedDrafts(session);
    }),
    // Turning sync off makes an unsent erasure permanent, and a draft's record is then evicted with its parent's id.
    settings.subscribe(SYNC_ENABLED, () => deleteOrphanedDrafts(session)),
    device.onForeground(reviewDeletions),
  ];
  session.onClose(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
  reviewDeletions();
}
