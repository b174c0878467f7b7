import { color } from './tokens';
import { font, type TypeStyle, typeScale } from './typography';

export const scoreboardColor = {
  grainLight: '#FFFFFF12',
  grainDark: '#00000006',
  keyEdge: '#ADA99F',
  recess: '#B2AFA7',
  lightSlot: '#CFCCC4',
  lightOff: '#9C998F',
  row: '#FF6A1A0F',
  rowPressed: '#FF6A1A2E',
} as const;

export const scoreboardGradient = {
  body: { colors: ['#EEECE7', '#E6E4DE', '#CFCCC4'], locations: [0, 0.3, 1] },
  key: { colors: ['#FBFAF6', '#E9E6DE'] },
} as const;

export const largeKeyFinish = {
  orange: { top: '#FF8443', bottom: '#D9480A', edge: '#9A3004', highlight: 'inset 0 2px 1px #FFFFFF66', tone: 'white' },
  metal: { top: '#FBFAF6', bottom: '#DEDBD2', edge: '#A5A197', highlight: 'inset 0 2px 1px #FFFFFF', tone: 'ink' },
} as const;

export const scoreboardShadow = {
  key: '0 4px 10px #00000022',
  keyHighlight: 'inset 0 1px 0 #FFFFFF',
  recess: 'inset 0 3px 6px #00000030, 0 1px 0 #FFFFFF99',
  lightSlot: 'inset 0 1px 3px #00000040',
  displayInset: 'inset 0 3px 10px #000000',
  displayRim: '0 1px 0 #FFFFFF',
} as const;

/** The halo of lit dot-matrix text. */
export const textGlow = {
  textShadowColor: '#FF6A1A59',
  textShadowOffset: { width: 0, height: 0 },
  textShadowRadius: 8,
} as const;

/** The highlight under text that is cut into the body. */
export const textRelief = {
  textShadowColor: `${color.white}B3`,
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 0.5,
} as const;

export const displayType = {
  number: { fontFamily: font.dotMatrix, fontSize: 104, lineHeight: 112 },
  smallNumber: typeScale.displayNumber,
  headline: { fontFamily: font.dotMatrix, fontSize: 44, lineHeight: 48, textTransform: 'uppercase' },
  heading: { fontFamily: font.dotMatrix, fontSize: 38, lineHeight: 42, textTransform: 'uppercase' },
  title: typeScale.displayTitle,
  clock: { fontFamily: font.monoBold, fontSize: 32, lineHeight: 40 },
  log: { fontFamily: font.mono, fontSize: 17, lineHeight: 24, textTransform: 'uppercase' },
  detail: typeScale.monoCaps,
  sentence: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
} as const satisfies Record<string, TypeStyle>;

export const keyType = {
  large: { fontFamily: font.extraBold, fontSize: 24, lineHeight: 27 },
  largeCompact: { fontFamily: font.extraBold, fontSize: 19, lineHeight: 22 },
  digit: { fontFamily: font.extraBold, fontSize: 26, lineHeight: 32 },
  name: { fontFamily: font.extraBold, fontSize: 20, lineHeight: 27 },
  title: { fontFamily: font.extraBold, fontSize: 17, lineHeight: 20 },
  twoLines: { fontFamily: font.extraBold, fontSize: 16, lineHeight: 18 },
  small: { fontFamily: font.extraBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: font.extraBold, fontSize: 11, lineHeight: 15, letterSpacing: 1.3, textTransform: 'uppercase' },
  brand: { fontFamily: font.extraBold, fontSize: 15, lineHeight: 20, letterSpacing: 1.4, textTransform: 'uppercase' },
  sentence: { fontFamily: font.semibold, fontSize: 17, lineHeight: 22 },
} as const satisfies Record<string, TypeStyle>;

/** A key has a fixed size, so its text grows less than other text. */
export const KEY_MAX_FONT_SCALE = 1.2;
export const LARGE_KEY_MAX_FONT_SCALE = 1.1;

export const scoreboardRadius = { key: 22, display: 28, row: 18 } as const;

/** The width of the centred column on a tablet. */
export const SCOREBOARD_MAX_WIDTH = 520;

export const regularSizes = {
  margin: 20,
  gap: 18,
  roundKey: 56,
  squareKeyWidth: 76,
  squareKeyHeight: 70,
  tallKeyHeight: 96,
  keyGap: 14,
  largeKey: 134,
  recess: 156,
  displayPadding: 14,
};

export type ScoreboardSizes = typeof regularSizes;

export const compactSizes: ScoreboardSizes = {
  margin: 14,
  gap: 12,
  roundKey: 48,
  squareKeyWidth: 76,
  squareKeyHeight: 54,
  tallKeyHeight: 72,
  keyGap: 9,
  largeKey: 100,
  recess: 118,
  displayPadding: 10,
};
