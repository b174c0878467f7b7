import { type ReactNode, useState } from 'react';
import { useSecretSharing } from './use-access';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useFamily } from '@/features/records/use-records';
import { RecoveryKeyScreen } from './recovery-key-screen';
import { replaceRecoveryKey } from '@/store/access';
import { confirm } from '@/components/overlay/dialog';

const QUESTION = {
  title: 'Replace the Key?',
  message: 'The old key stops working, for every parent.',
  action: 'Replace Key',
};

export function RecoveryKeyRoute(): ReactNode {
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
