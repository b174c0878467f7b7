import { record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { compareText, groupBy } from '../lists';
import { runToCompletion } from '../tasks';
import { summarizeGroup } from './deferred-group';
import { RecordSet } from './record-set';
import { getDefinition, getRecordKey, type SyncRecord } from './registry';

const PARENTS = ['a', 'b'].flatMap((id) => [record('athlete', { id }), record('skill', { id })]);

function createGroup(records: SyncRecord[]) {
  const { recordType } = records[0]!;
  return { recordType, ...summarizeGroup(recordType, records)!, read: () => records };
}

const sortByKey = (records: readonly SyncRecord[]) =>
  [...records].sort((a, b) => compareText(getRecordKey(a), getRecordKey(b)));

const anyId = fc.constantFrom('a', 'b', 'c', 'd', 'ab', 'bc', 'e', 'f');
const anyParentId = fc.constantFrom('a', 'b');
const anyDay = fc.integer({ min: 1, max: 6 }).map((day) => `2020-01-0${day}`);
const anyType = fc.constantFrom('workout', 'skillRating', 'skillRating', 'video', 'videoMoment');
const anyRecord = fc
  .record({
    type: anyType,
    id: anyId,
    athleteId: anyParentId,
    skillId: anyParentId,
    videoId: anyId,
    eventId: fc.option(anyId),
    date: anyDay,
    ratedAt: anyDay,
    deleted: fc.constantFrom(false, false, false, false, true),
  })
  .map(({ type, ...fields }) => record(type, fields));
const anyStore = fc.uniqueArray(fc.record({ stored: anyRecord, groupNumber: fc.nat(4) }), {
  selector: ({ stored }) => getRecordKey(stored),
  minLength: 15,
  maxLength: 25,
});

/** Each operation returns the next record set or the result of a query. */
const anyOperation = fc.oneof(
  fc.tuple(anyType, anyId).map(
    ([type, id]) =>
      (recordSet: RecordSet) =>
        recordSet.get(type, id),
  ),
  fc.tuple(anyType, anyId).map(
    ([type, id]) =>
      (recordSet: RecordSet) =>
        recordSet.stored(type, id),
  ),
  fc.tuple(anyType, anyId).map(
    ([type, id]) =>
      (recordSet: RecordSet) =>
        sortByKey(recordSet.list(type, id)),
  ),
  anyId.map((id) => (recordSet: RecordSet) => sortByKey(recordSet.listBy('workout', 'eventId', id))),
  anyDay.map((day) => (recordSet: RecordSet) => sortByKey(recordSet.listBy('workout', 'date', day))),
  fc.constant((recordSet: RecordSet) => sortByKey(recordSet.listRestorable())),
  anyRecord.map((changed) => (recordSet: RecordSet) => recordSet.with([changed])),
  anyRecord.map((removed) => (recordSet: RecordSet) => recordSet.with([], [removed])),
  fc.tuple(anyParentId, anyParentId, anyDay).map(([skillId, ownerId, from]) => (recordSet: RecordSet) => {
    const ratings = recordSet
      .listRecentBy('skillRating', 'skillId', skillId, { ownerId, from })
      .filter(({ athleteId }) => athleteId === ownerId);
    const earlierDays = ratings.map(({ ratedAt }) => ratedAt).filter((day) => day <= from);
    const firstPromisedDay = earlierDays.sort().at(-1) ?? '';
    return sortByKey(ratings.filter(({ ratedAt }) => ratedAt >= firstPromisedDay));
  }),
);

test('deferred groups change the result of no query', () => {
  fc.assert(
    fc.property(anyStore, fc.array(anyOperation, { minLength: 8 }), (store, operations) => {
      const records = [...PARENTS, ...store.map(({ stored }) => stored)];
      const canDefer = ({ deleted, recordType }: SyncRecord) => !deleted && !!getDefinition(recordType)?.historyField;
      const groups = groupBy(
        store.filter(({ stored }) => canDefer(stored)),
        ({ stored, groupNumber }) => stored.recordType + groupNumber,
      );
      const deferredGroups = Array.from(groups.values(), (items) => createGroup(items.map(({ stored }) => stored)));
      let loadedSet = runToCompletion(RecordSet.build([records]));
      let deferredSet = runToCompletion(RecordSet.build([records.filter((item) => !canDefer(item))], deferredGroups));

      for (const runOperation of operations) {
        const [expected, actual] = [runOperation(loadedSet), runOperation(deferredSet)];
        if (expected instanceof RecordSet) [loadedSet, deferredSet] = [expected, actual as RecordSet];
        else expect(actual).toEqual(expected);
      }
      expect(sortByKey(deferredSet.listStored())).toEqual(sortByKey(loadedSet.listStored()));
    }),
    { numRuns: 300 },
  );
});

test('listRecent reads no group before the one with the last earlier record', () => {
  const groups = ['2018-05-01', '2019-05-01'].map((date) => createGroup([record('workout', { athleteId: 'a', date })]));
  const readOldest = vi.spyOn(groups[0]!, 'read');
  const recordSet = runToCompletion(RecordSet.build([PARENTS], groups));
  expect(recordSet.listRecent('workout', 'a', '2027-01-01')).toMatchObject([{ date: '2019-05-01' }]);
  expect(readOldest).not.toHaveBeenCalled();
});

test('a list keeps its identity while another athlete’s groups are loaded', () => {
  const groups = ['a', 'b'].map((athleteId) => createGroup([record('workout', { athleteId })]));
  const recordSet = runToCompletion(RecordSet.build([PARENTS], groups));
  const workouts = recordSet.list('workout', 'a');
  expect(recordSet.loadNextGroups()).toBe(true);
  expect(recordSet.list('workout', 'a')).toBe(workouts);
});
