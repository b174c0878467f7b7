import { formatISO } from 'date-fns/formatISO';

/** A calendar date, `YYYY-MM-DD`. It has no zone, so it stays a string and sorts as one. */
export type Day = string;

/** The date on the wall where this code runs. */
export function toDay(moment: Date | number): Day {
  return formatISO(moment, { representation: 'date' });
}

/** Day arithmetic is in UTC, which is how `Date` parses a `Day`. It avoids a time zone lookup for each row of a list. */
const DAY_MS = 24 * 60 * 60 * 1000;

export function shiftDay(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Weeks run Monday to Sunday on every phone, so a weekend's games and a family's totals stay together. */
export function weekStart(day: Day): Day {
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return shiftDay(day, -daysSinceMonday);
}

export function weekDays(day: Day): Day[] {
  const monday = weekStart(day);
  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}
