import { type Day, weekStart } from '@cleatbook/domain/days';
import { dateField } from '@cleatbook/domain/records/fields';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { createWeekView, type ScheduleView } from './schedule-model';
import { savedDay } from './use-schedule';

const dayParameter = dateField('Date');

/** The Schedule tab's view. It turns to the route's `day`, and to the week of an event that was just saved. */
export function useScheduleView(today: Day): [ScheduleView, (view: ScheduleView) => void] {
  const [view, setView] = useState(() => createWeekView(today));
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const linkedDay = dayParameter.safeParse(useLocalSearchParams().day).data;
  if (linkedDay && (view.mode !== 'week' || view.selectedDay || view.from !== weekStart(linkedDay)))
    setView(createWeekView(linkedDay));
  useEffect(() => {
    if (linkedDay) navigation.setParams({ day: undefined });
  }, [linkedDay, navigation]);
  useEffect(
    () =>
      savedDay.subscribe(({ day }) =>
        setView((current) => (day && current.mode === 'week' ? createWeekView(day) : current)),
      ),
    [],
  );
  return [view, setView];
}
