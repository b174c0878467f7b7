import { MAX_DRILL_LEVEL, MIN_DRILL_LEVEL } from '@cleatbook/domain/training/drill';
import { getCurrentStep, isLastStep, isPracticed, isRunPaused, type TrainingRun } from '@cleatbook/domain/training/run';
import { useIsFocused } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Key, KeySpacer } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import type { LightState } from '@/components/scoreboard/lights';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { StepKey } from '@/components/scoreboard/step-key';
import { open } from '@/features/app/navigation';
import { useKeepAwake } from '@/services/use-keep-awake';
import { RunDisplay } from './run-display';
import type { RunOutcome } from './training-actions';
import { type RunControls, useRunControls } from './use-run-controls';

const TIME_STEP_SEC = 15;

function getLights({ steps, index: currentIndex }: TrainingRun): LightState[] {
  return steps.map((step, index) => {
    if (index === currentIndex) return 'current';
    return isPracticed(step) ? 'done' : 'off';
  });
}

function getMainKey(run: TrainingRun, controls: RunControls): ComponentProps<typeof LargeKey> {
  if (getCurrentStep(run).kind === 'test') return { title: 'Start test', onPress: controls.openTest };
  if (run.phase === 'setup') return { title: 'Go', onPress: controls.startDrill };
  if (!isRunPaused(run)) return { title: 'Pause', finish: 'metal', onPress: controls.pause };
  if (run.timer.elapsedMs < run.phaseMs) return { title: 'Resume', onPress: controls.resume };
  return { title: isLastStep(run) ? 'Finish' : 'Next', onPress: controls.goToNext };
}

interface Props {
  run: TrainingRun;
  onEnd(outcome: RunOutcome | undefined): void;
}

export function RunBoard({ run, onEnd }: Props): ReactNode {
  const controls = useRunControls(run, onEnd);
  useKeepAwake(useIsFocused());
  const { kind, id, level } = getCurrentStep(run);
  const mainKey = getMainKey(run, controls);

  const pressMainKey = (): void => {
    // The key takes a new meaning with each press.
    blockDoubleTap();
    mainKey.onPress();
  };
  const openDrill = (): void => {
    controls.pause();
    open('/drill', { athleteId: run.athleteId, id, from: 'run' });
  };
  const levelKeys = level !== undefined && (
    <>
      <Key
        shape="square"
        title="Harder"
        disabled={level >= MAX_DRILL_LEVEL}
        onPress={() => controls.setLevel(level + 1)}
      />
      <Key
        shape="square"
        title="Easier"
        disabled={level <= MIN_DRILL_LEVEL}
        onPress={() => controls.setLevel(level - 1)}
      />
    </>
  );
  const timeKeys = (
    <>
      <Key
        shape="square"
        title="+15"
        accessibilityLabel="15 seconds more"
        onPress={() => controls.addSeconds(TIME_STEP_SEC)}
      />
      <Key
        shape="square"
        title="−15"
        accessibilityLabel="15 seconds less"
        onPress={() => controls.addSeconds(-TIME_STEP_SEC)}
      />
    </>
  );
  return (
    <Scoreboard
      header={
        <>
          <Key icon={X} accessibilityLabel="Stop" onPress={() => void controls.stop()} />
          {run.steps.length > 1 && (
            <StepKey
              lights={getLights(run)}
              previous={{
                accessibilityLabel: 'Previous drill',
                disabled: run.index === 0,
                onPress: controls.goToPrevious,
              }}
              next={{
                accessibilityLabel: isLastStep(run) ? 'Finish session' : 'Next drill',
                onPress: controls.goToNext,
              }}
            />
          )}
          {kind === 'drill' ? (
            <Key icon={Info} accessibilityLabel="About this drill" onPress={openDrill} />
          ) : (
            <KeySpacer />
          )}
        </>
      }
      controls={
        <ControlRow
          left={levelKeys}
          right={kind === 'drill' ? timeKeys : <Key shape="square" title="Skip" onPress={controls.goToNext} />}
        >
          <LargeKey {...mainKey} onPress={pressMainKey} />
        </ControlRow>
      }
    >
      <RunDisplay run={run} />
    </Scoreboard>
  );
}
