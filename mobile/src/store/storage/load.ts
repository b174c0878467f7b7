import { shiftDay, toDay } from '@cleatbook/domain/days';
import type { DeferredGroup } from '@cleatbook/domain/records/deferred-group';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { Task } from '@cleatbook/domain/tasks';
import { UserFacingError } from '@/services/user-facing-error';
import { IS_WRITE_INCOMPLETE, SETTINGS_FORMAT } from '../settings/storage';
import { type Chunk, decodeChunk, splitChunk } from './decode-chunk';
import type { StoredTexts } from './family-storage';
import { type Entry, STORE_FORMAT, type StoredChunk, type StoredValues } from './formats';
import { migrateChunk, migrateValues } from './migrations';

/** Launch parses the history of this many days, so that Home's first render has little left to load. */
const RECENT_DAYS = 365;

interface LoadedChunks {
  /** By chunk number, in ascending order. */
  chunks: Map<number, Chunk>;
  migratedNumbers: number[];
  damagedNumbers: number[];
}

export interface LoadedStore extends LoadedChunks {
  recordSet: RecordSet;
  pending: Entry[];
  /** The history groups that have not been checked for damage. `RecordStore.loadHistory` empties the set. */
  uncheckedGroups: Set<DeferredGroup>;
  hasDeferredGroups: boolean;
  isWriteIncomplete: boolean;
  values: StoredValues;
  /** The values that a migration changed, in write order. An undefined value is a key to remove. */
  migratedValues: [name: string, value: unknown][];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function assertSupported(format: unknown): void {
  if (Number(format) > STORE_FORMAT)
    throw new UserFacingError('This data was saved by a newer Cleatbook. Update the app to open it.');
}

/** Undefined when `storedChunk` is damaged. A missing part makes the migration or the decoding throw a `TypeError`. */
function readChunk(storedChunk: StoredChunk, historyLines: readonly string[], now: number): Chunk | undefined {
  try {
    return decodeChunk(migrateChunk(storedChunk, now), historyLines);
  } catch {
    return undefined;
  }
}

function* parseChunks(texts: StoredTexts['chunk'], now: number): Task<LoadedChunks> {
  const loaded: LoadedChunks = { chunks: new Map(), migratedNumbers: [], damagedNumbers: [] };
  const numberedTexts = texts.map(([name, text]) => [Number(name), text] as const).sort(([a], [b]) => a - b);
  for (const [chunkNumber, text] of numberedTexts) {
    const { outline, historyLines } = splitChunk(text);
    const storedChunk = parseJson(outline) as StoredChunk | undefined;
    assertSupported(storedChunk?.format);
    const chunk = storedChunk && readChunk(storedChunk, historyLines, now);
    if (chunk) loaded.chunks.set(chunkNumber, chunk);
    else loaded.damagedNumbers.push(chunkNumber);
    if (chunk && storedChunk.format < STORE_FORMAT) loaded.migratedNumbers.push(chunkNumber);
    yield;
  }
  return loaded;
}

function parseValues(texts: StoredTexts['value'], now: number): Pick<LoadedStore, 'values' | 'migratedValues'> {
  const storedValues: StoredValues = Object.fromEntries(texts.map(([name, text]) => [name, parseJson(text)]));
  const format = Number(storedValues[SETTINGS_FORMAT.name] ?? SETTINGS_FORMAT.defaultValue);
  assertSupported(format);
  if (format === STORE_FORMAT) return { values: storedValues, migratedValues: [] };

  const values: StoredValues = { ...migrateValues(storedValues, format, now), [SETTINGS_FORMAT.name]: STORE_FORMAT };
  // New keys are written before the keys that they replace are removed, and the format last.
  const changedNames = Object.keys(values).filter(
    (name) => name !== SETTINGS_FORMAT.name && values[name] !== storedValues[name],
  );
  const removedNames = Object.keys(storedValues).filter((name) => !(name in values));
  const names = [...changedNames, ...removedNames, SETTINGS_FORMAT.name];
  return { values, migratedValues: names.map((name) => [name, values[name]]) };
}

/** Yields each chunk's records, except those of `deferredGroups`. */
function* readRecords(chunks: readonly Chunk[], deferredGroups: ReadonlySet<DeferredGroup>): Generator<SyncRecord[]> {
  for (const { records, history, pending } of chunks) {
    const historyRecords = history.filter((group) => !deferredGroups.has(group)).map((group) => group.read());
    yield records.concat(
      ...historyRecords,
      pending.map((entry) => entry.record),
    );
  }
}

/** Parses and migrates a family's stored texts. Throws a `UserFacingError` if a newer release wrote any of them. */
export function* loadStore(texts: StoredTexts, now: number): Task<LoadedStore> {
  const loadedValues = parseValues(texts.value, now);
  const loadedChunks = yield* parseChunks(texts.chunk, now);
  const chunks = [...loadedChunks.chunks.values()];
  const historyGroups = chunks.flatMap((chunk) => chunk.history);
  const isWriteIncomplete = IS_WRITE_INCOMPLETE.name in loadedValues.values;
  const firstRecentDay = shiftDay(toDay(now), -RECENT_DAYS);
  const deferredGroups = isWriteIncomplete ? [] : historyGroups.filter(({ lastDay }) => lastDay < firstRecentDay);
  const recordSet = yield* RecordSet.build(readRecords(chunks, new Set(deferredGroups)), deferredGroups);
  // A kill during a split leaves an outdated copy in the lower chunk.
  const pending = chunks
    .flatMap((chunk) => chunk.pending)
    .filter(({ record }) => recordSet.stored(record.recordType, record.id) === record);
  return {
    ...loadedValues,
    ...loadedChunks,
    recordSet,
    pending,
    uncheckedGroups: new Set(historyGroups),
    hasDeferredGroups: deferredGroups.length > 0,
    isWriteIncomplete,
  };
}
