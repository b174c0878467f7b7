import { useEffect, useState } from 'react';
import { useSession } from '@/features/app/context';
import { useList } from '@/features/records/use-records';
import { useNow } from '@/services/use-clock';
import type { Session } from '@/store/session';

type RefreshStatus = 'loading' | 'current' | 'failed';

/** Calls `refresh` on mount, each minute and when the members change. */
export function useServerRefresh(refresh: (session: Session, signal: AbortSignal) => Promise<unknown>): RefreshStatus {
  const session = useSession();
  const members = useList('member');
  const now = useNow();
  const [status, setStatus] = useState<RefreshStatus>('loading');
  useEffect(() => {
    const controller = new AbortController();
    refresh(session, controller.signal).then(
      () => setStatus('current'),
      () => {
        if (!controller.signal.aborted) setStatus('failed');
      },
    );
    return () => controller.abort();
  }, [refresh, session, members, now]);
  return status;
}
