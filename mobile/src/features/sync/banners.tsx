import { pluralize } from '@cleatbook/domain/words';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/features/app/context';
import { useRecordStore, useSetting } from '@/features/records/use-records';
import { useHasSynced, useSyncStatus } from './use-sync-status';
import { Notice } from '@/components/page/notice';
import { FOUND_DAMAGE } from '@/store/settings/storage';

/** A pull does not say how much is left, so this counts what has arrived. */
function FirstSyncNotice(): ReactNode {
  const recordCount = useRecordStore(({ recordSet, queue }) => recordSet.listStored().length - queue.length);
  if (recordCount === 0) return null;
  return <Notice icon={CloudDownload} text={`Getting your data: ${pluralize(recordCount, 'item')} so far`} />;
}

export function Banners(): ReactNode {
  const status = useSyncStatus();
  const hasSynced = useHasSynced();
  const isFailing = useStore(useSession().localStore.state, (state) => state.isFailing);
  const [foundDamage, setFoundDamage] = useSetting(FOUND_DAMAGE);
  return (
    <>
      {status === 'offline' && <Notice icon={WifiOff} text="Offline – changes will sync" />}
      {status === 'pending' && !hasSynced && <FirstSyncNotice />}
      {isFailing && (
        <Notice isError text="Can’t save to this phone. Free some space and keep Cleatbook open: it keeps trying." />
      )}
      {foundDamage && (
        <Notice
          text="Some data on this phone could not be read. Your family’s copy fills the gap, but a change that had not synced may be missing."
          action={{ title: 'OK', onPress: () => setFoundDamage(false) }}
        />
      )}
    </>
  );
}
