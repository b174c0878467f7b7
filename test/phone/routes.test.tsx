import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { Archive } from '@cleatbook/mobile/src/state/archive';
import { Replica } from '@cleatbook/mobile/src/state/replica';
import { SYNC_ENABLED } from '@cleatbook/mobile/src/state/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, screen, userEvent } from '@testing-library/react-native';
import { record } from '../support/records';
import { LONG_TEXT_RECORDS, SIGNED_IN_SCREENS } from '../support/screens';
import { expectScreensRender, launchApp } from './launch';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => JSON.stringify({ familyId: 'family', memberId: 'alex', token: 'token' }),
}));

configure({ asyncUtilTimeout: 30_000 });

beforeAll(async () => {
  const archive = await Archive.open(AsyncStorage, 'family');
  const family = [record('family', { id: 'family' }), record('member', { id: 'alex', role: 'parent' })];
  new Replica(archive).receive([...family, ...CATALOGUE.map((skill) => record('skill', skill)), ...LONG_TEXT_RECORDS]);
  archive.set(SYNC_ENABLED, false);
  await archive.close();
});

test('every signed-in route renders from the phone’s store', async () => {
  await launchApp('Add Athlete');
  await expectScreensRender(SIGNED_IN_SCREENS);
});

test('a tab lists a workout that was saved in the sheet above it', async () => {
  await launchApp('Add Athlete');
  await userEvent.press(await screen.findByText('Mia'));
  await userEvent.press(await screen.findByRole('tab', { name: 'Fitness' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Add Workout' }));
  await userEvent.paste(await screen.findByLabelText('Title'), 'Hill Sprints');
  await userEvent.press(screen.getByRole('button', { name: 'Save Workout' }));

  expect(await screen.findByText('Hill Sprints')).toBeOnTheScreen();
});
