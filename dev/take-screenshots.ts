import { fileURLToPath } from 'node:url';
import { BrowserPhone } from '@cleatbook/test/support/browser-phone';
import { launchOptions } from '@cleatbook/test/support/chromium';
import { buildPreview, servePreview } from '@cleatbook/test/support/preview';
import { startServer } from '@cleatbook/test/support/server';
import { chromium } from '@playwright/test';
import { createSampleFamily } from './sample/family';

/** A Thursday, when both sample athletes have a practice. */
const TODAY = '2027-03-11';
const SCREENSHOTS = [
  { name: 'today', path: '/', expectedText: 'Mia' },
  { name: 'schedule', path: '/athletes/sam/schedule', expectedText: 'Club calendars' },
  { name: 'progress', path: '/progress?athleteId=sam', expectedText: 'Categories' },
  { name: 'fitness', path: '/athletes/sam/fitness', expectedText: 'Last week' },
];

await buildPreview();
const [server, preview, browser] = await Promise.all([startServer(), servePreview(), chromium.launch(launchOptions)]);
try {
  const family = await createSampleFamily(server.url, { seed: 1, today: TODAY, count: 800 });
  const phone = await BrowserPhone.open(browser, preview.url, server.url, {
    as: family,
    time: `${TODAY}T17:15:00-05:00`,
    deviceScaleFactor: 2,
  });
  for (const { name, path, expectedText } of SCREENSHOTS) {
    await phone.page.goto(path);
    await phone.text(expectedText).first().waitFor();
    await phone.page.screenshot({ path: fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url)) });
  }
} finally {
  await browser.close();
  preview.stop();
  await server.stop();
}
