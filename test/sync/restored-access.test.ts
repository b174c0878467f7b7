import { getAuthorName } from '@cleatbook/domain/family/authors';
import { removeMember } from '@cleatbook/mobile/src/store/access';
import { findKeptFamily } from '@cleatbook/mobile/src/store/kept-family';
import { SYNC_ENABLED } from '@cleatbook/mobile/src/store/settings/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { prepareFamilyBackups } from '../simulation/database-backup';
import { addMember, call, type Client, clientFor, createFamily } from '../support/client';
import { TestPhone } from '../support/phone';
import { record, VALID_FIELDS } from '../support/records';
import { setReportStop } from '../support/report-stops';
import { startServer } from '../support/server';

const server = await startServer();
const createBackup = await prepareFamilyBackups(server.context.pool);
afterAll(() => server.stop());

/** Backs the family up, runs `change`, restores the backup, and lets the phone of `member` sync before and after. */
async function loseChangeAndResync(
  member: Client,
  change: () => Promise<unknown>,
  afterRestore?: () => Promise<unknown>,
) {
  const restoreBackup = await createBackup(member.familyId);
  await change();
  const phone = await TestPhone.start(server, member);
  await phone.sync();
  await restoreBackup();
  await afterRestore?.();
  await phone.sync();
  return phone;
}

const getPullCode = async (client: Client) => (await client.call('GET', '/sync/pull')).body.code ?? 'ok';
const getKeyStatus = async (recoveryKey: string) =>
  (await call(server.url, undefined, 'POST', '/families/recover/parents', { recoveryKey })).status;
const setRole = (parent: Client, { memberId }: Client, role: string) =>
  parent.call('PUT', `/members/${memberId}/role`, { role });

async function createFamilyWithCoach() {
  const family = await createFamily(server);
  await family.push(record('athlete'), record('coachContact', { id: 'coach' }));
  return family;
}

test('a removed member is out again', async () => {
  const family = await createFamily(server);
  const removed = await addMember(server, family, 'parent');
  await loseChangeAndResync(family, () => family.call('DELETE', `/members/${removed.memberId}`));
  expect([await getPullCode(removed), await getKeyStatus(family.recoveryKey)]).toEqual(['removed', 404]);
});

test('a removal that was made while sync was off is reapplied', async () => {
  const family = await createFamily(server);
  const removed = await addMember(server, family, 'athlete');
  const phone = await TestPhone.start(server, family);
  await phone.sync();
  const restoreBackup = await createBackup(family.familyId);
  phone.session.settings.set(SYNC_ENABLED, false);
  await removeMember(phone.session, removed.memberId);
  await restoreBackup();
  await phone.sync();
  expect(await getPullCode(removed)).toBe('removed');
});

test('a corrected name of a former member outlives a restore from before their removal', async () => {
  const family = await createFamily(server);
  const { memberId: id } = await addMember(server, family, 'athlete');
  const phone = await loseChangeAndResync(family, async () => {
    await family.call('DELETE', `/members/${id}`);
    const updatedAt = new Date(server.context.now() + 1).toISOString();
    await family.push(record('formerMember', { id, displayName: 'Samuel', updatedAt }));
  });
  expect(getAuthorName(phone.recordSet, id)).toBe('Samuel');
});

test('a revoked phone is out again', async () => {
  const family = await createFamily(server);
  const athlete = await addMember(server, family, 'athlete');
  const { body: device } = await athlete.call('PUT', '/devices/current', { kind: 'android' });
  await loseChangeAndResync(family, () => family.call('DELETE', `/devices/${device.id}`));
  expect(await getPullCode(athlete)).toBe('removed');
});

test('a demoted parent is an athlete again', async () => {
  const family = await createFamily(server);
  const demoted = await addMember(server, family, 'parent');
  await loseChangeAndResync(family, () => setRole(family, demoted, 'athlete'));
  expect(await family.find('member', demoted.memberId)).toMatchObject({ role: 'athlete' });
});

test('a role that was set after the restore stays', async () => {
  const family = await createFamily(server);
  const other = await addMember(server, family, 'parent');
  const demote = () => setRole(family, other, 'athlete');
  await loseChangeAndResync(family, demote, () => demote().then(() => setRole(family, other, 'parent')));
  expect(await family.find('member', other.memberId)).toMatchObject({ role: 'parent' });
});

