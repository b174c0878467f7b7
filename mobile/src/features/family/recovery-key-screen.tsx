import { formatRecoveryNote } from '@cleatbook/domain/family/wording';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { showFailure } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { ScrollBody } from '@/components/page/body';
import { EmptyState } from '@/components/page/empty-state';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { useBusy } from '@/components/use-busy';
import { useSession, useSessionManager } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useFamily, useIsParent, useSetting } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { confirmRecoveryKey, createRecoveryKey } from '@/store/access';
import { IS_RECOVERY_KEY_UNSAVED } from '@/store/settings/home';
import { SecretPanel } from './secret-panel';

interface VisibleKey {
  recoveryKey: string;
  /** Absent for the key that came with a new family. */
  keyId?: string;
}

const WITH_KEY = {
  title: 'Your family has a key',
  hint: 'It cannot be shown again. Make a new one if it is lost or someone else has seen it.',
};
const WITHOUT_KEY = {
  title: 'Your family needs a key',
  hint: 'Cleatbook has no passwords. If no parent has their phone, this key is the only way back in.',
};

export function RecoveryKeyScreen(): ReactNode {
  const session = useSession();
  const sessionManager = useSessionManager();
  const { sharing } = useServices();
  const { hasRecoveryKey = true, recoveryKeyChangedAt } = useFamily() ?? {};
  const [isUnsaved] = useSetting(IS_RECOVERY_KEY_UNSAVED);
  const [visibleKey, setVisibleKey] = useState((): VisibleKey | undefined => {
    const recoveryKey = sessionManager.state.getState().initialRecoveryKey;
    return recoveryKey && !recoveryKeyChangedAt ? { recoveryKey } : undefined;
  });
  const [isBusy, run] = useBusy();
  if (!useIsParent()) return <NotFoundScreen />;

  const makeKey = (): void => {
    // "I saved it" takes this button's position.
    blockDoubleTap();
    run(() => createRecoveryKey(session).then(setVisibleKey));
  };
  const shareKey = (recoveryKey: string): void =>
    void sharing.shareText(formatRecoveryNote(recoveryKey), 'Cleatbook recovery key').catch(showFailure);
  const confirmSaved = async (): Promise<void> => {
    await confirmRecoveryKey(session, visibleKey?.keyId);
    sessionManager.state.setState({ initialRecoveryKey: undefined });
    goBack();
  };
  return (
    <Page title="Recovery key" onClose={goBack}>
      {visibleKey ? (
        <ScrollBody action={{ title: 'I saved it', isBusy, onPress: () => run(confirmSaved) }}>
          <SecretPanel
            testID="recovery-key"
            label="For a lost phone"
            secret={visibleKey.recoveryKey}
            size="characters"
            footnote="Shown only now"
          />
          <Row
            title="Save key"
            detail="Somewhere private, off this phone"
            onPress={() => shareKey(visibleKey.recoveryKey)}
          />
          {!!visibleKey.keyId && hasRecoveryKey && (
            <Notice text="When you tap “I saved it”, the old key stops working for every parent." />
          )}
        </ScrollBody>
      ) : (
        <ScrollBody action={{ title: 'Make new key', isBusy, onPress: makeKey }}>
          <EmptyState icon={KeyRound} {...(hasRecoveryKey && !isUnsaved ? WITH_KEY : WITHOUT_KEY)} />
        </ScrollBody>
      )}
    </Page>
  );
}
