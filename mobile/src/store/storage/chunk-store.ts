import { getOrCreate } from '@cleatbook/domain/lists';
import { type DeferredGroup, listGroupIds } from '@cleatbook/domain/records/deferred-group';
import { getRecordKey, type RecordRef } from '@cleatbook/domain/records/registry';
import { mapInSteps, type Task } from '@cleatbook/domain/tasks';
import { runSliced } from '../run-sliced';
import { HAS_DROPPED_GROUP, IS_WRITE_INCOMPLETE } from '../settings/storage';
import { type Chunk, isGroupDamaged } from './decode-chunk';
import { encodeChunk, type EncodedEntry, encodeEntry } from './encode-chunk';
import type { FamilyStorage } from './family-storage';
import type { Entry } from './formats';
import type { LoadedStore } from './load';

/** In characters. A chunk over the maximum is split into parts that leave their records room to grow. */
const MAX_CHUNK_LENGTH = 30_000;
const SPLIT_CHUNK_LENGTH = 22_000;

/** Without an `entry`, the record is removed from storage. */
export interface EntryChange {
  ref: RecordRef;
  entry: Entry | undefined;
}

/** Parses no history group. */
function listRefs({ records, history, pending }: Chunk): RecordRef[] {
  const historyRefs = history.flatMap((group) =>
    listGroupIds(group).map((id) => ({ recordType: group.recordType, id })),
  );
  return [...records, ...historyRefs, ...pending.map((entry) => entry.record)];
}

function listEntries({ records, history, pending }: Chunk): Entry[] {
  const confirmedRecords = records.concat(...history.map((group) => group.read()));
  return [...confirmedRecords.map((record) => ({ record })), ...pending];
}

function splitEntries(entries: EncodedEntry[]): EncodedEntry[][] {
  if (entries.reduce((length, { json }) => length + json.length, 0) <= MAX_CHUNK_LENGTH) return [entries];
  const parts: EncodedEntry[][] = [];
  let partLength = Infinity;
  for (const entry of entries) {
    if (partLength + entry.json.length > SPLIT_CHUNK_LENGTH) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1)?.push(entry);
    partLength += entry.json.length;
  }
  return parts;
}

/**
 * Writes entries to numbered chunks. A record only ever moves to a higher number, and chunks are written in descending
 * order, so a kill leaves it in two chunks, never in none, and the higher copy is the newer.
 */
export class ChunkStore {
  private readonly storage: FamilyStorage;
  /** Chunks as they were loaded. A chunk moves to `openChunks` when it is first changed. */
  private readonly loadedChunks: Map<number, Chunk>;
  private readonly openChunks = new Map<number, Entry[]>();
  /** Chunk numbers by record type and id. Launch does not need them, so the first write fills them in. */
  private readonly locations = new Map<string, Map<string, number>>();
  private readonly dirtyNumbers: Set<number>;
  private readonly uncheckedGroups: ReadonlySet<DeferredGroup>;
  private lastNumber: number;
  private isWriteIncomplete: boolean;
  private hasUnmarkedDamage = false;

  constructor(storage: FamilyStorage, loaded: LoadedStore) {
    const { chunks, migratedNumbers, damagedNumbers, uncheckedGroups, isWriteIncomplete } = loaded;
    this.storage = storage;
    this.uncheckedGroups = uncheckedGroups;
    this.isWriteIncomplete = isWriteIncomplete;
    this.loadedChunks = chunks;
    this.dirtyNumbers = new Set(migratedNumbers);
    // A damaged chunk is never written to.
    this.lastNumber = Math.max(0, ...chunks.keys(), ...damagedNumbers.map((chunkNumber) => chunkNumber + 1));
  }

