import { feedEventNote, NO_REMINDER } from '@cleatbook/domain/calendars/records';
import type { Day } from '@cleatbook/domain/days';
import type { Live } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '../../hooks/editor';
import type { ReminderAccess } from '../../hooks/reminders';
import { Choices } from '../../ui/Chip';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { ProseField } from '../../ui/form/ProseField';
import { type Outcome, useSheetForm } from '../../ui/form/sheet-form';
import { nearDate } from '../../ui/format';
import { EventRow } from '../schedule/EventRow';
import { ReminderField } from '../schedule/ReminderField';
import { TYPE_OPTIONS } from '../schedule/wording';

interface Props {
  editor: Editor<'feedEventNote'>;
  occurrence: Occurrence;
  feed: Live<'calendarFeed'> | undefined;
  today: Day;
  reminders: ReminderAccess;
  onHide(): Outcome;
}

/** The type and the reminder follow the club's calendar until someone chooses another here. */
export function ClubEventForm({ editor, occurrence, feed, today, reminders, onHide }: Props): ReactNode {
  const form = useSheetForm(feedEventNote.fields, { ...editor, remove: { title: 'Hide Event', run: onHide } });
  const [type, minutes] = useWatch({ control: form.control, name: ['type', 'reminderMinutes'] });
  return (
    <FormSheet form={form} title="Club Event" subtitle={feed?.name} action="Save Event">
      <Field hint="The club sets the time and place. What you add here stays when they change.">
        <EventRow occurrence={occurrence} date={nearDate(occurrence.day, today)} />
      </Field>
      <Field label="Type">
        <Choices
          label="Type"
          options={TYPE_OPTIONS}
          value={type ?? occurrence.type}
          onChange={(chosen) => form.setValue('type', chosen)}
        />
      </Field>
      {!occurrence.cancelled && (
        <ReminderField
          minutes={minutes ?? feed?.reminderMinutes}
          onChange={(chosen) => form.setValue('reminderMinutes', chosen ?? NO_REMINDER)}
          access={reminders}
          isAllDay={occurrence.allDay}
        />
      )}
      <ProseField form={form} name="notes" label="Notes" placeholder="What to bring, who drives" />
    </FormSheet>
  );
}
