import { createSystemState } from '../harness/system';

export const photoLibrary = createSystemState(() => ({ isAllowed: true, savedUris: [] as string[] }));

jest.doMock('react-native-compressor', () => ({ Video: { compress: jest.fn(async (uri) => uri) } }));

jest.doMock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.doMock('expo-video', () => {
  const player = {
    status: 'idle',
    playbackRate: 1,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove() {} }),
  };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player), createVideoPlayer: jest.fn() };
});

jest.doMock('expo-media-library', () => {
  async function getPermissions(isWriteOnly?: boolean) {
    if (!isWriteOnly) throw new Error('The app declares no permission to read the photo library: pass writeOnly.');
    const granted = photoLibrary.isAllowed;
    return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
  }
  return {
    getPermissionsAsync: jest.fn(getPermissions),
    requestPermissionsAsync: jest.fn(getPermissions),
    Asset: { create: jest.fn(async (uri) => ({ id: String(photoLibrary.savedUris.push(uri)) })) },
  };
});
