import { startActivityAsync } from 'expo-intent-launcher';
import { record } from '../../support/records';
import {
  bringToForeground,
  expectAbsent,
  flow,
  launchApp,
  navigate,
  press,
  relaunchApp,
  runOnSecondPhone,
  sendToBackground,
} from '../harness';
import { dropAlarms, notifications } from '../mocks/notifications';

const AFTER_REMINDER_TIME = '2027-03-11T09:20';

async function launchWithReminder() {
  const game = record('event', { id: 'game', start: '2027-03-11T10:00', end: '2027-03-11T11:30', reminderMinutes: 60 });
  await launchApp({ records: [record('athlete'), game] });
}

async function reopenAppAt(localTime: string) {
  await sendToBackground();
  jest.setSystemTime(new Date(localTime));
  await bringToForeground();
}

flow.android('a reminder gets its alarm back after a force-stop', async () => {
  await launchWithReminder();
  dropAlarms();
  await relaunchApp();
  expect(notifications.alarms.size).toBe(1);
});

flow.android('opening the app keeps a reminder that is due and has not fired', async () => {
  await launchWithReminder();
  await reopenAppAt(AFTER_REMINDER_TIME);
  expect(notifications.alarms.size).toBe(1);
});

flow.android('a late reminder is cancelled with its event', async () => {
  await launchWithReminder();
  await reopenAppAt(AFTER_REMINDER_TIME);
  await runOnSecondPhone((phone) => phone.records.remove('event', 'game'));
  expect(notifications.alarms.size).toBe(0);
});

flow.android('a reminder that is a day late is cancelled', async () => {
  await launchWithReminder();
  await reopenAppAt('2027-03-12T09:00');
  expect(notifications.alarms.size).toBe(0);
});

flow('a reminder that has fired is not set again', async () => {
  await launchWithReminder();
  notifications.requests.clear();
  notifications.alarms.clear();
  await relaunchApp({ now: AFTER_REMINDER_TIME });
  expect(notifications.alarms.size).toBe(0);
});

flow.android('Settings leads to the system’s exact alarm setting', async () => {
  await launchWithReminder();
  await navigate('/settings');
  await press(/^On-time reminders/);
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.cleatbook',
  });
});

flow.android('an event’s form offers the exact alarm setting until it has been opened', async () => {
  await launchWithReminder();
  await navigate('/event?athleteId=sam&id=game');
  await press(/Allow alarms/);
  expectAbsent(/Allow alarms/);
});
