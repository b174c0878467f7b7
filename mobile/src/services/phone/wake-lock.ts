import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '@/services/wake-lock';

/** On Android, both calls reject once the activity is destroyed, when there is no screen to keep on. */
function ignoreMissingActivity(): void {}

let lockCount = 0;

export const wakeLock: WakeLock = {
  acquire() {
    lockCount += 1;
    const tag = `cleatbook.${lockCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
