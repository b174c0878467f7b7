import type { Day } from '@cleatbook/domain/days';
import { LAST_DAY } from '@cleatbook/domain/schedule/occurrences';
import { POSTPONED_ROWS } from '@/store/settings/home';
import type { HomeAction, HomeContext } from './home-row';

export function isPostponed({ getSetting, today }: Pick<HomeContext, 'getSetting' | 'today'>, rowId: string): boolean {
  return (getSetting(POSTPONED_ROWS)[rowId] ?? today) > today;
}

/** Returns "Not now", which hides a row on this phone until `returnDay`, by default for good. */
export function createPostponeAction({ today }: HomeContext, rowId: string, returnDay: Day = LAST_DAY): HomeAction {
  return {
    title: 'Not now',
    run: ({ session: { settings }, showToast }) => {
      const setReturnDay = (day: Day): void =>
        settings.set(POSTPONED_ROWS, { ...settings.get(POSTPONED_ROWS), [rowId]: day });
      setReturnDay(returnDay);
      showToast('Put off', { title: 'Undo', onPress: () => setReturnDay(today) });
    },
  };
}
