import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppRegistry } from 'react-native';
import type { Screen } from '../support/screens';

/** The first render compiles the whole app with Babel. */
const LAUNCH_TIMEOUT_MS = 150_000;

/** Renders the production entry, and waits for a heading or button named `expectedName`. */
export async function launchApp(expectedName: string) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../mobile/index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  const App = getComponent();
  render(<App />);
  await screen.findAllByRole(/heading|button/, { name: expectedName }, { timeout: LAUNCH_TIMEOUT_MS });
}

/** Opens each screen from the first one. */
export async function expectScreensRender(screens: Screen[]) {
  const consoleError = jest.spyOn(console, 'error');
  const failedPaths = [];
  for (const { path, expectedName } of screens) {
    await act(async () => router.navigate(path));
    if (screen.queryAllByRole(/heading|button/, { name: expectedName }).length === 0) failedPaths.push(path);
    await act(async () => router.dismissTo(screens[0]!.path));
  }
  expect(failedPaths).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
}
