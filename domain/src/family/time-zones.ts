/** Phones cannot list their zones, so these are offered. Any other can be typed in full. */
const COMMON_ZONES = Object.entries({
  America:
    'New_York Chicago Denver Los_Angeles Phoenix Anchorage Toronto Vancouver Halifax Mexico_City Bogota Sao_Paulo',
  Europe: 'London Dublin Paris Berlin Madrid Rome Lisbon Amsterdam Copenhagen Stockholm Oslo Warsaw Athens Istanbul',
  Australia: 'Sydney Melbourne Brisbane Adelaide Perth',
  Asia: 'Tokyo Seoul Shanghai Singapore Kolkata Dubai',
  Africa: 'Lagos Cairo Nairobi Johannesburg',
  Pacific: 'Auckland Honolulu',
}).flatMap(([area, cities]) => cities.split(' ').map((city) => `${area}/${city}`));

function resolve(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

export function isTimeZone(timeZone: string): boolean {
  return /^[a-z]/i.test(resolve(timeZone));
}

/** "New York", from `America/New_York`. */
export function zoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** "new york" and "america/new york" are `America/New_York`. */
export function tidyZone(typed: string): string {
  const name = typed.replace(/ ?\/ ?/g, '/').replaceAll(' ', '_');
  const isNamed = (zone: string): boolean => `/${zone}`.toLowerCase().endsWith(`/${name.toLowerCase()}`);
  return [...COMMON_ZONES, resolve(name)].find(isNamed) ?? name;
}

/** Returns `preferredZones`, then the other common zones. */
export function listTimeZones(...preferredZones: string[]): string[] {
  return [...new Set([...preferredZones, ...COMMON_ZONES])];
}
