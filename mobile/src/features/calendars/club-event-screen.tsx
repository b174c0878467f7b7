import { findClubEvent } from '@cleatbook/domain/calendars/copies';
import { feedEventNote } from '@cleatbook/domain/calendars/records';
import { type ReactNode, useState } from 'react';
import { FormSheet, LongTextField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useRecordSet } from '@/features/records/use-records';
import { ClubEventForm } from './club-event-form';

function OrphanedNoteForm({ editor }: { editor: Editor<'feedEventNote'> }): ReactNode {
  const form = useSheetForm(feedEventNote.fields, editor);
  return (
    <FormSheet form={form} title={editor.initial.eventTitle ?? 'Club event'} action="Save note">
      <Notice text="This event is no longer in a club calendar." />
      <LongTextField form={form} name="notes" label="Notes" />
    </FormSheet>
  );
}

export function ClubEventScreen({ athleteId, id }: { athleteId: string; id: string }): ReactNode {
  const currentEvent = findClubEvent(useRecordSet(), id);
  // A refresh may remove the event while a note is being typed.
  const [initialEvent] = useState(currentEvent);
  const defaults = { athleteId: initialEvent?.athleteId ?? athleteId };
  const editor = useEditor('feedEventNote', { noun: 'Note', derivedId: id, defaults });
  if (!editor) return <NotFoundScreen />;
  if (!initialEvent) return <OrphanedNoteForm editor={editor} />;
  return <ClubEventForm editor={editor} event={currentEvent ?? initialEvent} />;
}
