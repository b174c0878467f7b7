import type { DeferredGroup } from '@cleatbook/domain/records/deferred-group';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRecordKey, type RecordRef, type SyncRecord } from '@cleatbook/domain/records/registry';
import { createTombstone, hasCoveredEdit, isErased, isExpired } from '@cleatbook/domain/sync/deletion';
import { isSame } from '@cleatbook/domain/sync/equality';
import { mergeRecords } from '@cleatbook/domain/sync/merge';
import { type PullReply, PUSH_RECORD_LIMIT, type Rejection } from '@cleatbook/domain/sync/protocol';
import { runToCompletion, splitIntoBatches, type Task } from '@cleatbook/domain/tasks';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserFacingError } from '@/services/user-facing-error';
import type { LocalSettings } from './local-settings';
import { FOUND_DAMAGE, HAS_DROPPED_GROUP } from './settings/storage';
import { CHECKPOINT, type Checkpoint } from './settings/sync';
import type { EntryChange } from './storage/chunk-store';
import { isGroupDamaged } from './storage/decode-chunk';
import type { Entry } from './storage/formats';
import type { LoadedStore } from './storage/load';
import type { WriteQueue } from './storage/write-queue';

export type { Entry };

const RESYNC_BATCH_SIZE = 500;

/** Changes that are visible and stored at once, but not pushed until one of these is called or the app restarts. */
export interface Undoable {
  undo(): void;
  commit(): void;
}

export interface RecordStoreState {
  recordSet: RecordSet;
  /** The entries that the server has not confirmed. */
  queue: readonly Entry[];
  /** Until it is true, a query over the whole history is correct but slow. */
  hasLoadedHistory: boolean;
}

/** For each record key that a transaction changed, the change that reverts it. */
type UndoLog = Map<string, EntryChange>;

type CanWrite = (record: SyncRecord) => boolean;

/** Whether the unsent change adds nothing to the server's copy. Merging that copy with itself normalizes it. */
function isSuperseded({ record, server }: Entry): boolean {
  if (record.deleted && server && isErased(server)) return true;
  return !!server && isSame(record, mergeRecords(server, server));
}

/** An edit that the server's delete has just covered is queued again, because a push of it may have been refused. */
function mergeServerCopy(pending: Entry, server: SyncRecord): Entry {
  const entry = { ...pending, record: mergeRecords(server, pending.record), server };
  const isNewlyCovered = hasCoveredEdit(entry.record, server) && !hasCoveredEdit(pending.record, pending.server);
  return isNewlyCovered ? { ...entry, unsent: (pending.unsent ?? 0) + 1, rejected: undefined } : entry;
}

/** The one owner of this phone's records, of their sync state and of the pull's checkpoint. */
export class RecordStore {
  /** Notifies once for each transaction, and never when nothing changed. */
  readonly state: StoreApi<RecordStoreState>;
  private readonly writeQueue: WriteQueue;
  private readonly settings: LocalSettings;
  private currentRecordSet: RecordSet;
  private readonly uncheckedGroups: Set<DeferredGroup>;
  private readonly pendingEntries: Map<string, Entry>;
  /** The record keys that are withheld from pushes, each with the log of the Undo that withholds it. */
  private readonly withheldKeys = new Map<string, UndoLog>();
  private transactionLog: UndoLog | undefined;
  private isQueueChanged = false;

  constructor(loaded: LoadedStore, writeQueue: WriteQueue, settings: LocalSettings) {
    const { recordSet, pending, uncheckedGroups, hasDeferredGroups, damagedNumbers } = loaded;
    this.uncheckedGroups = uncheckedGroups;
    this.writeQueue = writeQueue;
    this.settings = settings;
    this.currentRecordSet = recordSet;
    this.pendingEntries = new Map(pending.map((entry) => [getRecordKey(entry.record), entry]));
    this.state = createStore<RecordStoreState>(() => ({ recordSet, queue: pending, hasLoadedHistory: false }));
    if (!hasDeferredGroups) runToCompletion(this.loadHistory());
    if (damagedNumbers.some((chunkNumber) => !this.checkpoint.setAside?.includes(chunkNumber))) {
      this.restartPullAfterDamage();
      this.updateCheckpoint({ setAside: damagedNumbers });
    }
  }

