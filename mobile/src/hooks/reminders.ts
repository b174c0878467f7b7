import { useStore } from 'zustand';
import type { ReminderPermission } from '../services/reminders';
import { HAS_ASKED } from '../state/reminders';
import { permissionStore } from '../state/reminders-permission';
import { showFailure } from '../ui/Toast';
import { useServices, useSession } from './context';
import { open } from './navigation';

export interface ReminderAccess {
  permission: ReminderPermission | undefined;
  onAsk(): void;
  onOpenSettings(): void;
}

export function useReminderAccess(): ReminderAccess {
  const { archive } = useSession();
  const store = permissionStore(useServices().reminders);
  return {
    permission: useStore(store, (state) => state.permission),
    onAsk() {
      archive.set(HAS_ASKED, true);
      store.getState().ask().catch(showFailure);
    },
    onOpenSettings: () => open('/settings'),
  };
}
