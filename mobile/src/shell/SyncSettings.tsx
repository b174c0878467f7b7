import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useToday } from '../hooks/clock';
import { useSession } from '../hooks/context';
import { useLocalValue } from '../hooks/records';
import { SyncSection } from '../screens/settings/SyncSection';
import { LAST_SYNC_AT, SYNC_ENABLED } from '../state/sync';

export function SyncSettings(): ReactNode {
  const queue = useStore(useSession().replica.state, (state) => state.queue);
  const [isOn, setIsOn] = useLocalValue(SYNC_ENABLED);
  const [lastSyncAt] = useLocalValue(LAST_SYNC_AT);
  return (
    <SyncSection isOn={isOn} lastSyncAt={lastSyncAt} unsent={queue.length} today={useToday()} onChange={setIsOn} />
  );
}
