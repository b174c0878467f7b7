import { useStore } from 'zustand';
import { SYNC_ENABLED } from '../state/sync';
import type { SyncStatus } from '../ui/SyncBadge';
import { useSession } from './context';
import { useLocalValue, useReplica } from './records';

export function useSyncStatus(): SyncStatus {
  const { sync } = useSession();
  const [isEnabled] = useLocalValue(SYNC_ENABLED);
  const connection = useStore(sync.state, (state) => state.connection);
  const queued = useReplica(({ queue }): SyncStatus =>
    queue.some((entry) => entry.rejected) ? 'rejected' : queue.length > 0 ? 'pending' : 'synced',
  );
  if (!isEnabled) return 'off';
  return connection === 'offline' ? 'offline' : connection === 'failing' ? 'pending' : queued;
}