test('a resync promotes nobody', async () => {
  const family = await createFamily(server);
  const promoted = await addMember(server, family, 'athlete');
  await loseChangeAndResync(family, () => setRole(family, promoted, 'parent'));
  expect(await family.find('member', promoted.memberId)).toMatchObject({ role: 'athlete' });
});

test('a replaced key is void again', async () => {
  const family = await createFamily(server);
  const phone = await loseChangeAndResync(family, () => family.call('POST', '/families/recovery-key'));
  expect(await getKeyStatus(family.recoveryKey)).toBe(404);
  expect(phone.recordSet.get('family', family.familyId)?.hasRecoveryKey).toBe(false);
});

test('a key that was made after the restore stays', async () => {
  const family = await createFamily(server);
  const keys: string[] = [];
  const replaceKey = async () => keys.push((await family.call('POST', '/families/recovery-key')).body.recoveryKey);
  await loseChangeAndResync(family, replaceKey, replaceKey);
  expect(await getKeyStatus(keys[1]!)).toBe(200);
});

test('a member who joined after the backup remains only as a name', async () => {
  const family = await createFamily(server);
  const { recordSet } = await loseChangeAndResync(family, () => addMember(server, family, 'parent', 'Jo'));
  expect(recordSet.list('member')).toMatchObject([{ displayName: 'Alex' }]);
  expect(recordSet.list('formerMember')).toMatchObject([{ displayName: 'Jo' }]);
});

test('an athlete’s phone resyncs although it may reapply nothing', async () => {
  const family = await createFamily(server);
  const athlete = await addMember(server, family, 'athlete');
  const settings = record('family', {
    id: family.familyId,
    timeZone: 'Europe/Vienna',
    updatedAt: '2099-01-01T00:00:00Z',
  });
  const phone = await loseChangeAndResync(athlete, () => family.push(record('athlete'), settings));
  expect(phone.queue).toEqual([]);
  expect(await family.find('athlete', 'sam')).toBeDefined();
});

test('a coach’s stop is in force again', async () => {
  const family = await createFamilyWithCoach();
  await loseChangeAndResync(family, () => setReportStop(server, family, true));
  expect(await family.find('coachContact', 'coach')).toMatchObject({ emailStopped: true });
});

test('a coach who asked for reports again after the restore gets them', async () => {
  const family = await createFamilyWithCoach();
  await loseChangeAndResync(
    family,
    () => setReportStop(server, family, true),
    () => setReportStop(server, family, false),
  );
  expect((await family.find('coachContact', 'coach'))?.emailStopped).toBeFalsy();
});

test('a parent cannot delete a stop', async () => {
  const family = await createFamilyWithCoach();
  await setReportStop(server, family, true);
  const stop = (await family.pullAll()).find(({ recordType }) => recordType === 'reportStop');
  const { rejected } = await family.push({ ...stop, deleted: true, updatedAt: '2099-01-01T00:00:00Z' });
  expect(rejected).toMatchObject([{ reason: 'A phone cannot delete this.' }]);
});

test('a family that the server has lost starts again from a phone’s data', async () => {
  const family = await createFamily(server);
  await family.push(record('athlete'), record('skillRating', { authorMemberId: family.memberId }));
  const phone = await TestPhone.start(server, family);
  await phone.sync();
  phone.records.save('workout', 'unsent', VALID_FIELDS.workout);
  await server.context.pool.query('delete from spaces where id = $1', [family.familyId]);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect.poll(() => phone.app.state.getState().phase).toBe('signedOut');

  const keptFamily = (await findKeptFamily(phone))!;
  await phone.app.createFamily({ ...keptFamily.family, displayName: keptFamily.displayName! }, keptFamily);
  await phone.sync();
  const secondPhone = await TestPhone.start(
    server,
    await addMember(server, clientFor(server.url, phone.session), 'parent'),
  );
  await secondPhone.sync();
  const { recordSet } = secondPhone;
  expect(recordSet.list('workout')).toMatchObject([{ id: 'unsent' }]);
  expect(getAuthorName(recordSet, recordSet.list('skillRating')[0]?.authorMemberId)).toBe('Alex');
  expect([...phone.storage.items.keys()].join()).not.toContain(family.familyId);
});

