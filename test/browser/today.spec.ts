import { addMember } from '../support/client';
import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

/** Thursday at 16:45 in New York. */
const time = '2027-03-11T21:45Z';
const REVIEW = 'Review Sam · Game vs Northside';
const LOG = 'Log Mia · Practice';
const LOGGED = 'Logged: Mia · Practice';
const PRACTICE = 'practices:2027-03-11';

test.beforeEach(async ({ family }) => {
  const saturday = { start: '2027-03-06T10:00', end: '2027-03-06T11:30' };
  await family.push(
    record('athlete', { id: 'mia', name: 'Mia', birthYear: 2018 }),
    record('eventSeries', { id: 'practices', athleteId: 'mia', startTime: '16:30', endTime: '17:45' }),
    record('eventSeries', { location: 'Riverside 3' }),
    record('event', { id: 'game', opponent: 'Northside', homeAway: 'away', ...saturday }),
  );
});

test('taps: today', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  await expect(phone.button(/^4:30\sPM · Mia · Practice · Overlaps with Sam$/)).toBeInViewport();
  await expect(phone.button(/^5:00\sPM · Sam · Practice · Overlaps with Mia · Riverside 3$/)).toBeInViewport();
  await expect(phone.button(/^Log /)).toHaveCount(1);

  await phone.page.clock.fastForward('20:00');
  await expect(phone.button(/^Log /)).toHaveCount(2);
  await phone.page.clock.fastForward('12:00:00');
  await expect(phone.role('heading', 'Tue, Mar 16')).toBeVisible();
});

test('taps: log', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  await phone.tap(LOG);
  await expect(phone.button(/^Mia .* Active this week on Thursday$/)).toBeVisible();
  expect(await effort()).toEqual({ taps: 1, typed: 0 });

  await phone.tap('Undo');
  await phone.tap(LOG);
  await expect(phone.text('Logged 75 minutes')).toBeVisible();
  await phone.page.clock.fastForward(7000);
  await expect
    .poll(() => family.find('workout', PRACTICE))
    .toMatchObject({ athleteId: 'mia', eventId: PRACTICE, title: 'Practice', date: '2027-03-11', durationMin: 75 });
});

test('taps: review', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  await phone.tap(REVIEW);
  await expect(phone.field('Minutes played')).toHaveValue('');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveText(['Away']);
  for (const name of ['Increase team score', 'Minutes played 60', 'Overall rating 8', 'Save review'])
    await phone.tap(name);

  await expect
    .poll(() => family.find('gameReview', 'game'))
    .toMatchObject({
      date: '2027-03-06',
      opponent: 'Northside',
      teamScore: 1,
      oppScore: 0,
      minutesPlayed: 60,
      rating: 8,
    });
  await expect(phone.role('heading', 'Today')).toBeVisible();
  await expect(phone.button(REVIEW)).toBeHidden();
  expect(await effort()).toEqual({ taps: 5, typed: 0 });
});

test('two phones make one workout and one review, and what was prefilled overwrites no edit', async ({
  server,
  family,
  openPhone,
}) => {
  const parent = await openPhone({ as: family, time });
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete'), time: '2027-03-11T21:55Z' });
  for (const phone of [parent, athlete]) {
    await phone.setOffline(true);
    await phone.tap(LOG);
    await phone.page.clock.fastForward(7000);
  }
  for (const name of [LOGGED, 'Intensity 9', 'Save workout']) await parent.tap(name);
  for (const name of [REVIEW, 'Increase team score', 'Minutes played 60', 'Overall rating 8', 'Save review'])
    await parent.tap(name);
  for (const name of [REVIEW, 'Minutes played 70', 'Overall rating 9']) await athlete.tap(name);
  await athlete.fill({ 'Athlete reflection': 'I felt quick' });
  await athlete.tap('Save review');

  for (const phone of [parent, athlete]) {
    await phone.setOffline(false);
    await expect(phone.role('img', 'Sync status: Synced')).toHaveCount(2);
  }
  const logs = (await family.pullAll()).filter(({ eventId }) => eventId);
  expect(logs).toHaveLength(2);
  expect(logs).toContainEqual(expect.objectContaining({ intensity: 9 }));
  expect(logs).toContainEqual(expect.objectContaining({ teamScore: 1, reflection: 'I felt quick' }));
});

test('a half-written review is still there after a restart, though another phone reviewed the game first', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, time });
  await phone.tap(REVIEW);
  await phone.fill({ Strengths: 'Found space' });
  await phone.stored('Found space');
  await family.push(record('gameReview', { id: 'game', eventId: 'game', date: '2027-03-06' }));

  await phone.page.goto('/athletes/sam/games');
  for (const name of [/^vs Northside/, 'Minutes played 60', 'Overall rating 7', 'Save review']) await phone.tap(name);
  await expect.poll(() => family.find('gameReview', 'game')).toMatchObject({ teamScore: 2, strengths: 'Found space' });
});
