import { shortName } from '@cleatbook/domain/athletes/roster';
import { findTest, HEIGHT_TEST_ID } from '@cleatbook/domain/fitness-tests/catalogue';
import { isGrowingFast } from '@cleatbook/domain/fitness-tests/growth';
import { getTestHistory } from '@cleatbook/domain/fitness-tests/results';
import type { ReactNode } from 'react';
import { Notice } from '@/components/page/notice';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';

export function GrowthNotice({ athleteId }: { athleteId: string }): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const test = findTest(recordSet, HEIGHT_TEST_ID);
  if (!test || !isGrowingFast(getTestHistory(recordSet, athleteId, test).results, today)) return null;
  return (
    <Notice text={`${shortName(recordSet, athleteId)} is growing fast. It is a good time to keep rest days free.`} />
  );
}
