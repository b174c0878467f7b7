import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date, `YYYY-MM-DD`. It has no zone, so it stays a string and sorts as one. */
export type Day = string;

/** The date on the wall where this code runs. */
export function dayOf(moment: Date | number): Day {
  return formatISO(moment, { representation: 'date' });
}

/** Local noon. The built-in parser is several times faster than date-fns' `parseISO`, and long lists call this per row. */
function parseDay(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseDay(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseDay(to), parseDay(from));
}

/** Weeks run Monday to Sunday on every phone, so a weekend's games and a family's totals stay together. */
export function weekStart(day: Day): Day {
  return dayOf(startOfISOWeek(parseDay(day)));
}

export function weekDays(day: Day): Day[] {
  const monday = weekStart(day);
  return Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));
}
