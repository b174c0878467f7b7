import { reminders } from '@cleatbook/mobile/src/services/phone/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const system = jest.mocked(Notifications);
const tapOn = (identifier: string): any => ({ notification: { request: { identifier } } });

test.each([
  ['on', { granted: true, status: 'granted', canAskAgain: true }],
  ['askable', { granted: false, status: 'undetermined', canAskAgain: true }],
  ['askable', { granted: false, status: 'denied', canAskAgain: true }],
  ['off', { granted: false, status: 'denied', canAskAgain: false }],
  ['off', { granted: true, status: 'denied', canAskAgain: true }],
])('permission is %s for %j', async (expected, answer) => {
  system.getPermissionsAsync.mockResolvedValue(answer as any);
  expect(await reminders.permission()).toBe(expected);
  expect(system.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');
});

test('a reminder is a dated local notification, which also shows while the app is open', async () => {
  await reminders.set({ id: 'sam/game/1', at: 2e12, title: 'Sam: Game', body: 'Today at 10:00' });
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'sam/game/1',
    content: { title: 'Sam: Game', body: 'Today at 10:00', sound: true },
    trigger: { type: 'date', date: 2e12, channelId: 'reminders' },
  });
  const handler = system.setNotificationHandler.mock.calls[0]?.[0];
  expect(await handler?.handleNotification({} as any)).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported and forgotten, and so is a later one', () => {
  const listener = jest.fn();
  system.getLastNotificationResponse.mockReturnValue(tapOn('first'));
  reminders.onTap(listener);
  system.addNotificationResponseReceivedListener.mock.calls[0]?.[0](tapOn('second'));
  expect(listener.mock.calls).toEqual([['first'], ['second']]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
