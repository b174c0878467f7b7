import { roster } from '@cleatbook/domain/athletes/roster';
import { clock, nearDate } from '@/components/format';
import { useSession } from '@/features/app/context';
import { useDrafts } from '@/features/records/use-drafts';
import { useIsParent, useRecordSet, useSettingReader } from '@/features/records/use-records';
import { useHasSynced } from '@/features/sync/use-sync-status';
import { useToday } from '@/services/use-clock';
import type { HomeContext } from './home-row';
import { findOwnAthlete } from './own-athlete';

/** Subscribes to everything that a row source can read, except the time of day. */
export function useHomeContext(): Omit<HomeContext, 'now'> {
  const { familyId, memberId } = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const ownAthlete = findOwnAthlete(recordSet, memberId);
  return {
    recordSet,
    athletes: ownAthlete ? [ownAthlete] : roster(recordSet),
    familyId,
    memberId,
    isParent: useIsParent(),
    hasSynced: useHasSynced(),
    today,
    drafts: useDrafts(),
    getSetting: useSettingReader(),
    formatTime: clock,
    formatDay: (day) => nearDate(day, today).replace(',', ''),
  };
}
