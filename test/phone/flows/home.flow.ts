import { record } from '../../support/records';
import {
  advanceTime,
  bringToForeground,
  countRenders,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getElement,
  goOffline,
  goOnline,
  launchApp,
  listRequests,
  press,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
  sendToBackground,
  stubRoute,
} from '../harness';

const createPractice = (athleteId: string) =>
  record('event', {
    id: `${athleteId}-practice`,
    athleteId,
    type: 'practice',
    title: 'Practice',
    start: '2027-03-10T17:00',
    end: '2027-03-10T18:15',
  });

const BUSY_DAY = {
  records: [
    record('athlete', { position: 'Midfielder' }),
    record('athlete', { id: 'mia', name: 'Mia', birthYear: 2018 }),
    createPractice('mia'),
    createPractice('sam'),
    record('event', {
      id: 'game',
      opponent: 'Northside',
      homeAway: 'away',
      start: '2027-03-06T10:00',
      end: '2027-03-06T11:30',
    }),
  ],
};

async function leaveReviewDraft() {
  await launchApp(BUSY_DAY);
  await press('Review Sam: at Northside');
  await fill('Strengths', 'Found space');
  await relaunchApp({ now: '2027-04-10T18:00' });
}

flow.main('the large key logs the row that was tapped', async () => {
  await launchApp(BUSY_DAY);
  await press(/^Sam: Practice/);
  expect(getElement(/^Sam: Practice/)).toBeSelected();
  await press('Log Sam: Practice');
  expectVisible(
    /^Sam: Practice.*Logged 75 min$/,
    /^Sam, Age 13 or 14, Midfielder, Workout today/,
    /^Mia, Age 8 or 9, No activity yet/,
  );
});

flow('the most urgent row is selected again on a return to the app', async () => {
  await launchApp(BUSY_DAY);
  await press(/^Sam: at Northside/);
  await sendToBackground();
  await bringToForeground();
  expect(getElement(/^Mia: Practice/)).toBeSelected();
});

flow('a tap on the selected row opens its event', async () => {
  await launchApp(BUSY_DAY);
  await press(/^Mia: Practice/);
  expectVisible('Edit event');
});

flow('a practice logged just before the app is left is pushed', async () => {
  await launchApp(BUSY_DAY);
  await press('Log Mia: Practice');
  await sendToBackground();
  expect(listRequests('POST /sync/push')).toHaveLength(1);
  expectAbsent('Undo');
});

flow('a double tap on Log does not log the next row', async () => {
  await launchApp(BUSY_DAY);
  await press('Log Mia: Practice', { settleMs: 0 });
  await press('Log Sam: Practice');
  expect(await readStoredRecords('workout')).toMatchObject([{ athleteId: 'mia' }]);
});

flow('logging a practice offline keeps what another phone entered for it', async () => {
  await launchApp({ ...BUSY_DAY, isOffline: true });
  const workout = {
    athleteId: 'mia',
    title: 'Practice',
    date: '2027-03-10',
    category: 'cardio',
    durationMin: 60,
    intensity: 9,
  } as const;
  await runOnSecondPhone((phone) => phone.records.save('workout', 'mia-practice', workout));
  await press('Log Mia: Practice', { settleMs: 7000 });
  await goOnline();
  expect(await readStoredRecords('workout')).toMatchObject([workout]);
});

flow('a draft is reachable a month later', async () => {
  await leaveReviewDraft();
  await press('Finish Sam: Draft');
  expect(getElement('Strengths')).toHaveDisplayValue('Found space');
});

flow('a discarded draft stays gone', async () => {
  await leaveReviewDraft();
  await press('Discard Sam: Draft');
  await press('Discard draft');
  await relaunchApp();
  expectAbsent(/Draft/);
});

flow('the Add key asks whose workout it is', async () => {
  await launchApp(BUSY_DAY);
  for (const name of ['Add', 'Workout', 'Mia']) await press(name);
  await fill('Title', 'Sprints');
  await press('Save workout');
  expect(await readStoredRecords('workout')).toMatchObject([{ athleteId: 'mia', title: 'Sprints' }]);
});

flow('Home says when the phone is offline', async () => {
  await launchApp(BUSY_DAY);
  await goOffline();
  expectVisible('Offline – changes will sync', /^Sam, .*Offline$/);
});

flow('a change that a failing server has not taken shows as pending', async () => {
  await launchApp(BUSY_DAY);
  stubRoute('POST /sync/push', () => ({
    status: 500,
    body: { code: 'serverError', message: 'The server had a problem.' },
  }));
  await press('Log Mia: Practice', { settleMs: 10_000 });
  expectVisible(/^Sam, .*Pending$/);
  expectAbsent('Offline – changes will sync');
});

flow('a new minute re-renders no row or card', async () => {
  await launchApp(BUSY_DAY);
  const renderCounts = await countRenders(() => advanceTime(60_000));
  expectVisible(/^(6|18):01/);
  expect([renderCounts.DisplayRow, renderCounts.SyncBadge]).toEqual([undefined, undefined]);
});

flow('a week of unlogged practices waits behind one row', async () => {
  const practices = record('eventSeries', { weekdays: [0, 1, 2, 4, 5, 6], startDate: '2027-03-01' });
  await launchApp({ records: [record('athlete'), practices] });
  expectAbsent(/^Practice, .*Mar 4/);
  await press(/^\d+ more to do$/i);
  expectVisible(/^Practice, .*Mar 4/);
});
