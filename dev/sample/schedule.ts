import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import type { FieldsInput } from '@cleatbook/domain/records/registry';
import { findNextWeekday, formatRecurrenceId } from '@cleatbook/domain/schedule/recurrence';

type Practice = FieldsInput<'eventSeries'>;

/** The workouts that log this week's practices before `today`. Each belongs under its `eventId`. */
export function createSamplePracticeLogs(
  seriesId: string,
  { athleteId, title, weekdays }: Practice,
  today: Day,
): (FieldsInput<'workout'> & { eventId: string })[] {
  return weekdays
    .map((weekday) => findNextWeekday(weekStart(today), weekday))
    .filter((date) => date < today)
    .map((date) => ({ athleteId, title, date, durationMin: 60, eventId: formatRecurrenceId({ seriesId, date }) }));
}

/** An "all future" change that moves the practices indoors in two weeks. */
export function createSampleSegment(seriesId: string, practice: Practice, today: Day): Practice {
  const changes = { location: 'Lincoln gym', notes: 'Indoor shoes' };
  return {
    ...practice,
    ...changes,
    seriesId,
    startDate: shiftDay(weekStart(today), 14),
    overrides: Object.keys(changes),
  };
}
