const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
// Terser's compress pass makes a cold build much slower, and the bundle only slightly smaller.
config.transformer.minifierConfig.compress = false;

module.exports = config;
