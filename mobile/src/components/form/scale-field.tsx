import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { NumberChoices } from '@/components/page/number-choices';
import { Field } from './field';
import type { FieldProps } from './sheet-form';

/** A whole number from 1 to `top`, in one tap. */
export function ScaleField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  top,
}: FieldProps<Values, Output> & { top: number }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const numbers = Array.from({ length: top }, (_, index) => index + 1);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <NumberChoices
        label={label}
        numbers={numbers}
        spoken={(number) => `${label} ${number}`}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
