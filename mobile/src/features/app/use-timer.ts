import { getElapsedMs, type Timer } from '@cleatbook/domain/timer';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices } from '@/services/context';
import { getSteadyTime } from '@/store/steady-clock';
import { useSession } from './context';

/** An alarm that fires later than this was due while the app was suspended or not running. */
const MAX_ALARM_DELAY_MS = 2000;

/** Returns the elapsed time, rounded down to `stepMs`. The caller renders again at each step, so keep it small. */
export function useElapsedMs({ startedAt, elapsedMs }: Timer, stepMs = 1000): number {
  const { device } = useServices();
  const session = useSession();
  const readElapsedMs = useCallback(
    () => getElapsedMs({ startedAt, elapsedMs }, getSteadyTime(session, device)),
    [session, device, startedAt, elapsedMs],
  );
  const subscribe = useCallback(
    (onStep: () => void) => {
      if (startedAt === null) return () => {};
      let timeout: ReturnType<typeof setTimeout>;
      const scheduleStep = (): void => {
        clearTimeout(timeout);
        timeout = setTimeout(scheduleStep, stepMs - (readElapsedMs() % stepMs));
        onStep();
      };
      scheduleStep();
      const unsubscribe = device.onForeground(scheduleStep);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [device, startedAt, readElapsedMs, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(readElapsedMs() / stepMs) * stepMs);
}

/**
 * Calls `onAlarm` once, in the foreground, when the running `timer` has reached `alarmMs`. `isLate` says that it did so
 * while the app was out of view.
 */
export function useTimerAlarm(
  { startedAt, elapsedMs }: Timer,
  alarmMs: number | undefined,
  onAlarm: (alarm: { isLate: boolean }) => void,
): void {
  const { device } = useServices();
  const session = useSession();
  const fireAlarm = useEffectEvent(onAlarm);
  useEffect(() => {
    if (startedAt === null || alarmMs === undefined) return undefined;
    let timeout: ReturnType<typeof setTimeout>;
    const checkAlarm = (): void => {
      clearTimeout(timeout);
      if (!device.isInForeground()) return;
      const remainingMs = alarmMs - getElapsedMs({ startedAt, elapsedMs }, getSteadyTime(session, device));
      if (remainingMs > 0) {
        timeout = setTimeout(checkAlarm, remainingMs);
        return;
      }
      unsubscribe();
      fireAlarm({ isLate: -remainingMs > MAX_ALARM_DELAY_MS });
    };
    const unsubscribe = device.onForeground(checkAlarm);
    checkAlarm();
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [session, device, startedAt, elapsedMs, alarmMs]);
}
