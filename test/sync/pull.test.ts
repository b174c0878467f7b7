import { setTimeout } from 'node:timers/promises';
import { getRecordKey, type SyncRecord } from '@cleatbook/domain/records/registry';
import { PULL_BYTE_LIMIT, type PullReply } from '@cleatbook/domain/sync/protocol';
import { PAGE_RECORD_LIMIT } from '@cleatbook/server/sync/pull';
import { afterAll, describe, expect, test } from 'vitest';
import { type Client, createFamily } from '../support/client';
import { createLargeReview } from '../support/large-records';
import { at, deletionOf, record } from '../support/records';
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

test('without maxBytes, each page holds whole writes', async () => {
  const family = await createFamily(server);
  const pushes = Math.ceil(PAGE_RECORD_LIMIT / 490) + 1;
  for (let push = 0; push < pushes; push++) await family.push(...Array.from({ length: 490 }, () => record('workout')));
  const first = await family.pull();
  expect(first.more).toBe(true);
  expect(first.records.filter(({ recordType }) => recordType === 'workout').length % 490).toBe(0);
  const workouts = (await family.pullAll()).filter(({ recordType }) => recordType === 'workout');
  expect([workouts.length, new Set(workouts.map(({ id }) => id)).size]).toEqual([pushes * 490, pushes * 490]);
});

async function pullPage(family: Client, maxBytes: number, previous?: Partial<PullReply>): Promise<PullReply> {
  const after = previous?.after ? `&after=${encodeURIComponent(previous.after)}` : '';
  return (await family.call('GET', `/sync/pull?since=${previous?.cursor ?? 0}&maxBytes=${maxBytes}${after}`)).body;
}

async function pullPages(family: Client, maxBytes: number, previous?: Partial<PullReply>) {
  const pages = [await pullPage(family, maxBytes, previous)];
  while (pages.at(-1)!.more) pages.push(await pullPage(family, maxBytes, pages.at(-1)));
  return pages;
}

const listKeys = (records: SyncRecord[]) => records.map(getRecordKey).toSorted();
const measureBytes = ({ records }: PullReply) => Buffer.byteLength(JSON.stringify(records));

describe('with maxBytes, inside a write of 300 records', () => {
  async function storeLargeWrite() {
    const family = await createFamily(server);
    const start = await family.push();
    const workouts = Array.from({ length: 300 }, () => record('workout'));
    const { cursor } = await family.push(...workouts);
    return { family, start, workouts, cursor };
  }

  test('pages hold every record once', async () => {
    const { family } = await storeLargeWrite();
    const pages = await pullPages(family, 8000);
    expect(listKeys(pages.flatMap(({ records }) => records))).toEqual(listKeys(await family.pullAll()));
  });

  test('every page but the last is close to that size', async () => {
    const { family } = await storeLargeWrite();
    const sizes = (await pullPages(family, 8000)).slice(0, -1).map(measureBytes);
    expect(Math.min(...sizes)).toBeGreaterThan(7000);
    expect(Math.max(...sizes)).toBeLessThan(8200);
  });

  test('the cursor advances only with the write’s last page', async () => {
    const { family, start, cursor } = await storeLargeWrite();
    const pages = await pullPages(family, 8000, start);
    expect(pages.at(-2)).toMatchObject({ cursor: start.cursor, more: true, after: expect.any(String), seen: cursor });
    expect(pages.at(-1)).toEqual({ records: expect.any(Array), cursor, more: false });
  });

  test('records that are edited between two pages all arrive in their newest version', async () => {
    const { family, start, workouts } = await storeLargeWrite();
    const firstPage = await pullPage(family, 8000, start);
    const edited = workouts
      .filter((_, index) => index % 2)
      .map((each) => ({ ...each, title: 'New', updatedAt: at(1) }));
    await family.push(...edited);

    const pages = [firstPage, ...(await pullPages(family, 8000, firstPage))];

    const indexTitles = (records: SyncRecord[]) => Object.fromEntries(records.map(({ id, title }) => [id, title]));
    expect(indexTitles(pages.flatMap(({ records }) => records))).toEqual(indexTitles([...workouts, ...edited]));
  });

  test('a continuation into a write that a restore has lost is told to resync', async () => {
    const { family, start, cursor } = await storeLargeWrite();
    const firstPage = await pullPage(family, 8000, start);
    await server.context.pool.query('delete from issued_cursors where family_id = $1 and cursor = $2', [
      family.familyId,
      cursor,
    ]);
    expect(await pullPage(family, 8000, firstPage)).toMatchObject({ resync: true });
  });
});

test('the smallest pages lose no record that shares its id with another type', async () => {
  const family = await createFamily(server);
  const start = await family.push();
  const records = ['a', 'b'].flatMap((id) => [record('workout', { id }), record('gameReview', { id })]);
  await family.push(...records);
  const pages = await pullPages(family, 1, start);
  expect(listKeys(pages.flatMap((page) => page.records))).toEqual(listKeys(records));
});

describe('with 26 MB of reviews', async () => {
  const family = await createFamily(server);
  const start = await family.push(record('athlete'));
  const reviews = Array.from({ length: 64 }, createLargeReview);
  await server.context.write(family.familyId, (write) =>
    write.put(reviews.map((each) => ({ ...each, updatedBy: 'server' }))),
  );

  test('a page stays within the server’s limit, whatever the caller asks for', async () => {
    const page = await pullPage(family, 100 * PULL_BYTE_LIMIT, start);
    expect(measureBytes(page)).toBeLessThanOrEqual(PULL_BYTE_LIMIT);
  });

  test('a caller without maxBytes gets the whole write in one streamed reply', async () => {
    const { body, headers } = await family.call('GET', `/sync/pull?since=${start.cursor}`);
    expect([listKeys(body.records), body.more, headers.get('transfer-encoding')]).toEqual([
      listKeys(reviews),
      false,
      'chunked',
    ]);
  });

  test('a small push that would load them all is refused', async () => {
    const deletions = reviews.map((review) => deletionOf(review, at(200)));
    expect(await family.call('POST', '/sync/push', deletions)).toMatchObject({
      status: 413,
      body: { code: 'tooLarge' },
    });
  });
});

test.each(['since=soon', 'since=-1', 'since=1e30', 'wait=3600', 'maxBytes=0', 'after=x', 'after=1/%00'])(
  'refuses %s with a reason',
  async (query) => {
    const family = await createFamily(server);
    expect(await family.call('GET', `/sync/pull?${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: expect.any(String) },
    });
  },
);
