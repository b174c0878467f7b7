import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { launchOptions } from '@cleatbook/test/support/chromium';
import { chromium } from '@playwright/test';
import release from '../mobile/app.json';

interface Picture {
  side: number;
  /** How much of the side the mark spans. */
  share: number;
  /** Without one the picture is transparent. */
  ground?: string;
  /** Android uses only the shape of these, and colors it itself. */
  isShape?: boolean;
}

const PICTURES: Record<string, Picture> = {
  icon: { side: 1024, share: 0.74, ground: release.expo.backgroundColor },
  // A launcher may crop an adaptive icon to a circle of 61% of its side.
  'adaptive-icon': { side: 1024, share: 0.5 },
  'monochrome-icon': { side: 1024, share: 0.5, isShape: true },
  splash: { side: 1024, share: 1 },
  'notification-icon': { side: 96, share: 0.94, isShape: true },
};

const asset = (name: string): string => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

const mark = await readFile(asset('mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions);
for (const [name, { side, share, ground, isShape }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground ?? 'none'} }
      svg { width: ${side * share}px; ${isShape ? 'fill: white' : ''} }
    </style>${mark}`);
  await page.screenshot({ path: asset(`${name}.png`), omitBackground: !ground });
}
await browser.close();
