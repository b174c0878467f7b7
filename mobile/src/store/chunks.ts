import { getRecordKey, type SyncRecord } from '@cleatbook/domain/records/registry';
import { UserFacingError } from '@/services/user-facing-error';

export const STORE_FORMAT = 1;

/** In characters. A chunk is split once it passes the cap, into pieces that leave their records room to grow. */
const CHUNK_CAP = 32_000;
const CHUNK_FILL = 24_000;

/** A record with its sync state, stored as one so that no write needs two keys. */
export interface Entry {
  record: SyncRecord;
  /** Counts the changes made here since the server last confirmed the record. */
  unsent?: number;
  /** While unsent: the server's copy, if it has one. */
  server?: SyncRecord;
  /** Why the server refused the change. */
  rejected?: string;
}

function isEntry(value: unknown): value is Entry {
  const { recordType, id, updatedAt } = (value as Partial<Entry> | null)?.record ?? {};
  return typeof recordType === 'string' && typeof id === 'string' && typeof updatedAt === 'string';
}

export interface Chunk {
  seen: number;
  entries: Entry[];
}

/** Nothing when the text is damaged. */
export function readChunk(text: string): Chunk | undefined {
  let chunk: { format?: number; seen?: number; entries?: unknown } | null;
  try {
    chunk = JSON.parse(text) as typeof chunk;
  } catch {
    return undefined;
  }
  if (Number(chunk?.format) > STORE_FORMAT)
    throw new UserFacingError('This data was saved by a newer Cleatbook. Update the app to open it.');
  return Array.isArray(chunk?.entries) && chunk.entries.every(isEntry)
    ? { seen: Number(chunk.seen) || 0, entries: chunk.entries }
    : undefined;
}

/**
 * Which record lies in which chunk. A record only ever moves to a higher number, and chunks are written from the highest
 * down, so a kill in between leaves it in two chunks, never in none, and the higher copy is the newer.
 */
export class ChunkLayout {
  private readonly keysIn = new Map<number, Set<string>>();
  private readonly chunkOf = new Map<string, number>();
  private readonly dirty = new Set<number>();
  private last = 0;

  /** Takes in stored chunks, lowest first. One without entries is damaged, and is never written to. */
  adopt(chunk: number, stored: readonly Entry[] | undefined, entries: Map<string, Entry>): void {
    this.last = stored ? chunk : chunk + 1;
    for (const entry of stored ?? []) {
      const key = getRecordKey(entry.record);
      this.place(key, chunk);
      entries.set(key, entry);
    }
  }

  touch(key: string): void {
    this.dirty.add(this.chunkOf.get(key) ?? this.place(key, this.last));
  }

  markDirty(chunk: number): void {
    this.dirty.add(chunk);
  }

  /** The text of each changed chunk, in the order in which they must be written. */
  takeDirty(entries: ReadonlyMap<string, Entry>, seen: number): [chunk: number, text: string][] {
    const packed = new Map<number, string[]>();
    for (const source of [...this.dirty]) {
      let [chunk, lines, size] = [source, [] as string[], 0];
      packed.set(chunk, lines);
      const texts = [...(this.keysIn.get(source) ?? [])]
        .filter((key) => entries.has(key))
        .map((key) => [key, JSON.stringify(entries.get(key))] as const);
      const fill = texts.reduce((sum, [, text]) => sum + text.length, 0) > CHUNK_CAP ? CHUNK_FILL : CHUNK_CAP;
      for (const [key, text] of texts) {
        if (size > 0 && size + text.length > fill) {
          [chunk, lines, size] = [++this.last, [], 0];
          packed.set(chunk, lines);
        }
        if (chunk !== source) this.place(key, chunk);
        lines.push(text);
        size += text.length;
      }
    }
    this.dirty.clear();
    return [...packed]
      .sort(([a], [b]) => b - a)
      .map(([chunk, lines]) => [chunk, `{"format":${STORE_FORMAT},"seen":${seen},"entries":[${lines.join()}]}`]);
  }

  private place(key: string, chunk: number): number {
    const before = this.chunkOf.get(key);
    if (before !== undefined) {
      this.keysIn.get(before)?.delete(key);
      this.dirty.add(before);
    }
    this.chunkOf.set(key, chunk);
    this.keysIn.set(chunk, (this.keysIn.get(chunk) ?? new Set<string>()).add(key));
    return chunk;
  }
}
