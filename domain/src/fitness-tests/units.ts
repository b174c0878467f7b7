import type { Unit } from '../fitness/distance';
import type { FitnessTest, TestMeasure } from './catalogue';

export interface DisplayUnit {
  /** "cm". A count has none. */
  symbol: string;
  /** "centimeters" */
  name: string;
  /** The stored value of one unit: a count, seconds or meters. */
  factor: number;
  maxDecimals: number;
  /** The small and the large step of the scoreboard's keys. */
  steps: readonly [number, number];
}

export const METERS_PER_INCH = 0.0254;
export const INCHES_PER_FOOT = 12;
export const METERS_PER_YARD = 0.9144;

const COUNT: DisplayUnit = { symbol: '', name: 'times', factor: 1, maxDecimals: 0, steps: [1, 10] };
const SECONDS: DisplayUnit = { symbol: 's', name: 'seconds', factor: 1, maxDecimals: 1, steps: [0.1, 1] };
const CENTIMETERS: DisplayUnit = { symbol: 'cm', name: 'centimeters', factor: 0.01, maxDecimals: 1, steps: [1, 10] };
const METERS: DisplayUnit = { symbol: 'm', name: 'meters', factor: 1, maxDecimals: 2, steps: [1, 10] };
const INCHES: DisplayUnit = { ...CENTIMETERS, symbol: 'in', name: 'inches', factor: METERS_PER_INCH };
const YARDS: DisplayUnit = { ...METERS, symbol: 'yd', name: 'yards', factor: METERS_PER_YARD };
const WHOLE_TENS = { maxDecimals: 0, steps: [10, 100] } as const;

const DISPLAY_UNITS: Record<TestMeasure, Record<Unit, DisplayUnit>> = {
  count: { km: COUNT, mi: COUNT },
  time: { km: SECONDS, mi: SECONDS },
  length: { km: CENTIMETERS, mi: INCHES },
  height: { km: { ...CENTIMETERS, steps: [0.5, 10] }, mi: { ...INCHES, steps: [0.5, 6] } },
  distance: { km: METERS, mi: YARDS },
  longDistance: { km: { ...METERS, ...WHOLE_TENS }, mi: { ...YARDS, ...WHOLE_TENS } },
};

/** `unit` is the family's, and selects metric or US units. */
export function getDisplayUnit({ measure }: FitnessTest, unit: Unit): DisplayUnit {
  return DISPLAY_UNITS[measure][unit === 'mi' ? 'mi' : 'km'];
}

function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function toDisplayValue(test: FitnessTest, storedValue: number, unit: Unit): number {
  const { factor, maxDecimals } = getDisplayUnit(test, unit);
  return roundTo(storedValue / factor, maxDecimals);
}

/** Rounds `displayValue` as it will be shown, so that two results that read the same are equal. */
export function toStoredValue(test: FitnessTest, displayValue: number, unit: Unit): number {
  const { factor, maxDecimals } = getDisplayUnit(test, unit);
  return roundTo(roundTo(displayValue, maxDecimals) * factor, 6);
}

interface ValueParts {
  /** "23", "3.8", "1:24.5" or 4'7". */
  number: string;
  /** "s". Empty where `number` needs none. */
  symbol: string;
  /** "touches" or "seconds" */
  unitName: string;
}

/** Splits `total` into a count of larger units of `size` and the rest, as for feet and inches. */
export function splitUnits(total: number, size: number): [number, number] {
  return [Math.floor(total / size), roundTo(total % size, 1)];
}

export function getValueParts(test: FitnessTest, storedValue: number, unit: Unit): ValueParts {
  const { symbol, name } = getDisplayUnit(test, unit);
  const value = toDisplayValue(test, storedValue, unit);
  if (test.measure === 'height' && unit === 'mi') {
    const [feet, inches] = splitUnits(value, INCHES_PER_FOOT);
    return { number: `${feet}'${inches}"`, symbol: '', unitName: 'feet and inches' };
  }
  if (test.measure === 'time') {
    const [minutes, seconds] = splitUnits(value, 60);
    if (minutes === 0) return { number: seconds.toFixed(1), symbol, unitName: name };
    return { number: `${minutes}:${seconds.toFixed(1).padStart(4, '0')}`, symbol: '', unitName: 'minutes' };
  }
  return { number: String(value), symbol, unitName: test.countNoun?.[value === 1 ? 0 : 1] ?? name };
}

/** "23", "3.8 s", "68 in" or 4'7". */
export function formatTestValue(test: FitnessTest, storedValue: number, unit: Unit): string {
  const { number, symbol } = getValueParts(test, storedValue, unit);
  return symbol ? `${number} ${symbol}` : number;
}

/** Returns the change between two stored values in display units. It equals the difference of the two as shown. */
export function getDisplayChange(test: FitnessTest, before: number, after: number, unit: Unit): number {
  return roundTo(toDisplayValue(test, after, unit) - toDisplayValue(test, before, unit), 2);
}
