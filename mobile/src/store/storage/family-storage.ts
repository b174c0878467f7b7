import type { Storage } from '@/services/storage';

type KeyKind = 'chunk' | 'value';

export type StoredTexts = Record<KeyKind, [name: string, text: string][]>;

/** One family's keys: `cleatbook/<familyId>/<kind>/<name>`. */
export class FamilyStorage {
  private readonly storage: Storage;
  private readonly prefix: string;

  constructor(storage: Storage, familyId: string) {
    this.storage = storage;
    this.prefix = `cleatbook/${familyId}/`;
  }

  async readAll(): Promise<StoredTexts> {
    const items = await this.storage.multiGet(await this.listKeys(this.prefix));
    const selectTexts = (kind: KeyKind): StoredTexts[KeyKind] => {
      const prefix = this.getKey(kind, '');
      return items
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, text]) => [key.slice(prefix.length), text ?? '']);
    };
    return { chunk: selectTexts('chunk'), value: selectTexts('value') };
  }

  /** Removes the key when `text` is undefined. */
  write(kind: KeyKind, name: string | number, text: string | undefined): Promise<void> {
    const key = this.getKey(kind, name);
    return text === undefined ? this.storage.multiRemove([key]) : this.storage.setItem(key, text);
  }

  /** The values include the cursor and go first, so that a full pull completes whatever chunks a kill leaves. */
  async erase(): Promise<void> {
    await this.storage.multiRemove(await this.listKeys(this.getKey('value', '')));
    await this.storage.multiRemove(await this.listKeys(this.prefix));
  }

  private getKey(kind: KeyKind, name: string | number): string {
    return `${this.prefix}${kind}/${name}`;
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }
}

/** The families of which `storage` has records. */
export async function listStoredFamilyIds(storage: Storage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap((key) => /^cleatbook\/([^/]+)\/chunk\//.exec(key)?.[1] ?? []))];
}
