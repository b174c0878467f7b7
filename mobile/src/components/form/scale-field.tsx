import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';
import { Field } from './field';
import { NumberGrid } from './number-grid';
import { type FieldProps, useField } from './use-field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output, number> {
  max: number;
  /** Offers "Clear" while a number is selected. */
  isOptional?: boolean;
}

/** A whole number from 1 to `max`, in one tap. */
export function ScaleField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { label, hint, max, isOptional } = props;
  const { value, setValue, clearValue, error } = useField(props);
  const numbers = Array.from({ length: max }, (_, index) => index + 1);
  const clearButton = isOptional && value !== undefined && (
    <Press label={`Clear ${label.toLowerCase()}`} feedback="fade" onPress={clearValue} style={styles.clear}>
      <Text variant="label" tone="orange">
        Clear
      </Text>
    </Press>
  );
  return (
    <Field label={label} hint={hint} error={error} end={clearButton}>
      <NumberGrid label={label} numbers={numbers} value={value} onChange={setValue} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the heading's height, so that the grid does not move when the button appears.
  clear: { ...layout.center, minHeight: size.target, marginVertical: -space.card, paddingHorizontal: space.tight },
});
