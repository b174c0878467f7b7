import { groupBy } from '@cleatbook/domain/lists';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { readRecords } from '../db/read-records';
import { spaces } from '../db/tables/core';
import { videos } from '../db/tables/videos';
import { enqueueJobs } from '../jobs/job';
import { canHaveClip, type ClipContext, type ClipStore } from './clip-store';
import { RECONCILE_CLIPS } from './jobs';
import { getClipKey, getPieceDirectory, getStorageKey, getVideoPrefix, PIECES_DIRECTORY } from './keys';
import type { StoredObject } from './storage/object-storage';

/** An upload that has had no new piece for this long is abandoned. It outlasts a week between games. */
const UPLOAD_LIFETIME_MS = 10 * millisecondsInDay;
/** For how long after a video's last change the sweep compares its row with the storage. */
const RECHECK_MS = 7 * millisecondsInDay;

const getKeys = (objects: readonly StoredObject[]): string[] => objects.map(({ key }) => key);

export async function eraseFamilyClips({ storage }: ClipContext, familyId: string): Promise<void> {
  for (const directory of [familyId, getPieceDirectory(familyId)])
    await storage.removeObjects(getKeys(await storage.listObjects(directory)));
}

/**
 * Removes the clips of a family's erased videos and the pieces that no video needs any more, and gives a row that has
 * lost its `storageKey` the clip that it had. A clip is never removed merely because it has no row.
 */
export async function reconcileClips(context: ClipContext, clips: ClipStore, familyId: string): Promise<void> {
  const { storage, db, pool } = context;
  const clipKeys = new Set(getKeys(await storage.listObjects(familyId)));
  const pieceKeys = getKeys(await storage.listObjects(getPieceDirectory(familyId)));
  if (clipKeys.size + pieceKeys.length === 0) return;
  const rows = await db
    .select({ id: videos.id, storageKey: videos.storageKey })
    .from(videos)
    .where(eq(videos.familyId, familyId));
  const pieceKeysByVideo = groupBy(pieceKeys, (key) => key.slice(0, key.indexOf('.') + 1));
  for (const { id: videoId, storageKey } of rows) {
    const ref = { familyId, videoId };
    const hasUnlistedClip = !storageKey && clipKeys.has(getClipKey(ref));
    const videoPieceKeys = pieceKeysByVideo.get(getVideoPrefix(ref)) ?? [];
    if (!hasUnlistedClip && videoPieceKeys.length === 0) continue;
    const [video] = await readRecords(pool, familyId, 'video', [videoId]);
    if (!canHaveClip(video)) await storage.removeObjects([getClipKey(ref), ...videoPieceKeys]);
    else if (video.storageKey) await storage.removeObjects(videoPieceKeys);
    else if (hasUnlistedClip && video.source === 'upload') await clips.correctRow(familyId, video, getStorageKey(ref));
  }
}

/** Removes abandoned uploads, and pieces that arrived after their family was deleted. Returns the families with others. */
async function removeAbandonedPieces({ storage, db, now }: ClipContext): Promise<string[]> {
  const familyIds: string[] = [];
  const allPieces = await storage.listObjects(PIECES_DIRECTORY);
  for (const [prefix, pieces] of groupBy(allPieces, ({ key }) => key.slice(0, key.lastIndexOf('.')))) {
    const [, familyId = ''] = prefix.split('/');
    const isRecent = pieces.some(({ modifiedAt }) => modifiedAt > now() - UPLOAD_LIFETIME_MS);
    if (isRecent && (await db.$count(spaces, eq(spaces.id, familyId))) > 0) familyIds.push(familyId);
    else await storage.removeObjects(getKeys(pieces));
  }
  return familyIds;
}

/** Mends what a killed process, a faulty store or a restored database left behind. */
export async function sweepClips(context: ClipContext): Promise<void> {
  const { db, pool, now } = context;
  const uploadingFamilyIds = await removeAbandonedPieces(context);
  const isRecentlyErased = and(eq(videos.deleted, true), isNull(videos.source), gt(videos.cursor, now() - RECHECK_MS));
  const rows = await db
    .selectDistinct({ familyId: videos.familyId })
    .from(videos)
    .where(or(eq(videos.uploadState, 'pending'), isRecentlyErased));
  const familyIds = new Set([...uploadingFamilyIds, ...rows.map(({ familyId }) => familyId)]);
  const payloads = Array.from(familyIds, (familyId) => ({ familyId }));
  await enqueueJobs(pool, RECONCILE_CLIPS, payloads);
}
