import { getDefinition, type SyncRecord } from '../records/registry';
import { listTimestamps, type Stamps } from './stamps';
import { getMaxTimestamp, getNextTimestamp } from './timestamps';

function mapValues<Value>(map: Record<string, Value>, mapValue: (value: Value) => Value): Record<string, Value> {
  return Object.fromEntries(Object.entries(map).map(([key, value]) => [key, mapValue(value)]));
}

function mapStamps(stamps: Stamps, mapTimestamp: (timestamp: string) => string): Stamps {
  const { fields, byField, prose, activeAt, erasedAt } = stamps;
  return {
    ...stamps,
    fields: fields && mapTimestamp(fields),
    byField: byField && mapValues(byField, mapTimestamp),
    prose:
      prose &&
      mapValues(prose, ({ at, from, others }) => ({
        at: mapTimestamp(at),
        from,
        others: others?.map((other) => ({ ...other, at: mapTimestamp(other.at) })),
      })),
    activeAt: activeAt && mapTimestamp(activeAt),
    erasedAt: erasedAt && mapTimestamp(erasedAt),
  };
}

/** `replacementTimes` maps each out-of-range timestamp to a time. One is raised if it would fall below a valid one. */
function repairTimestamps(record: SyncRecord, replacementTimes: ReadonlyMap<string, number>): SyncRecord {
  const replacements = new Map<string, string>();
  let previous: string | undefined;
  for (const timestamp of [...new Set(listTimestamps(record))].sort()) {
    const time = replacementTimes.get(timestamp);
    previous = time === undefined ? timestamp : getNextTimestamp(time, previous);
    if (previous !== timestamp) replacements.set(timestamp, previous);
  }
  const replace = (timestamp: string): string => replacements.get(timestamp) ?? timestamp;
  return {
    ...record,
    updatedAt: replace(record.updatedAt),
    ...(record.stamps && { stamps: mapStamps(record.stamps, replace) }),
  };
}

function repairFields(record: SyncRecord, release: number): SyncRecord {
  const repairedValues = record.deleted ? undefined : getDefinition(record.recordType)?.repair?.(record, release);
  return repairedValues ? { ...record, ...repairedValues } : record;
}

/**
 * Repairs the values and timestamps that release 1.0 accepted and a push no longer does. Out-of-range timestamps become
 * `now`, `now` + 1 ms and so on, in their original order across all `records`. A valid record keeps its identity.
 * `release` is the major version that wrote `records`.
 */
export function repairRecords(records: readonly SyncRecord[], now: number, release = 1): SyncRecord[] {
  const maxTimestamp = getMaxTimestamp(now);
  const isOutOfRange = (timestamp: string): boolean => timestamp > maxTimestamp;
  // `updatedAt` is a stored record's latest timestamp.
  const outOfRange = records
    .filter(({ updatedAt }) => isOutOfRange(updatedAt))
    .flatMap(listTimestamps)
    .filter(isOutOfRange);
  const replacementTimes = new Map([...new Set(outOfRange)].sort().map((timestamp, index) => [timestamp, now + index]));
  return records.map((record) =>
    repairFields(isOutOfRange(record.updatedAt) ? repairTimestamps(record, replacementTimes) : record, release),
  );
}
