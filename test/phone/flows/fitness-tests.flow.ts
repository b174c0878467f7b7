import { record } from '../../support/records';
import {
  advanceTime,
  bringToForeground,
  countRenders,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  launchApp,
  navigate,
  pickDateTime,
  press,
  readStoredRecords,
  relaunchApp,
  sendToBackground,
} from '../harness';
import { speaker } from '../mocks/audio';
import { keepAwakeTags } from '../mocks/keep-awake';

const ROUND_PATH = '/test?athleteId=sam';
const createResult = (testId: string, value: number, fields: object = {}) =>
  record('testResult', { testId, value, date: '2027-03-01', ...fields });

function launchAt(path: string, records: ReturnType<typeof record>[] = [], options: object = {}) {
  return launchApp({ records: [record('athlete'), ...records], path, ...options });
}

async function typeResult(text: string, label = 'Result') {
  await press('Type the result');
  await fill(label, text);
  await press('Save result');
}

flow.main('a personal best prints a ticket before the round moves on', async () => {
  const results = [createResult('juggling', 19), createResult('juggling', 14, { date: '2027-03-05' })];
  await launchAt('/athletes/sam/fitness', results);
  await press('Tests');
  await press('Start tests');
  expectVisible('1/10', 'Last 14', 'Best 19');
  await press('+10');
  await press('+10');
  await press('Save');
  expectVisible('Was 19', 'touches in a row');
  await press('Done');
  expectVisible('2/10', 'Toe taps');
});

flow('a first result prints no ticket', async () => {
  await launchAt(ROUND_PATH);
  await typeResult('7');
  expectAbsent('New record');
  expectVisible('2/10');
  expect(await readStoredRecords('testResult')).toMatchObject([{ testId: 'juggling', value: 7, date: '2027-03-10' }]);
});

flow('a double tap on Save does not start the next test', async () => {
  await launchAt(ROUND_PATH);
  await press('+10');
  await press('Save', { settleMs: 0 });
  await press('Start');
  expectVisible('0:20 Ready');
  expect(await readStoredRecords('testResult')).toHaveLength(1);
});

flow('undo puts the last result back on the scoreboard', async () => {
  await launchAt(ROUND_PATH);
  await typeResult('70');
  await press('Undo last result');
  expectVisible('1/10', '70 touches');
  expect(await readStoredRecords('testResult')).toEqual([]);
});

flow('a round ends with the results of the day', async () => {
  await launchAt(`${ROUND_PATH}&startAt=height`, [
    createResult('juggling', 5),
    createResult('juggling', 9, { date: '2027-03-10' }),
  ]);
  await typeResult('142,5', 'Result (cm)');
  expectVisible('1 new record', 'Juggling, 9, new record', 'Height, 142.5 cm', 'Toe taps, Skipped');
});

flow('a countdown beeps at its end', async () => {
  await launchAt(`${ROUND_PATH}&testId=toe-taps`);
  await press('Start');
  await advanceTime(21_500);
  const beepCount = speaker.playedSources.length;
  await advanceTime(1000);
  expect(speaker.playedSources).toHaveLength(beepCount + 1);
  expectVisible('0 How many touches?');
});

flow('a tick renders only the readout', async () => {
  await launchAt(`${ROUND_PATH}&testId=six-minute-run`);
  await press('Start');
  const renderCounts = await countRenders(() => advanceTime(3000));
  expect(renderCounts.CountdownReadout).toBeGreaterThan(0);
  expect(renderCounts.TestScoreboard).toBeUndefined();
});

flow('the screen stays awake only while a test is open', async () => {
  await launchAt(ROUND_PATH);
  expect(keepAwakeTags.size).toBe(1);
  await press('Close');
  expect(keepAwakeTags.size).toBe(0);
});

flow('a countdown keeps time while the phone is locked', async () => {
  await launchAt(`${ROUND_PATH}&testId=six-minute-run`);
  await press('Start');
  await sendToBackground();
  await advanceTime(90_000);
  await bringToForeground();
  expectVisible('4:30 Go');
});

flow('a countdown resumes from Home after a kill', async () => {
  await launchAt(`${ROUND_PATH}&startAt=six-minute-run`);
  await press('Start');
  await relaunchApp({ now: '2027-03-10T18:02:30' });
  await press(/^Resume .*Six-minute run/);
  expectVisible('9/10', /^3:3\d Go$/);
});

