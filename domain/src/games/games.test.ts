import { createRecordSet, record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { listDuplicatePairs } from './duplicates';
import { findGame, getReviewDefaults, listGames, listScheduledGames } from './games';
import { sortWithinDays } from './order';
import { canKickOff, listPendingGames } from './pending';

const DAY = '2027-03-10';
const AFTERNOON = { start: `${DAY}T14:00`, end: `${DAY}T15:00` };
const falcons = record('event', { id: 'falcons', opponent: 'Falcons' });
const eagles = record('event', { id: 'eagles', opponent: 'Eagles', ...AFTERNOON });

function listReviewedEventIds(...records: SyncRecord[]) {
  const games = listScheduledGames(createRecordSet(...records), 'sam', DAY, DAY);
  return games.filter(({ review }) => review).map(({ event }) => event?.id);
}

test('a review belongs to the game whose id it has, whatever opponent it names', () => {
  expect(listReviewedEventIds(falcons, eagles, record('gameReview', { id: 'falcons', opponent: 'Eagles' }))).toEqual([
    'falcons',
  ]);
});

describe('a review with no link', () => {
  test.each(['Eagles FC', ' the EAGLES ', 'Éagles F.C.', 'Eagles U14'])(
    'against "%s" belongs to the Eagles game',
    (opponent) => {
      expect(listReviewedEventIds(falcons, eagles, record('gameReview', { opponent }))).toEqual(['eagles']);
    },
  );

  test('belongs to the day’s only game if that names no opponent', () => {
    expect(listReviewedEventIds(record('event', { id: 'game' }), record('gameReview'))).toEqual(['game']);
  });

  test.each([
    ['another opponent', [falcons, record('gameReview', { opponent: 'Eagles' })]],
    ['part of a word', [eagles, record('gameReview', { opponent: 'Eagle' })]],
    [
      'two games that fit',
      [eagles, record('event', { opponent: 'Eagles' }), record('gameReview', { opponent: 'Eagles' })],
    ],
    ['two reviews that fit', [record('event'), record('gameReview'), record('gameReview', { opponent: 'Eagles' })]],
    [
      'another team',
      [eagles, record('team', { id: 'futsal' }), record('gameReview', { opponent: 'Eagles', teamId: 'futsal' })],
    ],
    [
      'a sibling',
      [eagles, record('athlete', { id: 'mia' }), record('gameReview', { opponent: 'Eagles', athleteId: 'mia' })],
    ],
    ['an answer that it is another game', [eagles, record('gameReview', { opponent: 'Eagles', isUnscheduled: true })]],
  ])('belongs to no game, given %s', (_, records) => {
    expect(listReviewedEventIds(...records)).toEqual([]);
  });
});

test('a game that is both scheduled and reviewed is listed once', () => {
  const recordSet = createRecordSet(falcons, eagles, record('gameReview', { id: 'stored', opponent: 'Eagles FC' }));
  expect(listGames(recordSet, 'sam', DAY, DAY).map(({ id }) => id)).toEqual(['falcons', 'stored']);
});

test('a scheduled game prefills only what the schedule knows', () => {
  const game = findGame(createRecordSet(eagles), 'eagles')!;
  expect(getReviewDefaults(game)).toEqual({ athleteId: 'sam', eventId: 'eagles', date: DAY, opponent: 'Eagles' });
});

test('the games of one day are ordered by their start', () => {
  const recordSet = createRecordSet(
    falcons,
    eagles,
    record('gameReview', { id: 'falcons' }),
    record('gameReview', { id: 'eagles' }),
  );
  expect(sortWithinDays(recordSet, recordSet.list('gameReview')).map(({ id }) => id)).toEqual(['eagles', 'falcons']);
});

test.each([
  ['reviewed', record('gameReview', { id: 'falcons' })],
  ['kicked off', record('gameLog', { gameId: 'falcons' })],
  ['missed', record('absence', { eventId: 'falcons' })],
])('a game that was %s is not pending', (_, other) => {
  expect(listPendingGames(createRecordSet(falcons, eagles, other), 'sam', DAY)).toMatchObject([{ id: 'eagles' }]);
});

test('a game during time off is not pending', () => {
  expect(listPendingGames(createRecordSet(falcons, record('timeOff')), 'sam', DAY)).toEqual([]);
});

test.each([
  ['2027-03-09T23:59', false],
  [`${DAY}T07:00`, true],
  [`${DAY}T14:59`, true],
  [`${DAY}T15:00`, false],
])('at %s, Kick off is offered for a game from 14:00 to 15:00: %s', (now, expected) => {
  expect(canKickOff(findGame(createRecordSet(eagles), 'eagles')!.event!, now)).toBe(expected);
});

test.each([
  ['one from Home and one from the Games tab', [record('gameReview', { opponent: 'eagles fc' })], 1],
  [
    'two scheduled games',
    [record('event', { id: 'again', opponent: 'Eagles' }), record('gameReview', { id: 'again', opponent: 'Eagles' })],
    0,
  ],
  ['one that the family called another game', [record('gameReview', { opponent: 'Eagles', isUnscheduled: true })], 0],
  ['two opponents', [record('gameReview', { opponent: 'Falcons' })], 0],
])('duplicate reviews: %s', (_, records, expectedCount) => {
  const recordSet = createRecordSet(eagles, record('gameReview', { id: 'eagles', opponent: 'Eagles' }), ...records);
  expect(listDuplicatePairs(recordSet, recordSet.list('gameReview'))).toHaveLength(expectedCount);
});
