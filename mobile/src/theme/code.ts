import { font, type TypeStyle } from './typography';

/** Invite codes and recovery keys, which are read and typed one character at a time. */
export const codeType = {
  large: { fontFamily: font.monoBold, fontSize: 44, lineHeight: 56, letterSpacing: 6 },
  characters: { fontFamily: font.monoBold, fontSize: 24, lineHeight: 34 },
} as const satisfies Record<string, TypeStyle>;

/** `fontWeight` resets that of react-native-otp-textinput, with which Android would use the system font. */
export const codeCellType = { fontFamily: font.monoBold, fontSize: 24, fontWeight: 'normal' } as const;
