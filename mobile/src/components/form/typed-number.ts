import { readNumber } from '@cleatbook/domain/numbers';
import { useState } from 'react';

/** A form's value for a number: text stays text when it cannot be read, and the schema then says why. */
export type NumberValue = number | string | null | undefined;

function valueOf(text: string): NumberValue {
  if (text.trim() === '') return null;
  const read = readNumber(text);
  return 'value' in read ? read.value : text;
}

/** Props for a text box that holds a number. It shows what was typed ("2,") for as long as that still means the value. */
export function useTypedNumber(
  value: NumberValue,
  onChange: (value: NumberValue) => void,
): { value: string; onChangeText(text: string): void } {
  const [typed, setTyped] = useState('');
  return {
    value: valueOf(typed) === (value ?? null) ? typed : String(value ?? ''),
    onChangeText(text) {
      setTyped(text);
      onChange(valueOf(text));
    },
  };
}
