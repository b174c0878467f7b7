import { StyleSheet } from 'react-native';

export const color = {
  page: '#0D0D0D',
  card: '#1A1A1A',
  raised: '#242424',
  divider: '#2E2E2E',
  ring: 'rgba(255, 255, 255, 0.08)',
  text: '#FFFFFF',
  muted: '#969696',
  /** Only for what nobody must read. */
  faint: '#707070',
  green: '#A8FF3E',
  red: '#FF6B6B',
  scrim: 'rgba(13, 13, 13, 0.88)',
} as const;

export type Tone = 'text' | 'muted' | 'green' | 'red' | 'page';

/** One family a weight: Android falls back to the system font when a loaded font is given a weight. */
export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  result: { fontFamily: font.bold, fontSize: 96, lineHeight: 108 },
  brand: { fontFamily: font.bold, fontSize: 48, lineHeight: 56 },
  title: { fontFamily: font.bold, fontSize: 32, lineHeight: 38 },
  section: { fontFamily: font.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.semibold, fontSize: 20, lineHeight: 25 },
  lead: { fontFamily: font.regular, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: font.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 21 },
  detail: { fontFamily: font.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const space = { hair: 4, tight: 8, card: 12, inset: 16, section: 24 } as const;
export const radius = { bar: 6, card: 12, panel: 20, round: 999 } as const;
export const size = {
  target: 44,
  round: 45,
  field: 54,
  action: 56,
  actionWidth: 312,
  fade: 48,
  tabBar: 82,
  column: 640,
} as const;
export const MOTION_MS = 220;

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
  surface: { backgroundColor: color.card, borderColor: color.ring, borderWidth: 1, borderRadius: radius.card },
  divided: { borderTopWidth: 1, borderTopColor: color.divider },
});
