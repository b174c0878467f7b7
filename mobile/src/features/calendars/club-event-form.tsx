import { getClubOccurrence, getFeedSettings } from '@cleatbook/domain/calendars/club-occurrences';
import { getNoteChanges } from '@cleatbook/domain/calendars/overrides';
import { feedEventNote, NO_REMINDER } from '@cleatbook/domain/calendars/records';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { homeAway } from '@cleatbook/domain/schedule/records';
import { capitalized } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FieldGroup,
  FormSheet,
  LongTextField,
  SegmentField,
  TextField,
  ToggleField,
  useSheetForm,
} from '@/components/form';
import { Row } from '@/components/page/row';
import type { Editor } from '@/features/records/use-editor';
import { useRecordSet } from '@/features/records/use-records';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { ReminderField } from '@/features/schedule/reminder-field';
import { useDeleteOccurrence } from '@/features/schedule/use-schedule';
import { TYPE_OPTIONS } from '@/features/schedule/wording';
import { useToday } from '@/services/use-clock';
import { formatEventDate } from './wording';

const CLUB_TYPE_OPTIONS = [...TYPE_OPTIONS, { value: 'other', title: 'Other' }];
const SIDE_OPTIONS = homeAway.options.map((value) => ({ value, title: capitalized(value) }));

interface Props {
  editor: Editor<'feedEventNote'>;
  event: ActiveRecord<'feedEvent'>;
}

/** The fields open with the club's values. Only those that the user changes are saved, so the rest follow the club. */
export function ClubEventForm({ editor, event }: Props): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const reminders = useReminderAccess();
  const hideOccurrence = useDeleteOccurrence();
  const occurrence = getClubOccurrence(recordSet, event);
  const [initial] = useState<Props['editor']['initial']>({
    ...editor.initial,
    type: occurrence.type ?? 'other',
    opponent: occurrence.opponent,
    homeAway: occurrence.homeAway,
    cancelled: occurrence.cancelled,
  });
  const form = useSheetForm(feedEventNote.fields, {
    ...editor,
    initial,
    onSave: ({ athleteId, hidden }, changes) => editor.onSave({ athleteId, hidden }, getNoteChanges(event, changes)),
    remove: { title: 'Hide event', run: () => hideOccurrence(occurrence) },
  });
  const [type, isCancelled, minutes] = useWatch({
    control: form.control,
    name: ['type', 'cancelled', 'reminderMinutes'],
  });
  return (
    <FormSheet
      form={form}
      title="Club event"
      subtitle={recordSet.get('calendarFeed', event.feedId)?.name}
      action="Save event"
    >
      <FieldGroup>
        <Row title={event.title} detail={formatEventDate(occurrence, today)} />
        <ToggleField form={form} name="cancelled" label="Canceled" />
        <LongTextField form={form} name="notes" label="Notes" placeholder="What to bring, who drives" />
      </FieldGroup>
      <ChoiceField form={form} name="type" label="Type" options={CLUB_TYPE_OPTIONS} />
      {type === 'game' && (
        <FieldGroup>
          <TextField
            form={form}
            name="opponent"
            label="Opponent"
            placeholder={event.opponent ?? undefined}
            autoCapitalize="words"
          />
          <SegmentField form={form} name="homeAway" label="Home or away" options={SIDE_OPTIONS} isLabelHidden />
        </FieldGroup>
      )}
      {!isCancelled && (
        <ReminderField
          minutes={minutes ?? getFeedSettings(recordSet, event).reminderMinutes}
          onChange={(value) => form.setValue('reminderMinutes', value ?? NO_REMINDER)}
          access={reminders}
          isAllDay={occurrence.allDay}
        />
      )}
    </FormSheet>
  );
}
