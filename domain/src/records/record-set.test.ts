import { at, createRecordSet, deletionOf, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareText } from '../lists';
import { runToCompletion } from '../tasks';
import { RecordSet } from './record-set';
import { getRecordKey, type SyncRecord } from './registry';

test('editing an athlete keeps the identity of their lists', () => {
  const recordSet = createRecordSet(record('workout'));
  const workouts = recordSet.list('workout', 'sam');
  expect(recordSet.with([record('athlete', { name: 'Samuel' })]).list('workout', 'sam')).toBe(workouts);
});

test('a record of one athlete keeps the identity of another athlete’s list', () => {
  const recordSet = createRecordSet(record('athlete', { id: 'mia' }), record('workout'));
  const workouts = recordSet.list('workout', 'sam');
  expect(recordSet.with([record('workout', { athleteId: 'mia' })]).list('workout', 'sam')).toBe(workouts);
});

test('a change leaves the previous record set’s lists as they were', () => {
  const workout = record('workout');
  const recordSet = createRecordSet(workout);
  recordSet.list('workout', 'sam');
  recordSet.with([deletionOf(workout, at(1)), record('workout')]);
  expect(recordSet.list('workout', 'sam')).toEqual([workout]);
});

const IDS = ['a', 'b'];
const anyId = fc.constantFrom(...IDS);
const anyRecord = fc
  .record({
    type: fc.constantFrom('athlete', 'goal', 'actionStep', 'skill', 'skillRating'),
    id: anyId,
    athleteId: anyId,
    goalId: anyId,
    skillId: anyId,
    deleted: fc.constantFrom(false, false, false, true),
  })
  .map(({ type, ...fields }) => record(type, fields));
const anyChange = fc.record({
  records: fc.array(anyRecord, { maxLength: 4 }),
  removedRefs: fc.array(anyRecord, { maxLength: 1 }),
});

function readLists(recordSet: RecordSet) {
  const lists = IDS.flatMap((id) => [
    recordSet.list('athlete'),
    recordSet.list('goal', id),
    recordSet.list('actionStep', id),
    recordSet.list('skillRating', id),
    recordSet.listBy('skillRating', 'skillId', id),
  ]);
  return lists.map((list) => [...list].sort((a, b) => compareText(a.id, b.id)));
}

test('incrementally updated lists equal those of a record set built from scratch', () => {
  fc.assert(
    fc.property(fc.array(anyChange, { minLength: 30, maxLength: 30 }), (changes) => {
      let recordSet = RecordSet.empty;
      const expectedRecords = new Map<string, SyncRecord>();
      for (const { records, removedRefs } of changes) {
        recordSet = recordSet.with(records, removedRefs);
        for (const changed of records) expectedRecords.set(getRecordKey(changed), changed);
        for (const removed of removedRefs) expectedRecords.delete(getRecordKey(removed));
        expect(readLists(recordSet)).toEqual(
          readLists(runToCompletion(RecordSet.build([[...expectedRecords.values()]]))),
        );
      }
    }),
  );
});
