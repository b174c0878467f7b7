import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

// A source map lists every file that went into its bundle.
for (const platform of ['ios', 'android']) {
  const folder = `mobile/dist/_expo/static/js/${platform}`;
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')) as { sources: string[] }).sources);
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
}
