import { calendarFeed } from '@cleatbook/domain/calendars/records';
import type { ReactNode } from 'react';
import type { Editor } from '../../hooks/editor';
import type { ReminderAccess } from '../../hooks/reminders';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSheetForm } from '../../ui/form/sheet-form';
import { Text } from '../../ui/Text';
import { CalendarFields } from './CalendarFields';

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
