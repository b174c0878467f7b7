import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { reportSchedule } from '@cleatbook/domain/reports/records';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import {
  Field,
  FieldGroup,
  FormSheet,
  SelectField,
  ToggleField,
  toggleValue,
  useField,
  useSheetForm,
} from '@/components/form';
import { AddRow } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { WeekdayChips } from '@/components/page/weekday-chips';
import { addressLine, hourName, stoppedLine } from './wording';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface Props {
  editor: Editor<'reportSchedule'>;
  coaches: readonly ActiveRecord<'coachContact'>[];
  timeZone: string;
  onAddCoach(): void;
}

export function WeeklyForm({ editor, coaches, timeZone, onAddCoach }: Props): ReactNode {
  const filterKnownIds = (ids: readonly string[]): string[] =>
    ids.filter((id) => coaches.some((coach) => coach.id === id));
  const schema = reportSchedule.fields.refine(
    ({ enabled, recipientIds }) => !enabled || filterKnownIds(recipientIds).length,
    {
      path: ['recipientIds'],
      error: 'Pick at least one coach.',
    },
  );
  const form = useSheetForm(schema, editor);
  const weekday = useController({ control: form.control, name: 'weekday' }).field;
  const { value: recipientIds = [], setValue, error } = useField({ form, name: 'recipientIds' });
  return (
    <FormSheet form={form} title="Auto-report" action="Save settings">
      <FieldGroup footer={`In your family’s time zone, ${timeZone.replaceAll('_', ' ')}.`}>
        <ToggleField form={form} name="enabled" label="Send every week" />
        <Field label="Day">
          <WeekdayChips label="Day" role="radio" selected={[weekday.value]} onPress={weekday.onChange} />
        </Field>
        <SelectField
          form={form}
          name="hour"
          label="Hour"
          options={HOURS.map((value) => ({ value, title: hourName(value) }))}
        />
      </FieldGroup>
      <Field label="Send to" hint="Notes and reflections are never sent." error={error}>
        <FieldGroup>
          {coaches.map((coach) => (
            <Toggle
              key={coach.id}
              title={coach.name}
              detail={stoppedLine(coach) ?? addressLine(coach)}
              isOn={recipientIds.includes(coach.id)}
              onChange={() => setValue(filterKnownIds(toggleValue(recipientIds, coach.id)))}
            />
          ))}
          <AddRow title="Add coach" onPress={onAddCoach} />
        </FieldGroup>
      </Field>
    </FormSheet>
  );
}
