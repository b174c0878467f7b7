import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  booleanField,
  instant,
  integerField,
  longTextField,
  optionalTextField,
  recordId,
  textField,
} from '../records/fields';
import { repairEventFields } from '../schedule/event-time';
import { eventType, homeAway, LOCATION_LIMIT, reminderMinutes } from '../schedule/records';

export const calendarFeed = {
  noun: 'club calendar',
  plural: 'club calendars',
  fields: z.object({ athleteId: recordId, name: textField('Name'), reminderMinutes, teamId: recordId.nullish() }),
  serverFields: z.object({
    refreshedAt: instant.nullable(),
    lastError: z.string().nullable(),
    /** The link itself is a secret, and never leaves the server. A calendar without one came from a file. */
    hasLink: z.boolean().nullable(),
  }),
  parents: { athleteId: 'athlete' },
  links: { teamId: 'team' },
  writer: 'parent',
  titleField: 'name',
  onDelete: 'erase',
  restore: {
    mode: 'ifMissing',
    getOverrides: () => ({}),
    getNote: () => 'Club calendars come back without their links. Add a link again to get updates.',
  },
} as const satisfies RecordDefinition;

/** One occurrence from a club's calendar. */
export const feedEvent = {
  noun: 'club event',
  plural: 'club events',
  fields: z.object({
    athleteId: recordId,
    feedId: recordId,
    /** How the club's calendar names it, hashed. A refresh recognizes a moved event by this. */
    sourceKey: z.string().max(200).nullish(),
    /** It came from an export, which is the only case in which a phone may push one. */
    isRestored: z.boolean().nullish(),
    type: eventType.nullish(),
    title: textField('Title'),
    start: z.string(),
    end: z.string(),
    allDay: booleanField('All day'),
    cancelled: booleanField('Cancelled'),
    location: optionalTextField('Location', LOCATION_LIMIT),
    opponent: optionalTextField('Opponent'),
    homeAway: homeAway.nullish(),
    /** The club's own text, as plain text. */
    description: longTextField('Description'),
    /** How long before `start` the club wants the players there. */
    arrivalMinutes: integerField('Arrival', 1, 240).nullish(),
    /** The local time of `start` at the venue, such as `2027-03-14T08:00`, if the calendar names a zone. */
    venueStart: z.string().nullish(),
    /** That zone's name for display, such as "Central time". Phones never resolve a zone by its name. */
    venueZone: optionalTextField('Time zone'),
    /** When a refresh last found the event moved, cancelled or reinstated. The next three are the values replaced. */
    changedAt: instant.nullish(),
    previousStart: z.string().nullish(),
    previousLocation: optionalTextField('Location', LOCATION_LIMIT),
    wasCancelled: z.boolean().nullish(),
  }),
  parents: { athleteId: 'athlete', feedId: 'calendarFeed' },
  writer: 'server',
  titleField: 'title',
  fieldGroups: [['start', 'end', 'allDay']],
  repair: repairEventFields,
  onDelete: 'erase',
  restore: { mode: 'ifNew', getOverrides: () => ({ isRestored: true }) },
} as const satisfies RecordDefinition;

/** In a note, no value means the calendar's reminder, so turning that off takes a value of its own. */
export const NO_REMINDER = 0;

/** What the family adds to an imported occurrence, under the same id, so that a refresh leaves it alone. */
export const feedEventNote = {
  noun: 'club event note',
  plural: 'club event notes',
  fields: z.object({
    athleteId: recordId,
    type: eventType.nullish(),
    notes: longTextField('Notes'),
    reminderMinutes,
    hidden: booleanField('Hidden'),
  }),
  parents: { athleteId: 'athlete' },
  longText: ['notes'],
} as const satisfies RecordDefinition;
