import { gzipSync } from 'node:zlib';
import { createSampleFamily } from '@cleatbook/dev/sample/family';
import { clientFor, createFamily } from '@cleatbook/test/support/client';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

const BYTES_PER_MS = 50 / 8;
const ROUND_TRIP_MS = 600;
const RECONNECT_MS = 3000;
const CUT_INTERVALS_MS = [20_000, 47_000, 23_000, 60_000, 31_000, 20_000, 38_000];
const DEADLINE_MS = 12 * 60_000;

const server = await startServer();
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

/** A link of 50 kbit/s that is cut every 20 to 60 seconds. Its time is simulated, and `performance.now` includes it. */
function createSlowLink() {
  const send = axios.getAdapter('http');
  const getRealTime = performance.now.bind(performance);
  let elapsedMs = 0;
  let cutCount = 0;
  let nextCutAt = CUT_INTERVALS_MS[0]!;
  vi.spyOn(performance, 'now').mockImplementation(() => getRealTime() + elapsedMs);
  const adapter: AxiosAdapter = async (config) => {
    const response = await send(config);
    const byteCount = Buffer.byteLength(config.data ?? '') + gzipSync(response.data).length;
    const failsAt = Math.min(nextCutAt, elapsedMs + config.timeout!);
    elapsedMs += ROUND_TRIP_MS + byteCount / BYTES_PER_MS;
    if (elapsedMs < failsAt) return response;
    cutCount++;
    elapsedMs = failsAt + RECONNECT_MS;
    nextCutAt = elapsedMs + CUT_INTERVALS_MS[cutCount % CUT_INTERVALS_MS.length]!;
    throw new AxiosError('Network Error');
  };
  return { adapter, getElapsedMs: () => elapsedMs };
}

/** Retries until a cycle finishes or the deadline passes. */
async function syncOverSlowLink(phone: TestPhone, afterCut?: () => Promise<void>) {
  const link = createSlowLink();
  while (link.getElapsedMs() < DEADLINE_MS) {
    phone.session.http.defaults.adapter = link.adapter;
    const [cycle] = await Promise.allSettled([phone.sync()]);
    if (cycle.status === 'fulfilled') break;
    await afterCut?.();
  }
  expect(link.getElapsedMs()).toBeLessThan(DEADLINE_MS);
}

test('a first sync of 20,000 records finishes although the app also restarts at each cut', async () => {
  const family = await createSampleFamily(server.url, { seed: 1, today: '2027-03-10', count: 20_000 });
  const phone = await TestPhone.start(server, family);
  await syncOverSlowLink(phone, async () => {
    await phone.session.localStore.flush();
    await phone.restart();
  });
  expect(phone.recordSet.listStored()).toHaveLength((await clientFor(server.url, family).pullAll()).length);
}, 120_000);

test('a queue of 3,000 records is pushed', async () => {
  const phone = await TestPhone.start(server, await createFamily(server));
  phone.session.recordStore.put([record('athlete'), ...Array.from({ length: 3000 }, () => record('workout'))]);
  await syncOverSlowLink(phone);
  expect(phone.queue).toEqual([]);
});
