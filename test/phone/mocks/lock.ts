import { createSystemState, lifecycle } from '../harness/system';

export const security = createSystemState(() => ({
  hasPasscode: true,
  /** Whether the face, fingerprint or passcode check succeeds. */
  isOwner: true,
  isHiddenInAppSwitcher: false,
}));

async function setHidden(isHidden: boolean) {
  security.isHiddenInAppSwitcher = isHidden;
}

lifecycle.on('kill', () => setHidden(false));

jest.doMock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: jest.fn(async () => (security.hasPasscode ? 1 : 0)),
  authenticateAsync: jest.fn(async () => ({ success: security.isOwner })),
}));

jest.doMock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(() => setHidden(true)),
  allowScreenCaptureAsync: jest.fn(() => setHidden(false)),
  ...(require('react-native').Platform.OS === 'ios' && {
    enableAppSwitcherProtectionAsync: jest.fn(() => setHidden(true)),
    disableAppSwitcherProtectionAsync: jest.fn(() => setHidden(false)),
  }),
}));
