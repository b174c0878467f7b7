import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import { confirm } from '@/components/overlay/dialog';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { useServices } from '@/services/context';
import { getChanges, type Outcome, type SheetForm } from './sheet-form';

const DRAFT_DELAY_MS = 300;
const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
};

/**
 * Keeps a draft of the form's input, and asks before navigation would discard it. Returns a function that runs a save
 * or a delete, at most once however often it is called, and then closes the form.
 */
export function useFormExit<Input extends FieldValues, Output>(
  form: SheetForm<Input, Output>,
): (action: () => Outcome) => Promise<void> {
  const { source, subscribe } = form;
  const { device } = useServices();
  const navigation = useNavigation();
  const isExiting = useRef(false);
  const getUnsavedInput = (): object | undefined => getChanges(form, form.getValues());
  const saveDraft = useDebouncedCallback(() => source.onDraft?.(getUnsavedInput()), DRAFT_DELAY_MS, { maxWait: 1000 });
  const deleteDraft = (): void => {
    saveDraft.cancel();
    source.onDraft?.(undefined);
  };

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => isExiting.current || saveDraft() }),
    [subscribe, saveDraft],
  );
  useEffect(() => device.onForeground(() => saveDraft.flush()), [device, saveDraft]);

  const guardRemoval = useEffectEvent(async (preventRemoval: () => void, resumeRemoval: () => void) => {
    if (isExiting.current) return;
    if (!getUnsavedInput()) return deleteDraft();
    preventRemoval();
    if (!(await confirm(DISCARD_QUESTION))) return;
    isExiting.current = true;
    deleteDraft();
    resumeRemoval();
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        void guardRemoval(
          () => event.preventDefault(),
          () => navigation.dispatch(event.data.action),
        );
      }),
    [navigation],
  );

  return async (action) => {
    if (isExiting.current) return;
    isExiting.current = true;
    let isDone = false;
    try {
      // A synchronous save is not awaited, so that React batches it with the navigation below.
      const outcome = action();
      isDone = (outcome instanceof Promise ? await outcome : outcome) !== false;
    } finally {
      isExiting.current = isDone;
    }
    if (!isDone) return;
    deleteDraft();
    blockDoubleTap();
    (source.onDone ?? source.onClose)();
  };
}
