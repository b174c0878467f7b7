import { getClipFileName } from '@cleatbook/domain/videos/clips';
import type { Video } from '@cleatbook/domain/videos/library';
import type { Clips, TransferOptions } from '@/services/clips';
import { UserFacingError } from '@/services/user-facing-error';
import type { LocalClipStore } from '@/store/local-clip-store';
import type { Session } from '@/store/session';
import { SAVED_VIDEO_IDS } from '@/store/settings/videos';
import { withStallTimeout } from '@/store/stall-timeout';
import { getStreamAddress } from '@/store/upload-api';

/** After this many failures in a row, the cause is the connection or the phone and not one clip. */
const MAX_CONSECUTIVE_FAILURES = 3;

export interface ExportContext extends TransferOptions {
  session: Session;
  clips: Clips;
  localClips: LocalClipStore;
}

/** Returns the URI of a download of the server's copy, which has no location. */
export async function downloadClip(context: ExportContext, video: Video): Promise<string> {
  const { session, clips, onProgress } = context;
  onProgress(0);
  try {
    const address = getStreamAddress(session, video.id);
    return await withStallTimeout(context, (options) => clips.download(address, getClipFileName(video), options));
  } catch {
    throw new UserFacingError('Can’t get the clip. Check your connection and this phone’s free space.');
  }
}

async function saveClip(context: ExportContext, video: Video): Promise<void> {
  const { session, clips, localClips } = context;
  const localName = localClips.findClip(video.id)?.name;
  const isOnPhone = localName !== undefined && (await clips.getSize(localName)) !== undefined;
  const uri = isOnPhone ? (await clips.resolveSource(localName)).uri : await downloadClip(context, video);
  await clips.saveToPhotos(uri).catch(() => {
    throw new UserFacingError('Can’t add the clip to your photos. Free some space, then try again.');
  });
  session.settings.update(SAVED_VIDEO_IDS, (videoIds) => [...new Set([...videoIds, video.id])]);
}

/** Saves the clips of `videos` to the phone's photos. One that fails does not stop the rest, and is reported at the end. */
export async function saveClips(context: ExportContext, videos: readonly Video[]): Promise<void> {
  if (!(await context.clips.requestPhotoAccess()))
    throw new UserFacingError('Cleatbook may not add to your photos. Allow it in the phone’s Settings.');
  let savedCount = 0;
  let consecutiveFailures = 0;
  let failure: UserFacingError | undefined;
  for (const [index, video] of videos.entries()) {
    if (context.signal.aborted || consecutiveFailures === MAX_CONSECUTIVE_FAILURES) break;
    const onProgress = (fraction: number): void => context.onProgress((index + fraction) / videos.length);
    if (videos.length > 1) onProgress(0);
    try {
      await saveClip({ ...context, onProgress }, video);
      savedCount++;
      consecutiveFailures = 0;
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      failure = error;
      consecutiveFailures++;
    }
  }
  if (!failure) return;
  throw videos.length > 1
    ? new UserFacingError(`Saved ${savedCount} of ${videos.length}. ${failure.message}`)
    : failure;
}
