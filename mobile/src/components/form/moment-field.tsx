import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useToday } from '@/features/app/use-clock';
import { useServices } from '@/features/app/context';
import { clock, nearDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { Field } from './field';
import { box } from './input';
import type { FieldProps, SheetForm } from './sheet-form';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps<Values, Output>, 'form'> {
  form: Pick<SheetForm<Values, Output>, 'control'>;
  /** A date is `YYYY-MM-DD` and a time `HH:MM`. */
  mode: 'date' | 'time';
  /** What no value means, as in "No end date". It makes the field clearable. */
  emptyText?: string;
  /** Called after the field has taken the value, with the one before it. */
  onPick?(value: string, before: string | undefined): void;
}

export function MomentField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  mode,
  emptyText,
  onPick,
}: Props<Values, Output>): ReactNode {
  const { MomentPicker } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const today = useToday();
  const value: string | undefined = field.value ?? undefined;
  const shown = value ? (mode === 'date' ? nearDate(value, today) : clock(value)) : (emptyText ?? 'Choose');
  const pick = (picked: string): void => {
    field.onChange(picked);
    onPick?.(picked, value);
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={layout.inline}>
        <View style={layout.fill}>
          <MomentPicker mode={mode} label={label} spoken={shown} value={value} onChange={pick}>
            <View style={[box.plain, layout.inline, fieldState.invalid && box.invalid]}>
              <Text tone={value ? 'text' : 'muted'} style={layout.fill}>
                {shown}
              </Text>
              <Icon glyph={mode === 'date' ? CalendarDays : Clock} tone="muted" />
            </View>
          </MomentPicker>
        </View>
        {emptyText !== undefined && value !== undefined && (
          <RoundButton icon={X} label={`Clear ${label.toLowerCase()}`} onPress={() => field.onChange(null)} />
        )}
      </View>
    </Field>
  );
}
