import { z } from 'zod';
import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { dateField } from '../records/fields';
import { getFieldsTimestamp } from '../sync/stamps';

/** Both ends count. */
export const dayRange = z.object({ from: dateField('From'), to: dateField('To') });
export type DayRange = z.infer<typeof dayRange>;

export function lastDays(count: number, to: Day): DayRange {
  return { from: shiftDay(to, 1 - count), to };
}

export function isWithin({ from, to }: DayRange, date: Day): boolean {
  return date >= from && date <= to;
}

/**
 * The seven days up to a weekly report. Last week's went out partway through its last day, so that day comes along
 * again if something was logged for it afterwards. Otherwise a Sunday evening game would be in neither.
 */
export function weekSince(recordSet: RecordSet, athleteId: string, to: Day, previousAt: number): DayRange {
  const longer = lastDays(8, to);
  const cutoff = new Date(previousAt).toISOString();
  const hasMissed = (['skillRating', 'workout', 'gameReview'] as const).some((type) =>
    recordSet
      .list(type, athleteId)
      .some(
        (entry) => ('date' in entry ? entry.date : entry.ratedAt) === longer.from && getFieldsTimestamp(entry) > cutoff,
      ),
  );
  return hasMissed ? longer : lastDays(7, to);
}
