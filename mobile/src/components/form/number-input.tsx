import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { color, layout, radius, space } from '@/theme/tokens';
import { BareInput } from './input';
import { type NumberValue, useNumberInput } from './use-number-input';

/** The chip stops growing at this many characters. Longer input scrolls inside it. */
const MAX_VISIBLE_LENGTH = 7;

interface Props {
  label: string;
  value: NumberValue;
  onChange(value: NumberValue): void;
  isDecimal?: boolean;
  isInvalid?: boolean;
  placeholder?: string;
}

/** A value chip whose number can be typed. An empty one is `null`. */
export function NumberInput({ value, onChange, isDecimal, placeholder = '–', ...props }: Props): ReactNode {
  const inputProps = useNumberInput(value, onChange);
  return (
    <View style={styles.target}>
      <View style={styles.chip}>
        {/* A text input does not size to its content, so a hidden copy sizes the chip. */}
        <Text aria-hidden variant="monoValue" style={styles.sizer}>
          {(inputProps.value || placeholder).slice(0, MAX_VISIBLE_LENGTH)}
        </Text>
      </View>
      <BareInput
        selectTextOnFocus
        variant="monoValue"
        inputMode={isDecimal ? 'decimal' : 'numeric'}
        placeholder={placeholder}
        {...props}
        {...inputProps}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: space.hair },
  chip: {
    ...layout.center,
    minWidth: 62,
    minHeight: 36,
    paddingHorizontal: space.card,
    paddingVertical: space.hair,
    borderRadius: radius.chip,
    backgroundColor: color.display,
  },
  sizer: { opacity: 0 },
  input: { position: 'absolute', inset: 0, width: '100%', color: color.orange, textAlign: 'center' },
});
