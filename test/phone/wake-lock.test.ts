import { wakeLock } from '@cleatbook/mobile/src/services/phone/wake-lock';
import { appWindow } from './mocks/keep-awake';

test('the screen stays on until the last lock is released', () => {
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();
  releaseFirst();
  expect(appWindow.isKeptAwake).toBe(true);
  releaseSecond();
  expect(appWindow.isKeptAwake).toBe(false);
});

test('a lock works in the activity that replaces one destroyed during a timer', () => {
  const releaseFirst = wakeLock.acquire();
  Object.assign(appWindow, { isDestroyed: true, isKeptAwake: false });
  releaseFirst();
  appWindow.isDestroyed = false;
  const releaseSecond = wakeLock.acquire();
  expect(appWindow.isKeptAwake).toBe(true);
  releaseSecond();
});
