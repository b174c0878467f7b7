import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { Limits } from '@cleatbook/server/limits';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { clientFor, createFamily } from '../support/client';
import { record } from '../support/records';
import { startServer } from '../support/server';

const MEGABYTE = 1024 ** 2;

const server = await startServer();
afterAll(() => server.stop());
const [family, otherFamily] = [await createFamily(server), await createFamily(server)];

function getHeaders(contentType = 'application/json') {
  return { authorization: `Bearer ${family.token}`, 'content-type': contentType };
}

async function startLimitedServer(limits: Partial<Limits>) {
  const limitedServer = await startServer({ database: server.database, limits });
  onTestFinished(() => limitedServer.stop());
  return limitedServer;
}

/** Sends the start of a body, and leaves the request open. */
function beginRequest(url: string, start: string, contentType?: string) {
  const sending = request(url, { method: 'POST', headers: getHeaders(contentType) }).on('error', () => {});
  sending.write(start);
  const status = new Promise((resolve) => sending.on('response', (response) => resolve(response.resume().statusCode)));
  return { sending, status };
}

describe('sizes are checked before contents', () => {
  test.each([
    ['a million tags', JSON.stringify([record('video', { tags: Array(1_000_000).fill(0) })])],
    ['millions of nested arrays', '['.repeat(2_000_000) + ']'.repeat(2_000_000)],
  ])('a push with %s is refused unparsed', async (_name, body) => {
    const response = await fetch(`${server.url}/sync/push`, { method: 'POST', headers: getHeaders(), body });
    expect([response.status, await response.json()]).toMatchObject([413, { code: 'tooLarge' }]);
  });

  test.each([
    ['values', { tags: Array(100_000).fill(0) }],
    ['characters', { title: 'a '.repeat(1_000_000) }],
  ])('a record with too many %s is rejected alone', async (_name, fields) => {
    const { rejected } = await family.push(record('video', { id: 'large', ...fields }), record('workout'));
    expect(rejected).toEqual([{ recordType: 'video', id: 'large', reason: 'This record is too large.' }]);
  });

  test('punctuation inside text does not count as values', async () => {
    const workouts = Array.from({ length: 400 }, () => record('workout', { notes: '\\",,[['.repeat(330) }));
    expect((await family.push(...workouts)).rejected).toEqual([]);
  });
});

describe('a half-sent body', () => {
  test.each([
    ['/sync/push', 'application/json'],
    ['/families', 'application/json'],
    ['/calendars/preview', 'text/calendar'],
    ['/stop/token', 'multipart/form-data; boundary=x'],
    ['/videos/kick/upload', 'application/json'],
  ])('to %s as %s times out', async (path, contentType) => {
    const { url } = await startLimitedServer({ bodyIdleTimeoutMs: 50 });
    expect(await beginRequest(url + path, '[', contentType).status).toBe(408);
  });

  test('times out even if it keeps trickling', async () => {
    const { url } = await startLimitedServer({ bodyTimeoutMs: 200 });
    const { sending, status } = beginRequest(`${url}/sync/push`, '[');
    const timer = setInterval(() => sending.write(' '), 70);
    onTestFinished(() => clearInterval(timer));
    expect(await status).toBe(408);
  });

  test('is accepted when the rest arrives in time', async () => {
    const { sending, status } = beginRequest(`${server.url}/sync/push`, '[');
    await setTimeout(100);
    sending.end(']');
    expect(await status).toBe(200);
  });
});

describe('while half-sent bodies fill the buffer', () => {
  const createPush = (byteCount: number) => [record('workout', { padding: ' '.repeat(byteCount) })];

  async function fillBuffer(limits: Partial<Limits>, byteCount: number) {
    const { url, http } = await startLimitedServer(limits);
    const { sending } = beginRequest(`${url}/sync/push`, ' '.repeat(byteCount));
    const [incoming] = await once(http.server, 'request');
    await expect.poll(() => incoming.readableDidRead && incoming.socket.bytesRead > byteCount).toBe(true);
    const getPushStatus = async (credentials: typeof family, pushBytes: number) =>
      (await clientFor(url, credentials).call('POST', '/sync/push', createPush(pushBytes))).status;
    return { sending, getPushStatus };
  }

  test('of one family, only that family is refused', async () => {
    const { getPushStatus } = await fillBuffer({ bufferedBytesPerClient: 5000 }, 4000);
    await expect.poll(() => getPushStatus(family, 2000)).toBe(503);
    expect(await getPushStatus(otherFamily, 2000)).toBe(200);
  });

  test('of one family, a disconnect frees it', async () => {
    const { sending, getPushStatus } = await fillBuffer({ bufferedBytesPerClient: 5000 }, 4000);
    await expect.poll(() => getPushStatus(family, 2000)).toBe(503);
    sending.destroy();
    await expect.poll(() => getPushStatus(family, 2000)).toBe(200);
  });

  test('of the process, only large bodies are refused', async () => {
    const { getPushStatus } = await fillBuffer({ bufferedBytesPerProcess: 1.1 * MEGABYTE }, 0.9 * MEGABYTE);
    await expect.poll(() => getPushStatus(otherFamily, MEGABYTE)).toBe(503);
    expect(await getPushStatus(otherFamily, 0.5 * MEGABYTE)).toBe(200);
  });
});
