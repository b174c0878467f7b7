import { TestPhone } from '@cleatbook/test/support/phone';
import { expect, test, vi } from 'vitest';
import type { Device } from '@/services/device';
import { AppLock } from './app-lock';

const settled = () => new Promise((resolve) => setTimeout(resolve));

async function lockedPhone() {
  const phone = await TestPhone.start({ url: '' }, { familyId: 'family', memberId: 'alex', token: 'token' });
  const lock = {
    isSetUp: vi.fn(async () => true),
    verify: vi.fn(async () => false).mockResolvedValueOnce(true),
    readLockedMemberId: () => undefined,
    writeLockedMemberId: async () => {},
    hideInAppSwitcher: () => () => {},
  };
  const device = {
    now: () => phone.clockError,
    isInForeground: () => true,
    onForeground: (listener: any) => phone.signals.on('foreground', listener),
  };
  const appLock = new AppLock(phone.app, { lock, device: device as unknown as Device });
  await appLock.setEnabled(true);
  const goAway = (minutes = 0) => {
    phone.signals.emit('foreground', false);
    phone.clockError += minutes * 60_000;
  };
  const comeBack = () => phone.signals.emit('foreground', true) && settled();
  return { phone, lock, appLock, goAway, comeBack, isLocked: () => appLock.state.getState().isLocked };
}

test('the lock holds at launch and after the background, until its owner opens it', async () => {
  const { phone, lock, appLock, goAway, isLocked } = await lockedPhone();
  await phone.stop();
  await phone.app.load();
  await settled();
  expect(isLocked()).toBe(true);
  lock.verify.mockResolvedValueOnce(true);
  await appLock.unlock();
  expect(isLocked()).toBe(false);
  goAway();
  expect(isLocked()).toBe(true);
});

test.each([
  ['a picker that is open', () => new Promise(() => undefined), 1, false],
  ['a share sheet that answers before it shows', async () => undefined, 1, false],
  ['a picker left open for long', () => new Promise(() => undefined), 6, true],
])('%s', async (_what, open, minutes, locks) => {
  const { appLock, goAway, comeBack, isLocked } = await lockedPhone();
  void appLock.excusing({ open }, 'open').open();
  await settled();
  goAway(minutes);
  await comeBack();
  expect(isLocked()).toBe(locks);
});

test('cancelling Android’s passcode screen does not ask again', async () => {
  const { lock, goAway, comeBack, isLocked } = await lockedPhone();
  lock.verify.mockReset().mockImplementation(async () => goAway() ?? false);
  goAway();
  await comeBack();
  await comeBack();
  expect([isLocked(), lock.verify.mock.calls.length]).toEqual([true, 1]);
});

test('a phone with no passcode locks nobody out, and cannot turn the lock on', async () => {
  const { lock, appLock, goAway, comeBack, isLocked } = await lockedPhone();
  lock.isSetUp.mockResolvedValue(false);
  goAway();
  await comeBack();
  expect(isLocked()).toBe(false);
  await expect(appLock.setEnabled(true)).rejects.toThrow('Set a passcode');
});
