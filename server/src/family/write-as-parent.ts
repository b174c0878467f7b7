import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import type { DeviceOwner } from '../http/device-loader';
import { createRevocationError, HttpError } from '../http/errors';

/** Checks the phone and the role again under the family's lock: two phones may be revoking each other at once. */
export function writeAsParent<Result>(
  context: Context,
  { familyId, memberId, deviceId }: DeviceOwner,
  work: (write: FamilyTransaction) => Promise<Result>,
): Promise<Result> {
  return context.write(familyId, async (write) => {
    const self = await write.get('member', memberId);
    if (!self || self.revokedDeviceIds?.includes(deviceId)) throw createRevocationError('removed');
    if (self.role !== 'parent') throw new HttpError(403, 'parentOnly', 'Only a parent can do this.');
    return work(write);
  });
}
