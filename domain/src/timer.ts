import { z } from 'zod';

/** A stopwatch made of timestamps, so that it can be stored and keeps time while the app is suspended or not running. */
export const timerSchema = z.object({
  /** Epoch milliseconds of the latest start, or `null` while paused. */
  startedAt: z.number().nullable(),
  /** The time that had elapsed before `startedAt`. */
  elapsedMs: z.number(),
});
export type Timer = z.infer<typeof timerSchema>;

export const IDLE_TIMER: Timer = { startedAt: null, elapsedMs: 0 };

export function isTimerRunning(timer: Timer): boolean {
  return timer.startedAt !== null;
}

/** A clock that was set back to before `startedAt` adds no time, and removes none. */
export function getElapsedMs({ startedAt, elapsedMs }: Timer, now: number): number {
  return elapsedMs + Math.max(0, now - (startedAt ?? now));
}

export function startTimer(timer: Timer, now: number): Timer {
  return isTimerRunning(timer) ? timer : { ...timer, startedAt: now };
}

export function pauseTimer(timer: Timer, now: number): Timer {
  return { startedAt: null, elapsedMs: getElapsedMs(timer, now) };
}

/** Formats a whole number of `seconds` as "1:24". */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
