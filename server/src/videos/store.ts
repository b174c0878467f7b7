import { groupBy } from '@cleatbook/domain/lists';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { CLIP_BYTE_LIMIT } from '@cleatbook/domain/videos/clips';
import { and, eq, gt, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyWrite } from '../sync/write';
import { type ClipFolder, storageKeyOf } from './folder';
import { diskFull, isDiskFull, isLink, noSuchVideo, overQuota, tooLarge, tooManyAtOnce } from './refusals';
import { remuxClip } from './remux';
import { videos } from '../db/tables/videos';

const GIGABYTE = 1024 ** 3;
/** A phone sends one at a time. Partial files count toward no quota, so this bounds them. */
const UPLOADS_AT_ONCE = 12;
/** For how long the sweep makes sure that a deleted video's file is gone. */
const RECHECK_MS = 7 * 24 * 60 * 60_000;

/** Keeps the rows and the folder in step. The folder says which clips there are, and only a tombstone removes one. */
export class ClipStore {
  private readonly context: Context;
  private readonly folder: ClipFolder;
  /** The family of each upload that this process has in hand. */
  private readonly senders: string[] = [];

  constructor(context: Context, folder: ClipFolder) {
    this.context = context;
    this.folder = folder;
  }

  /** The key of a video's clip, if the folder has it. A row that says otherwise is put right. */
  find(familyId: string, videoId: string): Promise<string | undefined> {
    return this.context.write(familyId, (write) => this.match(write, videoId));
  }

  /** Refuses a clip of this size if it could not be kept. */
  async checkRoom(familyId: string, bytes: number): Promise<void> {
    if (bytes > CLIP_BYTE_LIMIT) throw tooLarge();
    await this.checkQuota(familyId, bytes);
    // The clip and its cleaned copy lie side by side for a moment.
    if (2 * bytes > (await this.folder.freeBytes())) this.refuseForSpace();
  }

  /** Cleans and keeps the file that `receive` writes, and answers with its key. */
  async add(familyId: string, videoId: string, receive: (path: string) => Promise<void>): Promise<string> {
    const { folder, context, senders } = this;
    if (senders.filter((sender) => sender === familyId).length >= UPLOADS_AT_ONCE) throw tooManyAtOnce();
    senders.push(familyId);
    try {
      await folder.withPartial(async (cleaned) => {
        const bytes = await folder.withPartial(async (received) => {
          await receive(received);
          return remuxClip(received, cleaned);
        });
        // Under the family's lock, where neither a delete nor another upload can come between.
        await context.write(familyId, async (write) => {
          if (await this.match(write, videoId)) return;
          await this.checkQuota(familyId, bytes);
          await folder.keep(cleaned, familyId, videoId);
          await this.match(write, videoId);
        });
      });
    } catch (error) {
      if (isDiskFull(error)) this.refuseForSpace();
      throw error;
    } finally {
      senders.splice(senders.indexOf(familyId), 1);
    }
    return storageKeyOf(familyId, videoId);
  }

  /** Removes the clips of deleted videos, and gives a row that a phone has sent again the clip that it had. */
  async follow(write: FamilyWrite, records: readonly SyncRecord[]): Promise<void> {
    const { familyId } = write;
    // Records go on syncing while the folder is out of order, and the sweep catches up.
    const report = (err: unknown): void => this.context.log.error({ err }, 'The clip folder did not answer');
    for (const { id, deleted, source, storageKey } of records.filter(({ recordType }) => recordType === 'video')) {
      if (deleted) await this.folder.remove(familyId, id).catch(report);
      else if (source === 'upload' && !storageKey && (await this.folder.has(familyId, id).catch(report)))
        await write.setServerFields('video', id, { storageKey: storageKeyOf(familyId, id) });
    }
  }

  /** Mends what a killed process, a faulty disk or a restored database left behind. */
  async sweep(): Promise<void> {
    const { folder, context } = this;
    await folder.removeAbandoned(context.now());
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
    for (const row of doubtful) if (await folder.has(row.familyId, row.id)) withFile.push(row);
    for (const [familyId, rows] of groupBy(withFile, (row) => row.familyId)) {
      const ids = rows.map(({ id }) => id);
      await context.write(familyId, async (write) => this.follow(write, await write.read('video', ids)));
    }
  }

  private async match(write: FamilyWrite, videoId: string): Promise<string | undefined> {
    const video = await write.get('video', videoId);
    if (!video) throw noSuchVideo();
    if (video.source !== 'upload') throw isLink();
    const isHere = await this.folder.has(write.familyId, videoId);
    const storageKey = isHere ? storageKeyOf(write.familyId, videoId) : undefined;
    if (storageKey !== video.storageKey) await write.setServerFields('video', videoId, { storageKey });
    return storageKey;
  }

  private async checkQuota(familyId: string, bytes: number): Promise<void> {
    const { CLIP_QUOTA_GB } = this.context.settings;
    if ((await this.folder.usedBytes(familyId)) + bytes > CLIP_QUOTA_GB * GIGABYTE) throw overQuota(CLIP_QUOTA_GB);
  }

  private refuseForSpace(): never {
    this.context.log.error('The disk that holds CLIP_DIR is full');
    throw diskFull();
  }
}
