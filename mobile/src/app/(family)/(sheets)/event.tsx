import { day as dayField } from '@cleatbook/domain/records/fields';
import type { Live } from '@cleatbook/domain/records/registry';
import { imported } from '@cleatbook/domain/schedule/occurrences';
import { recentPlaces } from '@cleatbook/domain/schedule/places';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useEditor } from '../../../hooks/editor';
import { useEventEditor } from '../../../hooks/event-editor';
import { useBook, useRecord } from '../../../hooks/records';
import { useReminderAccess } from '../../../hooks/reminders';
import { useDeleteOccurrence } from '../../../hooks/schedule';
import { ClubEventForm } from '../../../screens/calendars/ClubEventForm';
import { EventForm } from '../../../screens/schedule/EventForm';
import { Gone } from '../../../ui/Gone';

type Params = { athleteId: string; id?: string; day?: string };

const linkedDay = dayField('Date');

function TypedEvent({ athleteId, id, day }: Params): ReactNode {
  const book = useBook();
  const today = useToday();
  const reminders = useReminderAccess();
  const editor = useEventEditor(athleteId, id, linkedDay.safeParse(day).data ?? today);
  if (!editor) return <Gone />;
  return <EventForm editor={editor} reminders={reminders} places={recentPlaces(book, athleteId)} />;
}

function ClubEvent({ event }: { event: Live<'feedEvent'> }): ReactNode {
  const book = useBook();
  const today = useToday();
  const reminders = useReminderAccess();
  const hide = useDeleteOccurrence();
  const defaults = { athleteId: event.athleteId };
  const editor = useEditor('feedEventNote', { noun: 'Event', derivedId: event.id, defaults });
  if (!editor) return <Gone />;
  return (
    <ClubEventForm
      editor={editor}
      occurrence={imported(book, event)}
      feed={book.get('calendarFeed', event.feedId)}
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

export default function EventRoute(): ReactNode {
  const { athleteId, id, day } = useLocalSearchParams<Params>();
  // A tap on a reminder can bring another event to a sheet that is open.
  return <AnyEvent key={id} athleteId={athleteId} id={id} day={day} />;
}
