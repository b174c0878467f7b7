import { getAge } from '../athletes/age';
import { type Day, shiftDay, weekDays, weekStart } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { occurrencesBetween } from '../schedule/occurrences';
import { isOn } from '../today/agenda';
import { matchLogsToEvents, listDayLogs, getLogType, getEventMinutes } from '../today/logging';

const FEWEST_REST_DAYS = 2;

export interface TrainingLoad {
  /** To one decimal. */
  hours: number;
  restDays: number;
  /** Said only when the week goes past the guidance. */
  note: string | undefined;
}

function noteOn(hours: number, restDays: number, age: number): string | undefined {
  const [isLong, isFull] = [hours > age, restDays < FEWEST_REST_DAYS];
  if (!isLong && !isFull) return undefined;
  const both = (long: string, full: string): string => [isLong && long, isFull && full].filter(Boolean).join(' and ');
  const fact = both(`more than ${age} hours`, 'fewer than two rest days');
  const guidance = both('no more hours a week than a player’s age', 'two days off a week');
  return `This week has ${fact}. The National Athletic Trainers’ Association suggests ${guidance}.`;
}

/** This whole week, done and planned. An event that has its workout or review counts as that alone. */
export function trainingLoad(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, today: Day): TrainingLoad {
  const monday = weekStart(today);
  const events = occurrencesBetween(recordSet, athlete.id, monday, shiftDay(monday, 6), today);
  const logs = matchLogsToEvents(recordSet, events);
  const unlogged = events.filter((event) => getLogType(event) && !logs.has(event.id));
  const sum = (numbers: readonly number[]): number => numbers.reduce((all, one) => all + one, 0);
  const daily = weekDays(today).map((day) =>
    sum([
      ...unlogged.filter((event) => (event.allDay ? isOn(event, day) : event.day === day)).map(getEventMinutes),
      ...listDayLogs(recordSet, athlete.id, day).map((log) =>
        log.recordType === 'workout' ? log.durationMin : (log.minutesPlayed ?? 0),
      ),
    ]),
  );
  const hours = Math.round(sum(daily) / 6) / 10;
  const restDays = daily.filter((minutes) => minutes === 0).length;
  return { hours, restDays, note: noteOn(hours, restDays, getAge(athlete, today)) };
}
