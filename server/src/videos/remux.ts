import { stat } from 'node:fs/promises';
import { createWorkerPool } from '../lib/worker-pool';
import { notVideo } from './errors';
import type { RemuxRequest } from './remux-worker';

/** A small young generation is collected often, which frees each copied buffer soon after its use. */
const MEMORY_LIMITS = { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 256 };
/** The output's sample index can be larger than the input's. */
const MAX_GROWTH_BYTES = 16 * 1024 * 1024;

const remuxPool = createWorkerPool<RemuxRequest, number>('remux-worker', import.meta.url, MEMORY_LIMITS);

/** Copies a clip's video and audio, without its metadata and so without its location, into a new MP4. Returns its size. */
export async function remuxClip(inputPath: string, outputPath: string): Promise<number> {
  const { size } = await stat(inputPath);
  // 30 seconds plus one for each megabyte is many times what a real clip takes on a busy server.
  const timeoutMs = 30_000 + Math.ceil(size / 1000);
  try {
    return await remuxPool.run(() => ({ inputPath, outputPath, maxOutputBytes: size + MAX_GROWTH_BYTES }), timeoutMs);
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    const isServerError = syscall !== undefined || String(code).endsWith('MODULE_NOT_FOUND');
    throw isServerError ? error : notVideo();
  }
}
