import { addMember, createFamily, inviteCode } from '@cleatbook/test/support/client';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, expect, test } from 'vitest';
import { setRole, startMembershipChecks } from './access';
import { selectUnsentWork } from './backup';
import { SYNC_ENABLED } from './settings/sync';

let lostReplyUrl: string | undefined;
const server = await startServer({
  async extend(http) {
    http.addHook('onSend', async ({ url, socket }) => {
      if (url !== lostReplyUrl) return;
      lostReplyUrl = undefined;
      socket.destroy();
    });
  },
});
const { pool } = server.context;
afterAll(() => server.stop());

async function familyWithPhone() {
  const family = await createFamily(server);
  await family.push(record('athlete'));
  const phone = await TestPhone.start(server, await addMember(server, family, 'athlete'));
  await phone.sync();
  return { family, phone };
}
const queueWorkouts = (phone: TestPhone, count: number) =>
  Array.from({ length: count }, (_, n) => phone.records.save('workout', `run${n}`, VALID_FIELDS.workout));
const workoutsOf = async (family: Awaited<ReturnType<typeof createFamily>>) =>
  (await family.pullAll()).filter(({ recordType }) => recordType === 'workout');

async function loseToken(phone: TestPhone) {
  await pool.query('delete from devices where member_id = $1', [phone.session.memberId]);
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => phone.app.state.getState().phase).toBe('signedOut');
}

async function join(phone: TestPhone, family: { familyId: string }) {
  await phone.app.joinFamily({ code: await inviteCode(server, family, 'athlete'), displayName: 'Sam' });
  await phone.sync();
}

test('a 401 arrives with five changes queued, and all five are pushed when the phone rejoins', async () => {
  const { family, phone } = await familyWithPhone();
  queueWorkouts(phone, 5);
  await loseToken(phone);
  await phone.restart();
  await join(phone, family);
  expect(await workoutsOf(family)).toHaveLength(5);
});

test.each([
  ['leaves', (phone: TestPhone) => phone.app.leave(phone.session), false],
  ['is signed out of', loseToken, true],
])(
  'a phone %s one family and joins another: all of that arrives, and none of the first is sent',
  async (_how, go, keepsRecords) => {
    const { phone } = await familyWithPhone();
    queueWorkouts(phone, 1);
    await go(phone);
    expect(phone.storage.items.size > 0).toBe(keepsRecords);

    const next = await createFamily(server);
    await next.push(record('athlete', { id: 'mia' }));
    await join(phone, next);
    expect(phone.recordSet.listStored().length).toBe((await next.pullAll()).length);
    expect(phone.recordSet.list('athlete')).toMatchObject([{ id: 'mia' }]);
    expect(await workoutsOf(next)).toEqual([]);
  },
);

test('a reinstall that finds its token pulls everything and makes no second family', async () => {
  const { phone } = await familyWithPhone();
  const families = async () => (await pool.query('select from spaces')).rowCount;
  const before = await families();
  const reinstalled = await TestPhone.start(server, phone.credentials);
  await reinstalled.sync();
  expect(new Set(reinstalled.recordSet.listStored())).toEqual(new Set(phone.recordSet.listStored()));
  expect(await families()).toBe(before);
});

test('a Wi-Fi sign-in page that answers for the server erases nothing', async () => {
  const { phone } = await familyWithPhone();
  phone.session.http.defaults.adapter = async (config) => ({
    config,
    status: 200,
    statusText: '',
    headers: {},
    data: '<html>',
  });
  await expect(phone.app.leave(phone.session)).rejects.toThrow('Can’t reach the server');
  expect(phone.recordSet.list('athlete')).toHaveLength(1);
});

test('a role change shows on a phone whose sync is off', async () => {
  const family = await createFamily(server);
  const { memberId } = await addMember(server, family, 'athlete');
  const phone = await TestPhone.start(server, family);
  await phone.sync();
  phone.session.settings.set(SYNC_ENABLED, false);
  await setRole(phone.session, memberId, 'parent');
  expect(phone.recordSet.get('member', memberId)).toMatchObject({ role: 'parent', displayName: 'Sam' });
});

test('a join whose reply was lost succeeds after a restart, as the same member', async () => {
  const family = await createFamily(server);
  const phone = await TestPhone.start(server);
  const request = { code: family.inviteCode, displayName: 'Sam' };
  lostReplyUrl = '/families/join';
  await expect(phone.app.joinFamily(request)).rejects.toThrow('Can’t reach the server');
  await phone.restart();
  await phone.app.joinFamily(request);
  await phone.sync();
  expect(phone.recordSet.list('member')).toHaveLength(2);
});

test('a pull-only cycle fetches without sending', async () => {
  const { family, phone } = await familyWithPhone();
  queueWorkouts(phone, 1);
  await family.push(record('goal'));
  await phone.session.sync.runCycle({ isPullOnly: true });
  expect([phone.recordSet.list('goal').length, await workoutsOf(family)]).toEqual([1, []]);
});

async function deleteFamilyWhileSyncIsOff(unsentCount: number) {
  const { family, phone } = await familyWithPhone();
  await family.push(record('goal'));
  await phone.sync();
  phone.session.settings.set(SYNC_ENABLED, false);
  queueWorkouts(phone, unsentCount);
  await family.call('DELETE', `/families/${family.familyId}`);
  startMembershipChecks(phone.session, phone.device, 'android');
  await expect.poll(() => phone.app.state.getState().reason).toBe('This family has been deleted.');
  return phone;
}

test('a phone with sync off erases a deleted family at launch', async () => {
  expect((await deleteFamilyWhileSyncIsOff(0)).storage.items.size).toBe(0);
});

test('a phone with unsent work stays revoked across a restart', async () => {
  const phone = await deleteFamilyWhileSyncIsOff(1);
  await phone.session.localStore.flush();
  await phone.restart();
  expect(phone.app.state.getState().phase).toBe('revoked');
});

test('a revoked phone exports only its unsent records, with their parents', async () => {
  const { session } = await deleteFamilyWhileSyncIsOff(1);
  expect(selectUnsentWork(session.recordStore.state.getState()).listStored()).toMatchObject([
    { id: 'sam' },
    { id: 'run0' },
  ]);
});

test('a phone that is removed while sync is on keeps only its unsent work', async () => {
  const { family, phone } = await familyWithPhone();
  queueWorkouts(phone, 1);
  await family.call('DELETE', `/members/${phone.session.memberId}`);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'removed' });
  await expect.poll(() => phone.recordSet.listStored()).toMatchObject([{ id: 'sam' }, { id: 'run0' }]);
  expect(phone.app.state.getState().phase).toBe('revoked');
});
