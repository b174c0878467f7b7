import { expect, test } from 'vitest';
import { gameReview } from './records';
import { createReviewFormSchema, listContradictions } from './review-rules';

const TODAY = '2027-03-10';
const IMPOSSIBLE = { athleteId: 'sam', date: '2028-01-15', teamScore: 0, oppScore: 0, minutesPlayed: 0, goals: 5 };

test('a reflection alone is a valid review', () => {
  const review = { athleteId: 'sam', date: TODAY, reflection: 'I kept going' };
  expect(createReviewFormSchema(TODAY).parse(review)).toEqual(review);
});

test('the form refuses a future date', () => {
  const { error } = createReviewFormSchema(TODAY).safeParse({ athleteId: 'sam', date: '2027-03-11' });
  expect(error?.issues).toMatchObject([{ path: ['date'], message: 'Date must be today or earlier.' }]);
});

test('sync still accepts a stored review that the form would question', () => {
  expect(gameReview.fields.safeParse(IMPOSSIBLE).success).toBe(true);
});

test.each([
  [IMPOSSIBLE, ['5 goals, but the team scored 0.', 'Goals, assists or saves in 0 minutes played.']],
  [{ teamScore: 1, goals: 1, assists: 1 }, ['1 goal and 1 assist, but the team scored 1.']],
  [{ oppScore: 1, goalsConceded: 2 }, ['2 goals conceded, but the other team scored 1.']],
  [{ teamShootoutScore: 3, oppShootoutScore: 3 }, ['A shoot-out that nobody won.']],
  [
    { teamScore: 2, oppScore: 1, teamShootoutScore: 4, oppShootoutScore: 3 },
    ['A shoot-out after a game that was not a draw.'],
  ],
  [{ goals: 5, goalsConceded: 2 }, []],
  [{ teamScore: 2, goals: 1, assists: 1, minutesPlayed: 1 }, []],
])('the contradictions of %j', (review, expected) => {
  expect(listContradictions(review)).toEqual(expected);
});
