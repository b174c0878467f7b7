import {
  adjustTime,
  getCurrentStep,
  getRunWorkout,
  goToStep,
  isLastStep,
  isRunPaused,
  pauseRun,
  resumeRun,
  startPractice,
  type TrainingRun,
} from '@cleatbook/domain/training/run';
import { pluralize } from '@cleatbook/domain/words';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { ask } from '@/components/overlay/dialog';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useTimerAlarm } from '@/features/app/use-timer';
import type { Beep } from '@/services/beeper';
import { useServices } from '@/services/context';
import { getSteadyTime } from '@/store/steady-clock';
import { endRun, type RunOutcome, setDrillLevel, updateRun } from './training-actions';

export interface RunControls {
  pause(): void;
  resume(): void;
  /** Ends the setup phase. */
  startDrill(): void;
  openTest(): void;
  goToPrevious(): void;
  /** Finishes the run after its last step. */
  goToNext(): void;
  addSeconds(seconds: number): void;
  setLevel(level: number): void;
  /** Asks first if there is a workout to save. */
  stop(): Promise<void>;
}

/** Returns the commands of a run, and advances it when its clock runs out. */
export function useRunControls(run: TrainingRun, onEnd: (outcome: RunOutcome | undefined) => void): RunControls {
  const { device, beeper } = useServices();
  const session = useSession();
  const navigation = useNavigation();
  const { athleteId } = run;
  const step = getCurrentStep(run);

  const getTime = (): number => getSteadyTime(session, device);
  const changeRun = (getNextRun: (current: TrainingRun, now: number) => TrainingRun): void =>
    updateRun(session, athleteId, getTime(), getNextRun);
  const signalChange = (beep: Beep, announcement: string): void => {
    beeper.play(beep);
    triggerHaptic('success');
    AccessibilityInfo.announceForAccessibility(announcement);
  };
  const showSummary = (ending: 'finished' | 'stopped'): void => {
    blockDoubleTap();
    signalChange('end', 'Done');
    onEnd(endRun(session, athleteId, ending, getTime()));
  };
  const showStep = (index: number): void => {
    signalChange('end', `Next: ${run.steps[index]?.name}`);
    changeRun((current, now) => goToStep(current, index, now));
  };

  const controls: RunControls = {
    pause: () => changeRun(pauseRun),
    resume: () => changeRun(resumeRun),
    startDrill() {
      signalChange('start', 'Go');
      changeRun(startPractice);
    },
    openTest() {
      changeRun(resumeRun);
      open('/test', { athleteId, testId: step.id });
    },
    goToPrevious: () => showStep(run.index - 1),
    goToNext: () => (isLastStep(run) ? showSummary('finished') : showStep(run.index + 1)),
    addSeconds: (seconds) => changeRun((current, now) => adjustTime(current, 1000 * seconds, now)),
    setLevel: (level) => setDrillLevel(session, athleteId, step.id, level),
    async stop() {
      const workout = getRunWorkout(run, 'stopped', getTime());
      if (!workout) return goBack();
      controls.pause();
      const answer = await ask({ title: 'Stop here?', cancel: 'Keep going' }, [
        { value: 'save', title: `Save ${pluralize(workout.durationMin, 'minute')}`, kind: 'main' },
        { value: 'later', title: 'Finish later' },
      ]);
      if (answer === 'save') showSummary('stopped');
      else if (answer === 'later') goBack();
      else if (!isRunPaused(run)) controls.resume();
    },
  };

  useTimerAlarm(run.timer, step.kind === 'drill' ? run.phaseMs : undefined, ({ isLate }) => {
    if (isLate)
      changeRun((current, now) => pauseRun(current.phase === 'setup' ? startPractice(current, now) : current, now));
    else if (run.phase === 'setup') controls.startDrill();
    else controls.goToNext();
  });

  const handleReturnFromTest = useEffectEvent(() => {
    if (step.kind !== 'test' || run.timer.startedAt === null) return;
    const elapsedMs = getTime() - run.timer.startedAt;
    const openedAt = new Date(device.now() - elapsedMs).toISOString();
    const hasResult = session.recordStore.recordSet
      .listBy('testResult', 'testId', step.id)
      .some((result) => result.athleteId === athleteId && (result.createdAt ?? '') >= openedAt);
    if (hasResult) controls.goToNext();
    else controls.pause();
  });
  /** Leaving keeps a run that has something to save, and discards any other. */
  const handleLeave = useEffectEvent(() => {
    if (getRunWorkout(run, 'stopped', getTime())) controls.pause();
    else endRun(session, athleteId, 'stopped', getTime());
  });
  useEffect(() => {
    // The app may have been killed on the test's screen.
    handleReturnFromTest();
    const subscriptions = [
      navigation.addListener('focus', () => handleReturnFromTest()),
      navigation.addListener('beforeRemove', () => handleLeave()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);

  return controls;
}
