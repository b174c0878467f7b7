import type { Entry } from '@/store/record-store';
import type { LocalClip } from '@/store/settings/videos';
import type { SyncState } from '@/store/sync/sync-engine';

export type SyncStatus =
  'off' | 'offline' | 'rejected' | 'pending' | 'failing' | 'clipFailed' | 'clipsWaiting' | 'synced';

interface SyncFacts {
  isEnabled: boolean;
  hasSynced: boolean;
  connection: SyncState['connection'];
  queue: readonly Entry[];
  unsentClips: readonly LocalClip[];
}

export function getSyncStatus({ isEnabled, hasSynced, connection, queue, unsentClips }: SyncFacts): SyncStatus {
  if (!isEnabled) return 'off';
  if (connection === 'offline') return 'offline';
  if (queue.some((entry) => entry.rejected)) return 'rejected';
  if (queue.length > 0) return 'pending';
  if (connection === 'failing') return 'failing';
  if (unsentClips.some((clip) => clip.failure)) return 'clipFailed';
  if (unsentClips.length > 0) return 'clipsWaiting';
  return hasSynced ? 'synced' : 'pending';
}
