import { Transform } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Limits } from '../limits';
import { createBusyError, HttpError } from './errors';
import { getClientAddress } from './rate-limit';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A body of this type is not buffered: the route streams it, and enforces its own size limit and timeout. */
    streamedContentType?: string;
  }
}

/** The app's pushes are below this, so other clients' large bodies never block a save. */
const SMALL_BODY_BYTES = 1024 * 1024;

function hasBufferedBody({ headers, routeOptions }: FastifyRequest): boolean {
  const { streamedContentType } = routeOptions.config;
  if (streamedContentType && headers['content-type']?.toLowerCase().startsWith(streamedContentType)) return false;
  return Number(headers['content-length']) > 0 || headers['transfer-encoding'] !== undefined;
}

/** Bounds how long a buffered body may take to arrive, and how many bytes of them the process holds until it replies. */
export function registerBodyGuard(api: FastifyInstance, limits: Limits): void {
  const bytesByClient = new Map<string, number>();
  const cleanups = new WeakMap<FastifyRequest, () => void>();
  let totalBytes = 0;

  /** Returns the client's new total. */
  function addBytes(clientKey: string, byteCount: number): number {
    const clientBytes = (bytesByClient.get(clientKey) ?? 0) + byteCount;
    if (clientBytes > 0) bytesByClient.set(clientKey, clientBytes);
    else bytesByClient.delete(clientKey);
    totalBytes += byteCount;
    return clientBytes;
  }

  api.addHook('preParsing', (request, _reply, payload, done) => {
    if (!hasBufferedBody(request)) return done(null, payload);
    const clientKey = request.caller?.familyId ?? getClientAddress(request);
    let bodyBytes = 0;

    const body = new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        idleTimer.refresh();
        bodyBytes += chunk.length;
        const isOverClientLimit = addBytes(clientKey, chunk.length) > limits.bufferedBytesPerClient;
        const isOverProcessLimit = totalBytes > limits.bufferedBytesPerProcess && bodyBytes > SMALL_BODY_BYTES;
        callback(isOverClientLimit || isOverProcessLimit ? createBusyError() : null, chunk);
      },
    });
    // The parser reports a stream error, but it listens only while it reads.
    body.on('error', () => undefined);
    payload.on('error', (error) => body.destroy(error));

    const abortBody = (): void => {
      body.destroy(new HttpError(408, 'timeout', 'That took too long to arrive. Check your connection.'));
    };
    const idleTimer = setTimeout(abortBody, limits.bodyIdleTimeoutMs).unref();
    // This also releases a request that is never replied to, because its client has disconnected.
    const deadlineTimer = setTimeout(() => {
      abortBody();
      cleanUp();
    }, limits.bodyTimeoutMs).unref();

    function cleanUp(): void {
      clearTimeout(idleTimer);
      clearTimeout(deadlineTimer);
      addBytes(clientKey, -bodyBytes);
      bodyBytes = 0;
      payload.unpipe(body).resume();
    }
    cleanups.set(request, cleanUp);
    done(null, payload.pipe(body));
  });

  api.addHook('onSend', (request, _reply, _payload, done) => {
    cleanups.get(request)?.();
    done();
  });
}
