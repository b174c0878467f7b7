import { resolve } from 'node:path';

// A build writes the app's configuration into the binary.
jest.doMock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const extra = { serverUrl: 'https://cleatbook.test', privacyUrl: 'https://cleatbook.test/privacy' };
  const expoConfig = { ...require('../../../mobile/app.json').expo, extra };
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig, executionEnvironment: 'bare' },
  };
});

// `require.context` is the bundler's. This reads the same directory from disk.
jest.doMock('@cleatbook/mobile/src/features/app/routes', () => ({
  routes: require('expo-router/internal/testing').requireContext(resolve(__dirname, '../../../mobile/src/app')),
}));
