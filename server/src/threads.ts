import { once } from 'node:events';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parentPort, type ResourceLimits, Worker } from 'node:worker_threads';

/** The work ran out of its time or its memory. */
export class OverLimit extends Error {}

/** `prepare` is called when the work's turn has come, and may still refuse it by throwing. */
export type Thread<Input, Output> = (prepare: () => Input, timeLimitMs: number) => Promise<Output>;

/** Node loads a thread's file by itself, so outside the built server the thread has to bring its own compiler. */
function spawn(file: URL, resourceLimits: ResourceLimits): Worker {
  const options = { execArgv: [], resourceLimits };
  if (extname(file.pathname) !== '.ts') return new Worker(file, options);
  const modules = [createRequire(file).resolve('tsx/cjs'), fileURLToPath(file)];
  return new Worker(modules.map((path) => `require(${JSON.stringify(path)});`).join(''), { ...options, eval: true });
}

/**
 * Runs work on untrusted input in turns, in a thread with limits of its own, so that it can neither hang the server nor
 * use up its memory. `name` is a file beside `callerUrl` that calls `workInThread`, and an entry point in build.ts.
 */
export function createThread<Input, Output>(
  name: string,
  callerUrl: string,
  limits: ResourceLimits,
): Thread<Input, Output> {
  const file = new URL(name + extname(callerUrl), callerUrl);
  let idle: Worker | undefined;
  let lastInLine: Promise<unknown> = Promise.resolve();

  async function start(): Promise<Worker> {
    // A thread can raise more errors after the first, and one that nobody hears would end the process.
    const worker = spawn(file, limits).on('error', () => {});
    worker.once('exit', () => {
      if (idle === worker) idle = undefined;
    });
    await once(worker, 'message');
    worker.unref();
    return worker;
  }

  const run: Thread<Input, Output> = async (prepare, timeLimitMs) => {
    const worker = (idle ??= await start());
    worker.postMessage(prepare());
    try {
      return (await once(worker, 'message', { signal: AbortSignal.timeout(timeLimitMs) }))[0] as Output;
    } catch (error) {
      idle = undefined;
      await worker.terminate();
      const { code } = error as NodeJS.ErrnoException;
      throw code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY' ? new OverLimit() : error;
    }
  };

  return (prepare, timeLimitMs) => {
    const turn = lastInLine.then(() => run(prepare, timeLimitMs));
    lastInLine = turn.catch(() => {});
    return turn;
  };
}

export function workInThread<Input, Output>(work: (input: Input) => Output | Promise<Output>): void {
  parentPort?.on('message', async (input: Input) => parentPort?.postMessage(await work(input)));
  parentPort?.postMessage('ready');
}
