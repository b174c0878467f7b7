import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import axe, { type Result } from 'axe-core';
import { build } from 'esbuild';
import type { BrowserPhone } from '../support/browser-phone';
import {
  EMPTY_TAB_SCREENS,
  LONG_TEXT_RECORDS,
  type Screen,
  SCREEN_TIME,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from '../support/screens';
import { test as base, expect } from './fixtures';

/** The longest check is split, so that both workers share it. */
const AXE_SHARD_COUNT = 2;
/** Slow rules whose impact is always minor or moderate, so that their results would be discarded. */
const MINOR_AXE_RULES = [
  'aria-allowed-role',
  'landmark-one-main',
  'no-autoplay-audio',
  'page-has-heading-one',
  'region',
];
const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: Object.fromEntries(MINOR_AXE_RULES.map((id) => [id, { enabled: false }])),
};
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, time: SCREEN_TIME };

const test = base.extend<{ signedInPhone: BrowserPhone }>({
  signedInPhone: async ({ server, family, openPhone }, provide) => {
    // A direct write, because a push cannot create the server-owned calendar records.
    const records = LONG_TEXT_RECORDS.map((each) => ({ ...each, updatedBy: family.memberId }));
    await server.context.write(family.familyId, (write) => write.put(records));
    await provide(await openPhone({ as: family, ...SMALL_PHONE }));
  },
});

// A test may open every screen.
test.describe.configure({ timeout: 240_000 });

/** Changes the route as the browser's history does, which is several times faster than loading the page. */
async function navigateTo({ page }: BrowserPhone, path: string) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, path);
}

async function expectScreen(phone: BrowserPhone, { path, expectedName }: Screen) {
  await expect(phone.role('heading', expectedName).or(phone.button(expectedName)).first(), path).toBeVisible();
}

async function findSeriousViolations({ page }: BrowserPhone) {
  // Contrast is measured wrongly while a fade is running.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
  );
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)}).then(({ violations }) => violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function expectAccessible(phone: BrowserPhone, screens: Screen[]) {
  await phone.page.addScriptTag({ content: axe.source });
  for (const screen of screens) {
    await navigateTo(phone, screen.path);
    await expectScreen(phone, screen);
    expect.soft(await findSeriousViolations(phone), screen.path).toEqual([]);
    if (!screen.control) continue;
    await phone.tap(screen.control);
    expect.soft(await findSeriousViolations(phone), `${screen.path} after ${screen.control}`).toEqual([]);
    // Closes the dialog, if the control opened one.
    await phone.page.keyboard.press('Escape');
  }
}

test('the screen lists cover every route file', () => {
  const files = readdirSync(new URL('../../mobile/src/app', import.meta.url), { recursive: true }) as string[];
  const expectedRoutes = files
    .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
    .map((file) => '/' + file.replaceAll('\\', '/').replace(/\([a-z]+\)\/|\+|index|\.tsx/g, ''));
  const listedRoutes = [...SIGNED_OUT_SCREENS, ...SIGNED_IN_SCREENS].map(({ path }) =>
    path.split('?')[0]!.replace('sam', '[athleteId]'),
  );
  expect(new Set(listedRoutes)).toEqual(new Set(expectedRoutes));
});

test('no signed-out screen has a serious accessibility violation', async ({ openPhone }) => {
  await expectAccessible(await openPhone(SMALL_PHONE), SIGNED_OUT_SCREENS);
});

test('Yoga, which lays out the phone app, agrees with CSS on every signed-in screen', async ({ signedInPhone }) => {
  const { page } = signedInPhone;
  const entryPoints = [fileURLToPath(new URL('../support/yoga/compare.ts', import.meta.url))];
  const { outputFiles } = await build({ entryPoints, bundle: true, format: 'esm', write: false });
  await page.addScriptTag({ content: outputFiles[0].text, type: 'module' });
  await page.waitForFunction('!!window.listYogaDifferences');
  await page.setViewportSize({ width: 402, height: 874 });
  for (const screen of SIGNED_IN_SCREENS) {
    await navigateTo(signedInPhone, screen.path);
    await expectScreen(signedInPhone, screen);
    expect.soft(await page.evaluate('listYogaDifferences()'), screen.path).toEqual([]);
  }
});

for (let shard = 0; shard < AXE_SHARD_COUNT; shard++) {
  const screens = [...SIGNED_IN_SCREENS, ...EMPTY_TAB_SCREENS];
  const shardSize = Math.ceil(screens.length / AXE_SHARD_COUNT);
  test(`no signed-in screen has a serious accessibility violation (part ${shard + 1})`, async ({ signedInPhone }) => {
    await expectAccessible(signedInPhone, screens.slice(shard * shardSize, (shard + 1) * shardSize));
  });
}

test('the system’s Back closes a sheet, and then leaves the dashboard', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family });
  for (const name of [/^Sam/, 'Games', 'Review game']) await phone.tap(name);
  await expect(phone.button('Save review')).toBeVisible();
  await phone.page.goBack();
  await expect(phone.text('No games yet')).toBeVisible();
  await phone.page.goBack();
  await expect(phone.button('Settings')).toBeVisible();
});
