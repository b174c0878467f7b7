import { z } from 'zod';
import { emailAddress, phoneNumber } from '../contacts';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  dateField,
  instant,
  integerField,
  NAME_LIMIT,
  optionalTextField,
  recordId,
  textField,
} from '../records/fields';
import { dayRange } from './range';

const MAX_RECIPIENTS = 10;
const MAX_SHARED_GOAL_TITLES = 50;
const QUESTION_LIMIT = 200;

/** What the weekly reports to one address have covered of the days `from` to `to`. */
const coverage = dayRange.extend({
  address: z.string(),
  /** The entries that were sent or are history: by month, their concatenated hashes. */
  coveredHashes: z.record(z.string(), z.string()).optional(),
  /** Likewise, other teams' entries, which were not sent. */
  otherTeamHashes: z.record(z.string(), z.string()).optional(),
  /** The concatenated hashes of the entries in the last report. */
  lastReportHashes: z.string().optional(),
  /** The record keys of the covered entries, in coverage that was stored without hashes. */
  entryKeys: z.array(z.string()).optional(),
  /** The teams that the last report covered. */
  teamIds: z.array(z.string()).optional(),
  /** The day of a later report that could not be sent. */
  failedOn: dateField('Failed on').optional(),
  /** The id and the progress of each open goal. */
  goalProgress: z.array(z.tuple([z.string(), z.number()])).optional(),
  /** The dates of time off that the reader knows of. */
  timeOff: z.array(dayRange).optional(),
  /** The last question that was sent. */
  question: z.string().optional(),
});
export type Coverage = z.infer<typeof coverage>;

export const coachContact = {
  noun: 'coach contact',
  plural: 'coach contacts',
  fields: z.object({
    athleteId: recordId,
    name: textField('Name', NAME_LIMIT),
    email: emailAddress,
    phone: phoneNumber,
    teamId: recordId.nullish(),
    /** A parent took the coach off the weekly report. It holds if a concurrent edit of `recipientIds` still lists them. */
    isUnticked: z.boolean().nullish(),
  }),
  serverFields: z.object({
    emailStopped: z.boolean(),
    phoneStopped: z.boolean(),
    coverage: z.object({ email: coverage, phone: coverage }).partial(),
  }),
  parents: { athleteId: 'athlete' },
  links: { teamId: 'team' },
  writer: 'parent',
  titleField: 'name',
  onDelete: 'erase',
} as const satisfies RecordDefinition;

export const reportSettings = z.object({
  enabled: z.boolean('Enabled must be true or false.'),
  weekday: integerField('Weekday', 0, 6),
  hour: integerField('Hour', 0, 23),
  recipientIds: arrayField(
    'Recipients',
    recordId,
    MAX_RECIPIENTS,
    `A report can go to up to ${MAX_RECIPIENTS} coaches.`,
  ),
  signature: optionalTextField('Your name', NAME_LIMIT),
  replyTo: emailAddress,
  question: optionalTextField('Question', QUESTION_LIMIT),
  sharesTimeOff: z.boolean().nullish(),
  sharesOtherTeams: z.boolean().nullish(),
  /** Titles and not ids, so that a title that is rewritten after a parent allowed it is private again. */
  sharedGoalTitles: arrayField('Goal titles', textField('A goal title'), MAX_SHARED_GOAL_TITLES).nullish(),
});
export type ReportSettings = z.infer<typeof reportSettings>;

export const reportSchedule = {
  noun: 'auto-report',
  plural: 'auto-reports',
  fields: z.object({ athleteId: recordId, ...reportSettings.shape }),
  serverFields: z.object({
    nextSendAt: instant.nullable(),
    lastSentAt: instant.nullable(),
    lastError: z.string().nullable(),
    confirmedReplyTo: z.string().nullable(),
  }),
  parents: { athleteId: 'athlete' },
  idField: 'athleteId',
  links: { recipientIds: 'coachContact' },
  writer: 'parent',
  onDelete: 'erase',
  restore: {
    mode: 'ifMissing',
    getOverrides: () => ({ enabled: false }),
    getNote: () => 'Auto-reports come back turned off.',
  },
} as const satisfies RecordDefinition;

export const sendRequest = z.object({
  day: dateField('Day').nullish().describe('The last day to cover, within a day of today in the family’s time zone.'),
  coachIds: arrayField('Coaches', recordId, MAX_RECIPIENTS).nullish().describe('Limits the send to these recipients.'),
});
export type SendRequest = z.infer<typeof sendRequest>;

export const confirmationReply = z.object({
  isConfirmed: z.boolean().describe('True if the address was confirmed before, so no mail was sent.'),
});

export const sendReply = z.object({ queued: z.number().describe('How many messages are on their way.') });
