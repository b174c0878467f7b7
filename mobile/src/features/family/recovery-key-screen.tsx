import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { EmptyState } from '@/components/page/empty-state';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { SecretPanel } from './secret-panel';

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
  hint: 'It cannot be shown again. Make a new one if it is lost or someone else has seen it.',
};
const WITHOUT_KEY = {
  title: 'Your family needs a key',
  hint: 'Cleatbook has no passwords. If no parent has their phone, this key is the only way back in.',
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
          <SecretPanel
            testID="recovery-key"
            label="For a lost phone"
            secret={newKey}
            size="characters"
            footnote="Shown only now"
          />
          <Row title="Save key" detail="Somewhere private, off this phone" onPress={() => onSave(newKey)} />
        </ScrollBody>
      ) : (
        <ScrollBody action={{ title: 'Make new key', isBusy, onPress: onMake }}>
          <EmptyState icon={KeyRound} {...(hasKey ? WITH_KEY : WITHOUT_KEY)} />
        </ScrollBody>
      )}
    </Page>
  );
}
