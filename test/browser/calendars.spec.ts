import { fileURLToPath } from 'node:url';
import { MOCK_FEEDS_ONLY, serveFeed, vcalendar, vevent } from '../support/calendars';
import { addMember } from '../support/client';
import { expect, test } from './fixtures';

const MONDAY = { path: '/athletes/sam/schedule', time: '2027-03-08T14:00Z' };

test.use({ serverOptions: { feedPolicy: MOCK_FEEDS_ONLY, now: () => Date.parse(MONDAY.time) } });

test('a feed’s changes reach a second phone without losing its notes', async ({ server, family, openPhone }) => {
  const practice = vevent('1', ':20270309T220000Z', 'Practice', 'DURATION:PT1H');
  const game = vevent('2', ':20270313T150000Z', 'Comets @ Falcons', 'DURATION:PT1H');
  const feed = await serveFeed('<html><body>Team page</body></html>');
  const parent = await openPhone({ as: family, ...MONDAY });
  const sam = await addMember(server, family, 'athlete');
  const athlete = await openPhone({ as: sam, ...MONDAY, timezoneId: 'America/Chicago' });

  await parent.tap(/^Club calendars/);
  await parent.tap('Add calendar');
  await parent.fill({ 'Calendar link': feed.url });
  await parent.tap('Find events');
  await expect(parent.role('alert')).toContainText('That is a web page, not a calendar.');
  feed.reply = vcalendar(practice, game);
  await parent.tap('Find events');
  await expect(parent.role('heading', '2 events found')).toBeVisible();
  expect(JSON.stringify(await family.pullAll())).not.toContain('Falcons');
  await parent.tap('1 hour');
  await parent.tap('Add to schedule');
  await expect(parent.text(/^Updated today at 9:00/)).toBeVisible();

  await athlete.tap(/^Comets @ Falcons Sat, 9:00\sAM.*Away.*Has a reminder/);
  await athlete.tap('Edit event');
  await athlete.fill({ Notes: 'White kit' });
  await athlete.tap('Save event');
  await athlete.tap('Back');

  feed.reply = vcalendar(practice.replace('Practice', 'CANCELED: Practice'), game.replace('0313T15', '0314T18'));
  await parent.tap('Refresh Comets');
  await expect(parent.text('2 events changed')).toBeVisible();
  await expect(athlete.button(/^Comets @ Falcons Sun, 1:00\sPM.*White kit/)).toBeVisible();
  await expect(athlete.button(/Practice Canceled, Tue, 4:00\sPM – 5:00\sPM$/)).toBeVisible();
  expect(await parent.storage()).not.toContain('secret-team-key');

  await parent.tap(/^Comets Updated/);
  await parent.tap('Delete calendar');
  await parent.tap('Delete');
  await expect(parent.text('No calendars yet')).toBeVisible();
  await parent.page.clock.fastForward(7000);
  await expect(athlete.text('No events this week')).toBeVisible();
  feed.stop();
});

test('a picked file’s events reach the schedule', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, ...MONDAY });
  await phone.tap(/^Club calendars/);
  await phone.tap('Add calendar');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose file');
  await (await choosing).setFiles(fileURLToPath(new URL('../calendars/club-mixed-line-ends.ics', import.meta.url)));
  await phone.tap('Add to schedule');
  await expect(phone.text(/^Added from a file today/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^Practice: Comets Tue/)).toBeVisible();
});
