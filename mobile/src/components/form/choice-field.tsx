import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Choices, type Option } from '@/components/page/chip';
import { Field } from './field';
import type { FieldProps } from './sheet-form';

interface Props<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  options: readonly Option<Value>[];
  /** Called after the field has taken the value. */
  onChoose?(value: Value): void;
}

export function ChoiceField<Values extends FieldValues, Output, Value>({
  form,
  name,
  label,
  hint,
  options,
  onChoose,
}: Props<Values, Output, Value>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const choose = (value: Value): void => {
    field.onChange(value);
    onChoose?.(value);
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choices<Value> label={label} options={options} value={field.value} onChange={choose} />
    </Field>
  );
}
