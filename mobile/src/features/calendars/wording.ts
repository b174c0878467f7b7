import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { onThisWall, timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { pluralize } from '@cleatbook/domain/words';
import { clock, pastDate } from '@/components/format';

/** "12 events added, 1 changed" */
export function outcomeLine({ added, changed, removed }: CalendarOutcome): string {
  const parts = Object.entries({ added, changed, removed })
    .filter(([, count]) => count > 0)
    .map(([verb, count], index) => `${index === 0 ? pluralize(count, 'event') : count} ${verb}`);
  return parts.join(', ') || 'Already up to date';
}

export function refreshLine({ hasLink, refreshedAt }: ActiveRecord<'calendarFeed'>, today: Day): string {
  if (!refreshedAt) return 'Add its link or file again to see its events.';
  const time = onThisWall(refreshedAt);
  const when = `${pastDate(time.slice(0, 10), today)} at ${clock(timeOfDay(time))}`;
  return hasLink ? `Updated ${when}` : `Added from a file ${when}`;
}
