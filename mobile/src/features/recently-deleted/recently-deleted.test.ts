import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteReview } from '@/features/games/review-actions';
import { startDeletionWorker } from '@/store/deletion-worker';
import { COVERING_DELETIONS } from '@/store/settings/deletions';
import { listCoveredEdits } from './covered-edits';
import { eraseItems, listDeletedItems, restoreItem } from './recently-deleted-model';

const DAY_MS = 86_400_000;

const server = await startMemoryServer();
afterAll(() => server.stop());

let parent: TestPhone;
let athlete: TestPhone;

async function syncAll() {
  for (const phone of [parent, athlete, parent]) await phone.sync();
}

beforeEach(async () => {
  parent = await TestPhone.start(server, server.admit('parent'));
  athlete = await TestPhone.start(server, server.admit('athlete', parent.session.familyId));
  server.seed(parent.session.familyId, [
    record('member', { id: parent.session.memberId, role: 'parent' }),
    record('athlete'),
    record('gameReview', { id: 'game', strengths: 'Brave tackles' }),
    record('goal', { id: 'goal' }),
    record('actionStep', { id: 'step' }),
    record('eventSeries', { id: 'series' }),
    record('coachContact', { id: 'coach' }),
  ]);
  for (const phone of [parent, athlete]) startDeletionWorker(phone.session, phone.device);
  // The parent's delete is then always later than the athlete's edit.
  parent.clockError = 60_000;
  await syncAll();
});

const listItems = (phone: TestPhone) => listDeletedItems(phone.recordSet, phone.device.now());
const listNotices = ({ recordSet, session }: TestPhone) =>
  listCoveredEdits(recordSet, session.settings.get(COVERING_DELETIONS), session.memberId);

async function readStorage(phone: TestPhone) {
  await phone.session.localStore.flush();
  return [...phone.storage.items.values()].join();
}

async function deleteGame() {
  parent.records.remove('gameReview', 'game');
  await syncAll();
}

describe('a review that was deleted with its game log', () => {
  beforeEach(() => {
    parent.records.save('gameLog', 'log', { ...VALID_FIELDS.gameLog, gameId: 'game' });
    deleteReview(parent.session, 'game');
  });

  test('is one item', () => {
    expect(listItems(parent)).toMatchObject([{ record: { recordType: 'gameReview' } }]);
  });

  test('is restored with the log', () => {
    restoreItem(parent.records, listItems(parent)[0]!);
    expect(parent.recordSet.get('gameLog', 'log')).toBeDefined();
  });

  test('is erased with the log', () => {
    eraseItems(parent.records, listItems(parent));
    expect(parent.recordSet.listRestorable()).toEqual([]);
  });
});

describe('the list', () => {
  test('says who deleted a record', async () => {
    await deleteGame();
    expect(listItems(athlete)).toMatchObject([{ record: { id: 'game' }, deletedBy: parent.session.memberId }]);
  });

  test('restores a record on every phone', async () => {
    await deleteGame();
    restoreItem(athlete.records, listItems(athlete)[0]!);
    await syncAll();
    expect(parent.recordSet.get('gameReview', 'game')?.strengths).toBe('Brave tackles');
    expect(listItems(parent)).toEqual([]);
  });

  test('restores a step with its deleted goal', () => {
    parent.records.remove('actionStep', 'step');
    parent.records.remove('goal', 'goal');
    parent.records.restore('actionStep', 'step');
    expect(parent.recordSet.list('actionStep', 'goal')).toHaveLength(1);
  });

  test('omits a coach contact', () => {
    parent.records.remove('coachContact', 'coach');
    expect(listItems(parent)).toEqual([]);
  });

  test('omits an undone sideline press', () => {
    parent.records.save('gameLog', 'log', VALID_FIELDS.gameLog);
    parent.records.save('gameLogEntry', 'press', VALID_FIELDS.gameLogEntry);
    parent.records.remove('gameLogEntry', 'press');
    expect(listItems(parent)).toEqual([]);
  });

  test('omits the records of a deleted athlete', async () => {
    await deleteGame();
    parent.records.remove('athlete', 'sam');
    expect(listItems(parent)).toEqual([]);
  });
});

describe('erasure', () => {
  test('by a parent removes the content from every phone', async () => {
    await deleteGame();
    eraseItems(parent.records, listItems(parent));
    await syncAll();
    for (const phone of [parent, athlete]) expect(await readStorage(phone)).not.toContain('Brave tackles');
  });

  test.each([
    [29, true],
    [31, false],
  ])('after %i days without a connection leaves the content stored: %s', async (dayCount, isStored) => {
    await deleteGame();
    athlete.clockError = dayCount * DAY_MS;
    athlete.signals.emit('foreground', true);
    expect((await readStorage(athlete)).includes('Brave tackles')).toBe(isStored);
  });

  test('on a phone whose clock is a year ahead leaves the record restorable for others', async () => {
    athlete.clockError = 365 * DAY_MS;
    await deleteGame();
    await syncAll();
    expect(listItems(parent)).toHaveLength(1);
  });
});

describe('a delete that covers an edit', () => {
  beforeEach(() => athlete.records.save('gameReview', 'game', { reflection: 'My best game' }));

  test.each([
    ['unsent', async () => {}],
    ['already synced', () => athlete.sync()],
  ])('is reported to the author of the %s edit', async (_state, prepare) => {
    await prepare();
    await deleteGame();
    expect(listNotices(athlete)).toMatchObject([{ deleterName: 'Alex', title: 'Game review: Northside' }]);
    expect(listNotices(parent)).toEqual([]);
  });

  test('is not reported if the deleter had seen the edit', async () => {
    await syncAll();
    await deleteGame();
    expect(listNotices(athlete)).toEqual([]);
  });

  test('is reverted by Restore, with the edit', async () => {
    await deleteGame();
    listNotices(athlete)[0]!.restore(athlete.session);
    await syncAll();
    expect(parent.recordSet.get('gameReview', 'game')?.reflection).toBe('My best game');
    expect(listNotices(athlete)).toEqual([]);
  });

  test('is not reported again after a dismissal and a restart', async () => {
    await deleteGame();
    listNotices(athlete)[0]!.dismiss(athlete.session);
    await athlete.session.localStore.flush();
    await athlete.restart();
    startDeletionWorker(athlete.session, athlete.device);
    expect(listNotices(athlete)).toEqual([]);
  });

  test('is reported when it hides an unsent child record', async () => {
    athlete.records.save('actionStep', 'new-step', VALID_FIELDS.actionStep);
    parent.records.remove('goal', 'goal');
    await syncAll();
    expect(listNotices(athlete)).toMatchObject([{ title: 'Goal: Finish with my left' }]);
  });
});

describe('a goal’s delete after a synced tick of its step', () => {
  beforeEach(async () => {
    athlete.records.save('actionStep', 'step', { done: true });
    await athlete.sync();
  });

  test('is reported if the deleter had not seen the tick', async () => {
    parent.records.remove('goal', 'goal');
    await syncAll();
    expect(listNotices(athlete)).toMatchObject([{ title: 'Goal: Finish with my left' }]);
  });

  test('is not reported if the deleter had seen the tick', async () => {
    await parent.sync();
    parent.records.remove('goal', 'goal');
    await syncAll();
    expect(listNotices(athlete)).toEqual([]);
  });
});
