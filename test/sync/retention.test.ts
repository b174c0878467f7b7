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
