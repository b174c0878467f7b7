import { fileURLToPath } from 'node:url';
import { launchOptions } from '@cleatbook/test/support/chromium';
import { chromium } from '@playwright/test';

const ORANGE = '#FF6A1A';
const DISPLAY = '#121211';
const UNLIT_DOT = '#23201D';

/** The mark: a soccer boot on a dot-matrix display. `#` is a lit dot. */
const BITMAP = [
  '##.....##..........',
  '###...####.........',
  '###########........',
  '########.####......',
  '##########.####....',
  '############.#####.',
  '###################',
  '###################',
  '...................',
  '##################.',
  '.##.##...##.##.##..',
];
const COLUMN_COUNT = 19;

/** Every drawing is in a square of this side, centred on the origin. */
const VIEW_SIZE = 100;

interface MarkOptions {
  /** The distance between the centres of two dots. */
  pitch: number;
  fill: string;
  /** Joins the dots, for sizes at which the gaps would blur. */
  isSolid?: boolean;
}

function drawDot(column: number, row: number, { pitch, fill, isSolid }: MarkOptions): string {
  const side = pitch * (isSolid ? 1.04 : 0.84);
  const x = (column - (COLUMN_COUNT - 1) / 2) * pitch - side / 2;
  const y = (row - (BITMAP.length - 1) / 2) * pitch - side / 2;
  return `<rect x="${x}" y="${y}" width="${side}" height="${side}" rx="${isSolid ? 0 : side * 0.26}" fill="${fill}"/>`;
}

function drawMark(options: MarkOptions): string {
  return BITMAP.flatMap((line, row) =>
    [...line].map((cell, column) => (cell === '#' ? drawDot(column, row, options) : '')),
  ).join('');
}

function drawLitMark(pitch: number): string {
  const mark = drawMark({ pitch, fill: ORANGE });
  return `
    <filter id="glow" x="-30%" y="-50%" width="160%" height="200%"><feGaussianBlur stdDeviation="${pitch * 0.55}"/></filter>
    <g filter="url(#glow)" opacity="0.42">${mark}</g>${mark}`;
}

function drawUnlitGrid(pitch: number): string {
  const margin = Math.ceil(VIEW_SIZE / pitch / 2);
  const indexes = Array.from({ length: COLUMN_COUNT + 2 * margin }, (_, index) => index - margin);
  return indexes.flatMap((row) => indexes.map((column) => drawDot(column, row, { pitch, fill: UNLIT_DOT }))).join('');
}

/** The scoreboard's metal body around its recessed display. The corners are concentric with the iOS icon mask. */
function drawScoreboard(): string {
  const pitch = 3.6;
  const display = 'x="-42" y="-42" width="84" height="84" rx="15"';
  return `
    <linearGradient id="metal" x2="0" y2="1">
      <stop stop-color="#F4F2EE"/><stop offset="0.3" stop-color="#E6E4DE"/><stop offset="1" stop-color="#C9C6BD"/>
    </linearGradient>
    <clipPath id="display"><rect ${display}/></clipPath>
    <filter id="shadow"><feGaussianBlur stdDeviation="2"/></filter>
    <rect x="-50" y="-50" width="100" height="100" fill="url(#metal)"/>
    <rect ${display} fill="#FFFFFF" transform="translate(0 0.6)"/>
    <g clip-path="url(#display)">
      <rect ${display} fill="${DISPLAY}"/>${drawUnlitGrid(pitch)}
      <rect ${display} fill="none" stroke="#000000" stroke-width="5" filter="url(#shadow)" transform="translate(0 1)"/>
    </g>${drawLitMark(pitch)}`;
}

/** A launcher may crop an adaptive icon to a circle of 61% of its side, which the mark's diagonal must fit. */
const ADAPTIVE_PITCH = 2.7;

/** Android uses only the alpha channel of the monochrome and notification icons. */
const IMAGES = [
  { name: 'icon', pixelSize: 1024, content: drawScoreboard(), isOpaque: true },
  { name: 'adaptive-icon', pixelSize: 1024, content: drawUnlitGrid(ADAPTIVE_PITCH) + drawLitMark(ADAPTIVE_PITCH) },
  { name: 'monochrome-icon', pixelSize: 1024, content: drawMark({ pitch: ADAPTIVE_PITCH, fill: '#FFFFFF' }) },
  { name: 'splash', pixelSize: 1024, content: drawLitMark(4.2) },
  { name: 'notification-icon', pixelSize: 96, content: drawMark({ pitch: 500 / 96, fill: '#FFFFFF', isSolid: true }) },
];

const browser = await chromium.launch(launchOptions);
for (const { name, pixelSize, content, isOpaque } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
  const viewBox = `${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`;
  await page.setContent(`<body style="margin:0"><svg display="block" viewBox="${viewBox}">${content}</svg></body>`);
  const path = fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: !isOpaque });
}
await browser.close();
