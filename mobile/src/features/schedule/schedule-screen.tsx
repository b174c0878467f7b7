import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { HORIZON_DAYS } from '@cleatbook/domain/schedule/series';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { Button } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import { shortWeekday, weekdayDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { type Group, GroupedList } from '@/components/page/grouped-list';
import { ScheduleControls, type Viewpoint, weekOf } from './schedule-controls';
import { ScheduleRow } from './schedule-row';
import { weekTitle } from './wording';

interface Props {
  summary: ReactNode;
  today: Day;
  view: Viewpoint;
  occurrences: readonly Occurrence[];
  feeds: readonly ActiveRecord<'calendarFeed'>[];
  hasOtherVersion(occurrence: Occurrence): boolean;
  onView(view: Viewpoint): void;
  onAdd(): void;
  onOpen(id: string): void;
  onDelete(id: string): void;
  onOpenCalendars(): void;
}

/** `occurrences` are sorted by day. */
function groupByWeek(occurrences: readonly Occurrence[], today: Day): Group<Occurrence>[] {
  const groups: (Group<Occurrence> & { items: Occurrence[] })[] = [];
  let nextMonday = '';
  for (const occurrence of occurrences) {
    if (occurrence.day >= nextMonday) {
      const monday = weekStart(occurrence.day);
      nextMonday = shiftDay(monday, 7);
      const isCurrent = monday <= today && today < nextMonday;
      groups.push({ key: monday, title: isCurrent ? 'This week' : weekTitle(monday, today), isCurrent, items: [] });
    }
    groups.at(-1)?.items.push(occurrence);
  }
  return groups;
}

function getEmptyText({ mode, from, picked }: Viewpoint, today: Day): { title: string; hint: string } {
  const weekViewTitle = picked ? 'Nothing that day' : 'No events this week';
  const title = mode === 'list' ? 'Nothing coming up' : weekViewTitle;
  const isFar = (picked ?? from) >= shiftDay(today, HORIZON_DAYS);
  return { title, hint: isFar ? 'Repeating events show 12 weeks ahead.' : 'Add a practice, a game or a rest day.' };
}

export function ScheduleScreen(props: Props): ReactNode {
  const { summary, today, view, occurrences, feeds, hasOtherVersion, onView, onAdd, onOpen, onDelete } = props;
  const isWeek = view.mode === 'week';
  const thisMonday = weekStart(today);
  const isFailing = feeds.some((feed) => feed.lastError);
  const feedCount = feeds.length > 0 ? pluralize(feeds.length, 'calendar') : 'Bring in the team’s schedule';

  const renderRow = (item: Occurrence): ReactNode => {
    const date = item.day === today ? 'Today' : (isWeek ? shortWeekday : weekdayDate)(item.day);
    return (
      <ScheduleRow
        occurrence={item}
        date={date}
        hasOtherVersion={hasOtherVersion(item)}
        onOpen={onOpen}
        onDelete={onDelete}
      />
    );
  };
  return (
    <GroupedList
      groups={
        isWeek
          ? [{ key: 'week', items: occurrences.filter(({ day }) => day === (view.picked ?? day)) }]
          : groupByWeek(occurrences, today)
      }
      getKey={(occurrence) => occurrence.id}
      renderRow={renderRow}
      empty={<EmptyState {...getEmptyText(view, today)} />}
      footer={
        <>
          {isWeek && view.from !== thisMonday && <Button title="Back to today" onPress={() => onView(weekOf(today))} />}
          <Row
            title="Club calendars"
            detail={isFailing ? 'A calendar could not refresh' : feedCount}
            detailTone={isFailing ? 'red' : 'muted'}
            onPress={props.onOpenCalendars}
          />
        </>
      }
      action={{ title: 'Add event', onPress: onAdd }}
    >
      {summary}
      <ScheduleControls view={view} onView={onView} today={today} occurrences={occurrences} />
    </GroupedList>
  );
}
