import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Field } from './field';
import { Input } from './input';
import type { FieldProps } from './sheet-form';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & TextInputProps;

/** `children` sit under the box, as suggestions do. Nothing is cut off at a limit: too long a text gets an error. */
export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  children,
  ...input
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        label={label}
        isInvalid={fieldState.invalid}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        {...input}
      />
      {children}
    </Field>
  );
}
