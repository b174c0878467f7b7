const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, extname, join, relative, resolve } = require('node:path');
const { transformSync } = require('esbuild');

const ROOT = resolve(module.path, '../..');
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
const FLOW_PACKAGES = /node_modules\/(react-native|@react-native(-community)?)\//;
const TOOLS = ['esbuild', 'babel-preset-expo', 'babel-plugin-react-compiler'];
const TOOL_VERSIONS = TOOLS.map((name) => require(`${name}/package.json`).version).join();
const OWN_SOURCE = readFileSync(module.filename, 'utf8');

// Jest raises the depth to 100, and React Compiler creates an error object in each of its passes.
Error.stackTraceLimit = 10;

/** Babel instantiates a preset's plugins anew for each options object, so a transformer is created once. */
const babelTransformers = {};

function transformWithBabel(source, path, options, supportsReactCompiler) {
  const { platform } = options.transformerConfig;
  const key = `${platform}:${supportsReactCompiler}`;
  babelTransformers[key] ??= require('babel-jest').createTransformer({
    // Worklets are mocked, so their slow Babel plugin is not needed.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform, supportsReactCompiler },
  });
  return babelTransformers[key].process(source, path, options);
}

function transformWithEsbuild(source, path, { transformerConfig }) {
  return transformSync(source, {
    loader: LOADERS[extname(path)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    // For an .mjs file, esbuild would follow Node's rules for default imports instead of the bundler's.
    sourcefile: path.replace(/\.mjs$/, '.js'),
    sourcemap: !path.includes('node_modules'),
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

/**
 * Babel takes most of a cold run, so it transforms only what esbuild cannot: Flow syntax, `jest.mock` calls to hoist,
 * and the app's components and hooks, which React Compiler rewrites as in a release build.
 */
function transformFile(source, path, options) {
  const isReactSource = path.includes('/mobile/src/') && (path.endsWith('.tsx') || /\buse[A-Z]/.test(source));
  const needsBabel = isReactSource || FLOW_PACKAGES.test(path) || /@flow|jest\.mock\(/.test(source);
  const { code, map } = needsBabel
    ? transformWithBabel(source, path, options, isReactSource)
    : transformWithEsbuild(source, path, options);
  return { code, map };
}

function getCacheKey(source, path, { transformerConfig, instrument }) {
  // Outside a production build only `EXPO_OS` is inlined, so both platforms share the output of every other file.
  const platform = source.includes('EXPO_OS') ? transformerConfig.platform : '';
  const inputs = [OWN_SOURCE, TOOL_VERSIONS, platform, instrument, relative(ROOT, path), source];
  return createHash('md5').update(inputs.join('\0')).digest('hex');
}

/** Jest keeps a separate cache for each project, so the second platform would transform every file again. */
function transformWithSharedCache(source, path, options) {
  const cachePath = join(options.config.cacheDirectory, 'cleatbook-transforms', getCacheKey(source, path, options));
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
  const result = transformFile(source, path, options);
  // The rename is atomic, so another worker never reads a partial entry.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(dirname(cachePath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(result));
  renameSync(temporaryPath, cachePath);
  return result;
}

module.exports = { process: transformWithSharedCache, getCacheKey };
