import { z } from 'zod';
import { emailAddress, phoneNumber } from '../contacts';
import type { RecordDefinition } from '../records/definition';
import { arrayField, instant, integerField, NAME_LIMIT, recordId, textField } from '../records/fields';

const MAX_RECIPIENTS = 10;

export const coachContact = {
  noun: 'coach contact',
  plural: 'coach contacts',
  fields: z.object({
    athleteId: recordId,
    name: textField('Name', NAME_LIMIT),
    email: emailAddress,
    phone: phoneNumber,
    teamId: recordId.nullish(),
  }),
  serverFields: z.object({ emailStopped: z.boolean(), phoneStopped: z.boolean() }),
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

export const sendReply = z.object({ queued: z.number().describe('How many messages are on their way.') });
