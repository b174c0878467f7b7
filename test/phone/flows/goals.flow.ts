import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getElement,
  getInput,
  launchApp,
  navigate,
  pickDateTime,
  press,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
  writeOnServer,
} from '../harness';

const PLAN_PATH = '/athletes/sam/plan';
const stepGoal = record('goal', { id: 'goal' });
const skillGoal = record('goal', { id: 'first', title: 'Keep it close', skillId: 'close-control' });
const baselineRating = record('skillRating', { stars: 2, ratedAt: '2027-03-01' });

const createStep = (text: string, order: number) => record('actionStep', { id: text, text, order });
const openPlan = (...records: SyncRecord[]) => launchApp({ records: [record('athlete'), ...records], path: PLAN_PATH });

async function linkSkill() {
  await press('Add goal');
  await press('Linked skill: None');
  await press(/^Close control/);
}

async function rateSkill(stars: number) {
  await navigate('/rating?athleteId=sam&skillId=close-control');
  await press(`${stars} stars`);
  await press('Save rating');
}

flow.main('the last step prints one ticket', async () => {
  await openPlan(stepGoal, createStep('Shoot', 0), createStep('Film', 1));
  await press('Shoot');
  expectVisible('50%');
  await press('Film');
  expectVisible('Goal achieved', 'Steps done');
  await press('Done');
  await relaunchApp({ path: PLAN_PATH });
  expectAbsent('Goal achieved');
  expectVisible('Archive, 1 goal');
});

flow('a tick stores its day', async () => {
  await openPlan(stepGoal, createStep('Shoot', 0));
  await press('Shoot');
  expect(await readStoredRecords('actionStep')).toMatchObject([{ done: true, doneOn: '2027-03-10' }]);
});

flow('a ticket is shared as a picture', async () => {
  await openPlan(stepGoal, createStep('Shoot', 0));
  const capturedFile = new File(Paths.cache, 'capture.png');
  capturedFile.write('pixels');
  jest.mocked(captureRef).mockResolvedValueOnce(capturedFile.uri);
  await press('Shoot');
  await press('Share');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/ticket\.png$/), expect.anything());
});

flow('two goals that are achieved together print one after the other', async () => {
  await openPlan(baselineRating, skillGoal, { ...skillGoal, id: 'second', title: 'Beat a defender' });
  await rateSkill(4);
  expectVisible('Goal achieved', 'Keep it close');
  await press('Done');
  expectVisible('Goal achieved', 'Beat a defender');
  await press('Done');
  expectVisible('Archive, 2 goals');
});

flow('a mistaken rating does not use up the ticket', async () => {
  await openPlan(baselineRating, skillGoal);
  await rateSkill(5);
  await press('Done');
  await rateSkill(3);
  await relaunchApp({ now: '2027-04-01T18:00' });
  await rateSkill(4);
  expectVisible('Goal achieved');
});

flow('a goal on an unrated skill asks for its current level', async () => {
  await openPlan();
  await linkSkill();
  await press('Save goal');
  expectVisible('Current level is required.');
  await press('Current level 3');
  await press('Target level 4');
  await press('Save goal');
  expectVisible(/^Close control to 4 stars, 0%, Active/);
  expect(await readStoredRecords('skillRating')).toMatchObject([{ stars: 3 }]);
});

flow('a goal that starts last Monday is not achieved by that day’s level', async () => {
  const ratings = [
    record('skillRating', { stars: 4, ratedAt: '2027-03-01' }),
    record('skillRating', { stars: 3, ratedAt: '2027-03-09' }),
  ];
  await openPlan(...ratings);
  await linkSkill();
  await pickDateTime(/^Start date/, '2027-03-08');
  await press('Save goal');
  expectVisible(/^Close control to 4 stars, 0%, Active/);
});

flow('a five-star skill gives a goal that can be saved', async () => {
  await openPlan(record('skillRating', { stars: 5 }));
  await linkSkill();
  expectVisible(/already has 5 stars/);
  await press('Save goal');
  expectVisible(/^Close control: stay at 5 stars, .* Active/);
});

flow('a goal made of steps is not blocked by levels', async () => {
  await openPlan(baselineRating);
  await linkSkill();
  await press('Target level 1');
  await press('Clear linked skill');
  expectAbsent('Target level');
  await fill('Title', 'Sleep more');
  await press('Save goal');
  expectVisible(/^Sleep more, .* Active/);
});

flow('an abandoned goal can be taken up again', async () => {
  await openPlan(stepGoal);
  await press(/^Finish with my left/);
  await press('Abandoned');
  await press('Save goal');
  await press('Archive, 1 goal');
  await press(/^Finish .* Abandoned$/);
  await press('Active');
  await press('Save goal');
  expectVisible(/^Finish .* Active/);
});

flow('a save leaves alone the steps that another phone added or ticked meanwhile', async () => {
  await openPlan(stepGoal, createStep('Shoot', 0), createStep('Film', 1));
  await press(/^Finish with my left/);
  await fill('Step 1', 'Shoot daily');
  await press('Remove step 2');
  await runOnSecondPhone(({ records }) => {
    records.save('actionStep', 'Shoot', { done: true });
    records.save('actionStep', 'Juggle', { goalId: 'goal', text: 'Juggle', order: 2 });
  });
  await press('Save goal');
  expect(getElement('Shoot daily', { role: 'checkbox' })).toBeChecked();
  expectVisible('Juggle');
  expectAbsent('Film');
});

flow('a draft shows the steps that changed after it was written', async () => {
  await openPlan(stepGoal, createStep('Shoot', 0), createStep('Film', 1));
  await press(/^Finish with my left/);
  await fill('Step 1', 'Shoot daily');
  await press('Remove step 2');
  await runOnSecondPhone(({ records }) =>
    records.save('actionStep', 'new', { goalId: 'goal', text: 'Juggle', order: 2 }),
  );
  await relaunchApp({ path: '/goal?id=goal' });
  expect(getInput('Step 1')).toHaveDisplayValue('Shoot daily');
  expect(getInput('Step 2')).toHaveDisplayValue('Juggle');
  await press('Save goal');
  expect((await readStoredRecords('actionStep')).map(({ text }) => text).sort()).toEqual(['Juggle', 'Shoot daily']);
});

const createJump = (value: number, date: string) => record('testResult', { testId: 'standing-jump', value, date });

flow('a goal on a test moves with its results until it prints a ticket', async () => {
  await openPlan(createJump(1.5, '2027-03-01'));
  await press('Add goal');
  await press('Linked test: None');
  await press('Standing jump');
  expect(getInput('Starting result (cm)')).toHaveDisplayValue('150');
  await fill('Target (cm)', '170');
  await press('Save goal');
  await writeOnServer([createJump(1.6, '2027-03-10')]);
  expectVisible(/^Standing jump to 170.cm, Best 160.cm, 50%/);
  await writeOnServer([createJump(1.7, '2027-03-10')]);
  expectVisible('Goal achieved', '170', 'Centimeters');
});

flow('a sprint’s target must be faster than its starting result', async () => {
  await launchApp({ records: [record('athlete')], path: '/goal?athleteId=sam&testId=sprint-20m' });
  await fill('Starting result (s)', '4,2');
  await fill('Target (s)', '4.5');
  await press('Save goal');
  expectVisible('Target must be lower than the starting result.');
});
