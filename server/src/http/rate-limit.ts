import { pluralize } from '@cleatbook/domain/words';
import { getTableName } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { rateLimits } from '../db/tables/core';
import { hashSecret } from '../lib/hash';
import { HttpError } from './errors';

export interface RateLimitRule {
  name: string;
  points: number;
  seconds: number;
  /** What there was too much of, as a sentence. The wait is added to it. */
  message: string;
}

export interface RateLimiter {
  /** Throws a 429 past the limit. */
  consume(key: string): Promise<void>;
  refund(key: string): Promise<void>;
}

function wrapLimiter(limiter: RateLimiterAbstract, message: string): RateLimiter {
  return {
    async consume(key) {
      await limiter.consume(hashSecret(key)).catch((result: unknown) => {
        if (!(result instanceof RateLimiterRes)) throw result;
        const waitSeconds = Math.max(1, Math.ceil(result.msBeforeNext / 1000));
        const waitText =
          waitSeconds > 7200
            ? pluralize(Math.ceil(waitSeconds / 3600), 'hour')
            : pluralize(Math.ceil(waitSeconds / 60), 'minute');
        throw new HttpError(429, 'tooMany', `${message} Try again in ${waitText}.`, { 'retry-after': waitSeconds });
      });
    },
    async refund(key) {
      await limiter.reward(hashSecret(key));
    },
  };
}

/** Counted in PostgreSQL, so across server processes, under a hash of the key. */
export function createRateLimiter(pool: pg.Pool, { name, points, seconds, message }: RateLimitRule): RateLimiter {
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
  return wrapLimiter(limiter, message);
}

/** Counted by each process alone, for a route that cannot afford another round trip. */
export function createLocalRateLimiter({ name, points, seconds, message }: RateLimitRule): RateLimiter {
  return wrapLimiter(new RateLimiterMemory({ keyPrefix: name, points, duration: seconds }), message);
}

/** One IPv6 connection has a whole /64 to choose from, so that counts as one address. */
export function getClientAddress({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
