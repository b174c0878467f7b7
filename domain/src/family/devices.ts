import { z } from 'zod';
import { enumField } from '../records/fields';

export const deviceKind = enumField('Kind', ['iphone', 'ipad', 'android', 'other']);
export type DeviceKind = z.infer<typeof deviceKind>;

const familyDevice = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: z.string().nullable().describe('Null until the phone has reported it.'),
  lastSyncedAt: z.string().nullable().describe('Its last pull, to the minute.'),
  isCurrent: z.boolean().describe('It made this call.'),
});
export type FamilyDevice = z.infer<typeof familyDevice>;

export const deviceList = z.object({ devices: z.array(familyDevice) });
