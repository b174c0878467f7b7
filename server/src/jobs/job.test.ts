import { randomUUID } from 'node:crypto';
import { runJob, startServer } from '@cleatbook/test/support/server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { defineFamilyJob, enqueueJobs } from './job';

const server = await startServer();
afterAll(() => server.stop());

const { pool } = server.context;
const EXAMPLE_JOB = defineFamilyJob('example');

beforeEach(async () => {
  await pool.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
});

async function listQueuedKeys() {
  return (await pool.query('select key from graphile_worker.jobs order by run_at')).rows.map(({ key }) => key);
}

test('a family that is still in the backlog keeps its position when it is queued again', async () => {
  const [waiting, served] = [{ familyId: randomUUID() }, { familyId: randomUUID() }];

  for (const payload of [waiting, served, waiting]) await enqueueJobs(pool, EXAMPLE_JOB, [payload]);

  expect(await listQueuedKeys()).toEqual([`example/${waiting.familyId}`, `example/${served.familyId}`]);
});

test('a job for a deleted family completes', async () => {
  await runJob(server, 'eraseExpiredRecords', { familyId: randomUUID() });
  expect(await listQueuedKeys()).toEqual([]);
});

test('cleaning up deletes only the old jobs that have no attempts left', async () => {
  const [failed, waiting] = [{ familyId: randomUUID() }, { familyId: randomUUID() }];
  await enqueueJobs(pool, { ...EXAMPLE_JOB, maxAttempts: 1 }, [failed]);
  await enqueueJobs(pool, EXAMPLE_JOB, [waiting]);
  await pool.query(
    `select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now() - interval '8 days', attempts => 1)`,
  );

  await runJob(server, 'deleteFailedJobs');

  expect(await listQueuedKeys()).toEqual([`example/${waiting.familyId}`]);
});
