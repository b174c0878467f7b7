import { shortName } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { formatShortTitle } from '@cleatbook/domain/schedule/short-text';
import { timeOfDay, type WallTime } from '@cleatbook/domain/schedule/wall-time';
import type { ClubChange } from '@cleatbook/domain/today/club-changes';
import { getArrivalTime, type Overlap } from '@cleatbook/domain/today/overlaps';
import { clock, details, shortWeekday, weekdayDate } from '@/components/format';

/** Keeps "PM" on the line of its time. */
function formatTime(time: WallTime): string {
  return clock(timeOfDay(time)).replaceAll(' ', '\u00A0');
}

/** Returns "Sam vs Millford" or "Sam, practice". */
export function formatEventName(recordSet: RecordSet, event: Occurrence): string {
  const athleteName = shortName(recordSet, event.athleteId);
  const title = formatShortTitle(recordSet, event);
  if (event.opponent) return `${athleteName} ${title}`;
  return `${athleteName}, ${title.toLowerCase() === event.type ? event.type : title}`;
}

/** The time column of `event` on `day`, which may be a later day of a tournament. */
export function formatStartTime(event: Occurrence, day: Day): string {
  if (event.allDay) return 'All day';
  if (day === event.day) return formatTime(event.start);
  return event.end.startsWith(day) ? `Until\n${formatTime(event.end)}` : 'All day';
}

export function formatArrival(event: Occurrence): string | undefined {
  return event.arrivalMinutes ? `Arrive ${formatTime(getArrivalTime(event))}` : undefined;
}

/** Returns "8:00 AM at the venue, Central time", with the weekday if the venue is on another date. */
export function formatVenueTime({ venueTime, day }: Occurrence): string | undefined {
  if (!venueTime) return undefined;
  const weekday = venueTime.start.startsWith(day) ? '' : `${shortWeekday(venueTime.start.slice(0, 10))} `;
  return `${weekday}${formatTime(venueTime.start)} at the venue, ${venueTime.zone}`;
}

/** Returns "Overlaps with Mia until 5:30 PM", or "from 5:00 PM" for the event that starts first. */
export function formatOverlap(event: Occurrence, { names, start, end }: Overlap): string {
  const time = start > event.start || end === start ? `from ${formatTime(start)}` : `until ${formatTime(end)}`;
  return `Overlaps with ${names.join(' and ')} ${time}`;
}

/** Returns "Was Sat, Mar 13, 10:00 AM, Oak Park", with only the parts that changed. */
export function formatPreviousValues({ previousTime, previousLocation }: ClubChange): string | undefined {
  if (!previousTime) return previousLocation && `Was at ${previousLocation}`;
  const { start, allDay } = previousTime;
  return `Was ${details(weekdayDate(start.slice(0, 10)), !allDay && formatTime(start), previousLocation)}`;
}
