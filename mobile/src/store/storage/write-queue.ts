import { createStore } from 'zustand/vanilla';
import { ChunkStore, type EntryChange } from './chunk-store';
import type { FamilyStorage } from './family-storage';
import type { LoadedStore } from './load';

const RETRY_DELAY_MS = 3000;

/**
 * The only writer of a family's storage. Each write takes a snapshot of everything staged, between two synchronous
 * runs of its callers, and stores the snapshot's records before its values. So, in whichever order a caller stages
 * them, a stored cursor is never ahead of the stored records, and a draft is never removed before its record is stored.
 */
export class WriteQueue {
  readonly state = createStore(() => ({ isFailing: false }));
  /**
   * The newest cursor that any record came with. Each chunk carries it, so that even after a kill between the records
   * and their cursor, the phone can ask whether the server still has what it pulled.
   */
  seen: number;
  private readonly storage: FamilyStorage;
  private readonly chunkStore: ChunkStore;
  private stagedEntries: readonly EntryChange[] = [];
  private readonly stagedValues: Map<string, unknown>;
  private lastWrite: Promise<boolean> = Promise.resolve(true);
  private nextWrite: Promise<boolean> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(storage: FamilyStorage, loaded: LoadedStore) {
    this.storage = storage;
    this.seen = Math.max(0, ...Array.from(loaded.chunks.values(), (chunk) => chunk.seen));
    this.chunkStore = new ChunkStore(storage, loaded);
    this.stagedValues = new Map(loaded.migratedValues);
  }

  stageEntries(changes: readonly EntryChange[]): void {
    this.stagedEntries = this.stagedEntries.concat(changes);
    void this.flush();
  }

  stageValue(name: string, value: unknown): void {
    this.stagedValues.set(name, value);
    void this.flush();
  }

  /** Resolves to whether everything staged so far is stored. A failed write shows in `state` and is retried. */
  flush(): Promise<boolean> {
    if (!this.nextWrite) {
      this.nextWrite = this.lastWrite.then(() => this.runNextWrite());
      this.lastWrite = this.nextWrite;
    }
    return this.nextWrite;
  }

  /** Waits for the write in progress, and starts no other. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.lastWrite;
    clearTimeout(this.retryTimer);
  }

  private async runNextWrite(): Promise<boolean> {
    this.nextWrite = undefined;
    if (this.isStopped) return false;
    const isFailing = await this.writeSnapshot().then(
      () => false,
      () => true,
    );
    clearTimeout(this.retryTimer);
    if (isFailing) this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    if (isFailing !== this.state.getState().isFailing) this.state.setState({ isFailing });
    return !isFailing;
  }

  private async writeSnapshot(): Promise<void> {
    const changes = this.stagedEntries;
    const values = [...this.stagedValues];
    this.stagedEntries = [];
    await this.chunkStore.write(changes, this.seen);
    for (const [name, value] of values) {
      await this.storage.write('value', name, JSON.stringify(value));
      if (this.stagedValues.get(name) === value) this.stagedValues.delete(name);
    }
  }
}
