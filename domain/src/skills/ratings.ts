import type { Day } from '../days';
import { compareText, groupBy, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { LAST_DAY } from '../schedule/occurrence';
import { getFieldTimestamp } from '../sync/stamps';

export type Rating = ActiveRecord<'skillRating'>;

/** Returns the timestamp that orders `rating` among those of its day. An edit of its stars or notes leaves that alone. */
function getOrderTimestamp(rating: Rating): string {
  return rating.createdAt ?? getFieldTimestamp(rating, 'ratedAt');
}

function compareNewestFirst(a: Rating, b: Rating): number {
  if (a.ratedAt !== b.ratedAt) return a.ratedAt > b.ratedAt ? -1 : 1;
  return compareText(getOrderTimestamp(b), getOrderTimestamp(a)) || compareText(b.id, a.id);
}

const groupByAthlete = memoize((ratings: readonly Rating[]) => groupBy(ratings, (rating) => rating.athleteId));
const sortNewestFirst = memoize((ratings: readonly Rating[]) => [...ratings].sort(compareNewestFirst));

const NO_RATINGS: readonly Rating[] = [];

function selectHistory(skillRatings: readonly Rating[], athleteId: string): readonly Rating[] {
  return sortNewestFirst(groupByAthlete(skillRatings).get(athleteId) ?? NO_RATINGS);
}

/** Returns an athlete's ratings of one skill, newest first. */
export function getRatingHistory(recordSet: RecordSet, athleteId: string, skillId: string): readonly Rating[] {
  return selectHistory(recordSet.listBy('skillRating', 'skillId', skillId), athleteId);
}

/** Like `getRatingHistory`, but it may omit the ratings before the one that set the level on `from`. */
export function getRecentRatings(
  recordSet: RecordSet,
  athleteId: string,
  skillId: string,
  from: Day,
): readonly Rating[] {
  return selectHistory(
    recordSet.listRecentBy('skillRating', 'skillId', skillId, { ownerId: athleteId, from }),
    athleteId,
  );
}

export function hasRatings(recordSet: RecordSet, athleteId: string, skillId: string): boolean {
  return getRecentRatings(recordSet, athleteId, skillId, LAST_DAY).length > 0;
}

/** Returns the level at the end of `day`. */
export function getStarsOnDay(history: readonly Rating[], day: Day): number | undefined {
  return history.find((rating) => rating.ratedAt <= day)?.stars;
}

/** Returns the last rating of each rated day, oldest first. */
export const getDailyRatings = memoize((history: readonly Rating[]): readonly Rating[] =>
  history.filter((rating, index) => rating.ratedAt !== history[index - 1]?.ratedAt).reverse(),
);

/** Returns the `createdAt` of a new rating. It follows the others of `day`, even those from a clock that runs ahead. */
export function getNextOrderTimestamp(history: readonly Rating[], day: Day, nowMs: number): string {
  const latest = history.find((rating) => rating.ratedAt === day);
  const minMs = latest ? Date.parse(getOrderTimestamp(latest)) + 1 : 0;
  return new Date(Math.max(nowMs, minMs)).toISOString();
}

/**
 * Returns the latest rating less the one before it. A drop within one day is a correction and not a decline, so it is
 * measured from the level before that day, if there was one.
 */
export function getLatestChange(history: readonly Rating[]): number {
  const [latest, previous] = history;
  if (!latest || !previous) return 0;
  if (latest.stars > previous.stars) return latest.stars - previous.stars;
  const baseline = history.find((rating) => rating.ratedAt < latest.ratedAt) ?? previous;
  return latest.stars - baseline.stars;
}
