import { setAudioModeAsync } from 'expo-audio';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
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
  launchApp,
  navigate,
  press,
  pressBack,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
  sendToBackground,
} from '../harness';
import { speaker } from '../mocks/audio';
import { keepAwakeTags } from '../mocks/keep-awake';

const PLAN_PATH = '/athletes/sam/plan';
const DRILL_PATH = '/drill?athleteId=sam&id=cone-slalom';
const MINUTE_MS = 60_000;
const SETUP_MS = 20_000;
/** With a result this recent, no test is due. */
const recentResult = record('testResult', { date: '2027-03-09' });
const jugglingGoal = record('goal', { testId: 'juggling', baselineValue: 10, targetValue: 50 });

const launchAt = (path: string, ...records: SyncRecord[]) =>
  launchApp({ records: [record('athlete'), ...records], path });

async function startSession(...records: SyncRecord[]) {
  await launchAt(PLAN_PATH, ...(records.length > 0 ? records : [recentResult]));
  await press('Start session');
}

flow.main('a session runs by itself to one workout of ten minutes', async () => {
  await startSession();
  await advanceTime(2 * MINUTE_MS - 1000);
  for (const minutes of [3, 3, 2]) {
    await advanceTime(SETUP_MS);
    await advanceTime(minutes * MINUTE_MS);
  }
  expectVisible('Workout saved');
  await press('Done');
  expectVisible('1 of 3 sessions this week');
  expect(await readStoredRecords('workout')).toMatchObject([{ title: 'Home session', durationMin: 10 }]);
});

flow('the end of a drill beeps over other audio', async () => {
  await startSession();
  speaker.playedSources.length = 0;
  await advanceTime(2 * MINUTE_MS - 1000);
  expect(speaker.playedSources).toHaveLength(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ interruptionMode: 'mixWithOthers' }));
});

flow('the screen stays awake only while a run is in view', async () => {
  await startSession();
  expect(keepAwakeTags.size).toBe(1);
  await press('Stop');
  expect(keepAwakeTags.size).toBe(0);
});

flow('a pause holds the countdown', async () => {
  await startSession();
  await press('Pause');
  await advanceTime(5 * MINUTE_MS);
  expectVisible('1:59 left');
});

flow('a short call leaves the drill running at the right second', async () => {
  await startSession();
  await sendToBackground();
  await advanceTime(27_000);
  await bringToForeground();
  expectVisible('1:30 left');
  expectVisible('Pause');
});

flow.bothPlatforms('a long lock resumes paused at the end of that drill', async () => {
  await startSession();
  await sendToBackground();
  await advanceTime(30 * MINUTE_MS);
  await bringToForeground();
  for (const name of ['1/4', '0:00 left', 'Paused', 'Next']) expectVisible(name);
});

flow('a kill resumes in the running drill', async () => {
  await startSession();
  await relaunchApp({ now: '2027-03-10T18:01' });
  await press(/^Resume/);
  expectVisible('1/4');
  expectVisible(/^(0:5\d|1:0\d) left$/);
});

flow('time after a kill counts only to the end of that drill', async () => {
  await startSession();
  await relaunchApp({ now: '2027-03-10T20:00' });
  await press(/^Resume/);
  await press('Stop');
  await press('Save 2 minutes');
  expect(await readStoredRecords('workout')).toMatchObject([{ durationMin: 2 }]);
});

flow('a session that was left overnight is saved on its own day', async () => {
  await startSession();
  await relaunchApp({ now: '2027-03-11T08:00' });
  expectAbsent(/^Resume/);
  expect(await readStoredRecords('workout')).toMatchObject([{ date: '2027-03-10', durationMin: 2 }]);
});

flow('stopping within a minute saves nothing', async () => {
  await startSession();
  await advanceTime(50_000);
  await press('Stop');
  expectVisible('Start session');
  expect(await readStoredRecords('workout')).toEqual([]);
});

