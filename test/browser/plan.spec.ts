import { at, record } from '../support/records';
import { expect, test } from './fixtures';

const path = '/athletes/sam/plan';
const time = '2027-03-12T17:00Z';
const step = (id: string, order: number, fields: object = {}) =>
  record('actionStep', { id, text: id, order, ...fields });

test('acceptance 5: a goal from 2 to 4 stars shows 50% once its skill is rated 3', async ({ family, openPhone }) => {
  await family.push(record('skillRating', { stars: 2 }));
  const phone = await openPhone({ as: family, path, time });
  await phone.tap('New Goal');
  await phone.tap('Linked skill: None');
  await phone.tap(/^Dribbling, /);
  await phone.tap('Close Control, 2 stars');
  await expect(phone.role('radio', 'Current level 2')).toBeChecked();
  await phone.tap('Target level 2');
  await phone.tap('Save Goal');
  await expect(phone.role('alert')).toHaveText('Target level must be higher than the current level.');
  await phone.tap('Target level 4');
  await phone.tap('Add Step');
  await phone.fill({ 'Step 1': 'Cone weave' });
  await phone.tap('Add Step');
  await phone.tap('Save Goal');
  await expect(phone.button(/^Improve Close Control .* 2 → 4 stars · 0% · Active · 56 days left/)).toBeVisible();
  await expect(phone.role('checkbox')).toHaveText(['Cone weave']);

  await phone.tap('Dribbling average: 2.0');
  await phone.tap('Close Control, 2 stars');
  await phone.tap('3 stars');
  await phone.tap('Save Rating');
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
  await expect(phone.button(/^Talk more .* Overdue · Due yesterday$/)).toBeVisible();
  await expect(phone.button(/^Finish .* Active · Due today$/)).toBeVisible();
  await phone.page.clock.fastForward('12:01:00');
  await expect(phone.button(/^Finish .* Overdue · Due yesterday$/)).toBeVisible();
  expect(await family.find('goal', 'goal')).toMatchObject({ status: 'active', updatedAt: at(0) });

  await phone.tap(/^Finish /);
  await phone.tap('Abandoned');
  await phone.tap('Save Goal');
  await phone.tap('Archive, 1 goal');
  await phone.tap(/^Finish .* Abandoned$/);
  await phone.tap('Overdue');
  await phone.tap('Save Goal');
  await expect(phone.button(/ Overdue · /)).toHaveCount(2);

  await phone.swipeLeft(phone.button(/^Talk more /));
  await phone.tap('Delete Talk more');
  await expect(phone.button(/ Overdue · /)).toHaveCount(1);
  await phone.tap('Undo');
  await expect(phone.button(/ Overdue · /)).toHaveCount(2);
});

test('steps are ticked in place, and reaching the goal is celebrated once', async ({ family, openPhone }) => {
  await family.push(record('goal', { id: 'goal' }), step('Shoot', 0), step('Film', 1));
  await family.push(record('goal', { id: 'old', title: 'Old news' }), step('Past', 0, { goalId: 'old', done: true }));
  const phone = await openPhone({ as: family, path, time });
  await phone.tap('Shoot');
  await expect(phone.button(/1 of 2 steps · 50%/)).toBeVisible();
  await phone.tap('Film');
  await expect(phone.role('dialog')).toContainText(/Goal Achieved.*Finish with my left/);
  await phone.tap('Done');

  await phone.stored('"goal":true');
  await phone.page.reload();
  await phone.tap('Archive, 2 goals');
  await phone.tap('Film');
  await expect(phone.button(/50% · Active/)).toBeVisible();
  await phone.tap('Film');
  await expect(phone.button(/^Finish .* 100% · Achieved/)).toBeVisible();
  await expect(phone.text('Goal Achieved')).toBeHidden();
});

test('saving a goal leaves alone the steps that another phone added or ticked meanwhile', async ({
  family,
  openPhone,
}) => {
  await family.push(record('goal', { id: 'goal' }), step('Shoot', 0), step('Film', 1));
  const phone = await openPhone({ as: family, path, time });
  await phone.tap(/^Finish /);
  await phone.fill({ 'Step 1': 'Shoot daily' });
  await phone.tap('Remove step 2');
  await phone.stored('"isRemoved"');
  await family.push(step('Shoot', 0, { done: true, updatedAt: at(1) }), step('Juggle', 2));
  await phone.stored('"Juggle"');

  await phone.page.reload();
  await phone.tap('Save Goal');
  await phone.tap(/^Sam/);
  await phone.tap('Plan');
  await expect(phone.role('checkbox')).toHaveText(['Shoot daily', 'Juggle']);
  await expect(phone.role('checkbox', 'Shoot daily')).toBeChecked();
});
