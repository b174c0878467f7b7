// Libraries that reach for native code as they load, each replaced by the mock that it ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-video', () => {
  const player = { status: 'idle', playbackRate: 1, pause: jest.fn(), addListener: () => ({ remove() {} }) };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player), createVideoPlayer: jest.fn() };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, status: 'undetermined', canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

// A build writes the app's configuration into the binary.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = { ...require('../../mobile/app.json').expo, extra: { serverUrl: 'https://cleatbook.test' } };
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig, executionEnvironment: 'bare' },
  };
});

// `require.context` is the bundler's. This reads the same folder from disk.
jest.mock('@cleatbook/mobile/src/features/app/routes', () => ({
  routes: require('expo-router/internal/testing').requireContext(
    require('node:path').resolve(__dirname, '../../mobile/src/app'),
  ),
}));