flow('a number typed over yesterday’s unsaved one is dated today', async () => {
  await launchAt(ROUND_PATH);
  await press('Add 1');
  await relaunchApp({ now: '2027-03-11T17:00', path: ROUND_PATH });
  expectVisible('1 touch');
  await typeResult('9');
  expect(await readStoredRecords('testResult')).toMatchObject([{ value: 9, date: '2027-03-11' }]);
});

flow('a sibling does not see an unsaved number', async () => {
  await launchAt(ROUND_PATH, [record('athlete', { id: 'mia', name: 'Mia' })]);
  await press('+10');
  await press('Close');
  await navigate('/test?athleteId=mia');
  expectVisible('0 touches');
});

flow('a sprint saves the better of two tries', async () => {
  await launchAt(`${ROUND_PATH}&testId=sprint-20m`);
  await press('Start', { settleMs: 4200 });
  await press('Stop');
  await press('Again', { settleMs: 4500 });
  await press('Stop');
  await press('Save');
  expect(await readStoredRecords('testResult')).toMatchObject([{ value: 4.2 }]);
});

flow('a height is typed in feet and inches', async () => {
  await launchAt(`${ROUND_PATH}&testId=height`, [
    record('family', { id: 'family', unit: 'mi', updatedAt: '2027-03-09T00:00:00.000Z' }),
  ]);
  await press('Enter result');
  await fill('Result (ft)', '4');
  await fill('Result (in)', '7,5');
  await press('Save result');
  expect(await readStoredRecords('testResult')).toMatchObject([{ value: 1.4097 }]);
});

flow('an impossible result is refused with its limit', async () => {
  await launchAt(`${ROUND_PATH}&testId=sprint-20m`);
  await typeResult('42', 'Result (s)');
  expectVisible('Result can be up to 30.0 s.');
  expect(await readStoredRecords('testResult')).toEqual([]);
});

flow('a result is corrected from the history', async () => {
  await launchAt('/test-history?athleteId=sam&testId=juggling', [createResult('juggling', 190)]);
  await press(/^Mon, Mar 1.*190$/);
  await fill('Result', '19');
  await press('Save result');
  expectVisible('Best 19');
});

flow('a result cannot be dated in the future', async () => {
  await launchAt('/test-result?athleteId=sam&testId=juggling');
  await fill('Result', '9');
  await pickDateTime(/^Date/, '2027-03-11');
  await press('Save result');
  expectVisible('Date must be today or earlier.');
});

flow('a backdated result that is still the best prints a ticket', async () => {
  await launchAt('/test-history?athleteId=sam&testId=juggling', [createResult('juggling', 19)]);
  await press('Add result');
  await fill('Result', '30');
  await pickDateTime(/^Date/, '2027-03-09');
  await press('Save result');
  expectVisible('Was 19');
  await press('Done');
  expectVisible('Best 30');
});

flow('fast growth gets one line about rest', async () => {
  await launchAt('/test-history?athleteId=sam&testId=height', [
    createResult('height', 1.4, { date: '2026-12-01' }),
    createResult('height', 1.425),
  ]);
  expectVisible(/^Sam is growing fast\./);
  expectAbsent('Goal', 'Show ticket', /^Best/);
});

flow('a custom test joins the round', async () => {
  await launchAt('/custom-test?athleteId=sam');
  await fill('Name', 'Cone slalom');
  await press('Time');
  await press('Save test');
  expect(await readStoredRecords('fitnessTest')).toMatchObject([{ measure: 'time', better: 'lower' }]);
  await navigate(ROUND_PATH);
  expectVisible('1/11');
});

flow('deleting a custom test names the results that go with it', async () => {
  await launchAt('/test-history?athleteId=sam&testId=own', [
    record('fitnessTest', { id: 'own' }),
    createResult('own', 3),
  ]);
  await press(/^Edit test/);
  await press('Delete test');
  expectVisible('This also takes away 1 result for Sam.');
  await press('Delete');
  expectVisible('Start tests');
  expect(await readStoredRecords('fitnessTest')).toEqual([]);
});

flow('an athlete cannot delete a custom test', async () => {
  await launchAt('/custom-test?id=own', [record('fitnessTest', { id: 'own' })], { role: 'athlete' });
  expectVisible('Save test');
  expectAbsent('Delete test');
});
