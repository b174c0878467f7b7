import type { GroupSummary } from '@cleatbook/domain/records/deferred-group';
import type { SyncRecord } from '@cleatbook/domain/records/registry';

/** A record with its sync state. They are stored in one chunk, so that they are written atomically. */
export interface Entry {
  record: SyncRecord;
  /** Counts the changes made here since the server last confirmed the record. */
  unsent?: number;
  /** While unsent: the server's copy, if it has one. */
  server?: SyncRecord;
  /** Why the server refused the change. */
  rejected?: string;
  /** Nobody changed it here: it is queued only because the server may have lost it. */
  isResend?: boolean;
}

export interface ChunkV1 {
  format: 1;
  seen: number;
  entries: Entry[];
}

/** Confirmed records. Each is its own fields plus `shared`, which launch then parses only once. */
export interface StoredGroup {
  shared: Partial<SyncRecord>;
  /** Only a history group has one. Its `records` stand on a line of their own, so that launch can skip them. */
  summary?: GroupSummary;
  records: Partial<SyncRecord>[];
}

export interface ChunkV2 {
  format: 2;
  /** The newest cursor that any record stored so far came with. */
  seen: number;
  groups: StoredGroup[];
  pending: Entry[];
}

export type StoredChunk = ChunkV1 | ChunkV2;
export type CurrentChunk = ChunkV2;
export const STORE_FORMAT: CurrentChunk['format'] = 2;

/** The parsed `value/<name>` keys, by name. */
export type StoredValues = Readonly<Record<string, unknown>>;
