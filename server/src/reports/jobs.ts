import { recordId } from '@cleatbook/domain/records/fields';
import { z } from 'zod';
import { defineJob } from '../jobs/job';

export const START_REPORT = defineJob({
  name: 'startReport',
  payloadSchema: z.object({ familyId: recordId, athleteId: recordId }),
  maxAttempts: 3,
  getKey: ({ familyId, athleteId }) => `report/${familyId}/${athleteId}`,
});

/** `id` is the id of a row in `report_messages`. */
export const SEND_REPORT = defineJob({
  name: 'sendReport',
  payloadSchema: z.object({ id: recordId }),
  maxAttempts: 3,
  getKey: ({ id }) => id,
  isSlow: true,
  hasOwnWorkers: true,
});
