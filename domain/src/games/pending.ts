import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import type { Occurrence } from '../schedule/occurrences';
import type { WallTime } from '../schedule/wall-time';
import { listLogs } from '../sideline/logs';
import { isExcused } from '../time-off/attendance';
import { getEventMinutes } from '../today/logging';
import { type Game, listScheduledGames } from './games';

/** For how many days the Games tab offers a game's review. */
const OFFER_DAYS = 30;
/** A game with no time of day is taken to be over at this time. */
const ALL_DAY_END = '18:00';

export type ScheduledGame = Game & { event: Occurrence };

/** Negative once `event` has started. */
export function getMinutesUntilStart(event: Occurrence, now: WallTime): number {
  return (Date.parse(`${event.start}Z`) - Date.parse(`${now}Z`)) / 60_000;
}

/** Whether `event` is today and its time is not over. Kick off is then offered in place of Review. */
export function canKickOff(event: Occurrence, now: WallTime): boolean {
  if (!now.startsWith(event.day)) return false;
  return event.allDay
    ? now < `${event.day}T${ALL_DAY_END}`
    : -getMinutesUntilStart(event, now) < getEventMinutes(event);
}

/** The recent scheduled games, today's included, that have no review, log or excuse. In time order. */
export function listPendingGames(recordSet: RecordSet, athleteId: string, today: Day): ScheduledGame[] {
  return listScheduledGames(recordSet, athleteId, shiftDay(today, -OFFER_DAYS), today).filter(
    (game): game is ScheduledGame =>
      !game.review && !!game.event && !isExcused(recordSet, game.event) && listLogs(recordSet, game).length === 0,
  );
}
