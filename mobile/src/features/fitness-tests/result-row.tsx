import type { Day } from '@cleatbook/domain/days';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import type { TestResult } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import type { ReactNode } from 'react';
import { nearDate, shortDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { ValueChip } from '@/components/page/value-chip';
import { open } from '@/features/app/navigation';
import { useUnit } from '@/features/fitness/use-unit';
import { useRemove } from '@/features/records/use-records';

interface Props {
  test: FitnessTest;
  result: TestResult;
  isPersonalBest: boolean;
  today: Day;
}

export function ResultRow({ test, result: { id, date, value }, isPersonalBest, today }: Props): ReactNode {
  const unit = useUnit();
  const removeResult = useRemove('testResult', 'Result');
  return (
    <SwipeToDelete id={id} label={`Delete the result of ${shortDate(date, today)}`} onDelete={() => removeResult(id)}>
      <Row
        title={nearDate(date, today)}
        detail={isPersonalBest ? 'New record' : undefined}
        end={<ValueChip value={formatTestValue(test, value, unit)} tone={isPersonalBest ? 'yellow' : 'orange'} />}
        onPress={() => open('/test-result', { id })}
      />
    </SwipeToDelete>
  );
}
