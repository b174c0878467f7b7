import type { Author } from '@cleatbook/domain/sync/permission';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { createRevocationError, HttpError } from '../http/errors';

/** Checks the role again under the family's lock: two parents may be removing or demoting each other at once. */
export function writeAsParent<Result>(
  context: Context,
  { familyId, memberId }: Author,
  work: (write: FamilyTransaction) => Promise<Result>,
): Promise<Result> {
  return context.write(familyId, async (write) => {
    const self = await write.get('member', memberId);
    if (!self) throw createRevocationError('removed');
    if (self.role !== 'parent') throw new HttpError(403, 'parentOnly', 'Only a parent can do this.');
    return work(write);
  });
}
