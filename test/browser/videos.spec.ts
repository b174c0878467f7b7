import type { BrowserPhone } from '../support/browser-phone';
import { addMember } from '../support/client';
import { CLIP_PATH, clipFiles, clipRecord } from '../support/clips';
import { record } from '../support/records';
import { expect, test } from './fixtures';

const VIDEOS = '/athletes/sam/videos';

async function chooseClip(
  phone: BrowserPhone,
  file: string | { name: string; mimeType: string; buffer: Buffer } = CLIP_PATH,
) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose clip')]);
  await chooser.setFiles(file);
  await expect(phone.text(/^Clip chosen/)).toBeVisible();
}

async function enterClip(phone: BrowserPhone, file?: Parameters<typeof chooseClip>[1]) {
  await phone.tap('Add video');
  await phone.tap('From this phone');
  await chooseClip(phone, file);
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
  await phone.page.route('**/upload', (route) => gate.then(() => route.continue()));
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

test('a picked clip outlasts a restart in its form, and a delete that is undone', async ({
  server,
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, path: VIDEOS });
  await phone.setOffline(true);
  await enterClip(phone);
  await phone.stored('Free kick');
  await phone.page.goto(VIDEOS);
  await phone.tap('Add video');
  await expect(phone.text('Clip chosen, 0:08')).toBeVisible();
  await phone.tap('Save video');

  await phone.tap(/^Free kick, /);
  await phone.tap('Edit video');
  await phone.tap('Delete video');
  await expect(phone.text('No videos yet')).toBeVisible();
  await phone.tap('Undo');
  await phone.setOffline(false);
  await expect(phone.button(/^Free kick, 0:08/)).toBeVisible();
  expect(clipFiles(server, family.familyId)).toHaveLength(1);
});

test('a failed upload says why and offers Retry, and a failed or missing clip can be chosen again', async ({
  family,
  openPhone,
}) => {
  await family.push(clipRecord({ title: 'Header', clipMissing: true }));
  const phone = await openPhone({ as: family, path: VIDEOS });
  await expect(phone.button(/^Header, Clip missing/)).toBeVisible();
  await enterClip(phone, { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('Not a video.') });
  await phone.tap('Save video');
  await expect(phone.text(/^This file is not a video/)).toBeVisible();
  await Promise.all([phone.page.waitForResponse('**/upload'), phone.tap('Retry Free kick')]);

  for (const title of ['Free kick', 'Header']) {
    await phone.tap(`Edit ${title}`);
    await chooseClip(phone);
    await phone.tap('Save video');
    await expect(phone.button(new RegExp(`^${title}, 0:08`))).toBeVisible();
  }
});

test('tags are suggested and filter the grid, with highlights', async ({ family, openPhone }) => {
  await family.push(
    record('video', { title: 'Wall passes', url: 'https://vimeo.com/1', tags: ['left foot'] }),
    record('video', { title: 'Header', highlight: true }),
    record('video', { id: 'kick' }),
    record('gameReview', { id: 'cup' }),
  );
  const phone = await openPhone({ as: family, path: VIDEOS });
  await phone.tap('Edit Free kick');
  await phone.tap('More');
  await phone.fill({ Tags: ' Set  Piece, LE', Notes: 'Over the wall.' });
  for (const name of ['Add tag left foot', 'Highlight', /^Linked game/, /Northside$/, 'Save video'])
    await phone.tap(name);
  await expect
    .poll(() => family.find('video', 'kick'))
    .toMatchObject({ tags: ['set piece', 'left foot'], highlight: true, gameId: 'cup', notes: 'Over the wall.' });

  await phone.tap('left foot');
  await expect(phone.role('link')).toHaveCount(2);
  await expect(phone.role('link', /^Wall passes, Vimeo/)).toBeVisible();
  await phone.tap('Highlights only');
  await expect(phone.role('link')).toHaveText([/Free kick/]);
  await phone.tap('Show 2 hidden videos');
  await expect(phone.role('link')).toHaveCount(3);
});

test('a game shows its linked videos, and one added there is linked', async ({ family, openPhone }) => {
  await family.push(
    record('gameReview', { id: 'cup' }),
    record('video', { gameId: 'cup' }),
    record('video', { title: 'Drill' }),
  );
  const phone = await openPhone({ as: family, path: '/review?id=cup' });
  await phone.tap('Add video');
  await phone.fill({ Link: 'youtu.be/aB3', Title: 'Header' });
  await phone.tap('Save video');
  await expect(phone.role('link')).toHaveText([/Free kick/, /YouTubeHeaderGame/]);
});
