import { record } from '../../support/records';
import {
  advanceTime,
  countRenders,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  launchApp,
  press,
  readStoredRecords,
  relaunchApp,
} from '../harness';

const SAM = record('athlete', { club: 'Lakeside' });
const GAME = record('event', { id: 'game', opponent: 'Millford' });
const SIDELINE = { now: '2027-03-10T10:00', path: '/sideline?athleteId=sam&gameId=game' };

function createOtherPhoneLog(id: string, ...kinds: string[]) {
  const entries = ['periodStart', ...kinds].map((kind, index) =>
    record('gameLogEntry', { logId: id, kind, occurredAt: new Date(2027, 2, 10, 9, 50 + index).toISOString() }),
  );
  return [record('gameLog', { id, scorerId: id, opponent: 'Millford' }), ...entries];
}

async function kickOff(athlete = SAM) {
  await launchApp({ records: [athlete, GAME], ...SIDELINE });
  await press('Kick off');
}

flow.main('full time opens the review with the score of the sideline', async () => {
  await kickOff();
  for (const name of ['Sam goal', 'Half time', '2nd half', '+1 Them', '+1 Us', 'Full time']) await press(name);
  expect(getInput('Team score')).toHaveDisplayValue('2');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ id: 'game', teamScore: 2, oppScore: 1, goals: 1 }]);
});

flow('a new game can be played in quarters from the bench', async () => {
  await launchApp({ records: [SAM], path: '/athletes/sam/games' });
  for (const name of ['Kick off a game', 'Quarters', 'Bench', 'Kick off', 'Break', '2nd quarter']) await press(name);
  expectVisible('Sam, Bench, 0 min');
});

flow('a second team can be added at kick-off', async () => {
  await launchApp({ records: [SAM], path: '/athletes/sam/games' });
  for (const name of ['Kick off a game', 'Teams', 'For another team']) await press(name);
  await fill('Team name', 'School');
  for (const name of ['Save team', 'Save details', 'Kick off']) await press(name);
  expectVisible('School 0');
});

flow('a keeper’s save is one press', async () => {
  await kickOff(record('athlete', { position: 'Goalkeeper' }));
  await press('Save');
  expectVisible('Sam, Playing, 0 min, 1 save');
});

flow('Undo takes back the last press', async () => {
  await kickOff();
  for (const name of ['+1 Us', 'Assist', 'Undo Sam assist']) await press(name);
  expectVisible('Lakeside 1');
});

flow('a line of the log can be corrected', async () => {
  await kickOff();
  for (const name of ['+1 Us', /^Minute 1, Lakeside goal/, 'Millford goal', 'Save line']) await press(name);
  expectVisible('Minute 1, Millford goal, 0–1');
});

flow('a clock left running asks when the game ended', async () => {
  await kickOff();
  await relaunchApp({ now: '2027-03-11T08:00', path: '/' });
  for (const name of ['Finish vs Millford', 'Minute 60', 'Save full time']) await press(name);
  expect(getInput('Minutes played')).toHaveDisplayValue('60');
});

flow('Home offers no kick-off during time off', async () => {
  await launchApp({ records: [SAM, GAME, record('timeOff')], now: SIDELINE.now });
  expectVisible(/^vs Millford/);
  expectAbsent('Kick off vs Millford');
});

flow('a following phone can take over', async () => {
  await launchApp({ records: [SAM, GAME, ...createOtherPhoneLog('log', 'goal')], now: SIDELINE.now });
  for (const name of ['Follow vs Millford', 'Take over', '+1 Us']) await press(name);
  expectVisible('Lakeside 2');
});

flow('a parent chooses between two logs', async () => {
  const logs = [
    ...createOtherPhoneLog('a', 'goal', 'fullTime'),
    ...createOtherPhoneLog('b', 'goal', 'goal', 'fullTime'),
  ];
  await launchApp({ records: [SAM, GAME, ...logs], ...SIDELINE });
  await press('Choose');
  await press(/^Another phone, 2–0/);
  expect(await readStoredRecords('gameReview')).toMatchObject([{ teamScore: 2 }]);
});

flow('a tick of the game clock renders only the clock', async () => {
  await kickOff();
  const renderCounts = await countRenders(() => advanceTime(3000));
  expect(renderCounts.GameClock).toBeGreaterThan(0);
  expect(Object.keys(renderCounts).filter((name) => /GameBoard|GameDisplay|AthleteRow|LogLines/.test(name))).toEqual(
    [],
  );
});
