import { dateField as dayField } from '@cleatbook/domain/records/fields';
import { findClubEvent } from '@cleatbook/domain/calendars/copies';
import { recentPlaces } from '@cleatbook/domain/schedule/places';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useSession } from '@/features/app/context';
import { useToday } from '@/services/use-clock';
import { useEventEditor } from './use-event-editor';
import { useRecordSet } from '@/features/records/use-records';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { ClubEventScreen } from '@/features/calendars/club-event-screen';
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

function AnyEvent(params: Params): ReactNode {
  const { id = '' } = params;
  const { recordSet } = useSession().recordStore;
  const [isClubEvent] = useState(() => !!(findClubEvent(recordSet, id) ?? recordSet.get('feedEventNote', id)));
  return isClubEvent ? <ClubEventScreen athleteId={params.athleteId} id={id} /> : <TypedEvent {...params} />;
}

export function EventRoute(): ReactNode {
  const { athleteId, id, day } = useLocalSearchParams<Params>();
  // A tap on a reminder can bring another event to a sheet that is open.
  return <AnyEvent key={id} athleteId={athleteId} id={id} day={day} />;
}
