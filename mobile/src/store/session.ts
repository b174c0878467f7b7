import type { Credentials } from '@cleatbook/domain/family/entry';
import type { AxiosInstance } from 'axios';
import { type ApiError, createHttp, syncApiOver } from './api';
import { LocalStore } from './local-store';
import { createExchange, type Exchange } from './exchange';
import type { CoreServices } from './session-manager';
import { createRecords, type Records } from './records';
import { RecordStore } from './record-store';
import { Sync } from './sync';

/** `erase` is true when this phone is to keep nothing of the family. */
export type CloseListener = (erase: boolean) => void | Promise<void>;

/** Everything that exists while this phone is signed in to one family. */
export interface Session extends Credentials {
  http: AxiosInstance;
  localStore: LocalStore;
  recordStore: RecordStore;
  records: Records;
  exchange: Exchange;
  sync: Sync;
  /** For whatever else works for the family or keeps something of it: reminders, uploads, clips. */
  onClose(listener: CloseListener): void;
  close(erase: boolean): Promise<void>;
}

export async function openSession(
  { serverUrl, storage, device }: CoreServices,
  credentials: Credentials,
  onUnauthorized: (session: Session, error: ApiError) => void,
): Promise<Session> {
  const localStore = await LocalStore.open(storage, credentials.familyId);
  const recordStore = new RecordStore(localStore);
  const http = createHttp(serverUrl, credentials.token, (error) => onUnauthorized(session, error));
  const exchange = createExchange(syncApiOver(http), localStore, recordStore, credentials);
  const sync = new Sync(exchange, localStore, recordStore, device);
  const listeners: CloseListener[] = [];
  const session: Session = {
    ...credentials,
    http,
    localStore,
    recordStore,
    records: createRecords(recordStore, () => device.now()),
    exchange,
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
