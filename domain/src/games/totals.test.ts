import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { formatOpponent, formatResult, formatShootout } from './results';
import { getLatestSeasonYear, getSeasonYear, listReviews, listTeamTotals } from './seasons';
import { getTotals } from './totals';

const UNKNOWN = { teamScore: null, oppScore: null, minutesPlayed: null, goals: null, assists: null, rating: null };
const SEASON = getSeasonYear('2027-01-01');

function sumReviews(...reviews: object[]) {
  return getTotals(createRecordSet(...reviews.map((fields) => record('gameReview', fields))).list('gameReview'));
}

test('a game with no score counts as a game but not as a draw', () => {
  expect(sumReviews({}, UNKNOWN)).toMatchObject({ gameCount: 2, record: '1–0–0', minutes: 60, goals: 1 });
});

test('a total that no game knows is not zero', () => {
  expect(sumReviews(UNKNOWN)).toEqual({ gameCount: 1 });
});

test('a shoot-out leaves the game a draw', () => {
  const review = { teamScore: 2, oppScore: 2, teamShootoutScore: 4, oppShootoutScore: 3 };
  expect(sumReviews(review).record).toBe('0–0–1');
  expect([formatResult(review), formatShootout(review)]).toEqual(['Drew 2–2', 'won 4–3 on penalties']);
});

test.each([
  ['nothing conceded in a game that the team lost', { goalsConceded: 0, oppScore: 3 }, 1],
  ['an opponent that did not score', { oppScore: 0 }, 1],
  ['a goal conceded', { goalsConceded: 1 }, 0],
  ['a game on the bench', { oppScore: 0, minutesPlayed: 0 }, undefined],
])('clean sheets: %s', (_, review, expected) => {
  expect(sumReviews(review).cleanSheets).toBe(expected);
});

test('a neutral ground is not away', () => {
  expect(formatOpponent({ opponent: 'Eagles', homeAway: 'neutral' })).toBe('vs Eagles');
});

test('a season year runs from August to July', () => {
  const dates = ['2026-07-31', '2026-08-01', '2027-07-31', '2027-08-01'];
  const recordSet = createRecordSet(...dates.map((date) => record('gameReview', { date })));
  expect(listReviews(recordSet, 'sam', SEASON).map(({ date }) => date)).toEqual(['2027-07-31', '2026-08-01']);
});

test('the last season year stays the latest until the new one has a game', () => {
  expect(getLatestSeasonYear(createRecordSet(record('gameReview')), 'sam', '2027-08-15').name).toBe('2026–27');
});

test('a futsal loss stays out of the club’s record', () => {
  const recordSet = createRecordSet(
    record('athlete', { club: 'Lakeside FC' }),
    record('team', { id: 'futsal', name: 'Futsal' }),
    record('gameReview'),
    record('gameReview', { teamId: 'futsal', oppScore: 9 }),
  );
  expect(listTeamTotals(recordSet, 'sam', SEASON).map(({ team, totals }) => [team.name, totals.record])).toEqual([
    ['Lakeside FC', '1–0–0'],
    ['Futsal', '0–1–0'],
  ]);
});
