import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getTypeProps, type Variant } from '@/components/text';
import { color, radius, space } from '@/theme/tokens';

/** Android draws `selectionColor` opaque behind the text, where it would hide an orange number. iOS tints it. */
const SELECTION_COLORS = Platform.select<TextInputProps>({
  android: { selectionColor: color.inactive, cursorColor: color.orange, selectionHandleColor: color.orange },
  default: { selectionColor: color.orange },
});

interface InputProps extends TextInputProps {
  label: string;
  variant?: Variant;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's type and colours, with no box around it. */
export function BareInput({ label, variant = 'body', isInvalid, style, ...props }: InputProps): ReactNode {
  const typeProps = getTypeProps(variant);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={isInvalid ? color.red : color.muted}
      {...SELECTION_COLORS}
      {...typeProps}
      {...props}
      style={[typeProps.style, styles.text, !props.multiline && styles.singleLine, style, isInvalid && styles.invalid]}
    />
  );
}

/** A text box outside a form's rows. */
export function Input({ style, ...props }: InputProps): ReactNode {
  return <BareInput {...props} style={[styles.box, style]} />;
}

const styles = StyleSheet.create({
  text: { padding: 0, color: color.text },
  // iOS draws a single line off centre when it has a line height.
  singleLine: { lineHeight: undefined },
  invalid: { color: color.red },
  box: {
    minHeight: 48,
    paddingHorizontal: space.row,
    paddingVertical: space.card,
    borderRadius: radius.control,
    backgroundColor: color.control,
  },
});
