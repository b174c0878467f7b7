import type { Lock } from '@cleatbook/mobile/src/services/lock';
import { showSystemSheet } from './SystemSheet';

export const lock: Lock = {
  isSetUp: async () => true,
  async verify() {
    let isOwner = false;
    await showSystemSheet({
      title: 'Unlock Cleatbook',
      lines: ['A phone asks for a face, a fingerprint or its passcode here.'],
      action: { title: 'It’s Me', onPress: () => (isOwner = true) },
    });
    return isOwner;
  },
  // A browser has no app switcher, and loses the token together with the settings.
  readLockedMemberId: () => undefined,
  writeLockedMemberId: async () => {},
  hideInAppSwitcher: () => () => {},
};
