import { type Day, shiftDay } from '../days';

/** Sunday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** Identifies one date of a series, like iCalendar's RECURRENCE-ID: `date` stays the same when the event is moved. */
export interface Recurrence {
  /** The id of the series' first segment. */
  seriesId: string;
  date: Day;
}

export function formatRecurrenceId({ seriesId, date }: Recurrence): string {
  return `${seriesId}:${date}`;
}

export function parseRecurrenceId(id: string): Recurrence | undefined {
  const [, seriesId, date] = /^(.+):(\d{4}-\d\d-\d\d)$/.exec(id) ?? [];
  return seriesId && date && !Number.isNaN(Date.parse(date)) ? { seriesId, date } : undefined;
}

export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay();
}

export function shiftWeekday(weekday: number, days: number): number {
  return (((weekday + days) % 7) + 7) % 7;
}

/** The first day on or after `from` that falls on `weekday`. */
export function findNextWeekday(from: Day, weekday: number): Day {
  return shiftDay(from, shiftWeekday(weekday, -getWeekday(from)));
}

/** The days from one weekday to another inside a week that runs Monday to Sunday. */
export function getWeekdayDistance(fromWeekday: number, toWeekday: number): number {
  return shiftWeekday(toWeekday, -1) - shiftWeekday(fromWeekday, -1);
}
