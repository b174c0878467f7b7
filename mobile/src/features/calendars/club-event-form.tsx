import { feedEventNote, NO_REMINDER } from '@cleatbook/domain/calendars/records';
import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { Choices } from '@/components/page/chip';
import { Field, FormSheet, LongTextField, type Outcome, useSheetForm } from '@/components/form';
import { nearDate } from '@/components/format';
import { EventRow } from '@/features/schedule/event-row';
import { ReminderField } from '@/features/schedule/reminder-field';
import { TYPE_OPTIONS } from '@/features/schedule/wording';

interface Props {
  editor: Editor<'feedEventNote'>;
  occurrence: Occurrence;
  feed: ActiveRecord<'calendarFeed'> | undefined;
  today: Day;
  reminders: ReminderAccess;
  onHide(): Outcome;
}

/** The type and the reminder follow the club's calendar until someone chooses another here. */
export function ClubEventForm({ editor, occurrence, feed, today, reminders, onHide }: Props): ReactNode {
  const form = useSheetForm(feedEventNote.fields, { ...editor, remove: { title: 'Hide event', run: onHide } });
  const [type, minutes] = useWatch({ control: form.control, name: ['type', 'reminderMinutes'] });
  return (
    <FormSheet form={form} title="Club event" subtitle={feed?.name} action="Save event">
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
      <LongTextField form={form} name="notes" label="Notes" placeholder="What to bring, who drives" />
    </FormSheet>
  );
}
