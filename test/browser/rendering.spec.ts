import { record } from '../support/records';
import { expect, test } from './fixtures';

test('an inactive tab shows a record that changed meanwhile in its first frame', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: '/athletes/sam/fitness' });
  await phone.tap('Plan');
  await expect(phone.button('New Goal')).toBeVisible();
  await family.push(record('workout', { title: 'Hill Sprints' }));
  await phone.stored('Hill Sprints');

  const firstFrameText = await phone.role('tab', 'Fitness').evaluate(async (tab: HTMLElement) => {
    tab.click();
    await new Promise(requestAnimationFrame);
    return document.body.innerText;
  });

  expect(firstFrameText).toContain('Hill Sprints');
});

test('each failed save scrolls to the first field with an error', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: '/review?athleteId=sam', viewport: { width: 375, height: 560 } });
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
