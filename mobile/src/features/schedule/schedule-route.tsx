import { shiftDay, weekStart } from '@cleatbook/domain/days';
import { dateField as dayField } from '@cleatbook/domain/records/fields';
import { LAST_DAY, type Occurrence, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { listCoveredSegments } from '@cleatbook/domain/schedule/covered-notes';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { openOccurrence, useDeleteOccurrence, savedDay } from './use-schedule';
import { weekOf } from './schedule-controls';
import { ScheduleScreen } from './schedule-screen';

const linkedDay = dayField('Date');

export function ScheduleRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const athleteId = athlete.id;
  const recordSet = useRecordSet();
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
  const occurrences = occurrencesBetween(
    recordSet,
    athleteId,
    from,
    mode === 'week' ? shiftDay(from, 6) : LAST_DAY,
    today,
  );
  const feeds = recordSet.list('calendarFeed', athleteId);
  const otherWeek = mode === 'week' && from !== weekStart(today) ? from : undefined;

  const hasOtherVersion = ({ id, source }: Occurrence): boolean => {
    const record = recordSet.get('event', id) ?? recordSet.get('feedEventNote', id);
    if (record && hasOtherVersions(record)) return true;
    return source.kind === 'series' && listCoveredSegments(recordSet, athleteId, id).length > 0;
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
