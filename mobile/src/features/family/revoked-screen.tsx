import { pluralize } from '@cleatbook/domain/words';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { confirm } from '@/components/overlay/dialog';
import { Button } from '@/components/page/button';
import { useBusy } from '@/components/use-busy';
import { useServices, useSession, useSessionManager } from '@/features/app/context';
import { StoppedScreen } from '@/features/app/stopped-screen';
import { shareExport } from '@/features/backup/export-actions';
import { listUnsentRecords, selectUnsentWork } from '@/store/backup';

/** Replaces the app on a phone that is out of its family and has unsent work. The rest of its data is out of reach. */
export function RevokedScreen({ reason }: { reason: string }): ReactNode {
  const sessionManager = useSessionManager();
  const services = useServices();
  const storeState = useSession().recordStore.state.getState();
  const [isBusy, run] = useBusy();
  const changeCount = listUnsentRecords(storeState).length;
  const erasePhone = async (): Promise<void> => {
    const title = `Erase ${pluralize(changeCount, 'unsent change')}?`;
    const isConfirmed = await confirm({
      title,
      message: 'What you have not exported is gone for good.',
      action: 'Erase',
    });
    if (isConfirmed) await sessionManager.signOut({ erase: true, reason });
  };
  return (
    <StoppedScreen
      icon={CloudOff}
      title={reason}
      hint={`${pluralize(changeCount, 'change')} on this phone never synced.`}
      action={{
        title: 'Export my changes',
        isBusy,
        onPress: () => run(() => shareExport(services, selectUnsentWork(storeState))),
      }}
    >
      <Button kind="danger" title="Clear this phone" onPress={() => void erasePhone()} />
    </StoppedScreen>
  );
}
