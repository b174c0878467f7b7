import { addMember } from '../support/client';
import { record } from '../support/records';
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
  for (const figure of ['W–L–D: 0–1–0', 'Minutes: 45', 'Goals: 0', 'Assists: 1'])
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
  await phone.swipeLeft(phone.button(/^vs Northside, Drew 0–0, .* 130 min/));
  await phone.tap('Delete the game vs Northside');
  await expect(phone.text('No games yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button(/^vs Northside/)).toBeVisible();
});

test('a parent’s feedback and score and the athlete’s reflection, all written offline, survive on both phones', async ({
  server,
  family,
  openPhone,
}) => {
  await family.push(record('gameReview'));
  const parent = await openPhone({ as: family, path });
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete'), path });
  const byParent = { 'Coach feedback': 'Press earlier', 'Team score': '3' };
  const byAthlete = { 'Athlete reflection': 'I felt quick' };
  for (const [phone, typed] of [
    [parent, byParent],
    [athlete, byAthlete],
  ] as const) {
    await phone.setOffline(true);
    await phone.tap(/^vs Northside/);
    await phone.fill(typed);
    await phone.tap('Save review');
  }

  for (const phone of [parent, athlete]) await phone.setOffline(false);
  await parent.stored('I felt quick');
  for (const phone of [parent, athlete]) {
    await phone.tap(/^vs Northside, Won 3–1/);
    for (const [label, value] of Object.entries({ ...byParent, ...byAthlete }))
      await expect(phone.field(label)).toHaveValue(value);
  }
});
