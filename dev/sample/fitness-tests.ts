import { shiftDay } from '@cleatbook/domain/days';
import { ATHLETES, isTeenager, type SampleAthlete } from './athletes';
import type { SampleContext, SampleWeek } from './context';
import { Dice } from './dice';

/** `child` and `teen` are today's results in stored units, and `noise` is their spread in multiples of `step`. */
const JUGGLING = { id: 'juggling', intervalWeeks: 2, child: 23, teen: 86, yearlyFactor: 5, step: 1, noise: 1 };
const TESTS = [
  JUGGLING,
  { id: 'toe-taps', intervalWeeks: 4, child: 38, teen: 61, yearlyFactor: 1.4, step: 1, noise: 2 },
  { id: 'wall-passes-left', intervalWeeks: 6, child: 12, teen: 21, yearlyFactor: 1.5, step: 1, noise: 1 },
  { id: 'wall-passes-right', intervalWeeks: 6, child: 16, teen: 26, yearlyFactor: 1.2, step: 1, noise: 1 },
  { id: 'sprint-20m', intervalWeeks: 7, child: 4.2, teen: 3.3, yearlyFactor: 0.92, step: 0.1, noise: 1 },
  { id: 'standing-jump', intervalWeeks: 7, child: 1.36, teen: 1.98, yearlyFactor: 1.08, step: 0.01, noise: 2 },
  { id: 'height', intervalWeeks: 13, child: 1.35, teen: 1.7, yearlyFactor: 1.025, step: 0.005, noise: 0 },
];
const OCCASIONAL_TESTS = [
  { id: 'foundations', intervalWeeks: 9, child: 41, teen: 68, yearlyFactor: 1.4, step: 1, noise: 2 },
  { id: 'figure-eight', intervalWeeks: 11, child: 3, teen: 5, yearlyFactor: 1.7, step: 1, noise: 0 },
  { id: 'six-minute-run', intervalWeeks: 13, child: 950, teen: 1310, yearlyFactor: 1.1, step: 10, noise: 1 },
];
const OCCASIONAL_RESULT_COUNT = 4;
/** Results level off before this, so that a very long sample stays believable. */
const MAX_YEARS_BACK = 4;

function getResult(test: typeof JUGGLING, athlete: SampleAthlete, weeksAgo: number): number {
  const { id, yearlyFactor, step, noise } = test;
  const currentValue = isTeenager(athlete) ? test.teen : test.child;
  const trendValue = currentValue / yearlyFactor ** Math.min(MAX_YEARS_BACK, weeksAgo / 52);
  const stepCount = Math.round(trendValue / step) + new Dice(`${athlete.id}/${id}/${weeksAgo}`).between(-noise, noise);
  return Number((Math.max(1, stepCount) * step).toFixed(3));
}

export function getJugglingCount(athlete: SampleAthlete, weeksAgo: number): number {
  return getResult(JUGGLING, athlete, weeksAgo);
}

export function addTestResults({ add, athlete, monday, weeksAgo }: SampleWeek): void {
  const date = shiftDay(monday, 6);
  for (const test of TESTS.filter(({ intervalWeeks }) => weeksAgo % intervalWeeks === 1)) {
    const value = getResult(test, athlete, weeksAgo);
    add('testResult', date, { athleteId: athlete.id, testId: test.id, date, value });
  }
}

/** Adds a few results of each bundled test that `addTestResults` leaves out. */
export function addOccasionalTestResults({ add, today }: SampleContext): void {
  for (const test of OCCASIONAL_TESTS) {
    for (let index = 0; index < OCCASIONAL_RESULT_COUNT; index++) {
      const weeksAgo = 2 + index * test.intervalWeeks;
      const date = shiftDay(today, -7 * weeksAgo);
      for (const athlete of ATHLETES)
        add('testResult', date, {
          athleteId: athlete.id,
          testId: test.id,
          date,
          value: getResult(test, athlete, weeksAgo),
        });
    }
  }
}
