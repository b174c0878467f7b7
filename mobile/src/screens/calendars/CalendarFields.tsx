import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { ReminderAccess } from '../../hooks/reminders';
import type { SheetForm } from '../../ui/form/sheet-form';
import { TextField } from '../../ui/form/TextField';
import { ReminderField } from '../schedule/ReminderField';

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
