import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord, RecordType } from '@cleatbook/domain/records/registry';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { createSettingsObserver, type Setting, type SettingReader } from '@/store/local-settings';
import type { RecordStoreState } from '@/store/record-store';
import { hideToast, showToast, TOAST_DURATION_MS } from '@/components/overlay/toast';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { useFocusedStore } from './use-focused-store';

/** Selects a value from the record store. A screen that is not focused does not re-render. */
export function useRecordStore<Selected>(selector: (state: RecordStoreState) => Selected): Selected {
  return useFocusedStore(useSession().recordStore.state, selector);
}

/** Renders again on any change to any record. Prefer `useList` and `useRecord` where they are enough. */
export function useRecordSet(): RecordSet {
  return useRecordStore(({ recordSet }) => recordSet);
}

export function useList<Type extends RecordType>(type: Type, ownerId?: string): readonly ActiveRecord<Type>[] {
  return useRecordStore(({ recordSet }) => recordSet.list(type, ownerId));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): ActiveRecord<Type> | undefined {
  return useRecordStore(({ recordSet }) => recordSet.get(type, id));
}

/** Absent until the first pull has arrived. */
export function useFamily(): ActiveRecord<'family'> | undefined {
  return useRecord('family', useSession().familyId);
}

export function useIsParent(): boolean {
  return useRecord('member', useSession().memberId)?.role === 'parent';
}

/** Renders again only when `setting` changes and `selector` returns something else. */
export function useSettingSelector<Value, Selected>(
  setting: Setting<Value>,
  selector: (value: Value) => Selected,
): Selected {
  const { settings } = useSession();
  const subscribe = useCallback((onChange: () => void) => settings.subscribe(setting, onChange), [settings, setting]);
  return useSyncExternalStore(subscribe, () => selector(settings.get(setting)));
}

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { settings } = useSession();
  return [useSettingSelector(setting, (value) => value), (value) => settings.set(setting, value)];
}

/** Returns a function that reads any setting. Renders again when one that it has read changes. */
export function useSettingReader(): SettingReader {
  const { settings } = useSession();
  const { subscribe, getReader } = useMemo(() => createSettingsObserver(settings), [settings]);
  return useSyncExternalStore(subscribe, getReader);
}

/** Makes any changes to records, says so, and keeps them from the server until Undo has passed. */
export function useUndoable(): (message: string, change: () => void) => void {
  const { records } = useSession();
  const { device } = useServices();
  return (message, change) => {
    const { undo, commit } = records.undoable(change);
    // Timers stop in the background, where the change would stay unsent until the app is opened again.
    const unsubscribe = device.onForeground((isInForeground) => {
      if (isInForeground) return;
      hideToast();
      commit();
    });
    setTimeout(() => {
      unsubscribe();
      commit();
    }, TOAST_DURATION_MS);
    showToast(message, { title: 'Undo', onPress: undo });
  };
}

/** Deletes a record, with Undo. `noun` is what the user calls it, as in "Workout". */
export function useRemove(type: RecordType, noun: string): (id: string) => void {
  const { records } = useSession();
  const undoable = useUndoable();
  return (id) => undoable(`${noun} deleted`, () => records.remove(type, id));
}
