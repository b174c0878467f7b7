import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Storage } from '@cleatbook/mobile/src/services/storage';
import type { TokenStore } from '@cleatbook/mobile/src/services/token-store';
import { delMany, getMany, keys, set } from 'idb-keyval';

/** IndexedDB, because a browser's AsyncStorage stops at 5 MB. */
export const storage: Storage = {
  getAllKeys: () => keys<string>(),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>([...wanted]);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value),
  multiRemove: (unwanted) => delMany([...unwanted]),
};

export const tokenStore: TokenStore = {
  read: async () => (JSON.parse(localStorage.getItem('credentials') ?? 'null') as Credentials | null) ?? undefined,
  write: async (credentials) => localStorage.setItem('credentials', JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem('credentials'),
};
