import { readNumber } from '@cleatbook/domain/numbers';
import { useState } from 'react';

/** A form's value for a number. Text that cannot be parsed stays text, so that the schema can say why. */
export type NumberValue = number | string | null | undefined;

function parseInput(text: string): NumberValue {
  if (text.trim() === '') return null;
  const result = readNumber(text);
  return 'value' in result ? result.value : text;
}

/** Returns the props of a text input for a number. It keeps the raw input ("2,") while that parses to `value`. */
export function useNumberInput(
  value: NumberValue,
  onChange: (value: NumberValue) => void,
): { value: string; onChangeText(text: string): void } {
  const [input, setInput] = useState('');
  return {
    value: parseInput(input) === (value ?? null) ? input : String(value ?? ''),
    onChangeText(text) {
      setInput(text);
      onChange(parseInput(text));
    },
  };
}
