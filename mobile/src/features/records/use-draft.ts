import { canonical } from '@cleatbook/domain/sync/parts';
import { useRoute } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { defineSetting } from '@/store/local-settings';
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
  const { settings } = useSession();
  const { name, params } = useRoute();
  return useState((): Draft<Opened> => {
    const local = defineSetting(`draft/${name}/${canonical(params ?? {})}`, z.custom<Stored<Opened>>());
    const { opened, draft } = settings.get(local) ?? { opened: open() };
    return { opened, draft, onDraft: (changes) => settings.set(local, changes && { opened, draft: changes }) };
  })[0];
}
