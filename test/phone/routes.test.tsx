import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { LocalStore } from '@cleatbook/mobile/src/store/local-store';
import { RecordStore } from '@cleatbook/mobile/src/store/record-store';
import { SYNC_ENABLED } from '@cleatbook/mobile/src/store/sync';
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
  const localStore = await LocalStore.open(AsyncStorage, 'family');
  const family = [record('family', { id: 'family' }), record('member', { id: 'alex', role: 'parent' })];
  new RecordStore(localStore).receive([
    ...family,
    ...CATALOGUE.map((skill) => record('skill', skill)),
    ...LONG_TEXT_RECORDS,
  ]);
  localStore.set(SYNC_ENABLED, false);
  await localStore.close();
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
