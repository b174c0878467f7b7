import { lock } from '../../mobile/src/services/phone/lock';

const mockNative = { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() };
Object.assign(require('expo-modules-core').requireNativeModule('ExpoLocalAuthentication'), mockNative);

test.each([
  ['nothing', 0, false],
  ['only a passcode', 1, true],
  ['a face or a fingerprint', 3, true],
])('a phone with %s', async (_what, level, isSetUp) => {
  mockNative.getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await lock.isSetUp()).toBe(isSetUp);
});

test('the check leaves the passcode open as a way in, and a cancel is no pass', async () => {
  mockNative.authenticateAsync
    .mockResolvedValueOnce({ success: true })
    .mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect([await lock.verify(), await lock.verify()]).toEqual([true, false]);
  expect(mockNative.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Cleatbook',
    cancelLabel: 'Cancel',
  });
});
