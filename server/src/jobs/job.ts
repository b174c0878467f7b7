import { z } from 'zod';
import type { Queryable } from '../db/database';

const ENQUEUE_BATCH_SIZE = 1000;

export interface JobDefinition<Payload> {
  /** Stored with each queued job, so it cannot be renamed. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** 25 by default, with exponential backoff. */
  maxAttempts?: number;
  /** At most one job with the same key waits, and it keeps its position in the queue. */
  getKey?(payload: Payload): string;
  /** Slow jobs have workers of their own, so that they delay no other job. */
  isSlow?: boolean;
  /** For a slow job that can wait minutes on another server, and so must not share workers even with other slow jobs. */
  hasOwnWorkers?: boolean;
}

export interface JobHandler {
  name: string;
  isSlow?: boolean;
  hasOwnWorkers?: boolean;
  /** A cron expression, in UTC. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

/** Infers the payload's type from its schema. */
export function defineJob<Payload>(definition: JobDefinition<Payload>): JobDefinition<Payload> {
  return definition;
}

/** A job that concerns a whole family, of which at most one waits for each family. */
export function defineFamilyJob(
  name: string,
  options?: Pick<JobDefinition<unknown>, 'maxAttempts' | 'isSlow'>,
): JobDefinition<{ familyId: string }> {
  return {
    name,
    payloadSchema: z.object({ familyId: z.uuid() }),
    getKey: ({ familyId }) => `${name}/${familyId}`,
    ...options,
  };
}

export function handleJob<Payload>(
  { name, isSlow, hasOwnWorkers, payloadSchema }: JobDefinition<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return { name, isSlow, hasOwnWorkers, run: (payload) => run(payloadSchema.parse(payload)) };
}

/** A recurring job that one process runs. A failed run is not retried, so the next one must catch up. */
export function scheduleJob(name: string, schedule: string, run: () => Promise<void>): JobHandler {
  return { name, schedule, run };
}

/** Queues one job per payload. On a transaction's client, the jobs are committed or rolled back with it. */
export async function enqueueJobs<Payload>(
  client: Queryable,
  { name, maxAttempts, getKey }: JobDefinition<Payload>,
  payloads: readonly NoInfer<Payload>[],
): Promise<void> {
  for (let offset = 0; offset < payloads.length; offset += ENQUEUE_BATCH_SIZE) {
    const jobs = payloads
      .slice(offset, offset + ENQUEUE_BATCH_SIZE)
      .map((payload) => ({ payload, key: getKey?.(payload) }));
    await client.query(
      `select count(graphile_worker.add_job($1, payload, max_attempts => $2, job_key => key, job_key_mode => 'preserve_run_at'))
       from json_to_recordset($3) as job(payload json, key text)`,
      [name, maxAttempts, JSON.stringify(jobs)],
    );
  }
}

/** The queue keeps a job that has used up its attempts, as does one whose process was killed, for ever. */
export async function deleteFailedJobs(client: Queryable): Promise<void> {
  await client.query(
    `select count(*) from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where attempts >= max_attempts and run_at < now() - interval '7 days'))`,
  );
}
