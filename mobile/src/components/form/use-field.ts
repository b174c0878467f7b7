import { type Control, type FieldPath, type FieldPathValue, type FieldValues, useController } from 'react-hook-form';

interface FieldBinding<Values extends FieldValues, Output, Value> {
  form: { control: Control<Values, unknown, Output> };
  name: FieldPath<Values>;
  /** Called after the user has changed the field. */
  onChange?(value: Value, previousValue: Value | undefined): void;
}

export interface FieldProps<Values extends FieldValues, Output, Value> extends FieldBinding<Values, Output, Value> {
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  /** `undefined` while the field is empty. */
  value: Value | undefined;
  setValue(value: Value): void;
  /** Stores `null`, without calling `onChange`. */
  clearValue(): void;
  error: string | undefined;
}

/** Returns the first message in a tree of react-hook-form errors, where those of an array's items are nested. */
export function findErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(findErrorMessage).find(Boolean);
}

/** Binds a control to the field `name` of `form`. */
export function useField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
  Value = FieldPathValue<Values, Name>,
>({ form, name, onChange }: FieldBinding<Values, Output, Value> & { name: Name }): FieldState<Value> {
  const { field, fieldState } = useController<Values, FieldPath<Values>, Output>({ control: form.control, name });
  const value: Value | undefined = field.value ?? undefined;
  return {
    value,
    setValue(nextValue) {
      field.onChange(nextValue);
      onChange?.(nextValue, value);
    },
    clearValue: () => field.onChange(null),
    error: findErrorMessage(fieldState.error),
  };
}
