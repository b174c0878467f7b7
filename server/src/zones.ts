import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** What a zone's clocks show at a moment, given as if it were UTC. */
export function wallIn(timeZone: string, moment: number): number {
  return moment + tzOffset(timeZone, new Date(moment)) * millisecondsInMinute;
}

/**
 * The moment at which a zone's clocks show a time, given as if it were UTC. An hour that comes twice counts the first
 * time, and one that is skipped counts an hour on, as in RFC 5545. `TZDate` settles those by the machine's own zone, so
 * two servers could disagree.
 */
export function momentOf(wall: number, timeZone: string): number {
  const byOffsetAt = (near: number): number => wall - (wallIn(timeZone, near) - near);
  const [early, late] = [byOffsetAt(wall - millisecondsInDay), byOffsetAt(wall + millisecondsInDay)];
  return early === late ? early : ([early, late].find((moment) => wallIn(timeZone, moment) === wall) ?? early);
}
