import { html, type Html } from '../reports/html';
import { PAGE_COLOR, PAGE_FONT } from '../reports/page';
import type { PitchPosition } from './positions';

/** In CSS pixels, between the panel's edge and the lines. */
const PITCH_MARGIN = 26;
const STRIPE_COUNT = 10;
const MAX_MARKER_SIZE = 76;

/** Draws from the origin, with the player's own goal on the left. The proportions are a 105 by 68 m pitch's. */
function renderMarkings(length: number, breadth: number): Html {
  const { rule, muted } = PAGE_COLOR;
  const meter = Math.sqrt((length / 105) * (breadth / 68));
  const [middle, radius] = [breadth / 2, Math.min(9.15 * meter, breadth / 6)];
  const [boxDepth, stripeWidth] = [length * 0.157, length / STRIPE_COUNT];
  const formatBox = (depth: number, width: number): string => `M0 ${middle - width / 2}h${depth}v${width}H0`;
  const endPath = [
    formatBox(boxDepth, breadth * 0.59),
    formatBox(boxDepth / 3, breadth * 0.27),
    formatBox(-PITCH_MARGIN / 3, breadth * 0.12),
    `M${boxDepth} ${middle - 0.8 * radius}a${radius} ${radius} 0 0 1 0 ${1.6 * radius}`,
  ].join('');
  const stripes = Array.from(
    { length: STRIPE_COUNT / 2 },
    (_, index) => `M${2 * index * stripeWidth} 0h${stripeWidth}v${breadth}h${-stripeWidth}z`,
  );
  return html`<path d="${stripes.join('')}" fill="${rule}" opacity="0.6" />
    <g fill="none" stroke="${muted}" stroke-width="1.5">
      <path d="M0 0H${length}V${breadth}H0zM${length / 2} 0V${breadth}" />
      <circle cx="${length / 2}" cy="${middle}" r="${radius}" />
      <path d="${endPath}" />
      <path d="${endPath}" transform="rotate(180 ${length / 2} ${middle})" />
    </g>
    <circle cx="${length / 2}" cy="${middle}" r="${radius / 7}" fill="${PAGE_COLOR.accent}" />`;
}

function renderMarker(code: string, x: number, y: number, size: number): Html {
  const style = `font:700 ${size * (code.length > 2 ? 0.42 : 0.54)}px ${PAGE_FONT.dotMatrix}`;
  return html`<g transform="translate(${x} ${y})">
    <rect
      x="${-size / 2}"
      y="${-size / 2}"
      width="${size}"
      height="${size}"
      rx="${size / 4}"
      fill="${PAGE_COLOR.display}"
    />
    <text dx="0.05em" dy="0.34em" text-anchor="middle" fill="${PAGE_COLOR.accent}" style="${style}">${code}</text>
  </g>`;
}

/** Draws `positions` on a pitch of `width` by `height` CSS pixels. The player attacks to the right, or upward in a tall one. */
export function renderPitch(positions: readonly PitchPosition[], width: number, height: number): Html {
  const [innerWidth, innerHeight] = [width - 2 * PITCH_MARGIN, height - 2 * PITCH_MARGIN];
  const isUpright = height > 0.85 * width;
  const [length, breadth] = isUpright ? [innerHeight, innerWidth] : [innerWidth, innerHeight];
  const markerSize = Math.min(MAX_MARKER_SIZE, length * 0.125, breadth * 0.27);
  const markers = positions.map(({ code, depth, lateral }) =>
    isUpright
      ? renderMarker(code, lateral * breadth, (1 - depth) * length, markerSize)
      : renderMarker(code, depth * length, lateral * breadth, markerSize),
  );
  const rotation = isUpright ? `translate(0 ${length}) rotate(-90)` : 'rotate(0)';
  return html`<svg class="pitch" role="img" aria-label="Positions on the field" width="${width}" height="${height}">
    <g transform="translate(${PITCH_MARGIN} ${PITCH_MARGIN})">
      <g transform="${rotation}">${renderMarkings(length, breadth)}</g>
      ${markers}
    </g>
  </svg>`;
}
