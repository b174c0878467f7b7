import { at, record } from '../support/records';
import { expect, test } from './fixtures';

const path = '/athletes/sam/plan';
const time = '2027-03-12T17:00Z';

test('acceptance 5: a goal from 2 to 4 stars shows 50% once its skill is rated 3', async ({ family, openPhone }) => {
  await family.push(record('skillRating', { stars: 2 }));
  const phone = await openPhone({ as: family, path, time });
  await phone.tap('Add goal');
  await phone.tap('Linked skill: None');
  await phone.tap('Close control 2 stars');
  await expect(phone.role('radio', 'Current level 2')).toBeChecked();
  await phone.tap('Target level 2');
  await phone.tap('Save goal');
  await expect(phone.role('alert')).toHaveText('Target level must be higher than the current level.');
  await phone.tap('Target level 4');
  await phone.tap('Add step');
  await phone.fill({ 'Step 1': 'Cone weave' });
  await phone.tap('Add step');
  await phone.tap('Save goal');
  await expect(phone.button('Close control to 4 stars, 0%, Active, 56 days left')).toBeVisible();
  await expect(phone.role('checkbox')).toHaveText(['Cone weave']);

  await phone.tap('Skills');
  await phone.tap(/^Dribbling, /);
  await phone.tap('Close control, 2 stars');
  await phone.tap('3 stars');
  await phone.tap('Save rating');
  await phone.tap('Plan');
  await expect(phone.text('50%')).toBeVisible();
});

test('acceptance 6: a goal is overdue from the midnight after its target date, with no write', async ({
  family,
  openPhone,
}) => {
  await family.push(
    record('goal', { title: 'Talk more', targetDate: '2027-03-11' }),
    record('goal', { id: 'goal', targetDate: '2027-03-12' }),
  );
  const phone = await openPhone({ as: family, path, time });
  await expect(phone.button(/^Talk more, .* Overdue, due yesterday$/)).toBeVisible();
  await expect(phone.button(/^Finish .* Active, due today$/)).toBeVisible();
  await phone.page.clock.fastForward('12:01:00');
  await expect(phone.button(/^Finish .* Overdue, due yesterday$/)).toBeVisible();
  expect(await family.find('goal', 'goal')).toMatchObject({ status: 'active', updatedAt: at(0) });
});

test('a goal that was swiped away comes back with Undo', async ({ family, openPhone }) => {
  await family.push(record('goal', { title: 'Talk more' }));
  const phone = await openPhone({ as: family, path, time });
  await phone.swipeLeft(phone.button(/^Talk more, /));
  await phone.tap('Delete Talk more');
  await expect(phone.text('No goals yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button(/^Talk more, /)).toBeVisible();
});
