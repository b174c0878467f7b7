import type { GameLog } from '@cleatbook/domain/sideline/logs';
import { getCurrentTime, type Timeline } from '@cleatbook/domain/sideline/timeline';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { getScorerTime, type SidelineContext } from './sideline-actions';

/** Shorter than a second, so that timer drift never skips one on the display. */
const TICK_MS = 500;

export function useSidelineContext(): SidelineContext {
  return { session: useSession(), device: useServices().device };
}

/** Selects a value from the time on the scorer's clock. Renders again only when that value changes. */
export function useScorerTime<Selected extends string | number | boolean>(
  { log, timeline }: { log: GameLog; timeline: Timeline },
  selector: (time: number) => Selected,
): Selected {
  const context = useSidelineContext();
  const isRunning = timeline.phase === 'playing';
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isRunning ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => selector(getCurrentTime(timeline, getScorerTime(context, log))));
}
