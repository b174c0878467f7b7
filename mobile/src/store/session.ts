import { warmHomeCaches } from '@cleatbook/domain/athletes/warm-caches';
import { toDay } from '@cleatbook/domain/days';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { AxiosInstance } from 'axios';
import type { CoreServices } from '@/services/core-services';
import { type ApiError, createHttp, createSyncApi } from './api';
import type { LocalSettings } from './local-settings';
import { LocalStore } from './local-store';
import type { RecordStore } from './record-store';
import { createRecords, type Records } from './records';
import { runSliced } from './run-sliced';
import { SyncEngine } from './sync/sync-engine';

/** `erase` is true when this phone is to keep nothing of the family. */
export type CloseListener = (erase: boolean) => void | Promise<void>;

/** Everything that exists while this phone is signed in to one family. */
export interface Session extends Credentials {
  http: AxiosInstance;
  localStore: LocalStore;
  recordStore: RecordStore;
  records: Records;
  settings: LocalSettings;
  sync: SyncEngine;
  /** For whatever else works for the family or keeps something of it: reminders, uploads, clips. */
  onClose(listener: CloseListener): void;
  close(erase: boolean): Promise<void>;
}

export async function openSession(
  { serverUrl, storage, device }: CoreServices,
  credentials: Credentials,
  onUnauthorized: (session: Session, error: ApiError) => void,
): Promise<Session> {
  const localStore = await LocalStore.open(storage, credentials.familyId, device.now());
  const { recordStore, settings } = localStore;
  // A record that makes a derivation throw must not keep the family from opening. Home reports it.
  await runSliced(warmHomeCaches(recordStore.recordSet, toDay(device.now()))).catch(() => undefined);
  const http = createHttp(serverUrl, credentials.token, (error) => onUnauthorized(session, error));
  const sync = new SyncEngine(createSyncApi(http), localStore, credentials, device);
  const listeners: CloseListener[] = [];
  const session: Session = {
    ...credentials,
    http,
    localStore,
    recordStore,
    records: createRecords(localStore, credentials.memberId, () => device.now()),
    settings,
    sync,
    onClose: (listener) => void listeners.push(listener),
    async close(erase) {
      sync.stop();
      await Promise.allSettled(listeners.splice(0).map(async (listener) => listener(erase)));
      await (erase ? localStore.erase() : localStore.close());
    },
  };
  return session;
}
