import { z } from 'zod';
import type { Day } from '../days';
import { dateField, timeField } from '../records/fields';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { isSame } from '../sync/equality';
import { DATE_FIELDS, type DateField, type DateValues, DEFAULT_TIMES, getEventValues } from './date-values';
import { END_AFTER_START, eventDetails, type EventType, PICK_A_DAY } from './records';
import { findNextWeekday } from './recurrence';
import { getSeriesEndDate } from './series';
import { findSeriesDate, getDateValues, isVisible, type SeriesDate } from './series-dates';
import { getActualWeekday, listActualWeekdays, listWeeklyRules, type WeeklyRule } from './weekly-rules';

export const TYPE_NAMES: Record<EventType, string> = {
  practice: 'Practice',
  game: 'Game',
  training: 'Training',
  rest: 'Rest day',
};

const formFields = eventDetails.extend({
  date: dateField('Date'),
  startTime: timeField('Start time'),
  endTime: timeField('End time'),
  repeats: z.boolean(),
  weekdays: z.array(z.number()),
  endDate: dateField('End date').nullish(),
});

export type EventValues = z.infer<typeof formFields>;

/** One date of a series, as it was when the form opened. */
export interface OpenedDate extends SeriesDate {
  /** What "all future" means from this date. */
  rules: readonly WeeklyRule[];
  /** The notes that the user's own notes replace. Any other notes that they cover become "Another version". */
  seenNotes: string | null | undefined;
}

/** What the form was opened on. A save is relative to it, so that what arrives while the form is open stands. */
export interface OpenedEvent {
  id: string;
  athleteId: string;
  isNew: boolean;
  initial: EventValues;
  /** Its own record, which a date of a series has only after "this one". */
  seen?: ActiveRecord<'event'>;
  seriesDate?: OpenedDate;
}

export function hasRepeatingDay({ date, weekdays, endDate }: EventValues): boolean {
  return !endDate || weekdays.some((weekday) => findNextWeekday(date, weekday) <= endDate);
}

export function hasSamePattern(a: EventValues, b: EventValues): boolean {
  return a.repeats === b.repeats && isSame(a.endDate, b.endDate) && isSame(a.weekdays, b.weekdays);
}

export function createEventSchema({ seriesDate, initial }: OpenedEvent): typeof formFields {
  return allowUnknownValues(formFields, initial)
    .refine(({ allDay, startTime, endTime }) => allDay || endTime > startTime, {
      path: ['endTime'],
      error: END_AFTER_START,
    })
    .refine(({ repeats, weekdays }) => !repeats || weekdays.length > 0, { path: ['weekdays'], error: PICK_A_DAY })
    .refine(
      // One date may be moved past the end of its series.
      (values) => !values.repeats || (seriesDate && hasSamePattern(values, initial)) || hasRepeatingDay(values),
      {
        path: ['endDate'],
        error: 'End date is before the first day that repeats.',
        when: ({ issues }) => issues.length === 0,
      },
    );
}

export function openNewEvent(athleteId: string, id: string, date: Day): OpenedEvent {
  const details = { type: 'practice', title: TYPE_NAMES.practice, allDay: false } as const;
  return { id, athleteId, isNew: true, initial: { ...details, ...DEFAULT_TIMES, date, repeats: false, weekdays: [] } };
}

/** `undefined` if `id` is not on the athlete's schedule. */
export function openEvent(recordSet: RecordSet, athleteId: string, id: string): OpenedEvent | undefined {
  const seen = recordSet.get('event', id);
  const seriesDate = findSeriesDate(recordSet, athleteId, id);
  if (!seriesDate) {
    if (seen?.athleteId !== athleteId || seen.deleterId) return undefined;
    return { id, athleteId, isNew: false, seen, initial: { ...getEventValues(seen), repeats: false, weekdays: [] } };
  }
  if (!isVisible(recordSet, seriesDate)) return undefined;

  const values = getDateValues(seriesDate);
  const rules = listWeeklyRules(recordSet, seriesDate.series, values.date);
  const weekdays = listActualWeekdays(rules);
  const initial = {
    ...values,
    repeats: true,
    weekdays: weekdays.length > 0 ? weekdays : [getActualWeekday(seriesDate.span)],
    endDate: getSeriesEndDate(seriesDate.series),
  };
  return { id, athleteId, isNew: false, seen, initial, seriesDate: { ...seriesDate, rules, seenNotes: values.notes } };
}

/** The fields of the date that the user changed. A field that the form hid when they saved does not count. */
export function getDateChanges(initial: EventValues, values: EventValues): Partial<DateValues> {
  const isChanged = (field: DateField): boolean => {
    if (field === 'opponent' || field === 'homeAway') {
      if (values.type !== 'game') return false;
    } else if (field === 'startTime' || field === 'endTime') {
      if (values.allDay || initial.allDay) return !values.allDay;
    }
    return !isSame(values[field] || null, initial[field] || null);
  };
  return Object.fromEntries(DATE_FIELDS.filter(isChanged).map((field) => [field, values[field] ?? null]));
}
