import type { CreatedFamily } from '@cleatbook/domain/family/entry';
import { inviteText } from '@cleatbook/domain/family/invite-text';
import type { ReactNode } from 'react';
import { usePhone, useServices } from '../hooks/context';
import { FoundedScreen } from '../screens/welcome/FoundedScreen';
import { showFailure } from '../ui/Toast';

/** What a parent sees once, right after creating the family. */
export function Founding({ founded }: { founded: CreatedFamily }): ReactNode {
  const phone = usePhone();
  const { sharing } = useServices();
  return (
    <FoundedScreen
      code={founded.inviteCode}
      onShare={() => void sharing.shareText(inviteText(founded.inviteCode, 'athlete')).catch(showFailure)}
      onContinue={() => phone.state.setState({ founded: undefined })}
    />
  );
}
