import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { RecoveryKeyCard } from './secret-card';

interface Props {
  hasKey: boolean;
  /** The key that was made just now. */
  newKey: string | undefined;
  isBusy: boolean;
  onMake(): void;
  onSave(key: string): void;
  onConfirmSaved(): void;
  onClose(): void;
}

const WITH_KEY = {
  title: 'Your family has a key',
  detail: 'It cannot be shown again. Make a new one if it is lost or someone else has seen it.',
};
const WITHOUT_KEY = {
  title: 'Your family has no saved key',
  detail: 'A key stops working when a parent leaves, is removed or becomes an athlete.',
};

export function RecoveryKeyScreen({
  hasKey,
  newKey,
  isBusy,
  onMake,
  onSave,
  onConfirmSaved,
  onClose,
}: Props): ReactNode {
  return (
    <Page title="Recovery key" onClose={onClose}>
      {newKey ? (
        <ScrollBody action={{ title: 'I saved it', onPress: onConfirmSaved }}>
          <RecoveryKeyCard recoveryKey={newKey} onSave={() => onSave(newKey)} />
        </ScrollBody>
      ) : (
        <ScrollBody action={{ title: 'Make new key', isBusy, onPress: onMake }}>
          <Text tone="muted">
            Cleatbook has no passwords. If no parent has their phone, this key is the only way back in.
          </Text>
          <Row isCard icon={KeyRound} {...(hasKey ? WITH_KEY : WITHOUT_KEY)} />
        </ScrollBody>
      )}
    </Page>
  );
}
