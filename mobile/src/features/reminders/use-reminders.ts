import { useStore } from 'zustand';
import { useServices } from '@/services/context';
import type { ReminderPermission } from '@/services/reminders';
import { permissionStore } from '@/store/reminders-permission';
import { showFailure } from '@/components/overlay/toast';
import { useSession } from '@/features/app/context';
import { HAS_ASKED } from '@/store/settings/reminders';

export interface ReminderAccess {
  permission: ReminderPermission | undefined;
  onAsk(): void;
  /** Opens the system's notification settings for this app. */
  onOpenSettings(): void;
}

export function useReminderAccess(): ReminderAccess {
  const { settings } = useSession();
  const { reminders } = useServices();
  const store = permissionStore(reminders);
  return {
    permission: useStore(store, (state) => state.permission),
    onAsk() {
      settings.set(HAS_ASKED, true);
      store.getState().ask().catch(showFailure);
    },
    onOpenSettings: () => void reminders.openSystemSettings().catch(showFailure),
  };
}
