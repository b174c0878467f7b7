import { z } from 'zod';
import type { Unit } from '../fitness/distance';
import { readNumber, type TypedNumber } from '../numbers';
import type { FitnessTest } from './catalogue';
import { MAX_TEST_VALUE } from './records';
import {
  formatTestValue,
  getDisplayUnit,
  INCHES_PER_FOOT,
  METERS_PER_INCH,
  METERS_PER_YARD,
  splitUnits,
  toDisplayValue,
  toStoredValue,
} from './units';

interface InputUnit {
  pattern: RegExp;
  /** The stored value of one unit. */
  factor: number;
  /** The unit of a bare number that follows, as the inches of 4'7. */
  subunit?: string;
}

const TIME_UNITS: readonly InputUnit[] = [
  { pattern: /^(s|secs?|seconds?)$/, factor: 1 },
  { pattern: /^(:|m|mins?|minutes?)$/, factor: 60, subunit: 's' },
];
const LENGTH_UNITS: readonly InputUnit[] = [
  { pattern: /^cm$/, factor: 0.01 },
  { pattern: /^(m|meters?|metres?)$/, factor: 1, subunit: 'cm' },
  { pattern: /^km$/, factor: 1000 },
  { pattern: /^(["”]|['’′]{2}|in|inch|inches)$/, factor: METERS_PER_INCH },
  { pattern: /^(['’′]|ft|foot|feet)$/, factor: INCHES_PER_FOOT * METERS_PER_INCH, subunit: 'in' },
  { pattern: /^(yds?|yards?)$/, factor: METERS_PER_YARD },
];

const MAX_INPUT_LENGTH = 40;
/** A number and its unit, and then perhaps a second number with or without one. */
const QUANTITY = /^([\d.,]+) ?([a-z]+|[:'’′"”]+)(?: ?([\d.,]+) ?([a-z]+|['’′"”]+)?)?$/;
const NOT_A_NUMBER = { problem: 'must be a number' };

function readTerm(text: string, factor: number | undefined): TypedNumber {
  if (factor === undefined) return { problem: 'has a unit that does not fit this test' };
  const number = readNumber(text);
  return 'value' in number ? { value: number.value * factor } : number;
}

/** Returns `input` in stored units, unrounded. */
function readQuantity(test: FitnessTest, input: string, unit: Unit): TypedNumber {
  if (input.length > MAX_INPUT_LENGTH) return NOT_A_NUMBER;
  const text = input.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  const match = test.measure === 'count' ? null : QUANTITY.exec(text);
  if (!match) return readTerm(text, getDisplayUnit(test, unit).factor);

  const [, firstNumber = '', firstSymbol, secondNumber, secondSymbol] = match;
  const findUnit = (symbol = ''): InputUnit | undefined =>
    (test.measure === 'time' ? TIME_UNITS : LENGTH_UNITS).find(({ pattern }) => pattern.test(symbol));
  const firstUnit = findUnit(firstSymbol);
  if (/[.,]\d*[1-9]/.test(firstNumber)) {
    // "4.7 ft" may mean 4 ft 7 in, and "1.30 min" 1 min 30 s.
    if (firstUnit?.subunit === 'in') return { problem: 'needs whole feet, and the rest in inches' };
    if (firstUnit?.subunit === 's') return { problem: 'needs whole minutes, and the rest in seconds' };
  }
  const first = readTerm(firstNumber, firstUnit?.factor);
  if (!secondNumber || 'problem' in first) return first;
  const second = readTerm(secondNumber, findUnit(secondSymbol ?? firstUnit?.subunit)?.factor);
  return 'value' in second ? { value: first.value + second.value } : second;
}

/** A count may be 0. A time or a distance of 0 is a slip, and would be a best that nothing beats. */
export function getValueRange({ range, measure }: FitnessTest): readonly [min: number, max: number] {
  if (range) return range;
  if (measure === 'count') return [0, MAX_TEST_VALUE];
  return [measure === 'time' ? 0.1 : 0.01, MAX_TEST_VALUE];
}

/** The rules for a stored value of `test`. Its messages use the family's `unit`. */
function createValueSchema(test: FitnessTest, unit: Unit, label: string): z.ZodNumber {
  const [min, max] = getValueRange(test).map((limit) => toStoredValue(test, toDisplayValue(test, limit, unit), unit));
  const formatLimit = (limit = 0): string => formatTestValue(test, limit, unit);
  const schema = z
    .number()
    .min(min ?? 0, `${label} must be at least ${formatLimit(min)}.`)
    .max(Math.min(max ?? Infinity, MAX_TEST_VALUE), `${label} can be up to ${formatLimit(max)}.`);
  return test.measure === 'count' ? schema.int(`${label} must be a whole number.`) : schema;
}

/** Parses what a person typed, such as "4,2", "1:24.5" or 4'7", into a stored value. A bare number is in display units. */
export function parseTestValue(
  test: FitnessTest,
  input: string,
  unit: Unit,
  label = 'Result',
): z.ZodSafeParseResult<number> {
  const convertInput = (text: string, context: z.RefinementCtx): number => {
    const quantity = text.trim() === '' ? { problem: 'is required' } : readQuantity(test, text, unit);
    if ('problem' in quantity) {
      context.addIssue(`${label} ${quantity.problem}.`);
      return z.NEVER;
    }
    if (test.measure === 'count') return quantity.value;
    return toStoredValue(test, quantity.value / getDisplayUnit(test, unit).factor, unit);
  };
  return z
    .string()
    .transform(convertInput)
    .pipe(createValueSchema(test, unit, label))
    .safeParse(input);
}

/** Returns the unit of each text box. A number pad has no ' or :, so feet and minutes get a box of their own. */
export function getInputSymbols(test: FitnessTest, unit: Unit): string[] {
  const { symbol } = getDisplayUnit(test, unit);
  if (symbol === 'in') return ['ft', symbol];
  return test.measure === 'time' && getValueRange(test)[1] >= 60 ? ['min', symbol] : [symbol];
}

/** Returns the text of each box for a stored value. */
export function toInputTexts(test: FitnessTest, storedValue: number, unit: Unit): string[] {
  const value = toDisplayValue(test, storedValue, unit);
  if (getInputSymbols(test, unit).length === 1) return [String(value)];
  if (test.measure === 'length') return ['', String(value)];
  const [larger, smaller] = splitUnits(value, test.measure === 'time' ? 60 : INCHES_PER_FOOT);
  return [larger === 0 ? '' : String(larger), String(smaller)];
}

/** Joins the text of the boxes into one input for `parseTestValue`. */
export function joinInputTexts(test: FitnessTest, texts: readonly string[], unit: Unit): string {
  const symbols = getInputSymbols(test, unit);
  const addSymbol = (text: string, index: number): string =>
    symbols.length > 1 && /^[\d.,]+$/.test(text) ? `${text} ${symbols[index]}` : text;
  return texts
    .map((text, index) => addSymbol(text.normalize('NFKC').trim(), index))
    .join(' ')
    .trim();
}
