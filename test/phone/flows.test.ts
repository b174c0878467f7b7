// Loading the app takes seconds and a flow a fraction of one, so all flow files share this file's module registry.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// React captures a stack trace for every element, and Jest raises their depth to 100.
Error.stackTraceLimit = 10;
// The preset wraps `Date.now` in a mock, which would record each of the scheduler's calls.
performance.now = Date.now;

// Each export of React Native is a getter that calls `require`, which Jest would resolve on every read.
const reactNative = require('react-native');
for (const [name, { get, configurable }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value: unknown;
  if (get && configurable) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

const FLOWS_DIRECTORY = join(__dirname, 'flows');
const allSubjects = readdirSync(FLOWS_DIRECTORY).map((name) => name.replace(/\.flow\.tsx?$/, ''));

describe.each(process.env.FLOWS?.split(',') ?? allSubjects)('%s', (subject) => {
  require(join(FLOWS_DIRECTORY, `${subject}.flow`));
});
