import { Logger, parseCronItems, run, type Runner, type RunnerOptions, runOnce } from 'graphile-worker';
import type { Context, Subject } from './context';
import { openPool } from './db/database';

const CONCURRENCY = 8;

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
  let runner: Runner | undefined;
  return {
    async start() {
      runner = await run({ ...options, parsedCronItems: parseCronItems(subjects.flatMap(({ cron }) => cron ?? [])) });
    },
    runDue: () => runOnce(options),
    async stop() {
      await runner?.stop();
      await pgPool.end();
    },
  };
}
