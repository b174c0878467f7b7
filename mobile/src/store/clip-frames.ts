import type { ClipFrame, ClipPlace, Clips } from '@/services/clips';

/** A frame is about half a megabyte of memory. */
const FRAMES_KEPT = 60;

/** Makes the tiles' frames one at a time, because a phone has few decoders, and remembers the latest. */
export class ClipFrames {
  private readonly clips: Clips;
  private readonly made = new Map<string, ClipFrame>();
  private lastInLine: Promise<unknown> = Promise.resolve();

  constructor(clips: Clips) {
    this.clips = clips;
  }

  known(key: string): ClipFrame {
    return this.made.get(key);
  }

  /** Nothing when the phone can make none, or when the tile has scrolled away before its turn. */
  make(key: string, place: ClipPlace, signal: AbortSignal): Promise<ClipFrame> {
    const making = this.lastInLine.then(async () => {
      if (signal.aborted || this.made.has(key)) return this.known(key);
      const frame = await this.clips.frame(place).catch(() => undefined);
      if (frame) this.made.set(key, frame);
      for (const oldest of [...this.made.keys()].slice(0, -FRAMES_KEPT)) this.made.delete(oldest);
      return frame;
    });
    this.lastInLine = making;
    return making;
  }
}
