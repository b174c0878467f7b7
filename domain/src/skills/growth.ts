import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { type Day, toDay } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { categoryLevels, mean, ratingHistory, starsOn } from './levels';
import type { SkillCategory } from './records';

const GAINS_SHOWN = 4;

export interface SkillGrowth {
  skill: ActiveRecord<'skill'>;
  before: number;
  now: number;
}

export interface CategoryGrowth {
  category: SkillCategory;
  /** How many skills had a level at both times. The averages are of those alone, so a first rating moves neither. */
  compared: number;
  before: number | undefined;
  now: number | undefined;
}

export interface Growth {
  since: Day;
  categories: CategoryGrowth[];
  /** Biggest first. */
  gains: SkillGrowth[];
}

export function growthOver(recordSet: RecordSet, athleteId: string, today: Day, months: number): Growth {
  const since = toDay(subMonths(parseISO(today), months));
  const pairs = categoryLevels(recordSet, athleteId).map(({ category, skills }) => ({
    category,
    skills: skills.flatMap(({ skill, stars: now }): SkillGrowth[] => {
      const before = starsOn(ratingHistory(recordSet, athleteId, skill.id), since);
      return before && now ? [{ skill, before, now }] : [];
    }),
  }));
  const categories = pairs.map(({ category, skills }) => ({
    category,
    compared: skills.length,
    before: mean(skills.map(({ before }) => before)),
    now: mean(skills.map(({ now }) => now)),
  }));
  const gains = pairs
    .flatMap(({ skills }) => skills.filter(({ before, now }) => now > before))
    .sort((a, b) => b.now - b.before - (a.now - a.before) || b.now - a.now);
  return { since, categories, gains: gains.slice(0, GAINS_SHOWN) };
}
