import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { Book } from '@cleatbook/domain/records/book';
import { refusalFor } from '@cleatbook/domain/sync/permission';
import type { SyncApi } from './api';
import { type Archive, CURSOR, type LocalValue } from './archive';
import { Problem } from './problem';
import type { Replica } from './replica';

const MEMBER_ID: LocalValue<string | undefined> = { name: 'memberId', fallback: undefined };

/** Pushes all that is queued and pulls all that is new. With nothing to push, the server may hold it `wait` seconds. */
export type Exchange = (wait: number, signal?: AbortSignal) => Promise<void>;

export function createExchange(
  api: SyncApi,
  archive: Archive,
  replica: Replica,
  { familyId, memberId }: Credentials,
): Exchange {
  function startOver(role: Role = 'athlete'): void {
    replica.resend((record) => !refusalFor({ familyId, memberId, role }, record));
    archive.seen = 0;
    archive.set(CURSOR, 0);
  }

  /** False when the server has lost what it once confirmed. */
  async function pull(wait: number, seen: number | undefined, signal?: AbortSignal): Promise<boolean> {
    const page = await api.pull({ since: archive.get(CURSOR), wait, seen }, signal);
    if (page.resync) {
      startOver(replica.book.get('member', memberId)?.role);
      return false;
    }
    archive.seen = Math.max(archive.seen, page.cursor);
    replica.receive(page.records);
    archive.set(CURSOR, page.cursor);
    return page.more ? pull(0, seen, signal) : true;
  }

  /** A phone that rejoins may hold what the server has lost, so it queues its records before any pull replaces them. */
  async function join(signal?: AbortSignal): Promise<void> {
    if (archive.entries.size > 0) startOver(await roleOnServer(0, signal));
    archive.set(MEMBER_ID, memberId);
  }

  async function roleOnServer(since: number, signal?: AbortSignal): Promise<Role | undefined> {
    const { records, cursor, more } = await api.pull({ since, wait: 0 }, signal);
    const role = Book.empty.with(records).get('member', memberId)?.role;
    return role ?? (more ? roleOnServer(cursor, signal) : undefined);
  }

  return async (wait, signal) => {
    if (archive.get(MEMBER_ID) !== memberId) await join(signal);
    if (archive.seen > archive.get(CURSOR)) await pull(0, archive.seen, signal);
    for (let hold = wait; ; hold = 0) {
      const batch = replica.outgoing();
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
        if (!(await archive.flush())) throw new Problem('This phone is out of space.');
        replica.settle(batch, reply.rejected);
      }
      if (!replica.hasOutgoing()) return;
    }
  };
}