  /** Calls must not overlap. After a rejection, the next call also writes what this one could not. */
  async write(changes: readonly EntryChange[], seen: number): Promise<void> {
    if (changes.length === 0 && this.dirtyNumbers.size === 0) return;
    const texts = await runSliced(this.prepareTexts(changes, seen));
    if (this.hasUnmarkedDamage) await this.markDroppedGroup();
    if (texts.size > 1) await this.markWriteIncomplete();
    for (const [chunkNumber, text] of [...texts].sort(([a], [b]) => b - a)) {
      await this.storage.write('chunk', chunkNumber, text);
      this.dirtyNumbers.delete(chunkNumber);
    }
    if (this.isWriteIncomplete) await this.storage.write('value', IS_WRITE_INCOMPLETE.name, undefined);
    this.isWriteIncomplete = false;
  }

  private async markDroppedGroup(): Promise<void> {
    await this.storage.write('value', HAS_DROPPED_GROUP.name, 'true');
    this.hasUnmarkedDamage = false;
  }

  private async markWriteIncomplete(): Promise<void> {
    this.isWriteIncomplete = true;
    await this.storage.write('value', IS_WRITE_INCOMPLETE.name, 'true');
  }

  private *prepareTexts(changes: readonly EntryChange[], seen: number): Task<Map<number, string>> {
    if (this.locations.size === 0) yield* this.indexLocations();
    yield* this.applyChanges(changes);
    const texts = new Map<number, string>();
    for (const sourceNumber of [...this.dirtyNumbers]) {
      const entries = yield* mapInSteps(this.openChunk(sourceNumber), encodeEntry);
      for (const [index, part] of splitEntries(entries).entries()) {
        const chunkNumber = index === 0 ? sourceNumber : this.lastNumber + 1;
        this.setEntries(
          chunkNumber,
          part.map(({ entry }) => entry),
        );
        texts.set(chunkNumber, encodeChunk(part, seen));
        yield;
      }
    }
    return texts;
  }

  private *indexLocations(): Task {
    for (const [chunkNumber, chunk] of this.loadedChunks) {
      for (const { recordType, id } of listRefs(chunk)) {
        const locations = this.getLocations(recordType);
        const outdatedNumber = locations.get(id);
        if (outdatedNumber !== undefined) this.dirtyNumbers.add(outdatedNumber);
        locations.set(id, chunkNumber);
      }
      yield;
    }
  }

  private *applyChanges(changes: readonly EntryChange[]): Task {
    const changedChunks = new Map<number, Map<string, Entry>>();
    yield* mapInSteps(changes, ({ ref, entry }) => {
      const chunkNumber = getOrCreate(this.getLocations(ref.recordType), ref.id, () => this.lastNumber);
      const entries = getOrCreate(
        changedChunks,
        chunkNumber,
        () => new Map(this.openChunk(chunkNumber).map((stored) => [getRecordKey(stored.record), stored])),
      );
      if (entry) entries.set(getRecordKey(ref), entry);
      else entries.delete(getRecordKey(ref));
    });
    for (const [chunkNumber, entries] of changedChunks) {
      this.openChunks.set(chunkNumber, [...entries.values()]);
      this.dirtyNumbers.add(chunkNumber);
    }
  }

  private openChunk(chunkNumber: number): Entry[] {
    return getOrCreate(this.openChunks, chunkNumber, () => {
      const chunk = this.loadedChunks.get(chunkNumber);
      if (!chunk) return [];
      this.loadedChunks.delete(chunkNumber);
      this.hasUnmarkedDamage ||= chunk.history.filter((group) => this.uncheckedGroups.has(group)).some(isGroupDamaged);
      return listEntries(chunk).filter(
        ({ record }) => this.getLocations(record.recordType).get(record.id) === chunkNumber,
      );
    });
  }

  private setEntries(chunkNumber: number, entries: Entry[]): void {
    this.openChunks.set(chunkNumber, entries);
    this.dirtyNumbers.add(chunkNumber);
    this.lastNumber = Math.max(this.lastNumber, chunkNumber);
    for (const { record } of entries) this.getLocations(record.recordType).set(record.id, chunkNumber);
  }

  private getLocations(type: string): Map<string, number> {
    return getOrCreate(this.locations, type, () => new Map<string, number>());
  }
}
