import { expect, test } from 'vitest';
import { canUseDotMatrix } from './typography';

test.each(['Sam', 'Zoë’s game', 'Łukasz', '2026–27', 'St. Mary'])('Doto shows "%s"', (text) => {
  expect(canUseDotMatrix(text)).toBe(true);
});

test.each(['Саша', '美咲', 'Nguyễn', '3.5', '5:00 PM', 'video.example'])('"%s" needs the fallback font', (text) => {
  expect(canUseDotMatrix(text)).toBe(false);
});
