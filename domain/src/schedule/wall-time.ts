import { formatISO } from 'date-fns/formatISO';

/** `2027-03-16T17:00`, as the clock on this phone's wall reads. It sorts as text. */
export type WallTime = string;

export function wallTimeOf(moment: Date | number): WallTime {
  return formatISO(moment).slice(0, 16);
}

/** An instant moves into this phone's zone. A time without a zone, or a date, stays as written. */
export function onThisWall(time: string): WallTime {
  if (time.length === 10) return `${time}T00:00`;
  const zone = /(Z|[+-]\d\d:\d\d)$/.exec(time)?.[0];
  if (!zone) return time.slice(0, 16);
  // This runs for each of a club's events, where date-fns takes several times as long.
  const instant = new Date(time.slice(0, 16) + zone);
  return new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

/** `17:00` */
export function timeOfDay(time: WallTime): string {
  return time.slice(11);
}
