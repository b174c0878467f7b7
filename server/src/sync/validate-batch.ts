import { setImmediate } from 'node:timers/promises';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { Author } from '@cleatbook/domain/sync/permission';
import type { Rejection } from '@cleatbook/domain/sync/protocol';
import { validatePush } from '@cleatbook/domain/sync/validate-push';

/** Both are above the largest valid record: every long text with all its other versions. */
const MAX_RECORD_VALUES = 5000;
const MAX_RECORD_CHARACTERS = 1_000_000;
const MAX_ECHOED_LENGTH = 200;
const TIME_SLICE_MS = 10;

export interface ValidatedBatch {
  accepted: SyncRecord[];
  rejected: Rejection[];
}

function isOversized(input: unknown): boolean {
  const values = [input];
  let characterCount = 0;
  // The loop also visits the values that it appends.
  for (const value of values) {
    if (typeof value === 'string') characterCount += value.length;
    if (typeof value !== 'object' || value === null) continue;
    const childCount = Array.isArray(value) ? value.length : Object.keys(value).length;
    if (values.length + childCount > MAX_RECORD_VALUES) return true;
    values.push(...Object.values(value));
  }
  return characterCount > MAX_RECORD_CHARACTERS;
}

function rejectOversized(input: unknown): Rejection {
  const { recordType, id } = input as Record<string, unknown>;
  const truncate = (value: unknown): string => (typeof value === 'string' ? value.slice(0, MAX_ECHOED_LENGTH) : '');
  return { recordType: truncate(recordType), id: truncate(id), reason: 'This record is too large.' };
}

/** Checks each record's size before its contents, and yields to other requests between records. */
export async function validateBatch(batch: readonly unknown[], author: Author, now: number): Promise<ValidatedBatch> {
  const result: ValidatedBatch = { accepted: [], rejected: [] };
  let sliceStart = performance.now();
  for (const input of batch) {
    if (isOversized(input)) {
      result.rejected.push(rejectOversized(input));
    } else {
      const { accepted, rejected } = validatePush([input], author, now);
      result.accepted.push(...accepted);
      result.rejected.push(...rejected);
    }
    if (performance.now() - sliceStart > TIME_SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
  }
  return result;
}
