import { millisecondsInDay as DAY } from 'date-fns/constants';
import ICAL from 'ical.js';
import { createFloatingTime } from './times';

type DateFilter = (date: ICAL.Time) => boolean;

function toLocalMs({ year, month, day, hour, minute, second }: ICAL.Time): number {
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

const getWeekdayCode = (date: ICAL.Time): string => ICAL.Recur.numericDayToIcalDay(date.dayOfWeek());

/** A week belongs to the year of its fourth day. `numbers` count it from the start and from the end of that year. */
function getWeek(date: ICAL.Time, weekStart: number): { year: number; numbers: number[] } {
  const fourthDay = Date.UTC(date.year, date.month - 1, date.day + 4 - date.dayOfWeek(weekStart));
  const year = new Date(fourthDay).getUTCFullYear();
  const countWeeksFrom = (firstDay: number): number => Math.floor((fourthDay - firstDay) / (7 * DAY));
  return { year, numbers: [countWeeksFrom(Date.UTC(year, 0)) + 1, countWeeksFrom(Date.UTC(year + 1, 0))] };
}

function createDateFilter({ parts, wkst, interval }: ICAL.Recur, start: ICAL.Time): DateFilter {
  const { BYMONTH, BYMONTHDAY, BYDAY, BYWEEKNO } = parts;
  const firstYear = getWeek(start, wkst).year;
  return (date) => {
    const dayFromEnd = date.day - ICAL.Time.daysInMonth(date.month, date.year) - 1;
    if (BYMONTH && !BYMONTH.includes(date.month)) return false;
    if (BYMONTHDAY && !BYMONTHDAY.includes(date.day) && !BYMONTHDAY.includes(dayFromEnd)) return false;
    if (BYDAY && !BYDAY.includes(getWeekdayCode(date))) return false;
    if (!BYWEEKNO) return true;
    const { year, numbers } = getWeek(date, wkst);
    return (year - firstYear) % interval === 0 && numbers.some((number) => BYWEEKNO.includes(number));
  };
}

/**
 * The local times of `rule` from `startTime` to `maxTime`, ignoring its UNTIL. ical.js gets BYWEEKNO wrong, and searches
 * forever for a day that never comes, such as February 30. So those parts are applied here, as a filter.
 */
export function* expandRule(rule: ICAL.Recur, startTime: number, maxTime: number): Generator<number> {
  const start = createFloatingTime(startTime);
  const baseRule = rule.clone();
  baseRule.until = null;
  baseRule.count = null;
  let isIncluded: DateFilter = () => true;
  if (rule.freq === 'DAILY' || rule.freq === 'WEEKLY' || rule.parts.BYWEEKNO) {
    isIncluded = createDateFilter(rule, start);
    for (const part of ['BYMONTH', 'BYMONTHDAY', 'BYWEEKNO'] as const) delete baseRule.parts[part];
    if (rule.parts.BYWEEKNO) Object.assign(baseRule, { freq: 'WEEKLY', interval: 1 });
    if (baseRule.freq === 'DAILY') delete baseRule.parts.BYDAY;
  }

  const iterator = baseRule.iterator(start);
  let remainingCount = rule.count && rule.count > 0 ? rule.count : Infinity;
  for (let date = iterator.next(); date && remainingCount > 0; date = iterator.next()) {
    const localTime = toLocalMs(date);
    if (localTime > maxTime) return;
    if (!isIncluded(date)) continue;
    remainingCount--;
    yield localTime;
  }
}
