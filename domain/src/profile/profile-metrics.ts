import type { Profile } from './profile';
import { estimateWidth } from './text-width';

/** In CSS pixels. */
const MIN_LABEL_FONT_SIZE = 10;
const MIN_QR_CODE_SIZE = 72;
const QR_QUIET_ZONE = 12;
const MIN_SPACIOUS_FONT_SIZE = 14;

const SPACIOUS = {
  lineHeight: 1.35,
  minBlockGap: 1.1,
  rowGap: 0.35,
  badgeSize: 7,
  figureSize: 2.1,
  figuresHeight: 5.6,
};
const COMPACT = { lineHeight: 1.22, minBlockGap: 0.8, rowGap: 0.15, badgeSize: 6, figureSize: 1.7, figuresHeight: 4.2 };
const MAX_PRINTED_URL_LENGTH = 100;

/** In CSS pixels. */
export interface PageConstraints {
  width: number;
  height: number;
  /** What the densest of the profile's QR codes needs. */
  minQrCodeSize: number;
}

/** In ems of `fontSize`, which is in CSS pixels. The style sheet and the size estimate share them. */
export interface ProfileMetrics extends Record<keyof typeof SPACIOUS, number> {
  fontSize: number;
  width: number;
  height: number;
  columnGap: number;
  columnWidth: number;
  cellGap: number;
  summarySize: number;
  labelSize: number;
  figuresPadding: number;
  timeWidth: number;
  qrCodeSize: number;
  qrCodeMargin: number;
}

/** A page that needs small type also gets tighter spacing, which keeps the type from being smaller still. */
export function getProfileMetrics(page: PageConstraints, fontSize: number): ProfileMetrics {
  const width = page.width / fontSize;
  const columnGap = 2.4;
  return {
    ...(fontSize >= MIN_SPACIOUS_FONT_SIZE ? SPACIOUS : COMPACT),
    fontSize,
    width,
    height: page.height / fontSize,
    columnGap,
    columnWidth: (width - columnGap) / 2,
    cellGap: 0.9,
    summarySize: 1.2,
    labelSize: Math.max(0.75, MIN_LABEL_FONT_SIZE / fontSize),
    figuresPadding: 1.6,
    timeWidth: 12,
    qrCodeSize: Math.max(4.6, MIN_QR_CODE_SIZE / fontSize, page.minQrCodeSize / fontSize),
    qrCodeMargin: Math.max(0.75, QR_QUIET_ZONE / fontSize),
  };
}

/** Returns a link without its scheme or, if nobody would type it, a phrase that cannot be mistaken for a cut link. */
export function formatLink(url: string): string {
  const address = url.replace(/^https?:\/\/(www\.)?/, '');
  return address.length <= MAX_PRINTED_URL_LENGTH ? address : 'Open the video';
}

/** In ems. */
export function getNameSize(name: string): number {
  return estimateWidth(name) > 12 ? 2 : 3;
}

/** If false, the videos and the facts each take the page's width, in two columns. */
export function hasVideosBesideFacts({ videos, facts }: Profile): boolean {
  return videos.length > 0 && videos.length <= 2 && facts.length > 0;
}
