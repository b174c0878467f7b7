import { getAccessSnapshot } from '@cleatbook/domain/family/access-snapshot';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { getDefinition, getRecordKey, type SyncRecord } from '@cleatbook/domain/records/registry';
import { hasCoveredEdit, omitDeletion } from '@cleatbook/domain/sync/deletion';
import { getPermissionError } from '@cleatbook/domain/sync/permission';
import type { PullReply, PullRequest, PushReply } from '@cleatbook/domain/sync/protocol';
import type { SyncApi } from '../api';
import type { Entry, RecordStore } from '../record-store';
import { runSliced, yieldToEventLoop } from '../run-sliced';
import type { TransferLimit } from './transfer-limit';

export interface SyncContext {
  api: SyncApi;
  recordStore: RecordStore;
  credentials: Credentials;
  pullLimit: TransferLimit;
  pushLimit: TransferLimit;
  signal: AbortSignal;
}

interface PushResult extends PushReply {
  rejectedEntries: Entry[];
  /** The pull that follows removes those that it confirms. */
  acceptedEntries: Set<Entry>;
}

/** Whether `role` may write the whole of a record. */
function createWriteCheck({ credentials }: SyncContext, role: Role): (record: SyncRecord) => boolean {
  const author = { ...credentials, role };
  return (record) =>
    !getPermissionError(author, record) && (role === 'parent' || !getDefinition(record.recordType)?.parentOnlyFields);
}

/**
 * The removals go first: before the pull replaces what this phone knows of them, and before anyone who should be out
 * could pull the resent records. The member's role is known only after the pull, so all that a parent may write is queued.
 */
async function resync(context: SyncContext): Promise<void> {
  const { api, recordStore, credentials, signal } = context;
  const snapshot = getAccessSnapshot(recordStore.recordSet, credentials.familyId);
  if (snapshot) await api.reapplyRemovals(snapshot, signal);
  await runSliced(recordStore.resync(credentials.memberId, createWriteCheck(context, 'parent')));
}

/** A phone that rejoins may have records that the server has lost, so it queues them before a pull replaces them. */
async function resyncIfRejoined(context: SyncContext): Promise<void> {
  if (context.recordStore.checkpoint.memberId !== context.credentials.memberId) await resync(context);
}

function requestPage(
  { api, pullLimit, signal }: SyncContext,
  { since, after, seen = 0, wait }: Omit<PullRequest, 'maxBytes'>,
): Promise<PullReply> {
  return pullLimit.run(
    (maxBytes) => api.pull({ since, after, seen: seen > since ? seen : undefined, wait, maxBytes }, signal),
    ({ more }) => more,
    signal,
  );
}

/** Pulls and stores every page. Resolves to false, having started a resync, when the server does not know a cursor. */
async function pullAll(context: SyncContext, waitSeconds: number, push?: PushResult): Promise<boolean> {
  const { recordStore } = context;
  let { cursor: since, after } = recordStore.checkpoint;
  let seen = Math.max(recordStore.checkpoint.seen, push?.cursor ?? 0);
  let request = requestPage(context, { since, after, seen, wait: waitSeconds });
  for (;;) {
    const page = await request;
    if (page.resync) {
      await resync(context);
      return false;
    }
    if (page.records.length > 0) await runSliced(recordStore.loadHistory());
    // Damage that was found during the request has restarted the pull.
    if (recordStore.checkpoint.cursor !== since || recordStore.checkpoint.after !== after)
      return pullAll(context, 0, push);

    if (page.more) {
      since = page.cursor;
      after = page.after;
      seen = Math.max(seen, page.seen ?? 0);
      request = requestPage(context, { since, after, seen, wait: 0 });
      // Marks a rejection as handled until the next iteration awaits it.
      request.catch(() => undefined);
      // Lets the request leave, so that the next page travels while this one is stored.
      await yieldToEventLoop();
    }
    await runSliced(recordStore.receivePage(page, push?.acceptedEntries));
    if (!page.more) return true;
  }
}

function getRole({ recordStore, credentials }: SyncContext): Role {
  return recordStore.recordSet.get('member', credentials.memberId)?.role ?? 'athlete';
}

/** An edit that has merged with a delete that this member may not make is pushed as the edit alone. */
function toPushedRecord(context: SyncContext, { record, server }: Entry): SyncRecord {
  if (!hasCoveredEdit(record, server)) return record;
  const canWrite = createWriteCheck(context, getRole(context));
  return canWrite(record) ? record : omitDeletion(record);
}

async function pushBatch(context: SyncContext): Promise<PushResult> {
  const { api, recordStore, pushLimit, signal } = context;
  const { batch, ...reply } = await pushLimit.run(
    async (maxBytes) => {
      const entries = recordStore.getOutgoingBatch(maxBytes);
      // Stamps, even empty ones, tell the server that a blank field was never written, not that it was cleared.
      const records = entries.map((entry) => ({ stamps: {}, ...toPushedRecord(context, entry) }));
      return { ...(await api.push(records, signal)), batch: entries };
    },
    (result) => result.batch.length < recordStore.state.getState().queue.length,
    signal,
  );
  const rejectedKeys = new Set(reply.rejected.map(getRecordKey));
  const isRejected = ({ record }: Entry): boolean => rejectedKeys.has(getRecordKey(record));
  const acceptedEntries = new Set(batch.filter((entry) => !isRejected(entry)));
  return { ...reply, rejectedEntries: batch.filter(isRejected), acceptedEntries };
}

/** Pushes all that is queued and pulls all that is new. With nothing to push, the server may hold the pull `waitSeconds`. */
export async function runSyncCycle(context: SyncContext, waitSeconds: number): Promise<void> {
  const { recordStore } = context;
  recordStore.restartPullIfRequested();
  await resyncIfRejoined(context);
  // A pull can name only two cursors, so the one that the records rely on is verified before a push adds a third.
  if (recordStore.checkpoint.seen > recordStore.checkpoint.cursor) await pullAll(context, 0);

  for (let wait = waitSeconds; ; wait = 0) {
    const push = recordStore.hasOutgoing() ? await pushBatch(context) : undefined;
    const isPulled = await pullAll(context, push ? 0 : wait, push);
    if (!isPulled) continue;
    if (push) {
      const remainingEntries = [...push.acceptedEntries, ...push.rejectedEntries];
      await recordStore.acknowledge(remainingEntries, push.rejected, createWriteCheck(context, getRole(context)));
    }
    if (!recordStore.hasOutgoing()) return;
  }
}

/** Pulls all that is new, and pushes nothing. */
export async function runPullCycle(context: SyncContext): Promise<void> {
  context.recordStore.restartPullIfRequested();
  await resyncIfRejoined(context);
  if (!(await pullAll(context, 0))) await pullAll(context, 0);
}
