import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '@cleatbook/mobile/src/services/phone/token-store';

const CREDENTIALS = { familyId: 'family', memberId: 'alex', token: 'token' };

beforeEach(() => tokenStore.write(CREDENTIALS));

test('written credentials are read back', async () => {
  expect(await tokenStore.read()).toEqual(CREDENTIALS);
});

test('cleared credentials read as undefined', async () => {
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeUndefined();
});

test('the keychain item does not migrate to another device', () => {
  const [, , options] = jest.mocked(SecureStore.setItemAsync).mock.lastCall!;
  expect(options).toEqual({ keychainAccessible: 'this device only' });
});

test('a locked keychain rejects the read instead of reporting no credentials', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(tokenStore.read()).rejects.toThrow('User interaction is not allowed.');
});
