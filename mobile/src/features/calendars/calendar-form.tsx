import { calendarFeed } from '@cleatbook/domain/calendars/records';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { FormSheet } from '@/components/form/form-sheet';
import { useSheetForm } from '@/components/form/sheet-form';
import { Text } from '@/components/text';
import { CalendarFields } from './calendar-fields';

interface Props {
  editor: Editor<'calendarFeed'>;
  reminders: ReminderAccess;
}

export function CalendarForm({ editor, reminders }: Props): ReactNode {
  const form = useSheetForm(calendarFeed.fields, editor);
  return (
    <FormSheet form={form} title="Edit Calendar" action="Save Calendar">
      <CalendarFields form={form} reminders={reminders} />
      <Text variant="detail" tone="muted">
        Deleting a calendar takes its events off the schedule. Workouts and game reviews stay.
      </Text>
    </FormSheet>
  );
}
