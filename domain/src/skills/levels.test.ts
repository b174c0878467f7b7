import { at, createRecordSet, deletionOf, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { formatAverage, getCategoryLevels } from './levels';
import { getNextOrderTimestamp, getRatingHistory } from './ratings';
import { SKILL_CATEGORIES } from './records';
import { getStarMeaning, STAR_LEVELS } from './star-meanings';

const skills = ['close-control', 'turns', 'feints'].map((id, sortOrder) => record('skill', { id, sortOrder }));
const createRating = (skillId: string, stars: number, ratedAt: string, second = 0) =>
  record('skillRating', { skillId, stars, ratedAt, updatedAt: at(second) });
const getDribbling = (...records: SyncRecord[]) =>
  getCategoryLevels(createRecordSet(...skills, ...records), 'sam').find(({ category }) => category === 'Dribbling')!;

/** Returns the level after an optional rating in January and several on one day in February. */
function getLevel(januaryStars: number | undefined, februaryStars: number[]) {
  const january = januaryStars ? [createRating('turns', januaryStars, '2027-01-01', 9)] : [];
  const february = februaryStars.map((stars, second) => createRating('turns', stars, '2027-02-01', second));
  return getDribbling(...january, ...february).skills[1];
}

test('the level is the latest rating by date, then by timestamp', () => {
  expect(getLevel(5, [4, 2])?.stars).toBe(2);
});

test.each([
  [2, [4], 2],
  [4, [3], -1],
  [3, [3], 0],
  [undefined, [3], 0],
  [undefined, [3, 4], 1],
  [undefined, [4, 2], -2],
  [5, [3, 4], 1],
])('after %s in January and %j in February the trend is %i', (january, february, expected) => {
  expect(getLevel(january, february)?.change).toBe(expected);
});

test('a skill at 2 that is rated 5 by mistake and then 3 trends up', () => {
  expect(getLevel(2, [5, 3])).toMatchObject({ stars: 3, change: 1 });
});

test('an edit of a superseded rating does not make it the level', () => {
  const edited = { ...createRating('turns', 4, '2027-02-01', 50), createdAt: at(1) };
  const latest = { ...createRating('turns', 3, '2027-02-01', 2), createdAt: at(2) };
  expect(getDribbling(edited, latest).skills[1]?.stars).toBe(3);
});

test('a new rating follows one of the same day from a clock that runs ahead', () => {
  const recordSet = createRecordSet(...skills, createRating('turns', 3, '2027-02-01', 50));
  const history = getRatingHistory(recordSet, 'sam', 'turns');
  expect(getNextOrderTimestamp(history, '2027-02-01', Date.parse(at(10)))).toBe(at(50.001));
});

test('an average counts rated skills only, to one decimal', () => {
  const ratings = [createRating('turns', 4, '2027-01-01'), createRating('feints', 3, '2027-01-01')];
  expect(formatAverage(getDribbling().average)).toBe('—');
  expect(formatAverage(getDribbling(...ratings).average)).toBe('3.5');
});

test('a deleted skill takes its ratings out of the average', () => {
  const ratings = [createRating('turns', 4, '2027-01-01'), createRating('feints', 1, '2027-01-01')];
  expect(getDribbling(...ratings, deletionOf(skills[2]!, at(1))).average).toBe(4);
});

test('only the ball skills are rated by pressure', () => {
  const others = SKILL_CATEGORIES.filter((category) =>
    STAR_LEVELS.every((stars) => !/unopposed|pressure/.test(getStarMeaning(category, stars))),
  );
  expect(others).toEqual(['Fitness', 'Teamwork']);
});
