import { type ReactNode, useState } from 'react';
import { useSecretSharing } from '../../../hooks/access';
import { useBusy } from '../../../hooks/busy';
import { useSession } from '../../../hooks/context';
import { goBack } from '../../../hooks/navigation';
import { useFamily } from '../../../hooks/records';
import { RecoveryKeyScreen } from '../../../screens/settings/RecoveryKeyScreen';
import { replaceRecoveryKey } from '../../../state/access';
import { confirm } from '../../../ui/Dialog';

const QUESTION = {
  title: 'Replace the Key?',
  message: 'The old key stops working, for every parent.',
  action: 'Replace Key',
};

export default function RecoveryKeyRoute(): ReactNode {
  const session = useSession();
  const { saveKey } = useSecretSharing();
  const hasKey = useFamily()?.hasRecoveryKey ?? true;
  const [newKey, setNewKey] = useState<string>();
  const [isBusy, run] = useBusy();
  const make = async (): Promise<void> => {
    if (!hasKey || (await confirm(QUESTION))) run(() => replaceRecoveryKey(session).then(setNewKey));
  };
  return (
    <RecoveryKeyScreen
      hasKey={hasKey}
      newKey={newKey}
      isBusy={isBusy}
      onMake={() => void make()}
      onSave={saveKey}
      onClose={goBack}
    />
  );
}
