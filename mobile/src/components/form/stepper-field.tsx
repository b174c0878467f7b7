import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { FieldRow, RowContent } from './field';
import { NumberGrid } from './number-grid';
import { NumberInput } from './number-input';
import { StepButton } from './step-button';
import { type StepperRange, stepValue } from './stepper-model';
import { type FieldProps, useField } from './use-field';
import type { NumberValue } from './use-number-input';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output, NumberValue>, StepperRange {
  /** Shown in place of `label`, which still names the controls. */
  title?: string;
  step?: number;
  /** Common values, each one tap away. */
  presets?: readonly number[];
}

/** A whole number that can be stepped or typed. The buttons stop at `min` and `max`; the schema judges typed input. */
export function StepperField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { label, title = label, hint, min, max, isOptional, step = 1, presets } = props;
  const { value, setValue, error } = useField(props);
  const applyStep = (delta: number, isRepeat: boolean): void => {
    const nextValue = stepValue(value, delta, { min, max, isOptional: isOptional && !isRepeat });
    if (nextValue === value) return;
    triggerHaptic('selection');
    setValue(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue ?? 'Unknown'));
  };
  const control = (
    <>
      <StepButton
        direction={-1}
        label={`Decrease ${label.toLowerCase()}`}
        onStep={(isRepeat) => applyStep(-step, isRepeat)}
      />
      <NumberInput label={label} value={value} onChange={setValue} isInvalid={!!error} />
      <StepButton
        direction={1}
        label={`Increase ${label.toLowerCase()}`}
        onStep={(isRepeat) => applyStep(step, isRepeat)}
      />
    </>
  );
  return (
    <FieldRow label={title} hint={hint} error={error} end={control}>
      {presets && (
        <RowContent>
          <NumberGrid label={label} numbers={presets} value={value} onChange={setValue} />
        </RowContent>
      )}
    </FieldRow>
  );
}
