import { dayOf } from '@cleatbook/domain/days';
import type { ReportSettings } from '@cleatbook/domain/reports/records';
import type { Almanac } from '@cleatbook/domain/reports/summary';
import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export type Slot = Pick<ReportSettings, 'weekday' | 'hour'> & { timeZone: string };

const offsetAt = (timeZone: string, moment: number): number => tzOffset(timeZone, new Date(moment)) * MINUTE;

/**
 * The moment at which a zone's clocks show a time, given as if it were UTC. An hour that comes twice counts the first
 * time, and one that is skipped counts an hour on. `TZDate` settles those by the machine's own zone, so two servers
 * could disagree.
 */
function momentOf(wall: number, timeZone: string): number {
  const [early, late] = [wall - offsetAt(timeZone, wall - DAY), wall - offsetAt(timeZone, wall + DAY)];
  return [early, late].find((moment) => moment + offsetAt(timeZone, moment) === wall) ?? early;
}

/** The first send that is later than `after`. */
export function nextSend({ weekday, hour, timeZone }: Slot, after: number): number {
  // From the day before, whose last hour a clock change may have moved past midnight.
  const wall = new Date(after + offsetAt(timeZone, after) - DAY);
  const thisWeek = wall.setUTCHours(hour, 0, 0, 0) + ((weekday - wall.getUTCDay() + 7) % 7) * DAY;
  const soonest = momentOf(thisWeek, timeZone);
  return soonest > after ? soonest : momentOf(thisWeek + 7 * DAY, timeZone);
}

/** The last send that was due by `moment`. */
export function latestSend(slot: Slot, moment: number): number {
  // A week with a clock change is longer or shorter than seven days.
  const earlier = nextSend(slot, moment - 8 * DAY);
  const later = nextSend(slot, earlier);
  return later <= moment ? later : earlier;
}

export function almanacFor(timeZone: string): Almanac {
  return {
    monthDay: (day) => format(parseISO(day), 'MMM d'),
    fullDate: (day) => format(parseISO(day), 'MMM d, y'),
    dayOf: (moment) => dayOf(new TZDate(moment, timeZone)),
  };
}
