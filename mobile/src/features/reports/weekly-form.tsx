import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { reportSchedule } from '@cleatbook/domain/reports/records';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Editor } from '@/features/records/use-editor';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Choices } from '@/components/page/chip';
import { Field } from '@/components/form/field';
import { FormSheet } from '@/components/form/form-sheet';
import { useSheetForm } from '@/components/form/sheet-form';
import { ToggleField } from '@/components/form/toggle-field';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { Toggle } from '@/components/page/toggle';
import { WeekdayChips } from '@/components/page/weekday-chips';
import { addressLine, hourName, stoppedLine } from './wording';

const COMMON_HOURS = [8, 12, 18];

interface Props {
  editor: Editor<'reportSchedule'>;
  coaches: readonly ActiveRecord<'coachContact'>[];
  timeZone: string;
  onAddCoach(): void;
}

function HourPicker({ hour, onChange }: { hour: number; onChange(hour: number): void }): ReactNode {
  const options = COMMON_HOURS.map((value) => ({ value, title: hourName(value) }));
  return (
    <>
      <View style={layout.inline}>
        <RoundButton icon={Minus} label="An hour earlier" onPress={() => onChange((hour + 23) % 24)} />
        <Text aria-live="polite" variant="title" centered tabular style={layout.fill}>
          {hourName(hour)}
        </Text>
        <RoundButton icon={Plus} label="An hour later" onPress={() => onChange((hour + 1) % 24)} />
      </View>
      <Choices label="Common hours" options={options} value={hour} onChange={onChange} />
    </>
  );
}

export function WeeklyForm({ editor, coaches, timeZone, onAddCoach }: Props): ReactNode {
  const known = (ids: readonly string[]): string[] => ids.filter((id) => coaches.some((coach) => coach.id === id));
  const schema = reportSchedule.fields.refine(({ enabled, recipientIds }) => !enabled || known(recipientIds).length, {
    path: ['recipientIds'],
    error: 'Pick at least one coach.',
  });
  const form = useSheetForm(schema, editor);
  const weekday = useController({ control: form.control, name: 'weekday' }).field;
  const hour = useController({ control: form.control, name: 'hour' }).field;
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'recipientIds' });
  const choose = (id: string, isOn: boolean): void =>
    chosen.onChange(known(isOn ? [...chosen.value, id] : chosen.value.filter((other) => other !== id)));
  return (
    <FormSheet form={form} title="Auto-Report" subtitle="Notes and reflections are never sent." action="Save Settings">
      <ToggleField form={form} name="enabled" label="Send Every Week" />
      <Field label="Day">
        <WeekdayChips label="Day" role="radio" selected={[weekday.value]} onPress={weekday.onChange} />
      </Field>
      <Field label="Hour" hint={`In your family’s time zone, ${timeZone.replaceAll('_', ' ')}.`}>
        <HourPicker hour={hour.value} onChange={hour.onChange} />
      </Field>
      <Field label="Send to" error={fieldState.error?.message}>
        {coaches.length > 0 && (
          <RowGroup>
            {coaches.map((coach) => (
              <Toggle
                key={coach.id}
                title={coach.name}
                detail={stoppedLine(coach) ?? addressLine(coach)}
                isOn={chosen.value.includes(coach.id)}
                onChange={(isOn) => choose(coach.id, isOn)}
              />
            ))}
          </RowGroup>
        )}
        <Button icon={Plus} title="Add Coach" onPress={onAddCoach} />
      </Field>
    </FormSheet>
  );
}
