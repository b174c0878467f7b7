import { type Day, shiftDay, weekDays, weekStart } from '@cleatbook/domain/days';
import { groupBy } from '@cleatbook/domain/lists';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { listCoveredSegments } from '@cleatbook/domain/schedule/covered-notes';
import { generateFutureRanges } from '@cleatbook/domain/schedule/future-ranges';
import {
  LAST_DAY,
  listOverlappingOccurrences,
  type Occurrence,
  occurrencesBetween,
} from '@cleatbook/domain/schedule/occurrences';
import { hasDatesPastHorizon } from '@cleatbook/domain/schedule/series';
import type { WallTime } from '@cleatbook/domain/schedule/wall-time';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import { isExcused } from '@cleatbook/domain/time-off/attendance';
import { isOnTimeOff } from '@cleatbook/domain/time-off/time-off';
import { findEventLog, getLogType } from '@cleatbook/domain/today/logging';

/** How many events the list shows at first, and how many more each "Show more" adds. */
export const LIST_PAGE_SIZE = 100;
const RANGE_GROWTH_RATE = 2;

export type ScheduleView =
  | { mode: 'week'; /** A Monday. */ from: Day; selectedDay?: Day }
  | { mode: 'list'; from: Day; maxCount: number; selectedDay?: undefined };

export function createWeekView(day: Day): ScheduleView {
  return { mode: 'week', from: weekStart(day) };
}

export interface Schedule {
  /** In week mode, the whole week's, whichever day is selected. */
  occurrences: Occurrence[];
  /** The list was cut at `maxCount`. */
  hasMore: boolean;
  /** Some repeats in the view are too far ahead to show. */
  lacksRepeats: boolean;
}

/** Reads ever longer ranges until it has more than `count`, so that a large calendar is never read whole. */
function listUpcoming(recordSet: RecordSet, athleteId: string, from: Day, count: number, today: Day): Occurrence[] {
  let occurrences: Occurrence[] = [];
  for (const range of generateFutureRanges(from, RANGE_GROWTH_RATE)) {
    const listRange = range.from === from ? listOverlappingOccurrences : occurrencesBetween;
    occurrences = occurrences.concat(listRange(recordSet, athleteId, range.from, range.to, today));
    if (occurrences.length > count) break;
  }
  return occurrences;
}

export function getSchedule(recordSet: RecordSet, athleteId: string, view: ScheduleView, today: Day): Schedule {
  const { from, selectedDay } = view;
  if (view.mode === 'week') {
    const to = shiftDay(from, 6);
    return {
      occurrences: listOverlappingOccurrences(recordSet, athleteId, from, to, today),
      hasMore: false,
      lacksRepeats: hasDatesPastHorizon(recordSet, athleteId, selectedDay ?? from, selectedDay ?? to, today),
    };
  }
  const occurrences = listUpcoming(recordSet, athleteId, from, view.maxCount, today);
  const hasMore = occurrences.length > view.maxCount;
  const lastDay = occurrences[view.maxCount]?.day ?? LAST_DAY;
  return {
    occurrences: occurrences.slice(0, view.maxCount),
    hasMore,
    lacksRepeats: hasDatesPastHorizon(recordSet, athleteId, from, lastDay, today),
  };
}

export function filterByDay(occurrences: readonly Occurrence[], day: Day): Occurrence[] {
  return occurrences.filter((occurrence) => occurrence.day <= day && day <= occurrence.lastDay);
}

/** The day under which a view lists `occurrence`. One that began earlier is listed on the view's first day. */
export function getListedDay({ day }: Occurrence, { from, selectedDay = from }: ScheduleView): Day {
  return day > selectedDay ? day : selectedDay;
}

export function groupByWeek(occurrences: readonly Occurrence[], view: ScheduleView): Map<Day, Occurrence[]> {
  return groupBy(occurrences, (occurrence) => weekStart(getListedDay(occurrence, view)));
}

/** `now`, rounded down to the latest start of one of `occurrences` or of the day. No row changes between two of those. */
export function roundDownToStart(occurrences: readonly Occurrence[], now: WallTime): WallTime {
  return occurrences.reduce(
    (latest, { start }) => (start > latest && start <= now ? start : latest),
    `${now.slice(0, 10)}T00:00`,
  );
}

export interface DaySummary {
  day: Day;
  /** Without the cancelled ones. */
  eventCount: number;
  /** `done` once all that the athlete went to is logged or reviewed. */
  status: 'free' | 'planned' | 'done' | 'timeOff';
}

function getDayStatus(
  recordSet: RecordSet,
  athleteId: string,
  day: Day,
  events: readonly Occurrence[],
): DaySummary['status'] {
  const unloggedEvents = events.filter((event) => !findEventLog(recordSet, event));
  const openEvents = unloggedEvents.filter((event) => !isExcused(recordSet, event, day));
  if (unloggedEvents.length < events.length && !openEvents.some(getLogType)) return 'done';
  if (isOnTimeOff(recordSet, athleteId, day)) return 'timeOff';
  return openEvents.length > 0 ? 'planned' : 'free';
}

export function summarizeWeek(
  recordSet: RecordSet,
  athleteId: string,
  monday: Day,
  occurrences: readonly Occurrence[],
): DaySummary[] {
  return weekDays(monday).map((day) => {
    const events = filterByDay(occurrences, day).filter(({ cancelled }) => !cancelled);
    return { day, eventCount: events.length, status: getDayStatus(recordSet, athleteId, day, events) };
  });
}

export function hasOtherNotes(recordSet: RecordSet, { id, athleteId }: Occurrence): boolean {
  const record = recordSet.get('event', id) ?? recordSet.get('feedEventNote', id);
  return (!!record && hasOtherVersions(record)) || listCoveredSegments(recordSet, athleteId, id).length > 0;
}
