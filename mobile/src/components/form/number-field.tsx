import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import { FieldRow } from './field';
import { NumberInput } from './number-input';
import { type FieldProps, useField } from './use-field';
import type { NumberValue } from './use-number-input';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output, NumberValue> {
  isDecimal?: boolean;
  /** Follows the number, as in "cm". */
  unit?: string;
  /** A few characters, as in "YYYY". */
  placeholder?: string;
}

/** A number that is typed, such as a year. A count takes a `StepperField`. */
export function NumberField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { label, hint, isDecimal, unit, placeholder } = props;
  const { value, setValue, error } = useField(props);
  const control = (
    <>
      <NumberInput
        label={label}
        value={value}
        onChange={setValue}
        isDecimal={isDecimal}
        isInvalid={!!error}
        placeholder={placeholder}
      />
      {unit !== undefined && (
        <Text variant="label" tone="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </>
  );
  return <FieldRow label={label} hint={hint} error={error} end={control} />;
}

const styles = StyleSheet.create({ unit: { paddingRight: space.tight } });
