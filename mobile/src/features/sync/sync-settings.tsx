import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useToday } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { useSetting } from '@/features/records/use-records';
import { SyncSection } from './sync-section';
import { LAST_SYNC_AT, SYNC_ENABLED } from '@/store/settings/sync';

export function SyncSettings(): ReactNode {
  const queue = useStore(useSession().recordStore.state, (state) => state.queue);
  const [isOn, setIsOn] = useSetting(SYNC_ENABLED);
  const [lastSyncAt] = useSetting(LAST_SYNC_AT);
  return (
    <SyncSection isOn={isOn} lastSyncAt={lastSyncAt} unsent={queue.length} today={useToday()} onChange={setIsOn} />
  );
}
