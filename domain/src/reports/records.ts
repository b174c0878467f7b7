import { z } from 'zod';
import { emailAddress, phoneNumber } from '../contacts';
import type { RecordDefinition } from '../records/definition';
import { instant, textField, NAME_LIMIT, recordId, integerField } from '../records/fields';

const MOST_RECIPIENTS = 10;

export const coachContact = {
  fields: z.object({
    athleteId: recordId,
    name: textField('Name', NAME_LIMIT),
    email: emailAddress,
    phone: phoneNumber,
  }),
  serverFields: z.object({ emailStopped: z.boolean(), phoneStopped: z.boolean() }),
  parents: { athleteId: 'athlete' },
  writer: 'parent',
} as const satisfies RecordDefinition;

export const reportSettings = z.object({
  enabled: z.boolean('Enabled must be true or false.'),
  weekday: integerField('Weekday', 0, 6),
  hour: integerField('Hour', 0, 23),
  recipientIds: z
    .array(recordId, 'Recipients must be a list of coach ids.')
    .max(MOST_RECIPIENTS, `A report can go to up to ${MOST_RECIPIENTS} coaches.`),
});
export type ReportSettings = z.infer<typeof reportSettings>;

export const reportSchedule = {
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
} as const satisfies RecordDefinition;

export const sendReply = z.object({ queued: z.number().describe('How many messages are on their way.') });
