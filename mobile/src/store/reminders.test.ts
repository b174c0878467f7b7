import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { TestPhone } from '../../../test/support/phone';
import { at, deletionOf, record } from '../../../test/support/records';
import type { Reminder, ReminderPermission, Reminders } from '@/services/reminders';
import { startReminderWorker } from './reminders';

beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-03-01T08:00') }));
afterEach(() => void vi.useRealTimers());

async function start(permission: ReminderPermission) {
  const phone = await TestPhone.start({ url: '' }, { familyId: 'family', memberId: 'alex', token: 'token' });
  const pending = new Map<string, Reminder>();
  const system = { permission, asked: 0 };
  const reminders: Reminders = {
    permission: async () => system.permission,
    async askPermission() {
      system.asked++;
      return system.permission;
    },
    openSystemSettings: async () => {},
    pending: async () => [...pending.keys()],
    set: async (reminder) => void pending.set(reminder.id, reminder),
    cancel: async (id) => void pending.delete(id),
    clear: async () => pending.clear(),
    onTap: () => () => {},
  };
  const onForeground = (listener: (isInFront: boolean) => void) => {
    phone.signals.on('foreground', listener);
    return () => void phone.signals.off('foreground', listener);
  };
  startReminderWorker(phone.session, {
    reminders,
    device: { now: () => Date.now(), isInForeground: () => true, onForeground },
    describe: ({ athleteName, occurrence }) => ({ title: athleteName, body: occurrence.start }),
  });
  const starts = async (afterMs = 1000) => {
    await vi.advanceTimersByTimeAsync(afterMs);
    return [...pending.values()].map(({ body }) => body).sort();
  };
  return { phone, system, starts, receive: phone.session.recordStore.receive.bind(phone.session.recordStore) };
}

test('of two athletes’ three events a week, the nearest 60 are set, and topped up on opening', async () => {
  const { phone, starts, receive } = await start('on');
  const series = { weekdays: [1, 3, 5], startDate: '2027-03-01', reminderMinutes: 30 };
  receive(
    ['sam', 'mia'].flatMap((id) => [record('athlete', { id }), record('eventSeries', { athleteId: id, ...series })]),
  );
  expect(await starts()).toMatchObject({ length: 60, 0: '2027-03-01T17:00', 59: '2027-05-07T17:00' });

  vi.setSystemTime(new Date('2027-03-22T08:00'));
  phone.signals.emit('foreground', true);
  expect(await starts()).toMatchObject({ length: 60, 0: '2027-03-22T17:00', 59: '2027-05-28T17:00' });
});

test('reminders follow another phone’s edits and deletes', async () => {
  const { starts, receive } = await start('on');
  const game = record('event', { reminderMinutes: 60 });
  receive([record('athlete'), game]);
  expect(await starts()).toEqual(['2027-03-10T10:00']);
  receive([{ ...game, start: '2027-03-10T11:00' }]);
  expect(await starts()).toEqual(['2027-03-10T11:00']);
  receive([deletionOf(game, at(9))]);
  expect(await starts()).toEqual([]);
});

test('a reminder saved just before leaving the app is set, and signing out clears it', async () => {
  const { phone, starts, receive } = await start('on');
  receive([record('athlete'), record('event', { reminderMinutes: 60 })]);
  phone.signals.emit('foreground', false);
  expect(await starts(0)).toHaveLength(1);
  await phone.app.signOut({ erase: false });
  expect(await starts()).toEqual([]);
});

test('permission is asked once, at the first reminder, and allowing it later sets them', async () => {
  const { phone, system, starts, receive } = await start('askable');
  receive([record('athlete'), record('event')]);
  expect([await starts(), system.asked]).toEqual([[], 0]);
  receive([record('event', { reminderMinutes: 60 })]);
  await starts();
  phone.signals.emit('foreground', true);
  expect([await starts(), system.asked]).toEqual([[], 1]);

  system.permission = 'on';
  phone.signals.emit('foreground', true);
  expect(await starts()).toHaveLength(1);
});
