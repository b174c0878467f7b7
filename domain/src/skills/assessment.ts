import { canSuggestHeading } from '../athletes/age';
import { isKeeper } from '../athletes/position';
import type { Day } from '../days';
import { groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { KEEPER_SKILL_IDS } from './catalogue';
import type { SkillCategory } from './records';
import { MAX_STARS } from './star-meanings';
import { getVisibleSkills } from './visibility';

type Athlete = ActiveRecord<'athlete'>;
type Skill = ActiveRecord<'skill'>;

const STARTER_SIZE = 8;
/** One skill of each category, and a spare for when one is left out. */
const FIELD_STARTER_IDS = [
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
const KEEPER_STARTER_IDS = [
  'keeper-handling',
  'keeper-shot-stopping',
  'keeper-positioning',
  'keeper-1v1',
  'keeper-throwing',
  'first-touch',
  'keeper-footwork',
  'keeper-organizing',
  'keeper-kicking',
];

const MAX_STRENGTH_COUNT = 3;
const MAX_TO_WORK_ON_COUNT = 2;
const MIN_STRENGTH_STARS = 3;

/** Returns the skills that the app may propose to rate or practice: the visible ones, with no heading through U11. */
export function getSuggestibleSkills(recordSet: RecordSet, athlete: Athlete, day: Day): Skill[] {
  const skills = getVisibleSkills(recordSet, athlete.id);
  return canSuggestHeading(athlete, day) ? skills : skills.filter(({ category }) => category !== 'Heading');
}

export interface AssessmentSet {
  name: 'Starter' | 'All skills' | 'Goalkeeping' | SkillCategory;
  skills: Skill[];
}

/** Returns the sets of skills that can be assessed, the starter first. None is empty. */
export function getAssessmentSets(recordSet: RecordSet, athlete: Athlete, day: Day): AssessmentSet[] {
  const skills = getSuggestibleSkills(recordSet, athlete, day);
  // A phone that has not synced since its upgrade lacks the keeper skills, so the field skills fill the starter.
  const starterIds = new Set(isKeeper(athlete) ? [...KEEPER_STARTER_IDS, ...FIELD_STARTER_IDS] : FIELD_STARTER_IDS);
  const starter = [...starterIds].flatMap((id) => skills.find((skill) => skill.id === id) ?? []);
  const sets: AssessmentSet[] = [
    { name: 'Starter', skills: starter.slice(0, STARTER_SIZE) },
    { name: 'All skills', skills },
    { name: 'Goalkeeping', skills: isKeeper(athlete) ? skills.filter(({ id }) => KEEPER_SKILL_IDS.has(id)) : [] },
    ...[...groupBy(skills, ({ category }) => category)].map(([name, group]) => ({ name, skills: group })),
  ];
  return sets.filter((set) => set.skills.length > 0);
}

export interface RatedSkill {
  skill: Skill;
  stars: number;
}

export interface Findings {
  strengths: RatedSkill[];
  toWorkOn: RatedSkill[];
}

/**
 * The skills to work on are the lowest that can still rise. A strength is one of the highest of the rest, with at least
 * three stars or more stars than every skill to work on.
 */
export function getFindings(ratedSkills: readonly RatedSkill[]): Findings {
  const toWorkOn = ratedSkills
    .filter(({ stars }) => stars < MAX_STARS)
    .sort((a, b) => a.stars - b.stars)
    .slice(0, MAX_TO_WORK_ON_COUNT);
  const minStars = Math.min(MIN_STRENGTH_STARS, (toWorkOn.at(-1)?.stars ?? 0) + 1);
  const strengths = ratedSkills
    .filter((rated) => rated.stars >= minStars && !toWorkOn.includes(rated))
    .sort((a, b) => b.stars - a.stars)
    .slice(0, MAX_STRENGTH_COUNT);
  return { strengths, toWorkOn };
}
