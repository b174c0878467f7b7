import { type Day, weekStart } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { createAgendaItem } from '@cleatbook/domain/today/agenda';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useMemo } from 'react';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { type Group, GroupedList } from '@/components/page/grouped-list';
import { Notice } from '@/components/page/notice';
import { open } from '@/features/app/navigation';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { useRecordSet } from '@/features/records/use-records';
import { TimeOffRows } from '@/features/time-off/time-off-rows';
import { useClock, useToday } from '@/services/use-clock';
import { CalendarsRow } from './calendars-row';
import { ScheduleControls } from './schedule-controls';
import {
  createWeekView,
  filterByDay,
  getListedDay,
  getSchedule,
  groupByWeek,
  hasOtherNotes,
  LIST_PAGE_SIZE,
  roundDownToStart,
  type ScheduleView,
  summarizeWeek,
} from './schedule-model';
import { ScheduleRow } from './schedule-row';
import { useScheduleView } from './use-schedule-view';
import { WeekStrip } from './week-strip';
import { weekTitle } from './wording';

function createGroups(occurrences: readonly Occurrence[], view: ScheduleView, today: Day): Group<Occurrence>[] {
  if (view.mode === 'week')
    return [{ key: 'week', items: view.selectedDay ? filterByDay(occurrences, view.selectedDay) : occurrences }];
  return Array.from(groupByWeek(occurrences, view), ([monday, items]) => {
    const isCurrent = monday === weekStart(today);
    return { key: monday, title: isCurrent ? 'This week' : weekTitle(monday, today), isCurrent, items };
  });
}

function getEmptyTitle({ mode, selectedDay }: ScheduleView): string {
  if (mode === 'list') return 'Nothing coming up';
  return selectedDay ? 'Nothing that day' : 'No events this week';
}

export function ScheduleScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  const athleteId = athlete.id;
  const recordSet = useRecordSet();
  const today = useToday();
  const [view, setView] = useScheduleView(today);
  const { occurrences, hasMore, lacksRepeats } = useMemo(
    () => getSchedule(recordSet, athleteId, view, today),
    [recordSet, athleteId, view, today],
  );
  const now = useClock((time) => roundDownToStart(occurrences, wallTimeOf(time)));
  const isOtherWeek = view.mode === 'week' && view.from !== weekStart(today);
  const newEventDay = view.selectedDay ?? (isOtherWeek ? view.from : undefined);
  const horizonNotice = lacksRepeats && <Notice icon={Repeat} text="Repeating events show 12 weeks ahead." />;

  return (
    <GroupedList
      groups={createGroups(occurrences, view, today)}
      getKey={(occurrence) => occurrence.id}
      renderRow={(occurrence) => (
        <ScheduleRow
          item={createAgendaItem(recordSet, occurrence, now, getListedDay(occurrence, view))}
          hasOtherVersion={hasOtherNotes(recordSet, occurrence)}
          day={getListedDay(occurrence, view)}
          now={now}
          showsDate={view.mode === 'list'}
        />
      )}
      empty={!lacksRepeats && <EmptyState title={getEmptyTitle(view)} />}
      footer={
        <>
          {view.mode === 'list' && horizonNotice}
          {view.mode === 'list' && hasMore && (
            <Button title="Show more" onPress={() => setView({ ...view, maxCount: view.maxCount + LIST_PAGE_SIZE })} />
          )}
          {isOtherWeek && <Button title="Back to today" onPress={() => setView(createWeekView(today))} />}
          <RowGroup>
            <CalendarsRow athleteId={athleteId} />
            <TimeOffRows athleteId={athleteId} />
          </RowGroup>
        </>
      }
      action={{ title: 'Add event', onPress: () => open('/event', { athleteId, day: newEventDay }) }}
    >
      {summary}
      <ScheduleControls view={view} today={today} onChange={setView} />
      {view.mode === 'week' && (
        <WeekStrip
          days={summarizeWeek(recordSet, athleteId, view.from, occurrences)}
          today={today}
          selectedDay={view.selectedDay}
          onSelect={(selectedDay) => setView({ ...view, selectedDay })}
        />
      )}
      {view.mode === 'week' && horizonNotice}
    </GroupedList>
  );
}
