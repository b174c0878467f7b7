import { setMaxListeners } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { createDrizzle, createRequestPool } from './db/database';
import { createFamilyWriter } from './db/family-writer';
import { type Api, createApi, registerMiddleware } from './http/api';
import { createDeviceLoader } from './http/device-loader';
import type { LogStream } from './http/logging';
import { createJobRunner, type JobRunner } from './jobs/runner';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { MODULE_FACTORIES, type ServerContext } from './modules';

type BuiltContext = 'limits' | 'pool' | 'db' | 'devices' | 'log' | 'shutdownSignal' | 'write';

/** What an entry point hands in: the parts of the context that `buildServer` does not create. */
export interface ServerOptions extends Omit<ServerContext, BuiltContext> {
  limits?: Partial<Limits>;
  logTo: LogStream;
  /** Adds the entry point's own plugins ahead of the routes. */
  extend?(http: FastifyInstance): Promise<void>;
}

export interface Server {
  /** Closing it finishes the running requests and jobs, then closes the database connections. */
  http: Api;
  context: ServerContext;
  jobs: JobRunner;
  /** Call it before listening. */
  initialize(): Promise<void>;
}

function createShutdownSignal(http: Api, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  // Each message in progress has a listener.
  setMaxListeners(Infinity, controller.signal);
  http.addHook('preClose', async () => void setTimeout(() => controller.abort(), timeoutMs).unref());
  return controller.signal;
}

/** Builds the server on a migrated database. The entry point initializes it, listens and starts the jobs. */
export async function buildServer({ logTo, extend, ...services }: ServerOptions): Promise<Server> {
  const { settings, now } = services;
  const limits = { ...DEFAULT_LIMITS, ...services.limits };
  const http = createApi(logTo, settings.TRUST_PROXY);
  const { log } = http;
  const pool = createRequestPool(settings.DATABASE_URL, limits, (err) =>
    log.warn({ err }, 'Lost a database connection'),
  );
  const context: ServerContext = {
    ...services,
    limits,
    pool,
    db: createDrizzle(pool),
    devices: createDeviceLoader(pool),
    log,
    shutdownSignal: createShutdownSignal(http, limits.shutdownTimeoutMs),
    write: createFamilyWriter({ pool, now, limits }, async (write, records) => {
      for (const serverModule of modules) await serverModule.afterWrite?.(write, records);
    }),
  };
  const modules = MODULE_FACTORIES.map((createModule) => createModule(context));
  const handlers = modules.flatMap((serverModule) => serverModule.jobs ?? []);
  const jobs = createJobRunner({ databaseUrl: settings.DATABASE_URL, limits, log }, handlers);

  await extend?.(http);
  await registerMiddleware(http, context);
  http.addHook('onClose', async () => {
    await jobs.stop();
    await pool.end();
  });
  for (const serverModule of modules)
    await http.register(async (scope) => serverModule.registerRoutes(scope.withTypeProvider()));
  async function initialize(): Promise<void> {
    for (const serverModule of modules) await serverModule.initialize?.();
  }
  return { http, context, jobs, initialize };
}
