import { afterAll, expect, test } from 'vitest';
import { addMember, createFamily } from '../support/client';
import { startWithEveryRoute } from './routes';

const { server, parent, routes, served, send, stop } = await startWithEveryRoute();
afterAll(stop);

const stranger = await createFamily(server);
const athlete = await addMember(server, parent, 'athlete');
const removed = await addMember(server, parent, 'athlete');
await parent.call('DELETE', `/members/${removed.memberId}`);
const revoked = await addMember(server, parent, 'athlete');
const { body: revokedDevice } = await revoked.call('PUT', '/devices/current', { kind: 'android' });
await parent.call('DELETE', `/devices/${revokedDevice.id}`);
const deleted = await createFamily(server);
await deleted.call('DELETE', `/families/${deleted.familyId}`);
// Ending a parent's access voids the invite and the key that the table needs, so these two are the stranger's.
const removedParent = await addMember(server, stranger, 'parent');
await stranger.call('DELETE', `/members/${removedParent.memberId}`);
const demoted = await addMember(server, stranger, 'parent');
await stranger.call('PUT', `/members/${demoted.memberId}/role`, { role: 'athlete' });

const listRoutes = (...levels: string[]) => Object.keys(routes).filter((name) => levels.includes(routes[name]!.access));

test.each([
  ['an unknown token', 'unknown', 'unauthorized', listRoutes('member', 'parent')],
  ['a revoked phone', revoked.token, 'removed', listRoutes('member', 'parent')],
  ['a removed parent', removedParent.token, 'removed', listRoutes('member', 'parent')],
  ['a deleted family’s parent', deleted.token, 'familyDeleted', listRoutes('member', 'parent')],
  ['a demoted parent', demoted.token, 'parentOnly', listRoutes('parent')],
])('%s is refused on every route that is not for them', async (_caller, token, code, names) => {
  for (const name of names) expect(JSON.parse((await send(name, token)).text), name).toMatchObject({ code });
});

test('the table knows every route', () => {
  expect(served.sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.entries(routes))('%s lets in only those that it is for', async (name, { access, names }) => {
  const { cursor } = await parent.push();
  const outsiders = [await send(name, undefined), await send(name, removed.token), await send(name, stranger.token)];
  expect(JSON.stringify(outsiders)).not.toMatch(new RegExp(`Secret Sam|${parent.memberId}`));
  expect(await parent.push()).toMatchObject({ cursor });

  const statuses = [...outsiders, await send(name, athlete.token), await send(name, parent.token)].map(
    ({ status }) => status,
  );
  if (access === 'public') return expect(statuses).toEqual(Array(5).fill(statuses[0] === 404 ? 404 : 200));
  expect(statuses).toEqual([401, 401, names ? 404 : 200, access === 'parent' ? 403 : 200, 200]);
  expect(outsiders.slice(0, 2).map(({ text }) => JSON.parse(text).code)).toEqual(['unauthorized', 'removed']);
});
