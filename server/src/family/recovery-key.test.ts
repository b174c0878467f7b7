import { addMember, call, type Client, clientFor, createFamily } from '@cleatbook/test/support/client';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, beforeEach, expect, test } from 'vitest';

let now = Date.UTC(2027, 2, 10);
const server = await startServer({ now: () => now });
beforeEach(async () => void (await server.context.pool.query('delete from rate_limits')));
afterAll(() => server.stop());

const post = (path: string, body: object) => call(server.url, undefined, 'POST', path, body);
const listParents = (recoveryKey: string) => post('/families/recover/parents', { recoveryKey });
const checkKeys = (...keys: { recoveryKey: string }[]) =>
  Promise.all(keys.map(async ({ recoveryKey }) => (await listParents(recoveryKey)).status === 200));
const issueKey = async (parent: Client) =>
  (await parent.call('POST', '/families/recovery-key', { needsConfirmation: true })).body;
const confirmKey = (parent: Client, { keyId }: { keyId: string }) =>
  parent.call('POST', '/families/recovery-key/confirm', { keyId });
const getDeviceId = async (client: Client) =>
  (await client.call('PUT', '/devices/current', { kind: 'iphone' })).body.id;

async function recoverOnNewPhone() {
  const lost = await createFamily(server);
  const { body } = await post('/families/recover', { recoveryKey: lost.recoveryKey, memberId: lost.memberId });
  return { lost, replacement: clientFor(server.url, body) };
}

test('every key works until one is confirmed', async () => {
  const family = await createFamily(server);
  expect(await checkKeys(family, await issueKey(family), await issueKey(family))).toEqual([true, true, true]);
});

test('a confirmed key is the only one', async () => {
  const family = await createFamily(server);
  const [lost, saved] = [await issueKey(family), await issueKey(family)];
  await confirmKey(family, saved);
  expect(await checkKeys(family, lost, saved)).toEqual([false, false, true]);
});

test('a repeated confirmation voids no newer key', async () => {
  const family = await createFamily(server);
  const saved = await issueKey(family);
  await confirmKey(family, saved);
  const newer = await issueKey(family);
  expect((await confirmKey(family, saved)).status).toBe(200);
  expect(await checkKeys(saved, newer)).toEqual([true, true]);
});

test('removing a parent voids both keys for good', async () => {
  const family = await createFamily(server);
  const other = await addMember(server, family, 'parent');
  const pending = await issueKey(other);
  await family.call('DELETE', `/members/${other.memberId}`);
  expect((await confirmKey(family, pending)).status).toBe(404);
  expect(await checkKeys(family, pending)).toEqual([false, false]);
});

test('the key lists only the current parents', async () => {
  const family = await createFamily(server);
  await addMember(server, family, 'athlete');
  expect((await listParents(family.recoveryKey)).body).toEqual({
    parents: [{ id: family.memberId, displayName: 'Alex' }],
  });
});

test('a recovery adds a phone to the chosen parent', async () => {
  const { lost, replacement } = await recoverOnNewPhone();
  const members = (await replacement.pullAll()).filter(({ recordType }) => recordType === 'member');
  expect(members).toMatchObject([{ id: lost.memberId, deviceIds: [expect.any(String), expect.any(String)] }]);
});

test.each<[string, (family: Client) => Promise<Client>]>([
  ['an athlete', (family) => addMember(server, family, 'athlete')],
  ['another family’s parent', () => createFamily(server)],
  [
    'a removed parent',
    async (family) => {
      const removed = await addMember(server, family, 'parent');
      await family.call('DELETE', `/members/${removed.memberId}`);
      return removed;
    },
  ],
])('a recovery as %s is refused', async (_name, createMember) => {
  const family = await createFamily(server);
  const { memberId } = await createMember(family);
  const { recoveryKey } = await issueKey(family);
  expect(await post('/families/recover', { recoveryKey, memberId })).toMatchObject({ body: { code: 'notFound' } });
});

test('revoking one phone leaves the member’s other phone signed in', async () => {
  const { lost, replacement } = await recoverOnNewPhone();
  await replacement.call('DELETE', `/devices/${await getDeviceId(lost)}`);
  expect((await lost.call('GET', '/sync/pull')).body.code).toBe('removed');
  expect(await replacement.find('member', lost.memberId)).toMatchObject({ displayName: 'Alex', role: 'parent' });
});

test.each([
  ['parent', 404],
  ['athlete', 200],
] as const)(
  'after the phone of a member with the role %s is revoked, the sign-in secrets get %i',
  async (role, status) => {
    const family = await createFamily(server);
    await family.call('DELETE', `/devices/${await getDeviceId(await addMember(server, family, role))}`);
    expect((await listParents(family.recoveryKey)).status).toBe(status);
    expect((await post('/families/join', { code: family.inviteCode, displayName: 'Kai' })).status).toBe(status);
  },
);

test('of two phones that revoke each other at once, one remains', async () => {
  const { lost, replacement } = await recoverOnNewPhone();
  const ids = [await getDeviceId(lost), await getDeviceId(replacement)];
  const replies = await Promise.all([
    lost.call('DELETE', `/devices/${ids[1]}`),
    replacement.call('DELETE', `/devices/${ids[0]}`),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a phone cannot revoke itself', async () => {
  const family = await createFamily(server);
  expect((await family.call('DELETE', `/devices/${await getDeviceId(family)}`)).status).toBe(409);
});

test('the last parent who has a phone cannot leave', async () => {
  const family = await createFamily(server);
  await family.call('DELETE', `/devices/${await getDeviceId(await addMember(server, family, 'parent'))}`);
  expect((await family.call('DELETE', `/members/${family.memberId}`)).body.code).toBe('lastParent');
});

test('the list of phones has each one’s kind and last pull', async () => {
  const family = await createFamily(server);
  const athlete = await addMember(server, family, 'athlete');
  await athlete.call('PUT', '/devices/current', { kind: 'android' });
  await athlete.pull();
  now += 5 * 60_000;
  await athlete.pull();
  const { devices } = (await family.call('GET', '/devices')).body;
  expect(devices.sort((a: any, b: any) => b.isCurrent - a.isCurrent)).toMatchObject([
    { memberId: family.memberId, kind: null, lastSyncedAt: null, isCurrent: true },
    { memberId: athlete.memberId, kind: 'android', lastSyncedAt: new Date(now).toISOString(), isCurrent: false },
  ]);
});
