import type { SyncRecord } from '@cleatbook/domain/records/registry';
import pLimit from 'p-limit';
import type pg from 'pg';
import type { Limits } from '../limits';
import { FamilyBusyError } from './errors';
import { FamilyTransaction, type TransactionOptions } from './family-transaction';

const MAX_QUEUE_LENGTH = 200;
const LOCK_NOT_AVAILABLE = '55P03';

export type FamilyWriter = <Result>(
  familyId: string,
  work: (write: FamilyTransaction) => Promise<Result>,
  options?: TransactionOptions,
) => Promise<Result>;

/** Runs before the commit of each transaction that stored something, with the records and tombstones that it stored. */
export type AfterWriteHook = (write: FamilyTransaction, records: readonly SyncRecord[]) => Promise<void>;

/**
 * A family's transactions queue in the process before they take a connection. While another process holds the family's
 * lock, they therefore occupy one connection, however many there are.
 */
export function createFamilyWriter(
  { pool, now, limits }: { pool: pg.Pool; now(): number; limits: Limits },
  afterWrite?: AfterWriteHook,
): FamilyWriter {
  const queues = new Map<string, { enqueue: pLimit.Limit; length: number }>();
  const queueTimeoutMs = 3 * limits.lockTimeoutMs;

  const runTransaction: FamilyWriter = async (familyId, work, options = {}) => {
    const client = await pool.connect();
    let write: FamilyTransaction | undefined;
    try {
      write = await FamilyTransaction.begin(client, familyId, now, options);
      const result = await work(write);
      if (write.stored.length > 0) await afterWrite?.(write, write.stored);
      await write.commit();
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      if ((error as pg.DatabaseError).code === LOCK_NOT_AVAILABLE) throw new FamilyBusyError();
      // If a `put` failed, `error` says only that the transaction was aborted, and this throws the cause.
      await write?.flush();
      throw error;
    }
  };

  return async (familyId, work, options) => {
    const queue = queues.get(familyId) ?? { enqueue: pLimit(1), length: 0 };
    if (queue.length >= MAX_QUEUE_LENGTH) throw new FamilyBusyError();
    queues.set(familyId, queue);
    queue.length++;
    const deadline = performance.now() + queueTimeoutMs;
    try {
      return await queue.enqueue(() => {
        if (performance.now() > deadline) throw new FamilyBusyError();
        return runTransaction(familyId, work, options);
      });
    } finally {
      queue.length--;
      if (queue.length === 0) queues.delete(familyId);
    }
  };
}
