import { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRecordKey, type RecordRef, type SyncRecord } from '@cleatbook/domain/records/registry';
import { merge } from '@cleatbook/domain/sync/merge';
import { isSame } from '@cleatbook/domain/sync/parts';
import { PUSH_RECORD_LIMIT, type Rejection } from '@cleatbook/domain/sync/protocol';
import { createStore } from 'zustand/vanilla';
import type { LocalStore } from './local-store';
import type { Entry } from './chunks';

/** In characters. Small enough to get through on a weak signal. */
const BATCH_SIZE = 500_000;

/** Changes that show at once and stay on the phone until one of these is called, or the app is started again. */
export interface Undoable {
  undo(): void;
  commit(): void;
}

export interface RecordStoreState {
  recordSet: RecordSet;
  queue: readonly Entry[];
}

type Update = readonly [RecordRef, Entry | undefined];

/** This phone's copy of the family's records, and which of them the server has yet to confirm. */
export class RecordStore {
  readonly state = createStore<RecordStoreState>(() => ({ recordSet: RecordSet.empty, queue: [] }));
  private readonly localStore: LocalStore;
  private readonly unsent = new Map<string, Entry>();
  /** For each key that is held back, what its Undo would restore. */
  private readonly held = new Map<string, Map<string, Entry | undefined>>();
  private collecting: Map<string, Entry | undefined> | undefined;

  constructor(localStore: LocalStore) {
    this.localStore = localStore;
    for (const [key, entry] of localStore.entries) if (entry.unsent) this.unsent.set(key, entry);
    const records = Array.from(localStore.entries.values(), ({ record }) => record);
    this.state.setState({ recordSet: RecordSet.empty.with(records), queue: [...this.unsent.values()] });
  }

  get recordSet(): RecordSet {
    return this.state.getState().recordSet;
  }

  /** Stores changes made on this phone, and queues them. */
  put(records: readonly SyncRecord[]): void {
    this.update(
      records.map((record) => {
        const key = getRecordKey(record);
        const before = this.localStore.entries.get(key);
        if (!this.collecting) this.held.delete(key);
        else if (!this.collecting.has(key)) this.held.set(key, this.collecting.set(key, before));
        return [
          record,
          { record, unsent: (before?.unsent ?? 0) + 1, server: before?.unsent ? before.server : before?.record },
        ];
      }),
    );
  }

  undoable(change: () => void): Undoable {
    const before = (this.collecting = new Map<string, Entry | undefined>());
    try {
      change();
    } finally {
      this.collecting = undefined;
    }
    const release = (restore: (entry: Entry, earlier: Entry | undefined) => Entry | undefined): void => {
      const keys = [...before.keys()].filter((key) => this.held.get(key) === before && this.held.delete(key));
      const entries = keys.flatMap((key) => this.unsent.get(key) ?? []);
      this.update(entries.map((entry) => [entry.record, restore(entry, before.get(getRecordKey(entry.record)))]));
    };
    return {
      commit: () => release((entry) => entry),
      undo: () =>
        release(({ server, unsent = 0 }, earlier) =>
          earlier
            ? { record: merge(server, earlier.record), unsent: unsent + 1, server }
            : server && { record: server },
        ),
    };
  }

  /** Gives up an unsent change, and goes back to the server's copy. */
  drop(ref: RecordRef): void {
    const entry = this.unsent.get(getRecordKey(ref));
    if (entry) this.update([[ref, entry.server && { record: entry.server }]]);
  }

  hasOutgoing(): boolean {
    return !this.sendable().next().done;
  }

  /** The next batch to push. */
  outgoing(): Entry[] {
    const batch: Entry[] = [];
    let size = 0;
    for (const entry of this.sendable()) {
      batch.push(entry);
      size += JSON.stringify(entry.record).length;
      if (batch.length === PUSH_RECORD_LIMIT || size > BATCH_SIZE) break;
    }
    return batch;
  }

  /** The server's copy is the truth, except beside an unsent change. */
  receive(records: readonly SyncRecord[]): void {
    this.update(
      records.map((server) => {
        const mine = this.unsent.size > 0 && this.unsent.get(getRecordKey(server));
        return [server, mine ? { ...mine, record: merge(server, mine.record), server } : { record: server }];
      }),
    );
  }

  /** Settles a pushed batch, once a pull after it has been stored. A record that changed since stays queued. */
  settle(sent: readonly Entry[], rejections: readonly Rejection[]): void {
    const reasons = new Map(rejections.map((rejection) => [getRecordKey(rejection), rejection.reason]));
    this.update(
      sent.flatMap(({ record, unsent }): Update[] => {
        const entry = this.unsent.get(getRecordKey(record));
        if (!entry || entry.unsent !== unsent) return [];
        // A change that the server's copy superseded, such as an edit of a deleted athlete, has nothing left to repair.
        const reason = reasons.get(getRecordKey(record));
        const rejected = reason && !isSame(entry.record, entry.server) ? reason : undefined;
        return [[record, rejected ? { ...entry, rejected } : { record: entry.server ?? entry.record }]];
      }),
    );
  }

  /** Queues again all that may be written, for a server whose copies can no longer be relied on. */
  resend(mayWrite: (record: SyncRecord) => boolean): void {
    const entries = [...this.localStore.entries.values()].filter(({ record, unsent }) => unsent || mayWrite(record));
    this.update(entries.map(({ record, unsent = 0 }) => [record, { record, unsent: unsent + 1 }]));
  }

  private *sendable(): Generator<Entry> {
    for (const [key, entry] of this.unsent) if (!entry.rejected && !this.held.has(key)) yield entry;
  }

  private update(updates: readonly Update[]): void {
    if (updates.length === 0) return;
    const kept: SyncRecord[] = [];
    const forgotten: RecordRef[] = [];
    let isQueueChanged = false;
    for (const [ref, entry] of updates) {
      const key = getRecordKey(ref);
      if (this.localStore.entries.get(key) !== entry) this.localStore.setEntry(key, entry);
      if (entry?.unsent ? this.unsent.set(key, entry) : this.unsent.delete(key)) isQueueChanged = true;
      if (entry) kept.push(entry.record);
      else forgotten.push(ref);
    }
    this.state.setState({
      recordSet: this.recordSet.with(kept, forgotten),
      ...(isQueueChanged && { queue: [...this.unsent.values()] }),
    });
  }
}
