import { at, createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { getPeriodStart } from '../periods';
import type { SyncRecord } from '../records/registry';
import { getSkillChanges, summarizeChanges } from './changes';

const today = '2027-01-09';
const skills = ['close-control', 'turns'].map((id, sortOrder) => record('skill', { id, sortOrder }));
const createRating = (stars: number, ratedAt: string, second = 0) =>
  record('skillRating', { stars, ratedAt, updatedAt: at(second) });
const getChanges = (from: string, ...ratings: SyncRecord[]) =>
  getSkillChanges(createRecordSet(...skills, ...ratings), 'sam', { from, to: today });

test.each(['6m', 'season', '1y', 'all'] as const)('1 in August and 4 in December is +3 over %s', (period) => {
  const ratings = [createRating(1, '2026-08-20'), createRating(4, '2026-12-05')];
  expect(getChanges(getPeriodStart(period, today), ...ratings)).toMatchObject([
    { before: 1, after: 4, change: 3, since: '2026-08-20' },
  ]);
});

test('a skill that had a level when the range began starts from that level', () => {
  const ratings = [createRating(1, '2026-08-20'), createRating(2, '2026-09-20'), createRating(4, '2026-12-05')];
  expect(getChanges('2026-12-01', ...ratings)).toMatchObject([{ before: 2, after: 4, since: '2026-12-01' }]);
});

test('ratings of 2, 3 and 4 on one day are a change from 2 to 4', () => {
  const ratings = [2, 3, 4].map((stars) => createRating(stars, today, stars));
  expect(getChanges(today, ...ratings)).toMatchObject([{ before: 2, after: 4, isFirstRating: false }]);
});

test('a first rating that was lowered on its day is not the baseline', () => {
  const ratings = [createRating(5, '2026-12-01', 1), createRating(2, '2026-12-01', 2), createRating(3, today)];
  expect(getChanges('2026-11-01', ...ratings)).toMatchObject([{ before: 2, after: 3 }]);
});

test('a rating after the range does not count', () => {
  expect(getChanges('2026-11-01', createRating(4, '2027-01-10'))).toEqual([]);
});

test('a first rating moves no category average', () => {
  const firstRating = { ...createRating(1, today), skillId: 'turns' };
  const changes = getChanges('2026-11-01', createRating(2, '2026-10-01'), createRating(4, today), firstRating);
  expect(summarizeChanges(changes).categories).toEqual([{ category: 'Dribbling', skillCount: 1, before: 2, after: 4 }]);
});
