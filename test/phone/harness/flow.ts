import { createHash } from 'node:crypto';
import { format } from 'node:util';
import { Platform } from 'react-native';
import { setDisplay } from '../mocks/display';
import { resetPhone } from './app';

/** A Wednesday evening in local time, on the default date of `record`. */
const DEFAULT_TIME = '2027-03-10T18:00';

type FlowBody = () => Promise<unknown>;

async function runFlow(body: FlowBody, fontScale: number) {
  const consoleErrors: string[] = [];
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(DEFAULT_TIME), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const spy = jest.spyOn(console, 'error').mockImplementation((...values) => consoleErrors.push(format(...values)));
  setDisplay({ fontScale, width: 402 });
  try {
    await body();
  } finally {
    await resetPhone();
    spy.mockRestore();
    jest.useRealTimers();
    // A console error usually explains a failed step, so it takes that failure's place.
    expect(consoleErrors).toEqual([]);
  }
}

function defineFlow(platform: string, title: string, body: FlowBody) {
  (platform === Platform.OS ? test : test.skip)(title, () => runFlow(body, 1));
}

/** Defines a test of the whole app, which fails on a console error. It runs on the platform that its title hashes to. */
export function flow(title: string, body: FlowBody) {
  const [hash] = createHash('md5').update(title).digest();
  defineFlow(process.env.FLOWS ? Platform.OS : ['ios', 'android'][hash % 2], title, body);
}

flow.ios = (title: string, body: FlowBody) => defineFlow('ios', title, body);
flow.android = (title: string, body: FlowBody) => defineFlow('android', title, body);
flow.bothPlatforms = (title: string, body: FlowBody) => defineFlow(Platform.OS, title, body);

/** For a subject's main flow: it runs on both platforms, at font scales 1 and 2. */
flow.main = (title: string, body: FlowBody) => {
  for (const fontScale of [1, 2]) test(`${title} (font scale ${fontScale})`, () => runFlow(body, fontScale));
};
