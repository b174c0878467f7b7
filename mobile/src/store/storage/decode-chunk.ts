import type { DeferredGroup, GroupSummary } from '@cleatbook/domain/records/deferred-group';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { CurrentChunk, Entry, StoredGroup } from './formats';

/** A chunk in memory. */
export interface Chunk {
  seen: number;
  /** The confirmed records that are not in `history`. */
  records: SyncRecord[];
  history: DeferredGroup[];
  pending: Entry[];
}

interface SplitChunk {
  /** The chunk's JSON with `null` in place of each of `historyLines`. */
  outline: string;
  historyLines: string[];
}

export function splitChunk(text: string): SplitChunk {
  const lines = text.split('\n');
  return {
    outline: lines.filter((_line, index) => index % 2 === 0).join('null'),
    historyLines: lines.filter((_line, index) => index % 2 === 1),
  };
}

/** Runs for every record at launch, where a zod schema would cost more than parsing does. */
function assertRecord({ recordType, id, updatedAt }: Partial<SyncRecord>): void {
  if (typeof recordType !== 'string' || typeof id !== 'string' || typeof updatedAt !== 'string')
    throw new TypeError('A stored record lacks its recordType, id or updatedAt.');
}

/** Completes the parsed records in place, so that launch copies none. */
function completeRecords(records: Partial<SyncRecord>[], shared: Partial<SyncRecord>): SyncRecord[] {
  records.forEach((record) => assertRecord(Object.assign(record, shared)));
  return records as SyncRecord[];
}

/** A damaged `line` reads as no records, which an intact group never has. */
function parseHistoryLine(line: string, shared: StoredGroup['shared']): SyncRecord[] {
  try {
    return completeRecords(JSON.parse(line) as StoredGroup['records'], shared);
  } catch {
    return [];
  }
}

export function isGroupDamaged(group: DeferredGroup): boolean {
  return group.read().length === 0;
}

function createDeferredGroup({ shared, summary }: StoredGroup, line = ''): DeferredGroup {
  const { lastDay, keys } = summary as GroupSummary;
  if (!shared.recordType || !keys.id) throw new TypeError('A stored history group lacks its recordType or its ids.');
  // The records replace the text, so that it can be garbage-collected.
  let content: string | SyncRecord[] = line;
  const read = (): SyncRecord[] => {
    if (typeof content === 'string') content = parseHistoryLine(content, shared);
    return content;
  };
  return { recordType: shared.recordType, lastDay, keys, read };
}

/** Decodes a parsed outline. Throws a `TypeError` if a part of it is missing. */
export function decodeChunk({ seen, groups, pending }: CurrentChunk, historyLines: readonly string[]): Chunk {
  if (typeof seen !== 'number') throw new TypeError('A stored chunk lacks seen.');
  for (const { record } of pending) assertRecord(record);
  const records: SyncRecord[] = [];
  const history: DeferredGroup[] = [];
  for (const group of groups) {
    if (group.records === null) history.push(createDeferredGroup(group, historyLines[history.length]));
    else records.push(...completeRecords(group.records, group.shared));
  }
  return { seen, records, history, pending };
}
