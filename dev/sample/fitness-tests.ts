import { type Day, daysBetween, shiftDay } from '@cleatbook/domain/days';
import type { FieldsInput } from '@cleatbook/domain/records/registry';
import { Dice } from './dice';

/** `value` is a 14-year-old's result today, in stored units, and `noise` its spread in steps of `precision`. */
const TESTS = [
  { testId: 'juggling', intervalWeeks: 2, value: 19, yearlyFactor: 6, precision: 1, noise: 2 },
  { testId: 'toe-taps', intervalWeeks: 4, value: 48, yearlyFactor: 1.4, precision: 1, noise: 3 },
  { testId: 'wall-passes-left', intervalWeeks: 6, value: 17, yearlyFactor: 1.4, precision: 1, noise: 1 },
  { testId: 'wall-passes-right', intervalWeeks: 6, value: 22, yearlyFactor: 1.2, precision: 1, noise: 2 },
  { testId: 'sprint-20m', intervalWeeks: 7, value: 3.7, yearlyFactor: 0.93, precision: 0.1, noise: 1 },
  { testId: 'standing-jump', intervalWeeks: 7, value: 1.74, yearlyFactor: 1.08, precision: 0.01, noise: 2 },
  { testId: 'height', intervalWeeks: 13, value: 1.6, yearlyFactor: 1.035, precision: 0.005, noise: 0 },
];
/** Results level off before this, so that a very long sample stays believable. */
const MAX_YEARS_BACK = 5;

/** Returns the results of one athlete in the week of `monday`, which lies `weeksAgo` weeks back. */
export function createSampleTestResults(
  { id: athleteId, age }: { id: string; age: number },
  { monday, weeksAgo, today }: { monday: Day; weeksAgo: number; today: Day },
): FieldsInput<'testResult'>[] {
  const date = shiftDay(monday, 6);
  if (date >= today) return [];
  const random = new Dice(`${athleteId}/${weeksAgo}`);
  return TESTS.filter(({ intervalWeeks }) => (weeksAgo - 1) % intervalWeeks === 0).map((test) => {
    const { testId, yearlyFactor, precision, noise } = test;
    const yearsYounger = precision === 1 ? (14 - age) / 10 : 14 - age;
    const yearsBack = Math.min(MAX_YEARS_BACK, daysBetween(date, today) / 365) + yearsYounger;
    const stepCount = Math.round(test.value / yearlyFactor ** yearsBack / precision) + random.between(-noise, noise);
    return { athleteId, testId, date, value: Number((Math.max(1, stepCount) * precision).toFixed(3)) };
  });
}
