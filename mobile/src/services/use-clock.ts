import { type Day, toDay } from '@cleatbook/domain/days';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from './context';
import type { Device } from './device';

const MINUTE = 60_000;

function roundDownToMinute(now: number): number {
  return now - (now % MINUTE);
}

/** Calls `onTick` now, at the start of each minute and on returning to the app. Returns a function that unsubscribes. */
export function subscribeToMinutes(device: Device, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (device.now() % MINUTE));
    onTick();
  };
  tick();
  const unsubscribe = device.onForeground((isInForeground) => isInForeground && tick());
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Calls `read` each minute, and renders again only when its result changes. */
export function useClock<Reading>(read: (now: number) => Reading): Reading {
  const { device } = useServices();
  const subscribe = useCallback((onTick: () => void) => subscribeToMinutes(device, onTick), [device]);
  return useSyncExternalStore(subscribe, () => read(device.now()));
}

/** Renders again at midnight. */
export function useToday(): Day {
  return useClock(toDay);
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
