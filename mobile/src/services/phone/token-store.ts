import { credentials } from '@cleatbook/domain/family/entry';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/services/token-store';

const KEY = 'cleatbook.credentials';
export const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, KEYCHAIN_OPTIONS);
    return stored ? credentials.parse(JSON.parse(stored)) : undefined;
  },
  write: (value) => SecureStore.setItemAsync(KEY, JSON.stringify(value), KEYCHAIN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, KEYCHAIN_OPTIONS),
};
