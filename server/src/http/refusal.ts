import { firstProblem } from '@cleatbook/domain/records/fields';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** A 4xx whose message is a sentence for the user. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly headers: Record<string, string | number>;

  constructor(status: number, code: string, message: string, headers: HttpError['headers'] = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}

function asRefusal(error: FastifyError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map((issue) => ({
      message: issue.message ?? '',
      path: issue.instancePath.split('/').filter(Boolean),
    }));
    return new HttpError(400, 'invalid', firstProblem({ issues }));
  }
  if (statusCode === 413) return new HttpError(413, 'tooLarge', 'That is more than the server takes in one call.');
  return statusCode < 500 ? new HttpError(statusCode, 'invalid', message) : undefined;
}

/** The one error handler. What lies behind a 5xx is never in the reply. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  const { status, code, message, headers } =
    refusal ?? new HttpError(500, 'serverError', 'The server had a problem. Try again soon.');
  void reply.status(status).headers(headers).type('application/json').send({ code, message });
}
