import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useSession } from '@/features/app/context';
import { useList } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { subscribeToMinutes } from '@/services/use-clock';
import type { Session } from '@/store/session';

type RefreshStatus = 'loading' | 'current' | 'failed';

/** Calls `refresh` on mount, each minute and when the members change. */
export function useServerRefresh(refresh: (session: Session, signal: AbortSignal) => Promise<unknown>): RefreshStatus {
  const session = useSession();
  const members = useList('member');
  const { device } = useServices();
  // Unlike React state, a store never renders again for an unchanged value.
  const [statusStore] = useState(() => createStore<RefreshStatus>(() => 'loading'));
  useEffect(() => {
    let controller: AbortController | undefined;
    const unsubscribe = subscribeToMinutes(device, () => {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      refresh(session, signal).then(
        () => statusStore.setState('current'),
        () => {
          if (!signal.aborted) statusStore.setState('failed');
        },
      );
    });
    return () => {
      unsubscribe();
      controller?.abort();
    };
  }, [refresh, session, members, device, statusStore]);
  return useStore(statusStore);
}
