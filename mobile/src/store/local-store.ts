import { memoize } from '@cleatbook/domain/lists';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '@/services/storage';
import { type Chunk, ChunkLayout, type Entry, readChunk } from './chunks';

const RETRY_MS = 3000;

/** Something that this phone remembers for a family and never syncs, such as the cursor or a draft. */
export interface LocalValue<Value> {
  name: string;
  fallback: Value;
}

export const CURSOR: LocalValue<number> = { name: 'cursor', fallback: 0 };
const SET_ASIDE: LocalValue<number[]> = { name: 'setAside', fallback: [] };
export const FOUND_DAMAGE: LocalValue<boolean> = { name: 'foundDamage', fallback: false };

/** Archives that were closed on a full disk, by family. They go on trying, and are what the family opens next. */
const unwritten = memoize((_storage: Storage) => new Map<string, LocalStore>());

/**
 * One family's share of the phone's storage. Changes take effect at once and are written through one ordered queue,
 * records before local values, so that a stored cursor never runs ahead of the stored rows.
 */
export class LocalStore {
  readonly state = createStore(() => ({ values: {} as Record<string, unknown>, isFailing: false }));
  /**
   * The cursor of the newest page that any stored record came in. Each chunk carries it, so that even after a kill
   * between the rows and their cursor the phone can ask whether the server still has what it took from it.
   */
  seen = 0;
  private readonly stored = new Map<string, Entry>();
  private readonly layout = new ChunkLayout();
  private readonly dirtyValues = new Map<string, unknown>();
  private readonly storage: Storage;
  private readonly familyId: string;
  private readonly prefix: string;
  private writing: Promise<boolean> = Promise.resolve(true);
  private queued: Promise<boolean> | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  private constructor(storage: Storage, familyId: string) {
    this.storage = storage;
    this.familyId = familyId;
    this.prefix = `cleatbook/${familyId}/`;
  }

  /** Rejects, having written nothing, when storage cannot be read. */
  static async open(storage: Storage, familyId: string): Promise<LocalStore> {
    const waiting = unwritten(storage).get(familyId);
    unwritten(storage).delete(familyId);
    const localStore = waiting ?? new LocalStore(storage, familyId);
    if (!waiting) await localStore.load();
    return localStore;
  }

  get entries(): ReadonlyMap<string, Entry> {
    return this.stored;
  }

  setEntry(key: string, entry: Entry | undefined): void {
    if (entry) this.stored.set(key, entry);
    else this.stored.delete(key);
    this.layout.touch(key);
    void this.flush();
  }

  get<Value>({ name, fallback }: LocalValue<Value>): Value {
    return (this.state.getState().values[name] as Value | undefined) ?? fallback;
  }

  set<Value>({ name }: LocalValue<Value>, value: Value): void {
    const { values } = this.state.getState();
    if (values[name] === value) return;
    this.dirtyValues.delete(name);
    this.dirtyValues.set(name, value);
    this.state.setState({ values: { ...values, [name]: value } });
    void this.flush();
  }

  /** Answers whether everything changed so far is stored. A failed write shows in `state` and is tried again. */
  flush(): Promise<boolean> {
    this.queued ??= this.writing = this.writing.then(async () => {
      this.queued = undefined;
      if (this.isClosed) return false;
      const isStored = await this.write().then(
        () => true,
        () => false,
      );
      clearTimeout(this.retry);
      if (!isStored) this.retry = setTimeout(() => void this.flush(), RETRY_MS);
      if (this.state.getState().isFailing === isStored) this.state.setState({ isFailing: !isStored });
      return isStored;
    });
    return this.queued;
  }

  async close(): Promise<void> {
    if (await this.flush()) await this.stopWriting();
    else unwritten(this.storage).set(this.familyId, this);
  }

  /** The cursor goes first: whatever a kill leaves behind is then filled in again by a full pull. */
  async erase(): Promise<void> {
    await this.stopWriting();
    await this.storage.multiRemove([`${this.prefix}value/${CURSOR.name}`]);
    await this.storage.multiRemove(await this.ownKeys());
  }

  private async stopWriting(): Promise<void> {
    this.isClosed = true;
    await this.writing;
    clearTimeout(this.retry);
  }

  private async ownKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private async load(): Promise<void> {
    const chunks: [number, Chunk | undefined][] = [];
    const values: Record<string, unknown> = {};
    for (const [key, text] of await this.storage.multiGet(await this.ownKeys())) {
      const [, kind, name = ''] = /^(\w+)\/(.*)$/s.exec(key.slice(this.prefix.length)) ?? [];
      if (kind === 'chunk') chunks.push([Number(name), readChunk(text ?? '')]);
      else values[name] = readValue(text ?? '');
    }
    this.state.setState({ values });
    for (const [number, chunk] of chunks.sort(([a], [b]) => a - b)) {
      this.layout.adopt(number, chunk?.entries, this.stored);
      this.seen = Math.max(this.seen, chunk?.seen ?? 0);
    }

    const damaged = chunks.flatMap(([number, chunk]) => (chunk ? [] : number));
    if (damaged.some((chunk) => !this.get(SET_ASIDE).includes(chunk))) {
      this.set(CURSOR, 0);
      this.set(FOUND_DAMAGE, true);
      this.set(SET_ASIDE, damaged);
    }
  }

  private async write(): Promise<void> {
    const chunks = this.layout.takeDirty(this.stored, this.seen);
    const values = [...this.dirtyValues];
    for (const [index, [chunk, text]] of chunks.entries()) {
      await this.storage.setItem(`${this.prefix}chunk/${chunk}`, text).catch((error: unknown) => {
        for (const [unwritten] of chunks.slice(index)) this.layout.markDirty(unwritten);
        throw error;
      });
    }
    for (const [name, value] of values) {
      const key = `${this.prefix}value/${name}`;
      await (value === undefined ? this.storage.multiRemove([key]) : this.storage.setItem(key, JSON.stringify(value)));
      if (this.dirtyValues.get(name) === value) this.dirtyValues.delete(name);
    }
  }
}

function readValue(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
