import type { ChunkV1, ChunkV2, StoredValues } from './formats';

export function migrateChunkToV2({ seen, entries }: ChunkV1, _now: number): ChunkV2 {
  return {
    format: 2,
    seen,
    records: entries.filter((entry) => !entry.unsent).map((entry) => entry.record),
    pending: entries.filter((entry) => entry.unsent),
  };
}

export function migrateValuesToV2(
  { cursor = 0, memberId, setAside, ...values }: StoredValues,
  _now: number,
): StoredValues {
  return { checkpoint: { cursor, memberId, setAside }, ...values };
}
