import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { Text } from '@/components/text';
import { size, space } from '@/theme/tokens';
import { FieldRow } from './field';
import { BareInput } from './input';

export type TextRowInputProps = Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur'>;

interface Props extends TextRowInputProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A row with a label over its text input. The label is orange while the input has focus. */
export function TextRow({ label, hint, error, children, style, ...inputProps }: Props): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldRow hint={hint} error={error}>
      <Text
        aria-hidden
        suppressHighlighting
        variant="strong"
        tone={isFocused ? 'orange' : 'text'}
        onPress={() => inputRef.current?.focus()}
        style={styles.label}
      >
        {label}
      </Text>
      <BareInput
        ref={inputRef}
        label={label}
        placeholder="Type here"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
      />
      {children}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.card },
  input: {
    minHeight: size.target,
    marginTop: -space.tight,
    paddingTop: 10,
    paddingBottom: space.card,
  },
});
