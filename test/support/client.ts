import type { CreatedFamily, Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { PullReply, PushReply } from '@cleatbook/domain/sync/protocol';
import { issueInvite } from '@cleatbook/server/family/invites';
import type { TestServer } from './server';

export interface Reply {
  status: number;
  headers: Headers;
  body: any;
}

/** One call to the API, as any program would make it. */
export async function call(
  url: string,
  token: string | undefined,
  method: string,
  path: string,
  body?: unknown,
): Promise<Reply> {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

async function bodyOf(reply: Promise<Reply>): Promise<any> {
  const { status, body } = await reply;
  if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export interface Client extends Credentials {
  call(method: string, path: string, body?: unknown): Promise<Reply>;
  push(...records: unknown[]): Promise<PushReply>;
  pull(since?: number, wait?: number): Promise<PullReply>;
  /** Every page from the start. */
  pullAll(): Promise<SyncRecord[]>;
  find(recordType: string, id: string): Promise<SyncRecord | undefined>;
}

export function clientFor(url: string, credentials: Credentials): Client {
  const client: Client = {
    ...credentials,
    call: (method, path, body) => call(url, credentials.token, method, path, body),
    push: (...records) => bodyOf(client.call('POST', '/sync/push', records)),
    pull: (since = 0, wait = 0) => bodyOf(client.call('GET', `/sync/pull?since=${since}&wait=${wait}`)),
    async pullAll() {
      const pages = [await client.pull()];
      while (pages.at(-1)?.more) pages.push(await client.pull(pages.at(-1)?.cursor));
      return pages.flatMap(({ records }) => records);
    },
    find: async (recordType, id) =>
      (await client.pullAll()).find((record) => record.recordType === recordType && record.id === id),
  };
  return client;
}

/** A new family, as its first parent. */
export async function createFamily({ url }: { url: string }, fields: object = {}): Promise<Client & CreatedFamily> {
  const family = { name: 'Okafor', displayName: 'Alex', unit: 'km', timeZone: 'America/New_York', ...fields };
  const created = await bodyOf(call(url, undefined, 'POST', '/families', family));
  return { ...created, ...clientFor(url, created) };
}

export async function inviteCode(
  { context }: TestServer,
  { familyId }: { familyId: string },
  role: Role,
): Promise<string> {
  return (await context.write(familyId, (write) => issueInvite(write, role, context.now()))).inviteCode;
}

export async function addMember(
  server: TestServer,
  family: { familyId: string },
  role: Role,
  displayName = 'Sam',
): Promise<Client> {
  const code = await inviteCode(server, family, role);
  return clientFor(
    server.url,
    await bodyOf(call(server.url, undefined, 'POST', '/families/join', { code, displayName })),
  );
}
