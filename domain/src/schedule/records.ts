import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  dateField,
  enumField,
  integerField,
  longTextField,
  optionalTextField,
  recordId,
  textField,
  timeField,
} from '../records/fields';
import { eventTime, repairEventFields } from './event-time';

export const LOCATION_LIMIT = 200;

export const eventType = enumField('Type', ['practice', 'game', 'training', 'rest']);
export const homeAway = enumField('Home or away', ['home', 'away', 'neutral']);
export type EventType = z.infer<typeof eventType>;
export type HomeAway = z.infer<typeof homeAway>;
export const reminderMinutes = integerField('Reminder', 0, 10_080).nullish();

/** What the form, an event and a series have in common. */
export const eventDetails = z.object({
  type: eventType,
  title: textField('Title'),
  location: optionalTextField('Location', LOCATION_LIMIT),
  notes: longTextField('Notes'),
  reminderMinutes,
  allDay: z.boolean().nullish(),
  opponent: optionalTextField('Opponent'),
  homeAway: homeAway.nullish(),
  teamId: recordId.nullish(),
});

const details = {
  athleteId: recordId,
  ...eventDetails.shape,
  /** The id of the first segment of the series that this belongs to. */
  seriesId: recordId.nullish(),
};

export const END_AFTER_START = 'End time must be after start time.';
export const PICK_A_DAY = 'Pick at least one day.';
export const NOTES_SEEN_LIMIT = 200;
const MAX_OVERRIDES = 50;
const MAX_MOVED_DATES = 500;

export const event = {
  noun: 'event',
  plural: 'events',
  fields: z
    .object({
      ...details,
      start: eventTime,
      end: eventTime,
      /** An exception that overrides only the fields that its `stamps` list. Any other exception overrides them all. */
      followsSeries: z.boolean().nullish(),
      /** What such an exception changed of `start`, `end` and `allDay`. Those three merge as one, and these do not. */
      ownDate: dateField('Date').nullish(),
      ownStartTime: timeField('Start time').nullish(),
      ownEndTime: timeField('End time').nullish(),
      ownAllDay: z.boolean().nullish(),
      /** The member who deleted this date of a series. It stays deleted if a concurrent edit revives the record. */
      deleterId: recordId.nullish(),
    })
    .refine(({ allDay, start, end }) => allDay || end > start, { path: ['end'], error: END_AFTER_START }),
  parents: { athleteId: 'athlete' },
  links: { seriesId: 'eventSeries', teamId: 'team', deleterId: 'member' },
  longText: ['notes'],
  titleField: 'title',
  fieldGroups: [['start', 'end', 'allDay']],
  deletionField: 'deleterId',
  repair: repairEventFields,
} as const satisfies RecordDefinition;

export const eventSeries = {
  noun: 'repeating event',
  plural: 'repeating events',
  fields: z
    .object({
      ...details,
      weekdays: arrayField('Weekdays', integerField('Weekday', 0, 6), 7).check(z.minLength(1, PICK_A_DAY)),
      startDate: dateField('Date'),
      endDate: dateField('End date').nullish(),
      startTime: timeField('Start time'),
      endTime: timeField('End time'),
      /** A segment that ends its series from `startDate` on. */
      isEnding: z.boolean().nullish(),
      /** Hashes of the notes that were edited on the way to this segment's. */
      notesSeen: arrayField('notesSeen', recordId, NOTES_SEEN_LIMIT).nullish(),
      /** The fields that the segment changes. Without the list it replaces the whole series from `startDate` on. */
      overrides: arrayField('overrides', z.string().max(40), MAX_OVERRIDES).nullish(),
      /** With `overrides`: the first recurrence date that it covers on each weekday. It covers no other weekday. */
      firstDates: arrayField('firstDates', dateField('Date'), 7).nullish(),
      /** On each weekday, the first recurrence date that it no longer covers. */
      stopDates: arrayField('stopDates', dateField('Date'), 7).nullish(),
      /** Recurrence dates that it covers, or does not, despite `firstDates`: each had been moved alone past others. */
      includedDates: arrayField('includedDates', dateField('Date'), MAX_MOVED_DATES).nullish(),
      excludedDates: arrayField('excludedDates', dateField('Date'), MAX_MOVED_DATES).nullish(),
      /** The recurrence date from which the change was made, which it always covers. */
      anchorDate: dateField('Date').nullish(),
      /** The overrides of that date's exception that the change replaced, each as `<field>/<timestamp>`. */
      replacedOverrides: arrayField('replacedOverrides', z.string().max(80), MAX_OVERRIDES).nullish(),
      /** How many days after its recurrence date a date takes place. */
      dayShift: integerField('dayShift', -366, 366).nullish(),
    })
    .refine(({ allDay, startTime, endTime }) => allDay || endTime > startTime, {
      path: ['endTime'],
      error: END_AFTER_START,
    }),
  parents: { athleteId: 'athlete' },
  links: { seriesId: 'eventSeries', teamId: 'team' },
  longText: ['notes'],
  rankedWithin: [],
  titleField: 'title',
  fieldGroups: [['startTime', 'endTime', 'allDay']],
} as const satisfies RecordDefinition;
