import { addMember } from '../support/client';
import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

const path = '/athletes/sam/games';

test('acceptance 9: a review added in airplane mode reaches the other phone on reconnecting', async ({
  server,
  family,
  openPhone,
}) => {
  const first = await openPhone({ as: family, path });
  const second = await openPhone({ as: await addMember(server, family, 'athlete'), path });
  await first.setOffline(true);
  await first.tap('Review game');
  await first.fill({ Opponent: 'Harbor City', 'Team score': '1', 'Opponent score': '2', Strengths: 'Found space' });
  for (const name of ['Away', 'Increase assists', 'Minutes played 45', 'Overall rating 6', 'Save review'])
    await first.tap(name);
  const game = /^at Harbor City, Lost 1–2, .*, 45 min, 1 assist, Rated 6 of 10$/;
  await expect(first.button(game)).toBeVisible();
  await expect(second.text('No games yet')).toBeVisible();

  await first.setOffline(false);
  await expect(second.button(game)).toBeVisible({ timeout: 10_000 });
  for (const figure of ['W–L–D: 0–1–0', 'Minutes: 45', 'Goals: —', 'Assists: 1'])
    await expect(second.role('group', figure)).toBeVisible();
});

test('acceptance 12: 150 minutes played blocks the save', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path });
  await phone.tap('Review game');
  await phone.fill({ Opponent: 'Northside', 'Minutes played': '150' });
  await phone.tap('Overall rating 8');
  await phone.tap('Save review');
  await expect(phone.role('alert')).toHaveText('Minutes played must be between 0 and 130.');

  await phone.tap('Decrease minutes played');
  await phone.tap('Save review');
  await phone.swipeLeft(phone.button(/^vs Northside, .* 130 min/));
  await phone.tap('Delete the game vs Northside');
  await expect(phone.text('No games yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button(/^vs Northside/)).toBeVisible();
});

const GAME = record('event', { id: 'game', opponent: 'Millford' });
/** Five minutes before `GAME`, in New York. */
const BEFORE_GAME = '2027-03-10T14:55Z';

test('taps: kickoff', async ({ family, openPhone }) => {
  await family.push(GAME);
  const phone = await openPhone({ as: family, time: BEFORE_GAME });
  const effort = await countEffort(phone);
  await phone.tap('Kick off vs Millford');
  await phone.tap('Kick off');
  await phone.page.clock.fastForward('02:00');
  await expect(phone.role('timer')).toHaveText(/^2:/);
  expect(await effort()).toEqual({ taps: 2, typed: 0 });
});

test('a whole game with a kill in the second half gives the right minutes on two phones', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(GAME);
  const scorer = await openPhone({ as: family, time: BEFORE_GAME });
  const follower = await openPhone({ as: await addMember(server, family, 'parent'), time: BEFORE_GAME });
  const tapAt = async (time: string, name: string): Promise<void> => {
    for (const { page } of [scorer, follower]) await page.clock.setSystemTime(`2027-03-10T${time}-05:00`);
    await scorer.tap(name);
  };

  await scorer.tap('Kick off vs Millford');
  await tapAt('10:00', 'Kick off');
  await follower.tap('Follow vs Millford');
  await tapAt('10:12', 'Assist');
  await tapAt('10:27', 'Sub off');
  await expect(follower.role('group', 'Sam, Bench, 27 min, 1 assist')).toBeVisible({ timeout: 10_000 });

  await scorer.setOffline(true);
  await tapAt('10:31', '+1 Them');
  await tapAt('10:35', 'Half time');
  await tapAt('10:45', '2nd half');
  await tapAt('10:50', 'Sub on');
  await tapAt('10:52', '+1 Us');
  await scorer.stored('teamGoal');
  await scorer.page.goto('/');
  await tapAt('11:00', 'Resume vs Millford');
  await tapAt('11:05', 'Sam goal');
  await tapAt('11:20', 'Full time');
  await scorer.setOffline(false);

  await follower.tap('Review');
  const expectedValues = { 'Team score': '3', 'Opponent score': '1', 'Minutes played': '57', Goals: '1', Assists: '1' };
  for (const phone of [scorer, follower])
    for (const [label, value] of Object.entries(expectedValues)) await expect(phone.field(label)).toHaveValue(value);
});
