import { shortName } from '@cleatbook/domain/athletes/roster';
import { getDayResult, listRoundTests } from '@cleatbook/domain/fitness-tests/round';
import { type ReactNode, useState } from 'react';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display } from '@/components/scoreboard/display';
import { LargeKey } from '@/components/scoreboard/large-key';
import type { LightState } from '@/components/scoreboard/lights';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { StepKey } from '@/components/scoreboard/step-key';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { TEST_ENTRIES } from '@/store/settings/fitness-tests';
import { listCurrentEntries } from './entry-model';
import { type RoundStep, RoundSummary } from './round-summary';
import { ScoreboardHeader } from './scoreboard-header';
import { undoResult } from './test-actions';
import { TestScoreboard } from './test-scoreboard';

/** Every test in turn, then a summary. A step is done once it has a result today, so a round needs no stored state. */
export function TestRound({ athleteId, startAt }: { athleteId: string; startAt: string | undefined }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const steps = listRoundTests(recordSet, athleteId, today).map((test): RoundStep => ({
    test,
    result: getDayResult(recordSet, athleteId, test, today),
  }));
  const [testId, setTestId] = useState(() => {
    const entries = listCurrentEntries(session.settings.get(TEST_ENTRIES), today);
    const unfinishedEntry = entries.filter((entry) => entry.athleteId === athleteId && entry.isInRound).at(-1);
    return startAt ?? unfinishedEntry?.testId ?? (steps.find(({ result }) => !result) ?? steps[0])?.test.id;
  });
  const [savedResultIds, setSavedResultIds] = useState<readonly string[]>([]);
  const step = steps.find(({ test }) => test.id === testId);
  const index = step ? steps.indexOf(step) : steps.length;
  const moveBy = (offset: number): void => setTestId(steps[index + offset]?.test.id);

  const undoableResult = savedResultIds.flatMap((id) => recordSet.get('testResult', id) ?? []).at(-1);
  const undoLastResult =
    undoableResult &&
    ((): void => {
      undoResult({ session, today }, undoableResult);
      setTestId(undoableResult.testId);
    });
  const getLight = (other: RoundStep): LightState => {
    if (other === step) return 'current';
    return other.result ? 'done' : 'off';
  };
  const stepKey = (
    <StepKey
      lights={steps.map(getLight)}
      previous={{ accessibilityLabel: 'Previous test', disabled: index === 0, onPress: () => moveBy(-1) }}
      next={{ accessibilityLabel: 'Next test', disabled: !step, onPress: () => moveBy(1) }}
    />
  );
  if (step) {
    return (
      <TestScoreboard
        athleteId={athleteId}
        test={step.test}
        roundPosition={`${index + 1}/${steps.length}`}
        headerKey={stepKey}
        onUndo={undoLastResult}
        onDone={(resultId) => {
          setSavedResultIds([...savedResultIds, resultId]);
          moveBy(1);
        }}
      />
    );
  }

  const closeRound = (): void => {
    blockDoubleTap();
    goBack();
  };
  return (
    <Scoreboard
      header={<ScoreboardHeader onUndo={undoLastResult}>{stepKey}</ScoreboardHeader>}
      controls={
        <ControlRow>
          <LargeKey title="Done" onPress={closeRound} />
        </ControlRow>
      }
    >
      <Display contentKey="summary">
        <RoundSummary athleteName={shortName(recordSet, athleteId)} steps={steps} today={today} onSelect={setTestId} />
      </Display>
    </Scoreboard>
  );
}
