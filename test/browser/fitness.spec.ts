import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

const path = '/athletes/sam/fitness';

test('acceptance 7: a duration of 0 blocks the save without losing the input', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path });
  await expect(phone.text('No workouts yet')).toBeVisible();
  await phone.tap('Add workout');
  await phone.tap(/^More/);
  await phone.fill({ Title: 'Hill sprints', 'Duration (minutes)': '0', 'Distance (km)': '1.234,5' });
  await phone.tap('Save workout');
  await expect(phone.role('alert')).toHaveText([
    'Duration must be between 1 and 600.',
    /^Distance could be read two ways/,
  ]);

  await phone.fill({ 'Duration (minutes)': '20', 'Distance (km)': '2,5', Sets: '3', Reps: '8' });
  for (const name of ['Increase duration (minutes)', 'Speed', 'Intensity 8', 'Save workout']) await phone.tap(name);
  await expect(phone.button('Hill sprints Today, speed, 2.5 km, 3 × 8, intensity 8 25 min')).toBeVisible();
  await expect(phone.role('img', /^Workout chart: .*, 25 minutes$/)).toBeVisible();
});

test('taps: test', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family });
  await phone.setOffline(true);
  const effort = await countEffort(phone);
  for (const name of [/^Sam, Age/, 'Fitness', 'Tests', 'Start tests', 'Enter result']) await phone.tap(name);
  await expect(phone.field('Result')).toBeFocused();
  await phone.page.keyboard.type('23');
  await phone.tap('Save result');
  await expect(phone.role('heading', 'Toe taps')).toBeVisible();
  expect(await effort()).toEqual({ taps: 6, typed: 2 });

  await phone.stored('juggling');
  await phone.setOffline(false);
  await expect.poll(() => family.pullAll()).toContainEqual(expect.objectContaining({ testId: 'juggling', value: 23 }));
});

test('a workout keeps its week in every time zone', async ({ family, openPhone }) => {
  await family.push(
    record('workout', { date: '2027-03-08', durationMin: 15 }),
    record('workout', { date: '2027-03-07', durationMin: 20 }),
  );
  for (const timezoneId of ['America/New_York', 'Europe/Copenhagen']) {
    const phone = await openPhone({ as: family, path, time: '2027-03-12T17:00Z', timezoneId });
    await expect(phone.button(/^Easy Run Monday, .* 15 min$/)).toBeVisible();
    await expect(phone.role('img', /week of Mar 1, 20 minutes; week of Mar 8, 15 minutes$/)).toBeVisible();
  }
});

test('a list of 400 workouts mounts only the rows near the viewport', async ({ family, openPhone }) => {
  await family.push(...Array.from({ length: 400 }, () => record('workout')));
  const phone = await openPhone({ as: family, path, time: '2027-03-12T17:00Z' });
  const rows = phone.button(/^Easy Run/);
  await expect(rows.nth(4)).toBeVisible();
  expect(await rows.count()).toBeLessThan(30);
});
