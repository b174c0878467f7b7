import { canonical } from '@cleatbook/domain/sync/parts';
import { useRoute } from 'expo-router';
import { useState } from 'react';
import type { LocalValue } from '@/store/local-store';
import { useSession } from '@/features/app/context';

interface Stored<Opened> {
  opened: Opened;
  draft?: object;
}

export interface Draft<Opened> extends Stored<Opened> {
  onDraft(changes: object | undefined): void;
}

/**
 * Keeps what is typed into this route's form through a kill of the app. `open` says what the form starts from; it is
 * kept with the draft, so that a later save still knows which texts the user saw.
 */
export function useDraft<Opened>(open: () => Opened): Draft<Opened> {
  const { localStore } = useSession();
  const { name, params } = useRoute();
  return useState((): Draft<Opened> => {
    const local: LocalValue<Stored<Opened> | undefined> = {
      name: `draft/${name}/${canonical(params ?? {})}`,
      fallback: undefined,
    };
    const { opened, draft } = localStore.get(local) ?? { opened: open() };
    return { opened, draft, onDraft: (changes) => localStore.set(local, changes && { opened, draft: changes }) };
  })[0];
}