flow.android('the back button keeps a session for later', async () => {
  await startSession();
  await advanceTime(MINUTE_MS);
  await pressBack();
  await advanceTime(5 * MINUTE_MS);
  await press('Resume session');
  expectVisible('0:59 left');
});

flow('a sync does not change a running session', async () => {
  await startSession();
  await runOnSecondPhone((phone) => phone.records.save('homePlan', 'sam', { athleteId: 'sam', durationMin: 20 }));
  expectVisible('1/4');
});

flow('a second of the countdown renders neither the display nor the keys', async () => {
  await startSession();
  const renderedNames = Object.keys(await countRenders(() => advanceTime(1000)));
  expect(renderedNames).toContain('Countdown');
  expect(renderedNames.filter((name) => ['RunBoard', 'RunDisplay', 'LargeKey'].includes(name))).toEqual([]);
});

flow('saving the test finishes the session', async () => {
  await startSession(jugglingGoal);
  await advanceTime(MINUTE_MS);
  for (let step = 0; step < 3; step++) await press('Next drill');
  await press('Start test');
  await press('Add 1');
  await press(/^Save/);
  expectVisible('Workout saved');
});

flow('Harder is remembered for the athlete', async () => {
  await launchAt(DRILL_PATH);
  await press('Start drill');
  await press('Harder');
  expectVisible('One foot only, inside and outside');
  await relaunchApp({ path: DRILL_PATH });
  expect(getElement(/^Level 3/)).toBeChecked();
});

flow('a drill starts from its skill’s page', async () => {
  await launchAt('/skill-history?athleteId=sam&skillId=close-control');
  await press(/^Start Cone slalom/);
  await press('Go');
  await advanceTime(2 * MINUTE_MS - 1000);
  expect(await readStoredRecords('workout')).toMatchObject([{ title: 'Cone slalom', skillIds: ['close-control'] }]);
});

flow('a family’s own drill can be swapped into the session', async () => {
  await launchAt('/own-drill', jugglingGoal);
  await fill('Name', 'Garden slalom');
  await press('Save drill');
  await navigate(PLAN_PATH);
  await press(/^Juggling test/);
  await press('Swap');
  await press(/^Garden slalom/);
  expectVisible('Garden slalom, Your pick, 2:00');
});

flow('deleting an own drill closes its page', async () => {
  await launchAt('/drills?athleteId=sam', record('drill'));
  await press(/^Garden slalom/);
  await press('Edit');
  await press('Delete drill');
  expectVisible('Add drill');
});

flow('a pinned video appears on its drill', async () => {
  await launchAt(DRILL_PATH, record('video', { title: 'Slalom demo' }));
  await press('Pin a video');
  await press(/^Slalom demo/);
  expectVisible('Watch Slalom demo');
});

flow('the home setup sets the week’s lights', async () => {
  await launchAt(PLAN_PATH);
  await press('Have a wall, goal or helper?');
  await press('2');
  await press('Wall');
  await press('Done');
  expectVisible('0 of 2 sessions this week');
  expectVisible('Home setup, 2 a week, with a wall');
});

flow('a session can be started by hand on a game day', async () => {
  await launchAt(PLAN_PATH, record('event'));
  expectAbsent('Start session');
  await press('Start one anyway');
  await press('5 minutes more');
  await press('Start');
  expectVisible('1/6');
});

flow('Home offers to rate a skill after four sessions on it', async () => {
  const workouts = ['02', '03', '04', '05'].map((day) =>
    record('workout', { date: `2027-03-${day}`, drillIds: ['cone-slalom'], skillIds: ['close-control'] }),
  );
  await launchApp({ records: [record('athlete'), record('skillRating', { ratedAt: '2027-03-01' }), ...workouts] });
  await press(/Rate again$/, { role: 'button' });
  await press(/^Rate Close control/);
  await press('4 stars');
  await press('Save rating');
  expectAbsent(/Rate again$/);
});
