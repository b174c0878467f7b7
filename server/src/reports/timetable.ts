import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ReportSettings } from '@cleatbook/domain/reports/records';
import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import { toInstant, toLocalTime } from '../lib/time-zones';

type Timetable = Pick<ReportSettings, 'weekday' | 'hour'> & { timeZone: string };

export function getTimeZone(recordSet: RecordSet): string {
  return recordSet.list('family')[0]?.timeZone ?? 'UTC';
}

export function getLocalDay(timeZone: string, instant: number): Day {
  return new Date(toLocalTime(timeZone, instant)).toISOString().slice(0, 10);
}

/** The first send that is later than `after`. */
export function getNextSendTime({ weekday, hour, timeZone }: Timetable, after: number): number {
  // From the day before, whose last hour a clock change may have moved past midnight.
  const localTime = new Date(toLocalTime(timeZone, after) - DAY_MS);
  const thisWeek = localTime.setUTCHours(hour, 0, 0, 0) + ((weekday - localTime.getUTCDay() + 7) % 7) * DAY_MS;
  const soonest = toInstant(thisWeek, timeZone);
  return soonest > after ? soonest : toInstant(thisWeek + 7 * DAY_MS, timeZone);
}

/** The last send that was due by `instant`. */
export function getLatestSendTime(timetable: Timetable, instant: number): number {
  // A week with a clock change is longer or shorter than seven days.
  const earlier = getNextSendTime(timetable, instant - 8 * DAY_MS);
  const later = getNextSendTime(timetable, earlier);
  return later <= instant ? later : earlier;
}
