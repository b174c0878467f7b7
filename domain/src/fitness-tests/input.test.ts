import { createRecordSet, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTest, listTests } from './catalogue';
import { getValueRange, joinInputTexts, parseTestValue, toInputTexts } from './input';
import { formatTestValue, toDisplayValue, toStoredValue } from './units';

const recordSet = createRecordSet(
  record('fitnessTest', { id: 'plank', measure: 'time' }),
  record('fitnessTest', { id: 'throw', measure: 'distance' }),
);
const getTest = (id: string) => findTest(recordSet, id)!;

test.each([
  ['juggling', 'km', ' 23 ', 23],
  ['juggling', 'km', '２３', 23],
  ['juggling', 'km', '0', 0],
  ['sprint-20m', 'km', '4,2', 4.2],
  ['sprint-20m', 'mi', '4.24 S', 4.2],
  ['plank', 'km', '1:24,5', 84.5],
  ['plank', 'km', '1 min 24 s', 84],
  ['height', 'km', '142,5', 1.425],
  ['height', 'km', '1,42 m', 1.42],
  ['height', 'km', '1m42', 1.42],
  ['height', 'mi', `4'7"`, 1.397],
  ['height', 'mi', '4’ 7”', 1.397],
  ['height', 'mi', '4′7″', 1.397],
  ['height', 'mi', '4 ft 7', 1.397],
  ['height', 'mi', '55', 1.397],
  ['height', 'km', `4'7`, 1.397],
  ['six-minute-run', 'mi', '1100', 1005.84],
] as const)('%s in %s reads "%s" as %d', (testId, unit, input, expected) => {
  expect(parseTestValue(getTest(testId), input, unit).data).toBe(expected);
});

test.each([
  ['juggling', 'km', '', 'Result is required.'],
  ['juggling', 'km', 'lots', 'Result must be a number.'],
  ['juggling', 'km', '12,5', 'Result must be a whole number.'],
  ['juggling', 'km', '-3', 'Result must be at least 0.'],
  ['sprint-20m', 'km', '42', 'Result can be up to 30.0 s.'],
  ['sprint-20m', 'km', '4 cm', 'Result has a unit that does not fit this test.'],
  ['plank', 'km', '0', 'Result must be at least 0.1 s.'],
  ['plank', 'km', '1.30 min', 'Result needs whole minutes, and the rest in seconds.'],
  ['height', 'km', '1,42', 'Result must be at least 70 cm.'],
  ['height', 'mi', '4.7 ft', 'Result needs whole feet, and the rest in inches.'],
  ['six-minute-run', 'km', '1,050', /^Result could be read two ways/],
] as const)('%s in %s refuses "%s"', (testId, unit, input, expected) => {
  expect(parseTestValue(getTest(testId), input, unit).error?.issues[0]?.message).toMatch(expected);
});

test.each([
  ['sprint-20m', 'km', 4, '4.0 s'],
  ['plank', 'km', 65, '1:05.0'],
  ['plank', 'km', 59.97, '1:00.0'],
  ['standing-jump', 'km', 1.72, '172 cm'],
  ['standing-jump', 'mi', 1.7272, '68 in'],
  ['height', 'mi', 1.5235, `5'0"`],
  ['six-minute-run', 'mi', 1050, '1148 yd'],
] as const)('%s in %s shows %d as %s', (testId, unit, value, expected) => {
  expect(formatTestValue(getTest(testId), value, unit)).toBe(expected);
});

test('a stored value is unchanged by a round trip through its text boxes', () => {
  const tests = fc.constantFrom(...listTests(recordSet));
  fc.assert(
    fc.property(tests, fc.constantFrom('km', 'mi'), fc.nat(1000), (fitnessTest, unit, permille) => {
      const [min, max] = getValueRange(fitnessTest);
      const anyValue = min + ((Math.min(max, 5000) - min) * permille) / 1000;
      const value = toStoredValue(fitnessTest, toDisplayValue(fitnessTest, anyValue, unit), unit);
      const input = joinInputTexts(fitnessTest, toInputTexts(fitnessTest, value, unit), unit);
      expect(parseTestValue(fitnessTest, input, unit).data).toBe(value);
    }),
    { seed: 1, numRuns: 300 },
  );
});
