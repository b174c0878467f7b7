import { fileURLToPath } from 'node:url';
import { BrowserPhone } from '@cleatbook/test/support/browser-phone';
import { launchOptions } from '@cleatbook/test/support/chromium';
import { buildPreview, servePreview } from '@cleatbook/test/support/preview';
import { startServer } from '@cleatbook/test/support/server';
import { chromium } from '@playwright/test';
import { createSampleFamily } from './sample/family';
import { YEAR_RECORD_COUNT } from './sample/records';

const THURSDAY = '2027-03-11';
const SATURDAY = '2027-03-13';
/** Longer than a toast shows. */
const TOAST_SKIP_MS = 12_000;
const ANIMATION_WAIT_MS = 1500;

async function logPractice(phone: BrowserPhone): Promise<void> {
  await phone.tap('Log Mia: Practice');
}

async function startDrill(phone: BrowserPhone): Promise<void> {
  await phone.page.goto('/drill?athleteId=mia&id=wall-pass-and-turn');
  await phone.tap('Start drill');
  await phone.button('Pause').waitFor();
}

async function scoreGame(phone: BrowserPhone): Promise<void> {
  await phone.tap(/^Kick off Sam/);
  await phone.tap('Kick off');
  const presses = [
    { afterMinutes: 12, name: 'Assist' },
    { afterMinutes: 19, name: '+1 Them' },
    { afterMinutes: 9, name: 'Half time' },
    { afterMinutes: 10, name: '2nd half' },
    { afterMinutes: 14, name: 'Sam goal' },
  ];
  for (const { afterMinutes, name } of presses) {
    await phone.button(name).waitFor();
    await advanceTime(phone, afterMinutes * 60_000);
    await phone.tap(name);
  }
}

async function beatJugglingBest(phone: BrowserPhone): Promise<void> {
  await phone.page.goto('/test?athleteId=mia&testId=juggling');
  for (const name of ['+10', '+10', '+10', 'Add 1', 'Save']) await phone.tap(name);
  await phone.button('Share').waitFor();
}

async function openTests(phone: BrowserPhone): Promise<void> {
  for (const name of [/^Sam Okafor, Age/, 'Fitness', 'Tests']) await phone.tap(name);
}

const SCREENSHOTS = [
  { name: 'home', today: THURSDAY, time: '19:05', prepareScreen: logPractice },
  { name: 'drill', today: THURSDAY, time: '15:00', prepareScreen: startDrill },
  { name: 'sideline', today: SATURDAY, time: '10:00', prepareScreen: scoreGame },
  { name: 'ticket', today: THURSDAY, time: '15:00', prepareScreen: beatJugglingBest },
  { name: 'records', today: THURSDAY, time: '15:00', prepareScreen: openTests },
];

/** The server's clock moves with the phone's, which corrects its own time by the server's. */
let clockOffsetMs = 0;

async function advanceTime(phone: BrowserPhone, durationMs: number): Promise<void> {
  clockOffsetMs += durationMs;
  await phone.page.clock.fastForward(durationMs);
}

await buildPreview();
const [server, preview, browser] = await Promise.all([
  startServer({ now: () => Date.now() + clockOffsetMs }),
  servePreview(),
  chromium.launch(launchOptions),
]);
try {
  for (const { name, today, time, prepareScreen } of SCREENSHOTS) {
    const startTime = `${today}T${time}:00-05:00`;
    clockOffsetMs = Date.parse(startTime) - Date.now();
    const family = await createSampleFamily(server.url, { seed: 1, today, count: YEAR_RECORD_COUNT });
    const phone = await BrowserPhone.open(browser, preview.url, server.url, {
      as: family,
      time: startTime,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
    });
    await prepareScreen(phone);
    await advanceTime(phone, TOAST_SKIP_MS);
    // A running clock could be caught between two digits.
    await phone.page.clock.setFixedTime(Date.now() + clockOffsetMs);
    await phone.page.waitForTimeout(ANIMATION_WAIT_MS);
    const path = fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url));
    await phone.page.screenshot({ path, animations: 'disabled' });
    await phone.page.context().close();
  }
} finally {
  await browser.close();
  preview.stop();
  await server.stop();
}
