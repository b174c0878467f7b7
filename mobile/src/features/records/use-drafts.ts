import type { RecordDescription } from '@cleatbook/domain/records/description';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { useMemo } from 'react';
import { useSession } from '@/features/app/context';
import { open, type RoutePath } from '@/features/app/navigation';
import { deleteDraft, listDrafts } from '@/store/drafts';
import { DRAFTS } from '@/store/settings/drafts';
import { useFocusedStore } from './use-focused-store';
import { useRecordSet } from './use-records';

interface DraftItem extends RecordDescription {
  key: string;
  open(): void;
  discard(): void;
}

/** Newest first. While a form covers the screen, typing into it does not re-render the screen. */
export function useDrafts(): DraftItem[] {
  const { settings } = useSession();
  const draftStore = useMemo(
    () => ({
      getState: () => settings.get(DRAFTS),
      subscribe: (listener: () => void) => settings.subscribe(DRAFTS, listener),
    }),
    [settings],
  );
  const drafts = useFocusedStore(draftStore, (state) => state);
  return listDrafts(useRecordSet(), drafts).map(({ title, athleteId, route, ...draft }) => ({
    key: getRecordKey(draft),
    title,
    athleteId,
    open: () => open(route.pathname as RoutePath, route.params),
    discard: () => deleteDraft(settings, draft),
  }));
}
