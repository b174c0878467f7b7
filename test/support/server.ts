import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { allowPreview } from '@cleatbook/dev/preview-access';
import type { Mail, Text } from '@cleatbook/server/messages/channels';
import { buildServer, type Server, type ServerOptions } from '@cleatbook/server/server';
import { readSettings } from '@cleatbook/server/settings';
import { createDatabase, type TestDatabase } from './database';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  environment?: Record<string, string>;
  /** Shared with another server, or kept across a restart. Without it the server gets, and drops, its own. */
  database?: TestDatabase;
}

export interface TestServer extends Server {
  url: string;
  database: TestDatabase;
  /** What the default channels were asked to send. */
  mails: Mail[];
  texts: Text[];
  logs: string[];
  stop(): Promise<void>;
}

/** The real server on a free loopback port. Its job queue runs only when a test asks. */
export async function startServer({
  environment,
  database: given,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const database = given ?? (await createDatabase());
  const clips = await mkdtemp(join(tmpdir(), 'cleatbook-clips-'));
  const [mails, texts, logs]: [Mail[], Text[], string[]] = [[], [], []];
  const server = await buildServer({
    settings: readSettings({
      DATABASE_URL: database.url,
      CLIP_DIR: clips,
      PORT: '0',
      PUBLIC_URL: 'https://cleatbook.test',
      ...environment,
    }),
    channels: {
      mail: { send: async (mail) => void mails.push(mail) },
      sms: { send: async (text) => void texts.push(text) },
    },
    now: Date.now,
    logTo: { write: (line) => void logs.push(line) },
    extend: allowPreview,
    ...options,
  });
  const url = await server.http.listen({ host: '127.0.0.1', port: server.context.settings.PORT });
  async function stop(): Promise<void> {
    const closing = server.http.close();
    server.http.server.closeAllConnections();
    await closing;
    await rm(clips, { recursive: true, force: true });
    if (!given) await database.drop();
  }
  return { ...server, url, database, mails, texts, logs, stop };
}

/** Queues a job by its stored name, as a schedule would, and runs it with every job that it queues. */
export async function runJob({ context, jobs }: Server, name: string, payload: object = {}): Promise<void> {
  await context.pool.query('select graphile_worker.add_job($1, $2)', [name, payload]);
  await jobs.runDue();
}
