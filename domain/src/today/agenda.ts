import { roster, shortName } from '../athletes/roster';
import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { earlierFirst, LAST_DAY, type Occurrence, occurrencesBetween } from '../schedule/occurrences';
import type { WallTime } from '../schedule/wall-time';
import { type Log, matchLogsToEvents, type LogType, getLogType } from './logging';

/** For how many days after an event its log is still offered. */
const OFFER_DAYS: Record<LogType, number> = { gameReview: 7, workout: 1 };

export interface AgendaItem {
  event: Occurrence;
  /** The siblings who are busy at the same time, and the titles of the athlete's own events that are. */
  overlaps: string[];
  log: Log | undefined;
  /** What the event can be recorded as, once it has begun and until it has been. */
  offer: LogType | undefined;
}

function doOverlap(a: Occurrence, b: Occurrence): boolean {
  const takeTime = [a, b].every(({ allDay, cancelled, type }) => !allDay && !cancelled && type !== 'rest');
  return a !== b && takeTime && (a.start === b.start || (a.start < b.end && b.start < a.end));
}

/** An event that began earlier, such as a tournament, is on each of its days. */
export function isOn({ day: firstDay, end, allDay }: Occurrence, day: Day): boolean {
  return firstDay === day || (firstDay < day && end > (allDay ? day : `${day}T00:00`));
}

function listFamilyEvents(recordSet: RecordSet, from: Day, to: Day, today: Day): Occurrence[] {
  return roster(recordSet)
    .flatMap(({ id }) => occurrencesBetween(recordSet, id, from, to, today))
    .sort(earlierFirst);
}

function listRecentEvents(recordSet: RecordSet, today: Day): Occurrence[] {
  return listFamilyEvents(recordSet, shiftDay(today, -OFFER_DAYS.gameReview), today, today);
}

function createItems(recordSet: RecordSet, events: readonly Occurrence[], now: WallTime): AgendaItem[] {
  const logs = matchLogsToEvents(recordSet, events);
  return events.map((event) => {
    const log = logs.get(event.id);
    const overlaps = events
      .filter((other) => doOverlap(event, other))
      .map((other) => (other.athleteId === event.athleteId ? other.title : shortName(recordSet, other.athleteId)));
    const offer = log || event.start > now ? undefined : getLogType(event);
    return { event, overlaps: [...new Set(overlaps)], log, offer };
  });
}

/** Returns the whole family's events of today, in order. */
export function getTodayItems(recordSet: RecordSet, now: WallTime): AgendaItem[] {
  const today = now.slice(0, 10);
  const events = listRecentEvents(recordSet, today).filter((event) => isOn(event, today));
  return createItems(recordSet, events, now);
}

/** Returns the events of the first day after today that has any. */
export function getNextDayItems(recordSet: RecordSet, now: WallTime): AgendaItem[] {
  const today = now.slice(0, 10);
  const tomorrow = shiftDay(today, 1);
  // The coming week nearly always has the answer, and is far less work than the whole future.
  const comingWeek = listFamilyEvents(recordSet, tomorrow, shiftDay(today, 7), today);
  const future = comingWeek.length > 0 ? comingWeek : listFamilyEvents(recordSet, tomorrow, LAST_DAY, today);
  const events = future.filter(({ day }) => day === future[0]?.day);
  return createItems(recordSet, events, now);
}

/** Returns the events of earlier days that still wait for a workout or a review, newest first. */
export function getUnloggedItems(recordSet: RecordSet, now: WallTime): AgendaItem[] {
  const today = now.slice(0, 10);
  const events = listRecentEvents(recordSet, today).filter((event) => {
    const recordType = getLogType(event);
    return recordType && !isOn(event, today) && event.day >= shiftDay(today, -OFFER_DAYS[recordType]);
  });
  return createItems(recordSet, events, now)
    .filter(({ offer }) => offer)
    .map((item) => ({ ...item, overlaps: [] }))
    .reverse();
}
