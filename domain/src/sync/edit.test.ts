import { at, record, VALID_FIELDS } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { RecordType, SyncRecord } from '../records/registry';
import { coversUnseenEdit, deleteRecord, eraseRecord, isExpired, isRestorable, restoreRecord } from './deletion';
import { applyEdit, dismissVersion } from './edit';
import { getOtherVersions, hasOtherVersions } from './long-text';
import { mergeRecords } from './merge';

const DAY_MS = 86_400_000;
const review = record('gameReview', { reflection: 'Start' });
const getTime = (second: number) => Date.parse(at(second));
const editRecord = (stored: SyncRecord, changes: object, second: number, seen = stored) =>
  applyEdit(stored, { recordType: stored.recordType as RecordType, id: stored.id, changes, seen }, at(second));
const getReflections = (merged: SyncRecord) => [
  merged.reflection,
  ...getOtherVersions(merged, 'reflection').map(({ text }) => text),
];

function createReview(stored: SyncRecord | undefined, changes: object, second: number) {
  const defaults = { ...VALID_FIELDS.gameReview, teamScore: 0, oppScore: 0, goals: 0 };
  return applyEdit(stored, { recordType: 'gameReview', id: review.id, changes, defaults, seen: undefined }, at(second));
}

describe('fields', () => {
  test.each<[RecordType, object, object]>([
    ['gameReview', { teamScore: 3, oppScore: 1, goals: 2 }, { minutesPlayed: 45 }],
    ['event', { location: 'North field' }, { title: 'Final' }],
    ['athlete', { club: 'Riverside' }, { jerseyNumber: 9 }],
    ['actionStep', { done: true }, { text: '30 shots' }],
    ['video', { title: 'Header' }, { highlight: true }],
  ])('concurrent edits to different fields of a %s both stay', (type, first, second) => {
    const stored = record(type);
    expect(mergeRecords(editRecord(stored, first, 1), editRecord(stored, second, 2))).toMatchObject({
      ...first,
      ...second,
    });
  });

  test('reports that were turned off stay off when another phone changes the hour', () => {
    const schedule = record('reportSchedule', { enabled: true, recipientIds: ['rivera', 'chen'] });
    const turnedOff = editRecord(schedule, { enabled: false, recipientIds: ['chen'] }, 1);
    const merged = mergeRecords(turnedOff, editRecord(schedule, { hour: 9 }, 2));
    expect(merged).toMatchObject({ enabled: false, recipientIds: ['chen'], hour: 9 });
  });

  test('a prefilled score loses to one that was entered earlier', () => {
    const merged = mergeRecords(
      createReview(undefined, { teamScore: 4, oppScore: 2 }, 1),
      createReview(undefined, { goals: 1 }, 2),
    );
    expect(merged).toMatchObject({ teamScore: 4, oppScore: 2, goals: 1 });
  });

  test('prefilled values leave a stored record unchanged', () => {
    expect(createReview(review, {}, 1)).toBe(review);
  });

  test('a goal’s levels come from one edit', () => {
    const goal = record('goal', { currentLevel: 2, targetLevel: 4 });
    const merged = mergeRecords(editRecord(goal, { currentLevel: 3 }, 1), editRecord(goal, { targetLevel: 3 }, 2));
    expect(merged).toMatchObject({ currentLevel: 2, targetLevel: 3 });
  });

  test('a save that conflicts with an edit that arrived meanwhile overrides only that field group', () => {
    const goal = record('goal', { currentLevel: 2, targetLevel: 4 });
    const arrived = editRecord(goal, { currentLevel: 3, title: 'Theirs' }, 1);
    expect(editRecord(arrived, { targetLevel: 3 }, 2, goal)).toMatchObject({
      currentLevel: 2,
      targetLevel: 3,
      title: 'Theirs',
    });
  });

  test('an edit stamps only the changed field', () => {
    const { stamps } = editRecord(review, { goals: 2, rating: review.rating }, 5);
    expect(stamps).toEqual({ fields: at(0), byField: { goals: at(5) }, prose: { reflection: { at: at(0) } } });
  });

  test('an edit that changes no value returns the stored record', () => {
    expect(editRecord(review, { goals: 1, reflection: ' Start ' }, 5)).toBe(review);
  });

  test('a record that is created without defaults has no stamps', () => {
    expect(
      applyEdit(undefined, { recordType: 'gameReview', id: review.id, changes: review, seen: undefined }, at(0)),
    ).toEqual(review);
  });
});

describe('values from a newer release', () => {
  const stamps = { fields: at(0), prose: { diary: { at: at(1), others: [{ at: at(0), text: 'Sore' }] } } };
  const unknownValues = { category: 'swimming', surface: { name: 'pool' }, diary: 'Fresh' };
  const workout = record('workout', { ...unknownValues, updatedAt: at(1), stamps });

  test('survive an edit', () => {
    expect(editRecord(workout, { title: 'Laps' }, 2)).toMatchObject({ ...unknownValues, title: 'Laps', stamps });
  });

  test('do not let another unknown value be entered', () => {
    expect(() => editRecord(workout, { category: 'rowing' }, 2)).toThrow();
  });

  test('do not turn off a rule that spans fields', () => {
    expect(() => editRecord(record('event', { type: 'tryout' }), { end: '2027-03-10T09:00' }, 1)).toThrow(
      'End time must be after',
    );
  });
});

