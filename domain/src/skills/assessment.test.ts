import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { getAssessmentSets, getFindings } from './assessment';
import { CATALOGUE, KEEPER_SKILL_IDS } from './catalogue';
import { SKILL_CATEGORIES } from './records';

const skills = CATALOGUE.map((skill) => record('skill', skill));

function getSkills(setName: string, athleteFields: object = {}) {
  const recordSet = createRecordSet(...skills, record('athlete', athleteFields));
  const sets = getAssessmentSets(recordSet, recordSet.get('athlete', 'sam')!, '2027-01-09');
  return sets.find(({ name }) => name === setName)?.skills ?? [];
}

function getFindingStars(...stars: number[]) {
  const starter = getSkills('Starter');
  const { strengths, toWorkOn } = getFindings(stars.map((value, index) => ({ skill: starter[index]!, stars: value })));
  return { strengths: strengths.map((rated) => rated.stars), toWorkOn: toWorkOn.map((rated) => rated.stars) };
}

test('the starter has one skill of each category', () => {
  expect(getSkills('Starter').map(({ category }) => category)).toEqual(SKILL_CATEGORIES);
});

test.each([11, null])('a child born in 2016 with birth month %s is assessed on no heading', (birthMonth) => {
  const categories = getSkills('All skills', { birthYear: 2016, birthMonth }).map(({ category }) => category);
  expect(categories).toHaveLength(42);
  expect(categories).not.toContain('Heading');
});

test('the starter still has eight skills without heading', () => {
  expect(getSkills('Starter', { birthYear: 2016 }).filter(({ category }) => category !== 'Heading')).toHaveLength(8);
});

test('a keeper’s starter is about goalkeeping', () => {
  const ids = getSkills('Starter', { position: 'Goalkeeper' }).map(({ id }) => id);
  expect(ids).toHaveLength(8);
  expect(ids.filter((id) => !KEEPER_SKILL_IDS.has(id))).toEqual(['first-touch']);
});

test('only a keeper is offered the goalkeeping set', () => {
  expect(getSkills('Goalkeeping', { position: 'GK' })).toHaveLength(10);
  expect(getSkills('Goalkeeping')).toEqual([]);
});

test('a skill at five stars is never one to work on', () => {
  expect(getFindingStars(4, 5, 5, 5, 5)).toEqual({ toWorkOn: [4], strengths: [5, 5, 5] });
});

test('a one-star skill is never a strength', () => {
  expect(getFindingStars(1, 1, 1, 1, 1)).toEqual({ toWorkOn: [1, 1], strengths: [] });
});

test('a two-star skill is a strength only above every skill to work on', () => {
  expect(getFindingStars(1, 1, 1, 2).strengths).toEqual([2]);
  expect(getFindingStars(1, 2, 2, 2).strengths).toEqual([]);
});
