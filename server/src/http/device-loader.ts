import type { Author } from '@cleatbook/domain/sync/permission';
import DataLoader from 'dataloader';
import type pg from 'pg';

export interface DeviceOwner extends Author {
  deviceId: string;
  /** In milliseconds since the epoch. Null until the phone's first pull. */
  lastSyncedAt: number | null;
  isUnconfirmed: boolean;
  /** The family's cursor, read along with the token so that an idle pull needs no other query. */
  cursor: number;
}

/** Looks up a token's hash. The result is undefined when no current member has that token. */
export type DeviceLoader = DataLoader<string, DeviceOwner | undefined>;

/**
 * The subquery around `$1` hides the array's length, without which PostgreSQL plans the statement again on every call.
 * The lateral join with `limit` forces one index lookup per hash, where a plain join may scan `devices`.
 */
const SELECT_DEVICE_OWNERS = {
  name: 'devices.selectOwners',
  text: `select owner.* from unnest((select $1::text[])) as requested (token_hash), lateral (
           select d.token_hash as "tokenHash", d.family_id as "familyId", d.member_id as "memberId", m.role, s.cursor::float8,
             d.id as "deviceId", d.last_synced_at::float8 as "lastSyncedAt", d.is_unconfirmed as "isUnconfirmed"
           from devices d
           join members m on m.family_id = d.family_id and m.id = d.member_id and not m.deleted
           join spaces s on s.id = d.family_id
           where d.token_hash = requested.token_hash
           limit 1
         ) as owner`,
};

/** Requests that arrive in one turn of the event loop share a query. Nothing is cached, so a revocation is immediate. */
export function createDeviceLoader(pool: pg.Pool): DeviceLoader {
  const selectOwners = async (tokenHashes: readonly string[]): Promise<(DeviceOwner | undefined)[]> => {
    const { rows } = await pool.query<DeviceOwner & { tokenHash: string }>({
      ...SELECT_DEVICE_OWNERS,
      values: [tokenHashes],
    });
    const ownersByHash = new Map(rows.map(({ tokenHash, ...owner }) => [tokenHash, owner]));
    return tokenHashes.map((tokenHash) => ownersByHash.get(tokenHash));
  };
  return new DataLoader(selectOwners, { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) });
}
