import type { ClipInfo } from '@cleatbook/domain/videos/compression';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { ClipAddress, ClipFrame } from '@/services/clips';

const LOAD_TIMEOUT_MS = 15_000;
const FRAME_SIZE = { maxWidth: 480, maxHeight: 480 };

/** iOS gives no frame until the player has loaded its clip. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const rejectLoad = (): void => reject(new Error('The player could not load the clip.'));
    const handleStatus = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') rejectLoad();
    };
    timer = setTimeout(rejectLoad, LOAD_TIMEOUT_MS);
    player.addListener('statusChange', handleStatus);
    handleStatus(player);
  }).finally(() => clearTimeout(timer));
}

/** Loads a clip in the system's player and decodes its first frame, if it can. Rejects if it does not load. */
export async function inspectClip(address: ClipAddress): Promise<ClipInfo & { frame: ClipFrame }> {
  const player = createVideoPlayer(address);
  try {
    // A tile must not download much of a clip that nobody plays.
    player.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 0.1 };
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], FRAME_SIZE).catch(() => []);
    return { frame, durationSec: player.duration, size: player.videoTrack?.size };
  } finally {
    player.release();
  }
}
