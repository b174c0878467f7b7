import { readFile } from 'node:fs/promises';
import type { BrowserPhone } from '../support/browser-phone';
import { at, deletionOf, record } from '../support/records';
import { expect, test } from './fixtures';

async function choose(phone: BrowserPhone, buffer: Buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose file')]);
  await chooser.setFiles({ name: 'cleatbook.json', mimeType: 'application/json', buffer });
}

test('an export brings a deleted athlete back once, calling no host but the server', async ({
  server,
  previewUrl,
  family,
  openPhone,
}) => {
  await family.push(record('skillRating', { stars: 4, notes: 'Zoë’s tip' }));
  const phone = await openPhone({ as: family });
  const origins = new Set<string>();
  phone.page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await phone.page.goto('/settings');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Export all data/)]);
  const file = await readFile(await download.path());
  await family.push(deletionOf(record('athlete'), at(1)));

  await phone.tap(/^Restore from a file/);
  await choose(phone, file.subarray(0, 2000));
  await expect(phone.role('alert')).toHaveText(/cut short.*Nothing was changed\.$/);
  await choose(phone, file);
  for (const title of ['Athletes', 'Ratings']) await expect(phone.text(title).locator('../..')).toHaveText(`${title}1`);
  await phone.tap('Restore');
  await expect(phone.button(/^Sam/)).toHaveCount(1);
  await expect.poll(async () => JSON.stringify(await family.pullAll())).toContain('Zoë’s tip');

  await phone.page.goto('/restore');
  await choose(phone, file);
  await expect(phone.text('Nothing to bring back')).toBeVisible();
  expect(origins).toEqual(new Set([previewUrl, server.url]));
});

test('a rejected change shows what was typed, and is fixed or dropped', async ({ server, family, openPhone }) => {
  const phone = await openPhone({ as: family });
  await phone.page.route(`${server.url}/sync/push`, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll('"birthYear":2015', '"birthYear":15') }),
  );
  for (const Name of ['Mia', 'Leo']) {
    await phone.tap('Add');
    await phone.tap('Athlete');
    await phone.fill({ Name, 'Birth year': '2015' });
    await phone.tap('Save athlete');
  }
  await phone.tap('Settings');
  await expect(phone.text('2 changes could not sync.')).toBeVisible();
  await phone.tap('Review');
  await expect(phone.text('Birth year must be between 1900 and 2199.')).toHaveCount(2);
  await expect(phone.text('Leo')).toBeVisible();
  await phone.button('Fix').first().click();
  await phone.fill({ 'Birth year': '2016' });
  await phone.tap('Save athlete');
  await phone.tap('Drop change');
  await phone.tap('Drop');
  await expect(phone.text('Nothing to fix')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await family.pullAll())).toContain('Mia');
  await expect.poll(() => phone.storage()).not.toContain('Leo');
});
