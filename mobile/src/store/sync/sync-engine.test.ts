import { clientFor } from '@cleatbook/test/support/client';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { type AxiosAdapter, AxiosError } from 'axios';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { SYNC_ENABLED } from '../settings/sync';

const server = await startMemoryServer();
afterAll(() => server.stop());

let phone: TestPhone;
const connection = () => phone.session.sync.state.getState().connection;
const save = (id: string) => phone.records.save('workout', id, VALID_FIELDS.workout);
const onServer = () => clientFor(server.url, phone.credentials!).pullAll();

beforeEach(async () => {
  server.mode = 'working';
  phone = await TestPhone.start(server, server.admit('parent'));
});
afterEach(async () => {
  await phone.stop();
  vi.useRealTimers();
});

test.each(['offline', 'failing'] as const)('a server that is %s keeps the queue until it is back', async (mode) => {
  server.mode = mode;
  phone.session.sync.start();
  save('run');
  await expect.poll(connection).toBe(mode);
  expect(phone.queue).toHaveLength(1);
  server.mode = 'working';
  await expect.poll(connection).toBe('online');
  expect([phone.queue, await onServer()]).toMatchObject([[], [{ id: 'run' }]]);
});

test('two workouts saved with sync off are pushed when it is on again', async () => {
  phone.session.sync.start();
  phone.session.settings.set(SYNC_ENABLED, false);
  save('one');
  save('two');
  expect(await onServer()).toEqual([]);
  phone.session.settings.set(SYNC_ENABLED, true);
  await expect.poll(onServer).toHaveLength(2);
});

test('a Wi-Fi sign-in page is no answer, and its 401 signs nobody out', async () => {
  save('run');
  for (const status of [200, 401]) {
    const response = { status, data: '<html>Sign in</html>', headers: {} } as never;
    phone.session.http.defaults.adapter = () =>
      status === 200 ? Promise.resolve(response) : Promise.reject(new AxiosError('', '', undefined, {}, response));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
  }
  expect(phone.queue).toHaveLength(1);
});

test('an empty poll notifies no subscriber', async () => {
  save('run');
  await phone.sync();
  const listener = vi.fn();
  const { recordStore, sync, localStore, settings } = phone.session;
  for (const { state } of [recordStore, sync, localStore]) state.subscribe(listener);
  settings.subscribeAll(listener);
  await phone.sync();
  expect(listener).not.toHaveBeenCalled();
});

test('a background sync stores what it pulled before it resolves', async () => {
  await clientFor(server.url, phone.credentials!).push(record('athlete'));
  await phone.app.syncInBackground();
  await phone.restart();
  expect(phone.recordSet.list('athlete')).toHaveLength(1);
});

test('a background sync sends nothing while sync is off', async () => {
  phone.session.settings.set(SYNC_ENABLED, false);
  save('run');
  await phone.app.syncInBackground();
  expect(await onServer()).toEqual([]);
});

test('a change committed in the background is pushed', async () => {
  phone.isInForeground = false;
  phone.session.sync.start();
  phone.records.undoable(() => save('run')).commit();
  await expect.poll(onServer).toMatchObject([{ id: 'run' }]);
});

test('a change committed in the background is not pushed while sync is off', async () => {
  phone.isInForeground = false;
  phone.session.settings.set(SYNC_ENABLED, false);
  phone.session.sync.start();
  phone.records.undoable(() => save('run')).commit();
  await phone.session.sync.runCycle({ isPullOnly: true });
  expect(await onServer()).toEqual([]);
});

test('cycles that are requested together push a change once', async () => {
  const post = vi.spyOn(phone.session.http, 'post');
  save('run');
  phone.session.sync.start();
  await Promise.all([phone.sync(), phone.sync()]);
  expect(post).toHaveBeenCalledOnce();
});

describe('on a clock of its own', () => {
  /** The second at which each call was made. */
  function watchCalls(isAnswered: boolean) {
    vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] });
    const calls: number[] = [];
    phone.session.http.defaults.adapter = async () => {
      calls.push(Math.round(Date.now() / 1000));
      if (!isAnswered) throw new AxiosError('Network Error');
      return { status: 200, data: { records: [], cursor: 0, more: false }, headers: {} } as never;
    };
    phone.session.sync.start();
    return calls;
  }

  test.each([
    ['a save', () => save('run')],
    ['reconnecting', () => phone.signals.emit('connection', true)],
    ['coming to the foreground', () => phone.signals.emit('foreground', true)],
  ])('retries back off to 60 seconds, and %s starts them over', async (_name, nudge) => {
    const calls = watchCalls(false);
    await vi.advanceTimersByTimeAsync(200_000);
    nudge();
    await vi.advanceTimersByTimeAsync(4000);
    expect(calls).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183, 200, 201, 203]);
  });

  test('retries do not back off while each one stores a page', async () => {
    const failureTimes = watchCalls(false);
    const fail = phone.session.http.defaults.adapter as AxiosAdapter;
    let callCount = 0;
    phone.session.http.defaults.adapter = async (config) => {
      callCount++;
      const page = { records: [], cursor: callCount, more: true };
      return callCount % 2 === 0 ? fail(config) : ({ status: 200, data: page, headers: {} } as never);
    };
    await vi.advanceTimersByTimeAsync(4500);
    expect(failureTimes).toEqual([0, 1, 2, 3, 4]);
  });

  test('a launch for a background task starts no polling', async () => {
    phone.isInForeground = false;
    const calls = watchCalls(true);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(calls).toEqual([]);
  });

  test('network events every 3 seconds do not abort an 8-second sync', async () => {
    watchCalls(false);
    await vi.advanceTimersByTimeAsync(500);
    phone.session.http.defaults.adapter = async () => {
      await new Promise((resolve) => setTimeout(resolve, 8000));
      return { status: 200, data: { records: [record('athlete')], cursor: 1, more: false }, headers: {} } as never;
    };
    for (const isConnected of [true, false, true]) {
      phone.signals.emit('connection', isConnected);
      await vi.advanceTimersByTimeAsync(3000);
    }
    expect(phone.recordSet.list('athlete')).toHaveLength(1);
  });

  test('it polls every five seconds, and not in the background', async () => {
    const calls = watchCalls(true);
    await vi.advanceTimersByTimeAsync(16_000);
    phone.signals.emit('foreground', false);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(calls).toEqual([0, 0, 5, 10, 15]);
  });
});
