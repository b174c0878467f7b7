import { shiftDay, weekStart } from '@cleatbook/domain/days';
import { day as dayField } from '@cleatbook/domain/records/fields';
import { LAST_DAY, type Occurrence, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { withCoveredNotes } from '@cleatbook/domain/schedule/series';
import { hasOtherVersions } from '@cleatbook/domain/sync/edit';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useToday } from '../../../../hooks/clock';
import { useDashboard } from '../../../../hooks/dashboard';
import { open } from '../../../../hooks/navigation';
import { useBook } from '../../../../hooks/records';
import { openOccurrence, useDeleteOccurrence, savedDay } from '../../../../hooks/schedule';
import { weekOf } from '../../../../screens/schedule/ScheduleControls';
import { ScheduleScreen } from '../../../../screens/schedule/ScheduleScreen';

const linkedDay = dayField('Date');

export default function ScheduleRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const athleteId = athlete.id;
  const book = useBook();
  const today = useToday();
  const remove = useDeleteOccurrence();
  const [view, setView] = useState(() => weekOf(today));

  const navigation = useNavigation<{ setParams(params: object): void }>();
  const wanted = linkedDay.safeParse(useLocalSearchParams().day).data;
  if (wanted && (view.mode !== 'week' || view.picked || view.from !== weekStart(wanted))) setView(weekOf(wanted));
  useEffect(() => {
    if (wanted) navigation.setParams({ day: undefined });
  }, [wanted, navigation]);
  useEffect(
    () => savedDay.subscribe(({ day }) => setView((shown) => (day && shown.mode === 'week' ? weekOf(day) : shown))),
    [],
  );

  const { mode, from } = view;
  const occurrences = occurrencesBetween(book, athleteId, from, mode === 'week' ? shiftDay(from, 6) : LAST_DAY, today);
  const feeds = book.list('calendarFeed', athleteId);
  const otherWeek = mode === 'week' && from !== weekStart(today) ? from : undefined;

  const hasOtherVersion = ({ id, source }: Occurrence): boolean => {
    const record = book.get('event', id) ?? book.get('feedEventNote', id);
    if (record && hasOtherVersions(record)) return true;
    return source.kind === 'series' && withCoveredNotes(book, athleteId, source).length > 0;
  };

  return (
    <ScheduleScreen
      summary={summary}
      today={today}
      view={view}
      occurrences={occurrences}
      feeds={feeds}
      hasOtherVersion={hasOtherVersion}
      onView={setView}
      onAdd={() => open('/event', { athleteId, day: view.picked ?? otherWeek })}
      onOpen={(id) => openOccurrence({ id, athleteId })}
      onDelete={(id) => void remove({ id, athleteId })}
      onOpenCalendars={() => open('/calendars', { athleteId })}
    />
  );
}
