import type { Entry } from '@/store/record-store';
import type { SyncState } from '@/store/sync/sync-engine';

export type SyncStatus = 'off' | 'offline' | 'rejected' | 'pending' | 'failing' | 'synced';

interface SyncFacts {
  isEnabled: boolean;
  hasSynced: boolean;
  connection: SyncState['connection'];
  queue: readonly Entry[];
}

export function getSyncStatus({ isEnabled, hasSynced, connection, queue }: SyncFacts): SyncStatus {
  if (!isEnabled) return 'off';
  if (connection === 'offline') return 'offline';
  if (queue.some((entry) => entry.rejected)) return 'rejected';
  if (queue.length > 0) return 'pending';
  if (connection === 'failing') return 'failing';
  return hasSynced ? 'synced' : 'pending';
}
