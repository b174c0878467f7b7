import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { assessmentsFor, findingsOf } from './assessment';
import { CATALOGUE } from './catalogue';
import { categoryLevels } from './levels';
import { SKILL_CATEGORIES } from './records';

const levels = categoryLevels(createRecordSet(...CATALOGUE.map((skill) => record('skill', skill))), 'sam');
const starter = (age: number) => assessmentsFor(levels, age).starter;

test('the starter has one skill of each category, and still eight without Heading', () => {
  expect(starter(11).map(({ category }) => category)).toEqual(SKILL_CATEGORIES);
  expect(starter(10).filter(({ category }) => category !== 'Heading')).toHaveLength(8);
});

test('a skill at five stars is never one to work on', () => {
  const { strengths, toWorkOn } = findingsOf(starter(11).map((skill, index) => ({ skill, stars: index ? 5 : 4 })));
  expect(toWorkOn.map(({ stars }) => stars)).toEqual([4]);
  expect(strengths.map(({ stars }) => stars)).toEqual([5, 5, 5]);
});
