import { z } from 'zod';
import { firstProblem, recordId } from '../records/fields';
import { getDefinition, getParents, type SyncRecord } from '../records/registry';
import { tombstone } from './parts';
import { type Author, getPermissionError } from './permission';
import { envelope, type Rejection } from './protocol';

const label = z
  .object({ recordType: z.string().catch(''), id: z.string().catch('') })
  .catch({ recordType: '', id: '' });

function readRecord(pushed: unknown, author: Author): SyncRecord | string {
  const head = envelope.safeParse(pushed);
  if (!head.success) return firstProblem(head.error);
  const definition = getDefinition(head.data.recordType);
  if (!definition) return 'The server does not know this kind of record.';
  const refusal = getPermissionError(author, head.data);
  if (refusal) return refusal;

  if (head.data.deleted) {
    const [owner] = getParents(head.data.recordType);
    const link = owner && { [owner.field]: recordId.safeParse((pushed as SyncRecord)[owner.field]).data };
    return tombstone({ ...head.data, ...link }, head.data.updatedAt);
  }
  const fields = definition.fields.safeParse(pushed);
  if (!fields.success) return firstProblem(fields.error);
  if (definition.idField && fields.data[definition.idField] !== head.data.id)
    return `The id must be the ${definition.idField}.`;
  return { ...fields.data, ...head.data, stamps: head.data.stamps ?? undefined };
}

/** Checks each pushed record alone, so that a bad one holds up no other. */
export function validatePush(
  batch: readonly unknown[],
  author: Author,
): { accepted: SyncRecord[]; rejected: Rejection[] } {
  const accepted: SyncRecord[] = [];
  const rejected: Rejection[] = [];
  for (const pushed of batch) {
    const result = readRecord(pushed, author);
    if (typeof result === 'string') rejected.push({ ...label.parse(pushed), reason: result });
    else accepted.push(result);
  }
  return { accepted, rejected };
}
