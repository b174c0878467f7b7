import { pluralize } from '@cleatbook/domain/words';
import { getTableName } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../db/tables/core';
import { hashSecret } from '../family/secrets';
import { HttpError } from './refusal';

export interface LimitRule {
  name: string;
  points: number;
  seconds: number;
  /** What there was too much of, as a sentence. The wait is added to it. */
  message: string;
}

export interface Limit {
  /** Throws a 429 past the limit. */
  spend(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

/** Counted in PostgreSQL, so across server processes, under a hash of the key. */
export function createLimit(pool: pg.Pool, { name, points, seconds, message }: LimitRule): Limit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: seconds,
  });
  return {
    async spend(key) {
      await limiter.consume(hashSecret(key)).catch((result: unknown) => {
        if (!(result instanceof RateLimiterRes)) throw result;
        const wait = Math.max(1, Math.ceil(result.msBeforeNext / 1000));
        const inWords =
          wait > 7200 ? pluralize(Math.ceil(wait / 3600), 'hour') : pluralize(Math.ceil(wait / 60), 'minute');
        throw new HttpError(429, 'tooMany', `${message} Try again in ${inWords}.`, { 'retry-after': wait });
      });
    },
    async refund(key) {
      await limiter.reward(hashSecret(key));
    },
  };
}

/** One IPv6 connection has a whole /64 to choose from, so that counts as one address. */
export function addressOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
