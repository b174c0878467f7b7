import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { instant, line, NAME_LIMIT, optionalLine, recordId, whole } from '../records/fields';

export const coachContact = {
  fields: z.object({
    athleteId: recordId,
    name: line('Name', NAME_LIMIT),
    email: optionalLine('Email', 254),
    phone: optionalLine('Phone', 30),
  }),
  parents: { athleteId: 'athlete' },
  writer: 'parent',
} as const satisfies RecordDefinition;

export const reportSchedule = {
  fields: z.object({
    athleteId: recordId,
    enabled: z.boolean(),
    weekday: whole('Weekday', 0, 6),
    hour: whole('Hour', 0, 23),
    recipientIds: z.array(recordId).max(10),
  }),
  serverFields: z.object({ lastSentAt: instant.nullable(), lastError: z.string().nullable() }),
  parents: { athleteId: 'athlete' },
  idField: 'athleteId',
  links: { recipientIds: 'coachContact' },
  writer: 'parent',
} as const satisfies RecordDefinition;
