import { afterAll, expect, test } from 'vitest';
import { addMember, createFamily } from '../support/client';
import { startWithEveryRoute } from './routes';

const { server, parent, routes, served, send, stop } = await startWithEveryRoute();
afterAll(stop);

const stranger = await createFamily(server);
const athlete = await addMember(server, parent, 'athlete');
const removed = await addMember(server, parent, 'parent');
await parent.call('DELETE', `/members/${removed.memberId}`);

test('the table knows every route', () => {
  expect(served.sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.entries(routes))('%s lets in only those that it is for', async (name, { access, names }) => {
  const { cursor } = await parent.push();
  const outsiders = [await send(name, undefined), await send(name, removed.token), await send(name, stranger.token)];
  expect(JSON.stringify(outsiders)).not.toContain('Secret Sam');
  expect(await parent.push()).toMatchObject({ cursor });

  const statuses = [...outsiders, await send(name, athlete.token), await send(name, parent.token)].map(
    ({ status }) => status,
  );
  if (access === 'public') return expect(statuses).toEqual(Array(5).fill(statuses[0] === 404 ? 404 : 200));
  expect(statuses).toEqual([401, 401, names ? 404 : 200, access === 'parent' ? 403 : 200, 200]);
  expect(outsiders.slice(0, 2).map(({ text }) => JSON.parse(text).code)).toEqual(['unauthorized', 'removed']);
});
