import type { FastifyServerOptions } from 'fastify';

/** An error's message can quote a query or an address, so the log gets its kind and where it came from, and no more. */
function describe(error: Error): { type: string; code: unknown; message: string; stack: string } {
  const { code } = (error.cause ?? error) as { code?: unknown };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { type: error.name, code, message: '', stack: frames?.join('\n') ?? '' };
}

export function loggerOptions(stream: { write(line: string): void }): FastifyServerOptions['logger'] {
  return { stream, serializers: { err: describe, req: ({ method }) => ({ method }) } };
}
