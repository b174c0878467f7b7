import type { z } from 'zod';
import type { Day } from '../days';
import type { FieldValues } from '../records/definition';
import { eventDetails } from './records';
import { onThisWall, timeOfDay } from './wall-time';

type EventDetails = z.infer<typeof eventDetails>;

/** What a single event or one date of a series shows. An edit changes each of these fields independently. */
export interface DateValues extends EventDetails {
  date: Day;
  startTime: string;
  endTime: string;
}

export type DateField = keyof DateValues;

export const DETAIL_FIELDS = Object.keys(eventDetails.shape) as (keyof EventDetails)[];
export const DATE_FIELDS: readonly DateField[] = [...DETAIL_FIELDS, 'date', 'startTime', 'endTime'];
export const DEFAULT_TIMES = { startTime: '17:00', endTime: '18:30' };

export function pickDetails(values: EventDetails): EventDetails {
  const details: FieldValues = {};
  for (const field of DETAIL_FIELDS) details[field] = values[field] ?? undefined;
  return { ...(details as EventDetails), allDay: !!values.allDay };
}

export function getEventValues(event: EventDetails & { start: string; end: string }): DateValues {
  const start = onThisWall(event.start);
  const times = event.allDay
    ? DEFAULT_TIMES
    : { startTime: timeOfDay(start), endTime: timeOfDay(onThisWall(event.end)) };
  return { ...pickDetails(event), ...times, date: start.slice(0, 10) };
}

export function getEventTimes({ date, allDay, startTime, endTime }: DateValues): {
  start: string;
  end: string;
  allDay: boolean;
} {
  if (allDay) return { start: `${date}T00:00`, end: `${date}T23:59`, allDay };
  return { start: `${date}T${startTime}`, end: `${date}T${endTime}`, allDay: false };
}

/** The end time that keeps an event's duration when its start moves from `previousStart` to `startTime`, within the day. */
export function moveEndTime(endTime: string, previousStart: string, startTime: string): string {
  const parseTime = (time: string): number => Date.parse(`1970-01-01T${time}Z`);
  const duration = parseTime(endTime) - parseTime(previousStart);
  if (!(duration > 0)) return endTime;
  return new Date(Math.min(parseTime(startTime) + duration, parseTime('23:59'))).toISOString().slice(11, 16);
}

/**
 * A start and an end from two different edits can be out of order. The start always stands, and the event then gets the
 * duration of `fallback`.
 */
export function fixEndTime(values: DateValues, fallback: Pick<DateValues, 'startTime' | 'endTime'>): DateValues {
  if (values.endTime > values.startTime) return values;
  const { startTime, endTime } = fallback.endTime > fallback.startTime ? fallback : DEFAULT_TIMES;
  return { ...values, endTime: moveEndTime(endTime, startTime, values.startTime) };
}

export function applyChanges(values: DateValues, changes: Partial<DateValues>): DateValues {
  return fixEndTime({ ...values, ...changes }, values);
}
