import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { choice, instant, line, NAME_LIMIT, recordId } from '../records/fields';

export const role = choice('Role', ['parent', 'athlete']);
export type Role = z.infer<typeof role>;

function isTimeZone(timeZone: string): boolean {
  try {
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const family = {
  fields: z.object({
    name: line('Family name', NAME_LIMIT),
    unit: choice('Unit', ['km', 'mi']),
    timeZone: line('Time zone', NAME_LIMIT).refine(isTimeZone, 'Time zone must be a name like America/Chicago.'),
  }),
  serverFields: z.object({ createdAt: instant, hasRecoveryKey: z.boolean() }),
  remover: 'server',
} as const satisfies RecordDefinition;

export const member = {
  fields: z.object({ displayName: line('Your name', NAME_LIMIT) }),
  serverFields: z.object({ familyId: recordId, role, deviceIds: z.array(recordId) }),
  writer: 'self',
  remover: 'server',
} as const satisfies RecordDefinition;
