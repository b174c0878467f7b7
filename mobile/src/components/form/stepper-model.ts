export interface StepperRange {
  min: number;
  max: number;
  /** True if the number may be unknown: a step below `min` then empties it. */
  isOptional?: boolean;
}

/** Returns `value` moved by `delta` within `range`. A `value` that is not a number counts as zero. */
export function stepValue(value: unknown, delta: number, { min, max, isOptional }: StepperRange): number | null {
  if (isOptional && value === min && delta < 0) return null;
  const start = typeof value === 'number' ? Math.round(value) : 0;
  return Math.min(max, Math.max(min, start + delta));
}
