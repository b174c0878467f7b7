import { at, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { applyEdit, dismissVersion, otherVersions } from './edit';
import { merge } from './merge';

const review = record('gameReview', { reflection: 'Start' });
const edit = (stored: SyncRecord, changes: object, second: number, seen = stored) =>
  applyEdit(stored, { recordType: 'gameReview', id: stored.id, changes, seen }, at(second));
const texts = (merged: SyncRecord) => [
  merged.reflection,
  ...otherVersions(merged, 'reflection').map(({ text }) => text),
];

test('any order and any repeat of the same edits gives one record, with each phone’s last text and no replaced one', () => {
  const phones = fc.array(fc.uniqueArray(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(phones, fc.gen(), (times, generate) => {
      const histories = times.map((seconds, phone) => {
        let copy = review;
        return [...seconds]
          .sort()
          .map((second) => (copy = edit(copy, { reflection: `${phone} at ${second}`, goals: 2 + phone }, second)));
      });
      const sent = [...histories.flat(), ...histories.flat()];
      const merged = generate(fc.shuffledSubarray, sent, { minLength: sent.length }).reduce(merge, review);
      expect(merged).toEqual(histories.flat().reduce(merge, review));
      expect(texts(merged).sort()).toEqual(histories.map((history) => history.at(-1)?.reflection));
    }),
  );
});

test('an edit stamps only the parts that changed', () => {
  expect(edit(review, { reflection: 'Later' }, 5)).toMatchObject({ updatedAt: at(5), stamps: { fields: at(0) } });
  expect(edit(review, { goals: 2 }, 5).stamps).toEqual({ fields: at(5), prose: { reflection: { at: at(0) } } });
  expect(edit(review, { goals: 1, reflection: ' Start ' }, 5)).toEqual(review);
});

test('a text that arrived while the form was open is kept beneath the saved one', () => {
  const arrived = edit(review, { reflection: 'Theirs', goals: 3 }, 1);
  const saved = edit(arrived, { reflection: 'Mine' }, 2, review);
  expect([texts(saved), saved.goals]).toEqual([['Mine', 'Theirs'], 3]);
});

test('clearing a text unseen does not erase another person’s, and dismissing holds against a stale copy', () => {
  const theirs = edit(review, { reflection: 'Theirs' }, 1);
  const clash = merge(theirs, edit(review, { reflection: '' }, 2));
  expect(texts(clash)).toEqual([undefined, 'Theirs']);
  const settled = dismissVersion(clash, 'reflection', otherVersions(clash, 'reflection')[0]!);
  expect(texts(merge(settled, theirs))).toEqual([undefined]);
});
