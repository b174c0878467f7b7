import { record } from '../support/records';
import { expect, test } from './fixtures';

const path = '/athletes/sam/fitness';
/** A Friday. */
const time = '2027-03-12T17:00Z';

test('acceptance 7: a duration of 0 blocks the save, and nothing typed is lost', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, path });
  await expect(phone.text('No workouts yet')).toBeVisible();
  await phone.tap('Add workout');
  await phone.tap('More');
  await phone.fill({ Title: 'Hill Sprints', 'Duration (minutes)': '0', 'Distance (km)': '1.234,5' });
  await phone.tap('Save workout');
  await expect(phone.role('alert')).toHaveText([
    'Duration must be between 1 and 600.',
    /^Distance could be read two ways/,
  ]);

  await phone.fill({ 'Duration (minutes)': '20', 'Distance (km)': '2,5', Sets: '3', Reps: '8' });
  await phone.tap('Increase duration (minutes)');
  await phone.tap('Intensity 8');
  await phone.tap('Save workout');
  await expect(phone.button('Hill Sprints Today, cardio, 2.5 km, 3 × 8, intensity 8 25 min')).toBeVisible();
  await expect(phone.role('img', /^Workout chart: .*, 25 minutes$/)).toBeVisible();
});

test('a workout keeps its date in the list and the chart in New York and in Copenhagen', async ({
  family,
  openPhone,
}) => {
  await family.push(record('workout', { title: 'Monday Run', date: '2027-03-08', durationMin: 15 }));
  await family.push(record('workout', { title: 'Sunday Run', date: '2027-03-07', durationMin: 20 }));
  const newYork = await openPhone({ as: family, path, time });
  await newYork.tap('Add workout');
  await newYork.pickDateTime('Date', '2027-03-10');
  await newYork.tap('More');
  await newYork.fill({ Title: 'Easy Run', 'Distance (km)': '2.5' });
  await newYork.tap('Save workout');

  for (const phone of [newYork, await openPhone({ as: family, path, time, timezoneId: 'Europe/Copenhagen' })]) {
    await expect(phone.button(/^Easy Run Wed, Mar 10, cardio, 2.5 km.* 30 min$/)).toBeVisible();
    await expect(phone.role('img', /week of Mar 1, 20 minutes; week of Mar 8, 45 minutes$/)).toBeVisible();
    await expect(phone.role('heading', 'This week').locator('..')).toHaveText('This week45 min');
  }
});

test('a distance does not drift when the unit changes and the workout is edited', async ({ family, openPhone }) => {
  const setUnit = (unit: string, step: number) =>
    family.push(
      record('family', { id: family.familyId, unit, updatedAt: new Date(Date.now() + step * 1000).toISOString() }),
    );
  await setUnit('mi', 1);
  const phone = await openPhone({ as: family, path });
  await phone.tap('Add workout');
  await phone.fill({ Title: 'Run' });
  await phone.tap('More');
  // The preview selects a focused input's text one task later, which would take a digit typed at once with it.
  await phone.field('Distance (mi)').click();
  await phone.page.evaluate('new Promise((resolve) => setTimeout(resolve))');
  await phone.field('Distance (mi)').pressSequentially('3.1');
  await phone.tap('Save workout');
  await expect(phone.button(/3\.1 mi/)).toBeVisible();

  await setUnit('km', 2);
  await phone.tap(/4\.99 km/);
  await expect(phone.field('Distance (km)')).toHaveValue('4.99');
  await phone.fill({ Title: 'Park Run' });
  await phone.tap('Save workout');
  await setUnit('mi', 3);
  await expect(phone.button(/^Park Run .* 3\.1 mi/)).toBeVisible();
  await expect
    .poll(() => family.pullAll())
    .toContainEqual(expect.objectContaining({ title: 'Park Run', distanceKm: 4.988966 }));
});

test('a recent workout is repeated, deleted and brought back, and the load follows', async ({ family, openPhone }) => {
  await family.push(
    record('workout', { date: '2027-03-01', distanceKm: 5, notes: 'Windy' }),
    record('eventSeries', { startDate: '2027-03-01', weekdays: [0, 1, 2, 3, 4] }),
  );
  const phone = await openPhone({ as: family, path, time });
  const load = phone.text(/^[\d.]+ (hours of training|rest days? this week)$/);
  const guidance = phone.text(/fewer than two rest days\. The National Athletic Trainers’ Association/);
  await expect(load).toHaveText(['7.5 hours of training', '2 rest days this week']);
  await expect(guidance).toBeHidden();

  await phone.tap('Add workout');
  await phone.tap('Repeat Easy Run');
  await expect(phone.field('Notes')).toHaveValue('');
  await phone.tap('Save workout');
  await expect(load).toHaveText(['8 hours of training', '1 rest day this week']);
  await expect(guidance).toBeVisible();

  const repeated = phone.button(/^Easy Run Today, cardio, 5 km.* 30 min$/);
  await repeated.click();
  await phone.tap('Delete workout');
  await expect(load).toHaveText(['7.5 hours of training', '2 rest days this week']);
  await phone.tap('Undo');
  await expect(repeated).toBeVisible();
});

test('a list of 400 workouts mounts only the rows near the viewport', async ({ family, openPhone }) => {
  await family.push(...Array.from({ length: 400 }, () => record('workout')));
  const phone = await openPhone({ as: family, path });
  const rows = phone.button(/^Easy Run/);
  await expect(rows.nth(4)).toBeVisible();
  expect(await rows.count()).toBeLessThan(30);
});
