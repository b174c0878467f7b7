import { z } from 'zod';
import type { FieldValues } from '../records/definition';

const MIN_DATE = '1990-01-01';
const MAX_DATE = '2199-12-31';
/** With more digits, a parser can round the seconds up to 60, which is no time. */
const LONG_FRACTION = /(\.\d{3})\d{7,}/;

function isInRange(time: string): boolean {
  const date = time.slice(0, 10);
  return date[4] === '-' && date >= MIN_DATE && date <= MAX_DATE;
}

/** Entered times are local (`2027-03-16T17:00`); one with a zone is an instant. */
export const eventTime = z.iso
  .datetime({ local: true, offset: true, abort: true, error: 'A time must look like 2027-03-16T17:00.' })
  .max(40)
  .refine((time) => !LONG_FRACTION.test(time), 'A time can have up to 9 decimals of a second.')
  .refine(isInRange, 'A time must be between 1990 and 2199.');

function repairTime(time: string): string {
  if (isInRange(time)) return time.replace(LONG_FRACTION, '$1');
  const isTooEarly = Number.parseInt(time, 10) < Number.parseInt(MIN_DATE, 10);
  const limit = isTooEarly ? `${MIN_DATE}T00:00` : `${MAX_DATE}T23:59`;
  return time.includes('T') ? limit : limit.slice(0, 10);
}

/** Moves times that the app cannot use to the nearest ones that it can. Usable times are returned unchanged. */
export function repairEventTimes(times: { start: string; end: string }): { start: string; end: string } {
  const [start, end] = [repairTime(times.start), repairTime(times.end)];
  const hasLostOrder = times.end > times.start && end <= start && start.includes('T');
  return hasLostOrder ? { start: `${start.slice(0, 10)}T00:00`, end: `${start.slice(0, 10)}T23:59` } : { start, end };
}

/** The `repair` of a record type that has a `start` and an `end`. */
export function repairEventFields({ start, end }: FieldValues): FieldValues | undefined {
  if (typeof start !== 'string' || typeof end !== 'string') return undefined;
  const repaired = repairEventTimes({ start, end });
  return repaired.start === start && repaired.end === end ? undefined : repaired;
}
