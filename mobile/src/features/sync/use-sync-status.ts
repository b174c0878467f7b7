import { useStore } from 'zustand';
import { useSession } from '@/features/app/context';
import { useRecordStore, useSetting, useSettingSelector } from '@/features/records/use-records';
import { useUnsentClips } from '@/features/videos/use-unsent-clips';
import { LAST_SYNC_AT, SYNC_ENABLED } from '@/store/settings/sync';
import { getSyncStatus, type SyncStatus } from './sync-status-model';

export function useSyncStatus(): SyncStatus {
  const { sync } = useSession();
  const [isEnabled] = useSetting(SYNC_ENABLED);
  const connection = useStore(sync.state, (state) => state.connection);
  const hasSynced = useHasSynced();
  const unsentClips = useUnsentClips();
  return useRecordStore(({ queue }) => getSyncStatus({ isEnabled, hasSynced, connection, queue, unsentClips }));
}

/** False until the first sync has finished. Until then, a record's parents or children may still be missing. */
export function useHasSynced(): boolean {
  return useSettingSelector(LAST_SYNC_AT, (lastSyncAt) => lastSyncAt !== undefined);
}
