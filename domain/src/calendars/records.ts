import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  booleanField,
  dateField,
  enumField,
  instant,
  integerField,
  longTextField,
  optionalTextField,
  recordId,
  textField,
} from '../records/fields';
import { eventTime, repairEventFields } from '../schedule/event-time';
import { eventType, homeAway, LOCATION_LIMIT, reminderMinutes } from '../schedule/records';

/** The most calendars that one athlete can have. */
export const FEED_LIMIT = 10;

export const calendarFeed = {
  noun: 'club calendar',
  plural: 'club calendars',
  fields: z.object({
    athleteId: recordId,
    name: textField('Name'),
    reminderMinutes,
    teamId: recordId.nullish(),
    /** What the titles call our team, where a parent has corrected the inferred name. */
    teamName: optionalTextField('Our team'),
    /** A parent's answer: an earlier calendar of the same schedule. It goes on joining its copies once it is deleted. */
    copyOfId: recordId.nullish(),
    /** The other answer: it is a copy of no earlier calendar. With neither field set, no parent has answered. */
    isSeparate: z.boolean().nullish(),
  }),
  serverFields: z.object({
    refreshedAt: instant.nullable(),
    lastError: z.string().nullable(),
    /** The link itself is a secret, and never leaves the server. A calendar without one came from a file. */
    hasLink: z.boolean().nullable(),
    /** The `teamName` with which the stored titles were read. */
    appliedTeamName: z.string().nullable(),
    /** The result of `getScheduleAnswer` with which its events were linked to their copies. */
    appliedAnswer: z.string().nullable(),
    /** How many entries the last update could not read, if any. */
    unreadableCount: z.number().int().nullable(),
  }),
  parents: { athleteId: 'athlete' },
  links: { teamId: 'team', copyOfId: 'calendarFeed' },
  fieldGroups: [['copyOfId', 'isSeparate']],
  writer: 'parent',
  titleField: 'name',
  onDelete: 'erase',
  restore: {
    mode: 'ifMissing',
    getOverrides: () => ({}),
    getNote: () => 'Club calendars come back without their links. Add a link again to get updates.',
  },
} as const satisfies RecordDefinition;

const asciiKey = z.string().regex(/^[ -~]{0,200}$/, 'A key has up to 200 printable ASCII characters.');
/** An all-day event has dates. */
const clubTime = z.union([eventTime, dateField('Date')], 'A time must look like 2027-03-16T17:00 or 2027-03-16.');

/** One occurrence from a club's calendar. */
export const feedEvent = {
  noun: 'club event',
  plural: 'club events',
  fields: z.object({
    athleteId: recordId,
    feedId: recordId,
    /** How the club's calendar names it, hashed. A refresh recognizes a moved event by this. */
    sourceKey: asciiKey.nullish(),
    /** The id of its occurrence, where that is the id of another calendar's copy. It outlives that copy. */
    occurrenceId: recordId.nullish(),
    /** The calendars that have a later version of it, or have left it out. It is hidden while one of them exists. */
    supersedingFeedIds: arrayField('Calendars', recordId, FEED_LIMIT).nullish(),
    /** Its LAST-MODIFIED or DTSTAMP when it was last written, which tells an older export from a newer one. */
    revisedAt: asciiKey.nullish(),
    /** It has left the club's calendar, and is kept as cancelled. */
    isRemoved: z.boolean().nullish(),
    /** It came from an export, which is the only case in which a phone may push one. */
    isRestored: z.boolean().nullish(),
    type: eventType.nullish(),
    title: textField('Title'),
    start: clubTime,
    end: clubTime,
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
    venueStart: clubTime.nullish(),
    /** That zone's name for display, such as "Central time". Phones never resolve a zone by its name. */
    venueZone: optionalTextField('Time zone'),
    /** When a refresh last found the event moved, cancelled or reinstated. The next three are the values replaced. */
    changedAt: instant.nullish(),
    previousStart: clubTime.nullish(),
    previousLocation: optionalTextField('Location', LOCATION_LIMIT),
    wasCancelled: z.boolean().nullish(),
  }),
  parents: { athleteId: 'athlete', feedId: 'calendarFeed' },
  links: { occurrenceId: 'feedEvent', supersedingFeedIds: 'calendarFeed' },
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
    /** This and the next three override the club's values. `other` is an event with no type, such as a party. */
    type: enumField('Type', [...eventType.options, 'other']).nullish(),
    opponent: optionalTextField('Opponent'),
    homeAway: homeAway.nullish(),
    cancelled: z.boolean().nullish(),
    /** The result of `getCancellationKey` when `cancelled` was set. The override lapses when that changes. */
    cancellationKey: optionalTextField('Cancellation key', 200),
    /** The event's title and date when the note was last saved, which name the note once the event is gone. */
    eventTitle: optionalTextField('Title'),
    eventDate: dateField('Date').nullish(),
    notes: longTextField('Notes'),
    reminderMinutes,
    hidden: booleanField('Hidden'),
  }),
  parents: { athleteId: 'athlete' },
  titleField: 'eventTitle',
  fieldGroups: [['cancelled', 'cancellationKey']],
  longText: ['notes'],
} as const satisfies RecordDefinition;
