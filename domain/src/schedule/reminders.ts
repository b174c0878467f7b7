import { parseISO } from 'date-fns/parseISO';
import { sub } from 'date-fns/sub';
import { toDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { LAST_DAY, type Occurrence, occurrencesBetween } from './occurrences';

/** iOS keeps 64 pending notifications and drops the rest. */
const REMINDER_LIMIT = 60;
const DAY_MINUTES = 1440;

/** An all-day event's reminder counts back from this time, so that it wakes nobody at midnight. */
export const ALL_DAY_START = '09:00';

export interface DueReminder {
  at: number;
  athleteName: string;
  occurrence: Occurrence;
}

/** A day before is the same time on the clock, even when the clocks change in between. */
function dueAt({ allDay, day, start }: Occurrence, minutes: number): number {
  const before = { days: Math.floor(minutes / DAY_MINUTES), minutes: minutes % DAY_MINUTES };
  return sub(parseISO(allDay ? `${day}T${ALL_DAY_START}` : start), before).getTime();
}

/** The family's nearest reminders, soonest first. */
export function comingReminders(recordSet: RecordSet, now: number): DueReminder[] {
  const today = toDay(now);
  return recordSet
    .list('athlete')
    .flatMap(({ id, name: athleteName }) =>
      occurrencesBetween(recordSet, id, today, LAST_DAY, today).flatMap((occurrence) =>
        occurrence.reminderMinutes
          ? { at: dueAt(occurrence, occurrence.reminderMinutes), athleteName, occurrence }
          : [],
      ),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, REMINDER_LIMIT);
}
