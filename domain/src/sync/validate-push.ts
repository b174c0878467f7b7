import { z } from 'zod';
import type { FieldValues, RecordDefinition } from '../records/definition';
import { firstProblem, recordId } from '../records/fields';
import { getDefinition, getParents, type SyncRecord } from '../records/registry';
import { type Author, getPermissionError } from './permission';
import { envelope, type Rejection } from './protocol';
import { getContentTimestamp, listTimestamps, type Stamps } from './stamps';
import { getLatestTimestamp, getMaxTimestamp, MAX_YEARS_AHEAD } from './timestamps';

type Validation = { record: SyncRecord } | { reason: string };

const rejectedRef = z
  .object({ recordType: z.string().catch(''), id: z.string().catch('') })
  .catch({ recordType: '', id: '' });

function filterKeys<Value>(map: Record<string, Value>, isKept: (key: string) => boolean): Record<string, Value> {
  return Object.fromEntries(Object.entries(map).filter(([key]) => isKept(key)));
}

/** Drops the stamps of unknown fields, as the fields are dropped, and an erasure that the author may not make. */
function filterStamps(
  { updatedAt, deleted, stamps }: SyncRecord,
  definition: RecordDefinition,
  { role }: Author,
): Stamps | undefined {
  if (!stamps) return undefined;
  const { byField, prose, erasedAt } = stamps;
  const canErase = role === 'parent' && erasedAt && (deleted ? erasedAt <= updatedAt : erasedAt < updatedAt);
  return {
    ...stamps,
    byField: byField && filterKeys(byField, (field) => Object.hasOwn(definition.fields.shape, field)),
    prose: prose && filterKeys(prose, (field) => definition.longText?.includes(field) ?? false),
    erasedAt: canErase ? erasedAt : undefined,
  };
}

export function validateFields(
  input: unknown,
  id: string,
  { fields, idField }: RecordDefinition,
): { values: FieldValues } | { reason: string } {
  const { data, error } = fields.safeParse(input);
  if (error) return { reason: firstProblem(error) };
  if (idField && data[idField] !== id) return { reason: `The id must be the ${idField}.` };
  return { values: data };
}

/** A delete is never rejected for its content. Content that is invalid or undated is left out. */
function parseDeletion(input: FieldValues, head: SyncRecord, definition: RecordDefinition): SyncRecord {
  const { recordType, updatedAt, stamps } = head;
  if (stamps?.fields && getContentTimestamp(stamps) <= updatedAt) {
    const validation = validateFields(input, head.id, definition);
    if ('values' in validation) return { ...validation.values, ...head };
  }
  const [owner] = getParents(recordType);
  const ownerLink = owner && { [owner.field]: recordId.safeParse(input[owner.field]).data };
  return { ...head, ...ownerLink, stamps: { deletion: stamps?.deletion, erasedAt: stamps?.erasedAt } };
}

function validateRecord(input: unknown, author: Author, maxTimestamp: string): Validation {
  const { data, error } = envelope.safeParse(input);
  if (error) return { reason: firstProblem(error) };
  const definition = getDefinition(data.recordType);
  if (!definition) return { reason: 'The server does not know this kind of record.' };
  const permissionError = getPermissionError(author, { ...data, isRestored: (input as FieldValues).isRestored });
  if (permissionError) return { reason: permissionError };

  const head: SyncRecord = { ...data, stamps: data.stamps ?? undefined };
  head.stamps = filterStamps(head, definition, author);
  if (getLatestTimestamp(listTimestamps(head)) > maxTimestamp)
    return { reason: `A timestamp can be up to ${MAX_YEARS_AHEAD} years ahead. Check the date on this device.` };
  if (head.deleted) return { record: parseDeletion(input as FieldValues, head, definition) };
  const validation = validateFields(input, head.id, definition);
  return 'reason' in validation ? validation : { record: { ...validation.values, ...head } };
}

/** Validates each pushed record alone, so that an invalid one blocks no other. */
export function validatePush(
  batch: readonly unknown[],
  author: Author,
  now: number,
): { accepted: SyncRecord[]; rejected: Rejection[] } {
  const maxTimestamp = getMaxTimestamp(now);
  const accepted: SyncRecord[] = [];
  const rejected: Rejection[] = [];
  for (const input of batch) {
    const validation = validateRecord(input, author, maxTimestamp);
    if ('record' in validation) accepted.push(validation.record);
    else rejected.push({ ...rejectedRef.parse(input), reason: validation.reason });
  }
  return { accepted, rejected };
}
