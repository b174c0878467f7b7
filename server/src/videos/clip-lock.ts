import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

const RETRY_DELAY_MS = 200;

/**
 * Runs `task` while no other process adds a clip for `familyId`. Storing a clip can take minutes, which is too long to
 * hold the family's write lock, so this is an advisory lock that blocks no sync.
 */
export async function withClipLock(pool: pg.Pool, familyId: string, task: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  async function tryLock(): Promise<boolean | undefined> {
    const text = 'select pg_try_advisory_lock(hashtextextended($1, 0)) as "isLocked"';
    return (await client.query<{ isLocked: boolean }>(text, [`clips/${familyId}`])).rows[0]?.isLocked;
  }
  try {
    while (!(await tryLock())) await sleep(RETRY_DELAY_MS);
    await task();
  } finally {
    await client.query('select pg_advisory_unlock_all()').then(
      () => client.release(),
      () => client.release(true),
    );
  }
}
