import type { Unit } from '@cleatbook/domain/fitness/distance';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { pickBestValue, type TestHistory, type TestResult } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue, getDisplayChange } from '@cleatbook/domain/fitness-tests/units';
import { groupBy } from '@cleatbook/domain/lists';
import { signed } from '@cleatbook/domain/words';
import type { ChartPoint } from '@/components/chart/chart-model';

interface LatestChange {
  delta: number;
  /** A first result has none. */
  deltaText?: string;
  isBest: boolean;
}

/** A personal best is compared with the best before it, and any other result with the result before it. */
export function getLatestChange(test: FitnessTest, history: TestHistory, unit: Unit): LatestChange {
  const { results, last, personalBests } = history;
  const personalBest = personalBests.find(({ result }) => result === last);
  const previous = personalBest?.previous ?? results.at(-2);
  if (!last || !previous) return { delta: 0, isBest: false };
  const delta = getDisplayChange(test, previous.value, last.value, unit);
  if (delta === 0) return { delta, deltaText: '±0', isBest: false };
  if (!personalBest) return { delta, deltaText: String(Math.abs(delta)), isBest: false };
  return { delta, deltaText: signed(delta, String(delta).split('.')[1]?.length), isBest: true };
}

/** Returns one point for each day of `results` (oldest first): its best value, or the latest where there is no best. */
export function getDailyPoints(test: FitnessTest, results: readonly TestResult[]): ChartPoint[] {
  return Array.from(
    groupBy(results, ({ date }) => date),
    ([day, dayResults]) => ({ day, value: pickBestValue(test, dayResults.map(({ value }) => value).reverse()) ?? 0 }),
  );
}

/** "Last 14, best 19" */
export function formatLastAndBest(test: FitnessTest, { last, best }: TestHistory, unit: Unit): string | undefined {
  if (!last) return undefined;
  const lastText = `Last ${formatTestValue(test, last.value, unit)}`;
  return best ? `${lastText}, best ${formatTestValue(test, best.value, unit)}` : lastText;
}
