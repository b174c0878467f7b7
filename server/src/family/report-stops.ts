import { randomBytes } from 'node:crypto';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { createTombstone } from '@cleatbook/domain/sync/deletion';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { type FamilyTransaction, SERVER_AUTHOR } from '../db/family-transaction';
import { reportConsents } from '../db/tables/reports';
import { markStopped } from '../reports/consent';

/** Stores a coach's choice as a record, so that the family's phones and exports have it. */
export async function storeReportStop(
  write: FamilyTransaction,
  addressHash: string,
  isStopped: boolean,
): Promise<void> {
  const [stored] = await write.read('reportStop', [addressHash]);
  if (stored?.deleted === !isStopped) return;
  const ref = { recordType: 'reportStop', id: addressHash };
  const updatedAt = getNextTimestamp(write.now, stored?.updatedAt);
  const record = isStopped
    ? { ...ref, updatedAt, deleted: false, stoppedAt: updatedAt }
    : createTombstone(ref, updatedAt);
  await write.put([{ ...record, updatedBy: SERVER_AUTHOR }]);
}

/** Enforces the stops among `records` that a phone pushed, from an export or after a database restore. */
export async function enforcePushedStops(write: FamilyTransaction, records: readonly SyncRecord[]): Promise<void> {
  const { familyId } = write;
  const consents = records
    .filter(
      ({ recordType, deleted, updatedBy }) => recordType === 'reportStop' && !deleted && updatedBy !== SERVER_AUTHOR,
    )
    .map(({ id }) => ({ familyId, addressHash: id, token: randomBytes(12).toString('hex'), isStopped: true }));
  if (consents.length === 0) return;
  await write.db
    .insert(reportConsents)
    .values(consents)
    .onConflictDoUpdate({ target: [reportConsents.familyId, reportConsents.addressHash], set: { isStopped: true } });
  await markStopped(write);
}
