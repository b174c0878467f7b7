import { extractCode } from '@cleatbook/domain/family/entry';
import { formatInviteMessage, formatRecoveryNote } from '@cleatbook/domain/family/wording';
import { addMember, call, type Client, clientFor, createFamily } from '@cleatbook/test/support/client';
import { record } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startServer({ environment: { SMS_COUNTRIES: 'US' } });
const { pool } = server.context;
beforeEach(async () => void (await pool.query('delete from rate_limits')));
afterAll(() => server.stop());

const enter = (way: string, secret: object, url = server.url) =>
  call(url, undefined, 'POST', `/families/${way}`, { ...secret, displayName: 'Jo' });
const roleOf = async ({ body }: { body: any }) =>
  (await clientFor(server.url, body).find('member', body.memberId))?.role;
const remove = (by: Client, whom: { memberId: string }) => by.call('DELETE', `/members/${whom.memberId}`);
const demote = (by: Client, whom: Client) => by.call('PUT', `/members/${whom.memberId}/role`, { role: 'athlete' });
const invite = (by: Client, request: object) => by.call('POST', '/families/invites', { role: 'parent', ...request });
const heldPull = async (client: Client) => {
  const { cursor } = await client.pull();
  return { reply: client.call('GET', `/sync/pull?since=${cursor}&wait=25`) };
};

test('a code sent by mail or text carries its role', async () => {
  const family = await createFamily(server);
  await invite(family, { email: ' Jo@Example.com ' });
  await invite(family, { role: 'athlete', phone: '+1 (201) 555-0123' });
  const sent = [server.mails.at(-1)!, server.texts.at(-1)!];
  expect(sent.map(({ to }) => to)).toEqual(['jo@example.com', '+12015550123']);
  const roles = sent.map(({ text }) => enter('join', { code: extractCode(text) }).then(roleOf));
  expect(await Promise.all(roles)).toEqual(['parent', 'athlete']);
});

test('an invite that cannot be sent says so, and cancelling leaves no open code', async () => {
  const family = await createFamily(server);
  await family.call('DELETE', '/families/invites');
  expect(await invite(family, { phone: '+4520123456' })).toMatchObject({
    status: 422,
    body: { message: 'This server does not send texts to that country. Share a code yourself instead.' },
  });
  expect((await pool.query('select from invites where family_id = $1', [family.familyId])).rowCount).toBe(0);
});

test('the family’s name is an advert and 500 invites are asked for: fixed wording, and capped', async () => {
  const family = await createFamily(server, { name: 'Cheap boots at spam.example', displayName: 'Buy now' });
  server.mails.length = 0;
  const replies = await Promise.all(
    Array.from({ length: 500 }, (_, n) => invite(family, { email: `${n}@example.com` })),
  );
  const sent = replies.filter(({ status }) => status === 200);
  expect(sent).toHaveLength(20);
  expect(replies.filter(({ status, headers }) => status === 429 && headers.has('retry-after'))).toHaveLength(480);
  expect(server.mails.map(({ text }) => text).sort()).toEqual(
    sent.map(({ body }) => formatInviteMessage(body.inviteCode, 'parent')).sort(),
  );
  expect(JSON.stringify(server.mails)).not.toMatch(/spam|Buy/);
});

test('the recovery key lets a parent in, typed or pasted, until it is replaced', async () => {
  const { recoveryKey, ...family } = await createFamily(server);
  for (const typed of [recoveryKey.toLowerCase().replaceAll('-', ' '), formatRecoveryNote(recoveryKey)])
    expect(await roleOf(await enter('recover', { recoveryKey: typed }))).toBe('parent');
  const { body } = await family.call('POST', '/families/recovery-key');
  expect(await enter('recover', { recoveryKey })).toMatchObject({ status: 404, body: { code: 'wrongKey' } });
  expect(await roleOf(await enter('recover', { recoveryKey: body.recoveryKey }))).toBe('parent');
});

test('wrong codes and keys share one limit across server processes', async () => {
  const { recoveryKey } = await createFamily(server);
  const other = await startServer({ database: server.database });
  for (let tries = 0; tries < 10; tries++) {
    await enter('join', { code: '000000' });
    await enter('recover', { recoveryKey: '0'.repeat(26) }, other.url);
  }
  await other.stop();
  const { status, headers } = await enter('recover', { recoveryKey });
  expect([status, headers.has('retry-after')]).toEqual([429, true]);
});

