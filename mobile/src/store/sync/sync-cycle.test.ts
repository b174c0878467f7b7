import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { addMember, createFamily, inviteCode } from '@cleatbook/test/support/client';
import { TestPhone } from '@cleatbook/test/support/phone';
import { at, deletionOf, record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startServer();
afterAll(() => server.stop());

let family: Awaited<ReturnType<typeof createFamily>>;
let parent: TestPhone;
let athlete: TestPhone;
const syncAll = async () => {
  for (const phone of [parent, athlete, parent]) await phone.sync();
};
/** Runs `act` once, when the reply to a call has come but the phone has yet to read it. */
const whileAnswering = (phone: TestPhone, path: string, act: () => void) => {
  const { response } = phone.session.http.interceptors;
  const id = response.use((reply) => {
    if (reply.config.url !== path) return reply;
    response.eject(id);
    act();
    return reply;
  });
};

beforeEach(async () => {
  family = await createFamily(server);
  await family.push(record('athlete'), record('gameReview', { id: 'game' }), record('goal', { id: 'goal' }));
  parent = await TestPhone.start(server, family);
  athlete = await TestPhone.start(server, await addMember(server, family, 'athlete'));
  await syncAll();
});

test.each(['/sync/push', '/sync/pull'])(
  'a reflection saved during %s of its review stays, and is pushed',
  async (path) => {
    athlete.records.save('gameReview', 'game', { goals: 2 });
    whileAnswering(athlete, path, () => athlete.records.save('gameReview', 'game', { reflection: 'I kept going' }));
    await syncAll();
    for (const phone of [parent, athlete])
      expect(phone.recordSet.get('gameReview', 'game')).toMatchObject({ goals: 2, reflection: 'I kept going' });
    expect(athlete.queue).toEqual([]);
  },
);

test('a workout deleted before its echo is pulled stays deleted', async () => {
  athlete.records.save('workout', 'run', VALID_FIELDS.workout);
  whileAnswering(athlete, '/sync/push', () => athlete.records.remove('workout', 'run'));
  await syncAll();
  for (const phone of [parent, athlete])
    expect(phone.recordSet.stored('workout', 'run')).toMatchObject({ deleted: true });
});

test('after a phone a year ahead edits a goal, a parent can still edit and delete it', async () => {
  athlete.clockError = 365 * 86_400_000;
  athlete.records.save('goal', 'goal', { title: 'From the future' });
  await syncAll();
  parent.records.save('goal', 'goal', { title: 'From today' });
  await syncAll();
  expect(athlete.recordSet.get('goal', 'goal')?.title).toBe('From today');
  parent.records.remove('goal', 'goal');
  await syncAll();
  expect(athlete.recordSet.get('goal', 'goal')).toBeUndefined();
});

test('a text edited again after a lost reply is no clash with itself', async () => {
  athlete.records.save('gameReview', 'game', { reflection: 'First try' });
  whileAnswering(athlete, '/sync/push', () => {
    throw new Error('Lost');
  });
  await expect(athlete.sync()).rejects.toThrow('Lost');
  athlete.records.save('gameReview', 'game', { reflection: 'Second try' });
  await syncAll();
  expect(parent.recordSet.get('gameReview', 'game')?.reflection).toBe('Second try');
  expect(getOtherVersions(parent.recordSet.stored('gameReview', 'game')!, 'reflection')).toEqual([]);
});

test('a rejected record blocks no other, survives a restart, and can be fixed or dropped', async () => {
  const reviews = Array.from({ length: 10 }, (_, index) =>
    record('gameReview', { id: `r${index}`, goals: index === 2 ? 3_000_000_000 : 1 }),
  );
  athlete.session.recordStore.put(reviews);
  athlete.records.remove('athlete', 'sam');
  await syncAll();
  await athlete.session.localStore.flush();
  await athlete.restart();
  expect(parent.recordSet.list('gameReview')).toHaveLength(10);
  expect(athlete.queue.map(({ rejected }) => rejected).sort()).toEqual([
    'Goals must be between 0 and 999.',
    'Only a parent can delete this.',
  ]);

  athlete.session.recordStore.drop({ recordType: 'athlete', id: 'sam' });
  athlete.records.save('gameReview', 'r2', { goals: 3 });
  await syncAll();
  for (const phone of [parent, athlete]) expect(phone.recordSet.list('gameReview')).toHaveLength(11);
  expect(athlete.queue).toEqual([]);
});

test('Undo keeps what arrived while the record was deleted', async () => {
  athlete.records.save('gameReview', 'game', { reflection: 'My best game' });
  await athlete.sync();
  parent.clockError = 1000;
  const deletion = parent.session.recordStore.undoable(() => parent.records.remove('gameReview', 'game'));
  await syncAll();
  expect([parent, athlete].map(({ recordSet }) => recordSet.list('gameReview').length)).toEqual([0, 1]);
  deletion.undo();
  expect(parent.recordSet.get('gameReview', 'game')?.reflection).toBe('My best game');
});

test('five changes queued at a 401 are pushed when the phone rejoins, and never to another family', async () => {
  const signOut = async () => {
    await server.context.pool.query('delete from devices where member_id = $1', [athlete.session.memberId]);
    await expect(athlete.sync()).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => athlete.app.state.getState().phase).toBe('signedOut');
  };
  for (let index = 0; index < 5; index++) athlete.records.save('workout', `run${index}`, VALID_FIELDS.workout);
  await signOut();

  const strangers = await createFamily(server);
  await strangers.push(record('athlete', { id: 'kai', name: 'Kai' }));
  await athlete.app.joinFamily({ code: strangers.inviteCode, displayName: 'Sam' });
  await athlete.sync();
  expect(athlete.recordSet.list('athlete')).toMatchObject([{ name: 'Kai' }]);
  expect((await strangers.pullAll()).filter(({ id, athleteId }) => id === 'sam' || athleteId === 'sam')).toEqual([]);
  await signOut();

  await athlete.app.joinFamily({ code: await inviteCode(server, family, 'athlete'), displayName: 'Sam' });
  await syncAll();
  expect(parent.recordSet.list('workout')).toHaveLength(5);
  expect(athlete.queue).toEqual([]);
});

