import type { AccessSnapshot } from '@cleatbook/domain/family/access-snapshot';
import type { FamilyTransaction } from '../db/family-transaction';
import type { DeviceOwner } from '../http/device-loader';
import { listDevices, revokeDevice } from './devices';
import { voidInvites } from './invites';
import { changeRole, removeMember, storeMemberTombstone } from './members';
import { voidSignInSecrets } from './recovery-key';

function isNewer(known: string | null | undefined, stored: string | undefined): boolean {
  return !!known && (!stored || Date.parse(known) > Date.parse(stored));
}

/** They joined after the backup. The code that each used may be open again. */
async function removeLostMembers(write: FamilyTransaction, snapshot: AccessSnapshot): Promise<void> {
  const lostMembers = new Map(
    [...snapshot.removedMemberIds.map((id) => ({ id })), ...snapshot.members].map((member) => [member.id, member]),
  );
  for (const { id } of await write.read('member', [...lostMembers.keys()])) lostMembers.delete(id);
  for (const member of lostMembers.values()) await storeMemberTombstone(write, member);
  if (lostMembers.size > 0) await voidInvites(write);
}

/**
 * Takes away again the access that a database restore gave back. It never adds a member, a phone or a role, and it spares
 * `caller`, so the family keeps a parent. Applying the same snapshot again changes nothing.
 */
export async function reapplyRemovals(
  write: FamilyTransaction,
  caller: DeviceOwner,
  snapshot: AccessSnapshot,
): Promise<void> {
  const family = await write.get('family', write.familyId);
  if (isNewer(snapshot.recoveryKeyChangedAt, family?.recoveryKeyChangedAt)) await voidSignInSecrets(write);

  for (const { id, deleted } of await write.read('member', snapshot.removedMemberIds))
    if (!deleted && id !== caller.memberId) await removeMember(write, id);

  for (const { id, roleChangedAt } of await write.listBy('member', 'role', 'parent')) {
    const known = snapshot.members.find((member) => member.id === id);
    const wasDemoted = known?.role === 'athlete' && isNewer(known.roleChangedAt, roleChangedAt);
    if (wasDemoted && id !== caller.memberId) await changeRole(write, id, 'athlete');
  }

  for (const { id, isCurrent } of await listDevices(write.db, caller))
    if (!isCurrent && snapshot.revokedDeviceIds.includes(id)) await revokeDevice(write, id);

  await removeLostMembers(write, snapshot);
}
