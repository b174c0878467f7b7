import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission, Reminders } from '@/services/reminders';

const channelId = 'reminders';
/** From Android 14, SCHEDULE_EXACT_ALARM is denied until the user grants it. */
const NEEDS_EXACT_ALARM_GRANT = Platform.OS === 'android' && Platform.Version >= 34;
/** The value of `UIApplication.openNotificationSettingsURLString`. */
const IOS_NOTIFICATION_SETTINGS_URL = 'app-settings:notifications';

// Without a handler, a reminder that is due while the app is open never shows.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** On Android the user can switch off the reminders' channel and leave the app's notifications on. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Android 13 has to have a channel before it asks, and says "denied" until then, so `status` is no guide. */
async function permissionFrom(
  call: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<ReminderPermission> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { name: 'Reminders', importance });
  }
  const { granted, status, canAskAgain } = await call();
  // Android can hold the permission while the app's notifications are switched off.
  if (granted) return status === 'denied' || (await isChannelBlocked()) ? 'off' : 'on';
  return canAskAgain ? 'askable' : 'off';
}

async function openNotificationSettings(): Promise<void> {
  if (Platform.OS === 'ios') {
    await Linking.openURL(IOS_NOTIFICATION_SETTINGS_URL);
    return;
  }
  const { status } = await Notifications.getPermissionsAsync();
  const isOnlyChannelOff = status === 'granted' && (await isChannelBlocked());
  const extra = {
    'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package,
    ...(isOnlyChannelOff && { 'android.provider.extra.CHANNEL_ID': channelId }),
  };
  const action = isOnlyChannelOff
    ? ActivityAction.CHANNEL_NOTIFICATION_SETTINGS
    : ActivityAction.APP_NOTIFICATION_SETTINGS;
  await startActivityAsync(action, { extra });
}

function openExactAlarmSettings(): Promise<unknown> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

export const reminders: Reminders = {
  permission: () => permissionFrom(Notifications.getPermissionsAsync),
  askPermission: () =>
    permissionFrom(() => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
  // Android 7 has no notification page, so the app's own page stands in.
  openSystemSettings: () => openNotificationSettings().catch(() => Linking.openSettings()),
  openExactAlarmSettings: NEEDS_EXACT_ALARM_GRANT ? openExactAlarmSettings : undefined,
  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async set({ id, at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
