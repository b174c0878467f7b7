import type { ReactNode } from 'react';
import { ScrollBody } from '../../ui/Body';
import { Page } from '../../ui/Page';
import { InviteCodeCard, RecoveryKeyCard } from '../settings/SecretCard';

interface Props {
  code: string;
  recoveryKey: string;
  onShareCode(): void;
  onSaveKey(): void;
  onContinue(): void;
}

export function FoundedScreen({ code, recoveryKey, onShareCode, onSaveKey, onContinue }: Props): ReactNode {
  return (
    <Page title="You’re All Set">
      <ScrollBody action={{ title: 'Continue', onPress: onContinue }}>
        <RecoveryKeyCard recoveryKey={recoveryKey} onSave={onSaveKey} />
        <InviteCodeCard code={code} role="athlete" term="for an hour" onShare={onShareCode} />
      </ScrollBody>
    </Page>
  );
}
