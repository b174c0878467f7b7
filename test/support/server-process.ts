import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `file` in a child process, and resolves once it has printed its loopback URL. */
export async function spawnListener(file: string, environment: Record<string, string> = {}): Promise<ServerProcess> {
  const loaderArguments = file.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, file], {
    cwd: ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    void exit.then(() => reject(new Error(`${file} ended before it listened.`)));
  });
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return (await exit)[0];
  }
  return { url, pid: child.pid!, stop };
}

/** The production entry point. It has no mail or texts unless `environment` names them. */
export async function spawnServer({
  entryPoint = 'server/src/main.ts',
  database,
  environment,
}: {
  entryPoint?: string;
  database: { url: string };
  environment?: Record<string, string>;
}): Promise<ServerProcess> {
  const clips = await mkdtemp(join(tmpdir(), 'cleatbook-clips-'));
  const settings = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    CLIP_DIR: clips,
    SMTP_URL: '',
    SMS_GATEWAY_URL: '',
  };
  const server = await spawnListener(entryPoint, { ...settings, ...environment });
  return {
    ...server,
    stop: (signal) => server.stop(signal).finally(() => rm(clips, { recursive: true, force: true })),
  };
}
