import { encode } from 'uqr';
import { html, type Html } from '../reports/html';

/** The code of a longer link would need more than an inch and a half of the page. */
const MAX_URL_LENGTH = 425;
/** In CSS pixels: half a millimeter, which survives an office printer and a phone's camera. */
const MIN_MODULE_SIZE = 2;

export interface QrCode {
  /** It has no quiet zone, so the page must leave one around it. */
  image: Html;
  /** In CSS pixels. */
  minSize: number;
}

/** Draws each run of dark modules as one rectangle, since a renderer leaves seams between adjacent ones. */
function formatRowPath(modules: readonly boolean[], y: number): string {
  const edges = modules.map((isDark, x) => {
    if (!isDark) return '';
    return (modules[x - 1] ? '' : `M${x} ${y + 1}v-1`) + (modules[x + 1] ? '' : `H${x + 1}v1z`);
  });
  return edges.join('');
}

/** Returns undefined if `url` is too long. */
export function createQrCode(url: string): QrCode | undefined {
  if (url.length > MAX_URL_LENGTH) return undefined;
  // Any mask is valid. Scoring all eight would block a phone for several times as long.
  const { data, size } = encode(url, { border: 0, maskPattern: 2, boostEcc: true });
  const image = html`<svg role="img" aria-label="QR code" viewBox="0 0 ${size} ${size}">
    <path d="${data.map(formatRowPath).join('')}" />
  </svg>`;
  return { image, minSize: size * MIN_MODULE_SIZE };
}
