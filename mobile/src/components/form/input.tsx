import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useType } from '@/components/text';
import { color, layout, size, space } from '@/theme/tokens';

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box. In a form, use `TextField`. */
export function Input({ label, isInvalid, style, onBlur, ...props }: InputProps): ReactNode {
  const type = useType('body');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={color.muted}
      selectionColor={color.green}
      {...type}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[type.style, box.plain, styles.text, isFocused && styles.focused, isInvalid && box.invalid, style]}
    />
  );
}

export const box = StyleSheet.create({
  plain: { ...layout.surface, minHeight: size.field, paddingHorizontal: space.inset, paddingVertical: space.card },
  invalid: { borderColor: color.red },
});

const styles = StyleSheet.create({
  text: { color: color.text, outlineWidth: 0, outlineStyle: 'solid' },
  focused: { borderColor: color.muted },
});
