import type { CalendarOutcome, CalendarOverlap } from '@cleatbook/domain/calendars/calls';
import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { TYPE_NAMES } from '@cleatbook/domain/schedule/event-form';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrence';
import { onThisWall, timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { capitalized, pluralize } from '@cleatbook/domain/words';
import { clock, details, nearDate, formatPastDate } from '@/components/format';
import { eventTimes } from '@/features/schedule/wording';

/** "12 events added, 1 changed" */
export function formatOutcome({ added, changed, removed }: CalendarOutcome): string {
  const parts = Object.entries({ added, changed, removed })
    .filter(([, count]) => count > 0)
    .map(([verb, count], index) => `${index === 0 ? pluralize(count, 'event') : count} ${verb}`);
  return parts.join(', ') || 'Already up to date';
}

export function formatLastUpdate({ hasLink, refreshedAt }: ActiveRecord<'calendarFeed'>, today: Day): string {
  if (!refreshedAt) return 'Add its link again to get updates';
  const time = onThisWall(refreshedAt);
  const dateTime = `${formatPastDate(time.slice(0, 10), today)} at ${clock(timeOfDay(time))}`;
  return hasLink ? `Updated ${dateTime}` : `Added from a file ${dateTime}`;
}

export function formatUnreadableCount(count: number): string {
  return `The dates of ${pluralize(count, 'event')} can’t be read. Check with the club.`;
}

export function formatScheduleQuestion(originalName: string): string {
  return `Is this the same schedule as ${originalName}?`;
}

export function formatSameSchedule({ movedCount, supersededCount }: CalendarOverlap): string {
  const effects = [
    movedCount > 0 && `moves ${pluralize(movedCount, 'event')}`,
    supersededCount > 0 && `hides ${pluralize(supersededCount, 'event')} that it leaves out`,
  ].filter(Boolean);
  return effects.length > 0
    ? `Keeps both. This one ${effects.join(' and ')}.`
    : 'Keeps both, and shows each event once';
}

/** Names what replacing a calendar would take away. */
export function formatReplacement({ removedCount, hasLink }: CalendarOverlap, isLink: boolean): string {
  const losses = [
    removedCount > 0 && `removes ${pluralize(removedCount, 'upcoming event')}`,
    hasLink && !isLink && 'stops the hourly updates',
  ].filter(Boolean);
  return capitalized(losses.join(' and ') || 'keeps only this one, with your settings and notes');
}

export function formatEventDate(event: Occurrence, today: Day): string {
  return details(nearDate(event.day, today), eventTimes(event));
}

/** How a title was read, as in "Away game against Falcons". */
export function formatEventKind({ type, homeAway, opponent, cancelled }: Occurrence): string {
  const typeName = type ? TYPE_NAMES[type] : 'Other';
  const kind = homeAway ? `${capitalized(homeAway)} game` : typeName;
  return details(opponent ? `${kind} against ${opponent}` : kind, cancelled && 'canceled');
}
