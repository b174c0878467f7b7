import type { Day } from '@cleatbook/domain/days';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import type { DayResult } from '@cleatbook/domain/fitness-tests/round';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { details, monthDay } from '@/components/format';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine } from '@/components/scoreboard/display-text';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { useUnit } from '@/features/fitness/use-unit';

export interface RoundStep {
  test: FitnessTest;
  result: DayResult | undefined;
}

interface Props {
  athleteName: string;
  steps: readonly RoundStep[];
  today: Day;
  onSelect(testId: string): void;
}

function getHeadline(doneCount: number, recordCount: number): string {
  if (recordCount > 0) return pluralize(recordCount, 'new record');
  return doneCount > 0 ? `${pluralize(doneCount, 'test')} done` : 'No tests yet';
}

/** Today's results, records first. A row leads back to its test for another try. */
export function RoundSummary({ athleteName, steps, today, onSelect }: Props): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const unit = useUnit();
  const doneSteps = steps.filter(({ result }) => result);
  const recordSteps = doneSteps.filter(({ result }) => result?.isPersonalBest);
  return (
    <>
      <DisplayLine tone="dim" numberOfLines={2} text={athleteName} value={monthDay(today)} />
      <DisplayLine
        role="heading"
        variant={isCompact ? 'title' : 'heading'}
        text={getHeadline(doneSteps.length, recordSteps.length)}
      />
      {[...new Set([...recordSteps, ...doneSteps, ...steps])].map(({ test, result }) => {
        const value = result ? formatTestValue(test, result.value, unit) : 'Skipped';
        return (
          <DisplayRow
            key={test.id}
            aria-label={details(test.name, value, result?.isPersonalBest && 'new record')}
            title={test.name}
            value={value}
            valueVariant={result ? 'log' : 'detail'}
            details={result?.isPersonalBest ? [{ text: 'New record' }] : undefined}
            isDone={result?.isPersonalBest}
            isBright={!!result}
            onPress={() => onSelect(test.id)}
          />
        );
      })}
    </>
  );
}
