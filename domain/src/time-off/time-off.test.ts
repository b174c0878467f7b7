import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { findOccurrence } from '../schedule/occurrences';
import { isAbsent } from './attendance';
import { timeOff } from './records';
import { isOnTimeOff, listTimeOffDates } from './time-off';

test.each([
  ['2027-03-09', false],
  ['2027-03-10', true],
  ['2027-03-12', true],
  ['2027-03-13', false],
])('time off from March 10 to 12 covers %s: %s', (day, expected) => {
  expect(isOnTimeOff(createRecordSet(record('timeOff', { endDate: '2027-03-12' })), 'sam', day)).toBe(expected);
});

test('time off without a last day never ends by itself', () => {
  expect(isOnTimeOff(createRecordSet(record('timeOff')), 'sam', '2030-01-01')).toBe(true);
});

test('a last day before the first day is refused', () => {
  const result = timeOff.fields.safeParse(record('timeOff', { endDate: '2027-03-09' }));
  expect(result.error?.issues).toMatchObject([{ path: ['endDate'] }]);
});

test('a report gets only merged dates inside its range', () => {
  const recordSet = createRecordSet(
    record('timeOff', { reason: 'injury', notes: 'Ankle', startDate: '2027-02-20', endDate: '2027-03-04' }),
    record('timeOff', { startDate: '2027-03-03', endDate: '2027-03-06' }),
    record('timeOff', { startDate: '2027-03-20' }),
  );
  expect(listTimeOffDates(recordSet, 'sam', { from: '2027-03-01', to: '2027-03-31' })).toEqual([
    { from: '2027-03-01', to: '2027-03-06' },
    { from: '2027-03-20', to: '2027-03-31' },
  ]);
});

test.each([
  ['holds when its event moves within the day', '2027-03-10', true],
  ['lapses when its event moves to another day', '2027-03-17', false],
])('an absence %s', (_title, day, expected) => {
  const recordSet = createRecordSet(
    record('event', { id: 'event', start: `${day}T14:00`, end: `${day}T15:00` }),
    record('absence', { date: '2027-03-10' }),
  );
  expect(isAbsent(recordSet, findOccurrence(recordSet, 'sam', 'event')!)).toBe(expected);
});
