import { Linking, Platform } from 'react-native';
import { at, record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  flow,
  launchApp,
  press,
  readStoredRecords,
  relaunchApp,
  writeOnServer,
} from '../harness';

const GAME_PATH = '/event-details?athleteId=sam&id=game';
const CHANGE_ROW = /^Sam: vs Millford, (Moved|Canceled) by the club/;

const family = [
  record('athlete'),
  record('athlete', { id: 'mia', name: 'Mia' }),
  record('calendarFeed', { id: 'feed' }),
  record('eventSeries', { weekdays: [4] }),
  record('eventSeries', { athleteId: 'mia', weekdays: [4], startTime: '16:30', endTime: '17:30' }),
];

const createGame = (fields: object = {}) =>
  record('feedEvent', {
    id: 'game',
    opponent: 'Millford',
    start: '2027-03-13T10:00',
    end: '2027-03-13T11:30',
    ...fields,
  });
const movedGame = createGame({ changedAt: at(1), previousStart: '2027-03-13T09:00' });

flow.main('the Week key shows every child’s events with their overlap', async () => {
  await launchApp({ records: family });
  await press(/^Week, /);
  expectVisible(/Mia, practice, Overlaps with Sam from 17:00$/);
  expectVisible(/Sam, practice, Overlaps with Mia until 17:30$/);
});

flow('late in a busy week, the earlier days are one tap away', async () => {
  const records = [...family, record('eventSeries', { weekdays: [1, 2], startDate: '2027-03-01' }), createGame()];
  await launchApp({ records, path: '/week', now: '2027-03-13T08:00' });
  expectVisible(/Sam vs Millford/);
  expectAbsent(/Mia, practice/);
  await press(/^Earlier this week/);
  expectVisible(/Mia, practice/);
});

flow('a tap on the selected game of today opens its details', async () => {
  await launchApp({ records: [record('athlete'), record('event', { opponent: 'Millford' })], now: '2027-03-10T06:00' });
  await press(/^vs Millford, /);
  expectVisible('Edit event');
  expectAbsent('Save event');
});

flow('today’s game can be kicked off from its details', async () => {
  await launchApp({ records: [...family, createGame()], path: GAME_PATH, now: '2027-03-13T09:55' });
  await press('Kick off');
  expectVisible('Quarters');
});

flow('the week can show one child', async () => {
  await launchApp({ records: family, path: '/week' });
  await press('Mia', { role: 'radio' });
  expectVisible(/^16:30, Mia, practice/);
  expectAbsent(/Sam, practice/);
});

flow('the week shows the arrival time beside the venue’s own time', async () => {
  const game = createGame({ arrivalMinutes: 30, venueStart: '2027-03-13T09:00', venueZone: 'Central time' });
  await launchApp({ records: [...family, game], path: '/week' });
  expectVisible(/Sam vs Millford, Arrive 09:30, 09:00 at the venue, Central time$/);
});

flow('the week omits the venue’s time in the phone’s own zone', async () => {
  const game = createGame({ venueStart: '2027-03-13T10:00', venueZone: 'Eastern time' });
  await launchApp({ records: [...family, game], path: '/week' });
  expectVisible(/^10:00, Sam vs Millford$/);
});

flow.bothPlatforms('a place opens the phone’s maps app', async () => {
  await launchApp({ records: [...family, createGame({ location: 'Oak & Elm #3' })], path: GAME_PATH });
  await press(/^Oak & Elm #3/, { role: 'link' });
  const prefix = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${prefix}Oak%20%26%20Elm%20%233`);
});

flow('a phone without a maps app says so', async () => {
  await launchApp({ records: [...family, createGame({ location: 'Oak Park' })], path: GAME_PATH });
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found.'));
  await press(/^Oak Park/, { role: 'link' });
  expectVisible('Can’t open a maps app on this phone');
});

flow('a past practice can be logged from the week', async () => {
  await launchApp({ records: family, now: '2027-03-16T08:00', path: '/week' });
  await press('Previous week');
  await press(/^17:00, Sam, practice/);
  await press('Log workout');
  expect(await readStoredRecords('workout')).toMatchObject([{ athleteId: 'sam', date: '2027-03-11' }]);
});

flow('a club’s move stays on Home until it is acknowledged', async () => {
  await launchApp({ records: [...family, movedGame] });
  await relaunchApp();
  await press('Got it Sam: vs Millford');
  await relaunchApp();
  expectAbsent(CHANGE_ROW);
});

flow('opening a moved event counts as seeing the move', async () => {
  await launchApp({ records: [...family, movedGame] });
  await press(CHANGE_ROW);
  expectVisible('Was Sat, Mar 13, 09:00');
  await press('Back');
  expectAbsent(CHANGE_ROW);
});

flow('a cancellation after a move that was seen returns to Home', async () => {
  await launchApp({ records: [...family, movedGame] });
  await press('Got it Sam: vs Millford');
  await writeOnServer([createGame({ updatedAt: at(2), changedAt: at(2), cancelled: true, wasCancelled: false })]);
  expectVisible(CHANGE_ROW);
});
