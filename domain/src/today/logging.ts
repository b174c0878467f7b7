import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../days';
import { DURATION_LIMIT } from '../fitness/records';
import { includesName, isSameName, isSimilarName } from '../games/names';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { Fields, ActiveRecord } from '../records/registry';
import { findOccurrence, type Occurrence, occurrencesBetween } from '../schedule/occurrences';
import { getTeam } from '../teams/teams';

/** The record types that say what became of an event. One made from an event takes its id, on every phone. */
export type LogType = 'workout' | 'gameReview';
export type Log = ActiveRecord<'workout'> | ActiveRecord<'gameReview'>;

const DEFAULT_MINUTES = 60;
/** A title such as "Game" or "League match 2", which says nothing of the opponent. */
const GENERIC_GAME_TITLE = /^((home|away|league|cup|soccer|football|friendly) )*(game|match|scrimmage)( #?\d+)?$/i;

/** The athlete's workouts and reviews of one day, in the same order on every phone. */
export function listDayLogs(recordSet: RecordSet, athleteId: string, day: Day): Log[] {
  const familyLogs = [...recordSet.listBy('workout', 'date', day), ...recordSet.listBy('gameReview', 'date', day)];
  return familyLogs.filter((log) => log.athleteId === athleteId).sort((a, b) => compareText(a.id, b.id));
}

export function getLogType({ type, cancelled }: Occurrence): LogType | undefined {
  if (cancelled || !type || type === 'rest') return undefined;
  return type === 'game' ? 'gameReview' : 'workout';
}

function findLinkedLog(recordSet: RecordSet, type: LogType, eventId: string): Log | undefined {
  const linkedLogs = [...recordSet.listBy(type, 'eventId', eventId)].sort((a, b) => compareText(a.id, b.id));
  return (recordSet.get(type, eventId) ?? linkedLogs[0]) as Log | undefined;
}

/** A log whose event no longer exists, as after a calendar was replaced, counts as unlinked. */
function isUnlinked(recordSet: RecordSet, log: Log): boolean {
  if (log.isUnscheduled || (log.recordType === 'workout' && log.drillIds)) return false;
  return !findOccurrence(recordSet, log.athleteId, log.eventId ?? log.id);
}

function hasSameName(log: Log, { title, opponent }: Occurrence): boolean {
  return isSameName(log.recordType === 'workout' ? log.title : log.opponent, opponent ?? title);
}

/**
 * Whether a workout's title is part of the event's ("Practice" of "U8 Practice"), a review's opponent is a form of the
 * event's, or one of those two names no opponent.
 */
function hasCompatibleName(log: Log, { title, opponent }: Occurrence): boolean {
  if (log.recordType === 'workout') return includesName(title, log.title);
  if (!log.opponent) return true;
  if (opponent) return isSimilarName(opponent, log.opponent);
  return includesName(title, log.opponent) || GENERIC_GAME_TITLE.test(title);
}

/** Returns an unlinked log only if it is the single one that fits `event`, and fits no other event of the day. */
function findUnambiguousLog(recordSet: RecordSet, type: LogType, event: Occurrence): Log | undefined {
  const { athleteId, day } = event;
  const logs = listDayLogs(recordSet, athleteId, day).filter(
    (log) => log.recordType === type && isUnlinked(recordSet, log),
  );
  if (logs.length === 0) return undefined;
  const otherEvents = occurrencesBetween(recordSet, athleteId, day, day, day).filter(
    (other) => other.id !== event.id && getLogType(other) === type && !findLinkedLog(recordSet, type, other.id),
  );
  const hasCompatibleTeam = (log: Log, candidate: Occurrence): boolean =>
    !log.teamId || getTeam(recordSet, log, day).id === getTeam(recordSet, candidate, day).id;

  for (const hasMatchingName of [hasSameName, hasCompatibleName]) {
    const isMatch = (log: Log, candidate: Occurrence): boolean =>
      hasMatchingName(log, candidate) && hasCompatibleTeam(log, candidate);
    const [match, secondMatch] = logs.filter((log) => isMatch(log, event));
    if (match) return secondMatch || otherEvents.some((other) => isMatch(match, other)) ? undefined : match;
  }
  return undefined;
}

/** The workout or review of `event`: the one that has its id, or else a stored one that matches it beyond doubt. */
export function findEventLog(recordSet: RecordSet, event: Occurrence): Log | undefined {
  const type = getLogType(event);
  return type && (findLinkedLog(recordSet, type, event.id) ?? findUnambiguousLog(recordSet, type, event));
}

/** The inverse of `findEventLog`. */
export function findLogEvent(recordSet: RecordSet, log: Log): Occurrence | undefined {
  const { athleteId, date } = log;
  return (
    findOccurrence(recordSet, athleteId, log.eventId ?? log.id) ??
    occurrencesBetween(recordSet, athleteId, date, date, date).find((event) => findEventLog(recordSet, event) === log)
  );
}

/** An event with no times, no length or the length of a camp says nothing of the time played, and counts as an hour. */
export function getEventMinutes({ start, end, allDay }: Occurrence): number {
  const minutes = differenceInMinutes(parseISO(end), parseISO(start));
  return allDay || minutes < 1 || minutes > DURATION_LIMIT ? DEFAULT_MINUTES : minutes;
}

/** What the schedule knows of a workout. Its category and intensity stay unknown. */
export function getWorkoutDefaults(event: Occurrence): Fields<'workout'> {
  const { id: eventId, athleteId, teamId, title, day: date } = event;
  return { athleteId, eventId, teamId, title, date, durationMin: getEventMinutes(event) };
}
