import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { Video } from 'react-native-compressor';
import { createClips } from '@cleatbook/mobile/src/services/phone/clips';
import { compressor } from '@cleatbook/mobile/src/services/phone/compressor';
import { writeMockClip } from './mocks/videos';

const clips = createClips(compressor);
const NAME = 'family/kick';
const SERVER = { uri: 'https://cleatbook.test/videos/kick', headers: { Authorization: 'Bearer token' } };

const createOptions = () => ({ onProgress: jest.fn(), signal: new AbortController().signal });
const listTransferFiles = () => new Directory(Paths.cache, 'ClipTransfers').list();

beforeEach(async () => {
  await clips.remove('family');
  await clips.removeTemporaryFiles();
  const asset = { uri: writeMockClip('picked.mov', 8, 100), duration: 8000, width: 1920, height: 1080 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await clips.pick(NAME)).toEqual({ durationSec: 8 });
});

test('a picked clip moves from the cache to the documents', async () => {
  expect(new File(Paths.cache, 'picked.mov').exists).toBe(false);
  const { uri } = new File(Paths.document, 'clips/family/kick/original.mov');
  expect(await clips.resolveSource(NAME)).toEqual({ uri });
});

test('a clip is removed with its family', async () => {
  expect(await clips.listNames('family')).toEqual([NAME]);
  await clips.remove('family');
  expect(await clips.listNames('family')).toEqual([]);
});

test('a cancelled picker keeps nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect([await clips.pick('family/other'), await clips.getSize('family/other')]).toEqual([undefined, undefined]);
});

test.each([
  [40, 40],
  [140, 100],
])('of 100 bytes and a whole copy of %i, the smaller is kept', async (copyBytes, expectedBytes) => {
  jest.mocked(Video.compress).mockResolvedValue(writeMockClip('copy.mp4', 8, copyBytes));
  await clips.compress(NAME, () => {});
  expect([await clips.getSize(NAME), new File(Paths.cache, 'copy.mp4').exists]).toEqual([expectedBytes, false]);
});

test('the compressor is given a bitrate', async () => {
  jest.mocked(Video.compress).mockResolvedValue(writeMockClip('copy.mp4', 8, 40));
  await clips.compress(NAME, () => {});
  const expected = { compressionMethod: 'manual', maxSize: 1280, bitrate: 4_000_000 };
  expect(jest.mocked(Video.compress).mock.lastCall?.[1]).toMatchObject(expected);
});

test.each([
  ['a file of 28 bytes', () => writeMockClip('copy.mp4', 0, 28)],
  ['a copy that ends early', () => writeMockClip('copy.mp4', 5, 40)],
  ['the original', (uri: string) => uri],
])('compression fails, with the original intact, when the compressor returns %s', async (_name, createResult) => {
  jest.mocked(Video.compress).mockImplementation(async (uri) => createResult(uri));
  await expect(clips.compress(NAME, () => {})).rejects.toThrow();
  expect([await clips.getSize(NAME), new File(Paths.cache, 'copy.mp4').exists]).toEqual([100, false]);
});

describe('uploadPiece', () => {
  const uploadedTexts: string[] = [];
  beforeEach(async () => {
    new File((await clips.resolveSource(NAME)).uri).write('0123456789');
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (this: File, _url, options) {
      uploadedTexts.push(this.textSync());
      options?.onProgress?.({ bytesSent: 1, totalBytes: this.size });
      return { status: 200, body: '{}', headers: {} };
    });
  });

  test('sends only the piece', async () => {
    const options = createOptions();
    await clips.uploadPiece({ name: NAME, offset: 3, byteCount: 4 }, SERVER, options);
    expect(uploadedTexts.at(-1)).toBe('3456');
    expect(options.onProgress).toHaveBeenCalledWith(0.25);
  });

  test('leaves no copy after a failure', async () => {
    jest.mocked(File.prototype.upload).mockRejectedValue(new Error('The network connection was lost.'));
    await expect(clips.uploadPiece({ name: NAME, offset: 3, byteCount: 4 }, SERVER, createOptions())).rejects.toThrow();
    expect(listTransferFiles()).toEqual([]);
  });

  test('sends a whole clip in a background session', async () => {
    await clips.uploadPiece({ name: NAME, offset: 0, byteCount: 10 }, SERVER, createOptions());
    const headers = { ...SERVER.headers, 'Content-Type': 'application/octet-stream' };
    expect(jest.mocked(File.prototype.upload).mock.lastCall).toMatchObject([
      SERVER.uri,
      { headers, sessionType: 'background' },
    ]);
  });
});

test('a download is removed once it is in the photos', async () => {
  await clips.saveToPhotos(await clips.download(SERVER, 'Goal.mp4', createOptions()));
  expect(listTransferFiles()).toEqual([]);
});

test('this phone’s own clip stays after it is saved to the photos', async () => {
  await clips.saveToPhotos((await clips.resolveSource(NAME)).uri);
  expect(await clips.getSize(NAME)).toBe(100);
});

test('leftover copies are removed from the cache', async () => {
  for (const path of ['uploads/body', 'ClipTransfers/a/piece', 'encoder.mp4', 'font.ttf'])
    new File(Paths.cache, path).create({ intermediates: true });
  await clips.removeTemporaryFiles();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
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
  jest.mocked(createVideoPlayer).mockReturnValueOnce(player as never);
  expect(await clips.createFrame(SERVER).catch(() => undefined)).toBe(frame);
  expect(createVideoPlayer).toHaveBeenCalledWith(SERVER);
  expect(player.release).toHaveBeenCalled();
});
