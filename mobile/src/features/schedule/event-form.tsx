import { moveEndTime } from '@cleatbook/domain/schedule/date-values';
import { createEventSchema, type EventValues, TYPE_NAMES } from '@cleatbook/domain/schedule/event-form';
import type { EventType } from '@cleatbook/domain/schedule/records';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { EventEditor } from './use-event-editor';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import {
  DateField,
  Field,
  FieldGroup,
  FormSheet,
  LongTextField,
  MoreFields,
  SegmentField,
  type SheetForm,
  TextField,
  TimeField,
  ToggleField,
  toggleValue,
  useField,
  useSheetForm,
} from '@/components/form';
import { WeekdayChips } from '@/components/page/weekday-chips';
import { TeamField } from '@/features/teams/team-field';
import { useTeams } from '@/features/teams/use-teams';
import { ReminderField } from './reminder-field';
import { TYPE_OPTIONS } from './wording';

const VENUE_OPTIONS = [
  { value: 'home', title: 'Home' },
  { value: 'away', title: 'Away' },
  { value: 'neutral', title: 'Neutral' },
  { value: null, title: 'Not sure' },
];

function WeekdaysField({ form }: { form: SheetForm<EventValues> }): ReactNode {
  const { value: weekdays = [], setValue, error } = useField({ form, name: 'weekdays' });
  const toggleWeekday = (weekday: number): void => setValue(toggleValue(weekdays, weekday).sort());
  return (
    <Field label="Every week on" error={error}>
      <WeekdayChips label="Every week on" role="checkbox" selected={weekdays} onPress={toggleWeekday} />
    </Field>
  );
}

interface Props {
  editor: EventEditor;
  reminders: ReminderAccess;
  /** Locations that were used lately, each a tap away. */
  places: readonly string[];
}

export function EventForm({ editor, reminders, places }: Props): ReactNode {
  const { opened } = editor;
  const schema = useMemo(() => createEventSchema(opened), [opened]);
  const form = useSheetForm(schema, editor);
  const { control, getValues, setValue } = form;
  const hasSeveralTeams = useTeams(opened.athleteId).length > 1;
  const [type, allDay, repeats, minutes] = useWatch({
    control,
    name: ['type', 'allDay', 'repeats', 'reminderMinutes'],
  });

  const applyTypeDefaults = (newType: EventType): void => {
    const title = getValues('title');
    if (!title || title === TYPE_NAMES[type]) setValue('title', TYPE_NAMES[newType], { shouldValidate: true });
    if ((newType === 'rest') !== (type === 'rest')) setValue('allDay', newType === 'rest');
  };
  const keepDuration = (start: string, previousStart = start): void =>
    setValue('endTime', moveEndTime(getValues('endTime'), previousStart, start), { shouldValidate: true });

  return (
    <FormSheet form={form} title={opened.isNew ? 'Add event' : 'Edit event'} action="Save event">
      <SegmentField
        isLabelHidden
        form={form}
        name="type"
        label="Type"
        options={TYPE_OPTIONS}
        onChange={applyTypeDefaults}
      />
      <FieldGroup>
        <TextField form={form} name="title" label="Title" placeholder="What is it?" autoCapitalize="words" />
        {type === 'game' && (
          <>
            <TextField
              form={form}
              name="opponent"
              label="Opponent"
              placeholder="Who do you play?"
              autoCapitalize="words"
            />
            <SegmentField isLabelHidden form={form} name="homeAway" label="Home or away" options={VENUE_OPTIONS} />
          </>
        )}
        <TextField
          form={form}
          name="location"
          label="Location"
          placeholder="Field or address"
          autoCapitalize="words"
          suggestions={places}
        />
      </FieldGroup>
      <FieldGroup>
        <DateField form={form} name="date" label="Date" />
        {!allDay && (
          <>
            <TimeField form={form} name="startTime" label="Start time" onChange={keepDuration} />
            <TimeField form={form} name="endTime" label="End time" />
          </>
        )}
        <ToggleField form={form} name="allDay" label="All day" />
      </FieldGroup>
      <FieldGroup>
        <ToggleField form={form} name="repeats" label="Repeat" />
        {repeats && (
          <>
            <WeekdaysField form={form} />
            <DateField form={form} name="endDate" label="End date" emptyText="None" />
          </>
        )}
      </FieldGroup>
      <ReminderField
        minutes={minutes}
        onChange={(chosen) => setValue('reminderMinutes', chosen)}
        access={reminders}
        isAllDay={!!allDay}
      />
      <LongTextField form={form} name="notes" label="Notes" placeholder="What to bring, who drives" />
      <MoreFields summary="Team" isInitiallyOpen={hasSeveralTeams}>
        <TeamField form={form} name="teamId" athleteId={opened.athleteId} day={opened.initial.date} />
      </MoreFields>
    </FormSheet>
  );
}
