import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { feel } from '@/components/haptics';
import { useMetrics } from '@/theme/metrics';
import { RoundButton } from '@/components/page/round-button';
import { useType } from '@/components/text';
import { color, layout, size } from '@/theme/tokens';
import { Field } from './field';
import type { FieldProps } from './sheet-form';
import { useTypedNumber } from './typed-number';

const REPEAT_MS = 90;

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The buttons stop at these. A typed value is the schema's to judge. */
  min: number;
  max: number;
  step?: number;
  /** Under the stepper, as one-tap values are. */
  children?: ReactNode;
}

export function StepperField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  min,
  max,
  step = 1,
  children,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const typed = useTypedNumber(field.value, field.onChange);
  const type = useType(useMetrics().isNarrow ? 'section' : 'title');
  const [held, setHeld] = useState(0);

  const move = (by: number): void => {
    const value: unknown = form.getValues(name);
    const next = Math.min(max, Math.max(min, (typeof value === 'number' ? Math.round(value) : 0) + by));
    if (next !== value) feel('selection');
    field.onChange(next);
  };
  const repeat = useEffectEvent(() => move(held));
  useEffect(() => {
    if (!held) return undefined;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (by: number): ReactNode => (
    <RoundButton
      icon={by < 0 ? Minus : Plus}
      label={`${by < 0 ? 'Decrease' : 'Increase'} ${label.toLowerCase()}`}
      delayLongPress={350}
      onPress={() => move(by)}
      onLongPress={() => setHeld(by)}
      onPressOut={() => setHeld(0)}
    />
  );
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.stepper}>
        {button(-step)}
        <TextInput
          aria-label={label}
          inputMode="numeric"
          keyboardAppearance="dark"
          selectTextOnFocus
          placeholder="–"
          placeholderTextColor={color.muted}
          selectionColor={color.green}
          {...type}
          {...typed}
          style={[type.style, styles.value, fieldState.invalid && styles.invalid]}
        />
        {button(step)}
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', maxWidth: 200 },
  value: {
    ...layout.fill,
    minHeight: size.round,
    padding: 0,
    color: color.text,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  invalid: { color: color.red },
});
