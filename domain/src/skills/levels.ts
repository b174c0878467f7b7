import type { Day } from '../days';
import { memoize, compareText, groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { fieldsStamp } from '../sync/parts';
import { SKILL_CATEGORIES, type SkillCategory } from './records';

type Rating = ActiveRecord<'skillRating'>;

/** Mending a note does not make a rating the day's latest, so ties go by the stamp of its stars. */
function newestFirst(a: Rating, b: Rating): number {
  return compareText(b.ratedAt, a.ratedAt) || compareText(fieldsStamp(b), fieldsStamp(a)) || compareText(b.id, a.id);
}

const groupByAthlete = memoize((ratings: readonly Rating[]) => groupBy(ratings, (rating) => rating.athleteId));
const sortNewestFirst = memoize((ratings: readonly Rating[]) => [...ratings].sort(newestFirst));

const UNRATED: readonly Rating[] = [];

/** One skill's ratings, newest first. */
export function ratingHistory(recordSet: RecordSet, athleteId: string, skillId: string): readonly Rating[] {
  const skillRatings = recordSet.listBy('skillRating', 'skillId', skillId);
  return sortNewestFirst(groupByAthlete(skillRatings).get(athleteId) ?? UNRATED);
}

/** The level at the end of a day. */
export function starsOn(history: readonly Rating[], day: Day): number | undefined {
  return history.find((rating) => rating.ratedAt <= day)?.stars;
}

/** The rating that each rated day of a history ended with, oldest first. */
export const closingRatings = memoize((history: readonly Rating[]): readonly Rating[] =>
  history.filter((rating, index) => rating.ratedAt !== history[index - 1]?.ratedAt).reverse(),
);

export interface SkillLevel {
  skill: ActiveRecord<'skill'>;
  stars: number | undefined;
  /** The latest rating less the one before it. */
  change: number;
}

export interface CategoryLevel {
  category: SkillCategory;
  skills: SkillLevel[];
  rated: number;
  average: number | undefined;
}

const byCategory = memoize((skills: readonly ActiveRecord<'skill'>[]) =>
  groupBy(
    [...skills].sort((a, b) => a.sortOrder - b.sortOrder || compareText(a.name, b.name)),
    (skill) => skill.category,
  ),
);

export function mean(stars: readonly number[]): number | undefined {
  return stars.length ? stars.reduce((sum, value) => sum + value) / stars.length : undefined;
}

export function categoryLevels(recordSet: RecordSet, athleteId: string): readonly CategoryLevel[] {
  return SKILL_CATEGORIES.map((category) => {
    const skills = (byCategory(recordSet.list('skill')).get(category) ?? []).map((skill) => {
      const [latest, before] = ratingHistory(recordSet, athleteId, skill.id);
      return { skill, stars: latest?.stars, change: latest && before ? latest.stars - before.stars : 0 };
    });
    const stars = skills.flatMap((level) => level.stars ?? []);
    return { category, skills, rated: stars.length, average: mean(stars) };
  });
}

export function levelOf(levels: readonly CategoryLevel[], skillId: string | null | undefined): SkillLevel | undefined {
  return levels.flatMap(({ skills }) => skills).find(({ skill }) => skill.id === skillId);
}

export function formatAverage(average: number | undefined): string {
  return average === undefined ? '—' : (Math.round(average * 10) / 10).toFixed(1);
}
