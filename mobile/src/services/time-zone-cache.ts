const CACHE_ENTRY_COUNT = 32;
const YEAR_MS = 365 * 24 * 60 * 60_000;

/**
 * Makes `Date` follow a change of the phone's time zone. Hermes caches UTC offsets, React Native never resets that cache
 * (facebook/hermes#1751), and only a miss reads the zone again. Dates that are a year apart evict every entry.
 */
export function clearTimeZoneCache(): void {
  for (let index = 0; index <= CACHE_ENTRY_COUNT; index++) new Date((index + 1) * YEAR_MS).getTimezoneOffset();
}
