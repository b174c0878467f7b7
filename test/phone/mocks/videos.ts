import { createSystemState } from '../harness/system';

export const photoLibrary = createSystemState(() => ({ isAllowed: true, savedUris: [] as string[] }));

/** A mock clip is a text file that starts with its length in seconds. Any other file fails to load. */
export function writeMockClip(fileName: string, durationSec: number, byteCount: number): string {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, fileName);
  file.write(String(durationSec).padEnd(byteCount));
  return file.uri;
}

function createPlayer(source: { uri: string } | null) {
  const { File } = require('expo-file-system');
  const file = source?.uri.startsWith('file:') ? new File(source.uri) : undefined;
  const duration = file ? Number(file.exists && file.textSync()) : 8;
  return {
    status: duration > 0 ? 'readyToPlay' : 'error',
    duration: source ? duration : 0,
    playbackRate: 1,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    generateThumbnailsAsync: async () => [{ width: 480, height: 270 }],
    addListener: () => ({ remove() {} }),
  };
}

/** The player that a screen created last. */
export const playback = createSystemState(() => ({ player: undefined as ReturnType<typeof createPlayer> | undefined }));

jest.doMock('react-native-compressor', () => ({ Video: { compress: jest.fn(async (uri) => uri) } }));

jest.doMock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.doMock('expo-video', () => {
  function useVideoPlayer(source: { uri: string } | null) {
    const [player] = require('react').useState(() => createPlayer(source));
    playback.player = player;
    return player;
  }
  return { VideoView: 'VideoView', useVideoPlayer, createVideoPlayer: jest.fn(createPlayer) };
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
