import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { getChangeFields } from '../calendars/change-fields';
import type { SyncRecord } from '../records/registry';
import { listClubChanges } from './club-changes';

const NOW = '2027-03-10T18:00';
const GAME = { start: '2027-03-13T10:00', end: '2027-03-13T11:30', location: 'Oak Park', cancelled: false };

const moveTo = (day: string) => ({ start: `2027-${day}T14:00`, end: `2027-${day}T15:30` });

/** The game as it is stored after one refresh for each of `updates`. */
function refreshGame(original: Partial<typeof GAME>, ...updates: Partial<typeof GAME>[]) {
  let stored = { ...GAME, ...original };
  for (const [index, update] of updates.entries()) {
    const incoming = { ...stored, ...update };
    stored = { ...incoming, ...getChangeFields(stored, incoming, index) };
  }
  return record('feedEvent', { id: 'game', ...stored });
}

function listChanges(...records: SyncRecord[]) {
  return listClubChanges(createRecordSet(record('calendarFeed', { id: 'feed' }), ...records), 'sam', NOW);
}

test.each([
  ['a new time', {}, moveTo('03-13'), { kind: 'moved', previousTime: { start: GAME.start } }],
  ['a new place', {}, { location: 'Riverside' }, { kind: 'moved', previousLocation: 'Oak Park' }],
  ['a cancellation', {}, { cancelled: true }, { kind: 'cancelled' }],
  ['a reinstated game', { cancelled: true }, { cancelled: false }, { kind: 'reinstated' }],
  ['a move out of the next week', {}, moveTo('04-20'), { kind: 'moved' }],
  ['a move into the next week', moveTo('04-20'), moveTo('03-17'), { kind: 'moved' }],
])('%s is reported', (_title, original, update, expected) => {
  expect(listChanges(refreshGame(original, update))).toMatchObject([expected]);
});

test.each([
  ['an unchanged game', {}, {}],
  ['the same start as an instant', {}, { start: new Date(GAME.start).toISOString() }],
  ['a place that is only spelled differently', {}, { location: 'OAK PARK.' }],
  ['a move beyond the next week', moveTo('03-18'), moveTo('03-19')],
  ['a cancellation of a game that is over', moveTo('03-10'), { cancelled: true }],
  ['a move of a game that arrived cancelled', { cancelled: true }, moveTo('03-14')],
])('%s is not reported', (_title, original, update) => {
  expect(listChanges(refreshGame(original, update))).toEqual([]);
});

test('a change to a hidden event is not reported', () => {
  const note = record('feedEventNote', { id: 'game', hidden: true });
  expect(listChanges(refreshGame({}, { cancelled: true }), note)).toEqual([]);
});

test('a second change keeps the first in view', () => {
  expect(listChanges(refreshGame({}, moveTo('03-13'), { location: 'Riverside' }))).toMatchObject([
    { previousTime: { start: GAME.start }, previousLocation: 'Oak Park' },
  ]);
});

test('only a further change gives a new key', () => {
  const getKey = (update: Partial<typeof GAME>[]) => listChanges(refreshGame({}, moveTo('03-13'), ...update))[0]?.key;
  expect(getKey([{}])).toBe(getKey([]));
  expect(getKey([moveTo('03-14')])).not.toBe(getKey([]));
});
