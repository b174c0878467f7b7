import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import type { RowSelection } from './home-model';

interface DisplayState {
  selection: RowSelection | undefined;
  setSelection(selection: RowSelection): void;
  isExpanded: boolean;
  setIsExpanded(isExpanded: boolean): void;
  /** When the app last returned to the foreground. */
  resumedAt: number | undefined;
}

/** Home stays mounted for days, so its state is reset each time the app returns to the foreground. */
export function useDisplayState(): DisplayState {
  const { device } = useServices();
  const [selection, setSelection] = useState<RowSelection>();
  const [isExpanded, setIsExpanded] = useState(false);
  const [resumedAt, setResumedAt] = useState<number>();
  useEffect(
    () =>
      device.onForeground((isInForeground) => {
        if (!isInForeground) return;
        setSelection(undefined);
        setIsExpanded(false);
        setResumedAt(device.now());
      }),
    [device],
  );
  return { selection, setSelection, isExpanded, setIsExpanded, resumedAt };
}
