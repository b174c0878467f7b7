import { rm } from 'node:fs/promises';
import { CLIP_BYTE_LIMIT, CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { type Client, createFamily } from '@cleatbook/test/support/client';
import { CLIP, clipFiles, formWith } from '@cleatbook/test/support/clips';
import { TestPhone } from '@cleatbook/test/support/phone';
import { at, deletionOf, record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { AxiosError } from 'axios';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Clips } from '@/services/clips';
import { countUnsentClips } from './local-clip-store';
import { saveDraft } from './drafts';
import { Uploads } from './uploads';
import { SYNC_ENABLED } from './settings/sync';

const server = await startServer();
afterAll(() => server.stop());

const files = new Map<string, Uint8Array<ArrayBuffer>>();
const send: Clips['upload'] = async (name, { uri, headers }, onProgress, signal) => {
  onProgress(0.62);
  const response = await fetch(uri, { method: 'POST', headers, signal, body: formWith(files.get(name)!) });
  return { status: response.status, body: await response.text() };
};
const clips = {
  pick: vi.fn<Clips['pick']>(async (name) => files.set(name, CLIP) && { seconds: 8 }),
  compress: vi.fn<Clips['compress']>(async () => {}),
  bytes: vi.fn<Clips['bytes']>(async (name) => files.get(name)?.length),
  upload: vi.fn(send),
  source: vi.fn(),
  frame: vi.fn(),
  remove: async (folder: string) => files.forEach((_file, name) => name.startsWith(folder) && files.delete(name)),
};

let [family, phone, uploads] = [] as unknown as [Client, TestPhone, Uploads];
let isOffline = false;
const getLocalClip = () => uploads.localClips.saved[0];
const waitForUpload = () => expect.poll(() => phone.recordSet.get('video', 'kick')?.storageKey).toBeDefined();

/** Lets the waits between tries pass at once. */
async function hurry(until: () => unknown) {
  await vi.waitUntil(() => vi.advanceTimersByTime(500) && until(), { interval: 20, timeout: 30_000 });
}

function launch() {
  const listen = (signal: 'foreground' | 'connection') => (listener: (isOn: boolean) => void) => {
    phone.signals.on(signal, listener);
    return () => void phone.signals.off(signal, listener);
  };
  const now = () => Date.now() + phone.clockError;
  const device = {
    now,
    newId: () => crypto.randomUUID(),
    onForeground: listen('foreground'),
    onConnection: listen('connection'),
  };
  phone.session.http.interceptors.request.use((request) => (isOffline ? Promise.reject(new AxiosError()) : request));
  uploads = new Uploads(phone.session, { clips, device });
  uploads.start();
  phone.session.sync.start();
}

async function addClip() {
  const { name } = (await uploads.localClips.pick('kick'))!;
  phone.records.save('video', 'kick', { ...VALID_FIELDS.video, source: 'upload', url: null });
  uploads.localClips.keep('kick', name);
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  vi.resetAllMocks();
  files.clear();
  isOffline = false;
  family = await createFamily(server);
  await family.push(record('athlete'));
  phone = await TestPhone.start(server, family);
  await phone.sync();
  launch();
});
afterEach(async () => {
  await phone.stop();
  vi.useRealTimers();
});

test('a clip is compressed, then sent with its progress shown, and stays on the phone', async () => {
  const shown = new Set<unknown>();
  uploads.progress.subscribe((progress) => shown.add(Object.values(progress)[0]));
  await addClip();
  await waitForUpload();
  expect(clips.compress).toHaveBeenCalledBefore(clips.upload);
  expect(shown).toContain(62);
  expect([files.size, countUnsentClips(phone.session)]).toEqual([1, 0]);
});

test('an upload is retried three times, then fails until Retry', async () => {
  clips.upload.mockResolvedValue({ status: 502, body: '<h1>Bad Gateway</h1>' });
  await addClip();
  await hurry(() => getLocalClip()?.failure);
  expect(getLocalClip()?.failure).toBe('The upload did not get through.');
  expect(clips.upload).toHaveBeenCalledTimes(4);
  clips.upload.mockReset();
  uploads.retry(getLocalClip()!.name);
  await waitForUpload();
});

test('losing the signal uses no retries, and a restart resumes the queue', async () => {
  clips.upload.mockImplementationOnce(async () => {
    isOffline = true;
    throw new Error('The network connection was lost.');
  });
  await addClip();
  let halfSeconds = 0;
  await hurry(() => isOffline && halfSeconds++ > 60);
  expect([getLocalClip()?.failedTries, getLocalClip()?.failure, countUnsentClips(phone.session)]).toEqual([
    undefined,
    undefined,
    1,
  ]);
  await phone.restart();
  isOffline = false;
  launch();
  await waitForUpload();
  expect(clips.compress).toHaveBeenCalledOnce();
});

