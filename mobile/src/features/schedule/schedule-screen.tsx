import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { HORIZON_DAYS } from '@cleatbook/domain/schedule/series';
import { pluralize } from '@cleatbook/domain/words';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import { shortWeekday, weekdayDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { layout } from '@/theme/tokens';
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

/** Each week's Monday goes ahead of its events, as their heading. */
function underWeeks(occurrences: readonly Occurrence[]): (Day | Occurrence)[] {
  let nextMonday = '';
  return occurrences.flatMap((occurrence) => {
    if (occurrence.day < nextMonday) return [occurrence];
    const monday = weekStart(occurrence.day);
    nextMonday = shiftDay(monday, 7);
    return [monday, occurrence];
  });
}

function emptyWords({ mode, from, picked }: Viewpoint, today: Day): { title: string; hint: string } {
  const title = mode === 'list' ? 'Nothing Coming Up' : picked ? 'Nothing That Day' : 'No Events This Week';
  const isFar = (picked ?? from) >= shiftDay(today, HORIZON_DAYS);
  return { title, hint: isFar ? 'Repeating events show 12 weeks ahead.' : 'Add a practice, a game or a rest day.' };
}

export function ScheduleScreen(props: Props): ReactNode {
  const { summary, today, view, occurrences, feeds, hasOtherVersion, onView, onAdd, onOpen, onDelete } = props;
  const isWeek = view.mode === 'week';
  const thisMonday = weekStart(today);
  const isFailing = feeds.some((feed) => feed.lastError);
  const feedCount = feeds.length > 0 ? pluralize(feeds.length, 'calendar') : 'Bring in the team’s schedule';

  const render = (item: Day | Occurrence): ReactNode => {
    if (typeof item === 'string')
      return <Section isMinor title={item === thisMonday ? 'This Week' : weekTitle(item, today)} />;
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
    <ListBody
      items={isWeek ? occurrences.filter(({ day }) => day === (view.picked ?? day)) : underWeeks(occurrences)}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      render={render}
      empty={<EmptyState {...emptyWords(view, today)} />}
      footer={
        <View style={layout.cards}>
          {isWeek && view.from !== thisMonday && <Button title="Back to Today" onPress={() => onView(weekOf(today))} />}
          <Row
            isCard
            icon={CalendarSync}
            title="Club Calendars"
            detail={isFailing ? 'A calendar could not refresh' : feedCount}
            detailTone={isFailing ? 'red' : 'muted'}
            onPress={props.onOpenCalendars}
          />
        </View>
      }
      action={{ title: 'Add Event', onPress: onAdd }}
    >
      {summary}
      <ScheduleControls view={view} onView={onView} today={today} occurrences={occurrences} />
    </ListBody>
  );
}
