import type pg from 'pg';
import { createLimit } from '../http/limit';

export type GuessGuard = <Result>(address: string, attempt: () => Promise<Result>) => Promise<Result>;

/** Every try at a code or key is paid for first and refunded if it was right, so that parallel guesses count too. */
export function limitGuessing(pool: pg.Pool): GuessGuard {
  const message = 'Too many wrong tries.';
  const perAddress = createLimit(pool, { name: 'guess', points: 20, seconds: 15 * 60, message });
  const inTotal = createLimit(pool, { name: 'guesses', points: 500, seconds: 15 * 60, message });
  return async (address, attempt) => {
    await perAddress.spend(address);
    await inTotal.spend('all');
    const result = await attempt();
    await Promise.allSettled([perAddress.refund(address), inTotal.refund('all')]);
    return result;
  };
}
