import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clientFor, createFamily } from '../support/client';
import { createDatabase } from '../support/database';
import { record } from '../support/records';
import { spawnServer } from '../support/server-process';

const database = await createDatabase();
afterAll(() => database.drop());

// The built server starts several times faster than its source.
execSync('npm run build:server');

async function start() {
  const server = await spawnServer({ entryPoint: 'server/dist/src/main.js', database });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('with eight writers on two processes, one killed midway, a polling reader gets every acknowledged record', async () => {
  const [survivor, victim] = await Promise.all([start(), start()]);
  const family = await createFamily(survivor);
  const [acknowledged, read] = [new Set<string>(), new Set<string>()];
  let [cutOff, isWriting] = [0, true];

  const write = async (url: string) => {
    let client = clientFor(url, family);
    for (let count = 0; count < 60; count++) {
      const batch = [record('workout'), record('gameReview')];
      try {
        await client.push(...batch);
        for (const { id } of batch) acknowledged.add(id);
        if (acknowledged.size === 300) void victim.stop('SIGKILL');
      } catch {
        cutOff++;
        client = family;
      }
    }
  };
  const poll = async () => {
    for (let [since, isLast] = [0, false]; !isLast;) {
      isLast = !isWriting;
      const page = await family.pull(since);
      for (const { id } of page.records) read.add(id);
      since = page.cursor;
    }
  };
  const polling = poll();
  await Promise.all(Array.from({ length: 8 }, (_, index) => write((index % 2 ? victim : survivor).url)));
  isWriting = false;
  await polling;

  expect([cutOff, acknowledged.size]).toEqual([4, 2 * (8 * 60 - 4)]);
  expect([...acknowledged].filter((id) => !read.has(id))).toEqual([]);
});

test('asked to stop, the server answers held pulls, finishes a push in hand, and exits cleanly', async () => {
  const server = await start();
  const family = await createFamily(server);
  const { cursor } = await family.pull();
  const held = family.pull(cursor, 25);
  const headers = {
    authorization: `Bearer ${family.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
  await once(push, 'continue');
  await setTimeout(200);

  const exit = server.stop('SIGTERM');
  expect(await held).toMatchObject({ records: [], cursor });
  const [response] = await once(push.end(JSON.stringify([record('athlete')])), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toBe(0);
});
