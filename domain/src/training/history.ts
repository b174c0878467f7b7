import { type Day, shiftDay, weekStart } from '../days';
import { compareText, getOrCreate, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getSuggestibleSkills } from '../skills/assessment';
import { getRecentRatings } from '../skills/ratings';

type Workout = ActiveRecord<'workout'>;

const PRACTICE_DAYS_BEFORE_RATING = 4;
const PRACTICE_WINDOW_DAYS = 90;

const filterHomeWorkouts = memoize((workouts: readonly Workout[]) => workouts.filter((workout) => workout.drillIds));

/** Returns the home sessions and single drills from `from` to `to`, oldest first. */
export function listHomeWorkouts(recordSet: RecordSet, athleteId: string, from: Day, to: Day): Workout[] {
  return filterHomeWorkouts(recordSet.listRecent('workout', athleteId, from))
    .filter(({ date }) => date >= from && date <= to)
    .sort((a, b) => compareText(a.date, b.date));
}

/** Returns the home sessions of the week of `today`, up to that day. A single drill is not a session. */
export function listWeekSessions(recordSet: RecordSet, athleteId: string, today: Day): Workout[] {
  return listHomeWorkouts(recordSet, athleteId, weekStart(today), today).filter((workout) => !workout.isSingleDrill);
}

export interface SkillToRate {
  skill: ActiveRecord<'skill'>;
  /** The days on which it was practiced at home since its last rating. */
  sessionCount: number;
  isRated: boolean;
}

/** Returns the skills that were practiced enough to be rated again, the most practiced first. */
export function listSkillsToRate(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, today: Day): SkillToRate[] {
  const workouts = listHomeWorkouts(recordSet, athlete.id, shiftDay(today, -PRACTICE_WINDOW_DAYS), today);
  if (workouts.length < PRACTICE_DAYS_BEFORE_RATING) return [];
  const daysBySkill = new Map<string, Set<Day>>();
  for (const { skillIds, date } of workouts) {
    for (const skillId of skillIds ?? []) getOrCreate(daysBySkill, skillId, () => new Set()).add(date);
  }
  return getSuggestibleSkills(recordSet, athlete, today)
    .filter(({ id }) => daysBySkill.has(id))
    .map((skill) => {
      const ratedOn = getRecentRatings(recordSet, athlete.id, skill.id, today)[0]?.ratedAt;
      const days = [...(daysBySkill.get(skill.id) ?? [])].filter((day) => !ratedOn || day > ratedOn);
      return { skill, sessionCount: days.length, isRated: !!ratedOn };
    })
    .filter(({ sessionCount }) => sessionCount >= PRACTICE_DAYS_BEFORE_RATING)
    .sort((a, b) => b.sessionCount - a.sessionCount);
}