describe('before any parent’s phone syncs', () => {
  /** Backs the family up, runs `change`, restores the backup, and starts a server on the same clip storage. */
  async function loseChangeAndRestart({ familyId }: Client, change: () => Promise<unknown>) {
    const { pool, settings } = server.context;
    const restoreBackup = await createBackup(familyId);
    const { rows } = await pool.query('select array(select token_hash from revoked_tokens) as hashes');
    await change();
    await server.jobs.runDue();
    await restoreBackup();
    await pool.query('delete from revoked_tokens where token_hash <> all($1)', [rows[0].hashes]);
    const restarted = await startServer({ database: server.database, environment: { CLIP_DIR: settings.CLIP_DIR } });
    await restarted.initialize().finally(() => restarted.stop());
  }

  test('a removed parent is out again', async () => {
    const family = await createFamily(server);
    const removed = await addMember(server, family, 'parent');
    await loseChangeAndRestart(family, () => family.call('DELETE', `/members/${removed.memberId}`));
    const access = [await getPullCode(family), await getPullCode(removed), await getKeyStatus(family.recoveryKey)];
    expect(access).toEqual(['ok', 'removed', 404]);
  });

  test('a removed athlete leaves the key valid', async () => {
    const family = await createFamily(server);
    const removed = await addMember(server, family, 'athlete');
    await loseChangeAndRestart(family, () => family.call('DELETE', `/members/${removed.memberId}`));
    expect([await getPullCode(removed), await getKeyStatus(family.recoveryKey)]).toEqual(['removed', 200]);
  });

  test('the last parent, whose leaving was refused, is still in', async () => {
    const family = await createFamily(server);
    await loseChangeAndRestart(family, () => family.call('DELETE', `/members/${family.memberId}`));
    expect([await getPullCode(family), await getKeyStatus(family.recoveryKey)]).toEqual(['ok', 200]);
  });

  test('a phone that signed in with the key after the backup and was revoked cannot use that key', async () => {
    const family = await createFamily(server);
    await loseChangeAndRestart(family, async () => {
      const { recoveryKey, memberId } = family;
      const { body: credentials } = await call(server.url, undefined, 'POST', '/families/recover', {
        recoveryKey,
        memberId,
      });
      const { body: device } = await clientFor(server.url, credentials).call('PUT', '/devices/current', {
        kind: 'android',
      });
      await family.call('DELETE', `/devices/${device.id}`);
    });
    expect(await getKeyStatus(family.recoveryKey)).toBe(404);
  });

  test('a parent who replaced their only phone gets back in with their new key', async () => {
    const family = await createFamily(server);
    const { recoveryKey, memberId } = family;
    const { body: lostDevice } = await family.call('PUT', '/devices/current', { kind: 'android' });
    let newKey = '';
    await loseChangeAndRestart(family, async () => {
      const recovery = await call(server.url, undefined, 'POST', '/families/recover', { recoveryKey, memberId });
      const newPhone = clientFor(server.url, recovery.body);
      await newPhone.call('DELETE', `/devices/${lostDevice.id}`);
      newKey = (await newPhone.call('POST', '/families/recovery-key')).body.recoveryKey;
    });
    const access = [await getPullCode(family), await getKeyStatus(recoveryKey), await getKeyStatus(newKey)];
    expect(access).toEqual(['removed', 404, 200]);
  });

  test('a key that a parent made before being removed stays void', async () => {
    const family = await createFamily(server);
    const removed = await addMember(server, family, 'parent');
    let newKey = '';
    await loseChangeAndRestart(family, async () => {
      newKey = (await removed.call('POST', '/families/recovery-key')).body.recoveryKey;
      await family.call('DELETE', `/members/${removed.memberId}`);
    });
    expect(await getKeyStatus(newKey)).toBe(404);
  });

  test('a deleted family is erased again', async () => {
    const family = await createFamilyWithCoach();
    await loseChangeAndRestart(family, () => family.call('DELETE', `/families/${family.familyId}`));
    const athletes = await server.context.pool.query('select from athletes where family_id = $1', [family.familyId]);
    expect([await getPullCode(family), athletes.rowCount]).toEqual(['familyDeleted', 0]);
  });
});
