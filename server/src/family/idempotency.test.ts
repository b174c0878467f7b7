import { randomUUID } from 'node:crypto';
import { type Client, clientFor, createFamily, inviteCode } from '@cleatbook/test/support/client';
import { VALID_FIELDS } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, describe, expect, test } from 'vitest';

let now = Date.now();
const server = await startServer({ now: () => now });
afterAll(() => server.stop());

async function post(url: string, body: object, key: string) {
  const reply = await server.http.inject({ method: 'POST', url, body, headers: { 'idempotency-key': key } });
  return { status: reply.statusCode, body: reply.json() };
}

const listMembers = async (client: Client) =>
  (await client.pullAll()).filter(({ recordType, deleted }) => recordType === 'member' && !deleted);

async function joinOnce() {
  const family = await createFamily(server);
  const [request, key] = [{ code: family.inviteCode, displayName: 'Sam' }, randomUUID()];
  const { body: credentials } = await post('/families/join', request, key);
  return { family, request, key, credentials };
}

describe.each<[string, (family: Awaited<ReturnType<typeof createFamily>>) => object]>([
  ['/families', () => ({ ...VALID_FIELDS.family, displayName: 'Alex' })],
  ['/families/join', ({ inviteCode }) => ({ code: inviteCode, displayName: 'Sam' })],
  ['/families/recover', ({ recoveryKey, memberId }) => ({ recoveryKey, memberId })],
])('POST %s', (url, createBody) => {
  test('a repeat gets the same working credentials', async () => {
    const [body, key] = [createBody(await createFamily(server)), randomUUID()];
    const first = await post(url, body, key);
    now += 9 * 60_000;
    expect(await post(url, body, key)).toEqual(first);
    expect(await clientFor(server.url, first.body).find('member', first.body.memberId)).toBeDefined();
  });

  test('concurrent copies get one reply', async () => {
    const [body, key] = [createBody(await createFamily(server)), randomUUID()];
    const replies = await Promise.all([1, 2, 3].map(() => post(url, body, key)));
    expect(replies).toEqual(Array(3).fill({ status: 200, body: replies[0]!.body }));
  });
});

test('a repeated join adds no second member', async () => {
  const { family, request, key } = await joinOnce();
  await post('/families/join', request, key);
  expect(await listMembers(family)).toHaveLength(2);
});

test('a used code is refused with another key', async () => {
  const { request } = await joinOnce();
  expect((await post('/families/join', request, randomUUID())).status).toBe(404);
});

test('a used code is refused with another body', async () => {
  const { request, key } = await joinOnce();
  expect((await post('/families/join', { ...request, displayName: 'Kai' }, key)).status).toBe(404);
});

test('a repeat is refused after ten minutes', async () => {
  const { request, key } = await joinOnce();
  now += 10 * 60_000;
  expect((await post('/families/join', request, key)).status).toBe(404);
});

test('a repeat is refused once the member was removed', async () => {
  const { family, request, key, credentials } = await joinOnce();
  await family.call('DELETE', `/members/${credentials.memberId}`);
  expect(await post('/families/join', request, key)).toMatchObject({ status: 401, body: { code: 'removed' } });
});

test('a creation that is repeated after ten minutes makes a new family', async () => {
  const [body, key] = [{ ...VALID_FIELDS.family, displayName: 'Alex' }, randomUUID()];
  const first = await post('/families', body, key);
  now += 10 * 60_000;
  const second = await post('/families', body, key);
  expect([second.status, second.body.familyId === first.body.familyId]).toEqual([200, false]);
});

test('a key that is short enough to guess is refused', async () => {
  expect(await post('/families', { ...VALID_FIELDS.family, displayName: 'Alex' }, '1')).toMatchObject({ status: 400 });
});

test('the stored reply reveals no secret', async () => {
  const key = randomUUID();
  const { body } = await post('/families', { ...VALID_FIELDS.family, displayName: 'Alex' }, key);
  const { rows } = await server.context.pool.query('select * from idempotent_replies where family_id = $1', [
    body.familyId,
  ]);
  const decodedParts = rows[0].encrypted_reply
    .split('.')
    .map((part: string) => Buffer.from(part, 'base64url').toString());
  for (const secret of [key, body.token, body.inviteCode, body.recoveryKey])
    expect(JSON.stringify([rows, decodedParts])).not.toContain(secret);
});

describe('after a second parent’s join', () => {
  async function joinAsParent() {
    const family = await createFamily(server);
    const request = { code: await inviteCode(server, family, 'parent'), displayName: 'Jo' };
    const { body: credentials } = await post('/families/join', request, randomUUID());
    return { credentials, leaveFamily: () => family.call('DELETE', `/members/${family.memberId}`) };
  }

  test('the first cannot leave while the new token is unused', async () => {
    const { leaveFamily } = await joinAsParent();
    expect(await leaveFamily()).toMatchObject({ status: 409, body: { code: 'lastParent' } });
  });

  test('the first can leave once the new token has been used', async () => {
    const { credentials, leaveFamily } = await joinAsParent();
    await clientFor(server.url, credentials).call('GET', '/devices');
    expect((await leaveFamily()).status).toBe(200);
  });
});
