import { groupBy } from '@cleatbook/domain/lists';
import { summarizeGroup } from '@cleatbook/domain/records/deferred-group';
import { type Entry, STORE_FORMAT } from './formats';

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

function encodeGroup(sharedJson: string, entries: readonly EncodedEntry[]): string {
  const records = entries.map(({ entry }) => entry.record);
  const [first] = records;
  const summary = first && !first.deleted && summarizeGroup(first.recordType, records);
  return summary
    ? `{"shared":${sharedJson},"summary":${JSON.stringify(summary)},"records":\n${joinJson(entries)}\n}`
    : `{"shared":${sharedJson},"records":${joinJson(entries)}}`;
}

/** Returns the JSON of a `CurrentChunk`. Its odd lines, counted from 0, are the records of its history groups. */
export function encodeChunk(entries: readonly EncodedEntry[], seen: number): string {
  const entriesByShared = groupBy(entries, ({ sharedJson }) => sharedJson);
  const pending = entriesByShared.get(undefined) ?? [];
  const groups = [...entriesByShared].flatMap(([sharedJson, group]) =>
    sharedJson ? encodeGroup(sharedJson, group) : [],
  );
  return `{"format":${STORE_FORMAT},"seen":${seen},"groups":[${groups.join()}],"pending":${joinJson(pending)}}`;
}
