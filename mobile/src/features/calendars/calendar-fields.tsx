import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { type SheetForm, TextField } from '@/components/form';
import { ReminderField } from '@/features/schedule/reminder-field';

interface Props {
  form: SheetForm<FieldsInput<'calendarFeed'>, Fields<'calendarFeed'>>;
  reminders: ReminderAccess;
}

export function CalendarFields({ form, reminders }: Props): ReactNode {
  const { field } = useController({ control: form.control, name: 'reminderMinutes' });
  return (
    <>
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <ReminderField minutes={field.value} onChange={field.onChange} access={reminders} />
    </>
  );
}
