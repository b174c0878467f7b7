import { randomUUID } from 'node:crypto';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { LAST_PARENT } from '@cleatbook/domain/family/wording';
import { createTombstone } from '@cleatbook/domain/sync/deletion';
import { getNextTimestamp, PREFILLED_AT } from '@cleatbook/domain/sync/timestamps';
import { and, eq, inArray } from 'drizzle-orm';
import { CHANGES_CHANNEL, SERVER_AUTHOR, type FamilyTransaction } from '../db/family-transaction';
import { devices } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { enqueueJobs } from '../jobs/job';
import { ERASE_FAMILY_CLIPS } from '../videos/jobs';
import { addDevice, revokeTokens } from './devices';
import { voidSignInSecrets } from './recovery-key';

function createNoMemberError(): HttpError {
  return new HttpError(404, 'notFound', 'That person is not in your family.');
}

export async function addMember(write: FamilyTransaction, displayName: string, role: Role): Promise<Credentials> {
  const id = randomUUID();
  await write.create('member', [{ id, displayName, role }]);
  return addDevice(write, { id });
}

/** A parent without a confirmed phone does not count, since the key that would sign them in is about to be voided. */
async function endParentAccess(write: FamilyTransaction): Promise<void> {
  const parentIds = (await write.listBy('member', 'role', 'parent')).map(({ id }) => id);
  const isParentDevice = and(
    eq(devices.familyId, write.familyId),
    inArray(devices.memberId, parentIds),
    eq(devices.isUnconfirmed, false),
  );
  if ((await write.db.$count(devices, isParentDevice)) === 0) throw new HttpError(409, 'lastParent', LAST_PARENT);
  await voidSignInSecrets(write);
}

export async function changeRole(write: FamilyTransaction, id: string, role: Role): Promise<void> {
  const member = await write.get('member', id);
  if (!member) throw createNoMemberError();
  if (member.role === role) return;
  await write.setServerFields('member', id, { role, roleChangedAt: getNextTimestamp(write.now, member.roleChangedAt) });
  if (member.role === 'parent') await endParentAccess(write);
}

/** Replaces the member's record with a tombstone, and keeps their name as an author's. */
export async function storeMemberTombstone(
  write: FamilyTransaction,
  { id, displayName, updatedAt }: { id: string; displayName?: string; updatedAt?: string },
): Promise<void> {
  const tombstone = createTombstone({ recordType: 'member', id }, getNextTimestamp(write.now, updatedAt));
  await write.put([{ ...tombstone, updatedBy: SERVER_AUTHOR }]);
  const [storedName] = await write.read('formerMember', [id]);
  if (!displayName || storedName) return;
  // Not dated now: after a database restore, that would outrank a correction that a phone resends.
  const envelope = { updatedAt: updatedAt ?? PREFILLED_AT, updatedBy: SERVER_AUTHOR, deleted: false };
  await write.put([{ recordType: 'formerMember', id, displayName, ...envelope }]);
}

/** After a database restore, phones may list someone whom the server has lost, and who may have been a parent. */
export async function removeMember(write: FamilyTransaction, id: string): Promise<void> {
  const [stored] = await write.read('member', [id]);
  if (stored?.deleted) return;
  const member = await write.get('member', id);
  if (!member && (await write.db.$count(devices, eq(devices.memberId, id))) > 0) throw createNoMemberError();
  await storeMemberTombstone(write, member ?? { id });
  await revokeTokens(write, 'removed', eq(devices.memberId, id));
  if (member?.role !== 'athlete') await endParentAccess(write);
}

export async function eraseFamily(write: FamilyTransaction): Promise<void> {
  const { client, familyId } = write;
  await revokeTokens(write, 'familyDeleted');
  await client.query('delete from spaces where id = $1', [familyId]);
  await enqueueJobs(client, ERASE_FAMILY_CLIPS, [{ familyId }]);
  await client.query('select pg_notify($1, $2)', [CHANGES_CHANNEL, familyId]);
}
