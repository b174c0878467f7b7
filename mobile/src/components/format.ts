import { type Day, daysBetween } from '@cleatbook/domain/days';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales } from 'expo-localization';

const locale = getLocales()[0].languageTag;

/** The phone's own switch, where it has one. Otherwise the locale decides. */
export const uses24Hours = getCalendars()[0].uses24hourClock ?? undefined;

/**
 * Formats a wall-clock date or time. It is read and written as UTC, so no zone or clock change can move it. Formatters are
 * slow to make and to run, and lists ask for the same few dates again and again.
 */
function formatter(
  options: Intl.DateTimeFormatOptions,
  complete = (day: string) => `${day}T12:00Z`,
): (text: string) => string {
  const known = new Map<string, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (text) => {
    format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    const result = known.get(text) ?? format.format(parseISO(complete(text)));
    known.set(text, result);
    return result;
  };
}

/** "Jan 6" */
export const monthDay = formatter({ month: 'short', day: 'numeric' });
/** "Jan 6, 2027" */
export const fullDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });
/** "Wed, Jan 6" */
export const weekdayDate = formatter({ weekday: 'short', month: 'short', day: 'numeric' });
/** "Wed" */
export const shortWeekday = formatter({ weekday: 'short' });
/** "Wednesday" */
export const longWeekday = formatter({ weekday: 'long' });
/** "17:00" or "5:00 PM", from `HH:MM`. */
export const clock = formatter(
  { hour: 'numeric', minute: '2-digit', ...(uses24Hours !== undefined && { hourCycle: uses24Hours ? 'h23' : 'h12' }) },
  (time) => `2001-01-15T${time}Z`,
);

/** Some date that falls on a weekday (0 is Sunday), for `shortWeekday` and `longWeekday` to name it. */
export function anyDayOn(weekday: number): Day {
  return `2023-01-0${weekday + 1}`;
}

/** With the year only when it is not this one. */
export function shortDate(day: Day, today: Day): string {
  return day.slice(0, 4) === today.slice(0, 4) ? monthDay(day) : fullDate(day);
}

const NEAR_DAYS: Record<number, string | undefined> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Sat, Jan 9" or "Sep 9, 2025". */
export function nearDate(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  return NEAR_DAYS[distance] ?? (Math.abs(distance) < 90 ? weekdayDate(day) : shortDate(day, today));
}

/** The end of a sentence about the past: "today", "on Tuesday", "on Dec 12". */
export function formatPastDate(day: Day, today: Day, formatWeekday = longWeekday): string {
  const distance = daysBetween(today, day);
  return (
    NEAR_DAYS[distance]?.toLowerCase() ??
    `on ${distance < 0 && distance > -7 ? formatWeekday(day) : shortDate(day, today)}`
  );
}

/** Joins the details that there are: "Midfielder, 14". */
export function details(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** "Nov" */
export const formatShortMonth = formatter({ month: 'short' });
/** "November" */
export const formatMonth = formatter({ month: 'long' });
const formatMonthAndYear = formatter({ month: 'long', year: 'numeric' });

/** The end of a phrase about a change from `day` on: "today", "since Jan 6" or "since September". */
export function formatSince(day: Day, today: Day): string {
  const dayCount = daysBetween(day, today);
  if (dayCount <= 0) return 'today';
  if (dayCount <= 45) return `since ${monthDay(day)}`;
  return `since ${dayCount <= 300 ? formatMonth(day) : formatMonthAndYear(day)}`;
}
