import { REVOCATION_REASONS } from '@cleatbook/domain/errors';
import { z } from 'zod';
import { defineJob } from '../jobs/job';

export const LOG_REVOCATION = defineJob({
  name: 'logRevocation',
  payloadSchema: z.object({ familyId: z.uuid(), tokenHash: z.string(), reason: z.enum(REVOCATION_REASONS) }),
});

export const LOG_KEY_CHANGE = defineJob({
  name: 'logKeyChange',
  payloadSchema: z.object({ familyId: z.uuid(), changedAt: z.number(), keyHash: z.string().nullable() }),
});

export const REAPPLY_REVOCATIONS = defineJob({
  name: 'reapplyRevocations',
  payloadSchema: z.object({}),
  getKey: () => 'reapplyRevocations',
});
