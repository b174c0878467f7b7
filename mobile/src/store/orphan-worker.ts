import { RECORD_TYPES, type SyncRecord } from '@cleatbook/domain/records/registry';
import { isErased } from '@cleatbook/domain/sync/deletion';
import { flatMapInSteps, splitIntoBatches, type Task } from '@cleatbook/domain/tasks';
import type { Device } from '@/services/device';
import { isPermanentlyDeleted } from './deletion-worker';
import { listAncestors } from './records';
import { runSliced } from './run-sliced';
import type { Session } from './session';
import { SYNC_ENABLED } from './settings/sync';

const BATCH_SIZE = 500;

/** An unsent change goes only with this phone's own delete, since another phone may have restored any other parent. */
function isOrphan(session: Session, record: SyncRecord): boolean {
  const { recordStore } = session;
  const isOwnChange = (ancestor: SyncRecord): boolean => {
    const { unsent, isResend } = recordStore.getEntry(ancestor) ?? {};
    return !!unsent && !isResend;
  };
  const erasedAncestors = listAncestors(recordStore.recordSet, record).filter(
    ({ recordType, id, deleted }) => deleted && isPermanentlyDeleted(session, recordType, id),
  );
  if (erasedAncestors.length === 0 || isErased(record)) return false;
  return !recordStore.getEntry(record)?.unsent || erasedAncestors.some(isOwnChange);
}

/** Children come before their parents, so that what an interrupted eviction leaves still has its erased ancestor. */
function* listOrphans(session: Session): Task<SyncRecord[]> {
  let orphans: SyncRecord[] = [];
  for (const type of RECORD_TYPES) {
    const records = session.recordStore.recordSet.listStored(type);
    const orphansOfType = yield* flatMapInSteps(records, (record) => (isOrphan(session, record) ? [record] : []));
    orphans = orphansOfType.concat(orphans);
  }
  return orphans;
}

/** Checks each of `orphans` again, since a save, a restore or a pull may have changed it or revived its ancestor. */
function* evictUntilPull(session: Session, orphans: readonly SyncRecord[]): Task {
  const { recordStore } = session;
  for (const batch of splitIntoBatches(orphans, BATCH_SIZE)) {
    if (!recordStore.checkpoint.needsFullPull) return;
    const currentRecords = batch.flatMap(({ recordType, id }) => recordStore.recordSet.stored(recordType, id) ?? []);
    recordStore.evict(currentRecords.filter((record) => isOrphan(session, record)));
    yield;
  }
}

async function evictOrphans(session: Session): Promise<void> {
  const orphans = await runSliced(listOrphans(session));
  if (orphans.length === 0) return;
  // Another phone's later edit can revive the erased record, and only a full pull then brings its children back.
  session.recordStore.requestFullPull();
  if (await session.localStore.flush()) await runSliced(evictUntilPull(session, orphans));
}

/** The server erases the records beneath an erased one. While sync is off, this removes them from the phone. */
export function startOrphanWorker(session: Session, device: Pick<Device, 'onForeground'>): void {
  const { recordStore, settings } = session;
  const countUnsentErasures = (): number =>
    recordStore.state.getState().queue.filter((entry) => isErased(entry.record) && recordStore.isOutgoing(entry))
      .length;
  let erasureCount = 0;
  const reviewOrphans = (): void => {
    if (settings.get(SYNC_ENABLED) || !recordStore.state.getState().hasLoadedHistory) return;
    erasureCount = countUnsentErasures();
    void evictOrphans(session);
  };
  const subscriptions = [
    recordStore.state.subscribe(({ recordSet, hasLoadedHistory }, previous) => {
      if (settings.get(SYNC_ENABLED)) return;
      const hasOtherErasures =
        countUnsentErasures() !== erasureCount || recordSet.listRestorable() !== previous.recordSet.listRestorable();
      if (hasOtherErasures || hasLoadedHistory !== previous.hasLoadedHistory) reviewOrphans();
    }),
    settings.subscribe(SYNC_ENABLED, reviewOrphans),
    device.onForeground(reviewOrphans),
  ];
  session.onClose(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
  reviewOrphans();
}
