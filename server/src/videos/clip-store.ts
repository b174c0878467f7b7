import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { isRestorable } from '@cleatbook/domain/sync/deletion';
import { CLIP_BYTE_LIMIT } from '@cleatbook/domain/videos/clips';
import { MAX_OFFSET_SEC } from '@cleatbook/domain/videos/offsets';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { readRecords } from '../db/read-records';
import { withClipLock } from './clip-lock';
import { createClipError, createQuotaError } from './errors';
import { getClipKey, getPieceDirectory, getStorageKey, type VideoRef } from './keys';
import { remuxClip } from './remux';
import type { RemuxedClip } from './remux-worker';
import { createStorage } from './storage/create-storage';
import type { ObjectStorage } from './storage/object-storage';
import { ScratchDirectory } from './storage/scratch-directory';

const GIGABYTE = 1024 ** 3;
/** Each holds a database connection for its lock. */
const CONCURRENT_COMMITS = 2;
/** For one family. 500 MB at 200 kbit/s arrives as about 5,000. */
const MAX_PIECE_COUNT = 20_000;

export interface ClipContext extends Context {
  storage: ObjectStorage;
  scratch: ScratchDirectory;
}

export function createClipContext(context: Context): ClipContext {
  const { settings } = context;
  return { ...context, storage: createStorage(settings), scratch: new ScratchDirectory(settings.CLIP_DIR) };
}

interface IncomingClip extends VideoRef {
  uploadId: string;
  /** What the keys of this clip's own pieces start with, if it has any. */
  piecePrefix?: string;
}

/** A deleted video keeps its clip for as long as it can be restored. */
export function canHaveClip(video: SyncRecord | undefined): video is SyncRecord {
  return video !== undefined && (!video.deleted || isRestorable(video));
}

async function readVideo(write: FamilyTransaction, videoId: string): Promise<SyncRecord> {
  const [video] = await write.read('video', [videoId]);
  if (!canHaveClip(video)) throw createClipError('noSuchVideo');
  return video;
}

/** Keeps the rows and the storage in step. The storage says which clips there are, and a video's first clip stays. */
export class ClipStore {
  private readonly context: ClipContext;
  private readonly enqueueCommit = pLimit(CONCURRENT_COMMITS);

  constructor(context: ClipContext) {
    this.context = context;
  }

  /** The video's stored clip, if any. The family's lock is taken only to correct a row that disagrees. */
  async findClip(ref: VideoRef): Promise<{ storageKey: string; byteCount: number } | undefined> {
    const [video] = await readRecords(this.context.pool, ref.familyId, 'video', [ref.videoId]);
    if (!video || video.deleted) throw createClipError('noSuchVideo');
    if (video.source !== 'upload') throw createClipError('isLink');
    const byteCount = await this.context.storage.getSize(getClipKey(ref));
    const clip = byteCount === undefined ? undefined : { storageKey: getStorageKey(ref), byteCount };
    if (clip?.storageKey !== video.storageKey) await this.correctRow(ref.familyId, video, clip?.storageKey);
    return clip;
  }

  /** Sets the row's `storageKey`, unless a clip has been added since `video` was read. */
  async correctRow(familyId: string, video: SyncRecord, storageKey: string | undefined): Promise<void> {
    await this.context.write(familyId, async (write) => {
      const [current] = await write.read('video', [video.id]);
      if (canHaveClip(current) && current.storageKey === video.storageKey && current.uploadId === video.uploadId)
        await write.put([{ ...current, storageKey }]);
    });
  }

  /** Throws if a clip of `byteCount` could not be kept. Pieces whose keys start with `piecePrefix` are part of it. */
  async assertRoom(familyId: string, byteCount: number, piecePrefix?: string): Promise<void> {
    if (byteCount > CLIP_BYTE_LIMIT) throw createClipError('tooLarge');
    await this.assertQuota(familyId, byteCount, piecePrefix);
    // The received file and its remuxed copy are both in the scratch directory.
    if (2 * byteCount > (await this.context.scratch.getFreeBytes())) throw createClipError('diskFull');
  }

  /** Remuxes and stores the file that `writeInput` writes. Returns the video's `storageKey`. */
  async addClip(clip: IncomingClip, writeInput: (path: string) => Promise<void>): Promise<string> {
    const { scratch, pool } = this.context;
    await scratch.withFile(async (outputPath) => {
      const remuxed = await scratch.withFile(async (inputPath) => {
        await writeInput(inputPath);
        return remuxClip(inputPath, outputPath);
      });
      await this.enqueueCommit(withClipLock, pool, clip.familyId, () => this.commitClip(clip, outputPath, remuxed));
    });
    return getStorageKey(clip);
  }

  private async commitClip(clip: IncomingClip, path: string, { byteCount, durationSec }: RemuxedClip): Promise<void> {
    const { storage, pool } = this.context;
    const { familyId, videoId, uploadId } = clip;
    const key = getClipKey(clip);
    if ((await storage.getSize(key)) !== undefined) return;
    await this.assertQuota(familyId, byteCount, clip.piecePrefix);
    await storage.putFile(key, path);
    const clipDurationSec = Math.min(Math.max(Math.round(durationSec), 1), MAX_OFFSET_SEC);
    try {
      await this.context.write(familyId, async (write) => {
        const video = await readVideo(write, videoId);
        await write.put([{ ...video, storageKey: getStorageKey(clip), uploadId, clipDurationSec }]);
      });
    } catch (error) {
      // The video, or its whole family, may have been erased while the clip was being stored.
      const [video] = await readRecords(pool, familyId, 'video', [videoId]);
      if (!canHaveClip(video)) await storage.removeObjects([key]);
      throw error;
    }
  }

  private async assertQuota(familyId: string, byteCount: number, piecePrefix: string | undefined): Promise<void> {
    const { storage, settings } = this.context;
    const [clips, pieces] = await Promise.all([
      storage.listObjects(familyId),
      storage.listObjects(getPieceDirectory(familyId)),
    ]);
    if (pieces.length > MAX_PIECE_COUNT) throw createClipError('tooMany');
    const otherPieces = piecePrefix ? pieces.filter(({ key }) => !key.startsWith(piecePrefix)) : pieces;
    const usedBytes = [...clips, ...otherPieces].reduce((sum, object) => sum + object.byteCount, 0);
    if (usedBytes + byteCount > settings.CLIP_QUOTA_GB * GIGABYTE) throw createQuotaError(settings.CLIP_QUOTA_GB);
  }
}
