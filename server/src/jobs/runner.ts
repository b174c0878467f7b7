import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { groupBy } from '@cleatbook/domain/lists';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions, runOnce } from 'graphile-worker';
import { createPool, getConnectionConfig } from '../db/database';
import { FamilyNotFoundError } from '../db/errors';
import type { Limits } from '../limits';
import type { JobHandler } from './job';

const CONCURRENCY = 8;
const SLOW_JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;

export interface JobRunner {
  /** Runs queued and scheduled jobs until `stop`. */
  start(): Promise<void>;
  /** Runs the jobs that are due, and returns. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** A job whose family has been deleted since it was queued has nothing left to do. */
async function runHandler(handler: JobHandler, payload: unknown): Promise<void> {
  try {
    await handler.run(payload);
  } catch (error) {
    if (!(error instanceof FamilyNotFoundError)) throw error;
  }
}

/**
 * The queue has connections of its own, so that a burst of jobs cannot keep pulls waiting. Slow jobs are bounded by a
 * second runner and not by a named queue, which would stay locked for four hours after a crash.
 */
export function createJobRunner(
  { databaseUrl, limits, log }: { databaseUrl: string; limits: Limits; log: FastifyBaseLogger },
  handlers: readonly JobHandler[],
): JobRunner {
  const pgPool = createPool(getConnectionConfig(databaseUrl, limits), (err) =>
    log.warn({ err }, 'The job queue lost a database connection'),
  );
  // The queue's own lines quote error messages, which may hold an address.
  const logger = new Logger(({ taskIdentifier }) => (level, _message, meta) => {
    if (level === 'error') log.error({ err: meta?.error, task: taskIdentifier }, 'A job failed');
  });

  const getOptions = (group: readonly JobHandler[], concurrency: number): RunnerOptions => ({
    pgPool,
    logger,
    concurrency,
    noHandleSignals: true,
    taskList: Object.fromEntries(group.map((handler) => [handler.name, (payload) => runHandler(handler, payload)])),
    parsedCronItems: parseCronItems(
      group.flatMap(({ name, schedule }) =>
        schedule ? { task: name, match: schedule, options: { maxAttempts: 1 } } : [],
      ),
    ),
    // Unless they are batched, these updates are not awaited, and a database crash is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const fastHandlers = handlers.filter(({ isSlow }) => !isSlow);
  const slowHandlers = handlers.filter(({ isSlow }) => isSlow);
  const slowGroups = groupBy(slowHandlers, ({ name, hasOwnWorkers }) => (hasOwnWorkers ? name : undefined));
  const runnerOptions = [
    getOptions(fastHandlers, CONCURRENCY),
    ...Array.from(slowGroups.values(), (group) => getOptions(group, SLOW_JOB_CONCURRENCY)),
  ];

  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');
  const supervisors: Promise<void>[] = [];

  /** A runner stops when the database fails during a job or a scheduled tick, so a new one replaces it. */
  async function superviseRunner(firstRunner: Runner, options: RunnerOptions): Promise<void> {
    const { signal } = stopController;
    for (let runner: Runner | undefined = firstRunner; runner || !signal.aborted; runner = undefined) {
      try {
        runner ??= await run(options);
        await Promise.race([runner.promise, stopRequested]);
        await runner.stop();
      } catch (err) {
        log.warn({ err }, 'The job queue stopped, and starts again');
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  return {
    async start() {
      for (const options of runnerOptions) supervisors.push(superviseRunner(await run(options), options));
    },
    async runDue() {
      for (const options of runnerOptions) await runOnce(options);
    },
    async stop() {
      stopController.abort();
      await Promise.all(supervisors);
      await pgPool.end();
    },
  };
}
