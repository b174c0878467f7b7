import { lock } from '@cleatbook/mobile/src/services/phone/lock';

const native = require('expo-local-authentication/build/ExpoLocalAuthentication');

test.each([
  ['nothing', 0, false],
  ['only a passcode', 1, true],
  ['a face or a fingerprint', 3, true],
])('a phone with %s', async (_what, level, isSetUp) => {
  native.getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await lock.isSetUp()).toBe(isSetUp);
});

test('the check leaves the passcode open as a way in, and a cancel is no pass', async () => {
  native.authenticateAsync
    .mockResolvedValueOnce({ success: true })
    .mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect([await lock.verify(), await lock.verify()]).toEqual([true, false]);
  expect(native.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Cleatbook',
    cancelLabel: 'Cancel',
  });
});
