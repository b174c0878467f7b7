import { envelope } from '@cleatbook/domain/sync/protocol';
import { z } from 'zod';
import type { FamilyTransaction } from '../db/family-transaction';

export const changeReply = z.object({
  records: z.array(envelope.loose()).describe('The records that the call changed.'),
  cursor: z.number().describe('The family’s cursor once the change was stored.'),
});

/** A phone whose sync is off learns from the reply what its call did. */
export function returnChanges(
  work: (write: FamilyTransaction) => Promise<void>,
): (write: FamilyTransaction) => Promise<z.infer<typeof changeReply>> {
  return (write) => work(write).then(() => ({ records: write.stored, cursor: write.cursor }));
}
