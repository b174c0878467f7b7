import { type ReactNode, useState } from 'react';
import { confirm } from '@/components/overlay/dialog';
import { useBusy } from '@/components/use-busy';
import { useSession, useSessionManager } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useFamily, useList, useSetting } from '@/features/records/use-records';
import { replaceRecoveryKey } from '@/store/access';
import { IS_RECOVERY_KEY_UNSAVED } from '@/store/settings/home';
import { RecoveryKeyScreen } from './recovery-key-screen';
import { useSecretSharing } from './use-access';

const REPLACE_QUESTION = {
  title: 'Replace the key?',
  message: 'The old key stops working, for every parent.',
  action: 'Replace key',
};

export function RecoveryKeyRoute(): ReactNode {
  const session = useSession();
  const sessionManager = useSessionManager();
  const { saveKey } = useSecretSharing();
  const [isUnsaved, setIsUnsaved] = useSetting(IS_RECOVERY_KEY_UNSAVED);
  const serverHasKey = useFamily()?.hasRecoveryKey ?? true;
  // Another parent may have replaced the initial key and saved the new one.
  const isOnlyParent = !useList('member').some(({ id, role }) => role === 'parent' && id !== session.memberId);
  const hasSavedKey = serverHasKey && !(isUnsaved && isOnlyParent);
  const [newKey, setNewKey] = useState(() =>
    serverHasKey && isOnlyParent ? sessionManager.state.getState().initialRecoveryKey : undefined,
  );
  const [isBusy, run] = useBusy();

  const forgetInitialKey = (): void => sessionManager.state.setState({ initialRecoveryKey: undefined });
  const replaceKey = async (): Promise<void> => {
    if (hasSavedKey && !(await confirm(REPLACE_QUESTION))) return;
    forgetInitialKey();
    // Set before the request, because the server may replace the key although its reply is lost.
    setIsUnsaved(true);
    run(() => replaceRecoveryKey(session).then(setNewKey));
  };
  const confirmSaved = (): void => {
    forgetInitialKey();
    setIsUnsaved(false);
    goBack();
  };
  return (
    <RecoveryKeyScreen
      hasKey={hasSavedKey}
      newKey={newKey}
      isBusy={isBusy}
      onMake={() => void replaceKey()}
      onSave={saveKey}
      onConfirmSaved={confirmSaved}
      onClose={goBack}
    />
  );
}
