import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { findNextWeekday, getWeekday, shiftWeekday, WEEKDAYS } from './recurrence';
import { findSpan, type Series } from './series';
import { findSeriesDate, getDateValues } from './series-dates';

/** What a series does with the recurrence dates of one weekday, from some day on. */
export interface WeeklyRule {
  /** The weekday of the recurrence dates. They take place `dayShift` days later. */
  weekday: number;
  dayShift: number;
  repeats: boolean;
  /** The first recurrence date that the series schedules on or after that day. */
  firstDate: Day;
  /** Earlier recurrence dates that were moved to that day or later. */
  includedDates?: Day[];
  /** Later recurrence dates that were moved to before that day. */
  excludedDates?: Day[];
}

function getScheduledDay(series: Series, date: Day): Day {
  return shiftDay(date, findSpan(series, date)?.dayShift ?? 0);
}

/** The recurrence date of each exception, with the day on which it takes place. */
function listExceptionDays(recordSet: RecordSet, series: Series): { date: Day; day: Day }[] {
  return recordSet
    .listBy('event', 'seriesId', series.id)
    .flatMap(({ id, athleteId }) => findSeriesDate(recordSet, athleteId, id) ?? [])
    .map((seriesDate) => ({ date: seriesDate.date, day: getDateValues(seriesDate).date }));
}

/** One rule for each weekday. A date counts by the day that it was moved to, so a change from `from` leaves the past alone. */
export function listWeeklyRules(recordSet: RecordSet, series: Series, from: Day): WeeklyRule[] {
  const exceptionDays = listExceptionDays(recordSet, series);
  return WEEKDAYS.map((weekday) => {
    let firstDate = findNextWeekday(from, weekday);
    while (getScheduledDay(series, firstDate) < from) firstDate = shiftDay(firstDate, 7);
    while (getScheduledDay(series, shiftDay(firstDate, -7)) >= from) firstDate = shiftDay(firstDate, -7);
    // A date can be moved to before the start of its series, where the other weekdays have not begun.
    const span = findSpan(series, firstDate) ?? findSpan(series, shiftDay(firstDate, 7));
    const exceptions = exceptionDays.filter(({ date }) => getWeekday(date) === weekday);
    return {
      weekday,
      dayShift: span?.dayShift ?? 0,
      repeats: !!span?.repeats,
      firstDate,
      includedDates: exceptions.filter(({ date, day }) => date < firstDate && day >= from).map(({ date }) => date),
      excludedDates: exceptions.filter(({ date, day }) => date >= firstDate && day < from).map(({ date }) => date),
    };
  });
}

export function getActualWeekday({ weekday, dayShift }: Pick<WeeklyRule, 'weekday' | 'dayShift'>): number {
  return shiftWeekday(weekday, dayShift);
}

/** The weekdays that the form shows, ascending. */
export function listActualWeekdays(rules: readonly WeeklyRule[]): number[] {
  return [...new Set(rules.filter(({ repeats }) => repeats).map(getActualWeekday))].sort();
}
