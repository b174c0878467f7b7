import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission, Reminders } from '@/services/reminders';

const channelId = 'reminders';
/** From Android 14, SCHEDULE_EXACT_ALARM is denied until the user grants it. */
const NEEDS_EXACT_ALARM_GRANT = Platform.OS === 'android' && Platform.Version >= 34;

// Without a handler, a reminder that is due while the app is open never shows.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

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
  if (granted) return status === 'denied' ? 'off' : 'on';
  return canAskAgain ? 'askable' : 'off';
}

function openExactAlarmSettings(): Promise<unknown> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
}

export const reminders: Reminders = {
  permission: () => permissionFrom(Notifications.getPermissionsAsync),
  askPermission: () =>
    permissionFrom(() => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
  openSystemSettings: () => Linking.openSettings(),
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
