import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { runSliced } from '@/store/run-sliced';
import { useSession } from './context';

/** Loads the records that launch deferred, once the first screen has rendered. Only then does it render `children`. */
export function HistoryLoader({ children }: PropsWithChildren): ReactNode {
  const { recordStore } = useSession();
  const hasLoadedHistory = useStore(recordStore.state, (state) => state.hasLoadedHistory);
  useEffect(() => void runSliced(recordStore.loadHistory()), [recordStore]);
  return hasLoadedHistory ? children : null;
}
