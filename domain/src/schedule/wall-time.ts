import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `2027-03-16T17:00`, as the clock on this phone's wall reads. It sorts as text. */
export type WallTime = string;

export function wallTimeOf(moment: Date | number): WallTime {
  return formatISO(moment).slice(0, 16);
}

/** An instant moves into this phone's zone. A time without a zone, or a date, stays as written. */
export function onThisWall(time: string): WallTime {
  if (time.length === 10) return `${time}T00:00`;
  return /(Z|[+-]\d\d:\d\d)$/.test(time) ? wallTimeOf(parseISO(time)) : time.slice(0, 16);
}

/** `17:00` */
export function timeOfDay(time: WallTime): string {
  return time.slice(11);
}
