import type { CreatedFamily } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { useSecretSharing } from '@/features/family/use-access';
import { useSessionManager } from '@/features/app/context';
import { FoundedScreen } from './founded-screen';

/** What a parent sees once, right after creating the family. */
export function Founding({ founded: { inviteCode, recoveryKey } }: { founded: CreatedFamily }): ReactNode {
  const phone = useSessionManager();
  const { shareCode, saveKey } = useSecretSharing();
  return (
    <FoundedScreen
      code={inviteCode}
      recoveryKey={recoveryKey}
      onShareCode={() => shareCode(inviteCode, 'athlete')}
      onSaveKey={() => saveKey(recoveryKey)}
      onContinue={() => phone.state.setState({ founded: undefined })}
    />
  );
}
