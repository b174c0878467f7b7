import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { CLIP_PATH, clipRecord, createEditedClip, formWith, uploadClip } from '../support/clips';
import { expect, test } from './fixtures';

const VIDEOS = '/athletes/sam/videos';

async function enterClip(phone: BrowserPhone) {
  await phone.tap('Add video');
  await phone.tap('From this phone');
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose clip')]);
  await chooser.setFiles(CLIP_PATH);
  await expect(phone.text('Clip, 0:08')).toBeVisible();
  await phone.fill({ Title: 'Free kick' });
}

async function playAndSeek(phone: BrowserPhone) {
  const player = phone.page.locator('video');
  const position = () => player.evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect(player).toHaveJSProperty('readyState', 4);
  await phone.tap('Forward 5 seconds');
  await expect.poll(position).toBe(5);
  await phone.tap('Quarter speed');
  await expect(phone.role('radio', 'Quarter speed')).toBeChecked();
  await phone.tap('Play');
  await expect.poll(position).toBeGreaterThan(5);
  await phone.tap('Pause');
}

test('acceptance 8: a link opens outside the app', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: VIDEOS });
  const fetched: string[] = [];
  await phone.page.context().route('https://video.example/**', (route) => {
    fetched.push(route.request().url());
    return route.fulfill({ body: 'The platform' });
  });
  await phone.tap('Add video');
  await phone.fill({ Link: 'javascript:alert(1)', Title: 'Finishing drill' });
  await phone.tap('Save video');
  await expect(phone.role('alert')).toHaveText('Link must start with http:// or https://.');
  await phone.fill({ Link: 'Watch this: video.example/watch?v=aB3' });
  await phone.tap('Save video');

  const tile = phone.role('link', /^Finishing drill, video\.example, Training/);
  await expect(tile).toBeVisible();
  expect(fetched).toEqual([]);
  const [outside] = await Promise.all([phone.page.context().waitForEvent('page'), tile.click()]);
  await expect(outside).toHaveURL('https://video.example/watch?v=aB3');
  await outside.close();

  await phone.page.evaluate(() => void (window.open = () => null));
  await tile.click();
  await expect(phone.text("Can't open this link")).toBeVisible();
});

test('a clip added offline plays there, then uploads and plays on a second phone', async ({
  server,
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: await addMember(server, family, 'athlete'), path: VIDEOS });
  const other = await openPhone({ as: family, path: VIDEOS });
  await phone.setOffline(true);
  await enterClip(phone);
  await phone.tap('Save video');
  await phone.stored('"isCompressed":true');
  await phone.page.reload();
  await phone.tap(/^Free kick, Waiting to upload/);
  await playAndSeek(phone);

  let letThrough!: () => void;
  const gate = new Promise<void>((resolve) => (letThrough = resolve));
  await phone.page.route('**/pieces?*', (route) => gate.then(() => route.continue()));
  await phone.setOffline(false);
  await expect(phone.role('progressbar', 'Uploading')).toBeVisible();
  await other.tap(/^Free kick, Not arrived yet/);
  await expect(other.text(/^This clip has not arrived yet/)).toBeVisible();

  letThrough();
  await playAndSeek(other);
  await other.tap('Back');
  await expect(other.button(/^Free kick, 0:08/).locator('img')).toBeVisible();

  await other.setOffline(true);
  await other.tap(/^Free kick, 0:08/);
  await expect(other.role('alert')).toContainText('needs a connection');
  await other.setOffline(false);
  await other.tap('Try again');
  await playAndSeek(other);
});

test('a trimmed clip plays from a moment, to its trimmed length', async ({ server, family, openPhone }) => {
  await family.push(clipRecord());
  await uploadClip(server, family, 'kick', formWith(createEditedClip([[2.5, 3]])));
  const phone = await openPhone({ as: family, path: '/clip?id=kick&at=2' });
  const player = phone.page.locator('video');
  await expect.poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThanOrEqual(2);
  expect(await player.evaluate((video: HTMLVideoElement) => video.duration)).toBeCloseTo(3, 0);
});
