import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** Returns the compiler that React Native's own build runs. It ships none for Linux on Arm. */
function findHermesCompiler(): string | undefined {
  if (process.platform === 'linux' && process.arch !== 'x64') return undefined;
  const reactNativePath = createRequire(import.meta.url).resolve('react-native/package.json');
  const directory = dirname(createRequire(reactNativePath).resolve('hermes-compiler/package.json'));
  return join(directory, 'hermesc', process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin', 'hermesc');
}

function compileBundle(directory: string): void {
  const compiler = findHermesCompiler();
  if (!compiler) return console.warn(`${directory} was not compiled: there is no hermesc for ${process.arch} Linux.`);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.js'));
  assert.ok(bundleName, `${directory} has no bundle.`);
  const args = ['-emit-binary', '-O', '-w', '-out', 'index.hbc', bundleName];
  execFileSync(compiler, args, { cwd: directory, stdio: 'inherit' });
  console.log(`${directory} compiles to Hermes bytecode.`);
}

// A source map lists every file that went into its bundle.
for (const platform of ['ios', 'android']) {
  const directory = `mobile/dist/_expo/static/js/${platform}`;
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')) as { sources: string[] }).sources);
  const ours = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    ours.some((source) => source.endsWith('mobile/index.ts')),
    `The ${platform} bundle lacks the production entry.`,
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source)),
    [],
    `The ${platform} bundle holds code that must not ship.`,
  );
  console.log(`The ${platform} bundle has ${ours.length} of our files, none from dev/, test/ or bench/.`);
  compileBundle(directory);
}
