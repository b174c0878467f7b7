import { addMember } from '../support/client';
import { at, record } from '../support/records';
import { expect, test } from './fixtures';

const SKILLS = '/athletes/sam/skills';
const HISTORY = '/skill-history?athleteId=sam&skillId=close-control';
const NEW_RATING = '/rating?athleteId=sam&skillId=close-control';

test('acceptance 2: a new rating shows its stars and an up arrow, and the history keeps both', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, path: SKILLS });
  await phone.tap(/^Dribbling, /);
  await phone.tap('Close Control, not rated');
  await phone.tap('3 stars');
  await phone.tap('Save Rating');

  await phone.tap('Close Control, 3 stars');
  await phone.tap('4 stars');
  await expect(phone.text('Does it in games')).toBeVisible();
  await phone.fill({ Notes: 'Kept it through three defenders.' });
  await phone.button('Save Rating').dblclick();

  await expect(phone.button('Dribbling average: 4.0')).toBeVisible();
  await phone.page.goto(`${SKILLS}?category=Dribbling`);
  await phone.tap('Close Control, 4 stars, trending up');
  await phone.tap(/^History/);
  await expect(phone.button(/Alex/)).toHaveCount(2);
  await expect(phone.button(/Alex 4 stars \+1 Kept it through three defenders\./)).toBeVisible();
  await expect(phone.button(/Alex 3 stars/)).toBeVisible();
  await expect(phone.role('img', /^Rating chart: 4 stars/)).toBeVisible();
});

test('an average opens its category', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: SKILLS });
  await phone.tap('Teamwork average: not rated');
  await expect(phone.button('Scanning, not rated')).toBeInViewport();
});

test('a custom skill is added, renamed and deleted', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: SKILLS });
  await phone.tap(/^Ball Control, /);
  await phone.tap('Add Skill to Ball Control');
  await phone.fill({ Name: ' juggling ' });
  await phone.tap('Save Skill');
  await expect(phone.role('alert')).toHaveText('This category already has a skill with that name.');
  await phone.fill({ Name: 'Chest Trap' });
  await phone.tap('Save Skill');

  await phone.tap('Chest Trap, not rated');
  await phone.tap(/^History/);
  await phone.tap('Edit Skill');
  await phone.fill({ Name: 'Chest Control' });
  await phone.tap('Save Skill');
  await expect(phone.role('heading', 'Chest Control')).toBeVisible();

  await phone.tap('Edit Skill');
  await phone.tap('Delete Skill');
  await expect(phone.button('Ball Control, 0 of 6 rated')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button('Ball Control, 0 of 7 rated')).toBeVisible();
});

test('a mistaken rating is swiped away, and the delete waits for its Undo', async ({ family, openPhone }) => {
  const mistake = record('skillRating', { stars: 1, notes: 'Wrong child', ratedAt: '2020-02-01' });
  await family.push(record('skillRating', { ratedAt: '2020-01-01' }), mistake);
  const phone = await openPhone({ as: family, path: HISTORY, time: '2027-03-10T12:00Z' });
  const remove = async () => {
    await phone.swipeLeft(phone.button(/Wrong child/));
    await phone.tap(/^Delete the rating/);
    await expect(phone.button(/Wrong child/)).toBeHidden();
  };
  await remove();
  await phone.tap('Undo');
  await expect(phone.button(/Wrong child/)).toBeVisible();
  expect(await family.find('skillRating', mistake.id)).toMatchObject({ notes: 'Wrong child' });

  await remove();
  await phone.page.clock.fastForward(7000);
  await expect.poll(() => family.find('skillRating', mistake.id)).toMatchObject({ deleted: true });
});

test('a form says what is wrong, asks before closing, and keeps a draft through a restart', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, path: NEW_RATING });
  await phone.fill({ Notes: 'x'.repeat(2001) });
  await phone.tap('Save Rating');
  await expect(phone.role('alert')).toHaveText([
    'A star rating is required.',
    'Notes can have up to 2,000 characters.',
  ]);

  await phone.fill({ Notes: 'Half a thought' });
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.stored('Half a thought');
  await phone.page.reload();
  await expect(phone.field('Notes')).toHaveValue('Half a thought');

  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.role('heading', 'Athletes')).toBeVisible();
  await expect.poll(() => phone.storage()).not.toContain('Half a thought');
});

test('two notes written unseen both survive, as another version to take or dismiss', async ({
  server,
  family,
  openPhone,
}) => {
  const rating = record('skillRating', { notes: 'First look', ratedAt: '2020-01-01', updatedAt: at(0) });
  await family.push(rating);
  const path = `/rating?id=${rating.id}`;
  const parent = await openPhone({ as: family, path });
  const athlete = await openPhone({ as: await addMember(server, family, 'athlete'), path });
  for (const [phone, Notes] of [
    [parent, 'Head stays up'],
    [athlete, 'Felt easy today'],
  ] as const) {
    await phone.fill({ Notes });
    await phone.tap('Save Rating');
    await expect.poll(() => family.find('skillRating', rating.id)).toMatchObject({ notes: Notes });
  }

  await parent.page.goto(HISTORY);
  await parent.tap(/Felt easy today Has another version/);
  await expect(parent.text('Another version')).toBeVisible();
  await parent.tap('Keep both');
  await parent.tap('Save Rating');
  await expect(parent.text('Has another version')).toBeHidden();
  await expect
    .poll(() => family.find('skillRating', rating.id))
    .toMatchObject({ notes: 'Felt easy today\n\nHead stays up' });
});
