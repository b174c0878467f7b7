import { randomUUID } from 'node:crypto';
import type { Credentials } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { getRecordKey, type SyncRecord } from '@cleatbook/domain/records/registry';
import { applyChanges, type RecordRepository } from '@cleatbook/domain/sync/apply';
import { validatePush } from '@cleatbook/domain/sync/validate-push';
import type { Author } from '@cleatbook/domain/sync/permission';
import { nextCursor, PUSH_BYTE_LIMIT, PUSH_RECORD_LIMIT } from '@cleatbook/domain/sync/protocol';
import Fastify from 'fastify';

interface Space {
  rows: Map<string, { record: SyncRecord; cursor: number }>;
  cursors: number[];
}

export interface MemoryServer {
  url: string;
  /** `failing` answers 500, and `offline` drops the connection. */
  mode: 'working' | 'failing' | 'offline';
  /** When each call came, answered or not. */
  calls: number[];
  admit(role: Role, familyId?: string): Credentials;
  /** Stores `records` unvalidated, as the server stores those that it owns. */
  seed(familyId: string, records: SyncRecord[]): void;
  stop(): Promise<void>;
}

/** Push and pull over memory, through the same domain code as the real server. It holds no pull. */
export async function startMemoryServer(): Promise<MemoryServer> {
  const spaces = new Map<string, Space>();
  const members = new Map<string | undefined, Author & { space: Space }>();
  const http = Fastify({ bodyLimit: PUSH_BYTE_LIMIT, forceCloseConnections: true });

  http.addHook('onRequest', async (request, reply) => {
    server.calls.push(Date.now());
    if (server.mode === 'offline') return void reply.hijack().raw.destroy();
    if (server.mode === 'failing')
      return reply.status(500).send({ code: 'serverError', message: 'The server had a problem.' });
    if (!members.has(request.headers.authorization))
      return reply.status(401).send({ code: 'unauthorized', message: 'Not signed in.' });
  });

  http.post('/sync/push', async ({ body, headers }, reply) => {
    if (!Array.isArray(body) || body.length > PUSH_RECORD_LIMIT)
      return reply.status(400).send({ code: 'invalid', message: 'Not a batch.' });
    const { space, ...author } = members.get(headers.authorization)!;
    const cursor = nextCursor(Date.now(), space.cursors.at(-1)!);
    const repository: RecordRepository = {
      read: async (recordType, ids) =>
        ids.flatMap((id) => space.rows.get(getRecordKey({ recordType, id }))?.record ?? []),
      readOwnedBy: async (type, ids, parentField) =>
        [...space.rows.values()]
          .map(({ record }) => record)
          .filter((record) => record.recordType === type && ids.includes(record[parentField] as string)),
      async put(records) {
        for (const record of records) space.rows.set(getRecordKey(record), { record, cursor });
        if (records.length > 0 && space.cursors.at(-1) !== cursor) space.cursors.push(cursor);
      },
    };
    const { accepted, rejected } = validatePush(body, author, Date.now());
    await applyChanges(repository, accepted, author.memberId, Date.now());
    return { rejected, cursor: space.cursors.at(-1) };
  });

  http.get<{ Querystring: { since?: string; seen?: string } }>('/sync/pull', async ({ query, headers }) => {
    const { space } = members.get(headers.authorization)!;
    const [since, seen] = [Number(query.since ?? 0), Number(query.seen ?? 0)];
    if (!space.cursors.includes(since) || !space.cursors.includes(seen))
      return { records: [], cursor: 0, more: false, resync: true };
    const records = [...space.rows.values()].filter(({ cursor }) => cursor > since).map(({ record }) => record);
    return { records, cursor: space.cursors.at(-1), more: false };
  });

  // It never loses a removal, so there is none to reapply.
  http.post('/families/reapply-removals', async () => ({ records: [] }));

  const server: MemoryServer = {
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
    mode: 'working',
    calls: [],
    admit(role, familyId = randomUUID()) {
      const [memberId, token] = [randomUUID(), randomUUID()];
      const space = spaces.get(familyId) ?? { rows: new Map(), cursors: [0] };
      spaces.set(familyId, space);
      members.set(`Bearer ${token}`, { familyId, memberId, role, space });
      return { familyId, memberId, token };
    },
    seed(familyId, records) {
      const space = spaces.get(familyId)!;
      const cursor = nextCursor(Date.now(), space.cursors.at(-1)!);
      for (const record of records) space.rows.set(getRecordKey(record), { record, cursor });
      space.cursors.push(cursor);
    },
    stop: () => http.close(),
  };
  return server;
}
