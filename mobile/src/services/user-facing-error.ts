import { firstProblem } from '@cleatbook/domain/records/fields';
import { ZodError } from 'zod';

/** A failure that we expect, whose message is a sentence for the user. */
export class UserFacingError extends Error {}

export function sentenceFor(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof ZodError ? firstProblem(error) : 'Something went wrong. Try again.';
}
