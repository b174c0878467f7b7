import { dateField as dayField } from '@cleatbook/domain/records/fields';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getClubOccurrence } from '@cleatbook/domain/calendars/club-occurrences';
import { recentPlaces } from '@cleatbook/domain/schedule/places';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useEditor } from '@/features/records/use-editor';
import { useEventEditor } from './use-event-editor';
import { useRecordSet, useRecord } from '@/features/records/use-records';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { useDeleteOccurrence } from './use-schedule';
import { ClubEventForm } from '@/features/calendars/club-event-form';
import { EventForm } from './event-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

type Params = { athleteId: string; id?: string; day?: string };

const linkedDay = dayField('Date');

function TypedEvent({ athleteId, id, day }: Params): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const reminders = useReminderAccess();
  const editor = useEventEditor(athleteId, id, linkedDay.safeParse(day).data ?? today);
  if (!editor) return <NotFoundScreen />;
  return <EventForm editor={editor} reminders={reminders} places={recentPlaces(recordSet, athleteId)} />;
}

function ClubEvent({ event }: { event: ActiveRecord<'feedEvent'> }): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const reminders = useReminderAccess();
  const hide = useDeleteOccurrence();
  const defaults = { athleteId: event.athleteId };
  const editor = useEditor('feedEventNote', { noun: 'Event', derivedId: event.id, defaults });
  if (!editor) return <NotFoundScreen />;
  return (
    <ClubEventForm
      editor={editor}
      occurrence={getClubOccurrence(recordSet, event)}
      feed={recordSet.get('calendarFeed', event.feedId)}
      today={today}
      reminders={reminders}
      onHide={() => hide(event)}
    />
  );
}

function AnyEvent(params: Params): ReactNode {
  const current = useRecord('feedEvent', params.id);
  // A refresh may take the event away while a note is being typed.
  const [atOpening] = useState(current);
  const event = current ?? atOpening;
  return event ? <ClubEvent event={event} /> : <TypedEvent {...params} />;
}

export function EventRoute(): ReactNode {
  const { athleteId, id, day } = useLocalSearchParams<Params>();
  // A tap on a reminder can bring another event to a sheet that is open.
  return <AnyEvent key={id} athleteId={athleteId} id={id} day={day} />;
}
