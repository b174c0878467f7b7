const { readdirSync } = require('node:fs');
const { join, resolve } = require('node:path');

const MOCKS_DIRECTORY = join(module.path, 'mocks');

const createProject = (platform) => ({
  id: `cleatbook-${platform}`,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: resolve(module.path, '../..'),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: [
    '<rootDir>/test/phone/harness/render-counts.ts',
    'react-native-gesture-handler/jestSetup',
    ...readdirSync(MOCKS_DIRECTORY).map((name) => join(MOCKS_DIRECTORY, name)),
  ],
  // Reading a global is slow in Jest's sandbox, and React's development build reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Boolean', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
  transform: { '\\.m?[jt]sx?$': [join(module.path, 'transformer.cjs'), { platform }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|jest-expo|lucide-react-native|standard-navigation))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // In a cold run, the first flow to open a screen waits for its transform.
  testTimeout: 300_000,
  maxWorkers: 2,
  // A worker that has run one platform's flows is replaced, since Jest does not release their module registry.
  workerIdleMemoryLimit: '1GB',
};
