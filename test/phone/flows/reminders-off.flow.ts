import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';
import { record } from '../../support/records';
import { bringToForeground, expectAbsent, expectVisible, flow, launchApp, press, sendToBackground } from '../harness';
import { notifications } from '../mocks/notifications';

const NOTICE = 'Reminders are off on this phone.';

async function openEventWithReminder() {
  const game = record('event', { id: 'game', start: '2027-03-13T10:00', end: '2027-03-13T11:30', reminderMinutes: 60 });
  await launchApp({ records: [record('athlete'), game], path: '/event?athleteId=sam&id=game' });
}

flow.ios('the reminders-off notice opens the app’s notification page on iOS', async () => {
  notifications.permission = 'denied';
  await openEventWithReminder();
  await press('Settings');
  expect(Linking.openURL).toHaveBeenLastCalledWith('app-settings:notifications');
});

flow.android('the reminders-off notice opens the app’s notification page on Android', async () => {
  notifications.permission = 'denied';
  await openEventWithReminder();
  await press('Settings');
  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', {
    extra: { 'android.provider.extra.APP_PACKAGE': 'app.cleatbook' },
  });
});

flow.android('the reminders-off notice opens the channel’s page when only the channel is off', async () => {
  Object.assign(notifications, { permission: 'granted', isChannelBlocked: true });
  await openEventWithReminder();
  await press('Settings');
  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.CHANNEL_NOTIFICATION_SETTINGS', {
    extra: { 'android.provider.extra.APP_PACKAGE': 'app.cleatbook', 'android.provider.extra.CHANNEL_ID': 'reminders' },
  });
});

flow('the reminders-off notice goes on return from allowing notifications', async () => {
  notifications.permission = 'denied';
  await openEventWithReminder();
  expectVisible(NOTICE);
  await sendToBackground();
  notifications.permission = 'granted';
  await bringToForeground();
  expectAbsent(NOTICE);
});
