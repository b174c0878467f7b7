import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { shiftDay, toDay } from '@cleatbook/domain/days';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { call, clientFor, createFamily } from '../support/client';
import { createDatabase, runDuringOutage } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { record } from '../support/records';
import { startServer, type TestServer, type TestServerOptions } from '../support/server';
import { spawnServer } from '../support/server-process';

const server = await startServer({ limits: { lockTimeoutMs: 30_000 } });
afterAll(() => server.stop());

async function startSecondServer(options: TestServerOptions = {}) {
  const second = await startServer({ database: server.database, ...options });
  onTestFinished(() => second.stop());
  return second;
}

/** Takes the family's lock and stalls, as a frozen process does. The result resumes the transaction. */
async function freezeInsideWrite({ context }: TestServer, familyId: string) {
  const events = new EventTarget();
  const transaction = context.write(familyId, async (write) => {
    await write.put([{ ...record('workout', { id: 'frozen' }), updatedBy: 'server' }]);
    events.dispatchEvent(new Event('locked'));
    await once(events, 'resume');
  });
  await once(events, 'locked');
  const resume = async () => {
    events.dispatchEvent(new Event('resume'));
    return (await Promise.allSettled([transaction]))[0].status;
  };
  onTestFinished(async () => void (await resume()));
  return resume;
}

describe('while another process is frozen inside a family’s write', () => {
  test('twenty retries by that family leave the connections free for everyone else', async () => {
    const [family, otherFamily] = [await createFamily(server), await createFamily(server)];
    const resume = await freezeInsideWrite(await startSecondServer(), family.familyId);

    const retries = Array.from({ length: 20 }, () => family.call('POST', '/sync/push', [record('workout')]));
    const waiters = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await server.context.pool.query(waiters)).rowCount).toBe(1);

    expect((await call(server.url, undefined, 'GET', '/health')).status).toBe(200);
    expect((await otherFamily.push(record('athlete'))).rejected).toEqual([]);
    expect((await server.context.pool.query(waiters)).rowCount).toBe(1);
    await resume();
    expect(new Set((await Promise.all(retries)).map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('a push is told to retry after the lock timeout', async () => {
    const family = await createFamily(await startSecondServer({ limits: { lockTimeoutMs: 300 } }));
    await freezeInsideWrite(server, family.familyId);

    const { status, body, headers } = await family.call('POST', '/sync/push', [record('athlete')]);

    expect([status, body.code, headers.get('retry-after')]).toEqual([503, 'busy', '5']);
  });

  test('the idle timeout rolls the frozen write back, which frees the family', async () => {
    const family = await createFamily(server);
    const frozenServer = await startSecondServer({ limits: { idleTransactionTimeoutMs: 500 } });
    const resume = await freezeInsideWrite(frozenServer, family.familyId);

    expect((await family.push(record('athlete'))).rejected).toEqual([]);

    expect(await resume()).toBe('rejected');
    expect(await family.find('workout', 'frozen')).toBeUndefined();
  });
});

test('a statement that runs past its timeout is cancelled', async () => {
  const { context } = await startSecondServer({ limits: { statementTimeoutMs: 500 } });
  await expect(context.pool.query('select pg_sleep(30)')).rejects.toThrow('timeout');
});

test('a record that PostgreSQL refuses rolls back its whole write', async () => {
  const family = await createFamily(server);
  const records = [record('athlete'), record('workout', { date: 'never' })];

  const writing = server.context.write(family.familyId, (write) =>
    write.put(records.map((each) => ({ ...each, updatedBy: 'server' }))),
  );

  await expect(writing).rejects.toThrow('invalid input syntax for type date');
  expect(await family.find('athlete', 'sam')).toBeUndefined();
});

test('a LISTEN connection that died silently is replaced in time for a waiting pull', async () => {
  const proxy = await startDatabaseProxy(server.database);
  const listener = await startSecondServer({ database: proxy.database, limits: { listenHeartbeatMs: 500 } });
  onTestFinished(proxy.stop);
  const family = await createFamily(server);
  const { cursor } = await family.pull();
  proxy.silenceConnections();

  const waitingPull = clientFor(listener.url, family).pull(cursor, 25);
  await setTimeout(300);
  await family.push(record('athlete'));

  expect((await waitingPull).records).toMatchObject([{ name: 'Sam' }]);
});

test('a process survives a database crash in the middle of sending a report', async () => {
  const database = await createDatabase();
  onTestFinished(() => database.drop());
  const silentMailServer = createServer().listen(0, '127.0.0.1').unref();
  onTestFinished(() => void silentMailServer.close());
  await once(silentMailServer, 'listening');
  const environment = {
    SMTP_URL: `smtp://127.0.0.1:${(silentMailServer.address() as AddressInfo).port}`,
    MAIL_FROM: 'reports@cleatbook.test',
    PUBLIC_URL: 'https://cleatbook.test',
  };
  const serverProcess = await spawnServer({ database, environment });
  onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
  const startSending = async () => {
    const family = await createFamily(serverProcess);
    await family.push(
      record('athlete'),
      record('workout', { date: shiftDay(toDay(Date.now()), -2) }),
      record('coachContact', { id: 'coach' }),
      record('reportSchedule', { enabled: true, recipientIds: ['coach'] }),
    );
    const connection = once(silentMailServer, 'connection');
    await family.call('POST', '/report-schedules/sam/send');
    return (await connection)[0];
  };

  const mailSocket = await startSending();
  await runDuringOutage(database, async () => {
    mailSocket.destroy();
    await setTimeout(1000);
  });

  (await startSending()).destroy();
  expect(await serverProcess.stop()).toBe(0);
});
