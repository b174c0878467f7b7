import { setTimeout } from 'node:timers/promises';
import { PAGE_RECORD_LIMIT } from '@cleatbook/server/sync/pull';
import { afterAll, expect, test } from 'vitest';
import { createFamily } from '../support/client';
import { record } from '../support/records';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.stop());

test('held pulls hold no database connection, and are answered by a write on another server', async () => {
  const other = await startServer({ database: server.database });
  const family = await createFamily(other);
  const { cursor } = await family.pull();
  const held = Array.from({ length: 30 }, async () => {
    const response = await fetch(`${server.url}/sync/pull?since=${cursor}&wait=25`, {
      headers: { authorization: `Bearer ${family.token}` },
    });
    return response.json();
  });
  await setTimeout(300);
  const { pool } = server.context;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  await family.push(record('athlete'));
  for (const page of await Promise.all(held)) expect(page).toMatchObject({ records: [{ name: 'Sam' }] });
  await other.stop();
});

test('a held pull with no news ends empty, with its cursor', async () => {
  const family = await createFamily(server);
  const { cursor } = await family.pull();
  expect(await family.pull(cursor, 0.1)).toEqual({ records: [], cursor, more: false });
});

test('pages hold every record once, and split no write', async () => {
  const family = await createFamily(server);
  const pushes = Math.ceil(PAGE_RECORD_LIMIT / 490) + 1;
  for (let push = 0; push < pushes; push++) await family.push(...Array.from({ length: 490 }, () => record('workout')));
  const first = await family.pull();
  expect(first.more).toBe(true);
  expect(first.records.filter(({ recordType }) => recordType === 'workout').length % 490).toBe(0);
  const workouts = (await family.pullAll()).filter(({ recordType }) => recordType === 'workout');
  expect([workouts.length, new Set(workouts.map(({ id }) => id)).size]).toEqual([pushes * 490, pushes * 490]);
});

test.each(['since=soon', 'since=-1', 'since=1e30', 'wait=3600'])('refuses %s with a reason', async (query) => {
  const family = await createFamily(server);
  expect(await family.call('GET', `/sync/pull?${query}`)).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.any(String) },
  });
});
