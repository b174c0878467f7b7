import { isKeeper } from '@cleatbook/domain/athletes/position';
import { shiftDay } from '@cleatbook/domain/days';
import { CATALOGUE, KEEPER_SKILL_IDS } from '@cleatbook/domain/skills/catalogue';
import { isTeenager, type SampleAthlete } from './athletes';
import type { SampleWeek } from './context';
import { Dice } from './dice';
import { createRatingNote } from './words';

/** Each skill is rated once in this many weeks. */
export const RATING_INTERVAL_WEEKS = 7;

/** Returns the skills that are rated in the week that lies `weeksAgo` weeks back. */
export function listRatedSkills(athlete: SampleAthlete, weeksAgo: number): typeof CATALOGUE {
  return CATALOGUE.filter(({ id }) => isKeeper(athlete) || !KEEPER_SKILL_IDS.has(id))
    .filter(({ category }) => isTeenager(athlete) || category !== 'Heading')
    .filter((_, index) => (index - weeksAgo) % RATING_INTERVAL_WEEKS === 0);
}

/** Each skill gains a star at its own pace, and was at most two stars below today's level. */
export function getStars(athlete: SampleAthlete, skillId: string, weeksAgo: number): number {
  const random = new Dice(`${athlete.id}/${skillId}`);
  const currentStars = random.pick(isTeenager(athlete) ? [2, 3, 3, 4, 4, 4, 5] : [2, 2, 3, 3, 3, 4]);
  const weeksPerStar = random.between(26, 52);
  const starsGained = Math.floor((weeksAgo + random.between(0, weeksPerStar - 1)) / weeksPerStar);
  return Math.min(5, Math.max(1, currentStars - Math.min(2, starsGained)));
}

export function addRatings({ add, random, athlete, monday, weeksAgo, today, authorMemberId }: SampleWeek): void {
  for (const { id: skillId } of listRatedSkills(athlete, weeksAgo)) {
    const ratedAt = shiftDay(monday, random.between(0, 6));
    if (ratedAt >= today) continue;
    const stars = getStars(athlete, skillId, weeksAgo);
    const notes = random.chance(40) ? createRatingNote(random, stars) : undefined;
    add('skillRating', ratedAt, { athleteId: athlete.id, skillId, stars, ratedAt, notes, authorMemberId });
  }
}
