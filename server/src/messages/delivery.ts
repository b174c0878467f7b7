import { setTimeout } from 'node:timers/promises';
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
