import { toDay } from '@cleatbook/domain/days';
import type { ReportSettings } from '@cleatbook/domain/reports/records';
import type { Almanac } from '@cleatbook/domain/reports/summary';
import { TZDate } from '@date-fns/tz';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { toInstant, toLocalTime } from '../lib/time-zones';

export type Slot = Pick<ReportSettings, 'weekday' | 'hour'> & { timeZone: string };

/** The first send that is later than `after`. */
export function nextSend({ weekday, hour, timeZone }: Slot, after: number): number {
  // From the day before, whose last hour a clock change may have moved past midnight.
  const wall = new Date(toLocalTime(timeZone, after) - DAY);
  const thisWeek = wall.setUTCHours(hour, 0, 0, 0) + ((weekday - wall.getUTCDay() + 7) % 7) * DAY;
  const soonest = toInstant(thisWeek, timeZone);
  return soonest > after ? soonest : toInstant(thisWeek + 7 * DAY, timeZone);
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
    toDay: (moment) => toDay(new TZDate(moment, timeZone)),
  };
}
