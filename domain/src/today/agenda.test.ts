import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { type AgendaItem, getNextDayItems, getTodayItems, getUnloggedItems, getWeekItems } from './agenda';

const NOW = '2027-03-10T12:00';

const createEvent = (id: string, day: string, from: string, to: string, fields: object = {}) =>
  record('event', { id, title: id, start: `2027-${day}T${from}`, end: `2027-${day}T${to}`, ...fields });
const getIds = (items: AgendaItem[]) => items.map(({ event }) => event.id);

const busyDay = createRecordSet(
  createEvent('Warm-up', '03-10', '11:00', '12:00', { type: 'training' }),
  createEvent('Cup', '03-10', '12:00', '13:30'),
  createEvent('Futsal', '03-10', '13:00', '14:00'),
);

test('an empty schedule has no next day', () => {
  expect(getNextDayItems(createRecordSet(), NOW)).toEqual([]);
});

test('the next day with an event is found, however far off', () => {
  const recordSet = createRecordSet(
    createEvent('Cup', '09-04', '10:00', '11:00'),
    createEvent('Final', '09-05', '10:00', '11:00'),
  );
  expect(getIds(getNextDayItems(recordSet, NOW))).toEqual(['Cup']);
});

test('only events that share time overlap', () => {
  expect(getTodayItems(busyDay, NOW).map(({ overlap }) => overlap?.names)).toEqual([undefined, ['Futsal'], ['Cup']]);
});

test('a log is offered once its event has begun', () => {
  expect(getTodayItems(busyDay, NOW).map(({ offer }) => offer)).toEqual(['workout', 'gameReview', undefined]);
});

test.each([
  ['game', '03-03', '03-02'],
  ['practice', '03-03', '03-02'],
])('a %s is offered from %s but not from %s', (type, recentDay, oldDay) => {
  const recordSet = createRecordSet(
    createEvent('Old', oldDay, '10:00', '11:00', { type }),
    createEvent('Recent', recentDay, '10:00', '11:00', { type }),
  );
  expect(getIds(getUnloggedItems(recordSet, NOW))).toEqual(['Recent']);
});

test('of two games in a day, only the one without a review is offered', () => {
  const recordSet = createRecordSet(
    createEvent('Morning', '03-03', '10:00', '11:00', { opponent: 'Eastfield' }),
    createEvent('Afternoon', '03-03', '14:00', '15:00', { opponent: 'Northside FC' }),
    record('gameReview', { date: '2027-03-03', opponent: 'northside' }),
  );
  expect(getIds(getUnloggedItems(recordSet, NOW))).toEqual(['Morning']);
});

test.each([
  ['Mia Cruz', 'Mia'],
  ['Ana Lucía Cruz', 'Ana Lucía Cruz'],
])('beside Ana Sofía, an overlap with %s is named %s', (name, expected) => {
  const recordSet = createRecordSet(
    record('athlete', { name: 'Ana Sofía Cruz' }),
    record('athlete', { id: 'sibling', name }),
    createEvent('Cup', '03-10', '10:00', '11:00'),
    createEvent('Futsal', '03-10', '10:30', '11:30', { athleteId: 'sibling' }),
  );
  expect(getTodayItems(recordSet, NOW)[0]?.overlap?.names).toEqual([expected]);
});

const mia = record('athlete', { id: 'mia', name: 'Mia' });

test('the arrival time counts in an overlap between siblings', () => {
  const recordSet = createRecordSet(
    mia,
    createEvent('Futsal', '03-10', '09:00', '09:45', { athleteId: 'mia' }),
    record('calendarFeed', { id: 'feed' }),
    record('feedEvent', { arrivalMinutes: 30 }),
  );
  const expected = { names: ['Mia'], start: '2027-03-10T09:30', end: '2027-03-10T09:45' };
  expect(getTodayItems(recordSet, NOW)[1]?.overlap).toEqual(expected);
});

test('an event that is skipped overlaps with nothing', () => {
  const recordSet = busyDay.with([record('absence', { eventId: 'Futsal' })]);
  expect(getTodayItems(recordSet, NOW).filter(({ overlap }) => overlap)).toEqual([]);
});

test('time off silences every offer of its days', () => {
  const recordSet = busyDay.with([record('timeOff')]);
  expect(getTodayItems(recordSet, NOW).filter(({ offer }) => offer)).toEqual([]);
});

test('a sibling’s time off silences nothing', () => {
  const recordSet = busyDay.with([mia, record('timeOff', { athleteId: 'mia' })]);
  expect(getTodayItems(recordSet, NOW).filter(({ excuse }) => excuse)).toEqual([]);
});

test('events missed during time off are not offered after it ends', () => {
  const recordSet = createRecordSet(
    createEvent('Before', '03-04', '10:00', '11:00'),
    createEvent('During', '03-06', '10:00', '11:00'),
    record('timeOff', { startDate: '2027-03-05', endDate: '2027-03-09' }),
  );
  expect(getIds(getUnloggedItems(recordSet, NOW))).toEqual(['Before']);
});

test('a log from another phone outweighs an absence', () => {
  const recordSet = busyDay.with([record('absence', { eventId: 'Warm-up' }), record('workout', { id: 'Warm-up' })]);
  expect(getTodayItems(recordSet, NOW)[0]).toMatchObject({ log: { id: 'Warm-up' }, excuse: undefined });
});

test('a tournament that began last week is on each of its days in this one', () => {
  const recordSet = createRecordSet(
    record('event', { start: '2027-03-06T00:00', end: '2027-03-09T00:00', allDay: true }),
  );
  expect(getWeekItems(recordSet, '2027-03-08', NOW).map(({ items }) => items.length)).toEqual([1, 1, 0, 0, 0, 0, 0]);
});
