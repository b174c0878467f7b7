import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  LONG_TEXT_RECORDS,
  RECORD_SCREENS,
  type Screen,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from '../../support/screens';
import { flow, isVisible, launchApp, navigate, perform, press, relaunchApp, runOnSecondPhone } from '../harness';
import { linking } from '../mocks/links';

/** Opens each screen from the first one. */
async function listFailingPaths(screens: Screen[]) {
  const failingPaths = [];
  for (const { path, expectedName } of screens) {
    await navigate(path);
    if (!isVisible(expectedName)) failingPaths.push(path);
    await perform(() => router.dismissTo(screens[0]!.path));
  }
  return failingPaths;
}

/** Launches the app by a link to each screen, whose Back or Close must lead to `home`. */
async function listDeadEndPaths([home, ...screens]: Screen[]) {
  const deadEndPaths = [];
  for (const { path, expectedName } of screens) {
    linking.initialUrl = `cleatbook:/${path}`;
    await relaunchApp();
    const hasOpened = isVisible(expectedName);
    await press(/^(Back|Close)$/, { index: 0 });
    if (!hasOpened || !isVisible(home!.expectedName)) deadEndPaths.push(path);
  }
  return deadEndPaths;
}

flow.main('every signed-in route renders without a connection', async () => {
  await launchApp({ records: LONG_TEXT_RECORDS, isOffline: true });
  expect(await listFailingPaths(SIGNED_IN_SCREENS)).toEqual([]);
});

flow.main('every signed-out route renders', async () => {
  await launchApp({ isSignedIn: false });
  expect(await listFailingPaths(SIGNED_OUT_SCREENS)).toEqual([]);
});

flow.ios('Back leads to Home from every signed-in screen that was opened by a link', async () => {
  await launchApp({ records: LONG_TEXT_RECORDS, isOffline: true });
  expect(await listDeadEndPaths(SIGNED_IN_SCREENS)).toEqual([]);
});

flow('Back leads to Welcome from every signed-out screen that was opened by a link', async () => {
  await launchApp({ isSignedIn: false });
  expect(await listDeadEndPaths(SIGNED_OUT_SCREENS)).toEqual([]);
});

flow.android('a link to a deleted record says so on every screen', async () => {
  await launchApp({ records: LONG_TEXT_RECORDS });
  await runOnSecondPhone(({ records }) => {
    records.remove('athlete', 'sam');
    records.remove('skill', 'custom');
  });
  const deletedScreens = RECORD_SCREENS.map(({ path }) => ({ path, expectedName: 'Nothing to show' }));
  expect(await listFailingPaths([SIGNED_IN_SCREENS[0]!, ...deletedScreens])).toEqual([]);
});

flow.bothPlatforms('an invite link opens Join with its code', async () => {
  linking.initialUrl = 'cleatbook://join?code=abc234';
  await launchApp({ isSignedIn: false });
  const cells = screen.getAllByDisplayValue(/./);
  expect(cells.map(({ props }) => props.value).join('')).toBe('ABC234');
});
