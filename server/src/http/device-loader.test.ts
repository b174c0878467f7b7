import { addMember, createFamily } from '@cleatbook/test/support/client';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, expect, test } from 'vitest';
import { hashSecret } from '../lib/hash';

const server = await startServer();
afterAll(() => server.stop());

test('each token in a batch resolves to its own member, and an unknown token to none', async () => {
  const parent = await createFamily(server);
  const athlete = await addMember(server, await createFamily(server), 'athlete');
  const tokens = [athlete.token, 'unknown', parent.token, athlete.token];

  const owners = await server.context.devices.loadMany(tokens.map(hashSecret));

  const expectedParent = { familyId: parent.familyId, memberId: parent.memberId, role: 'parent' };
  const expectedAthlete = { familyId: athlete.familyId, memberId: athlete.memberId, role: 'athlete' };
  expect(owners).toMatchObject([expectedAthlete, undefined, expectedParent, expectedAthlete]);
});
