import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Lock } from '@/services/lock';
import { KEYCHAIN_OPTIONS } from './token-store';

const KEY = 'cleatbook.lockedMemberId';
const MAX_BLUR_INTENSITY = 1;

/** Android has only FLAG_SECURE, which blocks screenshots too. */
function enableProtection(): Promise<void> {
  return Platform.OS === 'ios'
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.preventScreenCaptureAsync();
}

function disableProtection(): Promise<void> {
  return Platform.OS === 'ios'
    ? ScreenCapture.disableAppSwitcherProtectionAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

/** On Android, both calls reject once the activity is destroyed, when there is no window to protect. */
function ignoreMissingActivity(): void {}

export const lock: Lock = {
  // `isEnrolledAsync` knows only faces and fingerprints, and a passcode is enough.
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  verify: async () => (await authenticateAsync({ promptMessage: 'Unlock Cleatbook' })).success,
  readLockedMemberId: () => SecureStore.getItem(KEY, KEYCHAIN_OPTIONS) ?? undefined,
  writeLockedMemberId: (memberId) =>
    memberId
      ? SecureStore.setItemAsync(KEY, memberId, KEYCHAIN_OPTIONS)
      : SecureStore.deleteItemAsync(KEY, KEYCHAIN_OPTIONS),
  hideInAppSwitcher() {
    enableProtection().catch(ignoreMissingActivity);
    return () => void disableProtection().catch(ignoreMissingActivity);
  },
};
