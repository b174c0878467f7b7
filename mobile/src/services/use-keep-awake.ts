import { useEffect } from 'react';
import { useServices } from './context';

/** Keeps the screen on while the caller is mounted and `isOn` is true. */
export function useKeepAwake(isOn: boolean): void {
  const { wakeLock } = useServices();
  useEffect(() => (isOn ? wakeLock.acquire() : undefined), [wakeLock, isOn]);
}
