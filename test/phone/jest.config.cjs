const { resolve } = require('node:path');

const createTransformer = (callerOptions) => [
  'babel-jest',
  {
    // Worklets are mocked, so their slow Babel plugin is not needed.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    caller: { name: 'metro', bundler: 'metro', ...callerOptions },
  },
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: resolve(module.path, '../..'),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/native-modules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
  transform: {
    // As in a release build, React Compiler runs on the app's source and not on libraries.
    '/mobile/src/.+\\.tsx?$': createTransformer({ platform, supportsReactCompiler: true }),
    '\\.m?[jt]sx?$': createTransformer({ platform }),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|jest-expo|lucide-react-native|@shopify/flash-list|standard-navigation))',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
