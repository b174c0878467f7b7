import { at, createRecordSet, deletionOf, record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { formatProgress, listGoalProgress } from './progress';

const skill = record('skill', { id: 'close-control' });
const goal = record('goal', { id: 'goal', skillId: skill.id, startDate: '2027-03-10', targetDate: '2027-06-01' });
const createRating = (stars: number, ratedAt: string, second = 0) =>
  record('skillRating', { stars, ratedAt, updatedAt: at(second) });
const getProgress = (day: string, ...records: SyncRecord[]) =>
  listGoalProgress(createRecordSet(skill, goal, ...records), 'sam', day)[0]!;

describe('a goal on a skill', () => {
  test('is clamped between its current level and its target', () => {
    expect(getProgress('2027-04-01').progress).toBe(0);
    const fractions = [1, 2, 3, 4, 5].map((stars) => getProgress('2027-04-01', createRating(stars, '2027-03-20')));
    expect(fractions.map(({ progress }) => progress)).toEqual([0, 0, 0.5, 1, 1]);
  });

  test('stays achieved through a later dip', () => {
    const dip = [createRating(4, '2027-04-01'), createRating(3, '2027-05-01')];
    expect(getProgress('2027-03-31', ...dip)).toMatchObject({ status: 'active', progress: 0 });
    expect(getProgress('2027-07-01', ...dip)).toMatchObject({
      status: 'achieved',
      achievedOn: '2027-04-01',
      progress: 0.5,
    });
  });

  test('is not achieved by a rating that was corrected the same day', () => {
    const ratings = [createRating(4, '2027-04-01', 1), createRating(3, '2027-04-01', 2)];
    expect(getProgress('2027-07-01', ...ratings).status).toBe('overdue');
  });

  test('is not achieved by a level that was lost before the start', () => {
    const ratings = [createRating(4, '2027-01-01'), createRating(2, '2027-03-10')];
    expect(getProgress('2027-07-01', ...ratings).status).toBe('overdue');
  });

  test.each([{ targetSetOn: '2027-03-15' }, { updatedAt: '2027-03-15T18:00:00.000Z' }])(
    'with a backdated start is not achieved by a rating from before it was set (%j)',
    (fields) => {
      const records = [{ ...goal, ...fields }, createRating(4, '2027-03-01'), createRating(2, '2027-03-12')];
      expect(getProgress('2027-03-15', ...records)).toMatchObject({ status: 'active', progress: 0 });
      expect(getProgress('2027-03-11', ...records)).toMatchObject({ status: 'active', progress: 0 });
    },
  );

  test('can be achieved before its start date', () => {
    expect(getProgress('2027-03-05', createRating(4, '2027-03-04')).achievedOn).toBe('2027-03-04');
  });

  test('goes by its steps once the skill is deleted', () => {
    const deletion = deletionOf(skill, at(1));
    const steps = [record('actionStep'), record('actionStep', { done: true })];
    expect(getProgress('2027-04-01', deletion)).toMatchObject({ progress: 0, status: 'active' });
    expect(getProgress('2027-04-01', deletion, ...steps).progress).toBe(0.5);
  });

  test('keeps its stored achievement once the skill is deleted', () => {
    const records = [{ ...goal, achievedOn: '2027-04-01' }, deletionOf(skill, at(1))];
    expect(getProgress('2027-07-01', ...records)).toMatchObject({ status: 'achieved', progress: 1 });
  });
});

describe('a goal made of steps', () => {
  const records = [
    { ...goal, skillId: null },
    record('actionStep', { done: true, doneOn: '2027-03-20' }),
    record('actionStep', { done: true, doneOn: '2027-05-02', updatedAt: '2027-07-01T12:00:00.000Z' }),
  ];

  test('counts only the steps that were ticked by the given day', () => {
    expect(getProgress('2027-04-30', ...records)).toMatchObject({ status: 'active', progress: 0.5, value: 1 });
  });

  test('was achieved on the day of its last tick, whatever was edited later', () => {
    expect(getProgress('2027-07-02', ...records)).toMatchObject({ status: 'achieved', achievedOn: '2027-05-02' });
  });

  test('counts a tick by release 1 on an evening in America from that day', () => {
    const step = record('actionStep', { done: true, updatedAt: '2027-04-02T03:00:00.000Z' });
    expect(getProgress('2027-04-01', { ...goal, skillId: null }, step).achievedOn).toBe('2027-04-01');
  });
});

describe('a goal on a test', () => {
  const testGoal = { ...goal, skillId: null, testId: 'juggling', baselineValue: 10, targetValue: 50 };
  const createResult = (value: number, date: string, fields: object = {}) =>
    record('testResult', { testId: 'juggling', value, date, ...fields });

  test('moves with the best result since its start', () => {
    const results = [createResult(60, '2027-03-09'), createResult(30, '2027-03-20'), createResult(12, '2027-03-25')];
    expect(getProgress('2027-04-01', testGoal, ...results)).toMatchObject({ progress: 0.5, value: 30 });
  });

  test('goes by its steps once the test is deleted', () => {
    const records = [{ ...testGoal, testId: 'deleted' }, createResult(30, '2027-03-20', { testId: 'deleted' })];
    expect(getProgress('2027-04-01', ...records)).toMatchObject({ measure: 'steps', progress: 0 });
  });

  test('stays achieved once the test is deleted', () => {
    const records = [{ ...testGoal, testId: 'deleted' }, createResult(50, '2027-03-20', { testId: 'deleted' })];
    expect(getProgress('2027-04-01', ...records).status).toBe('achieved');
  });

  test('is clamped at 0', () => {
    expect(getProgress('2027-04-01', testGoal, createResult(4, '2027-03-20')).progress).toBe(0);
  });

  test('was achieved by the first result at its target', () => {
    const results = [createResult(70, '2027-03-25'), createResult(50, '2027-03-20')];
    expect(getProgress('2027-04-01', testGoal, ...results)).toMatchObject({ progress: 1, achievedOn: '2027-03-20' });
  });

  test('counts down where lower is better', () => {
    const sprintGoal = { ...testGoal, baselineValue: 4.2, targetValue: 3.8 };
    const results = [createResult(4, '2027-03-20'), createResult(4.4, '2027-03-21')];
    expect(getProgress('2027-04-01', sprintGoal, ...results).progress).toBeCloseTo(0.5);
  });

  test('ignores a sibling’s results', () => {
    const records = [record('athlete', { id: 'mia' }), createResult(50, '2027-03-20', { athleteId: 'mia' })];
    expect(getProgress('2027-04-01', testGoal, ...records).progress).toBe(0);
  });
});

test('a goal is overdue after its target date', () => {
  expect(['2027-06-01', '2027-06-02'].map((day) => getProgress(day).status)).toEqual(['active', 'overdue']);
});

test('an abandoned goal is never overdue', () => {
  expect(getProgress('2027-06-02', { ...goal, status: 'abandoned' }).status).toBe('abandoned');
});

test('a goal that is nearly achieved does not read 100%', () => {
  expect([2 / 3, 0.998, 1].map(formatProgress)).toEqual(['67%', '99%', '100%']);
});
