import { record } from '@cleatbook/test/support/records';
import { createTrainingArgs } from '@cleatbook/test/support/training';
import { expect, test } from 'vitest';
import { planHomeSession } from './home-session';
import {
  adjustTime,
  createRun,
  getRemainingMs,
  getRunWorkout,
  goToStep,
  pauseRun,
  resumeRun,
  startPractice,
} from './run';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

const [recordSet, athlete, day] = createTrainingArgs([record('goal', { skillId: 'turns' })]);
/** A ten-minute session whose two-minute warm-up started at time 0. */
const run = createRun(recordSet, athlete, {
  steps: planHomeSession(recordSet, athlete, day),
  workoutId: 'workout',
  day,
  now: 0,
});

test('a stop just short of a minute saves nothing', () => {
  expect(getRunWorkout(run, 'stopped', 59 * SECOND)).toBeUndefined();
});

test('a stop after a minute saves that minute', () => {
  expect(getRunWorkout(run, 'stopped', MINUTE)).toMatchObject({ date: day, durationMin: 1 });
});

test('skipping every step saves nothing', () => {
  expect(getRunWorkout(goToStep(run, 3, 5 * SECOND), 'finished', 6 * SECOND)).toBeUndefined();
});

test('a pause is not part of the workout', () => {
  const resumed = resumeRun(pauseRun(run, 30 * SECOND), 20 * MINUTE);
  expect(getRunWorkout(resumed, 'stopped', 20.5 * MINUTE)?.durationMin).toBe(1);
});

test('time past the end of a drill is not part of the workout', () => {
  expect(getRunWorkout(run, 'stopped', 90 * MINUTE)?.durationMin).toBe(2);
});

test('setting up is not part of the workout', () => {
  expect(getRunWorkout(goToStep(run, 1, 80 * SECOND), 'stopped', 99 * SECOND)?.durationMin).toBe(1);
});

test('a repeated drill counts both turns', () => {
  const repeated = startPractice(goToStep(goToStep(run, 1, 2 * MINUTE), 0, 2 * MINUTE), 2 * MINUTE);
  expect(getRunWorkout(repeated, 'stopped', 4 * MINUTE)?.durationMin).toBe(4);
});

test.each([
  [10, []],
  [30, ['turns']],
])('%i seconds of a drill credit the skills %j', (seconds, expected) => {
  const inDrill = startPractice(goToStep(run, 1, 2 * MINUTE), 2 * MINUTE);
  expect(getRunWorkout(inDrill, 'stopped', 2 * MINUTE + seconds * SECOND)?.skillIds).toEqual(expected);
});

test('taking time off never rewrites the time already practiced', () => {
  expect(adjustTime(run, -15 * SECOND, 110 * SECOND).phaseMs).toBe(110 * SECOND);
});

test('time added after a long lock is all still to run', () => {
  const now = 30 * MINUTE;
  expect(getRemainingMs(adjustTime(pauseRun(run, now), 15 * SECOND, now), now)).toBe(15 * SECOND);
});
