import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { timeField, dateField } from '../records/fields';
import type { ActiveRecord, SyncRecord } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { findOccurrence } from './occurrences';
import { END_AFTER_START, eventDetails, type EventType, PICK_A_DAY } from './records';
import { governing, lastDayOf, notesSeenAfter, type Slot } from './series';
import { timeOfDay } from './wall-time';

export const TYPE_NAMES: Record<EventType, string> = {
  practice: 'Practice',
  game: 'Game',
  training: 'Training',
  rest: 'Rest Day',
};

const fields = eventDetails.extend({
  date: dateField('Date'),
  startTime: timeField('Start time'),
  endTime: timeField('End time'),
  repeats: z.boolean(),
  weekdays: z.array(z.number()),
  endDate: dateField('End date').nullish(),
});

export type EventValues = z.infer<typeof fields>;

/** What the form was opened on. */
export interface OpenedEvent {
  id: string;
  athleteId: string;
  isNew: boolean;
  initial: EventValues;
  /** Its own record, which a date of a series has only after "this one". */
  seen?: ActiveRecord<'event'>;
  /** `seen`, or else the segment that governs the date. A record that a save creates derives from it. */
  origin?: SyncRecord;
  slot?: Slot;
  notesSeen?: string[];
}

export function weekdayOf(date: Day): number {
  return parseISO(date).getDay();
}

export function repeatsAtAll({ date, weekdays, endDate }: EventValues): boolean {
  return !endDate || weekdays.some((weekday) => shiftDay(date, (weekday - weekdayOf(date) + 7) % 7) <= endDate);
}

export function eventForm({ slot, initial }: OpenedEvent): typeof fields {
  return allowUnknownValues(fields, initial)
    .refine(({ allDay, startTime, endTime }) => allDay || endTime > startTime, {
      path: ['endTime'],
      error: END_AFTER_START,
    })
    .refine(({ repeats, weekdays }) => !repeats || weekdays.length > 0, { path: ['weekdays'], error: PICK_A_DAY })
    .refine(
      // One date may be moved past the end of its series.
      (values) => !values.repeats || (slot && hasSamePattern(values, initial)) || repeatsAtAll(values),
      {
        path: ['endDate'],
        error: 'End date is before the first day that repeats.',
        when: ({ issues }) => issues.length === 0,
      },
    );
}

export function hasSamePattern(a: EventValues, b: EventValues): boolean {
  const pattern = ({ repeats, weekdays, endDate }: EventValues): string => [repeats, endDate, ...weekdays].join();
  return pattern(a) === pattern(b);
}

export function newEvent(athleteId: string, id: string, date: Day): OpenedEvent {
  const initial: EventValues = {
    type: 'practice',
    title: TYPE_NAMES.practice,
    date,
    allDay: false,
    startTime: '17:00',
    endTime: '18:30',
    repeats: false,
    weekdays: [],
  };
  return { id, athleteId, isNew: true, initial };
}

export function openEvent(recordSet: RecordSet, athleteId: string, id: string): OpenedEvent | undefined {
  const occurrence = findOccurrence(recordSet, athleteId, id);
  if (occurrence?.athleteId !== athleteId) return undefined;
  const { source, day: date, start, end, allDay } = occurrence;
  const slot = source.kind === 'series' ? { seriesId: source.seriesId, date: source.date } : undefined;
  const segment = slot && governing(recordSet, athleteId, slot);
  const seen = recordSet.get('event', id);
  const origin = seen ?? segment;
  const initial = {
    ...newEvent(athleteId, id, date).initial,
    ...allowUnknownValues(eventDetails, occurrence).parse({ ...origin, ...occurrence }),
    ...(!allDay && { startTime: timeOfDay(start), endTime: timeOfDay(end) }),
    ...(segment && {
      repeats: true,
      weekdays: [...segment.weekdays].sort(),
      endDate: lastDayOf(recordSet, athleteId, slot.seriesId),
    }),
  };
  const notesSeen = segment && notesSeenAfter(segment);
  return { id, athleteId, isNew: false, initial, seen, origin, slot, notesSeen };
}

/** The end that keeps an event as long as it was when its start moves, within the day. */
export function endAfterMove(endTime: string, startBefore: string, startTime: string): string {
  const read = (time: string): number => Date.parse(`1970-01-01T${time}Z`);
  const length = read(endTime) - read(startBefore);
  return length > 0 ? new Date(Math.min(read(startTime) + length, read('23:59'))).toISOString().slice(11, 16) : endTime;
}
