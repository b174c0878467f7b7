import { toDay } from '@cleatbook/domain/days';
import type { DueReminder } from '@cleatbook/domain/schedule/reminders';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { clock, details, nearDate } from '@/components/format';
import { eventHeading } from '@/features/schedule/wording';
import { formatArrival } from '@/features/week/wording';

/** It names the time and not the wait, because Android may show a reminder late. */
export function describeReminder({ at, athleteName, occurrence }: DueReminder): { title: string; body: string } {
  const { day, start, allDay, location } = occurrence;
  const date = nearDate(day, toDay(at));
  return {
    title: `${athleteName}: ${eventHeading(occurrence)}`,
    body: details(allDay ? date : `${date} at ${clock(timeOfDay(start))}`, formatArrival(occurrence), location),
  };
}