  /** Inside a transaction, it includes the transaction's changes so far. */
  get recordSet(): RecordSet {
    return this.currentRecordSet;
  }

  /** Where the next pull starts, and as `seen` the newest cursor that the records rely on. */
  get checkpoint(): Checkpoint & { seen: number } {
    return { ...this.settings.get(CHECKPOINT), seen: this.writeQueue.seen };
  }

  /** Loads the records that launch deferred, so that no later query has to. Finding damage restarts the pull. */
  *loadHistory(): Task {
    while (this.recordSet.loadNextGroups()) yield;
    if (this.state.getState().hasLoadedHistory) return;
    if (this.settings.get(HAS_DROPPED_GROUP) || [...this.uncheckedGroups].some(isGroupDamaged)) {
      this.restartPullAfterDamage();
      this.writeQueue.stageValue(HAS_DROPPED_GROUP.name, undefined);
    }
    this.uncheckedGroups.clear();
    this.state.setState({ hasLoadedHistory: true });
  }

  /** Stores and queues records that were changed on this phone. */
  put(records: readonly SyncRecord[]): void {
    const changes = records.map((record): EntryChange => {
      const key = getRecordKey(record);
      const previous = this.getEntry(record);
      if (this.transactionLog?.has(key) === false) this.transactionLog.set(key, { ref: record, entry: previous });
      this.withheldKeys.delete(key);
      const server = previous?.unsent ? previous.server : previous?.record;
      return { ref: record, entry: { record, unsent: (previous?.unsent ?? 0) + 1, server } };
    });
    this.apply(changes);
  }

  /** Runs the synchronous `write` as one change: subscribers are notified once, and nothing changes if it throws. */
  transact(write: () => void): void {
    if (this.transactionLog) write();
    else this.runTransaction(new Map(), write);
  }

  /** A transaction that can be undone. It must not be nested in another. */
  undoable(write: () => void): Undoable {
    const undoLog: UndoLog = new Map();
    this.runTransaction(undoLog, () => {
      write();
      for (const key of undoLog.keys()) this.withheldKeys.set(key, undoLog);
    });
    return {
      commit: () => {
        this.release(undoLog);
        this.publish();
      },
      undo: () => this.apply(this.release(undoLog).map((change) => this.rebase(change))),
    };
  }

  /** Gives up an unsent change, and goes back to the server's copy. */
  drop(ref: RecordRef): void {
    const entry = this.pendingEntries.get(getRecordKey(ref));
    if (entry) this.apply([{ ref, entry: entry.server && { record: entry.server } }]);
  }

  /** Removes records from this phone only, with any unsent change of them. It leaves no tombstone. */
  evict(refs: readonly RecordRef[]): void {
    this.apply(refs.map((ref) => ({ ref, entry: undefined })));
  }

  requestFullPull(): void {
    this.updateCheckpoint({ needsFullPull: true });
  }

  restartPullIfRequested(): void {
    if (this.checkpoint.needsFullPull) this.updateCheckpoint({ cursor: 0, after: undefined, needsFullPull: undefined });
  }

  /**
   * Drops the content of expired deleted records from this phone only. It queues nothing, so a wrong clock erases
   * nothing for others, and it spares an unsent edit that the server's deleted copy has yet to receive.
   */
  eraseExpired(now: number): void {
    const expiredRecords = this.recordSet.listRestorable().filter((record) => isExpired(record, now));
    const changes = expiredRecords.flatMap((record): EntryChange[] => {
      const { unsent, server, isResend } = this.getEntry(record) ?? {};
      return server?.deleted
        ? []
        : [{ ref: record, entry: { record: createTombstone(record, record.updatedAt), unsent, isResend } }];
    });
    this.apply(changes);
  }

