import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { Unit } from '@cleatbook/domain/fitness/distance';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getValueRange } from '@cleatbook/domain/fitness-tests/input';
import { pickBestValue } from '@cleatbook/domain/fitness-tests/results';
import { toDisplayValue, toStoredValue } from '@cleatbook/domain/fitness-tests/units';
import { getElapsedMs, IDLE_TIMER, startTimer } from '@cleatbook/domain/timer';
import type { TestEntry } from '@/store/settings/fitness-tests';

/** The time to put the phone down before a countdown begins. */
export const LEAD_IN_SEC = 3;

/** `ready` waits for a timer to start, and `entering` for the number. */
export type EntryPhase = 'ready' | 'running' | 'entering';

export function getEntryPhase(test: FitnessTest, { timer, value, isTimeUp }: TestEntry): EntryPhase {
  if (timer) return 'running';
  const isTimed = test.measure === 'time' || !!test.countdownSec;
  return isTimed && value === undefined && !isTimeUp ? 'ready' : 'entering';
}

export function isEntryEmpty({ timer, value, isTimeUp }: TestEntry): boolean {
  return !timer && value === undefined && !isTimeUp;
}

/** An entry lasts until the end of the next day. */
export function listCurrentEntries(entries: readonly TestEntry[], today: Day): TestEntry[] {
  return entries.filter(({ day }) => day >= shiftDay(today, -1));
}

export function clearEntry({ athleteId, testId, day, isInRound }: TestEntry): TestEntry {
  return { athleteId, testId, day, isInRound };
}

export function startEntryTimer(entry: TestEntry, now: number): TestEntry {
  return { ...entry, timer: startTimer(IDLE_TIMER, now) };
}

export function finishCountdown(entry: TestEntry): TestEntry {
  return { ...entry, timer: undefined, isTimeUp: true };
}

/** The entry takes the best of its tries. An impossible time is a false start, and is dropped. */
export function stopStopwatch(test: FitnessTest, entry: TestEntry, now: number): TestEntry {
  const seconds = Math.floor(getElapsedMs(entry.timer ?? IDLE_TIMER, now) / 100) / 10;
  const [min, max] = getValueRange(test);
  if (seconds < min || seconds > max) return { ...entry, timer: undefined };
  const earlierTries = entry.tries ?? (entry.value === undefined ? [] : [entry.value]);
  const tries = [...earlierTries, seconds];
  return { ...entry, timer: undefined, tries, value: pickBestValue(test, tries) };
}

/** Adds `step` display units. An empty count starts from 0, and any other empty entry from `lastValue`. */
export function stepEntry(
  test: FitnessTest,
  entry: TestEntry,
  { step, unit, lastValue }: { step: number; unit: Unit; lastValue: number | undefined },
): TestEntry {
  const startValue = entry.value ?? (test.measure === 'count' ? 0 : (lastValue ?? 0));
  const [min, max] = getValueRange(test);
  const displayValue = Math.min(
    Math.max(toDisplayValue(test, startValue, unit) + step, toDisplayValue(test, min, unit)),
    toDisplayValue(test, max, unit),
  );
  return { ...entry, tries: undefined, value: toStoredValue(test, displayValue, unit) };
}
