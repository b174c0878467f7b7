import { renderAsync } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { record } from '../../support/records';
import {
  advanceTime,
  countRenders,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  goOffline,
  goOnline,
  launchApp,
  perform,
  pickDateTime,
  press,
  pressBack,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
} from '../harness';
import { emitNetworkState, network } from '../mocks/network';

const FITNESS = { records: [record('athlete')], path: '/athletes/sam/fitness' };

async function addWorkout(title: string) {
  await press('Add workout');
  await fill('Title', title);
  await pickDateTime(/^Date/, '2027-03-09');
  await press('Save workout');
}

const renameAthlete = (name: string) => runOnSecondPhone((phone) => phone.records.save('athlete', 'sam', { name }));

flow.bothPlatforms('the production entry renders Welcome', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../mobile/index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  const App = getComponent();
  await renderAsync(<App />);
  await advanceTime(1000);
  expectVisible(/^Create .*family$/i);
});

flow.main('a tab lists what was saved in the form above it', async () => {
  await launchApp(FITNESS);
  await addWorkout('Hill sprints');
  expectVisible('Hill sprints');
  expect(await readStoredRecords('workout')).toMatchObject([{ title: 'Hill sprints', date: '2027-03-09' }]);
});

flow('a record saved offline reaches another phone after a kill', async () => {
  await launchApp(FITNESS);
  await goOffline();
  await addWorkout('Hill sprints');
  await relaunchApp();
  expect(await runOnSecondPhone((phone) => phone.recordSet.list('workout'))).toEqual([]);
  await goOnline();
  expect(await runOnSecondPhone((phone) => phone.recordSet.list('workout'))).toMatchObject([{ title: 'Hill sprints' }]);
});

flow('an edit on another phone re-renders the open screen', async () => {
  await launchApp(FITNESS);
  const renderCounts = await countRenders(() => renameAthlete('Samuel'));
  expectVisible(/Samuel/);
  expect(renderCounts.Text).toBeGreaterThan(0);
});

flow('an empty poll renders nothing', async () => {
  await launchApp(FITNESS);
  expect(await countRenders(() => advanceTime(40_000))).toEqual({});
});

flow.android('Back closes an unchanged form', async () => {
  await launchApp(FITNESS);
  await press('Add workout');
  await pressBack();
  expectAbsent('Save workout');
});

flow.android('a slow sync finishes while network events repeat', async () => {
  await launchApp({ ...FITNESS, isOffline: true });
  await renameAthlete('Samuel');
  network.latencyMs = 8000;
  await goOnline();
  for (let eventCount = 0; eventCount < 4; eventCount++) await perform(emitNetworkState, 3000);
  expectVisible(/Samuel/);
});
