import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { createStorage } from '@cleatbook/server/videos/storage/create-storage';
import { ScratchDirectory } from '@cleatbook/server/videos/storage/scratch-directory';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { type Client, createFamily } from '../support/client';
import {
  CLIP,
  CLIP_PLACE,
  clipFiles,
  clipRecord,
  createEditedClip,
  createUpload,
  downloadClip,
  streamClip,
  uploadClip,
} from '../support/clips';
import { at, deletionOf, record } from '../support/records';
import { runJob, startServer, type TestServerOptions } from '../support/server';

const DAY_MS = 86_400_000;

/** What the server needs of a store. `environment` holds the settings that select it. */
export async function defineStorageContract(environment: Record<string, string>) {
  const server = await startServer({ environment });
  const startPeer = (options: TestServerOptions = {}) =>
    startServer({ ...options, database: server.database, environment: { ...environment, ...options.environment } });
  const peer = await startPeer();
  afterAll(() => peer.stop().then(server.stop));

  async function startTemporaryPeer(options: TestServerOptions) {
    const temporaryPeer = await startPeer(options);
    onTestFinished(temporaryPeer.stop);
    return temporaryPeer;
  }

  const storage = createStorage(server.context.settings);
  const putText = (key: string, content: string) =>
    new ScratchDirectory(server.context.settings.CLIP_DIR).withFile(async (path) => {
      await writeFile(path, content);
      await storage.putFile(key, path);
    });

  describe('objects', () => {
    let directory: string;
    let key: string;
    beforeEach(async () => {
      directory = randomUUID();
      key = `${directory}/a`;
      await putText(key, '0123456789');
    });

    test('an object reads back whole', async () => {
      expect(await text(await storage.openStream(key))).toBe('0123456789');
    });

    test('a range includes both of its ends', async () => {
      expect(await text(await storage.openStream(key, { start: 2, end: 4 }))).toBe('234');
    });

    test('an empty object replaces an earlier one', async () => {
      await putText(key, '');
      expect(await storage.getSize(key)).toBe(0);
    });

    test('a missing object has no size', async () => {
      expect(await storage.getSize(`${directory}/missing`)).toBeUndefined();
    });

    test('a missing object cannot be opened', async () => {
      await expect(storage.openStream(`${directory}/missing`)).rejects.toThrow();
    });

    test('a listing includes subdirectories, but no directory with a longer name', async () => {
      await putText(`${directory}/nested/b`, 'b');
      await putText(`${directory}-other/c`, 'c');
      const objects = await storage.listObjects(directory);
      expect(objects.sort((a, b) => b.byteCount - a.byteCount)).toEqual([
        { key, byteCount: 10, modifiedAt: expect.closeTo(Date.now(), -6) },
        { key: `${directory}/nested/b`, byteCount: 1, modifiedAt: expect.closeTo(Date.now(), -6) },
      ]);
    });

    test('removing ignores a missing key', async () => {
      await storage.removeObjects([`${directory}/missing`, key]);
      expect(await storage.listObjects(directory)).toEqual([]);
    });
  });

  describe('clips', () => {
    let family: Client;
    beforeEach(async () => {
      family = await createFamily(server);
      await family.push(record('athlete'), clipRecord());
    });
    const listClips = () => storage.listObjects(family.familyId);
    const listPieces = () => storage.listObjects(`pieces/${family.familyId}`);
    const eraseVideo = () => family.push({ ...deletionOf(clipRecord(), at(1)), stamps: { erasedAt: at(1) } });
    const deleteFamily = () => family.call('DELETE', `/families/${family.familyId}`);

    /** Resolves once `server` is writing the bytes before `end` to a scratch file. */
    async function beginPiece(end: number) {
      const request = createUpload(family).beginPiece(server, 0, end);
      await expect.poll(() => clipFiles(server, 'partial')).toHaveLength(1);
      return request;
    }

    test('a multipart upload streams from another process, without its location', async () => {
      await uploadClip(server, family);
      const clip = await downloadClip(peer, family);
      expect([clip.includes('moov'), clip.includes(CLIP_PLACE)]).toEqual([true, false]);
    });

    test('a range of a clip is served', async () => {
      await uploadClip(server, family);
      const response = await streamClip(peer, family, { range: 'bytes=4-7' });
      expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
    });

    test('an upload continues on another process', async () => {
      const upload = createUpload(family);
      expect((await upload.sendPiece(server, 0, 2000)).body).toEqual({ receivedBytes: 2000 });
      expect((await upload.check(peer)).body).toEqual({ receivedBytes: 2000 });
      const { body } = await upload.sendPiece(peer, 2000);
      expect(await family.find('video', 'kick')).toMatchObject({ ...body, uploadState: 'done', clipDurationSec: 8 });
      expect(await listPieces()).toEqual([]);
    });

    test('the bytes that arrived before a connection broke are kept', async () => {
      (await beginPiece(3000)).destroy();
      await expect.poll(async () => (await createUpload(family).check(peer)).body).toEqual({ receivedBytes: 3000 });
    });

    test('a piece that a dead connection delivers late may overlap others', async () => {
      const upload = createUpload(family);
      const deadRequest = await beginPiece(3000);
      await upload.sendPiece(peer, 0, 1000);
      deadRequest.destroy();
      await expect.poll(listPieces).toHaveLength(2);
      expect((await upload.sendPiece(peer, 3000)).body).toHaveProperty('storageKey');
    });

    test('a reply does not wait for a slow remux', async () => {
      const quickReplyPeer = await startTemporaryPeer({ limits: { clipReplyTimeoutMs: 0 } });
      expect((await createUpload(family).sendPiece(quickReplyPeer)).body).toEqual({ receivedBytes: CLIP.length });
      await expect.poll(listPieces).toEqual([]);
      expect(await family.find('video', 'kick')).toMatchObject({ uploadState: 'done' });
    });

    test('of two clips that arrive together, the row names the one that is stored', async () => {
      await Promise.all([
        createUpload(family, { uploadId: 'long' }).sendPiece(server),
        createUpload(family, { uploadId: 'short', file: createEditedClip([[0, 1]]) }).sendPiece(peer),
      ]);
      const clip = await downloadClip(server, family);
      const header = clip.indexOf('mvhd');
      const clipDurationSec = Math.round(clip.readUInt32BE(header + 20) / clip.readUInt32BE(header + 16));
      const uploadId = clipDurationSec === 8 ? 'long' : 'short';
      expect(await family.find('video', 'kick')).toMatchObject({ uploadId, clipDurationSec });
    });

    test('every process knows that an upload was rejected', async () => {
      const upload = createUpload(family, { file: Buffer.from('Not a video at all.') });
      await upload.sendPiece(server);
      expect(await upload.check(peer)).toMatchObject({ status: 415, body: { code: 'notVideo' } });
      expect(await listPieces()).toMatchObject([{ byteCount: 0 }]);
    });

    test('an unfinished upload counts against the quota of other uploads only', async () => {
      const smallPeer = await startTemporaryPeer({
        environment: { CLIP_QUOTA_GB: String((CLIP.length + 1000) / 1024 ** 3) },
      });
      await family.push(clipRecord({ id: 'save' }));
      expect((await createUpload(family).sendPiece(smallPeer, 0, 2000)).status).toBe(200);
      expect((await createUpload(family, { videoId: 'save' }).check(smallPeer)).body.code).toBe('overQuota');
    });

    test.each([
      [9, 1],
      [11, 0],
    ])('%i days after its last piece, an upload has %i pieces', async (dayCount, pieceCount) => {
      await createUpload(family).sendPiece(server, 0, 2000);
      await runJob(await startTemporaryPeer({ now: () => Date.now() + dayCount * DAY_MS }), 'sweepClips');
      expect(await listPieces()).toHaveLength(pieceCount);
    });

    test('a deleted video keeps its clip', async () => {
      await uploadClip(server, family);
      await family.push(deletionOf(clipRecord(), at(1)));
      await runJob(server, 'sweepClips');
      expect(await listClips()).toHaveLength(1);
    });

    describe.each([
      ['erasing the video', eraseVideo],
      ['deleting the athlete', () => family.push(deletionOf(record('athlete'), at(1)))],
      ['deleting the family', deleteFamily],
    ])('%s', (_name, erase) => {
      test('removes the clip', async () => {
        expect((await uploadClip(server, family)).status).toBe(200);
        await erase();
        await peer.jobs.runDue();
        expect(await listClips()).toEqual([]);
      });

      test('removes the pieces', async () => {
        expect((await createUpload(family).sendPiece(server, 0, 2000)).status).toBe(200);
        await erase();
        await peer.jobs.runDue();
        expect(await listPieces()).toEqual([]);
      });
    });
  });
  return { storage, putText };
}
