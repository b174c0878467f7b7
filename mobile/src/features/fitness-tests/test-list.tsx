import { type Day, daysBetween } from '@cleatbook/domain/days';
import { type FitnessTest, getTestTitle, listTests, type TestGroup } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { Trend } from '@/components/chart/trend';
import { nearDate, shortDate } from '@/components/format';
import { GroupedList } from '@/components/page/grouped-list';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordStore } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { GrowthNotice } from './growth-notice';
import { getLatestChange } from './trend-model';

const SPARKLINE_RESULT_COUNT = 10;
const GROUPS: readonly { key: TestGroup; title: string }[] = [
  { key: 'ball', title: 'With the ball' },
  { key: 'athletic', title: 'Speed and power' },
  { key: 'custom', title: 'Your own' },
  { key: 'growth', title: 'Growth' },
];

function TestRow({ athleteId, test, today }: { athleteId: string; test: FitnessTest; today: Day }): ReactNode {
  const unit = useUnit();
  const history = useRecordStore(({ recordSet }) => getTestHistory(recordSet, athleteId, test));
  const { results, last } = history;
  const openTest = (): void => open('/test-history', { athleteId, testId: test.id });
  if (!last) return <Row title={test.name} detail={test.summary} onPress={openTest} />;
  return (
    <Row
      title={getTestTitle(test)}
      detail={daysBetween(last.date, today) <= 1 ? nearDate(last.date, today) : shortDate(last.date, today)}
      end={
        <Trend
          values={results.slice(-SPARKLINE_RESULT_COUNT).map(({ value }) => value)}
          value={formatTestValue(test, last.value, unit)}
          {...getLatestChange(test, history, unit)}
        />
      }
      onPress={openTest}
    />
  );
}

/** `children` are the top of the tab. */
export function TestList({ athlete, children }: { athlete: ActiveRecord<'athlete'>; children: ReactNode }): ReactNode {
  const tests = useRecordStore(({ recordSet }) => listTests(recordSet));
  const today = useToday();
  const athleteId = athlete.id;
  const addRow = { title: 'Add test', onPress: () => open('/custom-test', { athleteId }) };
  return (
    <GroupedList
      groups={GROUPS.map((group) => ({
        ...group,
        items: tests.filter((test) => test.group === group.key),
        add: group.key === 'custom' ? addRow : undefined,
      }))}
      getKey={(test) => test.id}
      renderRow={(test) => <TestRow athleteId={athleteId} test={test} today={today} />}
      footer={<GrowthNotice athleteId={athleteId} />}
      action={{ title: 'Start tests', onPress: () => open('/test', { athleteId }) }}
    >
      {children}
    </GroupedList>
  );
}
