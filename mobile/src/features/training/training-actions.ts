import { type Day, toDay } from '@cleatbook/domain/days';
import type { ActiveRecord, Fields } from '@cleatbook/domain/records/registry';
import type { Drill } from '@cleatbook/domain/training/drill';
import { getDrillSettingId } from '@cleatbook/domain/training/drill-settings';
import { getSwapChanges, planHomeSession, type SessionStep } from '@cleatbook/domain/training/home-session';
import {
  commitElapsedTime,
  createRun,
  getRunWorkout,
  type RunStep,
  type TrainingRun,
} from '@cleatbook/domain/training/run';
import type { Device } from '@/services/device';
import type { Session } from '@/store/session';
import { TRAINING_RUNS } from '@/store/settings/training';
import { getSteadyTime } from '@/store/steady-clock';

type Athlete = ActiveRecord<'athlete'>;

export const SINGLE_DRILL_MINUTES = 2;
/** A run from an earlier day is abandoned once it has been left for this long. */
const ABANDONED_RUN_MS = 60 * 60_000;

export function findRun(runs: readonly TrainingRun[], athleteId: string): TrainingRun | undefined {
  return runs.find((run) => run.athleteId === athleteId);
}

function storeRun({ settings }: Session, athleteId: string, run: TrainingRun | undefined): void {
  settings.update(TRAINING_RUNS, (runs) => runs.filter((other) => other.athleteId !== athleteId).concat(run ?? []));
}

export function updateRun(
  session: Session,
  athleteId: string,
  now: number,
  getNextRun: (run: TrainingRun, now: number) => TrainingRun,
): void {
  const run = findRun(session.settings.get(TRAINING_RUNS), athleteId);
  if (run) storeRun(session, athleteId, { ...getNextRun(run, now), updatedAt: now });
}

export interface RunOutcome {
  steps: readonly RunStep[];
  /** Absent if the run was too short to save. */
  durationMin: number | undefined;
}

/** Removes the athlete's run, if there is one, and saves its workout. */
export function endRun(
  session: Session,
  athleteId: string,
  ending: 'finished' | 'stopped',
  now: number,
): RunOutcome | undefined {
  const run = findRun(session.settings.get(TRAINING_RUNS), athleteId);
  if (!run) return undefined;
  const { recordSet } = session.recordStore;
  const workout = recordSet.get('athlete', athleteId) && getRunWorkout(run, ending, now);
  if (workout && !recordSet.stored('workout', run.workoutId)) session.records.save('workout', run.workoutId, workout);
  storeRun(session, athleteId, undefined);
  return { steps: commitElapsedTime(run, now).steps, durationMin: workout?.durationMin };
}

/**
 * Starts `drill` by itself, as practice of `skillId` or else its main skill. Without a drill, starts the day's session.
 * If the same is already in progress, it continues. Any other run of the athlete is stopped first.
 */
export function startRun(session: Session, device: Device, athlete: Athlete, drill?: Drill, skillId?: string): void {
  const [firstStep, secondStep] = findRun(session.settings.get(TRAINING_RUNS), athlete.id)?.steps ?? [];
  const isInProgress = secondStep ? !drill : !!drill && firstStep?.id === drill.id;
  if (isInProgress) return;
  const now = getSteadyTime(session, device);
  const day = toDay(device.now());
  const { recordSet } = session.recordStore;
  const focus = skillId ? { source: 'basics' as const, skillId } : undefined;
  const steps: SessionStep[] = drill
    ? [{ kind: 'drill', id: drill.id, drill, focus, durationSec: 60 * SINGLE_DRILL_MINUTES }]
    : planHomeSession(recordSet, athlete, day);
  endRun(session, athlete.id, 'stopped', now);
  storeRun(session, athlete.id, createRun(recordSet, athlete, { steps, workoutId: device.newId(), day, now }));
}

/** Saves the runs that were left unfinished on an earlier day, at launch and on each return to the foreground. */
export function startTrainingWorker(session: Session, device: Device): void {
  const endAbandonedRuns = (): void => {
    const now = getSteadyTime(session, device);
    const today = toDay(device.now());
    for (const { athleteId, day, updatedAt } of session.settings.get(TRAINING_RUNS)) {
      if (day !== today && now - updatedAt > ABANDONED_RUN_MS) endRun(session, athleteId, 'stopped', now);
    }
  };
  endAbandonedRuns();
  session.onClose(device.onForeground(endAbandonedRuns));
}

export function saveDrillSetting(
  { records, recordStore }: Session,
  athleteId: string,
  drillId: string,
  changes: Pick<Fields<'drillSetting'>, 'level' | 'videoId'>,
): void {
  const id = getDrillSettingId(recordStore.recordSet, athleteId, drillId);
  records.save('drillSetting', id, changes, { defaults: { athleteId, drillId } });
}

/** Remembers the level for the athlete, and applies it to a run in progress. */
export function setDrillLevel(session: Session, athleteId: string, drillId: string, level: number): void {
  saveDrillSetting(session, athleteId, drillId, { level });
  const run = findRun(session.settings.get(TRAINING_RUNS), athleteId);
  if (!run) return;
  storeRun(session, athleteId, {
    ...run,
    steps: run.steps.map((step) => (step.id === drillId ? { ...step, level } : step)),
  });
}

export function saveHomePlan({ records }: Session, athleteId: string, changes: Partial<Fields<'homePlan'>>): void {
  records.save('homePlan', athleteId, changes, { defaults: { athleteId } });
}

export function swapStep(
  session: Session,
  athlete: Athlete,
  day: Day,
  swap: { stepId: string; drillId: string },
): void {
  saveHomePlan(session, athlete.id, getSwapChanges(session.recordStore.recordSet, athlete, day, swap));
}
