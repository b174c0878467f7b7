import { rm } from 'node:fs/promises';
import { CLIP_BYTE_LIMIT, CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { type Client, createFamily } from '@cleatbook/test/support/client';
import { CLIP, clipFiles } from '@cleatbook/test/support/clips';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { advanceUntil, startUploadPhone, type UploadPhone } from '@cleatbook/test/support/upload-phone';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { Clips } from '@/services/clips';
import { countUnsentClips } from './local-clip-store';
import { SYNC_ENABLED } from './settings/sync';
import { LOCAL_CLIPS } from './settings/videos';

const server = await startServer();
afterAll(() => server.stop());

let family: Client;
let app: UploadPhone;
let phone: UploadPhone['phone'];
let clips: UploadPhone['clips'];

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  family = await createFamily(server);
  await family.push(record('athlete'));
  app = await startUploadPhone(server, family);
  ({ phone, clips } = app);
});

const waitForUpload = () => expect.poll(() => app.getStorageKey()).toBeDefined();
const listOffsets = () => clips.uploadPiece.mock.calls.map(([{ offset }]) => offset);

const hangUntilAborted: Clips['uploadPiece'] = (_piece, _to, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

const breakAfter1000Bytes: Clips['uploadPiece'] = async (piece, to, options) => {
  await app.realClips.uploadPiece({ ...piece, byteCount: Math.min(piece.byteCount, 1000) }, to, options);
  throw new Error('The network connection was lost.');
};

test('a clip is compressed before it is sent', async () => {
  await app.addClip();
  await waitForUpload();
  expect(clips.compress).toHaveBeenCalledBefore(clips.uploadPiece);
});

test('a sent clip stays on the phone', async () => {
  await app.addClip();
  await waitForUpload();
  expect([app.files.size, countUnsentClips(phone.session)]).toEqual([1, 0]);
});

test('a clip arrives, with no byte sent twice, although every request breaks', async () => {
  clips.uploadPiece.mockImplementation(breakAfter1000Bytes);
  await app.addClip();
  await waitForUpload();
  expect(listOffsets()).toEqual([0, 1000, 2000, 3000, 4000, 5000, 6000]);
});

test('progress counts the bytes of earlier requests', async () => {
  clips.uploadPiece.mockImplementationOnce(breakAfter1000Bytes).mockImplementationOnce(hangUntilAborted);
  const name = await app.addClip();
  await expect.poll(listOffsets).toHaveLength(2);
  expect(app.uploads.state.getState().percents[name]).toBe(Math.floor((100 * 1000) / CLIP.length));
});

test('a restart resumes where the upload stopped', async () => {
  clips.uploadPiece.mockImplementationOnce(breakAfter1000Bytes).mockImplementationOnce(hangUntilAborted);
  await app.addClip();
  await expect.poll(listOffsets).toHaveLength(2);
  await app.restart();
  await waitForUpload();
  expect([listOffsets(), clips.compress.mock.calls.length]).toEqual([[0, 1000, 1000], 1]);
});

test('on mobile data a clip goes in pieces', async () => {
  phone.isOnMobileData = true;
  phone.signals.emit('connection', true);
  clips.compress.mockImplementation(async (name) => void app.files.set(name, Buffer.concat([CLIP], 140_000)));
  await app.addClip();
  await waitForUpload();
  expect(listOffsets()).toEqual([0, 128 * 1024]);
});

test('a stalled request times out', async () => {
  clips.uploadPiece.mockImplementationOnce(hangUntilAborted);
  await app.addClip();
  await advanceUntil(() => app.getStorageKey());
  expect(listOffsets()).toEqual([0, 0]);
});

describe('after three retries', () => {
  beforeEach(async () => {
    clips.uploadPiece.mockResolvedValue({ status: 502, body: '<h1>Bad Gateway</h1>' });
    await app.addClip();
    await advanceUntil(() => app.getLocalClip()?.failure);
    clips.uploadPiece.mockImplementation(app.realClips.uploadPiece);
  });

  test('the upload has failed', () => {
    expect([app.getLocalClip()?.failure, listOffsets().length]).toEqual(['The upload did not get through.', 4]);
  });

  test.each([
    ['Retry', () => app.uploads.retryUpload(app.getLocalClip()!.name)],
    ['a launch', () => app.restart()],
    ['a reconnection', () => phone.signals.emit('connection', true)],
  ])('%s starts it again', async (_name, trigger) => {
    await trigger();
    await waitForUpload();
  });
});

test('losing the signal uses no retries', async () => {
  clips.uploadPiece.mockImplementationOnce(async () => {
    app.isOffline = true;
    throw new Error('The network connection was lost.');
  });
  await app.addClip();
  await expect.poll(() => app.isOffline).toBe(true);
  await vi.advanceTimersByTimeAsync(10 * 60_000);
  expect(app.getLocalClip()?.failure).toBeUndefined();
});

describe('a large clip on mobile data', () => {
  beforeEach(async () => {
    phone.isOnMobileData = true;
    phone.signals.emit('connection', true);
    clips.getSize.mockResolvedValue(60 * 1024 * 1024);
    clips.uploadPiece.mockImplementation(hangUntilAborted);
    await app.addClip();
    await expect.poll(() => phone.queue).toEqual([]);
  });

  test('lets a small clip go first', async () => {
    clips.getSize.mockImplementation(app.realClips.getSize);
    const name = await app.addClip('small');
    await expect.poll(() => clips.uploadPiece.mock.calls.map(([piece]) => piece.name)).toEqual([name]);
  });

  test('starts on Wi-Fi', async () => {
    phone.isOnMobileData = false;
    phone.signals.emit('connection', true);
    await expect.poll(listOffsets).toEqual([0]);
  });

  test('starts when the user says so', async () => {
    app.uploads.allowMobileData(app.getLocalClip()!.name);
    await expect.poll(listOffsets).toEqual([0]);
  });
});

test('a lost reply sends nothing again', async () => {
  clips.uploadPiece.mockImplementationOnce(async (...call) => {
    await app.realClips.uploadPiece(...call);
    throw new Error('Timed out.');
  });
  await app.addClip();
  await waitForUpload();
  expect(listOffsets()).toEqual([0]);
});

test('records sync during an upload', async () => {
  clips.uploadPiece.mockImplementationOnce(hangUntilAborted);
  await app.addClip();
  await expect.poll(listOffsets).toHaveLength(1);
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  await expect.poll(() => phone.queue).toEqual([]);
});

test('a storageKey that arrives while a title edit is in flight joins it', async () => {
  let finishUpload!: () => Promise<void>;
  clips.uploadPiece.mockImplementationOnce(
    (...call) =>
      new Promise((resolve) => {
        finishUpload = () => app.realClips.uploadPiece(...call).then(resolve);
      }),
  );
  await app.addClip();
  await expect.poll(listOffsets).toHaveLength(1);
  phone.session.http.interceptors.request.use(async (request) => {
    if (request.url === '/sync/push') await finishUpload();
    return request;
  });
  phone.records.save('video', 'kick', { title: 'Top corner' });
  await expect.poll(() => phone.queue).toEqual([]);
  expect(phone.recordSet.get('video', 'kick')).toMatchObject({ title: 'Top corner', storageKey: expect.any(String) });
});

test('a clip over 500 MB once compressed is refused on the phone', async () => {
  clips.getSize.mockResolvedValue(CLIP_BYTE_LIMIT + 1);
  await app.addClip();
  await expect.poll(() => app.getLocalClip()?.failure).toBe(CLIP_TOO_LARGE);
  expect(clips.uploadPiece).not.toHaveBeenCalled();
});

test('a clip that fails to compress three times is sent as it is', async () => {
  clips.compress.mockRejectedValue(new Error('The compressor returned its input.'));
  await app.addClip();
  await waitForUpload();
  expect([clips.compress.mock.calls.length, app.getLocalClip()?.isCompressed]).toEqual([3, undefined]);
});

test('an interrupted compression waits for the foreground', async () => {
  clips.compress.mockImplementationOnce(async () => {
    phone.isInForeground = false;
    phone.signals.emit('foreground', false);
    throw new Error('The compressor returned its input.');
  });
  await app.addClip();
  await expect.poll(() => app.getLocalClip()?.compressionsBegun).toBe(0);
  phone.isInForeground = true;
  phone.signals.emit('foreground', true);
  await waitForUpload();
  expect(app.getLocalClip()).toMatchObject({ isCompressed: true, compressionsBegun: 1 });
});

describe('a file that is no video', () => {
  beforeEach(async () => {
    clips.compress.mockImplementationOnce(async (name) => void app.files.set(name, Buffer.from('Notes')));
    await app.addClip();
    await expect.poll(() => app.getLocalClip()?.failure).toMatch(/not a video/);
  });

  test('stays failed after a launch', async () => {
    await app.restart();
    await phone.sync();
    expect([app.getLocalClip()?.isFailurePermanent, listOffsets()]).toEqual([true, [0]]);
  });

  test('can be replaced', async () => {
    await app.addClip();
    await waitForUpload();
    expect(app.files.size).toBe(1);
  });
});

test('an upload pauses while sync is off', async () => {
  clips.uploadPiece.mockImplementationOnce(hangUntilAborted);
  await app.addClip();
  await expect.poll(listOffsets).toHaveLength(1);
  phone.session.settings.set(SYNC_ENABLED, false);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(clips.uploadPiece.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
  phone.session.settings.set(SYNC_ENABLED, true);
  await waitForUpload();
});

test('a clip that failed in release 1 is sent', async () => {
  const name = `${family.familyId}/old`;
  app.files.set(name, CLIP);
  phone.records.save('video', 'kick', { ...VALID_FIELDS.video, source: 'upload', url: null });
  phone.session.settings.set(LOCAL_CLIPS, [{ name, videoId: 'kick', isCompressed: true, failure: 'It broke off.' }]);
  await app.restart();
  await waitForUpload();
});

test('a clip that the server has lost goes up again', async () => {
  await app.addClip();
  await waitForUpload();
  await rm(clipFiles(server, family.familyId)[0]!);
  await family.call('GET', '/videos/kick/stream');
  await expect.poll(() => clipFiles(server, family.familyId)).toHaveLength(1);
});
