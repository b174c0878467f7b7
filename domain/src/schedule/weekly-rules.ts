import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { findNextWeekday, formatRecurrenceId, shiftWeekday, WEEKDAYS } from './recurrence';
import { findSpan, type Series } from './series';
import { getDateValues } from './series-dates';

/** What a series does with the recurrence dates of one weekday, from some day on. */
export interface WeeklyRule {
  /** The weekday of the recurrence dates. They take place `dayShift` days later. */
  weekday: number;
  dayShift: number;
  repeats: boolean;
  /** The first recurrence date that takes place on or after that day. */
  firstDate: Day;
}

function getActualDay(recordSet: RecordSet, series: Series, date: Day): Day {
  const span = findSpan(series, date);
  const exception = recordSet.get('event', formatRecurrenceId({ seriesId: series.id, date }));
  return span ? getDateValues({ series, date, span, exception }).date : date;
}

/** One rule for each weekday. A date counts by the day that it was moved to, so a change from `from` leaves the past alone. */
export function listWeeklyRules(recordSet: RecordSet, series: Series, from: Day): WeeklyRule[] {
  return WEEKDAYS.map((weekday) => {
    let firstDate = findNextWeekday(from, weekday);
    while (getActualDay(recordSet, series, firstDate) < from) firstDate = shiftDay(firstDate, 7);
    while (getActualDay(recordSet, series, shiftDay(firstDate, -7)) >= from) firstDate = shiftDay(firstDate, -7);
    // A date can be moved to before the start of its series, where the other weekdays have not begun.
    const span = findSpan(series, firstDate) ?? findSpan(series, shiftDay(firstDate, 7));
    return { weekday, firstDate, dayShift: span?.dayShift ?? 0, repeats: !!span?.repeats };
  });
}

export function getActualWeekday({ weekday, dayShift }: Pick<WeeklyRule, 'weekday' | 'dayShift'>): number {
  return shiftWeekday(weekday, dayShift);
}

/** The weekdays that the form shows, ascending. */
export function listActualWeekdays(rules: readonly WeeklyRule[]): number[] {
  return [...new Set(rules.filter(({ repeats }) => repeats).map(getActualWeekday))].sort();
}
