import type { Author } from '@cleatbook/domain/sync/permission';
import type { Context } from '../context';
import { farewell } from '../http/caller';
import { HttpError } from '../http/refusal';
import type { FamilyWrite } from '../sync/write';

/** Checks the role again under the family's lock: two parents may be removing or demoting each other at once. */
export function asParent<Result>(
  context: Context,
  { familyId, memberId }: Author,
  work: (write: FamilyWrite) => Promise<Result>,
): Promise<Result> {
  return context.write(familyId, async (write) => {
    const self = await write.get('member', memberId);
    if (!self) throw farewell('removed');
    if (self.role !== 'parent') throw new HttpError(403, 'parentOnly', 'Only a parent can do this.');
    return work(write);
  });
}
