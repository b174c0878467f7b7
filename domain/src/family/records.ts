import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { enumField, instant, NAME_LIMIT, recordId, textField } from '../records/fields';
import { isTimeZone, normalizeTimeZone, repairTimeZone } from './time-zones';

export const role = enumField('Role', ['parent', 'athlete']);
export type Role = z.infer<typeof role>;

export const family = {
  noun: 'family setting',
  plural: 'family settings',
  fields: z.object({
    name: textField('Family name', NAME_LIMIT),
    unit: enumField('Unit', ['km', 'mi']),
    timeZone: textField('Time zone', NAME_LIMIT)
      .overwrite(normalizeTimeZone)
      .refine(isTimeZone, 'Time zone must be a name like America/Chicago.'),
  }),
  serverFields: z.object({ createdAt: instant, hasRecoveryKey: z.boolean(), recoveryKeyChangedAt: instant }),
  parentOnlyFields: ['timeZone'],
  repair: repairTimeZone,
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
  serverFields: z.object({
    familyId: recordId,
    role,
    roleChangedAt: instant,
    deviceIds: z.array(recordId),
    revokedDeviceIds: z.array(recordId),
  }),
  links: { athleteId: 'athlete' },
  writer: 'self',
  remover: 'server',
  titleField: 'displayName',
  onDelete: 'erase',
  restore: { mode: 'skip' },
} as const satisfies RecordDefinition;

/** The name of someone who is no longer a member, under their member id, so that it stays on what they wrote. */
export const formerMember = {
  noun: 'author’s name',
  plural: 'authors’ names',
  fields: z.object({ displayName: textField('Name', NAME_LIMIT) }),
  writer: 'parent',
  titleField: 'displayName',
  onDelete: 'erase',
  restore: {
    mode: 'ifNew',
    getOverrides: () => ({}),
    getNote: () => 'Members come back only as names on what they wrote. Invite anyone who is missing.',
  },
} as const satisfies RecordDefinition;
