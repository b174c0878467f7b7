import { randomUUID } from 'node:crypto';
import type { RevocationReason } from '@cleatbook/domain/errors';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { LAST_PARENT } from '@cleatbook/domain/family/wording';
import { createTombstone } from '@cleatbook/domain/sync/deletion';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { and, eq } from 'drizzle-orm';
import { CHANGES_CHANNEL, SERVER_AUTHOR, type FamilyTransaction } from '../db/family-transaction';
import { devices, members, revokedTokens } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { enqueueJobs } from '../jobs/job';
import { hashSecret } from '../lib/hash';
import { ERASE_FAMILY_CLIPS } from '../videos/jobs';
import { voidInvites } from './invites';
import { voidRecoveryKey } from './recovery-key';
import { newToken } from './secrets';

const noSuchMember = (): HttpError => new HttpError(404, 'notFound', 'That person is not in your family.');

export async function admit(write: FamilyTransaction, displayName: string, role: Role): Promise<Credentials> {
  const { familyId } = write;
  const [memberId, deviceId, token] = [randomUUID(), randomUUID(), newToken()];
  await write.create('member', [{ id: memberId, displayName, role, deviceIds: [deviceId] }]);
  await write.db.insert(devices).values({ tokenHash: hashSecret(token), id: deviceId, familyId, memberId });
  return { familyId, memberId, token };
}

/** One member's phones, or else the whole family's. */
async function revokeTokens(
  { db, familyId }: FamilyTransaction,
  reason: RevocationReason,
  memberId?: string,
): Promise<void> {
  const revoked = await db
    .delete(devices)
    .where(and(eq(devices.familyId, familyId), memberId ? eq(devices.memberId, memberId) : undefined))
    .returning();
  if (revoked.length > 0)
    await db.insert(revokedTokens).values(revoked.map(({ tokenHash }) => ({ tokenHash, reason })));
}

/** Someone who stops being a parent may still hold the key or a code, and either would let them back in as one. */
async function closeWaysBack(write: FamilyTransaction): Promise<void> {
  const parents = await write.db.$count(members, and(eq(members.familyId, write.familyId), eq(members.role, 'parent')));
  if (parents === 0) throw new HttpError(409, 'lastParent', LAST_PARENT);
  await voidRecoveryKey(write);
  await voidInvites(write);
}

export async function changeRole(write: FamilyTransaction, id: string, role: Role): Promise<void> {
  const member = await write.get('member', id);
  if (!member) throw noSuchMember();
  if (member.role === role) return;
  await write.setServerFields('member', id, { role });
  if (member.role === 'parent') await closeWaysBack(write);
}

/** After a database restore, phones may list someone whom the server has lost, and who may have been a parent. */
export async function removeMember(write: FamilyTransaction, id: string, now: number): Promise<void> {
  const [member] = await write.read('member', [id]);
  if (!member && (await write.db.$count(devices, eq(devices.memberId, id))) > 0) throw noSuchMember();
  await write.put([
    {
      ...createTombstone({ recordType: 'member', id }, getNextTimestamp(now, member?.updatedAt)),
      updatedBy: SERVER_AUTHOR,
    },
  ]);
  await revokeTokens(write, 'removed', id);
  if (!member || member.role === 'parent') await closeWaysBack(write);
}

export async function eraseFamily(write: FamilyTransaction): Promise<void> {
  const { client, familyId } = write;
  await revokeTokens(write, 'familyDeleted');
  await client.query('delete from spaces where id = $1', [familyId]);
  await enqueueJobs(client, ERASE_FAMILY_CLIPS, [{ familyId }]);
  await client.query('select pg_notify($1, $2)', [CHANGES_CHANNEL, familyId]);
}
