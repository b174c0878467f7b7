import type { FamilyDevice } from '@cleatbook/domain/family/devices';
import { A_ROLE, LAST_PARENT } from '@cleatbook/domain/family/wording';
import { pluralize } from '@cleatbook/domain/words';
import { ask, confirm } from '@/components/overlay/dialog';
import { showToast } from '@/components/overlay/toast';
import { refreshDevices, removeMember, revokeDevice, setRole } from '@/store/access';
import { countUnsentClips } from '@/store/local-clip-store';
import type { Session } from '@/store/session';
import type { SessionManager } from '@/store/session-manager';
import { HAS_RECOVERED } from '@/store/settings/access';
import { getDeviceName, isLastActiveParent, type Member } from './members-model';

// Each action asks first, because none can be undone from this phone alone.

function addKeyWarning(message: string, { role }: Member): string {
  return role === 'parent' ? `${message} The recovery key and open invites stop working.` : message;
}

export async function confirmRoleChange(session: Session, member: Member): Promise<void> {
  const role = member.role === 'parent' ? 'athlete' : 'parent';
  const message =
    role === 'parent'
      ? 'Parents can invite and remove people, and delete the family.'
      : addKeyWarning('Athletes cannot invite or remove people.', member);
  const title = `Make ${member.displayName} ${A_ROLE[role]}?`;
  if (!(await confirm({ title, message, action: 'Change role' }))) return;
  await setRole(session, member.id, role);
  showToast(`${member.displayName} is now ${A_ROLE[role]}`);
}

/** Resolves to whether the member was removed. */
export async function confirmMemberRemoval(session: Session, member: Member): Promise<boolean> {
  const message = addKeyWarning('Their phones are shut out and cleared. What they saved stays.', member);
  if (!(await confirm({ title: `Remove ${member.displayName}?`, message, action: 'Remove member' }))) return false;
  await removeMember(session, member.id);
  showToast(`${member.displayName} was removed`);
  return true;
}

export async function confirmDeviceRemoval(session: Session, member: Member, device: FamilyDevice): Promise<void> {
  const isOwn = member.id === session.memberId;
  const owner = isOwn ? 'your other' : `${member.displayName}’s`;
  const title = `Remove ${owner} ${getDeviceName(device) ?? 'phone'}?`;
  const message = addKeyWarning('It is shut out now, and clears itself when it next connects.', member);
  if (!(await confirm({ title, message, action: 'Remove phone' }))) return;
  await revokeDevice(session, device.id);
  if (isOwn) session.settings.set(HAS_RECOVERED, false);
  showToast('The phone was removed');
}

export async function confirmLeaving(sessionManager: SessionManager, session: Session): Promise<void> {
  const { recordSet, queue } = session.recordStore.state.getState();
  const parents = recordSet.listBy('member', 'role', 'parent');
  const isParent = parents.some(({ id }) => id === session.memberId);
  const devices = isParent && parents.length > 1 ? await refreshDevices(session) : [];
  if (isLastActiveParent(parents, devices, session.memberId)) {
    const title = parents.length === 1 ? 'You’re the only parent' : 'No other parent’s phone has synced';
    return ask<void>({ title, message: LAST_PARENT, cancel: 'OK' }, []);
  }
  const clipCount = countUnsentClips(session);
  const message = [
    queue.length > 0 && `${pluralize(queue.length, 'change has', 'changes have')} not synced and will be lost.`,
    clipCount > 0 && `${pluralize(clipCount, 'clip has', 'clips have')} not uploaded and never will.`,
    'This phone and its reminders are cleared. Your family keeps its data, and you need a new invite to come back.',
  ]
    .filter(Boolean)
    .join('\n\n');
  if (await confirm({ title: 'Leave this family?', message, action: 'Leave' })) await sessionManager.leave(session);
}
