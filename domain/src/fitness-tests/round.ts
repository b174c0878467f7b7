import { type Day, daysBetween } from '../days';
import type { RecordSet } from '../records/record-set';
import { type FitnessTest, HEIGHT_TEST_ID, listTests } from './catalogue';
import { HEIGHT_INTERVAL_DAYS } from './growth';
import { getTestHistory, pickBestValue } from './results';

export interface DayResult {
  /** The best of the day's values. */
  value: number;
  isPersonalBest: boolean;
}

/** Returns the tests of a whole round. Height is among them only every three months. */
export function listRoundTests(recordSet: RecordSet, athleteId: string, today: Day): FitnessTest[] {
  return listTests(recordSet).filter((test) => {
    if (test.id !== HEIGHT_TEST_ID) return true;
    const { last } = getTestHistory(recordSet, athleteId, test);
    return !last || last.date === today || daysBetween(last.date, today) >= HEIGHT_INTERVAL_DAYS;
  });
}

export function getDayResult(
  recordSet: RecordSet,
  athleteId: string,
  test: FitnessTest,
  day: Day,
): DayResult | undefined {
  const { results, personalBests } = getTestHistory(recordSet, athleteId, test);
  const values = results.filter(({ date }) => date === day).map((result) => result.value);
  const value = pickBestValue(test, values.reverse());
  if (value === undefined) return undefined;
  return { value, isPersonalBest: personalBests.some(({ result }) => result.date === day) };
}
