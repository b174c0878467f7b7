import { toDay } from '@cleatbook/domain/days';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { details, pastDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { useSession } from '@/features/app/context';
import { useSetting } from '@/features/records/use-records';
import { clockAt } from '@/features/settings/moment';
import { useNow } from '@/services/use-clock';
import { LAST_SYNC_AT, SYNC_ENABLED } from '@/store/settings/sync';

const JUST_NOW_MS = 60_000;

function describeLastSync(lastSyncAt: number | undefined, now: number): string {
  if (!lastSyncAt) return 'Not synced yet';
  if (now - lastSyncAt < JUST_NOW_MS) return 'Synced just now';
  return `Synced ${pastDate(toDay(lastSyncAt), toDay(now))} at ${clockAt(lastSyncAt)}`;
}

/** The cloud sync rows of Settings. */
export function SyncSettings(): ReactNode {
  const { recordStore, sync } = useSession();
  const failureReason = useStore(sync.state, (state) => state.failureReason);
  const unsentCount = useStore(recordStore.state, (state) => state.queue.length);
  const [isOn, setIsOn] = useSetting(SYNC_ENABLED);
  const [lastSyncAt] = useSetting(LAST_SYNC_AT);
  const now = useNow();
  const detail = details(
    describeLastSync(lastSyncAt, now),
    unsentCount > 0 && `${pluralize(unsentCount, 'change')} waiting`,
  );
  return (
    <>
      <Toggle title="Cloud sync" detail={detail} isOn={isOn} onChange={setIsOn} />
      {isOn && !!failureReason && (
        <Row title="Can’t sync" tone="red" detail={`${failureReason} Cleatbook keeps trying.`} />
      )}
    </>
  );
}
