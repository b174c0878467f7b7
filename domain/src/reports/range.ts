import { z } from 'zod';
import { type Day, shiftDay } from '../days';
import { dateField } from '../records/fields';

/** Both ends count. */
export const dayRange = z.object({ from: dateField('From'), to: dateField('To') });
export type DayRange = z.infer<typeof dayRange>;

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function getLastDays(count: number, to: Day): DayRange {
  return { from: shiftDay(to, 1 - count), to };
}

export function isWithin({ from, to }: DayRange, date: Day): boolean {
  return date >= from && date <= to;
}

/** "Mar 5". It ignores the locale, so that the phone's preview and the server's report have the same text. */
export function formatMonthDay(day: Day): string {
  return `${MONTH_NAMES[Number(day.slice(5, 7)) - 1]} ${Number(day.slice(8))}`;
}

/** "Mar 5 to 11" or "Feb 26 to Mar 4". The year of `from` is added if it differs from that of `to`. */
export function formatRange({ from, to }: DayRange): string {
  if (from === to) return formatMonthDay(to);
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatMonthDay(from)} to ${Number(to.slice(8))}`;
  const year = from.slice(0, 4) === to.slice(0, 4) ? '' : `, ${from.slice(0, 4)}`;
  return `${formatMonthDay(from)}${year} to ${formatMonthDay(to)}`;
}
