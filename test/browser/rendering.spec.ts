import { expect, test } from './fixtures';

test('each failed save scrolls to the first field with an error', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: '/review?athleteId=sam', viewport: { width: 375, height: 560 } });
  await phone.fill({ Opponent: 'x'.repeat(121), 'Minutes played': '150' });
  await phone.field('Athlete reflection').scrollIntoViewIfNeeded();
  await phone.tap('Save review');
  await expect(phone.field('Opponent')).toBeInViewport();

  await phone.fill({ Opponent: 'Northside' });
  await phone.field('Athlete reflection').scrollIntoViewIfNeeded();
  await expect(phone.field('Minutes played')).not.toBeInViewport();
  await phone.tap('Save review');
  await expect(phone.field('Minutes played')).toBeInViewport();
  await expect(phone.field('Opponent')).not.toBeInViewport();
});