test.each([
  ['is removed', (first: Client, second: Client) => remove(first, second)],
  ['leaves', (_first: Client, second: Client) => remove(second, second)],
  ['is made an athlete', demote],
  ['was lost in a database restore', (first: Client) => remove(first, { memberId: 'lost' })],
])('a parent who %s cannot come back by the key or a code', async (_what, act) => {
  const family = await createFamily(server);
  expect((await act(family, await addMember(server, family, 'parent'))).status).toBe(200);
  expect((await enter('recover', { recoveryKey: family.recoveryKey })).status).toBe(404);
  expect((await enter('join', { code: family.inviteCode })).status).toBe(404);
  expect(await family.find('family', family.familyId)).toMatchObject({ hasRecoveryKey: false });
});

test('a member whom the server has lost gets a tombstone, and another family’s is refused', async () => {
  const [family, other] = [await createFamily(server), await createFamily(server)];
  await remove(family, { memberId: 'lost' });
  expect(await family.find('member', 'lost')).toMatchObject({ deleted: true });
  for (const act of [remove, demote]) expect((await act(family, other)).status).toBe(404);
});

test('removing an athlete ends only their own access', async () => {
  const family = await createFamily(server);
  const athlete = await addMember(server, family, 'athlete', 'Samira');
  expect((await remove(athlete, family)).status).toBe(403);
  const { reply } = await heldPull(athlete);
  await remove(family, athlete);
  expect(await reply).toMatchObject({ status: 401, body: { code: 'removed' } });
  expect((await enter('recover', { recoveryKey: family.recoveryKey })).status).toBe(200);
});

test('only the name of a member who left is kept', async () => {
  const family = await createFamily(server);
  const athlete = await addMember(server, family, 'athlete', 'Samira');
  await remove(athlete, athlete);
  expect(await family.find('member', athlete.memberId)).not.toHaveProperty('role');
  expect(await family.find('formerMember', athlete.memberId)).toMatchObject({ displayName: 'Samira' });
});

test.each([
  ['athlete', { timeZone: 'Europe/Vienna' }, 1],
  ['athlete', { unit: 'mi' }, 0],
  ['parent', { timeZone: 'Europe/Vienna' }, 0],
] as const)('the role %s changing the family’s %j gets %i rejections', async (role, change, rejectionCount) => {
  const family = await createFamily(server);
  const settings = record('family', { id: family.familyId, updatedAt: '2099-01-01T00:00:00Z', ...change });
  expect((await (await addMember(server, family, role)).push(settings)).rejected).toHaveLength(rejectionCount);
});

test.each([remove, demote])('the last parent cannot step down (%#)', async (act) => {
  const family = await createFamily(server);
  await addMember(server, family, 'athlete');
  expect(await act(family, family)).toMatchObject({ status: 409, body: { code: 'lastParent' } });
  expect(await family.find('member', family.memberId)).toMatchObject({ role: 'parent' });
});

test.each([
  ['remove each other', remove],
  ['demote each other', demote],
  ['leave', (by: Client) => remove(by, by)],
])('when two parents %s at once, one parent remains', async (_what, act) => {
  const first = await createFamily(server);
  const second = await addMember(server, first, 'parent');
  const replies = await Promise.all([act(first, second), act(second, first)]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  const parents = await pool.query(`select from members where family_id = $1 and role = 'parent'`, [first.familyId]);
  expect(parents.rowCount).toBe(1);
});

test('deleting a family leaves no row of it, queues its clips, and tells its phones', async () => {
  const [family, other] = [await createFamily(server), await createFamily(server)];
  const { familyId } = family;
  await family.push(record('athlete'), record('workout'), record('reportSchedule', { enabled: true }));
  const { reply } = await heldPull(await addMember(server, family, 'athlete'));
  expect((await other.call('DELETE', `/families/${familyId}`)).status).toBe(404);
  expect((await family.call('DELETE', `/families/${familyId}`)).status).toBe(200);
  expect(await reply).toMatchObject({ status: 401, body: { code: 'familyDeleted' } });

  for (const { tablename } of (await pool.query(`select tablename from pg_tables where schemaname = 'public'`)).rows)
    expect(JSON.stringify((await pool.query(`select * from ${tablename}`)).rows)).not.toContain(familyId);
  const jobs = await pool.query(`select from graphile_worker.jobs where task_identifier = 'eraseFamilyClips'`);
  expect(jobs.rowCount).toBe(1);
  expect(await other.find('family', other.familyId)).toBeDefined();
});

test('a creation that fails halfway leaves nothing behind', async () => {
  const count = async () => (await pool.query('select from spaces')).rowCount;
  const before = await count();
  await pool.query(`alter table members add check (display_name <> 'Halfway')`);
  await expect(createFamily(server, { displayName: 'Halfway' })).rejects.toThrow('500');
  expect(await count()).toBe(before);
});
