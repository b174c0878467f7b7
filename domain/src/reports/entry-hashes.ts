import hash from '@emotion/hash';
import type { Day } from '../days';
import { groupBy, memoize } from '../lists';
import { getRecordKey } from '../records/registry';
import type { ReportEntry } from './rows';

/** By the month of their entries' dates, as `YYYY-MM`: the hashes, concatenated. */
type MonthlyHashes = Record<string, string>;

export interface DatedEntry {
  entry: ReportEntry;
  date: Day;
}

const HASH_PATTERN = /.{9}/g;
/** The last 48 bits of a version 4 UUID are random. */
const RANDOM_SUFFIX = /-4[\da-f]{3}-[\da-f]{4}-([\da-f]{12})$/;

/** Nine base-36 digits, or 46 bits. A new entry collides with one of 2,000 others once in 50 billion times. */
export function hashRecordKey(key: string): string {
  const randomDigits = RANDOM_SUFFIX.exec(key)?.[1];
  // Hashing a year of keys is slow without a JIT. The length tells a workout from a review with the same id.
  if (randomDigits) return (parseInt(randomDigits, 16) + key.length).toString(36).padStart(9, '0').slice(-9);
  return hash(key).padStart(5, '0').slice(-5) + hash(`#${key}`).padStart(4, '0').slice(-4);
}

export const getEntryHash = memoize((entry: ReportEntry) => hashRecordKey(getRecordKey(entry)));

export function splitHashes(text = ''): string[] {
  return text.match(HASH_PATTERN) ?? [];
}

export function listHashes(monthlyHashes: MonthlyHashes = {}): string[] {
  return splitHashes(Object.values(monthlyHashes).join(''));
}

export function hasEntry(hashes: ReadonlySet<string>, entry: ReportEntry): boolean {
  const { recordType, formerId } = entry;
  return hashes.has(getEntryHash(entry)) || (!!formerId && hashes.has(getEntryHash({ recordType, id: formerId })));
}

/** Adds the hashes of `entries`, and drops the months before that of `firstDay`. */
export function addEntries(
  monthlyHashes: MonthlyHashes | undefined,
  entries: readonly DatedEntry[],
  firstDay: Day,
): MonthlyHashes {
  const merged = { ...monthlyHashes };
  for (const [month, group] of groupBy(entries, ({ date }) => date.slice(0, 7))) {
    const hashes = new Set([...splitHashes(merged[month]), ...group.map(({ entry }) => getEntryHash(entry))]);
    merged[month] = [...hashes].sort().join('');
  }
  return Object.fromEntries(Object.entries(merged).filter(([month]) => month >= firstDay.slice(0, 7)));
}

export function removeHashes(
  monthlyHashes: MonthlyHashes | undefined,
  removedHashes: ReadonlySet<string>,
): MonthlyHashes {
  const isKept = (entryHash: string): boolean => !removedHashes.has(entryHash);
  return Object.fromEntries(
    Object.entries(monthlyHashes ?? {}).map(([month, text]) => [month, splitHashes(text).filter(isKept).join('')]),
  );
}
