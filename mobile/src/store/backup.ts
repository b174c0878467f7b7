import type { Backup } from '@cleatbook/domain/backup/read-export';
import { planRestore } from '@cleatbook/domain/backup/restore';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { mergeRecords } from '@cleatbook/domain/sync/merge';
import { scaleProgress, splitIntoBatches, type Task } from '@cleatbook/domain/tasks';
import { listUnsentClips } from './local-clip-store';
import type { RecordStore, RecordStoreState } from './record-store';
import { listAncestors } from './records';
import type { Session } from './session';
import { LOCAL_CLIPS } from './settings/videos';

const BATCH_SIZE = 250;

/** Plans the restore against the current records, and stores the result in batches. */
export function* restoreBackup(recordStore: RecordStore, backup: Backup): Task {
  const plannedAgainst = recordStore.recordSet;
  const { records } = yield* scaleProgress(planRestore(plannedAgainst, backup), 0, 0.5);
  // A pull or a save can change a record between two steps.
  const mergeWithCurrent = (record: SyncRecord): SyncRecord => {
    const current = recordStore.recordSet.stored(record.recordType, record.id);
    return current === plannedAgainst.stored(record.recordType, record.id) ? record : mergeRecords(current, record);
  };
  const batches = splitIntoBatches(records, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    recordStore.put(batch.map(mergeWithCurrent));
    yield 0.5 + (0.5 * (index + 1)) / batches.length;
  }
}

/** What was saved on this phone and never reached the server. */
export function listUnsentRecords({ queue }: RecordStoreState): SyncRecord[] {
  return queue.filter(({ record, isResend }) => !isResend && !record.deleted).map(({ record }) => record);
}

/** The unsent records and their parents, without which a file of them could not be restored. */
export function selectUnsentWork(state: RecordStoreState): RecordSet {
  return RecordSet.empty.with(
    listUnsentRecords(state).flatMap((record) => [...listAncestors(state.recordSet, record), record]),
  );
}

/** For a phone that is out of its family: leaves only the unsent records, the unsent clips' videos and their parents. */
export function* evictSentRecords({ recordStore, settings }: Session): Task {
  yield* recordStore.loadHistory();
  const state = recordStore.state.getState();
  const { recordSet } = state;
  const unsentVideos = listUnsentClips(recordSet, settings.get(LOCAL_CLIPS)).flatMap(
    ({ videoId }) => recordSet.stored('video', videoId) ?? [],
  );
  const keptRecords = new Set(
    [...listUnsentRecords(state), ...unsentVideos].flatMap((record) => [...listAncestors(recordSet, record), record]),
  );
  for (const batch of splitIntoBatches(recordSet.listStored(), BATCH_SIZE)) {
    recordStore.evict(batch.filter((record) => !keptRecords.has(record)));
    yield;
  }
}
