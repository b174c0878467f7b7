import { stat } from 'node:fs/promises';
import { createWorkerPool, WorkerLimitError } from '../lib/worker-pool';
import { ClipRejectedError, createClipError } from './errors';
import type { RemuxedClip, RemuxRequest, RemuxResult } from './remux-worker';

/**
 * A small young generation is collected often, which frees each copied buffer soon after its use. The old generation
 * grows with the clip's number of packets.
 */
const MEMORY_LIMITS = { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 1024 };

const remuxPool = createWorkerPool<RemuxRequest, RemuxResult>('remux-worker', import.meta.url, MEMORY_LIMITS);

function translateError(error: NodeJS.ErrnoException): never {
  const isServerError = error.syscall !== undefined || String(error.code).endsWith('MODULE_NOT_FOUND');
  if (isServerError) throw error;
  throw error instanceof WorkerLimitError ? createClipError('remuxLimit') : new ClipRejectedError('damaged');
}

/** Copies a clip's video and audio, without its metadata and so without its location, into a new MP4. */
export async function remuxClip(inputPath: string, outputPath: string): Promise<RemuxedClip> {
  const { size: inputBytes } = await stat(inputPath);
  // Two minutes plus a second for each megabyte is many times what a real clip takes on a busy server.
  const timeoutMs = 120_000 + Math.ceil(inputBytes / 1000);
  const result = await remuxPool.run(() => ({ inputPath, inputBytes, outputPath }), timeoutMs).catch(translateError);
  if ('rejection' in result) throw new ClipRejectedError(result.rejection);
  return result;
}
