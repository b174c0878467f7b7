import { z } from 'zod';
import type { Day } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, FieldsInput } from '../records/registry';
import { getElapsedMs, IDLE_TIMER, isTimerRunning, pauseTimer, startTimer, timerSchema } from '../timer';
import { getDrillLevel } from './drill-settings';
import type { SessionStep } from './home-session';
import { isWarmUp } from './library';

/** The time to read the next drill and set out its cones. It is not part of the workout. */
const SETUP_MS = 20_000;
const MAX_STEP_MS = 9 * 60_000 + 45_000;
/** A drill that ran for less was skipped, and earns its skill no credit. */
const MIN_PRACTICE_MS = 30_000;
const MIN_STOPPED_RUN_MS = 60_000;

const runStepSchema = z.object({
  kind: z.enum(['drill', 'test']),
  /** The id of the drill or test. */
  id: z.string(),
  name: z.string(),
  cue: z.string(),
  skillId: z.string().optional(),
  level: z.number().optional(),
  durationMs: z.number(),
  /** The time of this step's earlier turns. The current turn is in the run's timer. */
  practicedMs: z.number(),
});
export type RunStep = z.infer<typeof runStepSchema>;

/** A session or a single drill in progress. It is a snapshot, so records that arrive later do not change it. */
export const trainingRunSchema = z.object({
  /** Chosen at the start, so that a run never saves two workouts. */
  workoutId: z.string(),
  athleteId: z.string(),
  day: z.string(),
  steps: z.array(runStepSchema).min(1),
  index: z.number(),
  phase: z.enum(['setup', 'practice']),
  /** The length of the current phase, with the athlete's adjustments. */
  phaseMs: z.number(),
  timer: timerSchema,
  /** Epoch milliseconds of the last change. */
  updatedAt: z.number(),
});
export type TrainingRun = z.infer<typeof trainingRunSchema>;

export function getCurrentStep(run: TrainingRun): RunStep {
  return run.steps[run.index] as RunStep;
}

export function isLastStep(run: TrainingRun): boolean {
  return run.index === run.steps.length - 1;
}

export function getRemainingMs(run: TrainingRun, now: number): number {
  return Math.max(0, run.phaseMs - getElapsedMs(run.timer, now));
}

export function isPracticed(step: RunStep): boolean {
  return step.practicedMs >= MIN_PRACTICE_MS;
}

function updateCurrentStep(run: TrainingRun, changes: Partial<RunStep>): TrainingRun {
  return { ...run, steps: run.steps.map((step, index) => (index === run.index ? { ...step, ...changes } : step)) };
}

/** Moves the time on the clock into the current step, and resets the clock. Time past the step's end does not count. */
export function commitElapsedTime(run: TrainingRun, now: number): TrainingRun {
  const elapsedMs = run.phase === 'practice' ? run.phaseMs - getRemainingMs(run, now) : 0;
  return { ...updateCurrentStep(run, { practicedMs: getCurrentStep(run).practicedMs + elapsedMs }), timer: IDLE_TIMER };
}

/** Ends the setup phase, and starts the drill's countdown. */
export function startPractice(run: TrainingRun, now: number): TrainingRun {
  return { ...run, phase: 'practice', phaseMs: getCurrentStep(run).durationMs, timer: startTimer(IDLE_TIMER, now) };
}

/** A drill begins with its setup countdown. A test waits to be started. */
export function goToStep(run: TrainingRun, index: number, now: number): TrainingRun {
  const step = run.steps[index];
  if (!step) return run;
  const next = { ...commitElapsedTime(run, now), index };
  if (step.kind === 'test') return { ...next, phase: 'practice', phaseMs: step.durationMs };
  return { ...next, phase: 'setup', phaseMs: SETUP_MS, timer: startTimer(IDLE_TIMER, now) };
}

export function pauseRun(run: TrainingRun, now: number): TrainingRun {
  const timer = pauseTimer(run.timer, now);
  return { ...run, timer: { ...timer, elapsedMs: Math.min(timer.elapsedMs, run.phaseMs) } };
}

export function resumeRun(run: TrainingRun, now: number): TrainingRun {
  return { ...run, timer: startTimer(run.timer, now) };
}

export function isRunPaused(run: TrainingRun): boolean {
  return !isTimerRunning(run.timer);
}

/** Lengthens or shortens the current phase, to no less than what has elapsed. */
export function adjustTime(run: TrainingRun, deltaMs: number, now: number): TrainingRun {
  return { ...run, phaseMs: Math.min(MAX_STEP_MS, run.phaseMs + Math.max(deltaMs, -getRemainingMs(run, now))) };
}

interface RunOptions {
  steps: readonly SessionStep[];
  workoutId: string;
  day: Day;
  now: number;
}

/** A warm-up starts at once. Any other first drill has its setup phase. */
export function createRun(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, options: RunOptions): TrainingRun {
  const { workoutId, day, now } = options;
  const steps = options.steps.map((step): RunStep => {
    const timing = { kind: step.kind, durationMs: 1000 * step.durationSec, practicedMs: 0 };
    if (step.kind === 'test')
      return { ...timing, id: step.test.id, name: step.test.name, cue: step.test.instructions ?? step.test.summary };
    const { id, name, cue, skillIds, levels } = step.drill;
    const level = levels && getDrillLevel(recordSet, athlete, step.drill, day);
    return { ...timing, id, name, cue, skillId: step.focus?.skillId ?? skillIds[0], level };
  });
  const run = goToStep(
    {
      workoutId,
      athleteId: athlete.id,
      day,
      steps,
      index: 0,
      phase: 'setup',
      phaseMs: 0,
      timer: IDLE_TIMER,
      updatedAt: now,
    },
    0,
    now,
  );
  return isWarmUp(getCurrentStep(run)) ? startPractice(run, now) : run;
}

/** Returns the workout of a run that ends at `now`. There is none for a stop within a minute, or for zero minutes. */
export function getRunWorkout(
  run: TrainingRun,
  ending: 'finished' | 'stopped',
  now: number,
): (FieldsInput<'workout'> & { durationMin: number }) | undefined {
  const { steps } = commitElapsedTime(run, now);
  const totalMs = steps.reduce((total, step) => total + step.practicedMs, 0);
  const durationMin = Math.round(totalMs / 60_000);
  if (durationMin === 0 || (ending === 'stopped' && totalMs < MIN_STOPPED_RUN_MS)) return undefined;
  const drills = steps.filter((step) => step.kind === 'drill' && isPracticed(step));
  const isSingleDrill = steps.length === 1;
  return {
    athleteId: run.athleteId,
    title: isSingleDrill ? getCurrentStep(run).name : 'Home session',
    date: run.day,
    durationMin,
    notes: isSingleDrill ? null : drills.map(({ name }) => name).join('\n'),
    drillIds: drills.map(({ id }) => id),
    skillIds: [...new Set(drills.flatMap(({ skillId }) => skillId ?? []))],
    isSingleDrill,
  };
}
