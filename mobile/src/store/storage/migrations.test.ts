import { formatResult } from '@cleatbook/domain/games/results';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { getSkillLevel } from '@cleatbook/domain/skills/levels';
import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { validatePush } from '@cleatbook/domain/sync/validate-push';
import draftsV1 from '@cleatbook/test/samples/store-1-drafts.json';
import storeV1 from '@cleatbook/test/samples/store-1.json';
import storeV2 from '@cleatbook/test/samples/store-2.json';
import { MemoryStorage, TestPhone } from '@cleatbook/test/support/phone';
import { describe, expect, test } from 'vitest';
import { listDrafts } from '../drafts';
import { LocalStore } from '../local-store';
import { DRAFTS } from '../settings/drafts';
import { SYNC_ENABLED } from '../settings/sync';
import { LOCAL_CLIPS } from '../settings/videos';
import { STORE_FORMAT } from './formats';

const NOW = Date.UTC(2027, 2, 11);
const openSample = (sample: object) => TestPhone.startFromSample(sample, NOW);

function readContent({ recordStore, settings }: LocalStore) {
  const { recordSet, queue } = recordStore.state.getState();
  const records = Object.fromEntries(recordSet.listStored().map((record) => [getRecordKey(record), record]));
  return { records, queue, checkpoint: recordStore.checkpoint, drafts: settings.get(DRAFTS) };
}

describe.each([
  [1, storeV1],
  [2, storeV2],
])('a store of format %i', (_format, sample) => {
  test('has every record', async () => {
    const { recordSet } = await openSample(sample);
    for (const { record } of storeV1['cleatbook/family/chunk/0'].entries)
      expect(recordSet.stored(record.recordType, record.id)).toEqual(record);
  });

  test('gives the same derived results', async () => {
    const { recordSet } = await openSample(sample);
    const review = recordSet.get('gameReview', 'gameReview')!;
    const practices = occurrencesBetween(recordSet, 'sam', '2027-03-11', '2027-03-23', '2027-03-11');
    expect(practices.map(({ day }) => day)).toEqual(['2027-03-11', '2027-03-18', '2027-03-23']);
    expect(getSkillLevel(recordSet, 'sam', recordSet.get('skill', 'close-control')!).stars).toBe(3);
    expect(formatResult(review)).toContain('2–1');
    expect(getOtherVersions(review, 'reflection')).toMatchObject([{ text: 'A hard game' }]);
  });

  test('keeps its sync state', async () => {
    const { queue, session } = await openSample(sample);
    expect(queue.map(({ rejected }) => rejected)).toEqual([undefined, 'Only a parent can change this.', undefined]);
    expect(session.recordStore.checkpoint).toEqual({ cursor: 1577836800000, seen: 1577836800000, memberId: 'member' });
    expect(session.settings.get(SYNC_ENABLED)).toBe(false);
  });
});

test('a store of format 2 keeps its draft', async () => {
  const { recordSet, session } = await openSample(storeV2);
  expect(listDrafts(recordSet, session.settings.get(DRAFTS))).toMatchObject([
    { title: 'Workout: Easy Run', changes: { notes: 'Windy' } },
  ]);
});

test('a deleted record of format 2 can be restored', async () => {
  const phone = await openSample(storeV2);
  phone.records.restore('workout', 'deleted');
  expect(phone.recordSet.get('workout', 'deleted')).toMatchObject({ title: 'Easy Run' });
});

test('format 1 drafts are keyed by their record', async () => {
  const { recordSet, session } = await openSample(draftsV1);
  const drafts = listDrafts(recordSet, session.settings.get(DRAFTS));
  expect(drafts.map((draft) => [getRecordKey(draft), draft.route.pathname, draft.route.params, draft.changes])).toEqual(
    expect.arrayContaining([
      ['gameReview/reviewed', '/review', { id: 'reviewed' }, { reflection: 'Tired, but I kept going' }],
      ['gameReview/game', '/review', { id: 'game' }, { teamScore: 3, strengths: 'Good passing' }],
      ['workout/new-workout', '/workout', { athleteId: 'sam' }, { title: 'Hill sprints' }],
      ['event/series:2027-03-11', '/event', { athleteId: 'sam', id: 'series:2027-03-11' }, { notes: 'Bring water' }],
      ['event/new-event', '/event', { athleteId: 'sam', day: '2027-03-14' }, { title: 'Team photo' }],
      ['feedEventNote/cup', '/event', { athleteId: 'sam', id: 'cup' }, { notes: 'White socks' }],
    ]),
  );
});

test('a format 1 draft remembers the text that it replaces', async () => {
  const { session } = await openSample(draftsV1);
  expect(session.settings.get(DRAFTS)['gameReview/reviewed']?.seenTexts).toMatchObject({
    reflection: { text: 'Tired' },
  });
});

test('a format 1 upload queue is kept', async () => {
  const { session } = await openSample(draftsV1);
  expect(session.settings.get(LOCAL_CLIPS)).toMatchObject(draftsV1['cleatbook/family/value/heldClips']);
});

test('unusable event times of format 1 are repaired', async () => {
  const { recordSet } = await openSample(draftsV1);
  expect(recordSet.get('event', 'fraction')?.end).toBe('2027-03-12T18:59:59.999Z');
  expect(recordSet.get('feedEvent', 'endless')?.end).toBe('2199-12-31T23:59');
});

test('changes to format 1 records stamped in the year 8999 pass the server’s validation', async () => {
  const phone = await openSample(draftsV1);
  phone.records.remove('workout', 'far-future');
  const { accepted } = validatePush(
    phone.queue.map(({ record }) => record),
    { ...phone.session, role: 'parent' },
    NOW,
  );
  expect(accepted).toMatchObject([{ title: 'Win more headers' }, { recordType: 'workout', deleted: true }]);
});

test('a migrated store has no key or chunk of format 1 left', async () => {
  const { session, storage } = await openSample(draftsV1);
  await session.localStore.flush();
  expect([...storage.items].join()).not.toMatch(/value\/(cursor|memberId|draft\/)|"format":1/);
});

test.each(Array.from({ length: 13 }, (_, index) => index))(
  'a kill after %i writes of the migration loses nothing',
  async (writeCount) => {
    const expected = readContent((await openSample(draftsV1)).session.localStore);
    const storage = new MemoryStorage(Object.entries(draftsV1).map(([key, value]) => [key, JSON.stringify(value)]));
    const snapshots: MemoryStorage[] = [];
    storage.beforeWrite = () => snapshots.push(new MemoryStorage(storage.items));
    await (await LocalStore.open(storage, 'family', NOW)).close();
    expect(readContent(await LocalStore.open(snapshots[writeCount] ?? storage, 'family', NOW))).toEqual(expected);
  },
);

test.each([
  { 'cleatbook/family/chunk/0': { format: STORE_FORMAT + 1 } },
  { 'cleatbook/family/value/format': STORE_FORMAT + 1 },
])('a store from a newer release is left as it is: %j', async (sample) => {
  const phone = await openSample(sample);
  expect(phone.app.state.getState()).toMatchObject({
    phase: 'unreadable',
    reason: expect.stringContaining('Update the app'),
  });
  expect(phone.storage.items.size).toBe(1);
});
