import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field } from './field';
import { Input } from './input';
import type { FieldProps } from './sheet-form';
import { useTypedNumber } from './typed-number';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  isDecimal?: boolean;
  placeholder?: string;
};

/** A number that is typed, such as a year. One that is counted takes a `StepperField`. */
export function NumberField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  isDecimal,
  placeholder,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const typed = useTypedNumber(field.value, field.onChange);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        label={label}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        inputMode={isDecimal ? 'decimal' : 'numeric'}
        {...typed}
      />
    </Field>
  );
}
