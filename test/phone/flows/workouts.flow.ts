import { record } from '../../support/records';
import {
  advanceTime,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getElement,
  getInput,
  goOnline,
  launchApp,
  pickDateTime,
  press,
  readStoredRecords,
  runOnSecondPhone,
} from '../harness';

const practice = record('event', { id: 'practice', type: 'practice', title: 'U8 Practice' });

function launchFitness(records: ReturnType<typeof record>[], options: object = {}) {
  return launchApp({ records: [record('athlete'), ...records], path: '/athletes/sam/fitness', ...options });
}

flow.main('a workout "Practice" is linked by id to the scheduled "U8 Practice"', async () => {
  await launchFitness([practice]);
  expectVisible('90 planned');
  await press('Add workout');
  await fill('Title', 'Practice');
  expect(getElement(/^U8 Practice/, { role: 'radio' })).toBeChecked();
  await press('Save workout');
  expectAbsent(/planned$/);
  expect(await readStoredRecords('workout')).toMatchObject([{ id: 'practice', eventId: 'practice', durationMin: 30 }]);
});

flow('choosing an event fills in its title with its length', async () => {
  await launchFitness([practice]);
  await press('Add workout');
  await press(/^U8 Practice/);
  await press('Save workout');
  expect(await readStoredRecords('workout')).toMatchObject([{ title: 'U8 Practice', durationMin: 90 }]);
});

flow('"Something else" leaves the event planned', async () => {
  await launchFitness([practice]);
  await press('Add workout');
  await fill('Title', 'Practice');
  await press('Something else');
  await press('Save workout');
  expectVisible('90 more planned');
});

flow('another date drops the event of a new workout', async () => {
  await launchFitness([practice]);
  await press('Add workout');
  await press(/^U8 Practice/);
  await pickDateTime(/^Date/, '2027-03-08');
  await press('Save workout');
  expectVisible('90 more planned');
});

flow('a logged workout can be unlinked from its event', async () => {
  await launchFitness([practice, record('workout', { id: 'practice', eventId: 'practice', notes: 'Windy' })]);
  await press(/^Easy Run/);
  await press('Something else');
  await press('Save workout');
  expectVisible('90 more planned');
  expect(await readStoredRecords('workout')).toMatchObject([{ notes: 'Windy' }]);
});

flow('a typed workout merges with a one-tap log from another phone', async () => {
  await launchFitness([practice], { isOffline: true });
  await press('Add workout');
  await press(/^U8 Practice/);
  await press('Intensity 8');
  await press('Save workout');
  const defaults = { athleteId: 'sam', eventId: 'practice', title: 'U8 Practice', date: '2027-03-10', durationMin: 90 };
  await runOnSecondPhone((phone) => phone.records.save('workout', 'practice', {}, { defaults }));
  await goOnline();
  await advanceTime(5000);
  expect(await readStoredRecords('workout')).toMatchObject([{ intensity: 8 }]);
});

flow('one-tap Log leaves the category and the intensity unknown', async () => {
  await launchFitness([practice], { path: undefined });
  await press(/^Log .*U8 Practice/);
  await advanceTime(10_000);
  const [workout] = await readStoredRecords('workout');
  expect(workout).toMatchObject({ durationMin: 90 });
  expect([workout?.category ?? null, workout?.intensity ?? null]).toEqual([null, null]);
});

flow('an event that is logged again takes nothing from its deleted workout', async () => {
  await launchFitness([practice, record('workout', { id: 'practice', eventId: 'practice', notes: 'Windy' })]);
  await press(/^Easy Run/);
  await press('Delete workout');
  await advanceTime(10_000);
  await press('Add workout');
  await press(/^U8 Practice/);
  await press('Save workout');
  const [workout] = await readStoredRecords('workout');
  expect([workout?.title, workout?.notes ?? null, workout?.intensity ?? null]).toEqual(['U8 Practice', null, null]);
});

flow('Log is still on offer after seven days', async () => {
  await launchFitness([practice], { path: undefined, now: '2027-03-17T18:00' });
  expectVisible(/^Log .*U8 Practice/);
});

flow('a distance that nobody retypes is not rounded by an edit', async () => {
  await launchFitness([record('workout', { distanceKm: 4.988966 })]);
  await press(/^Easy Run/);
  expect(getInput('Distance (km)')).toHaveDisplayValue('4.99');
  await fill('Title', 'Park run');
  await press('Save workout');
  expect(await readStoredRecords('workout')).toMatchObject([{ title: 'Park run', distanceKm: 4.988966 }]);
});

flow('a repeated workout takes neither the date nor the notes', async () => {
  await launchFitness([record('workout', { date: '2027-03-01', distanceKm: 5, notes: 'Windy' })]);
  await press('Add workout');
  await press('Repeat Easy Run');
  expect(getInput('Notes')).toHaveDisplayValue('');
  await press('Save workout');
  expectVisible(/^Today, cardio, 5 km/);
});

flow('a deleted workout comes back with Undo', async () => {
  await launchFitness([record('workout')]);
  await press(/^Easy Run/);
  await press('Delete workout');
  expectVisible('No workouts yet');
  await press('Undo');
  expectVisible('6 rest days this week');
});
