import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { ResourceLimits } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { TaskRequest, TaskResult } from './worker-task';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** A task exceeded its timeout or its memory limit. */
export class WorkerLimitError extends Error {}

export interface WorkerPool<Input, Output> {
  /** `getInput` is called, and `timeoutMs` starts, when the task leaves the queue. `getInput` may throw to cancel it. */
  run(getInput: () => Input, timeoutMs: number): Promise<Output>;
}

/**
 * Runs tasks on untrusted input one at a time in a worker thread, so that they can neither block the event loop nor
 * exhaust its heap. `name` is a file beside `callerUrl` that exports `defineWorkerTask`, and an entry point in build.ts.
 */
export function createWorkerPool<Input, Output>(
  name: string,
  callerUrl: string,
  resourceLimits: ResourceLimits,
): WorkerPool<Input, Output> {
  const filename = fileURLToPath(new URL(name + extname(callerUrl), callerUrl));
  const pool = new Piscina<TaskRequest<Input>, TaskResult<Output>>({
    filename,
    // Node loads a worker's file by itself, so outside the built server the worker needs its own compiler.
    execArgv: extname(filename) === '.ts' ? ['--require', createRequire(filename).resolve('tsx/cjs')] : [],
    resourceLimits,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    atomics: 'disabled',
  });
  // A failing worker can emit more errors after its task was rejected, and an unhandled one would end the process.
  pool.on('error', () => undefined);
  const enqueue = pLimit(1);

  async function runTask(getInput: () => Input, timeoutMs: number): Promise<Output> {
    // Starting a worker does not count toward the timeout.
    await pool.run('ping');
    const signal = AbortSignal.timeout(timeoutMs);
    const result = await pool.run({ input: getInput() }, { signal }).catch((error: NodeJS.ErrnoException) => {
      throw signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError() : error;
    });
    if ('output' in result) return result.output;
    throw Object.assign(result.error, { code: result.code, syscall: result.syscall });
  }

  return { run: (getInput, timeoutMs) => enqueue(runTask, getInput, timeoutMs) };
}
