import type { RevocationReason } from '@cleatbook/domain/errors';
import type { FastifyRequest } from 'fastify';
import type pg from 'pg';
import { hashSecret } from '../lib/hash';
import type { DeviceLoader, DeviceOwner } from './device-loader';
import { createRevocationError, HttpError } from './errors';

export interface Caller extends DeviceOwner {
  /** Just before the cursor was read, on the performance clock. */
  checkedAt: number;
}

export interface AuthenticationServices {
  pool: pg.Pool;
  devices: DeviceLoader;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Who may call the route, when not every member of a family. */
    access?: 'public' | 'parent';
  }
}

export async function authenticateRequest(
  { pool, devices }: AuthenticationServices,
  request: FastifyRequest,
): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) {
    const checkedAt = performance.now();
    const tokenHash = hashSecret(token);
    const caller = await devices.load(tokenHash);
    if (caller?.isUnconfirmed)
      await pool.query('update devices set is_unconfirmed = false where token_hash = $1', [tokenHash]);
    if (caller) return { ...caller, checkedAt };
    const [revoked] = (
      await pool.query<{ reason: RevocationReason }>('select reason from revoked_tokens where token_hash = $1', [
        tokenHash,
      ])
    ).rows;
    if (revoked) throw createRevocationError(revoked.reason);
  }
  throw new HttpError(401, 'unauthorized', 'This phone is signed out. Join your family again to keep syncing.');
}

/** A route needs a member's token unless it says otherwise. This runs before any body is read. */
export function createAccessHook(services: AuthenticationServices): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.caller = await authenticateRequest(services, request);
    if (access === 'parent' && request.caller.role !== 'parent')
      throw new HttpError(403, 'parentOnly', 'Only a parent can do this.');
  };
}
