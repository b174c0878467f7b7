import { REVOCATION_REASONS } from '@cleatbook/domain/errors';
import { z } from 'zod';
import { defineJob } from '../jobs/job';

export const LOG_REVOCATION = defineJob({
  name: 'logRevocation',
  payloadSchema: z.object({ familyId: z.uuid(), tokenHash: z.string(), reason: z.enum(REVOCATION_REASONS) }),
});

export const REAPPLY_REVOCATIONS = defineJob({
  name: 'reapplyRevocations',
  payloadSchema: z.object({}),
  getKey: () => 'reapplyRevocations',
});
