import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { enumField, instant, NAME_LIMIT, recordId, textField } from '../records/fields';
import { isTimeZone, tidyZone } from './time-zones';

export const role = enumField('Role', ['parent', 'athlete']);
export type Role = z.infer<typeof role>;

export const family = {
  noun: 'family setting',
  plural: 'family settings',
  fields: z.object({
    name: textField('Family name', NAME_LIMIT),
    unit: enumField('Unit', ['km', 'mi']),
    timeZone: textField('Time zone', NAME_LIMIT)
      .overwrite(tidyZone)
      .refine(isTimeZone, 'Time zone must be a name like America/Chicago.'),
  }),
  serverFields: z.object({ createdAt: instant, hasRecoveryKey: z.boolean() }),
  remover: 'server',
  restore: { mode: 'skip' },
} as const satisfies RecordDefinition;

export const member = {
  noun: 'member',
  plural: 'members',
  fields: z.object({
    displayName: textField('Your name', NAME_LIMIT),
    /** The athlete that this member is, on an athlete's own phone. */
    athleteId: recordId.nullish(),
  }),
  serverFields: z.object({ familyId: recordId, role, deviceIds: z.array(recordId) }),
  links: { athleteId: 'athlete' },
  writer: 'self',
  remover: 'server',
  titleField: 'displayName',
  onDelete: 'erase',
  restore: { mode: 'skip', getNote: () => 'Members are skipped. Invite anyone who is missing.' },
} as const satisfies RecordDefinition;
