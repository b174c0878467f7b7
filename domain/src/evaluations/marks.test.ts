import { describe, expect, test } from 'vitest';
import { record } from '@cleatbook/test/support/records';
import { createTrainingArgs, TODAY } from '@cleatbook/test/support/training';
import { listGoalProgress } from '../goals/progress';
import { getSkillChanges } from '../skills/changes';
import { getCategoryLevels } from '../skills/levels';
import { planHomeSession } from '../training/home-session';

const RECORDS = [
  record('skillRating', { stars: 2, ratedAt: '2027-01-10' }),
  record('skillRating', { stars: 3, ratedAt: '2027-02-10' }),
  record('goal', { skillId: 'close-control', startDate: '2027-01-10' }),
];

describe.each([1, 5])('an evaluation with marks of %i', (stars) => {
  const [before] = createTrainingArgs(RECORDS);
  const after = before.with([
    record('evaluation', { id: 'evaluation', date: '2027-03-01' }),
    record('evaluationMark', { stars }),
    record('evaluationMark', { stars, skillId: 'turns' }),
  ]);

  test('moves no level, arrow or average', () => {
    expect(getCategoryLevels(after, 'sam')).toEqual(getCategoryLevels(before, 'sam'));
  });

  test('moves no change over time', () => {
    const range = { from: '2027-01-01', to: TODAY };
    expect(getSkillChanges(after, 'sam', range)).toMatchObject([{ before: 2, after: 3, change: 1 }]);
  });

  test('moves no goal', () => {
    expect(listGoalProgress(after, 'sam', TODAY)).toMatchObject([{ value: 3, status: 'active' }]);
  });
});

test('only an evaluation’s low marks reach the home session', () => {
  const records = [
    record('evaluation', { id: 'evaluation' }),
    record('evaluationMark', { skillId: 'turns', stars: 2 }),
    record('evaluationMark', { skillId: 'juggling', stars: 5 }),
  ];
  const focuses = planHomeSession(...createTrainingArgs(records)).flatMap((step) =>
    step.kind === 'drill' && step.focus?.source === 'coach' ? step.focus : [],
  );
  expect(focuses).toEqual([{ source: 'coach', skillId: 'turns', coachName: 'Coach Rivera' }]);
});
