import type { Context } from '../context';
import type { DeviceOwner } from '../http/device-loader';

/** The time is shown to the minute, so the pulls in between write nothing. */
const SYNC_TIME_STEP_MS = 60_000;

/** `skip locked` keeps a pull from waiting for a transaction that is revoking the phone. */
const UPDATE_SYNC_TIME = {
  name: 'devices.updateSyncTime',
  text: `update devices set last_synced_at = $3 where token_hash = (
           select token_hash from devices where family_id = $1 and id = $2 for update skip locked)`,
};

export async function recordSyncTime(
  { pool, now }: Context,
  { familyId, deviceId, lastSyncedAt }: DeviceOwner,
): Promise<void> {
  if (lastSyncedAt !== null && now() - lastSyncedAt < SYNC_TIME_STEP_MS) return;
  await pool.query({ ...UPDATE_SYNC_TIME, values: [familyId, deviceId, now()] });
}
