import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';
import type { Api, Context, ServerServices } from './context';
import { databaseOn, inTransaction, openPool } from './db/database';
import { guard } from './http/caller';
import { createDeviceLoader } from './http/device-loader';
import { loggerOptions } from './http/logging';
import { answerError, HttpError } from './http/refusal';
import { createJobs, type Jobs } from './jobs';
import { SUBJECTS } from './subjects';
import { writeLocked } from './sync/write';

export interface ServerOptions extends ServerServices {
  logTo: { write(line: string): void };
  /** Adds the entry point's own plugins ahead of the routes. */
  extend?(http: FastifyInstance): Promise<void>;
}

export interface Server {
  /** Closing it finishes the calls and jobs in hand, then lets go of the database. */
  http: Api;
  context: Context;
  jobs: Jobs;
}

/** Builds the server on a migrated database. Listening and starting the jobs are the entry point's to do. */
export async function buildServer({ logTo, extend, ...services }: ServerOptions): Promise<Server> {
  const http: Api = Fastify({
    logger: loggerOptions(logTo),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: 64 * 1024,
    // One such key would otherwise refuse a whole push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: answerError,
  }).withTypeProvider();

  const pool = openPool(services.settings.DATABASE_URL, (err) => http.log.warn({ err }, 'Lost a database connection'));
  const context: Context = {
    ...services,
    pool,
    db: databaseOn(pool),
    devices: createDeviceLoader(pool),
    log: http.log,
    write: (familyId, work) =>
      inTransaction(pool, (client) =>
        writeLocked(client, familyId, services.now, async (write) => {
          const result = await work(write);
          if (write.stored.length > 0) for (const subject of subjects) await subject.afterWrite?.(write, write.stored);
          return result;
        }),
      ),
  };
  const subjects = SUBJECTS.map((create) => create(context));
  const jobs = createJobs(context, subjects);

  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw new HttpError(404, 'notFound', 'There is no such call.');
  });
  await extend?.(http);
  await http.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  http.decorateRequest('caller');
  // Built once: the @fastify/helmet plugin parses its options again on every request.
  const setSecurityHeaders = helmet();
  http.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  http.addHook('onRequest', guard(context));
  http.addHook('onClose', async () => {
    await jobs.stop();
    await pool.end();
  });

  http.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Check that the database answers', response: { 200: z.object({ ok: z.boolean() }) } },
    },
    async () => ({ ok: (await pool.query('select 1')).rowCount === 1 }),
  );
  for (const subject of subjects) await http.register(async (scope) => subject.routes(scope.withTypeProvider()));
  return { http, context, jobs };
}
