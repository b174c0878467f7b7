import { record } from '../support/records';
import { expect, test } from './fixtures';

const SKILLS = '/athletes/sam/skills';
const HISTORY = '/skill-history?athleteId=sam&skillId=close-control';

test('acceptance 2: a new rating shows its stars and an up arrow, and the history keeps both', async ({
  family,
  openPhone,
}) => {
  const phone = await openPhone({ as: family, path: SKILLS });
  await phone.tap(/^Dribbling, /);
  await phone.tap('Close control, not rated');
  await phone.tap('3 stars');
  await phone.tap('Save rating');

  await phone.tap('Close control, 3 stars');
  await phone.tap('4 stars');
  await expect(phone.text('Does it in games')).toBeVisible();
  await phone.fill({ Notes: 'Kept it through three defenders.' });
  await phone.button('Save rating').dblclick();

  await expect(phone.button('Dribbling average: 4.0')).toBeVisible();
  await phone.page.goto(`${SKILLS}?category=Dribbling`);
  await phone.tap('Close control, 4 stars, trending up');
  await phone.tap(/^History/);
  await expect(phone.button(/Alex/)).toHaveCount(2);
  await expect(phone.button(/Alex Kept it through three defenders\. 4 stars/)).toBeVisible();
  await expect(phone.button(/Alex 3 stars/)).toBeVisible();
  await expect(phone.role('img', /^Rating chart: 4 stars/)).toBeVisible();
});

test('an average opens its category', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path: SKILLS });
  await phone.tap('Teamwork average: not rated');
  await expect(phone.button('Scanning, not rated')).toBeInViewport();
});

test('the deletion of a swiped rating waits for its Undo', async ({ family, openPhone }) => {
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
