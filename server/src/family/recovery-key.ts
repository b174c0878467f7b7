import { tidyCode } from '@cleatbook/domain/family/entry';
import { eq } from 'drizzle-orm';
import type { FamilyTransaction } from '../db/family-transaction';
import { spaces } from '../db/tables/core';
import { hashSecret } from '../lib/hash';
import { newRecoveryKey } from './secrets';

async function storeKey(write: FamilyTransaction, recoveryKeyHash: string | null): Promise<void> {
  await write.db.update(spaces).set({ recoveryKeyHash }).where(eq(spaces.id, write.familyId));
  await write.setServerFields('family', write.familyId, { hasRecoveryKey: recoveryKeyHash !== null });
}

/** The key before it stops working. */
export async function issueRecoveryKey(write: FamilyTransaction): Promise<string> {
  const key = newRecoveryKey();
  await storeKey(write, hashSecret(tidyCode(key)));
  return key;
}

export function voidRecoveryKey(write: FamilyTransaction): Promise<void> {
  return storeKey(write, null);
}
