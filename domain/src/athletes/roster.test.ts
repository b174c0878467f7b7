import { at, createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { getLastActivity } from './roster';

test('the last activity of a day is the one edited last', () => {
  const recordSet = createRecordSet(
    record('skill', { id: 'close-control', name: 'Close Control' }),
    record('workout', { date: '2027-03-10', updatedAt: at(1) }),
    record('skillRating', { ratedAt: '2027-03-10', updatedAt: at(2) }),
    record('video', { date: '2027-03-09', updatedAt: at(3) }),
  );
  expect(getLastActivity(recordSet, 'sam', '2027-03-10')).toEqual({ label: 'Rated', day: '2027-03-10' });
});

test('a record dated in the future counts only from its date', () => {
  const recordSet = createRecordSet(record('workout', { date: '2027-03-11' }));
  expect(getLastActivity(recordSet, 'sam', '2027-03-10')).toBeUndefined();
  expect(getLastActivity(recordSet, 'sam', '2027-03-11')).toEqual({ label: 'Workout', day: '2027-03-11' });
});
