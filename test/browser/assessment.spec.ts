import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

test('taps: assess', async ({ family, openPhone }) => {
  await family.push(record('athlete', { id: 'mia', name: 'Mia', birthYear: 2017 }));
  const phone = await openPhone({ as: family, time: '2027-03-12T17:00Z' });
  const effort = await countEffort(phone);
  for (const name of [/^Sam, Age/, 'Assess skills', 'Start']) await phone.tap(name);
  await expect(phone.text('Takes the first touch into space, ready for the next move.')).toBeVisible();
  for (const stars of [3, 5, 2, 4, 3, 1, 4, 3]) await phone.tap(new RegExp(`^${stars} star`));
  await expect(phone.role('heading', '8 skills rated')).toBeVisible();
  await expect(phone.role('group', 'Strengths')).toContainText('Short passing');
  expect(await effort()).toEqual({ taps: 11, typed: 0 });

  await expect(phone.button(/Set a goal$/)).toHaveText([/^Heading technique/, /^Finishing/]);
  await phone.tap(/^Finishing/);
  await phone.tap('Save goal');
  await expect(phone.button('Finishing, 2 stars, See goal')).toBeVisible();
  await phone.tap('Done');
  await phone.tap('Plan');
  await expect(phone.button(/^Finishing to 3 stars, 0%/)).toBeVisible();
});
