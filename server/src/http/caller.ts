import { type Farewell, FAREWELL_MESSAGES } from '@cleatbook/domain/errors';
import type { Author } from '@cleatbook/domain/sync/permission';
import type { FastifyRequest } from 'fastify';
import type pg from 'pg';
import { hashSecret } from '../family/secrets';
import { Refusal } from './refusal';

export interface Caller extends Author {
  /** The family's cursor, read along with the token so that an idle pull costs one query. */
  cursor: number;
  /** Just before that read, on the performance clock. */
  checkedAt: number;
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

export function farewell(reason: Farewell): Refusal {
  return new Refusal(401, reason, FAREWELL_MESSAGES[reason]);
}

const IDENTIFY = {
  name: 'caller.identify',
  text: `select d.family_id as "familyId", d.member_id as "memberId", m.role, s.cursor::float8
         from devices d
         join members m on m.family_id = d.family_id and m.id = d.member_id and not m.deleted
         join spaces s on s.id = d.family_id
         where d.token_hash = $1`,
};

export async function identify(pool: pg.Pool, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) {
    const checkedAt = performance.now();
    const values = [hashSecret(token)];
    const [caller] = (await pool.query<Omit<Caller, 'checkedAt'>>({ ...IDENTIFY, values })).rows;
    if (caller) return { ...caller, checkedAt };
    const [revoked] = (
      await pool.query<{ reason: Farewell }>('select reason from revoked_tokens where token_hash = $1', values)
    ).rows;
    if (revoked) throw farewell(revoked.reason);
  }
  throw new Refusal(401, 'unauthorized', 'This phone is signed out. Join your family again to keep syncing.');
}

/** A route needs a member's token unless it says otherwise. This runs before any body is read. */
export function guard(pool: pg.Pool): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.caller = await identify(pool, request);
    if (access === 'parent' && request.caller.role !== 'parent')
      throw new Refusal(403, 'parentOnly', 'Only a parent can do this.');
  };
}
