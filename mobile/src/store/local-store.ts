import { memoize } from '@cleatbook/domain/lists';
import type { Storage } from '@/services/storage';
import { LocalSettings } from './local-settings';
import { RecordStore } from './record-store';
import { runSliced } from './run-sliced';
import { FamilyStorage } from './storage/family-storage';
import { type LoadedStore, loadStore } from './storage/load';
import { WriteQueue } from './storage/write-queue';

/** Stores that were closed on a full disk, by family id. They keep retrying, and are reused when the family reopens. */
const getUnflushedStores = memoize((_storage: Storage) => new Map<string, LocalStore>());

/** One family's data on this phone: its records and its settings. Changes take effect at once and are stored after. */
export class LocalStore {
  readonly recordStore: RecordStore;
  readonly settings: LocalSettings;
  /** `isFailing` is true while writes fail, as on a full disk. */
  readonly state: WriteQueue['state'];
  private readonly storage: Storage;
  private readonly familyId: string;
  private readonly writeQueue: WriteQueue;

  private constructor(storage: Storage, familyId: string, loaded: LoadedStore) {
    this.storage = storage;
    this.familyId = familyId;
    this.writeQueue = new WriteQueue(new FamilyStorage(storage, familyId), loaded);
    this.state = this.writeQueue.state;
    this.settings = new LocalSettings(loaded.values, (name, value) => this.writeQueue.stageValue(name, value));
    this.recordStore = new RecordStore(loaded, this.writeQueue, this.settings);
    // Stores what the migrations changed, if anything.
    void this.flush();
  }

  /** Rejects, having written nothing, when storage cannot be read. Migrations repair timestamps relative to `now`. */
  static async open(storage: Storage, familyId: string, now: number): Promise<LocalStore> {
    const unflushedStore = getUnflushedStores(storage).get(familyId);
    getUnflushedStores(storage).delete(familyId);
    if (unflushedStore) return unflushedStore;
    const texts = await new FamilyStorage(storage, familyId).readAll();
    return new LocalStore(storage, familyId, await runSliced(loadStore(texts, now)));
  }

  /** Resolves to whether every change so far is stored. */
  flush(): Promise<boolean> {
    return this.writeQueue.flush();
  }

  async close(): Promise<void> {
    if (await this.flush()) await this.writeQueue.stop();
    else getUnflushedStores(this.storage).set(this.familyId, this);
  }

  async erase(): Promise<void> {
    await this.writeQueue.stop();
    await new FamilyStorage(this.storage, this.familyId).erase();
  }
}
