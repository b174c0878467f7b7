import { at, createRecordSet, deletionOf, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { stampToBeat } from '../sync/edit';
import { categoryLevels, formatAverage } from './levels';

const skills = ['close-control', 'turns', 'feints'].map((id, sortOrder) => record('skill', { id, sortOrder }));
const rating = (skillId: string, stars: number, ratedAt: string, second = 0) =>
  record('skillRating', { skillId, stars, ratedAt, updatedAt: at(second) });
const dribbling = (...records: ReturnType<typeof record>[]) =>
  categoryLevels(createRecordSet(...skills, ...records), 'sam').find(({ category }) => category === 'Dribbling')!;

test('the level is the latest rating by date, then by stamp, and the trend is its step from the one before', () => {
  const level = dribbling(
    rating('turns', 5, '2027-01-01', 9),
    rating('turns', 2, '2027-02-01', 2),
    rating('turns', 4, '2027-02-01', 1),
  );
  expect(level.skills[1]).toMatchObject({ stars: 2, change: -2 });
});

test('an average counts rated skills only, to one decimal', () => {
  expect(formatAverage(dribbling().average)).toBe('—');
  expect(formatAverage(dribbling(rating('turns', 4, '2027-01-01'), rating('feints', 3, '2027-01-01')).average)).toBe(
    '3.5',
  );
});

test('a deleted skill takes its ratings out of the average', () => {
  expect(
    dribbling(rating('turns', 4, '2027-01-01'), rating('feints', 1, '2027-01-01'), deletionOf(skills[2]!, at(1)))
      .average,
  ).toBe(4);
});

test('a new rating must be stamped above that skill’s other ratings of the day', () => {
  const recordSet = createRecordSet(
    ...skills,
    rating('turns', 3, '2027-02-01', 50),
    rating('turns', 3, '2027-01-01', 70),
    rating('feints', 3, '2027-02-01', 90),
  );
  const changes = { athleteId: 'sam', skillId: 'turns', ratedAt: '2027-02-01' };
  expect(stampToBeat(recordSet, { recordType: 'skillRating', id: 'new', changes, seen: undefined })).toBe(at(50));
});
