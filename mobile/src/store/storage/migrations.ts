import type { CurrentChunk, StoredChunk, StoredValues } from './formats';
import { migrateChunkToV2, migrateValuesToV2 } from './migration-v2';

type Format = StoredChunk['format'];
type OldFormat = Exclude<Format, CurrentChunk['format']>;

/** A kill can interrupt the writing of a step's result, so `migrateValues` must also accept a mix of input and output. */
interface Migration<From extends Format> {
  migrateChunk(chunk: Extract<StoredChunk, { format: From }>, now: number): Exclude<StoredChunk, { format: From }>;
  migrateValues(values: StoredValues, now: number): StoredValues;
}

/** The step from each released format to the next. Adding a format without its step does not compile. */
const MIGRATIONS: { [From in OldFormat]: Migration<From> } = {
  1: { migrateChunk: migrateChunkToV2, migrateValues: migrateValuesToV2 },
};

function isCurrent(chunk: StoredChunk): chunk is CurrentChunk {
  return !(chunk.format in MIGRATIONS);
}

export function migrateChunk(chunk: StoredChunk, now: number): CurrentChunk {
  return isCurrent(chunk) ? chunk : migrateChunk(MIGRATIONS[chunk.format].migrateChunk(chunk, now), now);
}

export function migrateValues(values: StoredValues, format: number, now: number): StoredValues {
  const migration = MIGRATIONS[format as OldFormat] as Migration<OldFormat> | undefined;
  return migration ? migrateValues(migration.migrateValues(values, now), format + 1, now) : values;
}
