import { at, bookOf, deletionOf, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareText } from '../lists';
import { Book } from './book';
import { keyOf, type SyncRecord } from './registry';

test('editing an athlete keeps the identity of their lists', () => {
  const book = bookOf(record('workout'));
  const workouts = book.list('workout', 'sam');
  expect(book.with([record('athlete', { name: 'Samuel' })]).list('workout', 'sam')).toBe(workouts);
});

test('a record of one athlete keeps the identity of another athlete’s list', () => {
  const book = bookOf(record('athlete', { id: 'mia' }), record('workout'));
  const workouts = book.list('workout', 'sam');
  expect(book.with([record('workout', { athleteId: 'mia' })]).list('workout', 'sam')).toBe(workouts);
});

test('a change leaves the previous book’s lists as they were', () => {
  const workout = record('workout');
  const book = bookOf(workout);
  book.list('workout', 'sam');
  book.with([deletionOf(workout, at(1)), record('workout')]);
  expect(book.list('workout', 'sam')).toEqual([workout]);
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
  forgotten: fc.array(anyRecord, { maxLength: 1 }),
});

function readLists(book: Book) {
  const lists = IDS.flatMap((id) => [
    book.list('athlete'),
    book.list('goal', id),
    book.list('actionStep', id),
    book.list('skillRating', id),
    book.listBy('skillRating', 'skillId', id),
  ]);
  return lists.map((list) => [...list].sort((a, b) => compareText(a.id, b.id)));
}

test('incrementally updated lists equal those of a book built from scratch', () => {
  fc.assert(
    fc.property(fc.array(anyChange, { minLength: 30, maxLength: 30 }), (changes) => {
      let book = Book.empty;
      const expectedRecords = new Map<string, SyncRecord>();
      for (const { records, forgotten } of changes) {
        book = book.with(records, forgotten);
        for (const changed of records) expectedRecords.set(keyOf(changed), changed);
        for (const removed of forgotten) expectedRecords.delete(keyOf(removed));
        expect(readLists(book)).toEqual(readLists(Book.empty.with(expectedRecords.values())));
      }
    }),
  );
});
