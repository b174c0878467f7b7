import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Toggle } from '@/components/page/toggle';
import type { FieldProps } from './sheet-form';

export function ToggleField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <Toggle isCard title={label} detail={hint} isOn={!!field.value} onChange={field.onChange} />;
}
