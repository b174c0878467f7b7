import { groupBy } from '@cleatbook/domain/lists';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { type CurrentChunk, type Entry, STORE_FORMAT } from './formats';

/** A chunk in memory. */
export interface Chunk {
  seen: number;
  /** The confirmed records. */
  records: SyncRecord[];
  pending: Entry[];
}

export interface EncodedEntry {
  entry: Entry;
  json: string;
  /** Of a confirmed record: the fields that `json` omits because the record's group stores them once. */
  sharedJson?: string;
}

export function encodeEntry(entry: Entry): EncodedEntry {
  if (entry.unsent) return { entry, json: JSON.stringify(entry) };
  const { recordType, deleted, updatedBy, athleteId, authorMemberId, ...ownFields } = entry.record;
  const sharedJson = JSON.stringify({ recordType, deleted, updatedBy, athleteId, authorMemberId });
  return { entry, json: JSON.stringify(ownFields), sharedJson };
}

function joinJson(entries: readonly EncodedEntry[]): string {
  return `[${entries.map(({ json }) => json).join()}]`;
}

/** Returns the JSON of a `CurrentChunk`. */
export function encodeChunk(entries: readonly EncodedEntry[], seen: number): string {
  const entriesByShared = groupBy(entries, ({ sharedJson }) => sharedJson);
  const pending = entriesByShared.get(undefined) ?? [];
  entriesByShared.delete(undefined);
  const groups = Array.from(entriesByShared, ([shared, group]) => `{"shared":${shared},"records":${joinJson(group)}}`);
  return `{"format":${STORE_FORMAT},"seen":${seen},"groups":[${groups.join()}],"pending":${joinJson(pending)}}`;
}

/** Completes the parsed records in place, so that launch copies none. */
export function decodeChunk({ seen, groups, pending }: CurrentChunk): Chunk {
  const records: SyncRecord[] = [];
  for (const { shared, records: partialRecords } of groups)
    records.push(...partialRecords.map((record) => Object.assign(record, shared) as SyncRecord));
  return { seen, records, pending };
}

export function listChunkRecords({ records, pending }: Chunk): readonly SyncRecord[] {
  return records.concat(pending.map((entry) => entry.record));
}
