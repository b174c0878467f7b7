import { RECORD_TYPES, type SyncRecord } from '@cleatbook/domain/records/registry';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addMember, call, type Client, clientFor, createFamily } from '../support/client';
import { startMemoryServer } from '../support/memory-server';
import { at, deletionOf, record } from '../support/records';
import { startServer } from '../support/server';

const SERVERS = {
  async 'the real server'() {
    const server = await startServer();
    const newFamily = async () => {
      const parent = await createFamily(server);
      return [parent, await addMember(server, parent, 'athlete')];
    };
    return { ...server, newFamily };
  },
  async 'the in-memory server'() {
    const server = await startMemoryServer();
    const newFamily = async () => {
      const parent = server.admit('parent');
      return [parent, server.admit('athlete', parent.familyId)].map((member) => clientFor(server.url, member));
    };
    return { ...server, newFamily };
  },
};

describe.each(Object.entries(SERVERS))('%s', (_name, start) => {
  let server: Awaited<ReturnType<typeof start>>;
  let parent: Client;
  let athlete: Client;
  beforeAll(async () => void (server = await start()));
  afterAll(() => server.stop());
  beforeEach(async () => void ([parent, athlete] = (await server.newFamily()) as [Client, Client]));

  const pushable = RECORD_TYPES.filter((type) => !['family', 'member', 'feedEvent'].includes(type));

  test.each(pushable)('a %s comes back as it was pushed, signed by its member', async (type) => {
    const pushed = record(type);
    expect(await parent.push({ ...pushed, updatedBy: 'someone else' })).toMatchObject({ rejected: [] });
    expect(await athlete.find(type, pushed.id)).toMatchObject({ ...pushed, updatedBy: parent.memberId });
  });

  test('a record saved offline long ago reaches a phone whose cursor is newer', async () => {
    await parent.push(record('athlete'));
    const { cursor } = await athlete.pull();
    const review = record('gameReview', { updatedAt: at(0) });
    await parent.push(review);
    expect((await athlete.pull(cursor)).records).toMatchObject([review]);
  });

  test('the same push again writes nothing', async () => {
    const batch = [
      record('athlete'),
      record('workout', { notes: 'Legs felt heavy' }),
      deletionOf(record('goal'), at(1)),
    ];
    await parent.push(...batch);
    const { cursor } = await athlete.pull();
    await athlete.push(...batch);
    expect(await athlete.pull(cursor)).toEqual({ records: [], cursor, more: false });
  });

  test.each([[[1, 2]], [[2, 1]]])('without part stamps the newer record wins whole, in order %j', async (order) => {
    const versions = [{}, { rating: 5, strengths: 'Old', reflection: 'Also old' }, { rating: 9, strengths: 'New' }];
    for (const n of order) await parent.push(record('gameReview', { id: 'game', updatedAt: at(n), ...versions[n] }));
    const stored = await parent.find('gameReview', 'game');
    expect(stored).toMatchObject({ rating: 9, strengths: 'New', updatedAt: at(2) });
    expect(JSON.stringify(stored)).not.toMatch(/old"/i);
  });

  test('a program that edits a pulled record need only move updatedAt', async () => {
    await parent.push(
      record('workout', { id: 'run', notes: 'One' }),
      record('workout', { id: 'run', notes: 'Two', updatedAt: at(1) }),
    );
    await parent.push({ ...(await parent.find('workout', 'run')), notes: 'Three', durationMin: 45, updatedAt: at(2) });
    const stored = await parent.find('workout', 'run');
    expect(stored).toMatchObject({ notes: 'Three', durationMin: 45 });
    expect(stored?.stamps?.prose?.notes?.others).toBeUndefined();
  });

  test('a long text is stamped apart from the rest of its record', async () => {
    const review = record('gameReview');
    await parent.push({
      ...review,
      teamScore: 3,
      coachFeedback: 'Good shape',
      updatedAt: at(2),
      stamps: { fields: at(2), prose: { coachFeedback: { at: at(2) } } },
    });
    await athlete.push({
      ...review,
      reflection: 'I was nervous',
      updatedAt: at(3),
      stamps: { fields: at(0), prose: { reflection: { at: at(3) } } },
    });
    expect(await parent.find('gameReview', review.id)).toMatchObject({
      teamScore: 3,
      coachFeedback: 'Good shape',
      reflection: 'I was nervous',
      updatedAt: at(3),
    });
  });

  /** `base` after one edit that `stamps.byField` dates. */
  function editFields(base: SyncRecord, changes: object, second: number) {
    const byField = Object.fromEntries(Object.keys(changes).map((field) => [field, at(second)]));
    return { ...base, ...changes, updatedAt: at(second), stamps: { fields: base.updatedAt, byField } };
  }

  test('pushes that change different fields both stay', async () => {
    const review = record('gameReview', { reflection: 'Start' });
    await athlete.push(editFields(review, { minutesPlayed: 45 }, 2));
    await parent.push(editFields(review, { teamScore: 3, reflection: 'Edited' }, 1));
    const stored = await parent.find('gameReview', review.id);
    expect(stored).toMatchObject({ minutesPlayed: 45, teamScore: 3, reflection: 'Edited' });
    expect(JSON.stringify(stored)).not.toContain('Start');
  });

  test('a push without stamps replaces every field', async () => {
    const workout = record('workout');
    await parent.push(editFields(workout, { sets: 3 }, 1), { ...workout, updatedAt: at(2) });
    expect(await parent.find('workout', workout.id)).toEqual({
      ...workout,
      updatedAt: at(2),
      updatedBy: parent.memberId,
    });
  });

  describe('a deleted record', () => {
    const workout = record('workout', { notes: 'Sore ankle' });
    const deletion = deletionOf(workout, at(5));
    const erasure = { ...deletion, stamps: { erasedAt: at(5) } };
    const findWorkout = () => parent.find('workout', workout.id);
    beforeEach(async () => void (await parent.push(record('athlete'), workout, deletion)));

    test('takes in an older edit without coming back', async () => {
      await athlete.push(editFields(workout, { sets: 3 }, 4));
      expect(await findWorkout()).toMatchObject({ ...deletion, notes: 'Sore ankle', sets: 3 });
    });

    test('names its deleter after another member’s push', async () => {
      await athlete.push(editFields(workout, { sets: 3 }, 4));
      expect((await findWorkout())?.stamps?.deletion?.by).toBe(parent.memberId);
    });

    test('is retained from the server’s time, whatever the push says', async () => {
      const pushedAt = Date.now();
      await athlete.push({ ...deletionOf(workout, at(6)), stamps: { deletion: { at: at(6) } } });
      expect(Date.parse((await findWorkout())!.stamps!.deletion!.at)).toBeGreaterThanOrEqual(pushedAt);
    });

    test('is revived by a newer edit', async () => {
      await athlete.push({ ...workout, updatedAt: at(6) });
      expect(await findWorkout()).toMatchObject({ deleted: false, notes: 'Sore ankle' });
    });

    test('is not refilled once a parent has erased it', async () => {
      const deletedCopy = await findWorkout();
      await parent.push(erasure);
      await athlete.push(workout, deletedCopy);
      expect(await findWorkout()).toEqual({ ...erasure, athleteId: 'sam', updatedBy: parent.memberId });
    });

    test('cannot be erased by an athlete', async () => {
      await athlete.push(erasure);
      expect(await findWorkout()).toMatchObject({ deleted: true, notes: 'Sore ankle' });
    });

    test('is erased with its athlete', async () => {
      await parent.push(deletionOf(record('athlete'), at(6)));
      expect(await findWorkout()).not.toHaveProperty('notes');
    });
  });

  test.each([
    ['goal', 'actionStep', 'goalId', 'text'],
    ['skill', 'skillRating', 'skillId', 'stars'],
  ] as const)('erasing a %s erases each %s beneath it', async (parentType, childType, parentField, contentField) => {
    const erased = record(parentType);
    const child = record(childType, { [parentField]: erased.id });
    await parent.push(erased, child, deletionOf(erased, at(1)));
    expect(await parent.find(childType, child.id)).toHaveProperty(contentField);
    await parent.push({ ...deletionOf(erased, at(1)), stamps: { erasedAt: at(1) } });
    expect(await parent.find(childType, child.id)).not.toHaveProperty(contentField);
  });

  test.each(['coachContact', 'calendarFeed'] as const)('a deleted %s keeps no content', async (type) => {
    const pushed = record(type);
    await parent.push(pushed, deletionOf(pushed, at(1)));
    expect(await parent.find(type, pushed.id)).not.toHaveProperty('name');
  });

  test('deleting an athlete is final, and takes what comes late too', async () => {
    const [sam, mia, goal, oldGoal] = [
      record('athlete'),
      record('athlete', { id: 'mia' }),
      record('goal'),
      record('goal'),
    ];
    const kept = record('workout', { athleteId: 'mia' });
    const children = [
      goal,
      oldGoal,
      record('actionStep', { goalId: goal.id }),
      record('actionStep', { goalId: oldGoal.id }),
      record('skillRating'),
    ];
    await parent.push(sam, mia, kept, ...children, deletionOf(oldGoal, at(1)));
    await parent.push(deletionOf(sam, at(2)));
    const late = [record('actionStep', { goalId: goal.id }), record('gameReview'), goal, sam].map((each) => ({
      ...each,
      updatedAt: at(9),
    }));
    expect(await athlete.push(...late)).toMatchObject({ rejected: [] });

    const all = await parent.pullAll();
    for (const { id } of [...children, ...late])
      expect(all.find((stored) => stored.id === id)).toMatchObject({ deleted: true });
    expect(all.find(({ id }) => id === kept.id)).toMatchObject(kept);
  });

  test('one bad record among ten is rejected alone, with its reason', async () => {
    const batch = Array.from({ length: 10 }, (_, index) =>
      record('gameReview', { goals: index === 2 ? 3_000_000_000 : 1 }),
    );
    const { rejected } = await parent.push(...batch);
    expect(rejected).toEqual([
      { recordType: 'gameReview', id: batch[2]!.id, reason: 'Goals must be between 0 and 999.' },
    ]);
    expect((await parent.pullAll()).filter(({ recordType }) => recordType === 'gameReview')).toHaveLength(9);
  });

  test.each([
    [null, /expected object/],
    [{ ...record('workout'), recordType: 'constructor' }, /does not know/],
    [record('workout', { updatedAt: 'yesterday' }), /timestamp/],
    [record('workout', { date: '2027-02-30' }), /Date must be a real date/],
    [record('workout', { id: 'a/b' }), /An id has/],
    [record('family'), /not your family/],
    [record('member'), /only your own name/],
  ])('rejects %j', async (pushed, reason) => {
    expect((await parent.push(pushed)).rejected).toMatchObject([{ reason: expect.stringMatching(reason) }]);
  });

  test('text is tidied, and stays text', async () => {
    const workout = record('workout', {
      title: "  Run');\tdrop table workouts;-- ",
      notes: 'a\r\nb\0\uD83D',
      updatedAt: '2020-01-01T02:00:00+02:00',
    });
    await parent.push(workout);
    expect(await parent.find('workout', workout.id)).toMatchObject({
      title: "Run'); drop table workouts;--",
      notes: 'a\nb\uFFFD',
      updatedAt: at(0),
    });
  });

  test('an athlete cannot delete an athlete or change a coach', async () => {
    await parent.push(record('athlete'));
    const { rejected } = await athlete.push(
      deletionOf(record('athlete'), at(1)),
      record('coachContact'),
      record('reportSchedule'),
    );
    expect(rejected.map(({ reason }) => reason)).toEqual([
      'Only a parent can delete this.',
      ...Array(2).fill('Only a parent can change this.'),
    ]);
  });

  test('a push cannot write what the server owns', async () => {
    const video = record('video', { source: 'upload', url: null, storageKey: 'stolen' });
    await parent.push(video);
    expect(await parent.find('video', video.id)).not.toHaveProperty('storageKey');
  });

  test('families that use the same ids never see each other', async () => {
    const [stranger] = await server.newFamily();
    await parent.push(record('athlete'));
    await stranger!.push({ ...deletionOf(record('athlete'), at(9)), familyId: parent.familyId });
    expect(await parent.find('athlete', 'sam')).toMatchObject({ name: 'Sam' });
    expect(await stranger!.find('athlete', 'sam')).not.toHaveProperty('name');
  });

  test('a cursor that the server never issued asks for a resync', async () => {
    const { cursor } = await parent.push(record('athlete'));
    expect(await parent.pull(cursor + 5)).toMatchObject({ resync: true, records: [] });
    expect((await parent.call('GET', `/sync/pull?since=${cursor}&seen=${cursor + 5}`)).body).toMatchObject({
      resync: true,
    });
  });

  test('refuses a call without a token, and a body that is no batch', async () => {
    expect(await call(server.url, 'wrong', 'GET', '/sync/pull')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
    for (const body of [{}, Array(501).fill(record('workout'))]) {
      expect(await parent.call('POST', '/sync/push', body)).toMatchObject({ status: 400, body: { code: 'invalid' } });
    }
  });
});
