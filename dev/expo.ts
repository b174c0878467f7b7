import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo in the dev app's folder, which selects the dev entry point. It needs no internet. */
export function runExpo(
  args: string[],
  environment: Record<string, string>,
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: fileURLToPath(new URL('app', import.meta.url)),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
    stdio,
  });
}
