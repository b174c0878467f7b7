import { randomUUID } from 'node:crypto';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { FamilyWrite } from '../sync/write';
import { hashSecret, newToken } from './secrets';
import { devices } from './tables';

export async function admit(write: FamilyWrite, displayName: string, role: Role): Promise<Credentials> {
  const { familyId } = write;
  const [memberId, deviceId, token] = [randomUUID(), randomUUID(), newToken()];
  await write.create('member', [{ id: memberId, displayName, role, deviceIds: [deviceId] }]);
  await write.db.insert(devices).values({ tokenHash: hashSecret(token), id: deviceId, familyId, memberId });
  return { familyId, memberId, token };
}
