import { type Day, shiftDay } from '@cleatbook/domain/days';
import { TYPE_NAMES } from '@cleatbook/domain/schedule/event-form';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { eventType } from '@cleatbook/domain/schedule/records';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { clock, monthDay } from '@/components/format';

export const TYPE_OPTIONS = eventType.options.map((value) => ({ value, title: TYPE_NAMES[value] }));

/** "Game vs Northside", unless the title names the opponent already. */
export function eventHeading({ title, opponent }: Pick<Occurrence, 'title' | 'opponent'>): string {
  return opponent && !title.toLowerCase().includes(opponent.toLowerCase()) ? `${title} vs ${opponent}` : title;
}

/** "17:00 – 18:30", "All day" or "Until Jan 9". */
export function eventTimes({ start, end, allDay }: Pick<Occurrence, 'start' | 'end' | 'allDay'>): string {
  const lastDay = end.slice(0, 10);
  const later = start.startsWith(lastDay) ? undefined : monthDay(lastDay);
  if (allDay) return later ? `Until ${later}` : 'All day';
  const from = clock(timeOfDay(start));
  return end === start ? from : `${from} – ${later ? `${later}, ` : ''}${clock(timeOfDay(end))}`;
}

/** "Jan 4 to 10", "4 to 10 Jan" or "Jan 25 to Feb 1", with the year when it is not this one. */
export function weekTitle(monday: Day, today: Day): string {
  const sunday = shiftDay(monday, 6);
  let [first, last] = [monthDay(monday), monthDay(sunday)];
  if (monday.slice(0, 7) === sunday.slice(0, 7)) {
    if (/^\D+\d+$/.test(last)) last = dayOfMonth(sunday);
    else if (/^\d+ \D+$/.test(first)) first = dayOfMonth(monday);
  }
  const isThisYear = [monday, sunday].some((day) => day.startsWith(today.slice(0, 4)));
  return `${first} to ${last}${isThisYear ? '' : `, ${sunday.slice(0, 4)}`}`;
}

export function dayOfMonth(day: Day): string {
  return String(Number(day.slice(8)));
}
