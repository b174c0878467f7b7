import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLeaveFamily, useMemberActions } from '../../hooks/access';
import { useBusy } from '../../hooks/busy';
import { useProvided, useSession } from '../../hooks/context';
import { useExport } from '../../hooks/export';
import { goBack, open } from '../../hooks/navigation';
import { useFamily, useIsParent, useList, useLocalValue } from '../../hooks/records';
import { FamilySections } from '../../screens/settings/FamilySections';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { APP_VERSION } from '../../shell/about';
import { AccessNotices } from '../../shell/AccessNotices';
import { Invites } from '../../shell/Invites';
import { AppLockContext } from '../../shell/LockGate';
import { ReminderSettings } from '../../shell/ReminderSettings';
import { SyncSettings } from '../../shell/SyncSettings';
import { LOCK_ENABLED } from '../../state/app-lock';
import { showFailure } from '../../ui/Toast';

export default function SettingsRoute(): ReactNode {
  const { memberId, records, replica } = useSession();
  const appLock = useProvided(AppLockContext);
  const family = useFamily();
  const members = useList('member');
  const isParent = useIsParent();
  const [hasLock] = useLocalValue(LOCK_ENABLED);
  const { manage } = useMemberActions();
  const leave = useLeaveFamily();
  const [isLeaving, run] = useBusy();
  return (
    <SettingsScreen
      isParent={isParent}
      rejected={useStore(replica.state, ({ queue }) => queue.filter((entry) => entry.rejected).length)}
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
      <AccessNotices />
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
