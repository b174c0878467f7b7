import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions, runOnce } from 'graphile-worker';
import type { Context, Subject } from './context';
import { openPool } from './db/database';

const CONCURRENCY = 8;
const RESTART_MS = 2000;

export interface Jobs {
  /** Works the queue and its timetable until `stop`. */
  start(): Promise<void>;
  /** Runs the jobs that are due, and returns. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** The queue has connections of its own, so that a burst of jobs cannot keep pulls waiting. */
export function createJobs({ settings, log }: Context, subjects: readonly Subject[]): Jobs {
  const pgPool = openPool(settings.DATABASE_URL, (err) =>
    log.warn({ err }, 'The job queue lost a database connection'),
  );
  const options: RunnerOptions = {
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.assign({}, ...subjects.map(({ tasks }) => tasks)),
    // The queue's own lines quote error messages, which may hold an address.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (level === 'error') log.error({ err: meta?.error, task: taskIdentifier }, 'A job failed');
    }),
  };
  const parsedCronItems = parseCronItems(subjects.flatMap(({ cron }) => cron ?? []));
  const stopping = new AbortController();
  let working: Promise<void> | undefined;

  /** A runner gives up when the database goes away in the middle of a job or a tick, so a new one takes over. */
  async function work(first: Runner): Promise<void> {
    const { signal } = stopping;
    for (let runner: Runner | undefined = first; !signal.aborted; runner = undefined) {
      try {
        runner ??= await run({ ...options, parsedCronItems });
        if (!signal.aborted) await Promise.race([runner.promise, once(signal, 'abort')]);
        await runner.stop();
      } catch (err) {
        log.warn({ err }, 'The job queue stopped, and starts again');
        await setTimeout(RESTART_MS);
      }
    }
  }

  return {
    async start() {
      working = work(await run({ ...options, parsedCronItems }));
    },
    runDue: () => runOnce(options),
    async stop() {
      stopping.abort();
      await working;
      await pgPool.end();
    },
  };
}
