import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import { useServices } from '@/features/app/context';
import { confirm } from '@/components/overlay/dialog';
import { changesIn, type Outcome, type SheetForm } from './sheet-form';

const DRAFT_DELAY_MS = 300;

/**
 * Guards what was typed: keeps a draft of it, and asks before any way out would drop it. Returns the one way to leave
 * with it dealt with, which runs a save or a delete once, however often it is tapped.
 */
export function useLeaving<Input extends FieldValues, Output>(
  form: SheetForm<Input, Output>,
): (act: () => Outcome) => Promise<void> {
  const { source, subscribe } = form;
  const { device } = useServices();
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const typed = (): object | undefined => changesIn(form, form.getValues());
  const keepDraft = useDebouncedCallback(() => source.onDraft?.(typed()), DRAFT_DELAY_MS, { maxWait: 1000 });
  const dropDraft = (): void => {
    keepDraft.cancel();
    source.onDraft?.(undefined);
  };

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => isLeaving.current || keepDraft() }),
    [subscribe, keepDraft],
  );
  useEffect(() => device.onForeground(() => keepDraft.flush()), [device, keepDraft]);

  const onLeave = useEffectEvent(async (stay: () => void, go: () => void) => {
    if (isLeaving.current) return;
    if (!typed()) return dropDraft();
    stay();
    if (
      !(await confirm({
        title: 'Discard Changes?',
        message: 'What you entered has not been saved.',
        action: 'Discard',
        cancel: 'Keep Editing',
      }))
    )
      return;
    isLeaving.current = true;
    dropDraft();
    go();
  });
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        (event) =>
          void onLeave(
            () => event.preventDefault(),
            () => navigation.dispatch(event.data.action),
          ),
      ),
    [navigation],
  );

  return async (act) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    let isDone = false;
    try {
      // A synchronous save is not awaited, so that React batches it with the navigation below.
      const outcome = act();
      isDone = (outcome instanceof Promise ? await outcome : outcome) !== false;
    } finally {
      isLeaving.current = isDone;
    }
    if (!isDone) return;
    dropDraft();
    (source.onDone ?? source.onClose)();
  };
}
