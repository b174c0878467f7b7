import type { FieldValues } from '@cleatbook/domain/records/definition';
import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import { useRoute } from 'expo-router';
import { useState } from 'react';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { deleteDraft, findDraft, getSeenTexts, saveDraft } from '@/store/drafts';
import type { Draft } from '@/store/settings/drafts';

/** What a form was opened on. */
export interface OpenedRecord {
  id: string;
  initial: FieldValues;
  /** The record as the user saw it. Absent if it does not exist yet. */
  seen?: SyncRecord;
  /** Needed only if `initial` lacks it. */
  athleteId?: string;
}

interface DraftBinding<Opened> {
  opened: Opened | undefined;
  draft?: object;
  onDraft(changes: object | undefined): void;
}

/** Drops the route groups from `name`, and from `params` the navigator's own values, which are not text. */
function toDraftRoute({ name, params = {} }: { name: string; params?: object }): Draft['route'] {
  const textParams = Object.entries(params).filter(([, value]) => typeof value === 'string');
  return { pathname: `/${name.replace(/\(\w+\)\//g, '')}`, params: Object.fromEntries(textParams) };
}

/**
 * Stores the input of this route's form until it is saved or discarded. `open` runs once, with the record's draft if
 * there is one. `id` is undefined for a new record that has no id yet.
 */
export function useDraft<Opened extends OpenedRecord>(
  recordType: RecordType,
  id: string | undefined,
  open: (draft: Draft | undefined) => Opened | undefined,
): DraftBinding<Opened> {
  const { device } = useServices();
  const { settings } = useSession();
  const currentRoute = useRoute();
  const [binding] = useState((): DraftBinding<Opened> => {
    const route = toDraftRoute(currentRoute);
    const draft = findDraft(settings, recordType, id, route);
    const opened = open(draft);
    const onDraft = (changes: object | undefined): void => {
      if (!opened) return;
      const { seen, initial, athleteId } = opened;
      const ref = { recordType, id: draft?.id ?? opened.id };
      if (!changes) return deleteDraft(settings, ref);
      const defaults = seen ? undefined : { athleteId, ...initial };
      const seenTexts = getSeenTexts(seen, changes);
      saveDraft(settings, { ...ref, changes: { ...changes }, seenTexts, defaults, route, savedAt: device.now() });
    };
    return { opened, draft: draft?.changes, onDraft };
  });
  return binding;
}
