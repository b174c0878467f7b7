import { html, type Html } from './html';
import { PAGE_FONT, renderDocument } from './page';

/** In points. */
export const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
export type PaperSize = keyof typeof PAPER_SIZES;

/** In points, on every side of a printed page. */
export const PAPER_MARGIN = 36;
const PIXELS_PER_POINT = 96 / 72;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];

export interface PrintDocument {
  /** The file's name. */
  title: string;
  html: string;
  paperSize: PaperSize;
}

export function getRegionPaperSize(region: string | null): PaperSize {
  return LETTER_REGIONS.includes(region ?? 'US') ? 'letter' : 'a4';
}

/** Returns the area inside the margins, in CSS pixels. */
export function getPrintableArea(paperSize: PaperSize): { width: number; height: number } {
  const { width, height } = PAPER_SIZES[paperSize];
  const toPixels = (points: number): number => Math.floor((points - 2 * PAPER_MARGIN) * PIXELS_PER_POINT);
  return { width: toPixels(width), height: toPixels(height) };
}

/** The content has a fixed width, so that every print engine breaks its lines alike. */
export function createPrintDocument(title: string, paperSize: PaperSize, body: Html, styleSheet = ''): PrintDocument {
  const baseStyleSheet = `
    @page { size: ${paperSize}; margin: ${PAPER_MARGIN}pt }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    main { width: ${getPrintableArea(paperSize).width}px; margin: 0 auto; font: 15px/1.35 ${PAGE_FONT.text};
      overflow-wrap: anywhere; -webkit-text-size-adjust: none }
    h2 { break-after: avoid }
    tr { break-inside: avoid }`;
  return { title, paperSize, html: renderDocument(title, html`<main>${body}</main>`, baseStyleSheet + styleSheet) };
}
