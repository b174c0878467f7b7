import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { notVideo } from './refusals';

const WORKER = new URL('./remux-worker.js', import.meta.url);
/** Half a minute, and a second for each megabyte, is many times what a real clip takes on a busy server. */
const timeLimitMs = (bytes: number): number => 30_000 + Math.ceil(bytes / 1000);
/** A small young generation is collected often, which frees each copied buffer soon after its use. */
const MEMORY_LIMITS = { maxYoungGenerationSizeMb: 2, maxOldGenerationSizeMb: 256 };
/** Room for an index that is laid out less tightly than the original's. */
const GROWTH_BYTES = 16 * 1024 * 1024;

let lastInLine: Promise<unknown> = Promise.resolve();

async function remux(from: string, to: string): Promise<number> {
  const { size } = await stat(from);
  const workerData = { from, to, byteLimit: size + GROWTH_BYTES };
  const worker = new Worker(WORKER, { workerData, execArgv: [], resourceLimits: MEMORY_LIMITS });
  // A bad file can raise more errors after the first, and one that nobody hears would end the process.
  worker.on('error', () => {});
  try {
    const [bytes] = await once(worker, 'message', { signal: AbortSignal.timeout(timeLimitMs(size)) });
    return bytes as number;
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    const isOurFault = syscall !== undefined || String(code).endsWith('MODULE_NOT_FOUND');
    throw isOurFault ? error : notVideo();
  } finally {
    await worker.terminate();
  }
}

/**
 * Copies a clip's picture and sound, and none of its tags, into a new MP4, and answers with its size. Clips take turns
 * in a thread with limits of its own, so that no file can hang the server or use up its memory.
 */
export function copyWithoutPlace(from: string, to: string): Promise<number> {
  const copying = lastInLine.then(() => remux(from, to));
  lastInLine = copying.catch(() => {});
  return copying;
}
