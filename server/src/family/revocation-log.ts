import { isRevocationReason, type RevocationReason } from '@cleatbook/domain/errors';
import { groupBy } from '@cleatbook/domain/lists';
import { inArray } from 'drizzle-orm';
import { FamilyNotFoundError } from '../db/errors';
import type { FamilyTransaction } from '../db/family-transaction';
import { devices, revokedTokens } from '../db/tables/family';
import type { ClipContext } from '../videos/clip-store';
import { revokeDevice } from './devices';
import { voidInvites } from './invites';
import { eraseKeyLog, findLastKeyChange, type KeyChange, putEmptyObject } from './key-log';
import { eraseFamily } from './members';
import { setOnlyKey, voidSignInSecrets } from './recovery-key';

// Each revocation is also an empty object in the clips' storage, which a database restore does not roll back.

const DIRECTORY = 'revocations';

interface Revocation {
  familyId: string;
  tokenHash: string;
  reason: RevocationReason;
}

export async function logRevocation(context: ClipContext, { familyId, tokenHash, reason }: Revocation): Promise<void> {
  await putEmptyObject(context, `${DIRECTORY}/${familyId}.${tokenHash}.${reason}`);
  if (reason === 'familyDeleted') await eraseKeyLog(context, familyId);
}

function parseKey(key: string): Revocation[] {
  const [familyId = '', tokenHash = '', reason = ''] = key.slice(DIRECTORY.length + 1).split('.');
  return isRevocationReason(reason) ? [{ familyId, tokenHash, reason }] : [];
}

async function listLostRevocations({ storage, pool }: ClipContext): Promise<Revocation[]> {
  const logged = (await storage.listObjects(DIRECTORY)).flatMap(({ key }) => parseKey(key));
  const { rows } = await pool.query<{ hash: string }>(
    'select unnest($1::text[]) as hash except select token_hash from revoked_tokens',
    [logged.map(({ tokenHash }) => tokenHash)],
  );
  const lostHashes = new Set(rows.map(({ hash }) => hash));
  return logged.filter(({ tokenHash }) => lostHashes.has(tokenHash));
}

async function revokeAgain(
  write: FamilyTransaction,
  revocations: readonly Revocation[],
  lastKeyChange: KeyChange | undefined,
): Promise<void> {
  if (revocations.some(({ reason }) => reason === 'familyDeleted')) return eraseFamily(write);
  const family = await write.get('family', write.familyId);
  const storedKeyTime = Date.parse(family?.recoveryKeyChangedAt ?? '') || 0;
  const tokenHashes = revocations.map(({ tokenHash }) => tokenHash);
  const restoredDevices = await write.db.select().from(devices).where(inArray(devices.tokenHash, tokenHashes));
  for (const { id } of restoredDevices) await revokeDevice(write, id);
  // The code that a removed phone joined with may be open again.
  await voidInvites(write);
  // A phone that signed in after the backup has no row, and may have been a parent's that knows the key.
  const revokedCount = await write.db.$count(revokedTokens, inArray(revokedTokens.tokenHash, tokenHashes));
  if (revokedCount < tokenHashes.length) await voidSignInSecrets(write);
  // Each revocation of a parent also logs a voided key, so no revoked parent knows the last logged one.
  if (lastKeyChange?.keyHash && lastKeyChange.changedAt > storedKeyTime) await setOnlyKey(write, lastKeyChange.keyHash);
}

async function reapplyToFamily(context: ClipContext, familyId: string, revocations: Revocation[]): Promise<void> {
  const lastKeyChange = await findLastKeyChange(context, familyId);
  try {
    await context.write(familyId, (write) => revokeAgain(write, revocations, lastKeyChange));
  } catch (error) {
    if (!(error instanceof FamilyNotFoundError)) throw error;
  }
  // A phone that joined after the backup has no row to revoke, and must still learn to erase itself.
  await context.db.insert(revokedTokens).values(revocations).onConflictDoNothing();
}

/** Repeats the logged revocations that the database lacks, which it does only after a restore. */
export async function reapplyLoggedRevocations(context: ClipContext): Promise<void> {
  const lostRevocations = await listLostRevocations(context);
  for (const [familyId, revocations] of groupBy(lostRevocations, (revocation) => revocation.familyId))
    await reapplyToFamily(context, familyId, revocations);
}
