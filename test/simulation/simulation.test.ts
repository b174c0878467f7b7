import { RECORD_TYPES } from '@cleatbook/domain/records/registry';
import { expect, test } from 'vitest';
import { at, deletionOf, record } from '../support/records';
import { runHistories } from './history';
import { checkHistory, type Operation, type Row } from './oracle';
import { MODELED_TYPES } from './type-models';

const athlete = record('athlete');
const review = record('gameReview');

function checkOutcome(operations: Operation[], outcome: Row) {
  const stored = [athlete, outcome];
  const snapshots = [{ stored, visible: stored.filter(({ deleted }) => !deleted) }];
  checkHistory({ operations, snapshots, restoredSnapshots: snapshots, wasDatabaseRestored: false });
}

function createEdit(field: string, value: unknown, second: number): Operation {
  const values = { [field]: value };
  return { row: { ...review, ...values, updatedAt: at(second) }, values, changedField: field, isSaved: true };
}

test('the simulation models every record type', () => {
  expect(MODELED_TYPES.toSorted()).toEqual(RECORD_TYPES.toSorted());
});

test('the oracle fails a history in which an edit overwrote another field', () => {
  const [first, second] = [createEdit('teamScore', 3, 1), createEdit('minutesPlayed', 45, 2)];
  expect(() => checkOutcome([first, second], second.row)).toThrow(/teamScore of .* is 2, not 3/);
});

test('the oracle fails a history in which deleted text cannot be restored', () => {
  const write = { row: review, written: { field: 'reflection', text: 'I kept going' }, isSaved: true };
  const tombstone = deletionOf(review, at(1));
  expect(() => checkOutcome([write, { row: tombstone, isSaved: true }], tombstone)).toThrow('"I kept going" was lost');
});

test('three phones lose nothing, whatever goes wrong', { timeout: 240_000 }, async () => {
  expect(await runHistories(Array.from({ length: 40 }, (_, index) => index + 1))).toEqual([]);
});
