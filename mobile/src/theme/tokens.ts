import { StyleSheet } from 'react-native';

export const color = {
  page: '#151514',
  /** The transparent end of a fade into the page. */
  pageClear: '#15151400',
  card: '#232321',
  control: '#262624',
  controlOnCard: '#2E2D2A',
  divider: '#2E2E2B',
  /** An empty star, a light that is off, or a toggle's track. */
  inactive: '#3D3C38',
  text: '#F3F2EE',
  controlText: '#CFCCC4',
  muted: '#A3A19A',
  /** For chevrons and other decoration, not for text. */
  faint: '#8B8982',
  pill: '#FBFAF7',
  white: '#FFFFFF',
  display: '#121211',
  /** A display on a page, which is nearly as dark as `display` itself. */
  displayOnPage: '#0E0E0D',
  displayDot: '#FFFFFF0A',
  /** Selected, current, or acted on next. */
  orange: '#FF6A1A',
  orangeDim: '#D9692A',
  /** Done, and nothing else. */
  green: '#5DAA68',
  /** A personal best, and nothing else. */
  yellow: '#F5C542',
  /** Errors and deletion. A value that went down is not red. */
  red: '#FF6B6B',
  /** Text on the scoreboard's body, on keys and on paper. */
  ink: '#2A2925',
  inkMuted: '#55534E',
  scrim: '#000000B3',
} as const;

export type Tone = keyof typeof color;

export const shadow = {
  display: 'inset 0 2px 8px #000000CC',
  orangeGlow: '0 0 6px #FF6A1A99',
  greenGlow: '0 0 6px #5DAA6899',
} as const;

export const space = { hair: 4, tight: 8, card: 12, inset: 16, row: 18, section: 24 } as const;
export const radius = { bar: 6, chip: 12, segment: 14, control: 18, card: 24, panel: 28, round: 999 } as const;
export const size = {
  target: 44,
  row: 56,
  action: 56,
  actionWidth: 322,
  fade: 48,
  column: 640,
} as const;

/** Arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  /** Two ends of a line, which wrap under large type. */
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.card,
  },
  lines: { gap: space.hair },
  cards: { gap: space.card },
  sections: { gap: space.section },
  center: { alignItems: 'center', justifyContent: 'center' },
  surface: { backgroundColor: color.card, borderRadius: radius.card },
  divided: { borderTopWidth: 1, borderTopColor: color.divider },
});
