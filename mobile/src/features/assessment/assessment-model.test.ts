import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { countImprovedSkills, createAssessment, getAssessmentSteps } from './assessment-model';

test.each([
  ['a lower rating before it', { stars: 2, ratedAt: '2027-02-01' }, 1],
  ['an equal rating before it', { stars: 3, ratedAt: '2027-02-01' }, 0],
  ['only a later rating', { stars: 2, ratedAt: '2027-04-01' }, 0],
])('the improved count of an assessment with %s', (_, otherFields, expected) => {
  const skill = record('skill', { id: 'close-control' });
  const rating = record('skillRating', { id: 'assessed', stars: 3, ratedAt: '2027-03-10' });
  const recordSet = createRecordSet(skill, rating, record('skillRating', otherFields));
  const assessment = createAssessment([skill], '2027-03-10', () => 'assessed');
  expect(countImprovedSkills(recordSet, getAssessmentSteps(recordSet, assessment))).toBe(expected);
});
