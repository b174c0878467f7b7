import { shortName } from '@cleatbook/domain/athletes/roster';
import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { formatClock } from '@cleatbook/domain/timer';
import { listSkillsToRate } from '@cleatbook/domain/training/history';
import { isPracticed, type RunStep } from '@cleatbook/domain/training/run';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display, DisplayFill } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine, DisplayText } from '@/components/scoreboard/display-text';
import { KeySpacer } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { RollingNumber } from '@/components/scoreboard/rolling-number';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { goBack, open } from '@/features/app/navigation';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import type { RunOutcome } from './training-actions';
import { WeekLightsKey } from './week-lights-key';
import { describePractice, getRunStepTitle } from './wording';

interface Props {
  athlete: ActiveRecord<'athlete'>;
  outcome: RunOutcome;
}

function closeSummary(): void {
  blockDoubleTap();
  goBack();
}

export function RunSummary({ athlete, outcome: { steps, durationMin } }: Props): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const unit = useUnit();
  const skillsToRate = listSkillsToRate(recordSet, athlete, today).filter(({ skill }) =>
    steps.some(({ skillId }) => skillId === skill.id),
  );
  /** Returns a drill's time or a test's score, or `undefined` for a skipped step. */
  const formatStepResult = (step: RunStep): string | undefined => {
    if (step.kind === 'drill') return isPracticed(step) ? formatClock(Math.round(step.practicedMs / 1000)) : undefined;
    const test = findTest(recordSet, step.id);
    const result = test && getTestHistory(recordSet, athlete.id, test, today).last;
    return test && result?.date === today ? formatTestValue(test, result.value, unit) : undefined;
  };
  return (
    <Scoreboard
      header={
        <>
          <KeySpacer />
          <WeekLightsKey athleteId={athlete.id} />
          <KeySpacer />
        </>
      }
      controls={
        <ControlRow>
          <LargeKey title="Done" onPress={closeSummary} />
        </ControlRow>
      }
    >
      <Display contentKey="summary">
        <DisplayLine role="heading" variant="title" text={durationMin ? 'Workout saved' : 'Too short to save'} />
        <DisplayLine tone="dim" numberOfLines={2} text={shortName(recordSet, athlete.id)} />
        <DisplayFill>
          <RollingNumber value={durationMin ?? 0} accessibilityLabel={pluralize(durationMin ?? 0, 'minute')} />
          <DisplayText aria-hidden centered tone="dim">
            {durationMin === 1 ? 'Minute' : 'Minutes'}
          </DisplayText>
        </DisplayFill>
        {skillsToRate.map((item) => (
          <DisplayRow
            key={item.skill.id}
            aria-label={details(`Rate ${item.skill.name}`, describePractice(item))}
            isSelected
            title={`Rate ${item.skill.name}`}
            details={[{ text: `${describePractice(item)} ›` }]}
            onPress={() => open('/rating', { athleteId: athlete.id, skillId: item.skill.id })}
          />
        ))}
        {steps.map((step) => {
          const result = formatStepResult(step);
          return (
            <DisplayRow
              key={`${step.kind}:${step.id}`}
              isDone={!!result}
              title={getRunStepTitle(step)}
              value={result ?? 'Skipped'}
              valueVariant="detail"
            />
          );
        })}
      </Display>
    </Scoreboard>
  );
}
