import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { ClipAddress, ClipFrame } from '@/services/clips';

const LOAD_LIMIT_MS = 15_000;
const FRAME_SIZE = { maxWidth: 480, maxHeight: 480 };

/** iOS gives no frame until the player has loaded its clip. */
function loaded(player: VideoPlayer): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const fail = (): void => reject(new Error('The clip did not load.'));
    const settle = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') fail();
    };
    timer = setTimeout(fail, LOAD_LIMIT_MS);
    player.addListener('statusChange', settle);
    settle(player);
  }).finally(() => clearTimeout(timer));
}

export async function firstFrame(source: ClipAddress): Promise<ClipFrame> {
  const player = createVideoPlayer(source);
  try {
    // A tile must not download much of a clip that nobody plays.
    player.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 0.1 };
    await loaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], FRAME_SIZE);
    return frame;
  } finally {
    player.release();
  }
}
