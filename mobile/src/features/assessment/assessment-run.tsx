import { shortName } from '@cleatbook/domain/athletes/roster';
import { getRatingHistory } from '@cleatbook/domain/skills/ratings';
import { useIsFocused } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { BodyLabel } from '@/components/scoreboard/body-label';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display } from '@/components/scoreboard/display';
import { Key, KeySpacer } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import type { LightState } from '@/components/scoreboard/lights';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { StepKey } from '@/components/scoreboard/step-key';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import type { Assessment } from '@/store/settings/assessment';
import { moveToStep, rateStep, undoStep } from './assessment-actions';
import { AssessmentFindings } from './assessment-findings';
import { type AssessmentStep, getAssessmentSteps } from './assessment-model';
import { StarKeys, StepDisplay } from './assessment-step';

const DOUBLE_TAP_MS = 300;

interface Props {
  athleteId: string;
  initial: Assessment;
  /** Shows the findings with no way back to the steps. */
  isReadOnly?: boolean;
  /** Returns to the choice of skills, if the assessment began there. */
  onChooseAgain?(): void;
}

export function AssessmentRun({ athleteId, initial, isReadOnly, onChooseAgain }: Props): ReactNode {
  const { isBodyScrollable } = useScoreboardLayout();
  const recordSet = useRecordSet();
  const context = { session: useSession(), device: useServices().device, today: useToday(), athleteId };
  const [assessment, setAssessment] = useState(initial);
  const steps = getAssessmentSteps(recordSet, assessment);
  const step = steps.find(({ index }) => index >= assessment.index);
  const previousStep = steps.filter(({ index }) => index < assessment.index).at(-1);
  const undoableStep = steps.filter(({ index, rating }) => rating && index <= assessment.index).at(-1);

  // The second half of a double tap would rate or skip a skill that nobody has read yet. The touch blocker alone
  // misses a tap that is already queued while the JavaScript thread is busy.
  const advance = useThrottledCallback(
    (getNextAssessment: () => Assessment) => {
      blockDoubleTap();
      setAssessment(getNextAssessment());
    },
    DOUBLE_TAP_MS,
    { trailing: false },
  );
  const closeAssessment = (): void => {
    blockDoubleTap();
    goBack();
  };
  const stepBack = (): void => {
    if (previousStep && !isReadOnly) setAssessment(moveToStep(context, assessment, previousStep.index));
    else if (onChooseAgain && steps.every(({ rating }) => !rating)) onChooseAgain();
    else goBack();
  };
  const handleBackPress = useEffectEvent(() => {
    stepBack();
    return true;
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);

  const getLight = (other: AssessmentStep): LightState => {
    if (other === step) return 'current';
    return other.rating ? 'done' : 'off';
  };
  const stepKeys = (
    <>
      <StepKey
        lights={steps.map(getLight)}
        previous={{ accessibilityLabel: 'Back', disabled: !previousStep, onPress: stepBack }}
        next={{
          accessibilityLabel: 'Skip',
          disabled: !step,
          onPress: () => step && advance(() => moveToStep(context, assessment, step.index + 1)),
        }}
      />
      <Key
        icon={Undo}
        accessibilityLabel="Undo last rating"
        disabled={!undoableStep}
        onPress={() => undoableStep && advance(() => undoStep(context, assessment, undoableStep))}
      />
    </>
  );
  const title = (
    <>
      <BodyLabel>Assessment</BodyLabel>
      <KeySpacer />
    </>
  );
  const header = (
    <>
      <Key icon={X} accessibilityLabel="Close" onPress={closeAssessment} />
      {isReadOnly ? title : stepKeys}
    </>
  );
  const controls = step ? (
    <StarKeys onRate={(stars) => advance(() => rateStep(context, assessment, step, stars))} />
  ) : (
    <ControlRow>
      <LargeKey title="Done" onPress={closeAssessment} />
    </ControlRow>
  );
  // A body that scrolls starts each step at its top, where the skill's name is.
  const scrollResetKey = isBodyScrollable ? step?.index : undefined;
  return (
    <Scoreboard key={scrollResetKey} header={header} controls={controls}>
      <Display contentKey={step?.index ?? 'findings'}>
        {step ? (
          <StepDisplay
            athleteName={shortName(recordSet, athleteId)}
            step={step}
            position={steps.indexOf(step) + 1}
            stepCount={steps.length}
            lastRating={getRatingHistory(recordSet, athleteId, step.skill.id).find(({ id }) => id !== step.ratingId)}
            today={context.today}
            onRate={(stars) => advance(() => rateStep(context, assessment, step, stars))}
          />
        ) : (
          <AssessmentFindings athleteId={athleteId} steps={steps} day={assessment.updatedOn} />
        )}
      </Display>
    </Scoreboard>
  );
}
