import type { Unit } from '@cleatbook/domain/fitness/distance';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getInputSymbols, joinInputTexts, parseTestValue, toInputTexts } from '@cleatbook/domain/fitness-tests/input';
import { Fragment, type ReactNode, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { BareInput, FieldRow, type NumberValue, useField } from '@/components/form';
import { Text } from '@/components/text';
import { useUnit } from '@/features/fitness/use-unit';
import { color, radius, size, space } from '@/theme/tokens';

interface InputsProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  test: FitnessTest;
  label: string;
  /** A stored value, or the text that could not be parsed as one. */
  value: NumberValue;
  isLarge?: boolean;
  isInvalid?: boolean;
  onChange(value: NumberValue): void;
}

function parseTexts(test: FitnessTest, texts: readonly string[], unit: Unit): NumberValue {
  const input = joinInputTexts(test, texts, unit);
  return input === '' ? null : (parseTestValue(test, input, unit).data ?? input);
}

/** The text boxes of a value, each followed by its unit, for a parent that lays them out in a row. */
export function TestValueInputs({
  test,
  label,
  value,
  isLarge,
  autoFocus,
  onChange,
  ...props
}: InputsProps): ReactNode {
  const unit = useUnit();
  const symbols = getInputSymbols(test, unit);
  const [input, setInput] = useState<{ texts: string[]; value: NumberValue; symbols: string }>();
  const getTexts = (): string[] => {
    // The raw input ("4,") stays while it stands for `value`. A value that nobody retypes is never rounded.
    if (input && input.value === (value ?? null) && input.symbols === symbols.join()) return input.texts;
    if (typeof value === 'number') return toInputTexts(test, value, unit);
    return symbols.map((_, index) => (index === symbols.length - 1 ? (value ?? '') : ''));
  };
  const changeText = (text: string, changedIndex: number): void => {
    const texts = getTexts().map((other, index) => (index === changedIndex ? text : other));
    const nextValue = parseTexts(test, texts, unit);
    setInput({ texts, value: nextValue, symbols: symbols.join() });
    onChange(nextValue);
  };
  const focusIndex = test.measure === 'height' ? 0 : symbols.length - 1;
  return symbols.map((symbol, index) => (
    <Fragment key={symbol}>
      <BareInput
        {...props}
        selectTextOnFocus
        autoFocus={autoFocus && index === focusIndex}
        label={symbol ? `${label} (${symbol})` : label}
        variant={isLarge ? 'hero' : 'monoValue'}
        inputMode={test.measure === 'count' ? 'numeric' : 'decimal'}
        placeholder="–"
        value={getTexts()[index]}
        onChangeText={(text) => changeText(text, index)}
        style={[styles.input, index < symbols.length - 1 && styles.narrowInput, isLarge && styles.largeInput]}
      />
      {!!symbol && (
        <Text aria-hidden variant="label" tone="muted" style={styles.symbol}>
          {symbol}
        </Text>
      )}
    </Fragment>
  ));
}

interface FieldProps<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output> };
  name: FieldPath<Values>;
  label: string;
  test: FitnessTest;
  hint?: string;
  onChange?(value: NumberValue): void;
}

/** A row that shows a test's value in the family's units, while the form holds it in stored units. */
export function TestValueField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactNode {
  const { label, test, hint } = props;
  const unit = useUnit();
  const { value, setValue, error } = useField<Values, Output, FieldPath<Values>, NumberValue>(props);
  const parseError = typeof value === 'string' ? parseTestValue(test, value, unit, label).error : undefined;
  return (
    <FieldRow
      label={label}
      hint={hint}
      error={error && (parseError?.issues[0]?.message ?? error)}
      end={<TestValueInputs test={test} label={label} value={value} isInvalid={!!error} onChange={setValue} />}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    width: 96,
    minHeight: size.target,
    borderRadius: radius.chip,
    backgroundColor: color.display,
    color: color.orange,
    textAlign: 'center',
  },
  narrowInput: { width: 56 },
  largeInput: { flexGrow: 1, minHeight: 76, borderRadius: radius.control, backgroundColor: color.control },
  symbol: { flexShrink: 0, paddingRight: space.tight },
});
