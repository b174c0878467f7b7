import type { FamilyTransaction } from '@cleatbook/server/db/family-transaction';
import { readPullReply } from '@cleatbook/server/sync/pull';
import { applyChanges } from '@cleatbook/domain/sync/apply';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { type Client, createFamily } from '../support/client';
import { startDatabaseProxy } from '../support/database-proxy';
import { record } from '../support/records';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.stop());

test('a save makes three round trips to PostgreSQL', async () => {
  const proxy = await startDatabaseProxy(server.database);
  onTestFinished(proxy.stop);
  const proxiedServer = await startServer({ database: proxy.database, limits: { listenHeartbeatMs: 600_000 } });
  onTestFinished(() => proxiedServer.stop());
  const family = await createFamily(proxiedServer);
  await family.push(record('athlete'));
  proxy.roundTripCount = 0;

  await family.push(record('workout'));

  expect(proxy.roundTripCount).toBe(3);
});

describe('in a family of 3,000 workouts, on a table that was never analyzed', () => {
  let family: Client;
  beforeAll(async () => {
    await server.context.pool.query('alter table workouts set (autovacuum_enabled = false)');
    family = await createFamily(server);
    // The plans are cached while the table is still empty.
    await family.push(record('athlete'), record('workout'));
    await family.pull();
    for (let index = 0; index < 6; index++) await family.push(...Array.from({ length: 500 }, () => record('workout')));
  });

  /** How many rows and index entries of `workouts` PostgreSQL reads for `action`. */
  function countRowsRead(action: (write: FamilyTransaction) => Promise<unknown>) {
    const text = `select sum(pg_stat_get_xact_tuples_returned(oid))::int as total from pg_class where relname ~ '^workouts'`;
    return server.context.write(family.familyId, async (write) => {
      const readTotal = async () => (await write.client.query(text)).rows[0].total;
      const before = await readTotal();
      await action(write);
      return (await readTotal()) - before;
    });
  }

  test('a save reads only its own row', async () => {
    const rowCount = await countRowsRead((write) =>
      applyChanges(write, [record('workout')], family.memberId, write.now),
    );
    expect(rowCount).toBeLessThan(5);
  });

  test('a pull of one change reads only that row', async () => {
    const { cursor } = await family.push();
    await family.push(record('workout'));
    const rowCount = await countRowsRead(({ client }) => readPullReply(client, family.familyId, { since: cursor }));
    expect(rowCount).toBe(2);
  });

  test('a small page reads little more than its own rows', async () => {
    const request = { since: 0, maxBytes: 30_000 };
    expect(await countRowsRead(({ client }) => readPullReply(client, family.familyId, request))).toBeLessThan(500);
  });
});
