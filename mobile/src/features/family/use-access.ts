import type { Role } from '@cleatbook/domain/family/records';
import { A_ROLE, inviteText, LAST_PARENT, recoveryText } from '@cleatbook/domain/family/wording';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { pluralize } from '@cleatbook/domain/words';
import { removeMember, setRole } from '@/store/access';
import { countUnsentClips } from '@/store/local-clip-store';
import { ask, confirm } from '@/components/overlay/dialog';
import { showFailure, showToast } from '@/components/overlay/toast';
import { useSessionManager, useServices, useSession } from '@/features/app/context';
import { HAS_RECOVERED } from '@/store/settings/access';

type Member = ActiveRecord<'member'>;

const KEY_WARNING = ' The recovery key and open invite codes stop working.';

export function useSecretSharing(): { shareCode(code: string, role: Role): void; saveKey(key: string): void } {
  const { sharing } = useServices();
  return {
    shareCode: (code, role) => void sharing.shareText(inviteText(code, role)).catch(showFailure),
    saveKey: (key) => void sharing.shareText(recoveryText(key), 'Cleatbook recovery key').catch(showFailure),
  };
}

/** What a parent can do to another member. Each asks first. */
export function useMemberActions(): {
  manage(member: Member): Promise<void>;
  remove(member: Member): Promise<void>;
} {
  const session = useSession();
  async function remove({ id, displayName, role }: Member): Promise<void> {
    const message = `That phone is shut out now, and clears itself when it next connects. What they saved here stays.${role === 'parent' ? KEY_WARNING : ''}`;
    if (!(await confirm({ title: `Remove ${displayName}?`, message, action: 'Remove' }))) return;
    await removeMember(session, id);
    if (role === 'parent') session.settings.set(HAS_RECOVERED, false);
    showToast(`${displayName} was removed`);
  }
  async function manage(member: Member): Promise<void> {
    const { id, displayName } = member;
    const role = member.role === 'parent' ? 'athlete' : 'parent';
    const message =
      role === 'parent'
        ? 'Athletes see and edit everything. Parents can also invite and remove people, and delete the family.'
        : `As an athlete they could no longer invite or remove people.${KEY_WARNING}`;
    const choice = await ask({ title: displayName, message }, [
      { value: 'role', title: role === 'parent' ? 'Make a parent' : 'Make an athlete' },
      { value: 'remove', title: 'Remove from family', kind: 'danger' },
    ]);
    if (choice === 'remove') await remove(member);
    if (choice !== 'role') return;
    await setRole(session, id, role);
    showToast(`${displayName} is now ${A_ROLE[role]}`);
  }
  return { manage, remove };
}

export function useLeaveFamily(): () => Promise<void> {
  const phone = useSessionManager();
  const session = useSession();
  return async () => {
    const { recordSet, queue } = session.recordStore.state.getState();
    const parents = recordSet.list('member').filter(({ role }) => role === 'parent');
    if (parents.length === 1 && parents[0]?.id === session.memberId)
      return ask<void>({ title: 'You’re the only parent', message: LAST_PARENT, cancel: 'OK' }, []);
    const clips = countUnsentClips(session);
    const message = [
      queue.length > 0 && `${pluralize(queue.length, 'change has', 'changes have')} not synced and will be lost.`,
      clips > 0 && `${pluralize(clips, 'clip has', 'clips have')} not uploaded and never will.`,
      'This phone and its reminders are cleared. Your family keeps its data, and you need a new invite to come back.',
    ]
      .filter(Boolean)
      .join('\n\n');
    if (await confirm({ title: 'Leave this family?', message, action: 'Leave' })) await phone.leave(session);
  };
}
