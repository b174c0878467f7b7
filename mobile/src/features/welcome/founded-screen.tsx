import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { Page } from '@/components/page/page';
import { InviteCodeCard, RecoveryKeyCard } from '@/features/family/secret-card';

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
