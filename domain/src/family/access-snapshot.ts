import { z } from 'zod';
import { arrayField, instant, recordId } from '../records/fields';
import type { RecordSet } from '../records/record-set';
import { member, role } from './records';

const MAX_LIST_LENGTH = 1000;

const knownMember = z.object({
  id: recordId,
  displayName: member.fields.shape.displayName,
  role,
  roleChangedAt: instant.nullish(),
});

/** Who a phone last knew to be in its family, and out of it. A restored server uses it only to take access away. */
export const accessSnapshot = z.object({
  members: arrayField('members', knownMember, MAX_LIST_LENGTH),
  removedMemberIds: arrayField('removedMemberIds', recordId, MAX_LIST_LENGTH),
  revokedDeviceIds: arrayField('revokedDeviceIds', recordId, MAX_LIST_LENGTH),
  recoveryKeyChangedAt: instant.nullish(),
});
export type AccessSnapshot = z.infer<typeof accessSnapshot>;

/** Undefined before the first pull. */
export function getAccessSnapshot(recordSet: RecordSet, familyId: string): AccessSnapshot | undefined {
  const family = recordSet.get('family', familyId);
  if (!family) return undefined;
  const members = recordSet.list('member').slice(-MAX_LIST_LENGTH);
  const tombstones = recordSet.listStored('member').filter(({ deleted }) => deleted);
  return {
    members: members.flatMap((record) => knownMember.safeParse(record).data ?? []),
    removedMemberIds: tombstones.map(({ id }) => id).slice(-MAX_LIST_LENGTH),
    revokedDeviceIds: members.flatMap(({ revokedDeviceIds = [] }) => revokedDeviceIds).slice(-MAX_LIST_LENGTH),
    recoveryKeyChangedAt: family.recoveryKeyChangedAt,
  };
}
