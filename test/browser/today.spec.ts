import { record } from '../support/records';
import { countEffort } from '../support/taps';
import { expect, test } from './fixtures';

/** Thursday at 16:45 in New York. */
const time = '2027-03-11T21:45Z';
const REVIEW = 'Review Sam: at Northside';
const LOG = 'Log Mia: Practice';
const PRACTICE = 'practices:2027-03-11';

test.beforeEach(async ({ family }) => {
  const saturday = { start: '2027-03-06T10:00', end: '2027-03-06T11:30' };
  await family.push(
    record('athlete', { id: 'mia', name: 'Mia', birthYear: 2018 }),
    record('eventSeries', { id: 'practices', athleteId: 'mia', startTime: '16:30', endTime: '17:45' }),
    record('eventSeries', { location: 'Riverside 3' }),
    record('event', { id: 'game', opponent: 'Northside', homeAway: 'away', ...saturday }),
  );
});

test('taps: today', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  await expect(phone.button(/^Mia: Practice, 75 min, 4:30\sPM, Overlaps with Sam$/)).toBeInViewport();
  await expect(phone.button(/^Sam: Practice, 5:00\sPM, Riverside 3, Overlaps with Mia$/)).toBeInViewport();
  await expect(phone.button(/^Log /)).toHaveCount(1);

  await phone.page.clock.fastForward('20:00');
  await expect(phone.button(/^Log /)).toHaveCount(2);
  await phone.page.clock.fastForward('12:00:00');
  await expect(phone.button(/^Mia: Practice, Tue Mar 16, 4:30\sPM/)).toBeVisible();
});

test('taps: log', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  await phone.tap(LOG);
  await expect(phone.role('button', 'Week, active on Thursday')).toBeVisible();
  expect(await effort()).toEqual({ taps: 1, typed: 0 });

  await phone.tap('Undo');
  await phone.tap(LOG);
  await expect(phone.text('Logged 75 minutes')).toBeVisible();
  await phone.page.clock.fastForward(7000);
  await expect
    .poll(() => family.find('workout', PRACTICE))
    .toMatchObject({ athleteId: 'mia', eventId: PRACTICE, title: 'Practice', date: '2027-03-11', durationMin: 75 });
});

test('taps: review', async ({ family, openPhone }) => {
  const phone = await openPhone({ as: family, time });
  const effort = await countEffort(phone);
  await phone.tap(REVIEW);
  await expect(phone.field('Minutes played')).toHaveValue('');
  for (const name of ['Increase team score', 'Minutes played 60', 'Overall rating 8', 'Save review'])
    await phone.tap(name);

  await expect
    .poll(() => family.find('gameReview', 'game'))
    .toMatchObject({
      date: '2027-03-06',
      opponent: 'Northside',
      homeAway: 'away',
      teamScore: 1,
      oppScore: 0,
      minutesPlayed: 60,
      rating: 8,
    });
  await expect(phone.button(LOG)).toBeVisible();
  await expect(phone.button(REVIEW)).toBeHidden();
  expect(await effort()).toEqual({ taps: 5, typed: 0 });
});
