import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { launchOptions } from '@cleatbook/test/support/chromium';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { CLIP_DURATION_SEC, CLIP_URL } from './sample/clips';

const entryPoints = [fileURLToPath(new URL('sample/clip-animation.ts', import.meta.url))];
const { outputFiles } = await build({ entryPoints, bundle: true, globalName: 'animation', write: false });
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage();
  // The video encoder needs a secure context, which a local file is and a blank page is not.
  await page.goto(new URL('package.json', import.meta.url).href);
  for (const { text } of outputFiles) await page.addScriptTag({ content: text });
  const bytes = await page.evaluate<number[]>(`animation.encodeClip(${CLIP_DURATION_SEC})`);
  await writeFile(CLIP_URL, Buffer.from(bytes));
} finally {
  await browser.close();
}
