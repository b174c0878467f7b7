import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { type CelebrationState, getCelebrations } from './celebration-model';

const today = '2027-05-20';
const skill = record('skill', { id: 'close-control' });
const goal = record('goal', { id: 'goal', skillId: skill.id });
const baselineRating = record('skillRating', { stars: 2 });
const targetRating = record('skillRating', { stars: 4, ratedAt: today });

const evaluate = (state: CelebrationState, ...records: SyncRecord[]) =>
  getCelebrations(createRecordSet(skill, goal, ...records), state, today);

test('a goal that was seen unachieved is due once it is achieved', () => {
  expect(evaluate({ goal: false }, baselineRating, targetRating).due).toHaveLength(1);
});

test('a goal that arrives achieved is not celebrated', () => {
  expect(evaluate({}, baselineRating, targetRating)).toEqual({ due: [], nextState: { goal: true } });
});

test('a first rating at the target is not celebrated', () => {
  expect(evaluate({ goal: false }, targetRating).due).toEqual([]);
});

test('an achievement from months ago is not celebrated', () => {
  expect(evaluate({ goal: false }, baselineRating, { ...targetRating, ratedAt: '2027-03-11' }).due).toEqual([]);
});

test('an abandoned goal is not celebrated', () => {
  expect(evaluate({ goal: false }, baselineRating, targetRating, { ...goal, status: 'abandoned' }).due).toEqual([]);
});

test('a state that needs no change keeps its identity', () => {
  const state = { goal: false };
  expect(evaluate(state, baselineRating).nextState).toBe(state);
});
