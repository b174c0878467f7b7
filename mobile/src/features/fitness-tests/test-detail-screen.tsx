import { shortName } from '@cleatbook/domain/athletes/roster';
import { findTest, HEIGHT_TEST_ID } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory } from '@cleatbook/domain/fitness-tests/results';
import { findOpenGoal } from '@cleatbook/domain/goals/progress';
import { useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { AddRow, Row } from '@/components/page/row';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { GrowthNotice } from './growth-notice';
import { RecordTicket } from './record-ticket';
import { ResultRow } from './result-row';
import { TestChart } from './test-chart';

export function TestDetailScreen(): ReactNode {
  const { athleteId, testId } = useLocalSearchParams<{ athleteId: string; testId: string }>();
  const recordSet = useRecordSet();
  const today = useToday();
  const [isTicketOpen, setIsTicketOpen] = useState(false);
  const test = findTest(recordSet, testId);
  if (!test || !recordSet.get('athlete', athleteId)) return <NotFoundScreen />;

  const history = getTestHistory(recordSet, athleteId, test);
  const latestBest = history.personalBests.at(-1);
  const goal = findOpenGoal(recordSet, athleteId, { testId }, today);
  const goalButton = test.better !== 'neither' && (
    <Button shape="pill" title="Goal" onPress={() => open('/goal', goal ? { id: goal.id } : { athleteId, testId })} />
  );
  const isHeight = testId === HEIGHT_TEST_ID;
  return (
    <Page title={test.name} subtitle={shortName(recordSet, athleteId)} onBack={goBack} end={goalButton}>
      <GroupedList
        groups={[{ key: 'history', title: 'History', items: [...history.results].reverse() }]}
        getKey={(result) => result.id}
        renderRow={(result) => (
          <ResultRow
            test={test}
            result={result}
            isPersonalBest={history.personalBests.some((best) => best.result === result)}
            today={today}
          />
        )}
        action={{
          title: isHeight ? 'Measure height' : 'Start test',
          onPress: () => open('/test', { athleteId, testId }),
        }}
      >
        {history.last ? (
          <TestChart test={test} history={history} goalValue={goal?.targetValue ?? undefined} today={today} />
        ) : (
          <EmptyState icon={Timer} title="No result yet" />
        )}
        {isHeight && <GrowthNotice athleteId={athleteId} />}
        <RowGroup>
          {test.group === 'custom' ? (
            <Row
              title="Edit test"
              detail={test.summary}
              onPress={() => open('/custom-test', { id: testId, athleteId })}
            />
          ) : (
            <Row title={test.summary} detail={test.instructions} />
          )}
          {latestBest && <Row title="Show ticket" onPress={() => setIsTicketOpen(true)} />}
          <AddRow title="Add result" onPress={() => open('/test-result', { athleteId, testId })} />
        </RowGroup>
      </GroupedList>
      {latestBest && isTicketOpen && <RecordTicket personalBest={latestBest} onClose={() => setIsTicketOpen(false)} />}
    </Page>
  );
}
