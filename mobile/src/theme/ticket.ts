import { font, typeScale, type TypeStyle } from './typography';

export const ticketColor = {
  backdrop: '#0E0E0D',
  gridLine: '#FFFFFF0B',
  ink: '#33312C',
  mutedInk: '#6B685C',
  /** The accent, darkened to a contrast of 4.5 on paper. */
  accent: '#B93C08',
  perforation: '#B9B4A6',
} as const;

export const paperGradient = ['#FCFBF7', '#EFEADF'] as const;

export const ticketSize = { width: 334, padding: 24, radius: 14, notch: 24, gridPitch: 44 } as const;

export const ticketType = {
  label: { ...typeScale.monoCaps, fontFamily: font.monoBold },
  value: { ...typeScale.mono, fontFamily: font.monoBold },
  title: { fontFamily: font.monoBold, fontSize: 26, lineHeight: 34, textTransform: 'uppercase' },
  smallTitle: { fontFamily: font.monoBold, fontSize: 19, lineHeight: 25, textTransform: 'uppercase' },
  previousValue: { fontFamily: font.mono, fontSize: 22, lineHeight: 28 },
} as const satisfies Record<string, TypeStyle>;

const MAX_FIGURE_FONT_SIZE = { regular: 132, compact: 96 };
/** The width of one character of Doto and of Plex Mono, in ems, with a margin for rounding. */
const CHARACTER_WIDTH_EM = 0.62;

/** Returns the largest style in which a ticket's figure of `characterCount` characters fits `width`. */
export function getFigureType(characterCount: number, width: number, isCompact: boolean): TypeStyle {
  const maxFontSize = MAX_FIGURE_FONT_SIZE[isCompact ? 'compact' : 'regular'];
  const fontSize = Math.min(maxFontSize, Math.floor(width / (characterCount * CHARACTER_WIDTH_EM)));
  return { fontFamily: font.dotMatrix, fontSize, lineHeight: Math.round(fontSize * 1.1) };
}

export const TICKET_ENTRANCE_MS = 900;
export const TICKET_TILT = '-2deg';
