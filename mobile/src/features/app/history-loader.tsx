import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/context';
import { finishLaunch } from '@/store/finish-launch';
import { runSliced, yieldToEventLoop } from '@/store/run-sliced';
import { useSession } from './context';

/** Loads the records that launch deferred, once the first screen has rendered. Only then does it render `children`. */
export function HistoryLoader({ children }: PropsWithChildren): ReactNode {
  const { recordStore } = useSession();
  const { device } = useServices();
  const hasLoadedHistory = useStore(recordStore.state, (state) => state.hasLoadedHistory);
  useEffect(
    () => void yieldToEventLoop().then(() => runSliced(finishLaunch(recordStore, device.now()))),
    [recordStore, device],
  );
  return hasLoadedHistory ? children : null;
}
