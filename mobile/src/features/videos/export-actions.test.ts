import { type Client, createFamily } from '@cleatbook/test/support/client';
import { CLIP_PLACE, clipRecord, uploadClip } from '@cleatbook/test/support/clips';
import { record } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { startUploadPhone, type UploadPhone } from '@cleatbook/test/support/upload-phone';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { downloadClip, saveClips } from './export-actions';

const server = await startServer();
afterAll(() => server.stop());

let family: Client;
let app: UploadPhone;
let controller: AbortController;

beforeEach(async () => {
  family = await createFamily(server);
  await family.push(record('athlete'), clipRecord({ id: 'stored' }), clipRecord({ id: 'lost' }));
  await uploadClip(server, family, 'stored');
  app = await startUploadPhone(server, family);
  controller = new AbortController();
});

const getVideo = (id: string) => app.phone.recordSet.get('video', id)!;
const createContext = () => ({
  session: app.phone.session,
  clips: app.clips,
  localClips: app.uploads.localClips,
  signal: controller.signal,
  onProgress() {},
});

test('the copy for sharing has no location, even on the phone that filmed it', async () => {
  await app.addClip();
  await expect.poll(() => app.getStorageKey()).toBeDefined();
  const uri = await downloadClip(createContext(), getVideo('kick'));
  expect(app.files.get(uri)?.includes(CLIP_PLACE)).toBe(false);
});

test('a clip on this phone is saved without a download', async () => {
  app.isOffline = true;
  const name = await app.addClip();
  await saveClips(createContext(), [getVideo('kick')]);
  expect(app.clips.saveToPhotos.mock.calls).toEqual([[name]]);
});

test('a clip that cannot be downloaded does not stop the others', async () => {
  await expect(saveClips(createContext(), ['lost', 'stored'].map(getVideo))).rejects.toThrow(/^Saved 1 of 2\./);
});

test('stopping saves no further clip', async () => {
  app.clips.saveToPhotos.mockImplementation(async () => controller.abort());
  await saveClips(createContext(), ['stored', 'stored'].map(getVideo));
  expect(app.clips.saveToPhotos).toHaveBeenCalledOnce();
});
