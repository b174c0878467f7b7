import { useStore } from 'zustand';
import { SYNC_ENABLED } from '@/store/sync';
import type { SyncStatus } from '@/components/page/sync-badge';
import { useSession } from '@/features/app/context';
import { useLocalValue, useRecordStore } from '@/features/records/use-records';

export function useSyncStatus(): SyncStatus {
  const { sync } = useSession();
  const [isEnabled] = useLocalValue(SYNC_ENABLED);
  const connection = useStore(sync.state, (state) => state.connection);
  const queued = useRecordStore(({ queue }): SyncStatus =>
    queue.some((entry) => entry.rejected) ? 'rejected' : queue.length > 0 ? 'pending' : 'synced',
  );
  if (!isEnabled) return 'off';
  return connection === 'offline' ? 'offline' : connection === 'failing' ? 'pending' : queued;
}
