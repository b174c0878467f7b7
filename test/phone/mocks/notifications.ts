import { Platform } from 'react-native';
import { addNativeListener, createSystemState, nativeEvents } from '../harness/system';

export const notifications = createSystemState(() => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user answers when the system asks. */
  answer: 'granted' as 'granted' | 'denied',
  isChannelBlocked: false,
  /** What the library lists as scheduled, by identifier. */
  requests: new Map<string, any>(),
  /** The identifiers that the system will deliver. */
  alarms: new Set<string>(),
  lastResponse: null as object | null,
}));

/** Android drops the alarms of a force-stopped app, while the library goes on listing their requests. */
export function dropAlarms() {
  if (Platform.OS === 'android') notifications.alarms.clear();
}

export function tapNotification(identifier: string) {
  notifications.lastResponse = { notification: { request: notifications.requests.get(identifier) ?? { identifier } } };
  nativeEvents.emit('notificationResponse', notifications.lastResponse);
}

function getPermissions() {
  const status = notifications.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function cancelRequest(identifier: string) {
  notifications.requests.delete(identifier);
  notifications.alarms.delete(identifier);
}

jest.doMock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getNotificationChannelAsync: jest.fn(async () => ({ importance: notifications.isChannelBlocked ? 2 : 6 })),
  getPermissionsAsync: jest.fn(async () => getPermissions()),
  requestPermissionsAsync: jest.fn(async () => {
    if (notifications.permission === 'undetermined') notifications.permission = notifications.answer;
    return getPermissions();
  }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    // The library removes a request whose date has passed, even one with a late alarm.
    if (request.trigger.date <= Date.now()) return cancelRequest(request.identifier);
    notifications.requests.set(request.identifier, request);
    notifications.alarms.add(request.identifier);
  }),
  getAllScheduledNotificationsAsync: jest.fn(async () => [...notifications.requests.values()]),
  cancelScheduledNotificationAsync: jest.fn(async (identifier) => cancelRequest(identifier)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => [...notifications.requests.keys()].forEach(cancelRequest)),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => notifications.lastResponse),
  clearLastNotificationResponse: jest.fn(() => {
    notifications.lastResponse = null;
  }),
  addNotificationResponseReceivedListener: jest.fn((listener) => addNativeListener('notificationResponse', listener)),
}));
