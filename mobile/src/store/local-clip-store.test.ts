import { shiftDay, toDay } from '@cleatbook/domain/days';
import { type Client, createFamily } from '@cleatbook/test/support/client';
import { CLIP, clipRecord, createEditedClip } from '@cleatbook/test/support/clips';
import { TestPhone } from '@cleatbook/test/support/phone';
import { at, deletionOf, record } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { startUploadPhone, type UploadPhone } from '@cleatbook/test/support/upload-phone';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { saveDraft } from './drafts';
import { startOrphanWorker } from './orphan-worker';
import { FOUND_DAMAGE } from './settings/storage';
import { SYNC_ENABLED } from './settings/sync';
import { LOCAL_CLIPS } from './settings/videos';
import { getClipStatus } from './upload-status';
import { Uploads } from './uploads';

const DAY_MS = 86_400_000;

const server = await startServer();
afterAll(() => server.stop());

let family: Client;
let app: UploadPhone;
let phone: UploadPhone['phone'];

beforeEach(async () => {
  family = await createFamily(server);
  await family.push(record('athlete'));
  app = await startUploadPhone(server, family);
  ({ phone } = app);
});

const waitForUpload = () => expect.poll(() => app.getStorageKey()).toBeDefined();
const waitForPush = () => expect.poll(() => phone.queue).toEqual([]);
const deleteVideo = () => phone.records.remove('video', 'kick');

function deleteAndErase() {
  deleteVideo();
  phone.records.erase('video', 'kick');
}

async function deleteAndExpire() {
  deleteVideo();
  await waitForPush();
  phone.session.recordStore.eraseExpired(Date.now() + 31 * DAY_MS);
}

function getStageWithoutClip({ recordSet }: TestPhone, today = toDay(Date.now())) {
  const facts = { localClip: undefined, percent: undefined, isSyncEnabled: true, isOnMobileData: false, today };
  return getClipStatus(recordSet.get('video', 'kick')!, facts).stage;
}

test('a clip that was deleted before its upload is sent when its video is restored', async () => {
  phone.session.settings.set(SYNC_ENABLED, false);
  await app.addClip();
  deleteVideo();
  phone.session.settings.set(SYNC_ENABLED, true);
  await waitForPush();
  phone.records.restore('video', 'kick');
  await waitForUpload();
});

test.each([
  ['its athlete is deleted on another phone', () => family.push(deletionOf(record('athlete'), at(1)))],
  ['a parent erases its deleted video', deleteAndErase],
  ['its deleted video expires', deleteAndExpire],
  ['the phone leaves the family', () => phone.app.signOut({ erase: true })],
])('a clip is erased when %s', async (_name, act) => {
  await app.addClip();
  await waitForUpload();
  await act();
  await expect.poll(() => app.files.size).toBe(0);
});

test('a deleted athlete’s clip that a kill left behind is erased before its video is evicted', async () => {
  phone.session.settings.set(SYNC_ENABLED, false);
  await app.addClip();
  await phone.session.localStore.flush();
  await phone.restart();
  phone.records.remove('athlete', 'sam');
  const eviction = vi.waitUntil(() => !phone.recordSet.stored('video', 'kick'));
  const device = { ...phone.device, isOnMobileData: () => eviction.then(() => false) };
  new Uploads(phone.session, { clips: app.clips, device }).start();
  startOrphanWorker(phone.session, device);
  await eviction;
  await expect.poll(() => app.files.size).toBe(0);
});

test.each([
  ['deleted', 'done', deleteVideo],
  ['erased', 'missing', deleteAndErase],
])('a clip that is %s while an offline phone stars it returns as %s', async (_name, expectedStage, remove) => {
  await app.addClip();
  await waitForUpload();
  const offlinePhone = await TestPhone.start(server, family);
  onTestFinished(() => offlinePhone.stop());
  await offlinePhone.sync();
  remove();
  await waitForPush();
  await server.jobs.runDue();
  offlinePhone.clockError = 1000;
  offlinePhone.records.save('video', 'kick', { highlight: true });
  await offlinePhone.sync();
  expect(getStageWithoutClip(offlinePhone)).toBe(expectedStage);
});

test.each([
  [28, 'elsewhere'],
  [32, 'missing'],
])('after %i days, a clip that has not arrived is %s', async (dayCount, expectedStage) => {
  await family.push(clipRecord());
  await phone.sync();
  expect(getStageWithoutClip(phone, shiftDay(toDay(new Date(at(0))), dayCount))).toBe(expectedStage);
});

test('a clip that another phone’s clip overtook becomes a video of its own', async () => {
  app.isOffline = true;
  await app.addClip();
  const otherApp = await startUploadPhone(server, family, createEditedClip([[0, 3]]));
  await otherApp.addClip();
  await expect.poll(() => otherApp.getStorageKey()).toBeDefined();
  app.isOffline = false;
  phone.signals.emit('connection', true);
  const listVideos = () => otherApp.phone.recordSet.list('video').map((video) => [video.title, video.clipDurationSec]);
  await expect.poll(() => Object.fromEntries(listVideos())).toEqual({ 'Free kick': 3, 'Free kick (second clip)': 8 });
  expect(app.uploads.localClips.findClip('kick')).toBeUndefined();
});

test.each([
  [6, 1],
  [8, 0],
])('after %i days, a picked clip without a draft leaves %i files', async (dayCount, fileCount) => {
  await app.uploads.localClips.pickClip('kick');
  phone.clockError = dayCount * DAY_MS;
  app.uploads.localClips.removeOrphans();
  expect(app.files.size).toBe(fileCount);
});

test('a picked clip is kept for as long as its draft', async () => {
  const { name } = (await app.uploads.localClips.pickClip('kick'))!;
  const route = { pathname: '/video', params: {} };
  const changes = { clip: name };
  saveDraft(phone.session.settings, { recordType: 'video', id: 'kick', changes, seenTexts: {}, route, savedAt: 0 });
  phone.clockError = 60 * DAY_MS;
  app.uploads.localClips.removeOrphans();
  expect(app.files.size).toBe(1);
});

describe('an unlisted file', () => {
  const addUnlistedFile = () => app.files.set(`${family.familyId}/unlisted`, CLIP);

  async function launchLater(beforeSync?: () => void) {
    phone.clockError += 120_000;
    await app.restart();
    beforeSync?.();
    await phone.sync().catch(() => undefined);
    await new Promise((resolve) => setImmediate(resolve));
  }

  beforeEach(() => phone.sync());

  test('is removed after a full sync', async () => {
    addUnlistedFile();
    await launchLater();
    expect(app.files.size).toBe(0);
  });

  test('is kept while the phone is offline', async () => {
    app.isOffline = true;
    addUnlistedFile();
    await launchLater();
    expect(app.files.size).toBe(1);
  });

  test('is kept after a load that found damage', async () => {
    phone.session.settings.set(FOUND_DAMAGE, true);
    addUnlistedFile();
    await launchLater();
    expect(app.files.size).toBe(1);
  });

  test('is kept when damage is found after the launch', async () => {
    addUnlistedFile();
    await launchLater(() => phone.session.settings.set(FOUND_DAMAGE, true));
    expect(app.files.size).toBe(1);
  });

  test('is kept while any video might be waiting for it', async () => {
    await family.push(clipRecord());
    addUnlistedFile();
    await launchLater();
    expect(app.files.size).toBe(1);
  });

  test('is sent if its name shows which video waits for it', async () => {
    app.isOffline = true;
    await app.addClip();
    phone.session.settings.set(LOCAL_CLIPS, []);
    app.isOffline = false;
    await launchLater();
    await waitForUpload();
  });
});
