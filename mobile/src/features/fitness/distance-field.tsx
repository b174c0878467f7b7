import { formatDistance, fromKm, toKm, type Unit } from '@cleatbook/domain/fitness/distance';
import { DISTANCE_LIMIT_KM } from '@cleatbook/domain/fitness/records';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { Input } from '@/components/form/input';
import type { SheetForm } from '@/components/form/sheet-form';
import { type NumberValue, useTypedNumber } from '@/components/form/typed-number';

interface Props {
  form: SheetForm<FieldsInput<'workout'>, Fields<'workout'>>;
  unit: Unit;
}

/** Shows the family's unit while the form holds kilometers, so a distance that nobody retypes is never rounded. */
export function DistanceField({ form, unit }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'distanceKm' });
  const [entered, setEntered] = useState<NumberValue>();
  const stored = (value: NumberValue): NumberValue => (typeof value === 'number' ? toKm(value, unit) : value);
  const km = field.value;
  const isNumber = typeof km === 'number';
  const shown = stored(entered) === km ? entered : isNumber ? fromKm(km, unit) : km;
  const typed = useTypedNumber(shown, (value) => {
    setEntered(value);
    field.onChange(stored(value));
  });
  const label = `Distance (${unit})`;
  const range = `Distance must be between 0 and ${formatDistance(DISTANCE_LIMIT_KM, unit)}.`;
  return (
    <Field label={label} error={fieldState.error && (isNumber ? range : fieldState.error.message)}>
      <Input label={label} placeholder="Optional" inputMode="decimal" isInvalid={fieldState.invalid} {...typed} />
    </Field>
  );
}
