import { groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getLatestChange, getRatingHistory } from './ratings';
import { SKILL_CATEGORIES, type SkillCategory } from './records';
import { getVisibleSkills } from './visibility';

export interface SkillLevel {
  skill: ActiveRecord<'skill'>;
  stars: number | undefined;
  /** The direction and size of the trend arrow. */
  change: number;
}

export interface CategoryLevel {
  category: SkillCategory;
  skills: SkillLevel[];
  rated: number;
  average: number | undefined;
}

export function getMean(values: readonly number[]): number | undefined {
  return values.length ? values.reduce((sum, value) => sum + value) / values.length : undefined;
}

export function getSkillLevel(recordSet: RecordSet, athleteId: string, skill: ActiveRecord<'skill'>): SkillLevel {
  const history = getRatingHistory(recordSet, athleteId, skill.id);
  return { skill, stars: history[0]?.stars, change: getLatestChange(history) };
}

/** Returns the eight categories, each with the athlete's visible skills. */
export function getCategoryLevels(recordSet: RecordSet, athleteId: string): readonly CategoryLevel[] {
  const skillsByCategory = groupBy(getVisibleSkills(recordSet, athleteId), (skill) => skill.category);
  return SKILL_CATEGORIES.map((category) => {
    const skills = (skillsByCategory.get(category) ?? []).map((skill) => getSkillLevel(recordSet, athleteId, skill));
    const stars = skills.flatMap((level) => level.stars ?? []);
    return { category, skills, rated: stars.length, average: getMean(stars) };
  });
}

export function formatAverage(average: number | undefined): string {
  return average === undefined ? '—' : (Math.round(average * 10) / 10).toFixed(1);
}
