import { type Day, toDay } from '@cleatbook/domain/days';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from './context';

const MINUTE = 60_000;

function roundDownToMinute(now: number): number {
  return now - (now % MINUTE);
}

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
  return useClock(roundDownToMinute);
}

function createModelReader<Model>(buildModel: (now: number) => Model): (now: number) => Model {
  let last: { minute: number; model: Model } | undefined;
  return (now) => {
    const minute = roundDownToMinute(now);
    if (last?.minute === minute) return last.model;
    const model = buildModel(minute);
    last = { minute, model: last && JSON.stringify(last.model) === JSON.stringify(model) ? last.model : model };
    return last.model;
  };
}

/** Calls `buildModel` each minute, and renders again only when the JSON of its result changes. */
export function useClockModel<Model>(buildModel: (now: number) => Model): Model {
  return useClock(useMemo(() => createModelReader(buildModel), [buildModel]));
}
