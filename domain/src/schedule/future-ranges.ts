import { type Day, daysBetween, shiftDay } from '../days';
import { LAST_DAY } from './occurrence';

const MIN_RANGE_DAYS = 7;

/**
 * Splits all days from `firstDay` on into consecutive inclusive ranges, for a search that usually ends early. Each
 * range is `growthRate` times as long as all those before it, and at least a week.
 */
export function* generateFutureRanges(firstDay: Day, growthRate: number): Generator<{ from: Day; to: Day }> {
  const totalDays = daysBetween(firstDay, LAST_DAY) + 1;
  let offset = 0;
  while (offset < totalDays) {
    const nextOffset = Math.min(totalDays, offset + Math.max(MIN_RANGE_DAYS, Math.floor(offset * growthRate)));
    yield { from: shiftDay(firstDay, offset), to: shiftDay(firstDay, nextOffset - 1) };
    offset = nextOffset;
  }
}
