import { type Day, daysBetween } from '../days';
import type { TestResult } from './results';

/** The shortest three calendar months, February to April. */
export const HEIGHT_INTERVAL_DAYS = 89;
const MIN_MONTH_COUNT = 3;
const DAYS_PER_MONTH = 30.44;
const FAST_GROWTH_MM_PER_MONTH = 6;
/** An older measurement says nothing of how the athlete grows now. */
const MAX_MEASUREMENT_AGE_DAYS = 120;

/** Compares the latest of `heights` (oldest first) with the nearest one that is at least three months older. */
export function isGrowingFast(heights: readonly TestResult[], today: Day): boolean {
  const latest = heights.at(-1);
  if (!latest || daysBetween(latest.date, today) > MAX_MEASUREMENT_AGE_DAYS) return false;
  const earlier = heights.filter(({ date }) => daysBetween(date, latest.date) >= HEIGHT_INTERVAL_DAYS).at(-1);
  if (!earlier) return false;
  // In tenths, so that three calendar months count as three whatever their lengths.
  const monthCount = Number((daysBetween(earlier.date, latest.date) / DAYS_PER_MONTH).toFixed(1));
  const growthMm = Math.round((latest.value - earlier.value) * 1000);
  return growthMm >= FAST_GROWTH_MM_PER_MONTH * Math.max(MIN_MONTH_COUNT, monthCount);
}
