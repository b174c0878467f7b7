import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLeaveFamily, useMemberActions } from '@/features/family/use-access';
import { useBusy } from '@/components/use-busy';
import { useProvided, useSession } from '@/features/app/context';
import { useExport } from '@/features/backup/use-export';
import { goBack, open } from '@/features/app/navigation';
import { useFamily, useIsParent, useList, useSetting } from '@/features/records/use-records';
import { FamilySections } from '@/features/family/family-sections';
import { SettingsScreen } from './settings-screen';
import { APP_VERSION } from '@/features/app/about';
import { Invites } from '@/features/family/invites';
import { AppLockContext } from '@/features/lock/lock-gate';
import { ReminderSettings } from '@/features/reminders/reminder-settings';
import { SyncSettings } from '@/features/sync/sync-settings';
import { showFailure } from '@/components/overlay/toast';
import { LOCK_ENABLED } from '@/store/settings/lock';

export function SettingsRoute(): ReactNode {
  const { memberId, records, recordStore } = useSession();
  const appLock = useProvided(AppLockContext);
  const family = useFamily();
  const members = useList('member');
  const isParent = useIsParent();
  const [hasLock] = useSetting(LOCK_ENABLED);
  const { manage } = useMemberActions();
  const leave = useLeaveFamily();
  const [isLeaving, run] = useBusy();
  return (
    <SettingsScreen
      isParent={isParent}
      rejected={useStore(recordStore.state, ({ queue }) => queue.filter((entry) => entry.rejected).length)}
      hasLock={hasLock}
      isLeaving={isLeaving}
      version={APP_VERSION}
      onBack={goBack}
      onRejected={() => open('/rejected')}
      onLock={(isOn) => void appLock.setEnabled(isOn).catch(showFailure)}
      onRecoveryKey={() => open('/recovery-key')}
      {...useExport()}
      onPrivacy={() => open('/privacy')}
      onRestore={() => open('/restore')}
      onLeave={() => run(leave)}
      onDelete={() => open('/delete-family')}
    >
      {family && (
        <FamilySections
          family={family}
          members={members}
          selfId={memberId}
          onEdit={() => open('/family')}
          onUnit={(unit) => records.save('family', family.id, { unit })}
          onRename={() => open('/name')}
          onManage={isParent ? (member) => void manage(member).catch(showFailure) : undefined}
        />
      )}
      {isParent && <Invites />}
      <ReminderSettings />
      <SyncSettings />
    </SettingsScreen>
  );
}
