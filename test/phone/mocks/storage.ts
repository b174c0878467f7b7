import { join } from 'node:path';
import type { MemoryStorage } from '../../support/phone';
import { createSystemState, lifecycle } from '../harness/system';

let storage: MemoryStorage | undefined;

/** AsyncStorage's contents. A `storage.beforeWrite` that throws is a full disk. */
export const disk = {
  get storage() {
    // Loaded on first use, because that module imports the whole store.
    storage ??= new (require('../../support/phone').MemoryStorage)();
    return storage!;
  },
  set storage(replacement: MemoryStorage) {
    storage = replacement;
  },
};

/** On iOS it outlives an uninstall, and is locked from a restart until the phone's first unlock. */
export const keychain = createSystemState(() => ({ items: new Map<string, string>(), isLocked: false }));

function readKeychainItem(key: string) {
  if (keychain.isLocked) throw new Error('User interaction is not allowed.');
  return keychain.items.get(key) ?? null;
}

function eraseAppData() {
  storage = undefined;
  require(join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem')).__resetMockFileSystem();
}

lifecycle.on('reset', eraseAppData).on('uninstall', () => {
  eraseAppData();
  if (require('react-native').Platform.OS === 'android') keychain.items.clear();
});

jest.doMock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: () => disk.storage.getAllKeys(),
  multiGet: (keys: string[]) => disk.storage.multiGet(keys),
  setItem: (key: string, value: string) => disk.storage.setItem(key, value),
  multiRemove: (keys: string[]) => disk.storage.multiRemove(keys),
}));

jest.doMock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async (key) => readKeychainItem(key)),
  setItemAsync: jest.fn(async (key, value) => void keychain.items.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void keychain.items.delete(key)),
  getItem: jest.fn(readKeychainItem),
}));
