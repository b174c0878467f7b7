import { CODE_LENGTH, codeIn } from '@cleatbook/domain/family/entry';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { color, font, layout, space } from '@/theme/tokens';

/**
 * Six cells that act as one text: typing adds to its end, Backspace takes from its end, and a paste replaces it. The
 * library's own handlers keep one character of a paste and throw on a Backspace after an empty cell.
 */
export function CodeInput({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  const cells = useRef<OTPTextView>(null);
  const show = (next: string): void => cells.current?.setValue(next);
  const type = (text: string): void => {
    const entered = codeIn(text);
    if (entered.length > 2) return show(entered);
    const state = cells.current?.state;
    const before = state?.otpText[state.focusedInput] ?? '';
    if (text !== '') show(codeIn(code + (text.length > 1 ? text.replace(before, '') : text)));
  };
  return (
    <OTPTextView
      ref={cells}
      inputCount={CODE_LENGTH}
      defaultValue={code}
      handleTextChange={onChange}
      onChangeText={type}
      onKeyPress={(event) => {
        if (event.nativeEvent.key !== 'Backspace') return;
        event.preventDefault();
        show(code.slice(0, -1));
      }}
      maxLength={1000}
      aria-label="Invite code"
      keyboardType="default"
      keyboardAppearance="dark"
      autoCapitalize="characters"
      autoComplete="off"
      maxFontSizeMultiplier={1.3}
      tintColor={color.green}
      offTintColor={color.ring}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.tight },
  cell: {
    ...layout.surface,
    ...layout.fill,
    height: 60,
    margin: 0,
    borderBottomWidth: 1,
    color: color.text,
    fontFamily: font.semibold,
    fontWeight: 'normal',
    fontSize: 24,
  },
});