describe('long text', () => {
  test('any order of the same edits keeps exactly each phone’s last text', () => {
    const anyEditTimes = fc.uniqueArray(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 3 });
    const property = fc.property(
      fc.array(anyEditTimes, { minLength: 1, maxLength: 3 }),
      fc.gen(),
      (times, generate) => {
        const histories = times.map((seconds, phone) => {
          const copies = [review];
          for (const second of [...seconds].sort())
            copies.push(editRecord(copies.at(-1)!, { reflection: `${phone} at ${second}` }, second));
          return copies;
        });
        const pushes = [...histories.flat(), ...histories.flat()];
        const merged = generate(fc.shuffledSubarray, pushes, { minLength: pushes.length }).reduce(mergeRecords);
        expect(getReflections(merged).sort()).toEqual(histories.map((history) => history.at(-1)?.reflection));
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('a text that arrived while the form was open becomes another version', () => {
    const saved = editRecord(editRecord(review, { reflection: 'Theirs' }, 1), { reflection: 'Mine' }, 2, review);
    expect(getReflections(saved)).toEqual(['Mine', 'Theirs']);
  });

  const theirs = editRecord(review, { reflection: 'Theirs' }, 1);
  const conflict = mergeRecords(theirs, editRecord(review, { reflection: '' }, 2));

  test('clearing a text keeps a concurrent one', () => {
    expect(getReflections(conflict)).toEqual([undefined, 'Theirs']);
  });

  test('a stale copy does not bring a dismissed version back', () => {
    const dismissed = dismissVersion(conflict, 'reflection', getOtherVersions(conflict, 'reflection')[0]!);
    expect(getReflections(mergeRecords(dismissed, theirs))).toEqual([undefined]);
  });

  test('the same text from two phones counts as one version', () => {
    const merged = mergeRecords(theirs, editRecord(review, { reflection: 'Theirs' }, 2));
    expect([merged, editRecord(merged, { reflection: 'Next' }, 3)].some(hasOtherVersions)).toBe(false);
  });
});

describe('deleting', () => {
  const written = editRecord(review, { reflection: 'I kept going' }, 1);
  const deleted = mergeRecords(written, deleteRecord(review, getTime(2), 'parent'));

  test('a restore brings back a text that the deleter never saw', () => {
    expect(restoreRecord(deleted, getTime(3))).toMatchObject({ deleted: false, reflection: 'I kept going' });
  });

  test.each([
    ['had not seen it', review, true],
    ['had seen it', written, false],
    ['made a later edit without seeing it', editRecord(review, { goals: 2 }, 2), true],
    ['made an edit with the same timestamp', editRecord(review, { goals: 2 }, 1), true],
  ])('whether an edit was covered unseen when the deleter %s', (_case, deleterCopy, expected) => {
    expect(coversUnseenEdit(mergeRecords(written, deleteRecord(deleterCopy, getTime(3), 'parent')), at(1))).toBe(
      expected,
    );
  });

  test('a newer edit revives the record with every other edit', () => {
    expect(mergeRecords(deleted, editRecord(review, { goals: 3 }, 3))).toMatchObject({
      deleted: false,
      goals: 3,
      reflection: 'I kept going',
    });
  });

  test('a new record under a deleted id shows the values of its form', () => {
    expect(mergeRecords(deleted, createReview(deleted, { goals: 3 }, 3))).toMatchObject({
      teamScore: 0,
      oppScore: 0,
      goals: 3,
    });
  });

  test('a new record under a deleted id keeps the deleted text as another version', () => {
    expect(getReflections(createReview(deleted, {}, 3))).toEqual([undefined, 'I kept going']);
  });

  test('a stale copy does not refill a record that was erased before it was created again', () => {
    expect(getReflections(mergeRecords(createReview(eraseRecord(deleted), {}, 3), written))).toEqual([undefined]);
  });

  test('a later delete of a stale copy does not refill an erased record', () => {
    expect(isRestorable(mergeRecords(eraseRecord(deleted), deleteRecord(written, getTime(9), 'parent')))).toBe(false);
  });

  test.each(['athlete', 'coachContact', 'calendarFeed'] as const)('a deleted %s is erased at once', (type) => {
    expect(deleteRecord(record(type), getTime(1), 'parent')).not.toHaveProperty('name');
  });

  test('content expires 30 days after the delete', () => {
    const expiry = getTime(2) + 30 * DAY_MS;
    expect([isExpired(deleted, expiry - 1), isExpired(deleted, expiry)]).toEqual([false, true]);
  });
});
