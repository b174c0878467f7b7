import type { Day } from '../days';
import { compareText, groupBy, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { findTest, type FitnessTest, listTests } from './catalogue';

export type TestResult = ActiveRecord<'testResult'>;

export interface PersonalBest {
  test: FitnessTest;
  result: TestResult;
  /** The best of the results before it. */
  previous: TestResult;
}

export interface TestHistory {
  /** Oldest first. */
  results: readonly TestResult[];
  last: TestResult | undefined;
  /** The earliest result with the best value. A test with no better direction has none. */
  best: TestResult | undefined;
  /** Oldest first. */
  personalBests: readonly PersonalBest[];
}

const NO_RESULTS: readonly TestResult[] = [];
/** Absorbs binary rounding: 4.1 - 3.9 is slightly less than 0.2. */
const EPSILON = 1e-9;

function compareResults(a: TestResult, b: TestResult): number {
  return compareText(a.date, b.date) || compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id);
}

function getGain({ better }: FitnessTest, before: number, after: number): number {
  if (better === 'neither') return 0;
  return better === 'higher' ? after - before : before - after;
}

/** Whether `value` would be a personal best after a best of `bestValue`. */
export function isPersonalBest(test: FitnessTest, value: number, bestValue: number | undefined): boolean {
  if (bestValue === undefined) return false;
  const gain = getGain(test, bestValue, value);
  return gain > EPSILON && gain > (test.minGain ?? 0) - EPSILON;
}

/** Returns the best of `values`, or the first where the test has no better direction. */
export function pickBestValue(test: FitnessTest, values: readonly number[]): number | undefined {
  return [...values].sort((a, b) => getGain(test, a, b))[0];
}

function createHistory(test: FitnessTest, unsortedResults: readonly TestResult[]): TestHistory {
  const results = [...unsortedResults].sort(compareResults);
  const personalBests: PersonalBest[] = [];
  let best: TestResult | undefined;
  for (const result of results) {
    if (best && getGain(test, best.value, result.value) <= EPSILON) continue;
    if (best && isPersonalBest(test, result.value, best.value)) personalBests.push({ test, result, previous: best });
    best = result;
  }
  return { results, last: results.at(-1), best: test.better === 'neither' ? undefined : best, personalBests };
}

const groupByAthlete = memoize((results: readonly TestResult[]) => groupBy(results, ({ athleteId }) => athleteId));
const getHistoryBuilder = memoize((test: FitnessTest) =>
  memoize((results: readonly TestResult[]) => createHistory(test, results)),
);

/** Returns an athlete's results in `test`: all of them, or those up to `lastDay`. */
export function getTestHistory(recordSet: RecordSet, athleteId: string, test: FitnessTest, lastDay?: Day): TestHistory {
  const results = groupByAthlete(recordSet.listBy('testResult', 'testId', test.id)).get(athleteId) ?? NO_RESULTS;
  const history = getHistoryBuilder(test)(results);
  if (!lastDay || !history.last || history.last.date <= lastDay) return history;
  const earlierResults = history.results.filter(({ date }) => date <= lastDay);
  return createHistory(test, earlierResults);
}

/**
 * Returns at most one personal best for each test: the last one set from `from` to `to`, both included. Its
 * `previous` is the best that stood before the first personal best of the range.
 */
export function listPersonalBests(
  recordSet: RecordSet,
  athleteId: string,
  { from, to }: { from: Day; to: Day },
): PersonalBest[] {
  return listTests(recordSet).flatMap((test) => {
    const { personalBests } = getTestHistory(recordSet, athleteId, test);
    const inRange = personalBests.filter(({ result }) => result.date >= from && result.date <= to);
    const [first, last] = [inRange[0], inRange.at(-1)];
    return first && last ? { ...last, previous: first.previous } : [];
  });
}

/** Returns the personal best that the result `resultId` set, unless another result has beaten it since. */
export function findPersonalBest(recordSet: RecordSet, resultId: string): PersonalBest | undefined {
  const result = recordSet.get('testResult', resultId);
  const test = findTest(recordSet, result?.testId);
  if (!result || !test) return undefined;
  const { best, personalBests } = getTestHistory(recordSet, result.athleteId, test);
  return best === result ? personalBests.find((personalBest) => personalBest.result === result) : undefined;
}
