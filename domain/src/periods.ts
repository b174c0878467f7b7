import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { type Day, toDay } from './days';

/** A span of time that ends today, over which a chart or a comparison is drawn. */
export type Period = '3m' | '6m' | 'season' | '1y' | 'all';

const MONTH_COUNTS = { '3m': 3, '6m': 6, '1y': 12 };
/** The earliest date that a record can have. */
const MIN_DAY = '1990-01-01';

/** Returns the year of the August 1 on or before `day`, when youth soccer's registration year begins. */
export function getSeasonStartYear(day: Day): number {
  return Number(day.slice(0, 4)) - (day.slice(5) < '08' ? 1 : 0);
}

export function getPeriodStart(period: Period, today: Day): Day {
  if (period === 'all') return MIN_DAY;
  if (period === 'season') return `${getSeasonStartYear(today)}-08-01`;
  return toDay(subMonths(parseISO(today), MONTH_COUNTS[period]));
}
