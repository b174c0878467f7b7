import type { Reminder, ReminderPermission, Reminders } from '@cleatbook/mobile/src/services/reminders';
import { showSystemSheet } from './SystemSheet';

const KEY = 'reminders';
const PERMISSIONS: Record<PermissionState, ReminderPermission> = { granted: 'on', prompt: 'askable', denied: 'off' };

const stored = (): Reminder[] => JSON.parse(localStorage.getItem(KEY) ?? '[]') as Reminder[];
const without = (id: string): Reminder[] => stored().filter((reminder) => reminder.id !== id);
const store = (all: Reminder[]): void => localStorage.setItem(KEY, JSON.stringify(all));

/** The browser's own permission stands in for the phone's, and a reminder that is due shows as a sheet. */
export const reminders: Reminders = {
  permission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'notifications' })).state],
  askPermission: async () => ((await Notification.requestPermission()) === 'granted' ? 'on' : 'off'),
  openSystemSettings: () =>
    showSystemSheet({
      title: 'Phone Settings',
      lines: ['A phone opens its settings here. In a browser, allow notifications for this site.'],
    }),
  pending: async () => stored().map(({ id }) => id),
  set: async (reminder) => store([...without(reminder.id), reminder]),
  cancel: async (id) => store(without(id)),
  clear: async () => localStorage.removeItem(KEY),
  onTap(listener) {
    const timer = setInterval(() => {
      const due = stored().find(({ at }) => at <= Date.now());
      if (!due) return;
      store(without(due.id));
      const action = { title: 'Open', onPress: () => listener(due.id) };
      void showSystemSheet({ title: due.title, lines: [due.body], action });
    }, 1000);
    return () => clearInterval(timer);
  },
};