  getEntry(ref: RecordRef): Entry | undefined {
    const record = this.recordSet.stored(ref.recordType, ref.id);
    return record && (this.pendingEntries.get(getRecordKey(ref)) ?? { record });
  }

  /** Whether the next push may take `entry`: it is unsent, not rejected and past its Undo. */
  isOutgoing({ record, unsent, rejected }: Entry): boolean {
    return !!unsent && !rejected && !this.withheldKeys.has(getRecordKey(record));
  }

  hasOutgoing(): boolean {
    return !this.iterateOutgoing().next().done;
  }

  /** The next entries to push: at least one, and no more once their JSON has reached `maxLength` characters. */
  getOutgoingBatch(maxLength: number): Entry[] {
    const batch: Entry[] = [];
    let length = 0;
    for (const entry of this.iterateOutgoing()) {
      batch.push(entry);
      length += JSON.stringify(entry.record).length;
      if (batch.length === PUSH_RECORD_LIMIT || length >= maxLength) break;
    }
    return batch;
  }

  /** Takes the server's copies as of `cursor`. One that has an unsent change here is merged with it. */
  receive(records: readonly SyncRecord[], cursor = 0): void {
    this.stageReceived(records, cursor);
    this.publish();
  }

  /**
   * Takes a pulled page, and advances the checkpoint past it. Screens derive their content in a step of its own.
   * `acceptedEntries` were pushed before the pull began. Those that the page confirms are removed from that set.
   */
  *receivePage({ records, cursor, after, seen = cursor }: PullReply, acceptedEntries?: Set<Entry>): Task {
    this.stageReceived(records, seen, acceptedEntries);
    this.updateCheckpoint({ cursor, after });
    yield;
    this.publish();
  }

  /**
   * Marks a pushed batch as confirmed, once the pull that followed it is stored. A record that changed since stays
   * queued. Rejects when storage cannot be written.
   */
  async acknowledge(batch: readonly Entry[], rejections: readonly Rejection[], canWrite: CanWrite): Promise<void> {
    if (!(await this.writeQueue.flush())) throw new UserFacingError('This phone is out of space.');
    const reasons = new Map(rejections.map((rejection) => [getRecordKey(rejection), rejection.reason]));
    const changes = batch.flatMap(({ record, unsent }): EntryChange[] => {
      const entry = this.pendingEntries.get(getRecordKey(record));
      if (!entry || entry.unsent !== unsent) return [];
      const rejected = reasons.get(getRecordKey(record));
      // Nothing is left to fix in a change that the server's copy superseded, or in a resend that was another member's.
      const needsFix = rejected && !isSuperseded(entry) && (!entry.isResend || canWrite(record));
      return [{ ref: record, entry: needsFix ? { ...entry, rejected } : { record: entry.server ?? entry.record } }];
    });
    this.apply(changes);
  }

  /**
   * For a server that may have lost data: queues every record that passes `canWrite`, and restarts the pull. The
   * checkpoint changes last, so that after a kill in between the next cycle starts the resync again.
   */
  *resync(memberId: string, canWrite: CanWrite): Task {
    const requeue = (ref: RecordRef): EntryChange[] => {
      const entry = this.getEntry(ref);
      if (!entry || !(entry.unsent || canWrite(entry.record))) return [];
      const { record, unsent = 0, isResend } = entry;
      return [{ ref, entry: { record, unsent: unsent + 1, isResend: unsent === 0 || isResend } }];
    };
    yield* this.loadHistory();
    for (const batch of splitIntoBatches(this.recordSet.listStored(), RESYNC_BATCH_SIZE)) {
      this.apply(batch.flatMap(requeue));
      yield;
    }
    this.writeQueue.seen = 0;
    this.updateCheckpoint({ cursor: 0, after: undefined, memberId });
  }

