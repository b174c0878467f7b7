import { roster } from '../athletes/roster';
import { type Day, shiftDay, weekDays } from '../days';
import type { RecordSet } from '../records/record-set';
import { generateFutureRanges } from '../schedule/future-ranges';
import { earlierFirst, listOverlappingOccurrences, type Occurrence } from '../schedule/occurrences';
import type { WallTime } from '../schedule/wall-time';
import { getExcuseLabel, isExcused } from '../time-off/attendance';
import { findEventLog, getLogType, type Log, type LogType } from './logging';
import { findOverlap, type Overlap } from './overlaps';

/** For how many days after an event its log is still offered. */
const OFFER_DAYS = 7;
const SEARCH_GROWTH_RATE = 3;

export interface AgendaItem {
  event: Occurrence;
  overlap?: Overlap;
  log: Log | undefined;
  /** "Time off", "Didn’t go" or "Not going". A logged event has none. */
  excuse: string | undefined;
  /** What the event can be recorded as, once it has begun and until it has been. An excused event has none. */
  offer: LogType | undefined;
}

/** An event that lasts several days, such as a tournament, is on each of them. */
export function isOn(event: Occurrence, day: Day): boolean {
  return event.day <= day && day <= event.lastDay;
}

function listFamilyEvents(recordSet: RecordSet, from: Day, to: Day, now: WallTime): Occurrence[] {
  return roster(recordSet)
    .flatMap(({ id }) => listOverlappingOccurrences(recordSet, id, from, to, now.slice(0, 10)))
    .sort(earlierFirst);
}

/** The state of `event` on `day`, which is one of its days, without its overlap. */
export function createAgendaItem(recordSet: RecordSet, event: Occurrence, now: WallTime, day = event.day): AgendaItem {
  const log = findEventLog(recordSet, event);
  const excuse = log ? undefined : getExcuseLabel(recordSet, event, now, day);
  return { event, log, excuse, offer: log || excuse || event.start > now ? undefined : getLogType(event) };
}

function createDayItems(recordSet: RecordSet, events: readonly Occurrence[], day: Day, now: WallTime): AgendaItem[] {
  const dayEvents = events.filter((event) => isOn(event, day));
  const attendedEvents = dayEvents.filter((event) => !isExcused(recordSet, event, day));
  return dayEvents.map((event) => {
    const item = createAgendaItem(recordSet, event, now, day);
    return item.excuse ? item : { ...item, overlap: findOverlap(recordSet, event, attendedEvents) };
  });
}

/** Returns the whole family's events of today, in order. */
export function getTodayItems(recordSet: RecordSet, now: WallTime): AgendaItem[] {
  const today = now.slice(0, 10);
  return createDayItems(recordSet, listFamilyEvents(recordSet, today, today, now), today, now);
}

/** Returns the whole family's events for each day of the week that starts on `monday`. */
export function getWeekItems(recordSet: RecordSet, monday: Day, now: WallTime): { day: Day; items: AgendaItem[] }[] {
  const events = listFamilyEvents(recordSet, monday, shiftDay(monday, 6), now);
  return weekDays(monday).map((day) => ({ day, items: createDayItems(recordSet, events, day, now) }));
}

/** Returns the events of the first day after today on which an event of one of `athletes` starts. */
export function getNextDayItems(recordSet: RecordSet, now: WallTime, athletes = roster(recordSet)): AgendaItem[] {
  for (const { from, to } of generateFutureRanges(shiftDay(now.slice(0, 10), 1), SEARCH_GROWTH_RATE)) {
    const events = listFamilyEvents(recordSet, from, to, now).filter(({ day }) => day >= from);
    const firstEvent = events.find(({ athleteId }) => athletes.some(({ id }) => id === athleteId));
    if (firstEvent) return createDayItems(recordSet, events, firstEvent.day, now);
  }
  return [];
}

/** Returns the events of earlier days that still wait for a workout or a review, newest first. */
export function getUnloggedItems(recordSet: RecordSet, now: WallTime): AgendaItem[] {
  const today = now.slice(0, 10);
  return listFamilyEvents(recordSet, shiftDay(today, -OFFER_DAYS), shiftDay(today, -1), now)
    .filter(({ lastDay }) => lastDay < today)
    .map((event) => createAgendaItem(recordSet, event, now))
    .filter(({ offer }) => offer)
    .reverse();
}
