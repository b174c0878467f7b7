import {
  getDefinition,
  getParents,
  type RecordRef,
  type RecordType,
  type SyncRecord,
} from '@cleatbook/domain/records/registry';
import { applyChanges } from '@cleatbook/domain/sync/apply';
import { isSame } from '@cleatbook/domain/sync/equality';
import { mergeRecords } from '@cleatbook/domain/sync/merge';
import { normalizePush } from '@cleatbook/domain/sync/normalize-push';
import type { Author } from '@cleatbook/domain/sync/permission';
import type { PushReply } from '@cleatbook/domain/sync/protocol';
import type { Context } from '../context';
import { type FamilyTransaction, SERVER_AUTHOR } from '../db/family-transaction';
import { isOverQuota, OVER_QUOTA_MESSAGE } from '../db/quota';
import { createRevocationError } from '../http/errors';
import { validateBatch, type ValidatedBatch } from './validate-batch';

/** Past the quota an edit may still add this many characters, so that turning off a report, for example, always works. */
const MAX_GROWTH_OVER_QUOTA = 1000;

/** What `applyChanges` reads: each record and its parents. */
function listReferences(records: readonly SyncRecord[]): RecordRef[] {
  return records.flatMap((record) => {
    const parents = getParents(record.recordType).filter(({ field }) => typeof record[field] === 'string');
    return [record, ...parents.map(({ type, field }) => ({ recordType: type, id: record[field] as string }))];
  });
}

/** Keeps deletes and small edits. The delete of a record that was never stored succeeds without storing anything. */
async function rejectGrowth(write: FamilyTransaction, batch: ValidatedBatch): Promise<ValidatedBatch> {
  const result: ValidatedBatch = { accepted: [], rejected: [...batch.rejected] };
  for (const change of batch.accepted) {
    const { recordType, id, deleted } = change;
    const [stored] = await write.read(recordType as RecordType, [id]);
    const isSmallEdit =
      stored?.deleted === false &&
      JSON.stringify(change).length <= JSON.stringify(stored).length + MAX_GROWTH_OVER_QUOTA;
    if (!deleted && !isSmallEdit) result.rejected.push({ recordType, id, reason: OVER_QUOTA_MESSAGE });
    else if (stored) result.accepted.push(change);
  }
  return result;
}

/** Rejects the changes that would alter a field of `parentOnlyFields`. An outdated value that loses the merge is fine. */
async function rejectParentOnlyChanges(write: FamilyTransaction, batch: ValidatedBatch): Promise<ValidatedBatch> {
  const result: ValidatedBatch = { accepted: [], rejected: [...batch.rejected] };
  for (const change of batch.accepted) {
    const { recordType, id } = change;
    const fields = getDefinition(recordType)?.parentOnlyFields ?? [];
    const [stored] = fields.length > 0 ? await write.read(recordType as RecordType, [id]) : [];
    const merged = stored ? mergeRecords(stored, normalizePush(change, stored, SERVER_AUTHOR, write.now)) : change;
    if (fields.every((field) => isSame(merged[field], stored?.[field]))) result.accepted.push(change);
    else result.rejected.push({ recordType, id, reason: 'Only a parent can change this.' });
  }
  return result;
}

export async function applyPush(context: Context, author: Author, inputs: readonly unknown[]): Promise<PushReply> {
  const { familyId, memberId } = author;
  let batch = await validateBatch(inputs, author, context.now());
  const prefetch = [{ recordType: 'member', id: memberId }, ...listReferences(batch.accepted)];

  const committed = await context.write(
    familyId,
    async (write) => {
      // The author may have been removed or given another role while the body was arriving.
      const { role } = (await write.get('member', memberId)) ?? {};
      if (!role) throw createRevocationError('removed');
      if (role !== author.role) batch = await validateBatch(inputs, { ...author, role }, write.now);
      if (role !== 'parent') batch = await rejectParentOnlyChanges(write, batch);
      if (isOverQuota(write.usage, context.limits)) batch = await rejectGrowth(write, batch);
      await applyChanges(write, batch.accepted, memberId, write.now);
      return write;
    },
    { prefetch },
  );
  return { rejected: batch.rejected, cursor: committed.cursor };
}