test('a lost reply sends nothing again', async () => {
  clips.upload.mockImplementationOnce((...call) => send(...call).then(() => Promise.reject(new Error('Timed out.'))));
  await addClip();
  await waitForUpload();
  expect([clips.upload.mock.calls.length, getLocalClip()?.failedTries]).toEqual([1, undefined]);
});

test('records sync during an upload, and a storageKey that arrives while a title edit is in flight joins it', async () => {
  let finish!: () => Promise<void>;
  clips.upload.mockImplementationOnce(
    (...call) => new Promise((resolve) => (finish = () => send(...call).then(resolve))),
  );
  await addClip();
  await expect.poll(() => finish).toBeDefined();
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  await expect.poll(() => phone.queue).toEqual([]);

  phone.session.http.interceptors.request.use(async (request) => {
    if (request.url === '/sync/push') await finish();
    return request;
  });
  phone.records.save('video', 'kick', { title: 'Top corner' });
  await expect.poll(() => phone.queue).toEqual([]);
  expect(phone.recordSet.get('video', 'kick')).toMatchObject({ title: 'Top corner', storageKey: expect.any(String) });
});

test('a clip over 500 MB once compressed is refused on the phone', async () => {
  clips.bytes.mockResolvedValue(CLIP_BYTE_LIMIT + 1);
  await addClip();
  await expect.poll(() => getLocalClip()?.failure).toBe(CLIP_TOO_LARGE);
  expect(clips.upload).not.toHaveBeenCalled();
});

test('a file that is no video fails at once with the server’s reason, and another can take its place', async () => {
  clips.pick.mockImplementationOnce(async (name) => files.set(name, Buffer.from('Notes')) && { seconds: undefined });
  clips.compress.mockRejectedValue(new Error('No video track.'));
  await addClip();
  await expect.poll(() => getLocalClip()?.failure).toMatch(/not a video/);
  expect(clips.upload).toHaveBeenCalledOnce();
  await addClip();
  await waitForUpload();
  expect(files.size).toBe(1);
});

test('turning sync off ends an upload, and turning it on sends the clip', async () => {
  clips.upload.mockImplementationOnce(
    (_name, _to, _onProgress, signal) => new Promise((_resolve, reject) => (signal.onabort = reject)),
  );
  await addClip();
  await expect.poll(() => clips.upload.mock.calls).toHaveLength(1);
  phone.session.settings.set(SYNC_ENABLED, false);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(clips.upload.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
  phone.session.settings.set(SYNC_ENABLED, true);
  await waitForUpload();
});

test('a clip that was deleted before its upload is sent when its video is restored', async () => {
  phone.session.settings.set(SYNC_ENABLED, false);
  await addClip();
  phone.records.remove('video', 'kick');
  phone.session.settings.set(SYNC_ENABLED, true);
  await expect.poll(() => phone.queue).toEqual([]);
  phone.records.restore('video', 'kick');
  await waitForUpload();
});

function deleteAndErase() {
  phone.records.remove('video', 'kick');
  phone.records.erase('video', 'kick');
}

async function deleteAndExpire() {
  phone.records.remove('video', 'kick');
  await expect.poll(() => phone.queue).toEqual([]);
  phone.session.recordStore.eraseExpired(Date.now() + 31 * 86_400_000);
}

test.each([
  ['its athlete is deleted on another phone', () => family.push(deletionOf(record('athlete'), at(1)))],
  ['a parent erases its deleted video', deleteAndErase],
  ['its deleted video expires', deleteAndExpire],
  ['the phone leaves the family', () => phone.app.signOut({ erase: true })],
])('a clip is erased when %s', async (_when, act) => {
  await addClip();
  await waitForUpload();
  await act();
  await expect.poll(() => files.size).toBe(0);
});

test('a clip that the server has lost goes up again', async () => {
  await addClip();
  await waitForUpload();
  await rm(clipFiles(server, family.familyId)[0]!);
  await family.call('GET', '/videos/kick/stream');
  await expect.poll(() => clipFiles(server, family.familyId)).toHaveLength(1);
});

test('a picked clip without a draft is kept for a week', async () => {
  await uploads.localClips.pick('kick');
  for (const [days, left] of [
    [6, 1],
    [8, 0],
  ] as const) {
    await phone.session.localStore.flush();
    await phone.restart();
    phone.clockError = days * 86_400_000;
    launch();
    expect(files.size).toBe(left);
  }
});

test('a picked clip is kept for as long as its draft', async () => {
  const { name } = (await uploads.localClips.pick('kick'))!;
  const route = { pathname: '/video', params: {} };
  saveDraft(phone.session.settings, {
    recordType: 'video',
    id: 'kick',
    changes: { clip: name },
    seenTexts: {},
    route,
    savedAt: 0,
  });
  phone.clockError = 60 * 86_400_000;
  uploads.localClips.removeOrphans();
  expect(files.size).toBe(1);
});
