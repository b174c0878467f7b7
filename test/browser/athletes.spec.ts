import { addMember } from '../support/client';
import { record } from '../support/records';
import { expect, test } from './fixtures';

test('acceptance 1: a new family adds Sam and sees eight categories with no stars', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Create Family');
  await phone.fill({ 'Family name': 'Okafor', 'Your name': 'Alex' });
  await phone.tap('Create Family');
  await expect(phone.page.getByTestId('invite-code')).toHaveText(/^[2-9A-Z]{6}$/);
  await phone.tap('Continue');

  await expect(phone.text('Add your first athlete')).toBeVisible();
  await phone.tap('Add Athlete');
  await phone.fill({ Name: 'Sam', 'Birth year': '2013' });
  await phone.tap('Save athlete');
  await expect(phone.button(/Age \d+/)).toHaveCount(1);

  await phone.tap(/^Sam/);
  await expect(phone.button(/, 0 of 6 rated$/)).toHaveCount(8);
  await expect(phone.button(/average: not rated$/)).toHaveText(Array(8).fill(/^—/));
});

test('a second phone joins by code and gets a rating made offline and kept through a reload', async ({
  family,
  openPhone,
}) => {
  const first = await openPhone({ as: family, path: '/athletes/sam/skills' });
  await first.setOffline(true);
  await expect(first.text('Offline – changes will sync')).toBeVisible();
  await first.tap(/^Passing, /);
  await first.tap('Crossing, not rated');
  await first.tap('2 stars');
  await first.fill({ Notes: 'At the far pitch' });
  await first.tap('Save Rating');
  await expect(first.button('Crossing, 2 stars')).toBeVisible();
  await first.stored('"unsent"');
  await first.page.reload();
  await expect(first.button('Passing average: 2.0')).toBeVisible();
  await expect(first.text('Offline – changes will sync')).toBeVisible();

  const second = await openPhone();
  await second.tap('Join Family');
  await second
    .field('Invite code')
    .first()
    .fill(` ${family.inviteCode.slice(0, 3)}-${family.inviteCode.slice(3)} `.toLowerCase());
  await second.fill({ 'Your name': 'Sam' });
  await second.tap('Join Family');
  await second.tap(/^Sam/);
  await expect(second.button('Passing average: not rated')).toBeVisible();

  await first.setOffline(false);
  await expect(second.button('Passing average: 2.0')).toBeVisible();
  await expect(first.button('Sync status: Synced')).toBeVisible();
  await expect(first.text('Offline – changes will sync')).toBeHidden();
});

test('the code field takes typing and Backspace, and a wrong code loses nothing', async ({ openPhone }) => {
  const phone = await openPhone({ path: '/join' });
  const typed = () =>
    phone.field('Invite code').evaluateAll((cells) => cells.map((cell) => (cell as HTMLInputElement).value).join(''));
  await phone.field('Invite code').first().click();
  await phone.page.keyboard.press('Backspace');
  await phone.page.keyboard.type('aa b-x');
  await phone.page.keyboard.press('Backspace');
  await phone.page.keyboard.type('234');
  expect(await typed()).toBe('AAB234');
  await phone.fill({ 'Your name': 'Sam' });
  await phone.tap('Join Family');
  await expect(phone.role('alert')).toHaveText('That code is wrong, used or expired. Ask a parent for a new one.');
  expect(await typed()).toBe('AAB234');
});

test('an age outside 6 to 18 is warned about and still saves', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time: '2027-03-10T12:00Z' });
  await phone.tap('Add Athlete');
  await phone.tap('Save athlete');
  await expect(phone.role('alert')).toHaveText(['Name is required.', 'Birth year is required.']);
  await phone.fill({ Name: '  Mia ', 'Birth year': ' 2023' });
  await phone.tap('Forward');
  await expect(phone.text('That is age 4. Cleatbook is made for ages 6 to 18, but you can still save.')).toBeVisible();
  await phone.tap('Save athlete');
  await expect(phone.button(/^Mia Age 4 · Forward/)).toBeVisible();
});

test('deleting an athlete confirms, and takes their records from every phone', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(record('skillRating', { notes: 'A private note' }));
  const parent = await openPhone({ as: family, path: '/athletes/sam/skills' });
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete'), path: '/athlete?id=sam' });
  await expect(athlete.button('Save athlete')).toBeVisible();
  await expect(athlete.button('Delete athlete')).toBeHidden();
  await athlete.page.goto('/athletes/sam/skills');

  await parent.tap('Edit Sam');
  await parent.tap('Delete athlete');
  await parent.tap('Cancel');
  await parent.tap('Delete athlete');
  await parent.tap('Delete forever');
  await expect(parent.text('Add your first athlete')).toBeVisible();
  await expect(athlete.text('Nothing to Show')).toBeVisible();
  for (const phone of [parent, athlete]) await expect.poll(() => phone.storage()).not.toContain('A private note');
});

test('a failing server shows as pending, and a 401 returns to Welcome', async ({ server, family, openPhone }) => {
  const phone = await openPhone({ as: family, path: '/athlete?id=sam' });
  let answer = { status: 500, json: { code: 'serverError', message: 'The server had a problem.' } };
  await phone.page.route(`${server.url}/sync/**`, (route) => route.fulfill(answer));
  await phone.fill({ Club: 'Riverside' });
  await phone.tap('Save athlete');
  await expect(phone.role('img', 'Sync status: Pending')).toBeVisible();
  await expect(phone.text('Offline – changes will sync')).toBeHidden();

  answer = { status: 401, json: { code: 'unauthorized', message: 'This phone is signed out.' } };
  await expect(phone.text('This phone is signed out.')).toBeVisible();
  await expect(phone.button('Join Family')).toBeVisible();
  expect(await phone.storage()).toContain('Riverside');
});
