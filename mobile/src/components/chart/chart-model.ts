import { type Day, daysBetween } from '@cleatbook/domain/days';

export interface ChartPoint {
  day: Day;
  value: number;
}

export type Extent = readonly [min: number, max: number];

export interface Position {
  x: number;
  y: number;
}

export function getExtent(values: readonly number[]): Extent {
  return [Math.min(...values), Math.max(...values)];
}

/** Returns a linear map from `domain` to `range`. A domain of one value maps to the middle. */
export function createScale([min, max]: Extent, [start, end]: Extent): (value: number) => number {
  return (value) => start + (end - start) * (max === min ? 0.5 : (value - min) / (max - min));
}

export function createTimeScale(firstDay: Day, lastDay: Day, range: Extent): (day: Day) => number {
  const scale = createScale([0, daysBetween(firstDay, lastDay)], range);
  return (day) => scale(daysBetween(firstDay, day));
}

function formatPosition({ x, y }: Position): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function getLinePath(positions: readonly Position[]): string {
  return positions.map((position, index) => `${index === 0 ? 'M' : 'L'}${formatPosition(position)}`).join('');
}

/** Returns segments of almost no length, which a round line cap draws as dots. */
export function getDotsPath(positions: readonly Position[]): string {
  return positions.map((position) => `M${formatPosition(position)}h0.01`).join('');
}

export interface Box extends Position {
  width: number;
  height: number;
}

const SAMPLE_STEP = 4;

/** Returns points along the line through `positions`, close enough together to test a label against. */
export function sampleLine(positions: readonly Position[]): Position[] {
  return positions.flatMap((end, index) => {
    const start = positions[index - 1] ?? end;
    const count = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / SAMPLE_STEP));
    return Array.from({ length: count }, (_, step) => ({
      x: end.x - ((end.x - start.x) * step) / count,
      y: end.y - ((end.y - start.y) * step) / count,
    }));
  });
}

/** Returns the first of the `candidates` that cover the fewest `obstacles`. */
export function pickLabelBox(candidates: readonly [Box, ...Box[]], obstacles: readonly Position[]): Box {
  const overlapCounts = candidates.map(
    ({ x, y, width, height }) =>
      obstacles.filter((point) => point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height).length,
  );
  return candidates[overlapCounts.indexOf(Math.min(...overlapCounts))] ?? candidates[0];
}

/** Returns at most `maxCount` evenly spaced items, with the first and the last. */
export function downsample<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)] as Item);
}
