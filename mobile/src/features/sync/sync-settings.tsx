import { toDay } from '@cleatbook/domain/days';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { details, formatPastDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { useSession } from '@/features/app/context';
import { useSetting } from '@/features/records/use-records';
import { useTimedSetting } from '@/features/records/use-timed-setting';
import { clockAt } from '@/features/settings/moment';
import { LAST_SYNC_AT, SYNC_ENABLED } from '@/store/settings/sync';

/** The time is stored once a minute, so it can be a minute old while sync is running. */
const JUST_NOW_MS = 120_000;

function describeLastSync(lastSyncAt: number | undefined, now: number): string {
  if (!lastSyncAt) return 'Not synced yet';
  if (now - lastSyncAt < JUST_NOW_MS) return 'Synced just now';
  return `Synced ${formatPastDate(toDay(lastSyncAt), toDay(now))} at ${clockAt(lastSyncAt)}`;
}

/** The cloud sync rows of Settings. */
export function SyncSettings(): ReactNode {
  const { recordStore, sync } = useSession();
  const failureReason = useStore(sync.state, (state) => state.failureReason);
  const unsentCount = useStore(recordStore.state, (state) => state.queue.length);
  const [isOn, setIsOn] = useSetting(SYNC_ENABLED);
  const lastSync = useTimedSetting(LAST_SYNC_AT, describeLastSync);
  const detail = details(lastSync, unsentCount > 0 && `${pluralize(unsentCount, 'change')} waiting`);
  return (
    <>
      <Toggle title="Cloud sync" detail={detail} isOn={isOn} onChange={setIsOn} />
      {isOn && !!failureReason && (
        <Row title="Can’t sync" tone="red" detail={`${failureReason} Cleatbook keeps trying.`} />
      )}
    </>
  );
}
