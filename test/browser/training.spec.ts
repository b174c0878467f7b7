import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

test('taps: train', async ({ family, openPhone }) => {
  await family.push(record('athlete', { id: 'mia', name: 'Mia', birthYear: 2017 }));
  const phone = await openPhone({ as: family, time: '2027-03-12T17:00Z' });
  await phone.stored('Mia');
  await phone.setOffline(true);
  await phone.page.reload();
  const effort = await countEffort(phone);
  await phone.tap(/^Sam: At home, 10 min/);
  await phone.tap('Start Sam: At home');
  await expect(phone.button('Pause')).toBeVisible();
  await expect(phone.role('img', /^1:\d\d left$/)).toBeVisible();
  expect(await effort()).toEqual({ taps: 2, typed: 0 });
});
