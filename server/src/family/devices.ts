import { randomUUID } from 'node:crypto';
import type { RevocationReason } from '@cleatbook/domain/errors';
import type { DeviceKind, FamilyDevice } from '@cleatbook/domain/family/devices';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { FamilyTransaction } from '../db/family-transaction';
import { devices, revokedTokens } from '../db/tables/family';
import type { DeviceOwner } from '../http/device-loader';
import { enqueueJobs } from '../jobs/job';
import { hashSecret } from '../lib/hash';
import { LOG_REVOCATION } from './jobs';
import { voidSignInSecrets } from './recovery-key';
import { createToken } from './secrets';

export async function addDevice(
  write: FamilyTransaction,
  { id: memberId, deviceIds = [] }: Pick<ActiveRecord<'member'>, 'id' | 'deviceIds'>,
): Promise<Credentials> {
  const { db, familyId } = write;
  const [id, token] = [randomUUID(), createToken()];
  await db.insert(devices).values({ tokenHash: hashSecret(token), id, familyId, memberId });
  await write.setServerFields('member', memberId, { deviceIds: [...deviceIds, id] });
  return { familyId, memberId, token };
}

export async function markDeviceUnconfirmed(db: Database, token: string): Promise<void> {
  await db
    .update(devices)
    .set({ isUnconfirmed: true })
    .where(eq(devices.tokenHash, hashSecret(token)));
}

export async function listDevices(db: Database, { familyId, deviceId }: DeviceOwner): Promise<FamilyDevice[]> {
  const rows = await db.select().from(devices).where(eq(devices.familyId, familyId));
  return rows.map(({ id, memberId, kind, lastSyncedAt }) => ({
    id,
    memberId,
    kind,
    lastSyncedAt: lastSyncedAt === null ? null : new Date(lastSyncedAt).toISOString(),
    isCurrent: id === deviceId,
  }));
}

export async function setDeviceKind(
  db: Database,
  { familyId, deviceId }: DeviceOwner,
  kind: DeviceKind,
): Promise<void> {
  await db
    .update(devices)
    .set({ kind })
    .where(and(eq(devices.familyId, familyId), eq(devices.id, deviceId)));
}

/** Revokes the family's phones that match `condition`, or all of them. Returns their members' ids. */
export async function revokeTokens(
  { db, client, familyId }: FamilyTransaction,
  reason: RevocationReason,
  condition?: SQL,
): Promise<string[]> {
  const revoked = await db
    .delete(devices)
    .where(and(eq(devices.familyId, familyId), condition))
    .returning();
  if (revoked.length > 0)
    await db
      .insert(revokedTokens)
      .values(revoked.map(({ tokenHash }) => ({ tokenHash, reason })))
      .onConflictDoNothing();
  await enqueueJobs(
    client,
    LOG_REVOCATION,
    revoked.map(({ tokenHash }) => ({ familyId, tokenHash, reason })),
  );
  return revoked.map(({ memberId }) => memberId);
}

/** The member stays, with their other phones. Returns whether the family had that phone. */
export async function revokeDevice(write: FamilyTransaction, deviceId: string): Promise<boolean> {
  const [memberId] = await revokeTokens(write, 'removed', eq(devices.id, deviceId));
  const member = memberId === undefined ? undefined : await write.get('member', memberId);
  if (!member) return false;
  const { deviceIds = [], revokedDeviceIds = [] } = member;
  await write.setServerFields('member', member.id, {
    deviceIds: deviceIds.filter((id) => id !== deviceId),
    revokedDeviceIds: [...revokedDeviceIds, deviceId],
  });
  if (member.role === 'parent') await voidSignInSecrets(write);
  return true;
}
