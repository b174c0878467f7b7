import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

const TEXT = 'Take the first touch away from pressure, as Pelé did.';

test('taps: search', async ({ family, openPhone }) => {
  const newerNotes = Array.from({ length: 30 }, () => record('note', { text: 'Worked hard at practice.' }));
  await family.push(record('note', { date: '2026-04-18', saidBy: 'Coach Rivera', text: TEXT }), ...newerNotes);
  const phone = await openPhone({ as: family, time: '2027-03-11T21:45Z' });
  await expect(phone.button(/^Sam, Age/)).toBeVisible();
  await phone.page.context().setOffline(true);
  const getEffort = await countEffort(phone);

  await phone.tap('Search');
  await expect(phone.page.getByLabel('Search words')).toBeFocused();
  await phone.page.keyboard.type('FIRST touch pele');
  await phone.tap(`Note, Coach Rivera, Apr 18, 2026, ${TEXT}`);

  await expect(phone.role('textbox', 'Note')).toHaveValue(TEXT);
  expect(await getEffort()).toMatchObject({ taps: 2 });
});
