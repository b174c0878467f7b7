/** One family a weight: Android falls back to the system font when a loaded font is given a weight. */
export const font = {
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  dotMatrix: 'Doto_900Black',
  mono: 'IBMPlexMono_500Medium',
  monoBold: 'IBMPlexMono_700Bold',
} as const;

export interface TypeStyle {
  fontFamily: (typeof font)[keyof typeof font];
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export const typeScale = {
  /** The one large number of a page. */
  hero: { fontFamily: font.extraBold, fontSize: 54, lineHeight: 64 },
  /** A figure in a card, the unit beside the large number, or a dialog's title. */
  heading: { fontFamily: font.extraBold, fontSize: 23, lineHeight: 29 },
  title: { fontFamily: font.extraBold, fontSize: 18, lineHeight: 23 },
  /** A row's title. */
  strong: { fontFamily: font.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  /** Chips, segments and small buttons. */
  label: { fontFamily: font.bold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: font.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: font.bold, fontSize: 12, lineHeight: 16 },
  /** Only where seven or eight captions share a narrow line. */
  micro: { fontFamily: font.bold, fontSize: 10, lineHeight: 14 },
  displayNumber: { fontFamily: font.dotMatrix, fontSize: 56, lineHeight: 62 },
  displayHeading: { fontFamily: font.dotMatrix, fontSize: 32, lineHeight: 38, textTransform: 'uppercase' },
  displayTitle: { fontFamily: font.dotMatrix, fontSize: 21, lineHeight: 26, textTransform: 'uppercase' },
  displayLabel: {
    fontFamily: font.dotMatrix,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  /** Small display text. */
  monoCaps: { fontFamily: font.mono, fontSize: 14, lineHeight: 20, textTransform: 'uppercase' },
  mono: { fontFamily: font.mono, fontSize: 14, lineHeight: 20 },
  /** A chart's axis. */
  monoCaption: { fontFamily: font.mono, fontSize: 12, lineHeight: 16, textTransform: 'uppercase' },
  /** Set tight, for the strip of averages on a narrow phone. */
  monoCompact: { fontFamily: font.monoBold, fontSize: 14, lineHeight: 20, letterSpacing: -1 },
  /** Times, decimals and value chips. */
  monoValue: { fontFamily: font.monoBold, fontSize: 17, lineHeight: 22 },
} as const satisfies Record<string, TypeStyle>;

/** Type that is large already grows less with the system's text size, as in the system's own styles. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize > 32) return 1;
  if (fontSize > 20) return 1.4;
  return fontSize > 16 ? 1.8 : 2;
}

/** The characters in Doto's font file that names and titles use. */
const DOT_MATRIX_TEXT = /^[\n -~\u00A0¡°¿-ćĊ-ēĖ-ěĞ-ģĦħĪīĮ-ıĶķĹ-ľŁ-ňŐ-ŕŘ-śŞ-šŤťŪūŮ-žȘ-ț–—‘’“”…−]*$/;

/** Doto has Latin letters only, and its point and colon read badly inside a decimal, a time or a host name. */
export function canUseDotMatrix(text: string): boolean {
  return DOT_MATRIX_TEXT.test(text) && !/\w[.:]\w/.test(text);
}
