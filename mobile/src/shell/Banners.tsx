import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../hooks/context';
import { useLocalValue } from '../hooks/records';
import { useSyncStatus } from '../hooks/sync-status';
import { FOUND_DAMAGE } from '../state/archive';
import { Notice } from '../ui/Notice';

export function Banners(): ReactNode {
  const status = useSyncStatus();
  const isFailing = useStore(useSession().archive.state, (state) => state.isFailing);
  const [foundDamage, setFoundDamage] = useLocalValue(FOUND_DAMAGE);
  return (
    <>
      {status === 'offline' && <Notice icon={WifiOff} text="Offline – changes will sync" />}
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
