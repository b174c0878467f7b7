import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** An error's message can quote a query or an address, so the log gets its kind and where it came from, and no more. */
function serializeError(error: Error): { type: string; code: unknown; message: string; stack: string } {
  const { code } = (error.cause ?? error) as { code?: unknown };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { type: error.name, code, message: '', stack: frames?.join('\n') ?? '' };
}

export function getLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return { stream, serializers: { err: serializeError, req: ({ method }) => ({ method }) } };
}
