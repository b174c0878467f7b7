import { expect, test } from 'vitest';
import { formatClock, getElapsedMs, IDLE_TIMER, pauseTimer, startTimer } from './timer';

test('a running timer counts from its timestamp', () => {
  expect(getElapsedMs(startTimer(IDLE_TIMER, 1000), 61_000)).toBe(60_000);
});

test('a pause is not counted', () => {
  const paused = pauseTimer(startTimer(IDLE_TIMER, 1000), 4000);
  expect(getElapsedMs(startTimer(paused, 90_000), 92_000)).toBe(5000);
});

test('starting a running timer does not restart it', () => {
  expect(getElapsedMs(startTimer(startTimer(IDLE_TIMER, 1000), 3000), 4000)).toBe(3000);
});

test('a clock that is set back removes no time', () => {
  expect(getElapsedMs({ startedAt: 50_000, elapsedMs: 3000 }, 10_000)).toBe(3000);
});

test.each([
  [0, '0:00'],
  [84, '1:24'],
  [600, '10:00'],
])('%i seconds read %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});
