import { endAfterMove, eventForm, type EventValues, TYPE_NAMES } from '@cleatbook/domain/schedule/event-form';
import type { EventType } from '@cleatbook/domain/schedule/records';
import { type ReactNode, useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { EventEditor } from './use-event-editor';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { Chip, ChipRow } from '@/components/page/chip';
import { ChoiceField } from '@/components/form/choice-field';
import { Field, FieldPair } from '@/components/form/field';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { ProseField } from '@/components/form/prose-field';
import { type SheetForm, useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';
import { ToggleField } from '@/components/form/toggle-field';
import { WeekdayChips } from '@/components/page/weekday-chips';
import { ReminderField } from './reminder-field';
import { TYPE_OPTIONS } from './wording';

const SIDES = [
  { value: 'home', title: 'Home' },
  { value: 'away', title: 'Away' },
  { value: null, title: 'Not Sure' },
];

function WeekdaysField({ form }: { form: SheetForm<EventValues> }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
  const selected = field.value;
  const toggleWeekday = (weekday: number): void =>
    field.onChange(
      selected.includes(weekday) ? selected.filter((other) => other !== weekday) : [...selected, weekday].sort(),
    );
  return (
    <Field label="Every week on" error={fieldState.error?.message}>
      <WeekdayChips label="Every week on" role="checkbox" selected={selected} onPress={toggleWeekday} />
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
  const schema = useMemo(() => eventForm(opened), [opened]);
  const form = useSheetForm(schema, editor);
  const { control, getValues, setValue } = form;
  const [type, allDay, repeats, minutes] = useWatch({
    control,
    name: ['type', 'allDay', 'repeats', 'reminderMinutes'],
  });
  const hasLocation = useWatch({ control, name: 'location', compute: Boolean });

  const followType = (chosen: EventType): void => {
    const title = getValues('title');
    if (!title || title === TYPE_NAMES[type]) setValue('title', TYPE_NAMES[chosen], { shouldValidate: true });
    if ((chosen === 'rest') !== (type === 'rest')) setValue('allDay', chosen === 'rest');
  };
  const followStart = (start: string, before = start): void =>
    setValue('endTime', endAfterMove(getValues('endTime'), before, start), { shouldValidate: true });

  return (
    <FormSheet form={form} title={opened.isNew ? 'Add Event' : 'Edit Event'} action="Save Event">
      <ChoiceField form={form} name="type" label="Type" options={TYPE_OPTIONS} onChoose={followType} />
      <TextField form={form} name="title" label="Title" autoCapitalize="words" />
      {type === 'game' && (
        <>
          <TextField form={form} name="opponent" label="Opponent" autoCapitalize="words" />
          <ChoiceField form={form} name="homeAway" label="Home or away" options={SIDES} />
        </>
      )}
      <MomentField form={form} name="date" label="Date" mode="date" />
      {!allDay && (
        <FieldPair>
          <MomentField form={form} name="startTime" label="Start time" mode="time" onPick={followStart} />
          <MomentField form={form} name="endTime" label="End time" mode="time" />
        </FieldPair>
      )}
      <ToggleField form={form} name="allDay" label="All day" />
      <ToggleField form={form} name="repeats" label="Repeat" />
      {repeats && (
        <>
          <WeekdaysField form={form} />
          <MomentField form={form} name="endDate" label="End date" mode="date" emptyText="No end date" />
        </>
      )}
      <TextField form={form} name="location" label="Location" autoCapitalize="words">
        {!hasLocation && places.length > 0 && (
          <ChipRow label="Recent locations">
            {places.map((place) => (
              <Chip key={place} title={place} onPress={() => setValue('location', place)} />
            ))}
          </ChipRow>
        )}
      </TextField>
      <ReminderField
        minutes={minutes}
        onChange={(chosen) => setValue('reminderMinutes', chosen)}
        access={reminders}
        isAllDay={!!allDay}
      />
      <ProseField form={form} name="notes" label="Notes" placeholder="What to bring, who drives" />
    </FormSheet>
  );
}
