import type { Credentials } from '@cleatbook/domain/family/entry';
import type { AxiosInstance } from 'axios';
import { type ApiError, createHttp, syncApiOver } from './api';
import { Archive } from './archive';
import { createExchange, type Exchange } from './exchange';
import type { CoreServices } from './phone';
import { createRecords, type Records } from './records';
import { Replica } from './replica';
import { Sync } from './sync';

/** `erase` is true when this phone is to keep nothing of the family. */
export type CloseListener = (erase: boolean) => void | Promise<void>;

/** Everything that exists while this phone is signed in to one family. */
export interface Session extends Credentials {
  http: AxiosInstance;
  archive: Archive;
  replica: Replica;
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
  const archive = await Archive.open(storage, credentials.familyId);
  const replica = new Replica(archive);
  const http = createHttp(serverUrl, credentials.token, (error) => onUnauthorized(session, error));
  const exchange = createExchange(syncApiOver(http), archive, replica, credentials);
  const sync = new Sync(exchange, archive, replica, device);
  const listeners: CloseListener[] = [];
  const session: Session = {
    ...credentials,
    http,
    archive,
    replica,
    records: createRecords(replica, () => device.now()),
    exchange,
    sync,
    onClose: (listener) => void listeners.push(listener),
    async close(erase) {
      sync.stop();
      await Promise.allSettled(listeners.splice(0).map(async (listener) => listener(erase)));
      await (erase ? archive.erase() : archive.close());
    },
  };
  return session;
}
