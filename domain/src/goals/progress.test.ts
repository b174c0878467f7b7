import { at, createRecordSet, deletionOf, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { goalStandings } from './progress';

const skill = record('skill', { id: 'close-control' });
const goal = record('goal', { id: 'goal', skillId: skill.id, startDate: '2027-03-10', targetDate: '2027-06-01' });
const rated = (stars: number, ratedAt: string, second = 0) =>
  record('skillRating', { stars, ratedAt, updatedAt: at(second) });
const on = (day: string, ...records: SyncRecord[]) =>
  goalStandings(createRecordSet(skill, goal, ...records), 'sam', day)[0]!;

test('a linked goal runs from its current level to its target, and no further either way', () => {
  expect(on('2027-04-01').progress).toBe(0);
  expect([1, 2, 3, 4, 5].map((stars) => on('2027-04-01', rated(stars, '2027-03-20')).progress)).toEqual([
    0, 0, 0.5, 1, 1,
  ]);
});

test('without its skill a goal goes by its steps, and no steps is 0%', () => {
  const gone = deletionOf(skill, at(1));
  expect(on('2027-04-01', gone)).toMatchObject({ progress: 0, status: 'active' });
  expect(on('2027-04-01', gone, record('actionStep'), record('actionStep', { done: true })).progress).toBe(0.5);
  expect(on('2027-07-01', gone, record('actionStep', { done: true })).status).toBe('achieved');
});

test('a goal is overdue after its target date, unless it was abandoned', () => {
  expect(['2027-06-01', '2027-06-02'].map((day) => on(day).status)).toEqual(['active', 'overdue']);
  expect(on('2027-06-02', { ...goal, status: 'abandoned' }).status).toBe('abandoned');
});

test('a day that ended at the target keeps the goal achieved through a later dip', () => {
  const dip = [rated(4, '2027-04-01'), rated(3, '2027-05-01')];
  expect(on('2027-03-31', ...dip)).toMatchObject({ status: 'active', progress: 0 });
  expect(on('2027-07-01', ...dip)).toMatchObject({ status: 'achieved', achievedOn: '2027-04-01', progress: 0.5 });
});

test('a rating corrected the same day, or lost before the start, achieves nothing', () => {
  expect(on('2027-07-01', rated(4, '2027-04-01', 1), rated(3, '2027-04-01', 2)).status).toBe('overdue');
  expect(on('2027-07-01', rated(4, '2027-01-01'), rated(2, '2027-03-10')).status).toBe('overdue');
});
