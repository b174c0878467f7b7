import { LOCK_ENABLED } from '@cleatbook/mobile/src/store/settings/lock';
import { SYNC_ENABLED } from '@cleatbook/mobile/src/store/settings/sync';
import { triggerTaskWorkerForTestingAsync } from 'expo-background-task';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import type { TestPhone } from '../../support/phone';
import { record } from '../../support/records';
import {
  bringToForeground,
  expectAbsent,
  expectVisible,
  flow,
  goOffline,
  launchApp,
  listRequests,
  perform,
  readStoredRecords,
  relaunchInBackground,
  runOnSecondPhone,
  sendToBackground,
  stubRoute,
} from '../harness';
import { security } from '../mocks/lock';
import { notifications } from '../mocks/notifications';
import { keychain } from '../mocks/storage';

const runBackgroundTask = () => perform(triggerTaskWorkerForTestingAsync);
const deleteGameElsewhere = () => runOnSecondPhone((phone) => phone.records.remove('event', 'game'));

async function launchAndLeave(prepare?: (phone: TestPhone) => void) {
  notifications.permission = 'granted';
  const game = record('event', { id: 'game', start: '2027-03-13T10:00', end: '2027-03-13T11:30', reminderMinutes: 60 });
  await launchApp({ records: [record('athlete'), game], prepare });
  await sendToBackground();
}

flow.bothPlatforms('the background task cancels the reminder of a game that another phone deleted', async () => {
  await launchAndLeave();
  await deleteGameElsewhere();
  expect(notifications.alarms.size).toBe(1);
  await runBackgroundTask();
  expect(notifications.alarms.size).toBe(0);
});

flow('the background task works in a launch that mounts no screen', async () => {
  await launchAndLeave();
  await deleteGameElsewhere();
  await relaunchInBackground();
  await runBackgroundTask();
  expect(await readStoredRecords('event')).toEqual([]);
  expect(notifications.alarms.size).toBe(0);
});

flow('the background task sends nothing while sync is off', async () => {
  await launchAndLeave((phone) => phone.session.settings.set(SYNC_ENABLED, false));
  const checkCount = listRequests('PUT /devices/current').length;
  await relaunchInBackground();
  await runBackgroundTask();
  expect(listRequests('GET /sync/pull')).toEqual([]);
  expect(listRequests('PUT /devices/current')).toHaveLength(checkCount);
});

flow('the background task sets missing reminders although the sync fails', async () => {
  await launchAndLeave();
  await goOffline();
  notifications.requests.clear();
  await runBackgroundTask();
  expect(notifications.requests.size).toBe(1);
});

flow('the background task leaves the app locked', async () => {
  await launchAndLeave((phone) => phone.session.settings.set(LOCK_ENABLED, true));
  await runBackgroundTask();
  security.isOwner = false;
  await bringToForeground();
  expectAbsent('Settings');
});

flow('a background launch of a locked app asks for no face or passcode', async () => {
  await launchAndLeave((phone) => phone.session.settings.set(LOCK_ENABLED, true));
  const { authenticateAsync } = jest.requireMock('expo-local-authentication/build/ExpoLocalAuthentication');
  authenticateAsync.mockClear();
  await relaunchInBackground();
  await runBackgroundTask();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

flow('a locked app that opens after a background launch is locked', async () => {
  await launchAndLeave((phone) => phone.session.settings.set(LOCK_ENABLED, true));
  const { openApp } = await relaunchInBackground();
  await runBackgroundTask();
  security.isOwner = false;
  await openApp();
  expectVisible('Unlock');
  expectAbsent('Settings');
});

async function relaunchBeforeFirstUnlock() {
  keychain.isLocked = true;
  const backgroundApp = await relaunchInBackground();
  await runBackgroundTask();
  keychain.isLocked = false;
  return backgroundApp;
}

flow.ios('an app that iOS launched before the first unlock opens its data', async () => {
  await launchAndLeave();
  const { openApp } = await relaunchBeforeFirstUnlock();
  await openApp();
  expectVisible('Settings');
});

flow.ios('an app that iOS launched before the first unlock syncs in its next background task', async () => {
  await launchAndLeave();
  await deleteGameElsewhere();
  await relaunchBeforeFirstUnlock();
  expect(notifications.alarms.size).toBe(1);
  await runBackgroundTask();
  expect(notifications.alarms.size).toBe(0);
});

flow('a phone that was removed stops its reminders and its task', async () => {
  await launchAndLeave();
  stubRoute('GET /sync/pull', () => ({ status: 401, body: { code: 'removed', message: 'This phone was removed.' } }));
  await runBackgroundTask();
  expect(notifications.alarms.size).toBe(0);
  expect(await isTaskRegisteredAsync('sync')).toBe(false);
});
