import { expect, test } from 'vitest';
import { createScale, createTimeScale, downsample, pickLabelBox, sampleLine } from './chart-model';

test('equal values are drawn in the middle', () => {
  expect(createScale([3, 3], [100, 0])(3)).toBe(50);
});

test('days are spaced by the time between them', () => {
  const getX = createTimeScale('2027-01-01', '2027-01-11', [0, 100]);
  expect(['2027-01-01', '2027-01-02', '2027-01-11'].map(getX)).toEqual([0, 10, 100]);
});

test('a label moves away from a line that crosses its first position', () => {
  const below = { x: 40, y: 50, width: 20, height: 20 };
  const above = { ...below, y: 10 };
  const line = sampleLine([
    { x: 0, y: 60 },
    { x: 100, y: 60 },
  ]);
  expect(pickLabelBox([below, above], line)).toBe(above);
});

test('downsampling keeps both ends', () => {
  expect(downsample([1, 2, 3, 4, 5, 6, 7], 3)).toEqual([1, 4, 7]);
});
