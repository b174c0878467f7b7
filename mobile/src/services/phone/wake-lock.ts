import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '@/services/wake-lock';

const TAG = 'cleatbook';

/** On Android, both calls reject once the activity is destroyed, when there is no screen to keep on. */
function ignoreMissingActivity(): void {}

let lockCount = 0;

function releaseLock(): void {
  lockCount -= 1;
  if (lockCount === 0) deactivateKeepAwake(TAG).catch(ignoreMissingActivity);
}

export const wakeLock: WakeLock = {
  acquire() {
    lockCount += 1;
    // Android keeps the tag of a rejected release, and flags no new activity's window while it has a tag.
    deactivateKeepAwake(TAG).catch(ignoreMissingActivity);
    activateKeepAwakeAsync(TAG).catch(ignoreMissingActivity);
    return releaseLock;
  },
};
