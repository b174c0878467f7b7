import { roster, shortName } from '@cleatbook/domain/athletes/roster';
import { daysBetween, shiftDay, weekStart } from '@cleatbook/domain/days';
import { HORIZON_DAYS } from '@cleatbook/domain/schedule/series';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { listTimeOff } from '@cleatbook/domain/time-off/time-off';
import { getWeekItems } from '@cleatbook/domain/today/agenda';
import { pluralize } from '@cleatbook/domain/words';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { shortWeekday } from '@/components/format';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { Row } from '@/components/page/row';
import { goBack, open } from '@/features/app/navigation';
import { AthleteFilter } from '@/features/athletes/athlete-filter';
import { chooseAthlete } from '@/features/home/use-home-commands';
import { useRecordSet } from '@/features/records/use-records';
import { dayOfMonth, weekTitle } from '@/features/schedule/wording';
import { formatTimeOff } from '@/features/time-off/wording';
import { useClockModel, useToday } from '@/services/use-clock';
import { WeekEventRow } from './week-event-row';

/** More events than this before today would push today off the screen. */
const MAX_EARLIER_COUNT = 3;

export function WeekScreen(): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const [isEarlierExpanded, setIsEarlierExpanded] = useState(false);
  const monday = shiftDay(weekStart(today), 7 * weekOffset);
  const sunday = shiftDay(monday, 6);
  const selectedAthlete = recordSet.get('athlete', selectedId);
  const athletes = selectedAthlete ? [selectedAthlete] : roster(recordSet);
  const athleteNames = roster(recordSet).map(({ id }) => shortName(recordSet, id));
  const timeOffEntries = athletes.flatMap(({ id }) => listTimeOff(recordSet, id, monday, sunday));
  const isPastHorizon =
    daysBetween(today, sunday) >= HORIZON_DAYS &&
    athletes.some(({ id }) => recordSet.list('eventSeries', id).length > 0);
  const days = useClockModel((now) => getWeekItems(recordSet, monday, wallTimeOf(now)));
  const groups = days.map(({ day, items }) => ({
    key: day,
    title: day === today ? 'Today' : `${shortWeekday(day)} ${dayOfMonth(day)}`,
    isCurrent: day === today,
    items: items
      .filter(({ event }) => !selectedAthlete || event.athleteId === selectedId)
      .map((item) => ({ item, day })),
  }));
  const remainingGroups = groups.filter(({ key, items }) => key >= today && items.length > 0);
  const earlierCount = groups.flatMap(({ key, items }) => (key < today ? items : [])).length;
  const isEarlierCollapsed = !isEarlierExpanded && earlierCount > MAX_EARLIER_COUNT && remainingGroups.length > 0;
  const addEvent = async (): Promise<void> => {
    const athleteId = await chooseAthlete('Whose event?', athletes);
    if (athleteId) open('/event', { athleteId, day: weekOffset === 0 ? today : monday });
  };
  return (
    <Page
      title={weekTitle(monday, today)}
      subtitle={athleteNames.length === 1 ? athleteNames[0] : undefined}
      onBack={goBack}
      end={
        <>
          <RoundButton icon={ChevronUp} label="Previous week" onPress={() => setWeekOffset(weekOffset - 1)} />
          <RoundButton icon={ChevronDown} label="Next week" onPress={() => setWeekOffset(weekOffset + 1)} />
        </>
      }
    >
      <GroupedList
        key={monday}
        groups={isEarlierCollapsed ? remainingGroups : groups}
        getKey={({ item }) => item.event.id}
        renderRow={({ item, day }) => <WeekEventRow item={item} day={day} recordSet={recordSet} />}
        empty={
          <EmptyState
            icon={CalendarDays}
            title="Nothing planned"
            hint="Every practice and game of the week shows here."
          />
        }
        action={
          athletes.length > 0
            ? { title: 'Add event', onPress: () => void addEvent() }
            : { title: 'Add athlete', onPress: () => open('/athlete') }
        }
      >
        <AthleteFilter label="Whose week" value={selectedAthlete?.id} onChange={setSelectedId} />
        {isPastHorizon && <Notice text="Repeats show 12 weeks ahead." />}
        {timeOffEntries.length > 0 && (
          <RowGroup>
            {timeOffEntries.map((entry) => (
              <Row
                key={entry.id}
                title={`${shortName(recordSet, entry.athleteId)}, time off`}
                detail={formatTimeOff(entry, today)}
                onPress={() => open('/time-off', { id: entry.id })}
              />
            ))}
          </RowGroup>
        )}
        {isEarlierCollapsed && (
          <Row
            title="Earlier this week"
            value={pluralize(earlierCount, 'event')}
            tone="muted"
            isExpanded={false}
            onPress={() => setIsEarlierExpanded(true)}
          />
        )}
      </GroupedList>
    </Page>
  );
}
