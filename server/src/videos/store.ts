import { groupBy } from '@cleatbook/domain/lists';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { isRestorable } from '@cleatbook/domain/sync/deletion';
import { CLIP_BYTE_LIMIT } from '@cleatbook/domain/videos/clips';
import { and, eq, gt, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { readRecords } from '../db/read-records';
import { videos } from '../db/tables/videos';
import { type ClipDirectory, getStorageKey } from './clip-directory';
import { diskFull, isDiskFull, isLink, noSuchVideo, overQuota, tooLarge, tooManyAtOnce } from './errors';
import { remuxClip } from './remux';

const GIGABYTE = 1024 ** 3;
/** A phone sends one at a time. Partial files count toward no quota, so this bounds them. */
const UPLOADS_AT_ONCE = 12;
/** For how long the sweep makes sure that a deleted video's file is gone. */
const RECHECK_MS = 7 * 24 * 60 * 60_000;

/** Keeps the rows and the directory in step. The directory says which clips there are, and only erasing a video removes one. */
export class ClipStore {
  private readonly context: Context;
  private readonly directory: ClipDirectory;
  /** The family of each upload that this process has in hand. */
  private readonly senders: string[] = [];

  constructor(context: Context, directory: ClipDirectory) {
    this.context = context;
    this.directory = directory;
  }

  /** The key of a video's clip, if the directory has it. The family's lock is taken only to correct a row that disagrees. */
  async findStorageKey(familyId: string, videoId: string): Promise<string | undefined> {
    const [video] = await readRecords(this.context.pool, familyId, 'video', [videoId]);
    if (!video || video.deleted) throw noSuchVideo();
    const storageKey = await this.readStorageKey(familyId, video);
    if (storageKey === video.storageKey) return storageKey;
    return this.context.write(familyId, (write) => this.updateStorageKey(write, videoId));
  }

  /** Refuses a clip of this size if it could not be kept. */
  async checkRoom(familyId: string, bytes: number): Promise<void> {
    if (bytes > CLIP_BYTE_LIMIT) throw tooLarge();
    await this.checkQuota(familyId, bytes);
    // The clip and its cleaned copy lie side by side for a moment.
    if (2 * bytes > (await this.directory.getFreeBytes())) this.refuseForSpace();
  }

  /** Cleans and keeps the file that `receive` writes, and answers with its key. */
  async add(familyId: string, videoId: string, receive: (path: string) => Promise<void>): Promise<string> {
    const { directory, context, senders } = this;
    if (senders.filter((sender) => sender === familyId).length >= UPLOADS_AT_ONCE) throw tooManyAtOnce();
    senders.push(familyId);
    try {
      await directory.withPartial(async (cleaned) => {
        const bytes = await directory.withPartial(async (received) => {
          await receive(received);
          return remuxClip(received, cleaned);
        });
        // Under the family's lock, where neither a delete nor another upload can come between.
        await context.write(familyId, async (write) => {
          if (await this.updateStorageKey(write, videoId)) return;
          await this.checkQuota(familyId, bytes);
          await directory.keep(cleaned, familyId, videoId);
          await this.updateStorageKey(write, videoId);
        });
      });
    } catch (error) {
      if (isDiskFull(error)) this.refuseForSpace();
      throw error;
    } finally {
      senders.splice(senders.indexOf(familyId), 1);
    }
    return getStorageKey(familyId, videoId);
  }

  /** Removes the clips of erased videos, and gives a row that a phone has sent again the clip that it had. */
  async reconcileFiles(write: FamilyTransaction, records: readonly SyncRecord[]): Promise<void> {
    const { familyId } = write;
    // Records go on syncing while the directory is out of order, and the sweep catches up.
    const report = (err: unknown): void => this.context.log.error({ err }, 'The clip directory did not answer');
    for (const video of records.filter(({ recordType }) => recordType === 'video')) {
      const { id, source, storageKey } = video;
      if (video.deleted && !isRestorable(video)) {
        await write.flush();
        await this.directory.remove(familyId, id).catch(report);
      } else if (source === 'upload' && !storageKey && (await this.directory.has(familyId, id).catch(report))) {
        await this.updateStorageKey(write, id);
      }
    }
  }

  /** Mends what a killed process, a faulty disk or a restored database left behind. */
  async sweep(): Promise<void> {
    const { directory, context } = this;
    await directory.removeAbandoned(context.now());
    const doubtful = await context.db
      .select({ familyId: videos.familyId, id: videos.id })
      .from(videos)
      .where(
        or(
          eq(videos.uploadState, 'pending'),
          and(eq(videos.deleted, true), gt(videos.cursor, context.now() - RECHECK_MS)),
        ),
      );
    const withFile: typeof doubtful = [];
    for (const row of doubtful) if (await directory.has(row.familyId, row.id)) withFile.push(row);
    for (const [familyId, rows] of groupBy(withFile, (row) => row.familyId)) {
      const ids = rows.map(({ id }) => id);
      await context.write(familyId, async (write) => this.reconcileFiles(write, await write.read('video', ids)));
    }
  }

  private async readStorageKey(familyId: string, { id, source }: SyncRecord): Promise<string | undefined> {
    if (source !== 'upload') throw isLink();
    return (await this.directory.has(familyId, id)) ? getStorageKey(familyId, id) : undefined;
  }

  /** Also for a deleted video that can be restored, so that an upload which finishes after the delete is kept. */
  private async updateStorageKey(write: FamilyTransaction, videoId: string): Promise<string | undefined> {
    const [video] = await write.read('video', [videoId]);
    if (!video || (video.deleted && !isRestorable(video))) throw noSuchVideo();
    const storageKey = await this.readStorageKey(write.familyId, video);
    if (storageKey !== video.storageKey) await write.put([{ ...video, storageKey }]);
    return storageKey;
  }

  private async checkQuota(familyId: string, bytes: number): Promise<void> {
    const { CLIP_QUOTA_GB } = this.context.settings;
    if ((await this.directory.getUsedBytes(familyId)) + bytes > CLIP_QUOTA_GB * GIGABYTE)
      throw overQuota(CLIP_QUOTA_GB);
  }

  private refuseForSpace(): never {
    this.context.log.error('The disk that holds CLIP_DIR is full');
    throw diskFull();
  }
}
