import { RecordSet } from '@cleatbook/domain/records/record-set';
import { getDefinition, getParents, RECORD_TYPES } from '@cleatbook/domain/records/registry';
import { createTombstone } from '@cleatbook/domain/sync/deletion';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { type Client, createFamily } from '../support/client';
import { at, deletionOf, record } from '../support/records';
import { runJob, startServer } from '../support/server';

const DAY_MS = 86_400_000;

let now = Date.parse('2027-03-10T12:00Z');
const server = await startServer({ now: () => now });
afterAll(() => server.stop());

let family: Client;
beforeEach(async () => {
  family = await createFamily(server);
  await family.push(record('athlete'));
});

async function runJobAfterDays(dayCount: number, name: string) {
  now += dayCount * DAY_MS;
  await runJob(server, name);
}

async function readRows(tableName: string) {
  return (await server.context.pool.query(`select * from ${tableName} where family_id = $1`, [family.familyId])).rows;
}

describe('a deleted record', () => {
  const REVIEW = record('gameReview', { id: 'game', reflection: 'I kept going' });
  beforeEach(async () => {
    await family.push(REVIEW, deletionOf(REVIEW, at(1)));
  });

  test('keeps its content for 29 days by the server’s clock', async () => {
    await runJobAfterDays(29, 'findExpiredRecords');
    expect(await family.find('gameReview', 'game')).toMatchObject({ deleted: true, reflection: 'I kept going' });
  });

  test('is only a tombstone in the database after 30 days', async () => {
    await runJobAfterDays(30, 'findExpiredRecords');
    expect(await readRows('game_reviews')).toMatchObject([{ deleted: true, reflection: null, opponent: null }]);
  });

  test('is pulled again once it is erased', async () => {
    const { cursor } = await family.pull();
    await runJobAfterDays(30, 'findExpiredRecords');
    expect((await family.pull(cursor)).records).toEqual([
      { ...deletionOf(REVIEW, at(1)), athleteId: 'sam', updatedBy: family.memberId, stamps: { erasedAt: at(1) } },
    ]);
  });

  test('is not refilled by a resync after it is erased', async () => {
    const phoneCopy = await family.find('gameReview', 'game');
    await runJobAfterDays(30, 'findExpiredRecords');
    await family.push(phoneCopy, REVIEW);
    expect(JSON.stringify(await readRows('game_reviews'))).not.toContain('I kept going');
  });

  test('is not erased once it has been restored', async () => {
    await family.push({ ...REVIEW, updatedAt: at(2) });
    await runJobAfterDays(30, 'findExpiredRecords');
    expect(await family.find('gameReview', 'game')).toMatchObject({ deleted: false, reflection: 'I kept going' });
  });
});

test('a deleted goal’s steps are erased with it', async () => {
  const goal = record('goal');
  await family.push(goal, record('actionStep', { goalId: goal.id }), deletionOf(goal, at(1)));
  await runJobAfterDays(30, 'findExpiredRecords');
  expect(await readRows('action_steps')).toMatchObject([{ deleted: true, text: null }]);
});

test.for([
  ['goal', 'actionStep', 'goalId', 'text'],
  ['skill', 'skillRating', 'skillId', 'stars'],
  ['video', 'videoMoment', 'videoId', 'text'],
  ['gameLog', 'gameLogEntry', 'logId', 'kind'],
  ['evaluation', 'evaluationMark', 'evaluationId', 'stars'],
] as const)('an erased %s takes a late %s with it', async ([parentType, childType, parentField, contentField]) => {
  const parent = record(parentType);
  await family.push(parent, deletionOf(parent, at(1)));
  await runJobAfterDays(30, 'findExpiredRecords');
  await family.push(record(childType, { id: 'late', [parentField]: parent.id, updatedAt: at(2) }));
  const child = await family.find(childType, 'late');
  expect(child).toMatchObject({ deleted: true });
  expect(child).not.toHaveProperty(contentField);
});

test('a late step survives when the same push revives its erased goal', async () => {
  const goal = record('goal');
  await family.push(goal, deletionOf(goal, at(1)));
  await runJobAfterDays(30, 'findExpiredRecords');
  await family.push(record('actionStep', { id: 'late', goalId: goal.id }), { ...goal, updatedAt: at(2) });
  expect(await family.find('actionStep', 'late')).toMatchObject({ deleted: false });
});

test('deleting an athlete leaves no content in a record of any type beneath them', async () => {
  const belongsToAthlete = (type: string): boolean =>
    getParents(type).some((parent) => parent.type === 'athlete' || belongsToAthlete(parent.type));
  const records = RECORD_TYPES.filter(belongsToAthlete).map((type) => {
    const parentIds = getParents(type).map(({ field, type: parentType }) => [field, parentType]);
    const fields = { ...Object.fromEntries(parentIds), athleteId: 'sam', updatedBy: family.memberId };
    return record(type, getDefinition(type).idField ? fields : { ...fields, id: type });
  });
  await server.context.write(family.familyId, (write) => write.put(records));

  await family.push(deletionOf(record('athlete'), at(1)));

  const recordSet = RecordSet.empty.with(await family.pullAll());
  for (const { recordType, id } of records) {
    const stored = recordSet.stored(recordType, id)!;
    const tombstone = { ...createTombstone(stored, stored.updatedAt), stamps: { erasedAt: stored.updatedAt } };
    expect(stored).toEqual(tombstone);
  }
});

test('a deleted coach contact is erased at once', async () => {
  const coach = record('coachContact');
  await family.push(coach);
  await family.push(deletionOf(coach, at(1)));
  expect(await readRows('coach_contacts')).toMatchObject([{ deleted: true, name: null, email: null }]);
});

describe('after ten edits of one record', () => {
  let cursors: number[];
  beforeEach(async () => {
    cursors = [];
    for (let index = 1; index <= 10; index++)
      cursors.push(
        (await family.push(record('workout', { id: 'run', durationMin: index, updatedAt: at(index) }))).cursor,
      );
  });

  test('a recent cursor survives pruning', async () => {
    await runJobAfterDays(89, 'queueCursorPruning');
    expect(await family.pull(cursors[0])).toMatchObject({ records: [{ durationMin: 10 }], cursor: cursors.at(-1) });
  });

  test('the only old cursors that survive pruning are those that records still have', async () => {
    await runJobAfterDays(91, 'queueCursorPruning');
    const remaining = (await readRows('issued_cursors')).map(({ cursor }) => Number(cursor));
    expect(remaining.toSorted()).toEqual([expect.any(Number), expect.any(Number), cursors.at(-1)]);
  });

  test('a phone with a pruned cursor is told to resync', async () => {
    await runJobAfterDays(91, 'queueCursorPruning');
    expect(await family.pull(cursors[0])).toMatchObject({ resync: true });
  });

  test('a cursor lost in an old restore is still detected after pruning', async () => {
    const lostCursor = cursors.at(-1)! + 1000;
    await runJobAfterDays(91, 'queueCursorPruning');
    await family.push(record('workout'));
    expect(await family.pull(lostCursor)).toMatchObject({ resync: true });
  });
});
