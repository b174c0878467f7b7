import { File, Paths, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { Video } from 'react-native-compressor';
import { createClips } from '@cleatbook/mobile/src/services/phone/clips';
import { compressor } from '@cleatbook/mobile/src/services/phone/compressor';

const clips = createClips(compressor);
const NAME = 'family/kick';
const SERVER = { uri: 'https://cleatbook.test/videos/kick', headers: { Authorization: 'Bearer token' } };

function cached(name: string, bytes: number) {
  const file = new File(Paths.cache, name);
  file.write('x'.repeat(bytes));
  return file.uri;
}

beforeEach(async () => {
  await clips.remove('family');
  const asset = { uri: cached('picked.mov', 100), duration: 8000, width: 1920, height: 1080 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await clips.pick(NAME)).toEqual({ seconds: 8 });
});

test('a picked clip moves from the cache to the documents, and goes with its family', async () => {
  expect(new File(Paths.cache, 'picked.mov').exists).toBe(false);
  expect(await clips.source(NAME)).toEqual({ uri: new File(Paths.document, 'clips/family/kick/original.mov').uri });
  await clips.remove('family');
  expect(await clips.bytes(NAME)).toBeUndefined();
});

test('a cancelled picker keeps nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect([await clips.pick('family/other'), await clips.bytes('family/other')]).toEqual([undefined, undefined]);
});

test.each([
  ['a smaller copy', () => cached('copy.mp4', 40), 40],
  ['a larger copy', () => cached('copy.mp4', 140), 100],
  ['an empty copy', () => cached('copy.mp4', 0), 100],
  ['the original', (uri: string) => uri, 100],
])('when the compressor gives %s, the better file is kept', async (_result, make, bytes) => {
  jest.mocked(Video.compress).mockImplementation(async (uri) => make(uri));
  await clips.compress(NAME, () => {});
  expect(jest.mocked(Video.compress).mock.lastCall?.[1]).toMatchObject({ maxSize: 1280 });
  expect([await clips.bytes(NAME), new File(Paths.cache, 'copy.mp4').exists]).toEqual([bytes, false]);
});

test('a clip goes up from disk as the field "file", with progress', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 25, totalBytes: 100 });
    return { status: 413, body: '{}', headers: {} };
  });
  const [onProgress, { signal }] = [jest.fn(), new AbortController()];
  expect(await clips.upload(NAME, SERVER, onProgress, signal)).toMatchObject({ status: 413, body: '{}' });
  expect(upload.mock.lastCall).toMatchObject([
    SERVER.uri,
    { uploadType: UploadType.MULTIPART, fieldName: 'file', headers: SERVER.headers, signal },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ['readyToPlay', 'frame'],
  ['error', undefined],
])('a frame waits for the player, which is released after %s', async (status, frame) => {
  const player = {
    status: 'loading',
    addListener: (_event: string, listener: (change: object) => void) => setTimeout(listener, 0, { status }),
    generateThumbnailsAsync: async () => ['frame'],
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  expect(await clips.frame(SERVER).catch(() => undefined)).toBe(frame);
  expect(createVideoPlayer).toHaveBeenCalledWith(SERVER);
  expect(player.release).toHaveBeenCalled();
});
