import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { CronItem, TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { FeedPolicy } from './calendars/fetching';
import type { Database } from './db/database';
import type { DeviceLoader } from './http/device-loader';
import type { Channels } from './messages/channels';
import type { Settings } from './settings';
import type { FamilyWrite } from './sync/write';

/** What an entry point hands in. */
export interface ServerServices {
  settings: Settings;
  channels: Channels;
  now(): number;
  feedPolicy?: FeedPolicy;
}

/** What every subject is given. */
export interface Context extends ServerServices {
  pool: pg.Pool;
  db: Database;
  devices: DeviceLoader;
  log: FastifyBaseLogger;
  /** The only way to change a family's records: one transaction under the family's lock. */
  write<Result>(familyId: string, work: (write: FamilyWrite) => Promise<Result>): Promise<Result>;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One subject's share of the server. */
export interface Subject {
  routes(api: Api): void | Promise<void>;
  /** Runs last in each write's transaction, with the records and tombstones that it stored. */
  afterWrite?(write: FamilyWrite, records: readonly SyncRecord[]): Promise<void>;
  tasks?: TaskList;
  cron?: CronItem[];
}
