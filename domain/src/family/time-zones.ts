const AREAS = ['Europe', 'America', 'Australia', 'Asia', 'Africa', 'Pacific', 'Atlantic', 'Indian'];

/** Other abbreviations mean several zones: the runtime reads "BST" as Dhaka and "EST" as Panama. */
const AMBIGUOUS_ABBREVIATION = /^(?!UTC|GMT|CET|EET|WET)[a-z]{3}$/i;

/** The runtime's name for the zone, or the empty string if it knows none. */
function resolveTimeZone(name: string): string {
  // Hermes on iOS knows this zone only by its former name.
  const timeZone = name === 'Asia/Kolkata' ? 'Asia/Calcutta' : name;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

export function isTimeZone(timeZone: string): boolean {
  return !AMBIGUOUS_ABBREVIATION.test(timeZone) && /^[a-z]/i.test(resolveTimeZone(timeZone));
}

/** "New York", from `America/New_York`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** "new york" and "america/new york" are `America/New_York`. */
export function normalizeTimeZone(input: string): string {
  const name = input.replace(/ ?\/ ?/g, '/').replaceAll(' ', '_');
  const timeZone = [name, ...AREAS.map((area) => `${area}/${name}`)].find(resolveTimeZone) ?? name;
  const resolved = resolveTimeZone(timeZone);
  return resolved.toLowerCase() === timeZone.toLowerCase() ? resolved : timeZone;
}

/** Release 1.0 stored abbreviations. Each becomes the zone that it was read as, so no report changes its hour. */
export function repairTimeZone({ timeZone }: Record<string, unknown>): { timeZone: string } | undefined {
  if (typeof timeZone !== 'string' || !AMBIGUOUS_ABBREVIATION.test(timeZone)) return undefined;
  const resolved = resolveTimeZone(timeZone);
  return { timeZone: isTimeZone(resolved) ? resolved : 'UTC' };
}
