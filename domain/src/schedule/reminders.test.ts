import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { shiftDay } from '../days';
import type { SyncRecord } from '../records/registry';
import { runToCompletion } from '../tasks';
import { planReminders } from './reminders';

const NOW = new Date('2027-03-01T08:00').getTime();

const createGame = (id: string, day: string, reminderMinutes = 60) =>
  record('event', { id, start: `${day}T10:00`, end: `${day}T11:00`, reminderMinutes });
const getPlannedIds = (...records: SyncRecord[]) =>
  runToCompletion(planReminders(createRecordSet(...records), NOW)).map(({ occurrence }) => occurrence.id);

const games = [createGame('first', '2027-03-10'), createGame('second', '2027-03-13')];

test('time off silences the reminders of its days', () => {
  expect(getPlannedIds(...games, record('timeOff', { endDate: '2027-03-12' }))).toEqual(['second']);
});

test('an absence silences the reminder of its event', () => {
  expect(getPlannedIds(...games, record('absence', { eventId: 'second' }))).toEqual(['first']);
});

test('an event that is years ahead has its reminder', () => {
  expect(getPlannedIds(createGame('final', '2031-06-01'))).toEqual(['final']);
});

test('an early reminder of a later event is among the nearest', () => {
  const crowdedDay = Array.from({ length: 70 }, (_, index) => createGame(`game${index}`, '2027-03-07'));
  expect(getPlannedIds(...crowdedDay, createGame('trip', '2027-03-12', 10_080))[0]).toBe('trip');
});

test('planning stops reading the schedule once the limit is reached', () => {
  const dailyGames = Array.from({ length: 2000 }, (_, index) =>
    createGame(`game${index}`, shiftDay('2027-03-02', index)),
  );
  const stepCount = [...planReminders(createRecordSet(...dailyGames), NOW)].length;
  expect(stepCount).toBeLessThan(15);
});
