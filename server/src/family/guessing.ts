import type pg from 'pg';
import { createRateLimiter } from '../http/rate-limit';

export type GuessGuard = <Result>(address: string, attempt: () => Promise<Result>) => Promise<Result>;

/** Every try at a code or key is paid for first and refunded if it was right, so that parallel guesses count too. */
export function limitGuessing(pool: pg.Pool): GuessGuard {
  const message = 'Too many wrong tries.';
  const perAddress = createRateLimiter(pool, { name: 'guess', points: 20, seconds: 15 * 60, message });
  const inTotal = createRateLimiter(pool, { name: 'guesses', points: 500, seconds: 15 * 60, message });
  return async (address, attempt) => {
    await perAddress.consume(address);
    await inTotal.consume('all');
    const result = await attempt();
    await Promise.allSettled([perAddress.refund(address), inTotal.refund('all')]);
    return result;
  };
}
