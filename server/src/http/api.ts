import compress from '@fastify/compress';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Limits } from '../limits';
import { type AuthenticationServices, createAccessHook } from './authentication';
import { registerBodyGuard } from './body-guard';
import { handleError, HttpError } from './errors';
import { registerJsonParser } from './json-parser';
import { getLoggerOptions, type LogStream } from './logging';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function createApi(logStream: LogStream, trustProxy: string | undefined): Api {
  const api: Api = Fastify({
    logger: getLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: 64 * 1024,
    routerOptions: { maxParamLength: 200 },
    frameworkErrors: handleError,
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new HttpError(404, 'notFound', 'There is no such call.');
  });
  return api;
}

/** Adds what applies to every route: compression, headers, authentication and the limits on request bodies. */
export async function registerMiddleware(
  api: Api,
  services: AuthenticationServices & { limits: Limits },
): Promise<void> {
  await api.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  // Built once: the @fastify/helmet plugin parses its options again on every request.
  const setSecurityHeaders = helmet();
  api.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  api.decorateRequest('caller');
  api.addHook('onRequest', createAccessHook(services));
  registerBodyGuard(api, services.limits);
  registerJsonParser(api);
}
