import { expect, test } from './fixtures';

test('acceptance 1: a new family adds Sam and sees eight categories with no stars', async ({ openPhone }) => {
  const phone = await openPhone({ time: '2027-03-12T17:00Z' });
  await phone.tap('Create family');
  await phone.fill({ 'Family name': 'Okafor', 'Your name': 'Alex' });
  await phone.tap('Create family');

  await expect(phone.text('Add your first athlete')).toBeVisible();
  await phone.tap('Add athlete');
  await phone.fill({ Name: 'Sam', 'Birth year': '2013' });
  await phone.tap('Save athlete');
  await expect(phone.button(/Age \d+/)).toHaveCount(1);

  await phone.tap(/^Sam/);
  await expect(phone.button(/, 0 of 6 rated$/)).toHaveCount(8);
  await expect(phone.button(/average: not rated$/)).toHaveText(Array(8).fill(/^—/));
});
