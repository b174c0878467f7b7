import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { LONG_TEXT_RECORDS, type Screen, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from '../../support/screens';
import { flow, isVisible, launchApp, navigate, perform } from '../harness';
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

flow.main('every signed-in route renders without a connection', async () => {
  await launchApp({ records: LONG_TEXT_RECORDS, isOffline: true });
  expect(await listFailingPaths(SIGNED_IN_SCREENS)).toEqual([]);
});

flow.main('every signed-out route renders', async () => {
  await launchApp({ isSignedIn: false });
  expect(await listFailingPaths(SIGNED_OUT_SCREENS)).toEqual([]);
});

flow.bothPlatforms('an invite link opens Join with its code', async () => {
  linking.initialUrl = 'cleatbook://join?code=abc234';
  await launchApp({ isSignedIn: false });
  const cells = screen.getAllByDisplayValue(/./);
  expect(cells.map(({ props }) => props.value).join('')).toBe('ABC234');
});
