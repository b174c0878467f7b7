import { useRef, useState } from 'react';
import { showFailure } from '@/components/overlay/toast';

/** Runs what a tap asks for, ignoring further taps until it is done, and shows its failure. */
export function useBusy(): [isBusy: boolean, run: (work: () => Promise<void>) => void] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  const mark = (value: boolean): void => setIsBusy((isRunning.current = value));
  const run = (work: () => Promise<void>): void => {
    if (isRunning.current) return;
    mark(true);
    void work()
      .catch(showFailure)
      .finally(() => mark(false));
  };
  return [isBusy, run];
}
