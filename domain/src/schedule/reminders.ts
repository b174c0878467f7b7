import { type Day, shiftDay, toDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { mapInSteps, type Task } from '../tasks';
import { isExcused } from '../time-off/attendance';
import { generateFutureRanges } from './future-ranges';
import { type Occurrence, occurrencesBetween } from './occurrences';

/** iOS keeps 64 pending notifications and drops the rest. */
const REMINDER_LIMIT = 60;
const DAY_MINUTES = 1440;
/** The longest time that a stored `reminderMinutes` can be. */
const MAX_LEAD_DAYS = 7;
/** Keeps each range short for as far ahead as a club's calendar can be dense. */
const SEARCH_GROWTH_RATE = 1 / 8;

/** An all-day event's reminder counts back from this time, so that it wakes nobody at midnight. */
export const ALL_DAY_START = '09:00';

export interface DueReminder {
  at: number;
  athleteName: string;
  occurrence: Occurrence;
}

function getLocalTimestamp(day: Day, time: string): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes).getTime();
}

/** A day before is the same time on the clock, even when the clocks change in between. */
function getDueTime({ allDay, day, start, reminderMinutes = 0 }: Occurrence): number {
  const dueDay = shiftDay(day, -Math.floor(reminderMinutes / DAY_MINUTES));
  return getLocalTimestamp(dueDay, allDay ? ALL_DAY_START : start.slice(11)) - (reminderMinutes % DAY_MINUTES) * 60_000;
}

/** The family's nearest reminders after `now`, soonest first. It reads the schedule only as far ahead as it must. */
export function* planReminders(recordSet: RecordSet, now: number): Task<DueReminder[]> {
  const today = toDay(now);
  let reminders: DueReminder[] = [];
  for (const { from, to } of generateFutureRanges(today, SEARCH_GROWTH_RATE)) {
    const lastReminder = reminders[REMINDER_LIMIT - 1];
    if (lastReminder && toDay(lastReminder.at) < shiftDay(from, -MAX_LEAD_DAYS)) break;
    for (const { id, name: athleteName } of recordSet.list('athlete')) {
      const occurrences = occurrencesBetween(recordSet, id, from, to, today).filter(
        ({ reminderMinutes }) => reminderMinutes,
      );
      yield;
      const candidates = yield* mapInSteps(occurrences, (occurrence) =>
        isExcused(recordSet, occurrence) ? [] : { at: getDueTime(occurrence), athleteName, occurrence },
      );
      reminders = [...reminders, ...candidates.flat()]
        .filter(({ at }) => at > now)
        .sort((a, b) => a.at - b.at)
        .slice(0, REMINDER_LIMIT);
    }
  }
  return reminders;
}
