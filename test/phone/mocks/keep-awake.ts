import { lifecycle } from '../harness/system';

/** The screen stays on while this has a tag. */
export const keepAwakeTags = new Set<string>();
lifecycle.on('kill', () => keepAwakeTags.clear());

jest.doMock('expo-keep-awake', () => ({
  // Expo's development wrapper around the root component calls this hook.
  useKeepAwake() {},
  activateKeepAwakeAsync: jest.fn(async (tag = 'default') => void keepAwakeTags.add(tag)),
  deactivateKeepAwake: jest.fn(async (tag = 'default') => void keepAwakeTags.delete(tag)),
}));
