import { getAge } from '../athletes/age';
import { type Day, shiftDay, weekDays, weekStart } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listOverlappingOccurrences, type Occurrence } from '../schedule/occurrences';
import { isExcused } from '../time-off/attendance';
import { findEventLog, findLogEvent, getEventMinutes, getLogType, listDayLogs, type Log } from '../today/logging';

const MIN_REST_DAY_COUNT = 2;

export interface WeekLoad {
  /** Workouts and reviewed games up to today. */
  doneMinutes: number;
  /** Events with no workout, review, absence or time off, and logs that are dated after today. */
  plannedMinutes: number;
  /** Done and planned together, unrounded. */
  hours: number;
  /** The days with nothing done or planned. */
  restDays: Day[];
}

/** A review with unknown minutes counts at its event's length. Without an event, its minutes stay unknown. */
export function getLogMinutes(recordSet: RecordSet, log: Log): number | undefined {
  if (log.recordType === 'workout') return log.durationMin;
  if (log.minutesPlayed != null) return log.minutesPlayed;
  const event = findLogEvent(recordSet, log);
  return event && getEventMinutes(event);
}

export function sumLogMinutes(recordSet: RecordSet, logs: readonly Log[]): number {
  return logs.reduce((total, log) => total + (getLogMinutes(recordSet, log) ?? 0), 0);
}

/** An all-day event counts on each of its days, and any other on the day that it starts. */
function isCountedOn(event: Occurrence, day: Day): boolean {
  return event.allDay ? event.day <= day && day <= event.lastDay : event.day === day;
}

/** Returns the load of the whole week of `today`. An event that has its workout or review counts as that alone. */
export function getWeekLoad(recordSet: RecordSet, athleteId: string, today: Day): WeekLoad {
  const monday = weekStart(today);
  const unloggedEvents = listOverlappingOccurrences(recordSet, athleteId, monday, shiftDay(monday, 6), today).filter(
    (event) => getLogType(event) && !findEventLog(recordSet, event),
  );
  let doneMinutes = 0;
  let plannedMinutes = 0;
  const restDays: Day[] = [];
  for (const day of weekDays(today)) {
    const events = unloggedEvents.filter((event) => isCountedOn(event, day) && !isExcused(recordSet, event, day));
    const logs = listDayLogs(recordSet, athleteId, day).filter((log) => getLogMinutes(recordSet, log) !== 0);
    plannedMinutes += events.reduce((total, event) => total + getEventMinutes(event), 0);
    if (day > today) plannedMinutes += sumLogMinutes(recordSet, logs);
    else doneMinutes += sumLogMinutes(recordSet, logs);
    if (events.length + logs.length === 0) restDays.push(day);
  }
  return { doneMinutes, plannedMinutes, hours: (doneMinutes + plannedMinutes) / 60, restDays };
}

/** Returns one line of guidance, only for a week that goes past it. */
export function getLoadNote(load: WeekLoad, athlete: ActiveRecord<'athlete'>, today: Day): string | undefined {
  const age = getAge(athlete, today);
  const exceededLimits = [
    {
      isExceeded: load.hours > age,
      fact: `more than ${age} hours`,
      guidance: 'no more hours a week than a player’s age',
    },
    {
      isExceeded: load.restDays.length < MIN_REST_DAY_COUNT,
      fact: 'fewer than two rest days',
      guidance: 'two days off a week',
    },
  ].filter(({ isExceeded }) => isExceeded);
  if (exceededLimits.length === 0) return undefined;
  const facts = exceededLimits.map(({ fact }) => fact).join(' and ');
  const guidance = exceededLimits.map((limit) => limit.guidance).join(' and ');
  return `This week has ${facts}. The National Athletic Trainers’ Association suggests ${guidance}.`;
}
