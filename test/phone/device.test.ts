import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createDevice } from '@cleatbook/mobile/src/services/phone/device';
import { setNetworkType } from './mocks/network';
import { uptime } from './mocks/uptime';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));

const device = createDevice(uptime);

test('a record id comes from expo-crypto', () => {
  expect(device.newId()).toBe('native-uuid');
});

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
] as const)('the app state "%s" gives the foreground calls %j', (appState, expectedCalls) => {
  const listener = jest.fn();
  device.onForeground(listener);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  emitAppState(appState);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('a repeated background state is reported once', () => {
  const listener = jest.fn();
  device.onForeground(listener);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const appState of ['background', 'background', 'active'] as const) emitAppState(appState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  device.onConnection(listener);
  const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  emitNetworkState({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('a repeated network state is reported once', () => {
  const listener = jest.fn();
  device.onConnection(listener);
  for (const type of ['WIFI', 'WIFI', 'CELLULAR', 'NONE', 'NONE'] as const) setNetworkType(type);
  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});
