import { memoize } from '@cleatbook/domain/lists';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReminderPermission, Reminders } from '@/services/reminders';

interface PermissionState {
  /** Absent until the system has answered, and while its question shows. */
  permission?: ReminderPermission;
  check(): Promise<ReminderPermission>;
  /** Shows the system's question, if it still can be shown. */
  ask(): Promise<ReminderPermission>;
}

export const permissionStore = memoize((reminders: Reminders): StoreApi<PermissionState> =>
  createStore((set, get) => {
    const keep = (permission: ReminderPermission): ReminderPermission => {
      set({ permission });
      return permission;
    };
    return {
      check: () => reminders.permission().then(keep),
      async ask() {
        const permission = await reminders.permission();
        if (permission !== 'askable') return keep(permission);
        set({ permission: undefined });
        return reminders.askPermission().then(keep, get().check);
      },
    };
  }),
);
