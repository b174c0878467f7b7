import { groupBy } from '../lists';
import { LONG_TEXT_LIMIT } from '../records/fields';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import { getOtherVersions } from '../sync/long-text';
import { findLogEvent } from '../today/logging';
import { isSimilarName } from './names';
import { gameReview } from './records';

type Review = ActiveRecord<'gameReview'>;
type Values = Partial<Fields<'gameReview'>>;
type TextField = (typeof gameReview.longText)[number];

const NUMBER_FIELDS = [
  'teamScore',
  'oppScore',
  'teamShootoutScore',
  'oppShootoutScore',
  'minutesPlayed',
  'goals',
  'assists',
  'saves',
  'goalsConceded',
  'rating',
] as const;
const SINGLE_VALUE_FIELDS = [...NUMBER_FIELDS, 'opponent', 'homeAway', 'teamId', 'feeling'] as const;

/** An unknown opponent could be any. */
export function canBeSameOpponent(a: Pick<Values, 'opponent'>, b: Pick<Values, 'opponent'>): boolean {
  return !a.opponent || !b.opponent || isSimilarName(a.opponent, b.opponent);
}

/** Another review with the date and the opponent of `review`. One that names the opponent is preferred. */
export function findDuplicate(
  recordSet: RecordSet,
  review: Pick<Review, 'id' | 'athleteId' | 'date' | 'opponent' | 'eventId'>,
): Review | undefined {
  const candidates = recordSet
    .listBy('gameReview', 'date', review.date)
    .filter((other) => other.id !== review.id && other.athleteId === review.athleteId);
  return (
    candidates.find((other) => isSimilarName(other.opponent, review.opponent)) ??
    candidates.find((other) => canBeSameOpponent(other, review) && !(other.eventId && review.eventId))
  );
}

/** The pairs among `reviews` that may be one game, unless the schedule or the family says that they are two. */
export function listDuplicatePairs(recordSet: RecordSet, reviews: readonly Review[]): [Review, Review][] {
  const isDuplicate = (a: Review, b: Review): boolean => {
    if (a.isUnscheduled || b.isUnscheduled || !canBeSameOpponent(a, b)) return false;
    const [eventA, eventB] = [findLogEvent(recordSet, a), findLogEvent(recordSet, b)];
    return !eventA || !eventB || eventA.id === eventB.id;
  };
  return [...groupBy(reviews, ({ date }) => date).values()].flatMap((dayReviews) =>
    dayReviews.flatMap((review, index): [Review, Review][] => {
      const duplicate = dayReviews.slice(index + 1).find((other) => isDuplicate(review, other));
      return duplicate ? [[review, duplicate]] : [];
    }),
  );
}

export function hasConflictingNumbers(a: Values, b: Values): boolean {
  return NUMBER_FIELDS.some((field) => a[field] != null && b[field] != null && a[field] !== b[field]);
}

export interface ReviewMerge {
  values: Values;
  /** The texts that `values` has no room for. They are to be kept as other versions. */
  otherTexts: { field: TextField; text: string }[];
}

/** Combines `source` into `target`. Where both know a value, that of `preferred` is taken. No text is dropped. */
export function planReviewMerge(target: Review, source: Review, preferred: Review): ReviewMerge {
  const values: Values = Object.fromEntries(
    SINGLE_VALUE_FIELDS.map((field) => [field, preferred[field] ?? target[field] ?? source[field]]),
  );
  const skillIds = [...new Set([...(target.skillIds ?? []), ...(source.skillIds ?? [])])];
  if (skillIds.length > 0)
    values.skillIds = gameReview.fields.shape.skillIds.safeParse(skillIds).data ?? preferred.skillIds;

  const otherTexts: ReviewMerge['otherTexts'] = [];
  for (const field of gameReview.longText) {
    otherTexts.push(...getOtherVersions(source, field).flatMap(({ text }) => (text ? { field, text } : [])));
    const text = source[field];
    if (!text || text === target[field]) continue;
    const joinedText = [target[field], text].filter(Boolean).join('\n\n');
    if (joinedText.length <= LONG_TEXT_LIMIT) values[field] = joinedText;
    else otherTexts.push({ field, text });
  }
  return { values, otherTexts };
}
