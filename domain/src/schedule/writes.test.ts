import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { deleteRecord, restoreRecord } from '../sync/deletion';
import { applyEdit, getEditTimestamp } from '../sync/edit';
import { eventForm, openEvent } from './event-form';
import { type Write, writesToDelete, writesToSave } from './writes';

const DATE_ID = 'practice:2027-03-16';
const UNKNOWN_VALUES = { type: 'tryout', surface: 'turf' };
const recordSet = createRecordSet(record('eventSeries', { id: 'practice', notes: 'White kit', ...UNKNOWN_VALUES }));
const opened = openEvent(recordSet, 'sam', DATE_ID)!;

function applyWrites(writes: Write[]) {
  return writes.reduce((current, { changes, ...write }) => {
    const stored = current.stored(write.recordType, write.id);
    if (!changes) return current.with([deleteRecord(stored ?? write, 0, 'alex')]);
    const edit = { seen: undefined, ...write, changes };
    return current.with([applyEdit(stored, edit, getEditTimestamp(current, edit, 1000))]);
  }, recordSet);
}

test.each([
  ['allFuture', 'eventSeries', 'segment'],
  ['thisOne', 'event', DATE_ID],
] as const)('a series edit for %s keeps the values of a newer release', (scope, type, id) => {
  const values = eventForm(opened).parse({ ...opened.initial, location: 'North field' });
  const saved = applyWrites(writesToSave(recordSet, opened, values, scope, () => 'segment'));
  expect(saved.get(type, id)).toMatchObject({ ...UNKNOWN_VALUES, location: 'North field' });
});

test('one deleted date of a series can be restored', () => {
  const deleted = applyWrites(writesToDelete(opened, 'thisOne', () => 'unused')).stored('event', DATE_ID)!;
  expect(restoreRecord(deleted, 0)).toMatchObject({ deleted: false, start: '2027-03-16T17:00', notes: 'White kit' });
});
