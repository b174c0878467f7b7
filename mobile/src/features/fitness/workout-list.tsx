import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import { getLoadNote, getLogMinutes, getWeekLoad, sumLogMinutes } from '@cleatbook/domain/fitness/load';
import { getWeekTotals, listLogWeeks } from '@cleatbook/domain/fitness/weeks';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Log } from '@cleatbook/domain/today/logging';
import { pluralize } from '@cleatbook/domain/words';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { shortDate } from '@/components/format';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { LargeNumber } from '@/components/page/large-number';
import { Notice } from '@/components/page/notice';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useRecordSet, useRecordStore } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { WeekBars } from './week-bars';
import { PlayedGameRow, WorkoutRow } from './workout-row';

/** A component, so that only the weeks in view are summed. */
function WeekMinutes({ logs }: { logs: readonly Log[] }): ReactNode {
  const minutes = useRecordStore(({ recordSet }) => sumLogMinutes(recordSet, logs));
  return <Text variant="detail" tone="muted" tabular>{`${minutes} min`}</Text>;
}

/** `children` are the top of the tab. */
export function WorkoutList({
  athlete,
  children,
}: {
  athlete: ActiveRecord<'athlete'>;
  children: ReactNode;
}): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const weeks = listLogWeeks(recordSet, athlete.id);
  const load = getWeekLoad(recordSet, athlete.id, today);
  const loadNote = getLoadNote(load, athlete, today);
  const hasChart = weeks.length > 0 || load.plannedMinutes > 0;
  const monday = weekStart(today);
  const weekTitles: Record<Day, string> = { [monday]: 'This week', [shiftDay(monday, -7)]: 'Last week' };
  const plannedFact = `${load.plannedMinutes} ${load.doneMinutes > 0 ? 'more planned' : 'planned'}`;
  const restFact = `${pluralize(load.restDays.length, 'rest day')} this week`;
  return (
    <GroupedList
      groups={weeks.map(({ start, logs }) => ({
        key: start,
        title: weekTitles[start] ?? `Week of ${shortDate(start, today)}`,
        end: start !== monday && <WeekMinutes logs={logs} />,
        items: logs,
      }))}
      getKey={(log) => `${log.recordType}/${log.id}`}
      renderRow={(log) =>
        log.recordType === 'workout' ? (
          <WorkoutRow workout={log} today={today} />
        ) : (
          <PlayedGameRow review={log} minutes={getLogMinutes(recordSet, log)} today={today} />
        )
      }
      empty={
        <EmptyState
          icon={Activity}
          title="No workouts yet"
          hint="Add a run, a stretch or a practice to see the weeks add up."
        />
      }
      action={{ title: 'Add workout', onPress: () => open('/workout', { athleteId: athlete.id }) }}
    >
      {children}
      {hasChart && (
        <LargeNumber
          value={load.doneMinutes}
          unit="min"
          facts={load.plannedMinutes > 0 ? [plannedFact, restFact] : [restFact]}
        />
      )}
      {hasChart && (
        <WeekBars weeks={getWeekTotals(recordSet, athlete.id, today)} plannedMinutes={load.plannedMinutes} />
      )}
      {loadNote !== undefined && <Notice text={loadNote} />}
    </GroupedList>
  );
}
