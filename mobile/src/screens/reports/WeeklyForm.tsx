import type { Live } from '@cleatbook/domain/records/registry';
import { reportSchedule } from '@cleatbook/domain/reports/records';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { Editor } from '../../hooks/editor';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Choices } from '../../ui/Chip';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSheetForm } from '../../ui/form/sheet-form';
import { ToggleField } from '../../ui/form/ToggleField';
import { RoundButton } from '../../ui/RoundButton';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { WeekdayChips } from '../../ui/WeekdayChips';
import { addressLine, hourName, stoppedLine } from './wording';

const COMMON_HOURS = [8, 12, 18];

interface Props {
  editor: Editor<'reportSchedule'>;
  coaches: readonly Live<'coachContact'>[];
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
