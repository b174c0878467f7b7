import { setTimeout } from 'node:timers/promises';
import { HttpError } from '../http/errors';
import { SendFailure } from './channels';

/** Below the app's request timeout. */
const REQUEST_WAIT_MS = 10_000;

/**
 * For a message that a request waits on. Resolves to false when `sending` is unconfirmed or still in progress after
 * `timeoutMs`: the message may yet arrive, so a code or link in it must stay valid. Rejects if it was not sent.
 */
export async function waitForDelivery(sending: Promise<void>, timeoutMs = REQUEST_WAIT_MS): Promise<boolean> {
  try {
    return await Promise.race([sending.then(() => true), setTimeout(timeoutMs, false, { ref: false })]);
  } catch (error) {
    if (error instanceof SendFailure && error.kind === 'unconfirmed') return false;
    throw error;
  }
}

/** Converts a `SendFailure` to the reply of the request that waited on it. `advice` is a sentence to add. */
export function toHttpError(error: unknown, advice?: string): unknown {
  if (!(error instanceof SendFailure)) return error;
  if (error.cause instanceof HttpError) return error.cause;
  return new HttpError(422, 'notSent', advice ? `${error.message} ${advice}` : error.message);
}
