import type { ActiveRecord } from '../records/registry';
import type { CategoryLevel } from './levels';
import type { SkillCategory } from './records';

type Skill = ActiveRecord<'skill'>;

/** US Soccer and the FA advise against heading up to this age. */
export const NO_HEADING_AGE = 10;

const STARTER_SIZE = 8;
/** One skill of each category, and a spare that takes Heading's place. */
const STARTER = [
  'first-touch',
  'short-passing',
  'finishing',
  'close-control',
  '1v1-defending',
  'heading-technique',
  'stamina',
  'communication',
  'sportsmanship',
];

export interface Assessments {
  starter: Skill[];
  categories: { category: SkillCategory; skills: Skill[] }[];
  all: Skill[];
  skipsHeading: boolean;
}

export function assessmentsFor(levels: readonly CategoryLevel[], age: number): Assessments {
  const skipsHeading = age <= NO_HEADING_AGE;
  const categories = levels
    .filter(({ category }) => !(skipsHeading && category === 'Heading'))
    .map(({ category, skills }) => ({ category, skills: skills.map(({ skill }) => skill) }));
  const all = categories.flatMap(({ skills }) => skills);
  const starter = STARTER.flatMap((id) => all.find((skill) => skill.id === id) ?? []).slice(0, STARTER_SIZE);
  return { starter, categories, all, skipsHeading };
}

export interface Assessed {
  skill: Skill;
  stars: number;
}

export interface Findings {
  strengths: Assessed[];
  toWorkOn: Assessed[];
}

/** The two lowest that can still rise, and the three highest of the rest. */
export function findingsOf(assessed: readonly Assessed[]): Findings {
  const toWorkOn = assessed
    .filter(({ stars }) => stars < 5)
    .sort((a, b) => a.stars - b.stars)
    .slice(0, 2);
  const strengths = assessed
    .filter((one) => !toWorkOn.includes(one))
    .sort((a, b) => b.stars - a.stars)
    .slice(0, 3);
  return { strengths, toWorkOn };
}
