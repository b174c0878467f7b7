import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from './db/database';
import type { AfterWriteHook, FamilyWriter } from './db/family-writer';
import type { Api } from './http/api';
import type { DeviceLoader } from './http/device-loader';
import type { JobHandler } from './jobs/job';
import type { Limits } from './limits';
import type { Settings } from './settings';

/** What every module is given. A module that needs a service of its own extends it. */
export interface Context {
  settings: Settings;
  limits: Limits;
  now(): number;
  pool: pg.Pool;
  db: Database;
  devices: DeviceLoader;
  log: FastifyBaseLogger;
  /** Aborts `limits.shutdownTimeoutMs` after the server began to close. */
  shutdownSignal: AbortSignal;
  /** The only way to change a family's records: one transaction under the family's lock. */
  write: FamilyWriter;
}

/** One subject's routes, jobs and rules. */
export interface ServerModule {
  registerRoutes(api: Api): void | Promise<void>;
  /** Finishes before the server takes a request or runs a job. */
  initialize?(): Promise<void>;
  afterWrite?: AfterWriteHook;
  jobs?: JobHandler[];
}
