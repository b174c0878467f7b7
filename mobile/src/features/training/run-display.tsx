import { shortName } from '@cleatbook/domain/athletes/roster';
import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory } from '@cleatbook/domain/fitness-tests/results';
import { getValueParts } from '@cleatbook/domain/fitness-tests/units';
import { formatClock } from '@cleatbook/domain/timer';
import { findDrill, isWarmUp } from '@cleatbook/domain/training/library';
import { getCurrentStep, isRunPaused, type TrainingRun } from '@cleatbook/domain/training/run';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Display, DisplayFill } from '@/components/scoreboard/display';
import { DisplayLine, DisplayText, joinDisplayParts } from '@/components/scoreboard/display-text';
import { RollingNumber } from '@/components/scoreboard/rolling-number';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useElapsedMs } from '@/features/app/use-timer';
import { diagramSize } from '@/theme/diagram';
import { displayType } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';
import { useWindowSize } from '@/theme/window-size';
import { DrillDiagram } from './drill-diagram';
import { getRunStepTitle } from './wording';

/** The height inside the safe area at which a diagram, a cue and the large clock fit without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 750;
const MAX_FULL_LAYOUT_CUE_LENGTH = 110;
const TICK_COUNT = 3;
const MAX_LARGE_DIGITS = 3;

/** The only part of the screen that renders each second. It also sounds the last three. */
function Countdown({ run, variant }: { run: TrainingRun; variant: 'number' | 'smallNumber' }): ReactNode {
  const { beeper } = useServices();
  const remainingSec = Math.max(0, Math.ceil((run.phaseMs - useElapsedMs(run.timer)) / 1000));
  const isTicking = !isRunPaused(run) && remainingSec > 0 && remainingSec <= TICK_COUNT;
  useEffect(() => {
    if (isTicking) beeper.play('tick');
  }, [beeper, isTicking, remainingSec]);

  if (run.phase === 'setup') {
    return (
      <View style={[styles.setup, { minHeight: displayType[variant].lineHeight }]}>
        <DisplayText variant="title">Get ready</DisplayText>
        <RollingNumber variant="smallNumber" value={remainingSec} accessibilityLabel={`Starts in ${remainingSec}`} />
      </View>
    );
  }
  const time = formatClock(remainingSec);
  return (
    <RollingNumber
      variant={variant}
      tone={isRunPaused(run) ? 'dim' : 'bright'}
      value={time}
      accessibilityLabel={`${time} left`}
    />
  );
}

function DrillContent({ run }: { run: TrainingRun }): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useWindowSize().height - top - bottom < MIN_FULL_LAYOUT_HEIGHT;
  const { id, cue, level = 0 } = getCurrentStep(run);
  const drill = findDrill(useRecordSet(), id);
  const levelText = drill?.levels?.[level - 1];
  const diagram = <View style={styles.diagram}>{drill && <DrillDiagram diagram={drill.diagram} />}</View>;
  const instructions = (
    <>
      {!!cue && <DisplayLine variant="sentence" tone="white" text={cue} />}
      {!!levelText && <DisplayLine text={levelText} />}
    </>
  );
  // Where the display may scroll, the clock and the words come first, so that they are always in view.
  if (isCompact || isShort || cue.length > MAX_FULL_LAYOUT_CUE_LENGTH) {
    return (
      <>
        <Countdown run={run} variant="smallNumber" />
        {instructions}
        {diagram}
      </>
    );
  }
  return (
    <>
      {diagram}
      {instructions}
      <Countdown run={run} variant="number" />
    </>
  );
}

function TestContent({ run }: { run: TrainingRun }): ReactNode {
  const recordSet = useRecordSet();
  const unit = useUnit();
  const { id, cue } = getCurrentStep(run);
  const test = findTest(recordSet, id);
  const best = test && getTestHistory(recordSet, run.athleteId, test).best;
  const bestParts = test && best && getValueParts(test, best.value, unit);
  return (
    <>
      <DisplayFill>
        {bestParts ? (
          <>
            <DisplayText centered variant="title">
              Your best
            </DisplayText>
            <RollingNumber
              value={bestParts.number}
              variant={bestParts.number.length > MAX_LARGE_DIGITS ? 'smallNumber' : 'number'}
            />
            <DisplayText centered tone="dim">
              {bestParts.unitName}
            </DisplayText>
          </>
        ) : (
          <DisplayText centered variant="heading">
            Set your first score
          </DisplayText>
        )}
      </DisplayFill>
      <DisplayLine variant="sentence" tone="white" text={cue} />
    </>
  );
}

function describeNextStep({ steps, index }: TrainingRun): string {
  const nextStep = steps[index + 1];
  if (nextStep) return joinDisplayParts('Next', getRunStepTitle(nextStep));
  return steps.length > 1 ? 'Last one' : '';
}

export function RunDisplay({ run }: { run: TrainingRun }): ReactNode {
  const recordSet = useRecordSet();
  const step = getCurrentStep(run);
  const isDrill = step.kind === 'drill';
  return (
    <Display contentKey={run.index}>
      <DisplayLine
        role="heading"
        variant="title"
        numberOfLines={3}
        text={step.name}
        value={run.steps.length > 1 ? `${run.index + 1}/${run.steps.length}` : undefined}
      />
      <DisplayLine
        tone="dim"
        numberOfLines={2}
        text={joinDisplayParts(
          shortName(recordSet, run.athleteId),
          recordSet.get('skill', step.skillId)?.name,
          isWarmUp(step) && 'Warm-up',
          !isDrill && 'Test',
        )}
        value={step.level === undefined ? undefined : `Level ${step.level}`}
      />
      {isDrill ? <DrillContent run={run} /> : <TestContent run={run} />}
      <DisplayLine
        tone="dim"
        numberOfLines={2}
        text={describeNextStep(run)}
        value={isDrill && isRunPaused(run) ? 'Paused' : undefined}
      />
    </Display>
  );
}

const styles = StyleSheet.create({
  diagram: { flexGrow: 1, minHeight: diagramSize.minHeight, margin: space.tight },
  setup: { ...layout.row, justifyContent: 'center', gap: space.inset },
});
