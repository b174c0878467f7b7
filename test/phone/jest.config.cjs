const { resolve } = require('node:path');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: resolve(module.path, '../..'),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/native-modules.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      // Worklets are mocked, so their slow Babel plugin is not needed.
      {
        presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|jest-expo|lucide-react-native|@shopify/flash-list|standard-navigation))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
