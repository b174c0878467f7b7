import type { Day } from '../days';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';

export type TimeOff = ActiveRecord<'timeOff'>;

/** The athlete's entries that cover any day from `from` to `to`, earliest first. */
export function listTimeOff(recordSet: RecordSet, athleteId: string, from: Day, to: Day): TimeOff[] {
  return recordSet
    .list('timeOff', athleteId)
    .filter(({ startDate, endDate }) => startDate <= to && (!endDate || endDate >= from))
    .sort((a, b) => compareText(a.startDate, b.startDate) || compareText(a.id, b.id));
}

export function isOnTimeOff(recordSet: RecordSet, athleteId: string, day: Day): boolean {
  return listTimeOff(recordSet, athleteId, day, day).length > 0;
}

/** The dates alone, merged and clipped to the range: all that may leave the family. Both ends are inclusive. */
export function listTimeOffDates(
  recordSet: RecordSet,
  athleteId: string,
  range: { from: Day; to: Day },
): { from: Day; to: Day }[] {
  const periods: { from: Day; to: Day }[] = [];
  for (const { startDate, endDate } of listTimeOff(recordSet, athleteId, range.from, range.to)) {
    const from = startDate > range.from ? startDate : range.from;
    const to = endDate && endDate < range.to ? endDate : range.to;
    const previous = periods.at(-1);
    if (!previous || from > previous.to) periods.push({ from, to });
    else if (to > previous.to) previous.to = to;
  }
  return periods;
}
