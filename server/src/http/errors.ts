import { REVOCATION_MESSAGES, type RevocationReason } from '@cleatbook/domain/errors';
import { firstProblem } from '@cleatbook/domain/records/fields';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { FamilyBusyError, FamilyNotFoundError, ReadLimitError } from '../db/errors';

/** An expected failure. Its message is a sentence for the user. */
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

export function createRevocationError(reason: RevocationReason): HttpError {
  return new HttpError(401, reason, REVOCATION_MESSAGES[reason]);
}

export function createTooLargeError(): HttpError {
  return new HttpError(413, 'tooLarge', 'That is more than the server takes in one call.');
}

export function createBusyError(): HttpError {
  return new HttpError(503, 'busy', 'The server is busy. Try again soon.', { 'retry-after': 5 });
}

function toHttpError(error: FastifyError): HttpError | undefined {
  const { statusCode = 500, message } = error;
  const cause: unknown = error;
  if (cause instanceof HttpError) return cause;
  if (cause instanceof FamilyNotFoundError) return createRevocationError('familyDeleted');
  if (cause instanceof FamilyBusyError) return createBusyError();
  if (cause instanceof ReadLimitError || statusCode === 413) return createTooLargeError();
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map((issue) => ({
      message: issue.message ?? '',
      path: issue.instancePath.split('/').filter(Boolean),
    }));
    return new HttpError(400, 'invalid', firstProblem({ issues }));
  }
  return statusCode < 500 ? new HttpError(statusCode, 'invalid', message) : undefined;
}

/** The one error handler. The cause of an unexpected error is logged, and never sent. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const httpError = toHttpError(error);
  if (!httpError) request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  const { status, code, message, headers } =
    httpError ?? new HttpError(500, 'serverError', 'The server had a problem. Try again soon.');
  void reply.status(status).headers(headers).type('application/json').send({ code, message });
}
