import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Lock } from '@/services/lock';

export const lock: Lock = {
  // `isEnrolledAsync` knows only faces and fingerprints, and a passcode is enough.
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  verify: async () => (await authenticateAsync({ promptMessage: 'Unlock Cleatbook' })).success,
};
