import { roster } from '@cleatbook/domain/athletes/roster';
import { toDay } from '@cleatbook/domain/days';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { clock, nearDate } from '@/components/format';
import { useSession } from '@/features/app/context';
import { useNow } from '@/features/app/use-clock';
import { useFocusedStore } from '@/features/records/use-focused-store';
import { useIsParent, useRecordSet } from '@/features/records/use-records';
import type { LocalValue } from '@/store/local-store';
import type { HomeContext } from './home-row';

/** Subscribes to everything that a row source can read. */
export function useHomeContext(): HomeContext {
  const { familyId, memberId, localStore } = useSession();
  const recordSet = useRecordSet();
  const values = useFocusedStore(localStore.state, (state) => state.values);
  const timestamp = useNow();
  const today = toDay(timestamp);
  return {
    recordSet,
    athletes: roster(recordSet),
    familyId,
    memberId,
    isParent: useIsParent(),
    today,
    now: wallTimeOf(timestamp),
    drafts: [],
    getSetting: <Value>({ name, fallback }: LocalValue<Value>) => (values[name] as Value | undefined) ?? fallback,
    formatTime: clock,
    formatDay: (day) => nearDate(day, today).replace(',', ''),
  };
}
