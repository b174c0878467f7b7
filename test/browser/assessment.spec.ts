import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

const time = '2027-03-12T17:00Z';

test.beforeEach(({ family }) => family.push(record('athlete', { id: 'mia', name: 'Mia', birthYear: 2017 })));

test('taps: assess', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  for (const name of [/^Sam/, 'Assess Skills', /^Starter/]) await phone.tap(name);
  await expect(phone.text('Takes the first touch into space, ready for the next move.')).toBeVisible();
  for (const stars of [3, 5, 2, 4, 3, 1, 4, 3]) await phone.tap(new RegExp(`^${stars} star`));
  await expect(phone.role('heading', '8 Skills Rated')).toBeVisible();
  await expect(phone.text('Passing · 5 stars')).toBeVisible();
  expect(await effort()).toEqual({ taps: 11, typed: 0 });

  await expect(phone.button(/Set a Goal$/)).toHaveText([/^Heading Technique/, /^Finishing/]);
  await phone.tap(/^Finishing/);
  await phone.tap('Save Goal');
  await expect(phone.button(/^Finishing .* See Goal$/)).toBeVisible();
  await phone.tap('Done');
  await phone.tap('Plan');
  await expect(phone.button(/^Improve Finishing · Finishing · 2 → 3 stars/)).toBeVisible();
});

test('a player of 10 gets no Heading, Skip and Back work, and leaving keeps what was rated', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, path: '/athletes/mia/skills', time });
  await phone.tap('Assess Skills');
  await expect(phone.text(/US Soccer and the FA advise against heading/)).toBeVisible();
  await expect(phone.button(/^All Skills 42 skills/)).toBeVisible();
  await expect(phone.button(/^Heading/)).toBeHidden();

  for (const name of [/^Passing/, 'Skip', /^2 stars/, 'Back']) await phone.tap(name);
  await expect(phone.button(/^2 stars .* Current level$/)).toBeVisible();
  await phone.tap(/^4 stars/);
  await expect(phone.text('Passing · 3 of 6')).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Passing, 1 of 6 rated');
  await expect(phone.button('Long Passing, 4 stars')).toBeVisible();
});

test('Progress compares the skills that were rated at both times', async ({ family, openPhone }) => {
  await family.push(
    record('skillRating', { stars: 1, ratedAt: '2026-09-01' }),
    record('skillRating', { stars: 2, ratedAt: '2026-12-01' }),
    record('skillRating', { stars: 4 }),
    record('skillRating', { skillId: 'turns', stars: 1 }),
  );
  const phone = await openPhone({ as: family, path: '/athletes/sam/skills', time });
  await phone.tap(/^Progress/);
  await expect(phone.role('group', 'Dribbling: from 2.0 to 4.0, on 1 skill')).toBeVisible();
  await phone.tap('6 Months');
  await expect(phone.role('group', 'Close Control: from 1 to 4 stars')).toBeVisible();
  await phone.tap('12 Months');
  await expect(phone.text('Nothing to Compare Yet')).toBeVisible();
});
