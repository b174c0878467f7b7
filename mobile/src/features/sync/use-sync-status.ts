import { useStore } from 'zustand';
import type { SyncStatus } from '@/components/page/sync-badge';
import { useSession } from '@/features/app/context';
import { useRecordStore, useSetting, useSettingSelector } from '@/features/records/use-records';
import { LAST_SYNC_AT, SYNC_ENABLED } from '@/store/settings/sync';

export function useSyncStatus(): SyncStatus {
  const { sync } = useSession();
  const [isEnabled] = useSetting(SYNC_ENABLED);
  const connection = useStore(sync.state, (state) => state.connection);
  const queued = useRecordStore(({ queue }): SyncStatus =>
    queue.some((entry) => entry.rejected) ? 'rejected' : queue.length > 0 ? 'pending' : 'synced',
  );
  if (!isEnabled) return 'off';
  return connection === 'offline' ? 'offline' : connection === 'failing' ? 'pending' : queued;
}

/** False until the first sync has finished. Until then, a record's parents or children may still be missing. */
export function useHasSynced(): boolean {
  return useSettingSelector(LAST_SYNC_AT, (lastSyncAt) => lastSyncAt !== undefined);
}
