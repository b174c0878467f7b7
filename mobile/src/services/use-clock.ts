import { type Day, toDay } from '@cleatbook/domain/days';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './context';

const MINUTE = 60_000;

/** Calls `read` each minute, and renders again only when its result changes. */
export function useClock<Reading>(read: (now: number) => Reading): Reading {
  const { device } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE - (device.now() % MINUTE));
        onTick();
      };
      tick();
      const unsubscribe = device.onForeground(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribe, () => read(device.now()));
}

/** Renders again at midnight. */
export function useToday(): Day {
  return useClock(toDay);
}

/** The start of the current minute. */
export function useNow(): number {
  return useClock((now) => now - (now % MINUTE));
}
