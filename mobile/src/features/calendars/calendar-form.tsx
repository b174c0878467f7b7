import { calendarFeed } from '@cleatbook/domain/calendars/records';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { FormSheet, useSheetForm } from '@/components/form';
import { Text } from '@/components/text';
import { CalendarFields } from './calendar-fields';

interface Props {
  editor: Editor<'calendarFeed'>;
  reminders: ReminderAccess;
}

export function CalendarForm({ editor, reminders }: Props): ReactNode {
  const form = useSheetForm(calendarFeed.fields, editor);
  return (
    <FormSheet form={form} title="Edit calendar" action="Save calendar">
      <CalendarFields form={form} reminders={reminders} />
      <Text variant="detail" tone="muted" centered>
        Deleting a calendar takes its events off the schedule. Workouts and game reviews stay.
      </Text>
    </FormSheet>
  );
}
