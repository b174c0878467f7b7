/** Text under keys. Only a single write is atomic. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  /** In any order. */
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
