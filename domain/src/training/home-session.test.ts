import { record } from '@cleatbook/test/support/records';
import { createHomeWorkout, createTrainingArgs, TODAY } from '@cleatbook/test/support/training';
import { describe, expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { getDrillLevel } from './drill-settings';
import { getHomePlan } from './home-plan';
import { getSwapChanges, listSwapOptions, planHomeSession } from './home-session';
import { findDrill, isWarmUp } from './library';

const planSession = (records: SyncRecord[], day?: string) => planHomeSession(...createTrainingArgs(records, day));
const getFocuses = (...records: SyncRecord[]) =>
  planSession(records).flatMap((step) => (step.kind === 'drill' && step.focus) || []);
const getSources = (...records: SyncRecord[]) => getFocuses(...records).map(({ source }) => source);
const getDrillIds = (records: SyncRecord[], day?: string) =>
  planSession(records, day).flatMap((step) => (step.kind === 'drill' ? step.drill.id : []));
const findTestId = (...records: SyncRecord[]) => planSession(records).find((step) => step.kind === 'test')?.test.id;
const createRating = (skillId: string, stars: number) =>
  record('skillRating', { skillId, stars, ratedAt: '2027-03-01' });
const createEvaluation = (id: string, date: string, marks: Record<string, number>) => [
  record('evaluation', { id, date, coachName: 'Coach Kim' }),
  ...Object.entries(marks).map(([skillId, stars]) => record('evaluationMark', { evaluationId: id, skillId, stars })),
];

describe('the choice of skills', () => {
  test('the sources take turns in order of importance', () => {
    const focuses = getFocuses(
      record('homePlan', { durationMin: 15 }),
      createRating('shielding', 1),
      ...createEvaluation('winter', '2027-02-01', { pressing: 2 }),
      record('gameReview', { date: '2027-03-06', skillIds: ['turns'] }),
      record('goal', { skillId: 'first-touch' }),
    );
    expect(focuses).toEqual([
      { source: 'goal', skillId: 'first-touch' },
      { source: 'game', skillId: 'turns', day: '2027-03-06' },
      { source: 'coach', skillId: 'pressing', coachName: 'Coach Kim' },
      { source: 'rating', skillId: 'shielding', stars: 1 },
    ]);
  });

  test('the lowest ratings are chosen', () => {
    const ratings = Object.entries({ turns: 1, juggling: 4, pressing: 2, balance: 3 }).map((entry) =>
      createRating(...entry),
    );
    expect(new Set(getFocuses(...ratings).map(({ skillId }) => skillId))).toEqual(new Set(['turns', 'pressing']));
  });

  test.each([
    ['an abandoned goal', [record('goal', { skillId: 'turns', status: 'abandoned' })]],
    ['a goal that starts next month', [record('goal', { skillId: 'turns', startDate: '2027-04-01' })]],
    [
      'a goal from two years ago',
      [record('goal', { skillId: 'turns', startDate: '2025-01-01', targetDate: '2025-03-01' })],
    ],
    ['a review from last month', [record('gameReview', { date: '2027-02-06', skillIds: ['turns'] })]],
    ['a five-star rating', [createRating('turns', 5)]],
    ['a high mark', createEvaluation('winter', '2027-02-01', { turns: 4 })],
    ['a hidden skill', [createRating('turns', 1), record('skillSetting', { skillId: 'turns', hidden: true })]],
    ['a sibling’s goal', [record('athlete', { id: 'mia' }), record('goal', { athleteId: 'mia', skillId: 'turns' })]],
  ])('%s has no effect', (_, records) => {
    expect(getSources(...records)).toEqual(['basics', 'basics']);
  });

  test('an overdue goal still counts', () => {
    expect(getSources(record('goal', { skillId: 'turns', startDate: '2027-01-01', targetDate: '2027-02-01' }))[0]).toBe(
      'goal',
    );
  });

  test('only the latest evaluation counts', () => {
    const records = [
      ...createEvaluation('fall', '2026-10-01', { turns: 1 }),
      ...createEvaluation('winter', '2027-02-01', { pressing: 2 }),
    ];
    expect(getFocuses(...records).filter(({ source }) => source === 'coach')).toMatchObject([{ skillId: 'pressing' }]);
  });

  test('a source that found no room last time goes first', () => {
    const records = [
      record('goal', { skillId: 'juggling' }),
      record('gameReview', { date: '2027-03-06', skillIds: ['turns'] }),
      createRating('pressing', 1),
    ];
    expect(getSources(...records, createHomeWorkout('2027-03-08', { skillIds: ['turns'] }))).toEqual([
      'goal',
      'rating',
      'game',
    ]);
  });

  test('a keeper with no ratings starts with a keeper skill', () => {
    expect(getFocuses(record('athlete', { position: 'GK' }))[0]?.skillId).toMatch(/^keeper-/);
  });

  test('yesterday’s drill gives way to another for the same goal', () => {
    const goal = record('goal', { skillId: 'close-control' });
    const drillId = getDrillIds([goal])[1];
    expect(getDrillIds([goal, createHomeWorkout('2027-03-09', { drillIds: [drillId] })])[1]).not.toBe(drillId);
  });

  test('a low rating’s only drill is left out of the next session', () => {
    const rating = createRating('finishing', 1);
    const drillId = getDrillIds([rating])[1];
    expect(getDrillIds([rating, createHomeWorkout('2027-03-08', { drillIds: [drillId] })])).not.toContain(drillId);
  });

  test('a goal’s only drill stays in the next session', () => {
    const goal = record('goal', { skillId: 'finishing' });
    const drillId = getDrillIds([goal])[1];
    expect(getDrillIds([goal, createHomeWorkout('2027-03-08', { drillIds: [drillId] })])[1]).toBe(drillId);
  });

  test('an own drill serves a goal on a custom skill', () => {
    const records = [
      record('skill', { id: 'rainbow' }),
      record('goal', { skillId: 'rainbow' }),
      record('drill', { id: 'own', skillIds: ['rainbow'] }),
    ];
    expect(getDrillIds(records)[1]).toBe('own');
  });

  test('an own drill for a heading skill is never chosen', () => {
    const records = [
      record('goal', { skillId: 'heading-technique' }),
      record('drill', { id: 'own', skillIds: ['heading-technique'] }),
    ];
    expect(getDrillIds(records)).not.toContain('own');
  });
});

describe('the test', () => {
  const testGoal = record('goal', { testId: 'juggling', baselineValue: 10, targetValue: 50, startDate: '2027-03-01' });

  test('the week’s first session tests a skill that it practices', () => {
    expect(findTestId(record('goal', { skillId: 'juggling' }))).toBe('juggling');
  });

  test('a later session has none', () => {
    expect(findTestId(createHomeWorkout('2027-03-08'))).toBeUndefined();
  });

  test('none follows a recent result', () => {
    expect(findTestId(testGoal, record('testResult', { date: '2027-03-09' }))).toBeUndefined();
  });

  test('a goal’s test returns after three days', () => {
    expect(findTestId(testGoal, record('testResult', { date: '2027-03-07' }), createHomeWorkout('2027-03-08'))).toBe(
      'juggling',
    );
  });

  test('the six-minute run does not fit a session', () => {
    expect(
      findTestId({ ...testGoal, testId: 'six-minute-run' }, record('homePlan', { available: ['space'] })),
    ).not.toBe('six-minute-run');
  });
});

describe('a swap', () => {
  const args = createTrainingArgs([]);
  const [warmUp, firstDrill] = planHomeSession(...args);
  const swappedPlan = record('homePlan', getSwapChanges(...args, { stepId: firstDrill!.id, drillId: 'flamingo' }));

  test('replaces only its step', () => {
    expect(getDrillIds([swappedPlan])).toEqual(getDrillIds([]).map((id, index) => (index === 1 ? 'flamingo' : id)));
  });

  test('lasts for one day', () => {
    expect(getDrillIds([swappedPlan], '2027-03-11')).toEqual(getDrillIds([], '2027-03-11'));
  });

  test('of the warm-up offers only the other warm-ups', () => {
    expect(listSwapOptions(...args, warmUp!).map(isWarmUp)).toEqual([true, true, true, true, true]);
  });
});

test('a sibling’s home stands in until the athlete’s own is set', () => {
  const [recordSet] = createTrainingArgs([
    record('athlete', { id: 'mia' }),
    record('homePlan', { athleteId: 'mia', available: ['wall'], sessionsPerWeek: 1 }),
  ]);
  expect(getHomePlan(recordSet, 'sam')).toMatchObject({ available: ['wall'], sessionsPerWeek: 3 });
});

test.each([
  ['an unrated eight-year-old', [record('athlete', { birthYear: 2018 })], 1],
  ['an unrated teenager', [], 2],
  ['a teenager with one star', [createRating('close-control', 1)], 1],
  ['a teenager with five stars', [createRating('close-control', 5)], 3],
  [
    'an athlete who chose it',
    [createRating('close-control', 5), record('drillSetting', { drillId: 'cone-slalom', level: 1 })],
    1,
  ],
])('the level of %s', (_, records, expected) => {
  const [recordSet, athlete] = createTrainingArgs(records);
  expect(getDrillLevel(recordSet, athlete, findDrill(recordSet, 'cone-slalom')!, TODAY)).toBe(expected);
});