  private restartPullAfterDamage(): void {
    this.settings.set(FOUND_DAMAGE, true);
    this.updateCheckpoint({ cursor: 0, after: undefined });
  }

  private updateCheckpoint(changes: Partial<Checkpoint>): void {
    this.settings.update(CHECKPOINT, (checkpoint) => {
      const nextCheckpoint = { ...checkpoint, ...changes };
      return isSame(nextCheckpoint, checkpoint) ? checkpoint : nextCheckpoint;
    });
  }

  private *iterateOutgoing(): Generator<Entry> {
    for (const entry of this.pendingEntries.values()) if (this.isOutgoing(entry)) yield entry;
  }

  private runTransaction(undoLog: UndoLog, write: () => void): void {
    if (this.transactionLog) throw new Error('undoable() was called inside a transaction.');
    this.transactionLog = undoLog;
    try {
      write();
    } catch (error) {
      this.apply([...undoLog.values()]);
      throw error;
    } finally {
      this.transactionLog = undefined;
      this.publish();
    }
  }

  /** Stops withholding the records that have not been changed again since `undoLog`, and returns their part of it. */
  private release(undoLog: UndoLog): EntryChange[] {
    const released = [...undoLog].filter(([key]) => this.withheldKeys.get(key) === undoLog);
    for (const [key] of released) this.withheldKeys.delete(key);
    this.isQueueChanged ||= released.length > 0;
    return released.filter(([key]) => this.pendingEntries.has(key)).map(([, change]) => change);
  }

  /** Merges an earlier entry with whatever the server has sent since. */
  private rebase({ ref, entry }: EntryChange): EntryChange {
    const { server, unsent = 0 } = this.getEntry(ref) ?? {};
    if (!entry) return { ref, entry: server && { record: server } };
    const record = server ? mergeRecords(server, entry.record) : entry.record;
    return { ref, entry: { record, unsent: unsent + 1, server } };
  }

  private stageReceived(records: readonly SyncRecord[], cursor: number, acceptedEntries?: Set<Entry>): void {
    this.writeQueue.seen = Math.max(this.writeQueue.seen, cursor);
    const changes = records.map((server): EntryChange => {
      const pending = this.pendingEntries.size > 0 && this.pendingEntries.get(getRecordKey(server));
      if (!pending) return { ref: server, entry: { record: server } };
      // Any change since the push has replaced the entry, so one that is still in the set adds nothing to `server`.
      const isConfirmed = acceptedEntries?.delete(pending);
      return { ref: server, entry: isConfirmed ? { record: server } : mergeServerCopy(pending, server) };
    });
    this.stage(changes);
  }

  private apply(changes: readonly EntryChange[]): void {
    this.stage(changes);
    this.publish();
  }

  /** Changes the records and queues their write, without notifying subscribers. */
  private stage(changes: readonly EntryChange[]): void {
    const records: SyncRecord[] = [];
    const removedRefs: RecordRef[] = [];
    for (const { ref, entry } of changes) {
      if (entry) records.push(entry.record);
      else removedRefs.push(ref);
      if (entry?.unsent || this.pendingEntries.size > 0) this.updatePending(getRecordKey(ref), entry);
    }
    this.currentRecordSet = this.currentRecordSet.with(records, removedRefs);
    if (changes.length > 0) this.writeQueue.stageEntries(changes);
  }

  private updatePending(key: string, entry: Entry | undefined): void {
    this.isQueueChanged ||= !!entry?.unsent || this.pendingEntries.has(key);
    if (entry?.unsent) this.pendingEntries.set(key, entry);
    else this.pendingEntries.delete(key);
  }

  private publish(): void {
    const { recordSet, queue } = this.state.getState();
    if (this.transactionLog || (recordSet === this.recordSet && !this.isQueueChanged)) return;
    const nextQueue = this.isQueueChanged ? [...this.pendingEntries.values()] : queue;
    this.isQueueChanged = false;
    this.state.setState({ recordSet: this.recordSet, queue: nextQueue });
  }
}
