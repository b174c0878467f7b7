import { createSystemState, lifecycle } from '../harness/system';

export const keepAwakeTags = new Set<string>();
lifecycle.on('kill', () => keepAwakeTags.clear());

/** Android's window belongs to the activity, and the tags outlive it. */
export const appWindow = createSystemState(() => ({ isDestroyed: false, isKeptAwake: false }));

function assertWindow() {
  if (appWindow.isDestroyed) throw new Error('The current activity is no longer available.');
}

jest.doMock('expo-keep-awake', () => ({
  // Expo's development wrapper around the root component calls this hook.
  useKeepAwake() {},
  async activateKeepAwakeAsync(tag = 'default') {
    assertWindow();
    if (keepAwakeTags.size === 0) appWindow.isKeptAwake = true;
    keepAwakeTags.add(tag);
  },
  async deactivateKeepAwake(tag = 'default') {
    assertWindow();
    keepAwakeTags.delete(tag);
    if (keepAwakeTags.size === 0) appWindow.isKeptAwake = false;
  },
}));