test('a reinstall that kept its token pulls everything, into the same family', async () => {
  parent.storage.items.clear();
  await parent.restart();
  await parent.sync();
  expect(parent.recordSet.list('family')).toMatchObject([{ id: family.familyId }]);
  expect(parent.recordSet.list('gameReview')).toHaveLength(1);
});

test('an athlete’s edit of a profile that a parent deleted leaves nothing to repair', async () => {
  athlete.records.save('athlete', 'sam', { club: 'Riverside' });
  parent.records.remove('athlete', 'sam');
  await parent.sync();
  athlete.session.recordStore.receive(await family.pullAll());
  await athlete.sync();
  expect(athlete.queue).toEqual([]);
});

test('an athlete’s later edit of a deleted profile leaves nothing to repair', async () => {
  await family.push(deletionOf(record('athlete'), at(1)));
  athlete.records.save('athlete', 'sam', { club: 'Riverside' });
  athlete.session.recordStore.receive(await family.pullAll());
  await athlete.sync();
  expect(athlete.queue).toEqual([]);
});

test('an athlete’s edit merges into a skill that a parent deleted', async () => {
  await family.push(record('skill', { id: 'own' }));
  await syncAll();
  athlete.records.save('skill', 'own', { name: 'Scissors' });
  const edited = athlete.recordSet.stored('skill', 'own')!;
  await family.push(deletionOf(edited, edited.updatedAt));
  athlete.session.recordStore.receive(await family.pullAll());
  await syncAll();
  expect(parent.recordSet.stored('skill', 'own')).toMatchObject({ deleted: true, name: 'Scissors' });
});

test('a parent’s unsent delete of a skill is pushed after they rejoin', async () => {
  await family.push(record('skill', { id: 'own' }));
  await parent.sync();
  parent.records.remove('skill', 'own');
  await parent.app.signOut({ erase: false });
  await parent.app.joinFamily({ code: await inviteCode(server, family, 'parent'), displayName: 'Alex' });
  await syncAll();
  expect(athlete.recordSet.stored('skill', 'own')).toMatchObject({ deleted: true });
});

test('an athlete who rejoins has nothing to fix in the records that only a parent may write', async () => {
  await family.push(record('coachContact'));
  await athlete.sync();
  await athlete.app.signOut({ erase: false });
  await athlete.app.joinFamily({ code: await inviteCode(server, family, 'athlete'), displayName: 'Sam' });
  await athlete.sync();
  expect(athlete.queue).toEqual([]);
  expect(athlete.recordSet.list('coachContact')).toHaveLength(1);
});
