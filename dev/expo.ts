import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const PROBE_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 250;
/** Babel's syntax trees outgrow the default young generation, and collecting them then takes much of a cold build. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

/** Runs Expo in the dev app's directory, which selects the dev entry point. It is offline by default. */
export function runExpo(
  args: string[],
  environment: Record<string, string>,
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: fileURLToPath(new URL('app', import.meta.url)),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, NODE_OPTIONS, ...environment },
    stdio,
  });
}

export function isReachable(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitForPage(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Metro bundles on the first request. This makes that request as soon as `metroUrl` answers. */
export async function bundlePreview(metroUrl: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(metroUrl))?.[1];
  if (!bundlePath) throw new Error(`The page at ${metroUrl} has no script.`);
  const response = await fetch(new URL(bundlePath, metroUrl));
  await response.arrayBuffer();
  if (!response.ok) throw new Error(`Metro answered with status ${response.status}.`);
}
