import type { ClipFrame, Clips, ClipSource } from '@/services/clips';

/** A frame is about half a megabyte of memory. */
const MAX_CACHED_FRAMES = 60;

/** Creates the tiles' frames one at a time, because a phone has few decoders, and caches the latest. */
export class ClipFrames {
  private readonly clips: Clips;
  private readonly cache = new Map<string, ClipFrame>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(clips: Clips) {
    this.clips = clips;
  }

  getCachedFrame(key: string): ClipFrame {
    return this.cache.get(key);
  }

  /** Undefined if the phone cannot decode `source`, or if `signal` aborted while the request was queued. */
  loadFrame(key: string, source: ClipSource, signal: AbortSignal): Promise<ClipFrame> {
    const request = this.queueTail.then(async () => {
      if (signal.aborted || this.cache.has(key)) return this.getCachedFrame(key);
      const frame = await this.clips.createFrame(source).catch(() => undefined);
      if (frame) this.cache.set(key, frame);
      for (const oldKey of [...this.cache.keys()].slice(0, -MAX_CACHED_FRAMES)) this.cache.delete(oldKey);
      return frame;
    });
    this.queueTail = request;
    return request;
  }
}
