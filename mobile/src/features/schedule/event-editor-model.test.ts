import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { openEventEditor } from './event-editor-model';

const TARGET = { athleteId: 'sam', id: 'series:2027-03-11', day: '2027-03-10' };
const createId = () => 'new';

function createDraft() {
  const { initial } = openEventEditor(
    createRecordSet(record('eventSeries', { id: 'series' })),
    TARGET,
    undefined,
    createId,
  )!;
  const route = { pathname: '/event', params: TARGET };
  const defaults = { athleteId: 'sam', ...initial };
  return {
    recordType: 'event',
    id: TARGET.id,
    changes: { notes: 'Bring water' },
    seenTexts: {},
    defaults,
    route,
    savedAt: 0,
  };
}

test('a draft for one date opens over the series as it is now', () => {
  const recordSet = createRecordSet(record('eventSeries', { id: 'series', location: 'North field' }));
  expect(openEventEditor(recordSet, TARGET, createDraft(), createId)?.initial.location).toBe('North field');
});

test('a draft for a date that its series lost opens as a single event', () => {
  expect(openEventEditor(createRecordSet(), TARGET, createDraft(), createId)).toMatchObject({
    id: 'new',
    initial: { title: 'Practice', date: '2027-03-11', repeats: false },
  });
});

test('a draft’s notes do not count as having seen notes that were saved since', () => {
  const recordSet = createRecordSet(record('eventSeries', { id: 'series', notes: 'Dana drives' }));
  expect(openEventEditor(recordSet, TARGET, createDraft(), createId)?.seriesDate).toMatchObject({
    seenNotes: undefined,
  });
});

test('a draft for an exception past the end of its series opens as a single event', () => {
  const recordSet = createRecordSet(
    record('eventSeries', { id: 'series', endDate: '2027-03-10' }),
    record('event', { id: TARGET.id, title: 'Keepers' }),
  );
  const draft = { ...createDraft(), defaults: undefined };
  expect(openEventEditor(recordSet, TARGET, draft, createId)).toMatchObject({
    id: 'new',
    initial: { title: 'Keepers' },
  });
});
