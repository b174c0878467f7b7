import { at, bookOf, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { lastActivity } from './roster';

test('the last activity of a day is the one edited last', () => {
  const book = bookOf(
    record('skill', { id: 'close-control', name: 'Close Control' }),
    record('workout', { date: '2027-03-10', updatedAt: at(1) }),
    record('skillRating', { ratedAt: '2027-03-10', updatedAt: at(2) }),
    record('video', { date: '2027-03-09', updatedAt: at(3) }),
  );
  expect(lastActivity(book, 'sam', '2027-03-10')).toEqual({ what: 'Rated Close Control', day: '2027-03-10' });
});

test('a record dated in the future counts only from its date', () => {
  const book = bookOf(record('workout', { date: '2027-03-11' }));
  expect(lastActivity(book, 'sam', '2027-03-10')).toBeUndefined();
  expect(lastActivity(book, 'sam', '2027-03-11')).toEqual({ what: 'Logged a workout', day: '2027-03-11' });
});
