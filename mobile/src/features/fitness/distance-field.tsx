import { formatDistance, fromKm, toKm, type Unit } from '@cleatbook/domain/fitness/distance';
import { DISTANCE_LIMIT_KM } from '@cleatbook/domain/fitness/records';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldRow, NumberInput, type NumberValue, type SheetForm } from '@/components/form';

interface Props {
  form: SheetForm<FieldsInput<'workout'>, Fields<'workout'>>;
  unit: Unit;
}

/** Shows the family's unit while the form holds kilometers, so a distance that nobody retypes is never rounded. */
export function DistanceField({ form, unit }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'distanceKm' });
  const [input, setInput] = useState<NumberValue>();
  const convertToKm = (value: NumberValue): NumberValue => (typeof value === 'number' ? toKm(value, unit) : value);
  const km = field.value;
  const isNumber = typeof km === 'number';
  const storedDistance = isNumber ? fromKm(km, unit) : km;
  const changeDistance = (value: NumberValue): void => {
    setInput(value);
    field.onChange(convertToKm(value));
  };
  const label = `Distance (${unit})`;
  const rangeError = `Distance must be between 0 and ${formatDistance(DISTANCE_LIMIT_KM, unit)}.`;
  const control = (
    <NumberInput
      isDecimal
      label={label}
      value={convertToKm(input) === km ? input : storedDistance}
      isInvalid={fieldState.invalid}
      onChange={changeDistance}
    />
  );
  return (
    <FieldRow
      label={label}
      error={fieldState.error && (isNumber ? rangeError : fieldState.error.message)}
      end={control}
    />
  );
}
