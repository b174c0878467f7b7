import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** The local time in `timeZone` at `instant`, encoded as if it were UTC. */
export function toLocalTime(timeZone: string, instant: number): number {
  return instant + tzOffset(timeZone, new Date(instant)) * millisecondsInMinute;
}

/**
 * The inverse of `toLocalTime`. An ambiguous `localTime` resolves to its first occurrence, and a skipped one to an hour
 * later, as in RFC 5545. `TZDate` resolves those by the machine's own zone, so two servers could disagree.
 */
export function toInstant(localTime: number, timeZone: string): number {
  const applyOffsetAt = (instant: number): number => localTime - (toLocalTime(timeZone, instant) - instant);
  const early = applyOffsetAt(localTime - millisecondsInDay);
  const late = applyOffsetAt(localTime + millisecondsInDay);
  if (early === late) return early;
  return [early, late].find((instant) => toLocalTime(timeZone, instant) === localTime) ?? early;
}
