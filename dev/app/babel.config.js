const { join } = require('node:path');
const { constantFoldingPlugin } = require('metro-transform-plugins');

const ENTRY_PATH = join(module.path, 'index.ts');
/** A browser runs no worklet, but these libraries' hooks rely on the plugin to list their dependencies. */
const WORKLET_LIBRARIES = /node_modules[\\/]react-native-(gesture-handler|keyboard-controller)[\\/]/;

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  const isPlainLibrary = (path = '') => isWeb && path.includes('node_modules') && !WORKLET_LIBRARIES.test(path);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      { test: isPlainLibrary, presets: [['babel-preset-expo', { worklets: false, reanimated: false }]] },
      // Metro removes the other platform's branch only in production, and would otherwise bundle both.
      { test: (path) => path === ENTRY_PATH, plugins: [constantFoldingPlugin] },
    ],
  };
};
