/** The timestamp of a value that the app filled in. It is the lowest, so any entered value wins over it. */
export const PREFILLED_AT = new Date(0).toISOString();

export const MAX_YEARS_AHEAD = 100;
const YEAR_MS = 365.25 * 86_400_000;

/** The empty string, which sorts below every timestamp, if there is none. */
export function getLatestTimestamp(timestamps: readonly (string | undefined)[]): string {
  let latest = '';
  for (const timestamp of timestamps) if (timestamp && timestamp > latest) latest = timestamp;
  return latest;
}

/** `now`, or 1 ms after the latest of `replaced`, so that a wrong clock can neither lock a record nor lose an edit. */
export function getNextTimestamp(now: number, ...replaced: (string | undefined)[]): string {
  const latest = getLatestTimestamp(replaced);
  return new Date(Math.max(now, latest ? Date.parse(latest) + 1 : 0)).toISOString();
}

/** The latest timestamp that the server accepts. It moves with `now`: nothing could outrank a record at a fixed limit. */
export function getMaxTimestamp(now: number): string {
  return new Date(now + MAX_YEARS_AHEAD * YEAR_MS).toISOString();
}
