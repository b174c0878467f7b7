import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { getPermissionError } from '@cleatbook/domain/sync/permission';
import type { SyncApi } from './api';
import { type LocalStore, CURSOR, type LocalValue } from './local-store';
import { UserFacingError } from '@/services/user-facing-error';
import type { RecordStore } from './record-store';

const MEMBER_ID: LocalValue<string | undefined> = { name: 'memberId', fallback: undefined };

/** Pushes all that is queued and pulls all that is new. With nothing to push, the server may hold it `wait` seconds. */
export type Exchange = (wait: number, signal?: AbortSignal) => Promise<void>;

export function createExchange(
  api: SyncApi,
  localStore: LocalStore,
  recordStore: RecordStore,
  { familyId, memberId }: Credentials,
): Exchange {
  function startOver(role: Role = 'athlete'): void {
    recordStore.resend((record) => !getPermissionError({ familyId, memberId, role }, record));
    localStore.seen = 0;
    localStore.set(CURSOR, 0);
  }

  /** False when the server has lost what it once confirmed. */
  async function pull(wait: number, seen: number | undefined, signal?: AbortSignal): Promise<boolean> {
    const page = await api.pull({ since: localStore.get(CURSOR), wait, seen }, signal);
    if (page.resync) {
      startOver(recordStore.recordSet.get('member', memberId)?.role);
      return false;
    }
    localStore.seen = Math.max(localStore.seen, page.cursor);
    recordStore.receive(page.records);
    localStore.set(CURSOR, page.cursor);
    return page.more ? pull(0, seen, signal) : true;
  }

  /** A phone that rejoins may hold what the server has lost, so it queues its records before any pull replaces them. */
  async function join(signal?: AbortSignal): Promise<void> {
    if (localStore.entries.size > 0) startOver(await roleOnServer(0, signal));
    localStore.set(MEMBER_ID, memberId);
  }

  async function roleOnServer(since: number, signal?: AbortSignal): Promise<Role | undefined> {
    const { records, cursor, more } = await api.pull({ since, wait: 0 }, signal);
    const role = RecordSet.empty.with(records).get('member', memberId)?.role;
    return role ?? (more ? roleOnServer(cursor, signal) : undefined);
  }

  return async (wait, signal) => {
    if (localStore.get(MEMBER_ID) !== memberId) await join(signal);
    if (localStore.seen > localStore.get(CURSOR)) await pull(0, localStore.seen, signal);
    for (let hold = wait; ; hold = 0) {
      const batch = recordStore.outgoing();
      // Stamps, even empty ones, tell the server that a blank prose field was never written, not that it was cleared.
      const reply =
        batch.length > 0
          ? await api.push(
              batch.map(({ record }) => ({ stamps: {}, ...record })),
              signal,
            )
          : undefined;
      if (!(await pull(reply ? 0 : hold, reply?.cursor, signal))) continue;
      if (reply) {
        if (!(await localStore.flush())) throw new UserFacingError('This phone is out of space.');
        recordStore.settle(batch, reply.rejected);
      }
      if (!recordStore.hasOutgoing()) return;
    }
  };
}
