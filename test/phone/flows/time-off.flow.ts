import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  flow,
  launchApp,
  pickDateTime,
  press,
  readStoredRecords,
  relaunchApp,
} from '../harness';
import { notifications } from '../mocks/notifications';

const records = [record('athlete'), record('eventSeries', { weekdays: [3], reminderMinutes: 60 })];
const injury = record('timeOff', { reason: 'injury', startDate: '2027-03-03' });

flow.main('time off from Home silences the athlete’s schedule', async () => {
  await launchApp({ records });
  await press('Add');
  await press('Time off');
  await press('Injury');
  await press('Save time off');
  expectAbsent('Log Practice');
  expect(notifications.alarms.size).toBe(0);
  await press(/^Sam, Age/);
  expectVisible('Next event: Practice, Time off');
});

flow('one tap on Home ends time off', async () => {
  await launchApp({ records: [...records, injury] });
  await press('End time off');
  expectVisible('Log Practice');
  expect(notifications.alarms.size).toBeGreaterThan(0);
});

flow('Home does not show the reason for time off', async () => {
  await launchApp({ records: [...records, injury] });
  expectVisible(/^Time off, Since/);
  expectAbsent(/injury/i);
});

flow('a last day before the first day is explained', async () => {
  await launchApp({ records, path: '/time-off?athleteId=sam' });
  await press('Away');
  await pickDateTime(/^Last day/, '2027-03-01');
  await press('Save time off');
  expectVisible('Last day can’t be before the first day.');
});

flow('"Didn’t go" withdraws the offer until Undo', async () => {
  await launchApp({ records });
  await press('Didn’t go Practice');
  expectAbsent('Log Practice');
  await press('Undo');
  expectVisible('Log Practice');
});

flow('"Didn’t go" can be taken back days later from the week', async () => {
  await launchApp({ records });
  await press('Didn’t go Practice');
  await relaunchApp({ now: '2027-03-13T09:00', path: '/week' });
  await press(/Sam, practice, Didn’t go$/);
  await press('Didn’t go', { role: 'switch' });
  expect(await readStoredRecords('absence')).toEqual([]);
});
