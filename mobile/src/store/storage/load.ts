import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { Task } from '@cleatbook/domain/tasks';
import { UserFacingError } from '@/services/user-facing-error';
import { SETTINGS_FORMAT } from '../settings/storage';
import { type Chunk, decodeChunk, listChunkRecords } from './chunk-codec';
import type { StoredTexts } from './family-storage';
import { type Entry, STORE_FORMAT, type StoredChunk, type StoredValues } from './formats';
import { migrateChunk, migrateValues } from './migrations';

export interface LoadedChunks {
  /** By chunk number, in ascending order. */
  chunks: Map<number, Chunk>;
  migratedNumbers: number[];
  damagedNumbers: number[];
}

export interface LoadedStore extends LoadedChunks {
  recordSet: RecordSet;
  pending: Entry[];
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

/** Runs for every record at launch, where a zod schema would cost more than parsing does. */
function isRecord({ recordType, id, updatedAt }: SyncRecord): boolean {
  return typeof recordType === 'string' && typeof id === 'string' && typeof updatedAt === 'string';
}

/** Undefined when `storedChunk` is damaged. A missing part makes the migration or the decoding throw a `TypeError`. */
function readChunk(storedChunk: StoredChunk, now: number): Chunk | undefined {
  try {
    const chunk = decodeChunk(migrateChunk(storedChunk, now));
    return typeof chunk.seen === 'number' && listChunkRecords(chunk).every(isRecord) ? chunk : undefined;
  } catch {
    return undefined;
  }
}

function* parseChunks(texts: StoredTexts['chunk'], now: number): Task<LoadedChunks> {
  const loaded: LoadedChunks = { chunks: new Map(), migratedNumbers: [], damagedNumbers: [] };
  const numberedTexts = texts.map(([name, text]) => [Number(name), text] as const).sort(([a], [b]) => a - b);
  for (const [chunkNumber, text] of numberedTexts) {
    const storedChunk = parseJson(text) as StoredChunk | undefined;
    assertSupported(storedChunk?.format);
    const chunk = storedChunk && readChunk(storedChunk, now);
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

/** Parses and migrates a family's stored texts. Throws a `UserFacingError` if a newer release wrote any of them. */
export function* loadStore(texts: StoredTexts, now: number): Task<LoadedStore> {
  const loadedValues = parseValues(texts.value, now);
  const loadedChunks = yield* parseChunks(texts.chunk, now);
  const chunks = [...loadedChunks.chunks.values()];
  const recordSet = yield* RecordSet.build(chunks.map(listChunkRecords));
  // A kill during a split leaves an outdated copy in the lower chunk.
  const pending = chunks
    .flatMap((chunk) => chunk.pending)
    .filter(({ record }) => recordSet.stored(record.recordType, record.id) === record);
  return { ...loadedValues, ...loadedChunks, recordSet, pending };
}
