import { expect, test } from 'vitest';
import { record } from '@cleatbook/test/support/records';
import { createTrainingArgs } from '@cleatbook/test/support/training';
import type { SyncRecord } from '../records/registry';
import { getReviewMention, getSkillTimeline } from './skill-timeline';

function listKinds(...records: SyncRecord[]) {
  const [recordSet] = createTrainingArgs(records);
  return getSkillTimeline(recordSet, 'sam', recordSet.get('skill', 'turns')!).map(({ kind }) => kind);
}

function getPassages(fields: object) {
  const [recordSet] = createTrainingArgs([record('gameReview', { id: 'review', ...fields })]);
  return getReviewMention(recordSet.get('gameReview', 'review')!, recordSet.get('skill', 'turns')!).passages;
}

test('everything about the skill is listed newest first', () => {
  const kinds = listKinds(
    record('skillRating', { skillId: 'turns', ratedAt: '2027-01-01' }),
    record('evaluation', { id: 'evaluation', date: '2027-02-01' }),
    record('evaluationMark', { skillId: 'turns' }),
    record('note', { skillIds: ['turns'], date: '2027-03-01' }),
    record('gameReview', { skillIds: ['turns'], date: '2027-01-15' }),
  );
  expect(kinds).toEqual(['note', 'mark', 'review', 'rating']);
});

test('a sibling’s records are left out', () => {
  const kinds = listKinds(
    record('athlete', { id: 'mia' }),
    record('evaluation', { id: 'evaluation', athleteId: 'mia' }),
    record('evaluationMark', { skillId: 'turns' }),
    record('note', { skillIds: ['turns'], athleteId: 'mia' }),
  );
  expect(kinds).toEqual([]);
});

test('a review that names the skill is listed', () => {
  expect(listKinds(record('gameReview', { strengths: 'Sharp TURNS.' }))).toEqual(['review']);
});

test('the skill’s name inside another word is no mention', () => {
  expect(listKinds(record('gameReview', { strengths: 'Returns quickly' }))).toEqual([]);
});

test('a review is quoted where it names the skill', () => {
  const passages = getPassages({ improve: 'Talk more', coachFeedback: 'Tighter turns' });
  expect(passages).toEqual([{ caption: 'Coach feedback', text: 'Tighter turns' }]);
});

test('a review that only marks the skill is quoted by its areas to improve', () => {
  expect(getPassages({ skillIds: ['turns'], improve: 'Get away faster' })).toMatchObject([{ text: 'Get away faster' }]);
});
