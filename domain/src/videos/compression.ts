import { CLIP_BYTE_LIMIT } from './clips';

/** Fewer pixels would lose the ball. */
const MAX_SIDE_PIXELS = 1280;
/** Grass and a panning camera need about this at 1,280 pixels. */
const MAX_BITRATE = 4_000_000;
const MIN_BITRATE = 1_500_000;
const AUDIO_BITRATE = 128_000;
/** An encoder may exceed the bitrate that it is given. */
const SIZE_MARGIN = 0.92;
const DURATION_TOLERANCE_SEC = 0.5;
const DURATION_TOLERANCE_RATIO = 0.002;

export interface ClipInfo {
  durationSec: number;
  size?: { width: number; height: number };
}

export interface CompressionOptions {
  /** Of the longer side, in pixels. */
  maxSize: number;
  bitrate: number;
}

/** H.264 needs even dimensions, and the compressor only truncates the side that it scales. */
function findMaxSize({ size }: ClipInfo): number {
  if (!size) return MAX_SIDE_PIXELS;
  const aspectRatio = Math.min(size.width, size.height) / Math.max(size.width, size.height);
  const candidates = Array.from({ length: 16 }, (_, index) => MAX_SIDE_PIXELS - 2 * index);
  return candidates.find((maxSize) => Math.floor(maxSize * aspectRatio) % 2 === 0) ?? MAX_SIDE_PIXELS;
}

/** A long clip gets a lower bitrate, so that it still fits the size limit. */
export function getCompressionOptions(original: ClipInfo): CompressionOptions {
  const fittingBitrate = (CLIP_BYTE_LIMIT * 8 * SIZE_MARGIN) / original.durationSec - AUDIO_BITRATE;
  const bitrate = Math.round(Math.min(Math.max(fittingBitrate, MIN_BITRATE), MAX_BITRATE));
  return { maxSize: findMaxSize(original), bitrate };
}

export function hasSameDuration(copy: ClipInfo, original: ClipInfo): boolean {
  const toleranceSec = DURATION_TOLERANCE_SEC + original.durationSec * DURATION_TOLERANCE_RATIO;
  return copy.durationSec > 0 && Math.abs(copy.durationSec - original.durationSec) <= toleranceSec;
}
