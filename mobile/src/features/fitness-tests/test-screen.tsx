import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { BodyLabel } from '@/components/scoreboard/body-label';
import { useCloseSheet } from '@/features/app/navigation';
import { useRecord, useRecordStore } from '@/features/records/use-records';
import { TestRound } from './test-round';
import { TestScoreboard } from './test-scoreboard';

type Params = {
  athleteId: string;
  /** Runs this test alone, and goes back once it is saved. Without it, a whole round runs. */
  testId?: string;
  /** The id of the test at which a round resumes. */
  startAt?: string;
};

export function TestScreen(): ReactNode {
  const { athleteId, testId, startAt } = useLocalSearchParams<Params>();
  const closeSheet = useCloseSheet();
  const athlete = useRecord('athlete', athleteId);
  const test = useRecordStore(({ recordSet }) => findTest(recordSet, testId));
  if (!athlete || (testId && !test)) return <NotFoundScreen />;
  if (!test) return <TestRound key={athleteId} athleteId={athleteId} startAt={startAt} />;
  return (
    <TestScoreboard athleteId={athleteId} test={test} headerKey={<BodyLabel>Test</BodyLabel>} onDone={closeSheet} />
  );
}
