import { TestPhone } from '@cleatbook/test/support/phone';
import { millisecondsInHour as HOUR_MS, millisecondsInMinute as MINUTE_MS } from 'date-fns/constants';
import { beforeEach, expect, test } from 'vitest';
import { getSteadyTime, startSteadyClock } from './steady-clock';

const START = Date.parse('2027-03-10T18:00Z');

let phone: TestPhone;

const readElapsedMs = () => getSteadyTime(phone.session, phone.device) - START;

async function relaunchApp() {
  await phone.session.localStore.flush();
  await phone.restart();
  startSteadyClock(phone.session, phone.device);
}

beforeEach(async () => {
  phone = await TestPhone.startFromSample({}, START);
  phone.bootTime = START - 2 * HOUR_MS;
  startSteadyClock(phone.session, phone.device);
});

test('ignores a change of the clock while the app was not running', async () => {
  phone.clockError += 10 * MINUTE_MS;
  phone.setClockForward(HOUR_MS);
  await relaunchApp();
  expect(readElapsedMs()).toBe(10 * MINUTE_MS);
});

test.each([
  ['lower', MINUTE_MS],
  ['higher', 3 * HOUR_MS],
])('counts the time across a restart of the phone, with a %s uptime after it', async (_case, uptimeMs) => {
  phone.clockError += 4 * HOUR_MS;
  phone.bootTime = phone.device.now() - uptimeMs;
  await relaunchApp();
  expect(readElapsedMs()).toBe(4 * HOUR_MS);
});

test('ignores a change of the clock that came before a restart of the phone', async () => {
  phone.setClockForward(-HOUR_MS);
  phone.signals.emit('foreground', false);
  phone.clockError += 10 * MINUTE_MS;
  phone.bootTime = phone.device.now() - MINUTE_MS;
  await relaunchApp();
  expect(readElapsedMs()).toBe(10 * MINUTE_MS);
});

test('returns to the phone’s clock after a long absence', () => {
  phone.setClockForward(HOUR_MS);
  phone.clockError += 7 * HOUR_MS;
  phone.signals.emit('foreground', true);
  expect(getSteadyTime(phone.session, phone.device)).toBe(phone.device.now());
});
