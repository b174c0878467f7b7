import { CODE_LENGTH, extractCode } from '@cleatbook/domain/family/entry';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { codeCellType } from '@/theme/code';
import { color, layout, radius, space } from '@/theme/tokens';

/** Longer than an invite message, which can be pasted whole. */
const MAX_PASTE_LENGTH = 1000;

/**
 * Six cells that act as one text: typing adds to its end, Backspace takes from its end, and a paste replaces it. In a full
 * code, typing replaces the focused cell. The library's own handlers keep one character of a paste and throw on a
 * Backspace after an empty cell.
 */
export function CodeInput({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  const cellsRef = useRef<OTPTextView>(null);
  const setCode = (nextCode: string): void => cellsRef.current?.setValue(nextCode);
  /** `setValue` focuses the last filled cell. After a correction, this index takes the focus instead. */
  const nextFocusIndexRef = useRef<number>(undefined);
  const handleCodeChange = (nextCode: string): void => {
    if (nextFocusIndexRef.current !== undefined) cellsRef.current?.inputs[nextFocusIndexRef.current]?.focus();
    nextFocusIndexRef.current = undefined;
    onChange(nextCode);
  };
  const handleChangeText = (text: string): void => {
    const input = extractCode(text);
    if (input.length > 2) return setCode(input);
    const focusedIndex = cellsRef.current?.state.focusedInput ?? 0;
    const addedText = extractCode(text.length > 1 ? text.replace(code[focusedIndex] ?? '', '') : text);
    if (addedText === '') return;
    if (code.length < CODE_LENGTH) return setCode(extractCode(code + addedText));
    nextFocusIndexRef.current = focusedIndex + addedText.length;
    setCode(extractCode(code.slice(0, focusedIndex) + addedText + code.slice(nextFocusIndexRef.current)));
  };
  return (
    <OTPTextView
      ref={cellsRef}
      inputCount={CODE_LENGTH}
      defaultValue={code}
      handleTextChange={handleCodeChange}
      onChangeText={handleChangeText}
      onKeyPress={(event) => {
        if (event.nativeEvent.key !== 'Backspace') return;
        event.preventDefault();
        setCode(code.slice(0, -1));
      }}
      maxLength={MAX_PASTE_LENGTH}
      aria-label="Invite code"
      keyboardType="default"
      keyboardAppearance="dark"
      autoCapitalize="characters"
      autoComplete="off"
      maxFontSizeMultiplier={1.3}
      tintColor={color.orange}
      offTintColor={color.card}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.tight },
  // `margin` and `borderBottomWidth` override the library's own.
  cell: {
    ...layout.fill,
    ...codeCellType,
    height: 60,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.segment,
    backgroundColor: color.card,
    color: color.text,
  },
});
