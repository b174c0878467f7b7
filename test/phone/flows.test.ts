// Loading the app takes seconds and a flow a fraction of one, so all flow files share this file's module registry.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// React captures the stack traces of up to 10,000 elements per second of this clock, which a flow's fake timers do not
// replace. Stopping it saves that work. A run of chosen `FLOWS` keeps the traces, which name a warning's component.
performance.now = process.env.FLOWS ? Date.now : () => 0;
// Jest raises the depth to 100.
Error.stackTraceLimit = 10;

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
