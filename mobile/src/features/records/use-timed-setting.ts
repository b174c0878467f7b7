import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { subscribeToMinutes } from '@/services/use-clock';
import type { Setting } from '@/store/local-settings';

/** Calls `format` each minute and when `setting` changes, and renders again only when its result changes. */
export function useTimedSetting<Value>(setting: Setting<Value>, format: (value: Value, now: number) => string): string {
  const { settings } = useSession();
  const { device } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [settings.subscribe(setting, onChange), subscribeToMinutes(device, onChange)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [settings, setting, device],
  );
  return useSyncExternalStore(subscribe, () => format(settings.get(setting), device.now()));
}
