import type { Day } from '../days';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import { findOccurrence, type Occurrence, occurrencesBetween } from '../schedule/occurrences';
import { findEventLog, findLogEvent } from '../today/logging';
import { formatOpponent } from './results';
import { listReviews } from './seasons';

type Review = ActiveRecord<'gameReview'>;

/** One game, whether it is scheduled, reviewed, scored from the sideline or any mix of these. */
export interface Game extends Pick<Review, 'athleteId' | 'date' | 'opponent' | 'homeAway' | 'teamId'> {
  /** The id that its review has or will have. A video's or a log's `gameId` holds it. */
  id: string;
  /** "vs Millford", or the event's title if the opponent is unknown. */
  title: string;
  review?: Review;
  event?: Occurrence;
}

function createReviewedGame(review: Review, event: Occurrence | undefined): Game {
  const { id, athleteId, date, opponent, homeAway, teamId } = review;
  const title = opponent || !event ? formatOpponent(review) : event.title;
  return { id, athleteId, date, opponent, homeAway, teamId, title, review, event };
}

export function getScheduledGame(recordSet: RecordSet, event: Occurrence): Game {
  const log = findEventLog(recordSet, event);
  if (log?.recordType === 'gameReview') return createReviewedGame(log, event);
  const { id, athleteId, day, opponent, homeAway, teamId } = event;
  const title = opponent ? formatOpponent(event) : event.title;
  return { id, athleteId, date: day, opponent, homeAway, teamId, title, event };
}

/** Finds a game by the id of its review or its occurrence, or by the `gameId` of its log. */
export function findGame(recordSet: RecordSet, gameId: string | null | undefined): Game | undefined {
  if (!gameId) return undefined;
  const review = recordSet.get('gameReview', gameId);
  if (review) return createReviewedGame(review, findLogEvent(recordSet, review));
  const [event] = recordSet.list('athlete').flatMap(({ id }) => findOccurrence(recordSet, id, gameId) ?? []);
  if (event) return getScheduledGame(recordSet, event);
  const [log] = recordSet.listBy('gameLog', 'gameId', gameId);
  if (!log) return undefined;
  const { athleteId, date, opponent, teamId } = log;
  return { id: gameId, athleteId, date, opponent, teamId, title: formatOpponent(log) };
}

/** The scheduled games from `from` to `to` that are not canceled, in time order. */
export function listScheduledGames(recordSet: RecordSet, athleteId: string, from: Day, to: Day): Game[] {
  return occurrencesBetween(recordSet, athleteId, from, to, to)
    .filter(({ type, cancelled }) => type === 'game' && !cancelled)
    .map((event) => getScheduledGame(recordSet, event));
}

/** The scheduled and the reviewed games from `from` to `to`, each once, in time order. */
export function listGames(recordSet: RecordSet, athleteId: string, from: Day, to: Day): Game[] {
  const games = new Map(listScheduledGames(recordSet, athleteId, from, to).map((game) => [game.id, game]));
  for (const review of listReviews(recordSet, athleteId, { from, to }))
    if (!games.has(review.id)) games.set(review.id, createReviewedGame(review, undefined));
  return [...games.values()].sort((a, b) => compareText(a.date, b.date));
}

/** What is known of `game` before anyone reviews it. It has no score, minutes or rating, so no guess reaches a coach. */
export function getReviewDefaults(game: Game): Fields<'gameReview'> {
  const { athleteId, date, opponent, homeAway, teamId, event } = game;
  return { athleteId, eventId: event?.id, date, opponent, homeAway, teamId };
}
