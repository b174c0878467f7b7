import { type IssuedKey, normalizeCode } from '@cleatbook/domain/family/entry';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { FamilyTransaction } from '../db/family-transaction';
import { spaces } from '../db/tables/core';
import { pendingRecoveryKeys } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { enqueueJobs } from '../jobs/job';
import { hashSecret } from '../lib/hash';
import { voidInvites } from './invites';
import { LOG_KEY_CHANGE } from './jobs';
import { createRecoveryKey } from './secrets';

/** Makes `recoveryKeyHash` the family's only key, or leaves it none. */
export async function setOnlyKey(write: FamilyTransaction, recoveryKeyHash: string | null): Promise<void> {
  const { db, client, familyId, now } = write;
  const family = await write.get('family', familyId);
  const recoveryKeyChangedAt = getNextTimestamp(now, family?.recoveryKeyChangedAt);
  await db.update(spaces).set({ recoveryKeyHash }).where(eq(spaces.id, familyId));
  await db.delete(pendingRecoveryKeys).where(eq(pendingRecoveryKeys.familyId, familyId));
  await write.setServerFields('family', familyId, { hasRecoveryKey: recoveryKeyHash !== null, recoveryKeyChangedAt });
  await enqueueJobs(client, LOG_KEY_CHANGE, [
    { familyId, changedAt: Date.parse(recoveryKeyChangedAt), keyHash: recoveryKeyHash },
  ]);
}

/** The earlier keys stop working now or, with `needsConfirmation`, when the new one is confirmed. */
export async function issueRecoveryKey(write: FamilyTransaction, needsConfirmation = false): Promise<IssuedKey> {
  const recoveryKey = createRecoveryKey();
  const keyHash = hashSecret(normalizeCode(recoveryKey));
  if (needsConfirmation) await write.db.insert(pendingRecoveryKeys).values({ keyHash, familyId: write.familyId });
  else await setOnlyKey(write, keyHash);
  return { recoveryKey, keyId: keyHash };
}

async function findFamilyId(db: Database, keyHash: string): Promise<string | undefined> {
  const [family] = await db
    .select({ id: spaces.id })
    .from(spaces)
    .where(eq(spaces.recoveryKeyHash, keyHash))
    .union(
      db
        .select({ id: pendingRecoveryKeys.familyId })
        .from(pendingRecoveryKeys)
        .where(eq(pendingRecoveryKeys.keyHash, keyHash)),
    );
  return family?.id;
}

/** A repeated confirmation changes nothing, so it cannot void a key that was issued since. */
export async function confirmRecoveryKey(write: FamilyTransaction, keyHash: string): Promise<void> {
  const { db, familyId } = write;
  if ((await findFamilyId(db, keyHash)) !== familyId)
    throw new HttpError(404, 'wrongKey', 'That key no longer works. Make a new one.');
  const isConfirmed = (await db.$count(spaces, and(eq(spaces.id, familyId), eq(spaces.recoveryKeyHash, keyHash)))) > 0;
  if (!isConfirmed) await setOnlyKey(write, keyHash);
}

/** Whoever loses a parent's access may know a key or a code, and either would let them back in. */
export async function voidSignInSecrets(write: FamilyTransaction): Promise<void> {
  await setOnlyKey(write, null);
  await voidInvites(write);
}

/** Runs `work` on the family that has `recoveryKey`, and checks the key again under its lock. */
export async function writeWithRecoveryKey<Result>(
  context: Context,
  recoveryKey: string,
  work: (write: FamilyTransaction) => Promise<Result>,
): Promise<Result> {
  const message = 'That key is wrong or no longer works. Check it, or ask a parent for an invite code.';
  const wrongKey = new HttpError(404, 'wrongKey', message);
  const keyHash = hashSecret(recoveryKey);
  const familyId = await findFamilyId(context.db, keyHash);
  if (!familyId) throw wrongKey;
  return context.write(familyId, async (write) => {
    if ((await findFamilyId(write.db, keyHash)) !== familyId) throw wrongKey;
    return work(write);
  });
}
