import { AccessibilityInfo } from 'react-native';
import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  launchApp,
  navigate,
  perform,
  pickDateTime,
  press,
  pressBack,
  readStoredRecords,
  runOnSecondPhone,
} from '../harness';
import { dismissPicker, openAndroidDialog, readPicker } from '../mocks/date-time-picker';

const sam = record('athlete');
const event = record('event', { id: 'event', start: '2027-03-10T17:00', end: '2027-03-10T18:30' });
const EVENT_FORM = '/event?athleteId=sam&id=event';
const WORKOUT_FORM = '/workout?athleteId=sam';

async function openForm(path: string) {
  await launchApp({ records: [sam, event] });
  await navigate(path);
}

flow('a form names its athlete', async () => {
  await openForm(WORKOUT_FORM);
  expectVisible('Sam');
});

flow.main('a refused save is announced', async () => {
  await openForm(WORKOUT_FORM);
  await press('Save workout');
  expectVisible('Title is required.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Title is required.');
});

flow('the second tap of a double tap on Save misses the button beneath the form', async () => {
  await launchApp({ records: [sam], path: '/athletes/sam/fitness' });
  await press('Add workout');
  await fill('Title', 'Sprints');
  await press('Save workout', { settleMs: 150 });
  await press('Add workout');
  expectAbsent('Save workout');
});

flow('a repeated workout shows the values that it puts under More', async () => {
  await launchApp({ records: [sam, record('workout', { title: 'Squats', sets: 3 })] });
  await navigate(WORKOUT_FORM);
  await press('Repeat Squats');
  expect(getInput('Sets')).toHaveDisplayValue('3');
});

flow.android('Back closes the discard dialog without closing the form', async () => {
  await openForm(WORKOUT_FORM);
  await fill('Title', 'Sprints');
  await pressBack();
  expectVisible('Discard changes?');
  await pressBack();
  expect(getInput('Title')).toHaveDisplayValue('Sprints');
});

flow('a time zone that is not listed can be typed in full', async () => {
  await openForm('/family');
  await press(/^Time zone/);
  await fill('Search', 'europe/vienna');
  await press(/^Vienna/);
  await press('Save family');
  expect(await readStoredRecords('family')).toMatchObject([{ timeZone: 'Europe/Vienna' }]);
});

flow.bothPlatforms('the time picker opens on the stored time in a zone whose offset has changed', async () => {
  await openForm(EVENT_FORM);
  await press(/^Start time/);
  expect(readPicker().time).toBe('17:00');
});

flow.bothPlatforms('a picked time is stored as picked in a zone whose offset has changed', async () => {
  await openForm(EVENT_FORM);
  await pickDateTime(/^End time/, '23:45');
  await press('Save event');
  expect(await readStoredRecords('event')).toMatchObject([{ end: '2027-03-10T23:45' }]);
});

flow.bothPlatforms('a picked date is stored as picked', async () => {
  await openForm(EVENT_FORM);
  await pickDateTime(/^Date/, '2027-11-07');
  await press('Save event');
  expect(await readStoredRecords('event')).toMatchObject([{ start: '2027-11-07T17:00' }]);
});

flow.android('a sync does not reset the open date dialog', async () => {
  await openForm(EVENT_FORM);
  await press(/^Date/);
  await runOnSecondPhone((phone) => phone.records.save('athlete', 'sam', { name: 'Samuel' }));
  expect(openAndroidDialog).toHaveBeenCalledTimes(1);
});

flow.android('a dismissed date dialog changes nothing', async () => {
  await openForm(EVENT_FORM);
  await press(/^Date/);
  await perform(dismissPicker);
  expectVisible('Date: Today');
});
