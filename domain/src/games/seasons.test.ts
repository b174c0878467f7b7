import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { seasonOn } from './seasons';

const recordSet = createRecordSet(
  record('gameReview', { date: '2026-07-31' }),
  record('gameReview', { date: '2026-08-01', oppScore: 2, assists: 1 }),
  record('gameReview', { date: '2027-07-31', oppScore: 3, minutesPlayed: 25 }),
);

test('a season totals the games from August to July', () => {
  const totals = { name: '2026–27', record: '0–1–1', minutes: 85, goals: 2, assists: 1 };
  expect(seasonOn(recordSet, 'sam', '2027-01-01')).toMatchObject(totals);
  expect(seasonOn(recordSet, 'sam', '2026-07-31')).toMatchObject({ name: '2025–26', record: '1–0–0' });
});

test('the last season stands until the new one has a game', () => {
  expect(seasonOn(recordSet, 'sam', '2027-08-15').name).toBe('2026–27');
  expect(seasonOn(createRecordSet(), 'sam', '2027-08-15')).toMatchObject({ name: '2027–28', games: [] });
});
