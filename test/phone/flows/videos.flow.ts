import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { record } from '../../support/records';
import {
  advanceTime,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  launchApp,
  listRequests,
  navigate,
  perform,
  press,
  readStoredRecords,
  relaunchApp,
  stubRoute,
} from '../harness';
import { setNetworkType } from '../mocks/network';
import { photoLibrary, playback, writeMockClip } from '../mocks/videos';

const VIDEOS_PATH = '/athletes/sam/videos';
const CHECK_ROUTE = 'POST /videos/kick/check';

const createClip = (fields: object = {}) => record('video', { id: 'kick', source: 'upload', url: null, ...fields });
const storedClip = createClip({ storageKey: 'key.mp4', durationSec: 8 });
const openVideos = (...records: SyncRecord[]) =>
  launchApp({ records: [record('athlete'), ...records], path: VIDEOS_PATH });

async function chooseClip() {
  const asset = { uri: writeMockClip('picked.mov', 8, 100), duration: 8000, width: 1920, height: 1080 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await press('Choose clip');
}

async function replaceMissingClip() {
  await press(/^Free kick, Clip missing/);
  await press('Choose the clip again');
  await chooseClip();
  await press('Save video');
  await press('Back');
}

flow.main('a moment opens its link at that time', async () => {
  await openVideos();
  await press('Add video');
  await fill('Link', 'Look:https://youtu.be/aB3⚽');
  await fill('Title', 'Full game');
  await press('Save video');
  await press('Details of Full game');
  await press('Add moment');
  await fill('Time', '0:42');
  await press('Good first touch');
  await press('Save moment');
  await press('Play from 0:42, Good first touch');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.youtube.com/watch?v=aB3&t=42s');
});

flow('a new moment starts at the player’s time', async () => {
  await openVideos(storedClip);
  await press(/^Free kick, 0:08/);
  playback.player!.currentTime = 5.7;
  await press('Add moment');
  expect(getInput('Time').props.value).toBe('0:05');
});

flow('a moment seeks the player', async () => {
  await openVideos(storedClip, record('videoMoment', { videoId: 'kick', offsetSec: 6, text: 'Turn' }));
  await press(/^Free kick, 0:08, .*1\snote$/);
  await press('Play from 0:06, Turn');
  expect(playback.player?.currentTime).toBe(6);
});

flow('a route opens a clip at a time', async () => {
  await openVideos(storedClip);
  await navigate('/clip?id=kick&at=4');
  expect(playback.player?.currentTime).toBe(4);
});

flow('a long tag is refused with its reason', async () => {
  await openVideos(record('video', { id: 'kick', tags: ['goal'] }));
  await navigate('/video?id=kick');
  await fill('Tags', 'x'.repeat(31));
  await press('Save video');
  expectVisible('A tag can have up to 30 characters.');
});

flow('a suggestion completes a tag', async () => {
  await openVideos(record('video', { tags: ['left foot'] }), record('video', { id: 'kick', notes: 'Over the wall' }));
  await navigate('/video?id=kick');
  await fill('Tags', ' Set  Piece, LE');
  await press('Add tag left foot');
  await press('Save video');
  const expected = { id: 'kick', tags: ['set piece', 'left foot'] };
  expect(await readStoredRecords('video')).toContainEqual(expect.objectContaining(expected));
});

flow('filters combine', async () => {
  await openVideos(
    record('video', { title: 'Wall passes', tags: ['left foot'] }),
    record('video', { title: 'Header', highlight: true }),
    record('video', { title: 'Volley', tags: ['left foot'], highlight: true }),
  );
  await press('left foot');
  await press('Highlights only');
  expectVisible(/^Volley, /, 'Show 2 hidden videos');
  await press('All');
  expectVisible(/^Header, /);
  expectAbsent(/^Wall passes, /);
});

flow('a video links to a game that has no review', async () => {
  const game = { id: 'cup', type: 'game', title: 'Cup final', start: '2027-03-06T10:00', end: '2027-03-06T11:00' };
  await openVideos(record('event', game), record('video', { id: 'kick', date: '2027-03-07' }));
  await navigate('/video?id=kick');
  await press('Linked game: None');
  await press(/^Cup final/);
  await press('Save video');
  expectVisible(/^Free kick, .*Cup final$/);
});

flow('a video added from a game is listed there', async () => {
  await openVideos(record('gameReview', { id: 'cup' }), record('video', { title: 'Drill' }));
  await navigate('/review?id=cup');
  await press('Add video');
  await fill('Link', 'youtu.be/aB3');
  await fill('Title', 'Header');
  await press('Save video');
  expectVisible(/^Header, YouTube, .*Northside$/);
  expectAbsent(/^Drill, /);
});

flow('a picked clip outlasts a restart in its form', async () => {
  await openVideos();
  await press('Add video');
  await press('From this phone');
  await chooseClip();
  await relaunchApp({ path: VIDEOS_PATH });
  await press('Add video');
  expectVisible('Clip, 0:08');
});

flow('a video deleted from its player comes back with Undo', async () => {
  await openVideos(storedClip);
  await press(/^Free kick, /);
  await press('Edit video');
  await press('Delete video');
  expectVisible('No videos yet');
  await press('Undo');
  expectVisible(/^Free kick, 0:08/);
});

flow('the badge leads to the Retry of a failed upload', async () => {
  await openVideos(createClip({ clipMissing: true }));
  stubRoute(CHECK_ROUTE, () => ({ status: 500, body: { code: 'serverError', message: 'The server had a problem.' } }));
  await replaceMissingClip();
  expectVisible('Sync status: 1 to send');
  for (const retryDelayMs of [2000, 10_000, 30_000]) await advanceTime(2 * retryDelayMs);
  await press('Sync status: Clip failed');
  await press('Retry Free kick');
  expect(listRequests(CHECK_ROUTE)).toHaveLength(5);
});

flow('a large clip waits for Wi-Fi until Send now', async () => {
  await openVideos(createClip({ clipMissing: true }));
  stubRoute(CHECK_ROUTE, () => ({ body: { storageKey: 'key.mp4' } }));
  await perform(() => setNetworkType('CELLULAR'));
  const size = jest.spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get').mockReturnValue(60 * 1024 * 1024);
  await replaceMissingClip().finally(() => size.mockRestore());
  expectVisible(/^Free kick, Waiting for Wi-Fi/);
  await press('Send now Free kick');
  expect(listRequests(CHECK_ROUTE)).toHaveLength(1);
});

flow('Share opens the share sheet with the clip', async () => {
  await openVideos(storedClip);
  await press(/^Free kick, /);
  await press('Share clip');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/Free.+kick.+\.mp4$/), expect.anything());
});

flow('saving all clips offers those not saved yet', async () => {
  await openVideos(storedClip, createClip({ id: 'header', title: 'Header', storageKey: 'other.mp4' }));
  await press(/^Free kick, /);
  await press('Save to photos');
  await press('Back');
  await press('Save all clips to photos');
  await press('Save the 1 not saved yet');
  expect(photoLibrary.savedUris).toEqual([expect.stringMatching(/Free/), expect.stringMatching(/Header/)]);
});

flow('a denied photo permission says what to do', async () => {
  await openVideos(storedClip);
  photoLibrary.isAllowed = false;
  await press(/^Free kick, /);
  await press('Save to photos');
  expectVisible('Cleatbook may not add to your photos. Allow it in the phone’s Settings.');
});
